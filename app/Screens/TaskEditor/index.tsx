import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import { EmptyState } from '@Components/EmptyState';
import { Page } from '@Components/Page';
import { PageBar } from '@Components/PageBar';
import { findOccurrence } from '@Planner/occurrences';
import { planner } from '@Stores/planner';
import type { StackRoutes } from '@Types/routes';

import { Editor } from './Components/Editor';

export function TaskEditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'TaskEditor'>) {
  const subject = route.params;
  // Found once, so that the form stays as it is while a save or a delete slides it away.
  const [edited] = useState(() =>
    'ref' in subject ? findOccurrence(planner().store.getState().book, subject.ref) : undefined,
  );
  return (
    <Page>
      {'ref' in subject && !edited ? (
        <>
          <PageBar title="Edit task" />
          <EmptyState title="This task is gone" hint="It has been changed or deleted." />
        </>
      ) : (
        <Editor subject={subject} edited={edited} />
      )}
    </Page>
  );
}
