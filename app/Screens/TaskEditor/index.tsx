import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import { EmptyState } from '@Components/ui/EmptyState';
import { Screen } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';
import { findOccurrence } from '@Planner/occurrences';
import { planner } from '@Stores/planner';
import type { StackRoutes } from '@Types/routes';

import { Editor } from './Components/Editor';

export function TaskEditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'TaskEditor'>) {
  const subject = route.params;
  // Found once, so that the form stays as it is while a save or a delete slides it away.
  const [edited] = useState(() =>
    'ref' in subject
      ? findOccurrence(planner().store.getState().taskIndex, subject.ref)
      : undefined,
  );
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
