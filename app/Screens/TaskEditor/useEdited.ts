import { useMemo, useState } from 'react';

import { usePlanner } from '@Hooks/usePlanner';
import { findOccurrence, type Occurrence } from '@Planner/occurrences';
import { isRepeating } from '@Planner/recurrence';
import type { TaskIndex } from '@Planner/tasks/TaskIndex';
import type { OccurrenceRef } from '@Types/records';

/** The occurrence being edited, and the tasks among which it was found. */
export interface Edited {
  occurrence: Occurrence;
  taskIndex: TaskIndex;
}

function find(taskIndex: TaskIndex, ref: OccurrenceRef): Edited | null {
  const task = taskIndex.get(ref.taskId)?.task;
  // A one-off is named by its time, which Later can change while the editor is open.
  const occurrenceAt = task && !isRepeating(task) ? task.startAt : ref.occurrenceAt;
  const occurrence =
    findOccurrence(taskIndex, ref) ?? findOccurrence(taskIndex, { ...ref, occurrenceAt });
  return occurrence ? { occurrence, taskIndex } : null;
}

/** Follows the store. If the occurrence goes, the form stays as it opened, so that no text is lost. */
export function useEdited(ref: OccurrenceRef | null): Edited | null {
  const taskIndex = usePlanner((state) => state.taskIndex);
  const current = useMemo(() => ref && find(taskIndex, ref), [taskIndex, ref]);
  const [first] = useState(current);
  return first && (current ?? first);
}
