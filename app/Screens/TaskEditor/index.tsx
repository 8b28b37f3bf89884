import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { EmptyState } from '@Components/ui/EmptyState';
import { Screen } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';
import type { StackRoutes } from '@Types/routes';

import { Editor } from './Components/Editor';
import { noteEditorOpened } from './saveTask';
import { useEdited } from './useEdited';

export function TaskEditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'TaskEditor'>) {
  const subject = route.params;
  const edited = useEdited('ref' in subject ? subject.ref : null);
  useEffect(() => noteEditorOpened(), []);
  return (
    <Screen>
      {'ref' in subject && !edited ? (
        <>
          <ScreenBar title="Edit task" />
          <EmptyState title="This task is gone" hint="It has been changed or deleted." />
        </>
      ) : (
        <Editor subject={subject} edited={edited} />
      )}
    </Screen>
  );
}
