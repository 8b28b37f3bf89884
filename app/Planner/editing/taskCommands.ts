import type { Change, OccurrenceRef, TaskDraft } from '@Types/records';
import type { Moment } from '@Types/time';

import { findOccurrence, type Occurrence } from '../occurrences';
import { skippedState } from '../occurrences/statusChanges';
import { fitted, isRepeating, isSameSchedule, withEnd } from '../recurrence';
import { newTask } from '../tasks/drafts';
import type { TaskIndex } from '../tasks/TaskIndex';
import { type DraftProblems, draftProblems, tidyDraft } from '../tasks/validation';
import { deleteAllFuture, deleteSeries, editAllFuture } from './seriesEdits';
import { draftOf, editOneOff, editThisOccurrence } from './singleEdits';

export type EditScope = 'occurrence' | 'future';
export type DeleteScope = EditScope | 'task';

export interface EditTarget {
  ref: OccurrenceRef;
  /** Ignored for a task that does not repeat. */
  scope: EditScope;
}

export function requireOccurrence(taskIndex: TaskIndex, ref: OccurrenceRef): Occurrence {
  const occurrence = findOccurrence(taskIndex, ref);
  if (!occurrence) throw new Error('That task has been changed or deleted');
  return occurrence;
}

/**
 * One occurrence may move past the end of its series, so the end date is checked only when the
 * series' schedule differs from `before`.
 */
export function problemsWith(
  draft: TaskDraft,
  before: TaskDraft | null,
  onlyThisOccurrence: boolean,
): DraftProblems {
  const keepsSeries = onlyThisOccurrence || (before !== null && isSameSchedule(draft, before));
  return draftProblems(tidyDraft(keepsSeries ? { ...draft, ...withEnd(draft, null) } : draft));
}

/** The records for saving `draft`: a new task, or an edit of `target`. Throws on a bad draft. */
export function planSave(
  taskIndex: TaskIndex,
  rawDraft: TaskDraft,
  target: EditTarget | null,
  newId: string,
  now: Moment,
): Change {
  const occurrence = target && requireOccurrence(taskIndex, target.ref);
  const repeats = occurrence !== null && isRepeating(occurrence.task);
  const onlyThis = repeats && target?.scope === 'occurrence';
  const before = occurrence && draftOf(taskIndex, occurrence);
  const [problem] = Object.values(problemsWith(rawDraft, before, onlyThis));
  if (problem) throw new Error(problem);

  const draft = tidyDraft(rawDraft);
  if (!occurrence) return { tasks: [newTask({ ...draft, ...fitted(draft) }, newId, now)] };
  if (!repeats) return editOneOff(occurrence, { ...draft, ...fitted(draft) }, now);
  if (onlyThis) return editThisOccurrence(occurrence, draft);
  return editAllFuture(taskIndex, occurrence, draft, newId, now);
}

export function planDelete(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  scope: DeleteScope,
  now: Moment,
): Change {
  const { task } = occurrence;
  // A one-off that ends a split series goes alone: the earlier parts are history.
  if (!isRepeating(task)) return { tasks: [{ ...task, deletedAt: now.instant }] };
  if (scope === 'task') return deleteSeries(taskIndex, task, now);
  if (scope === 'future') return deleteAllFuture(taskIndex, occurrence, now);
  return { states: [skippedState(occurrence)] };
}
