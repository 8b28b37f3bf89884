import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { EmptyState } from '@Components/ui/EmptyState';
import { Screen } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';
import { readQuickEntry } from '@Planner/quickEntry';
import { planner } from '@Stores/planner';
import type { StackRoutes } from '@Types/routes';

import { Editor } from './Components/Editor';
import { noteEditorOpened } from './saveTask';
import { useEdited } from './useEdited';

/** After the editor is drawn, and before a keyboard has risen. */
const LOAD_PARSER_MS = 150;

/** The parser loads and compiles its patterns at first use, which a keystroke should not wait for. */
function useParserLoaded(): void {
  useEffect(() => {
    const read = () =>
      readQuickEntry('Call tomorrow 9am', { typedAt: planner().store.getState().now });
    const timer = setTimeout(read, LOAD_PARSER_MS);
    return () => clearTimeout(timer);
  }, []);
}

export function TaskEditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'TaskEditor'>) {
  const subject = route.params;
  const edited = useEdited('ref' in subject ? subject.ref : null);
  useEffect(() => noteEditorOpened(), []);
  useParserLoaded();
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
