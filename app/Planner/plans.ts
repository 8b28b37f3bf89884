import type { Change, OccurrenceRef, TaskDraft } from '@Types/records';
import type { Moment } from '@Types/time';

import { skippedState } from './answers';
import type { Book } from './Book';
import { draftOf, editOneOff, editThisOccurrence, isRepeating, newTask } from './edits';
import { findOccurrence, type Occurrence } from './occurrences';
import { sameTiming } from './repeats';
import { deleteAllFuture, deleteSeries, editAllFuture } from './seriesEdits';
import { type DraftProblems, draftProblems, tidyDraft } from './validation';

export type EditScope = 'occurrence' | 'future';
export type DeleteScope = EditScope | 'task';

export interface EditTarget {
  ref: OccurrenceRef;
  /** Ignored for a task that does not repeat. */
  scope: EditScope;
}

export function requireOccurrence(book: Book, ref: OccurrenceRef): Occurrence {
  const occurrence = findOccurrence(book, ref);
  if (!occurrence) throw new Error('That task has been changed or deleted');
  return occurrence;
}

/**
 * One occurrence may move past the end of its series, so the end date is checked only when the
 * series' timing differs from `before`.
 */
export function problemsWith(
  draft: TaskDraft,
  before: TaskDraft | null,
  onlyThisOccurrence: boolean,
): DraftProblems {
  const keepsSeries = onlyThisOccurrence || (before !== null && sameTiming(draft, before));
  return draftProblems(tidyDraft(keepsSeries ? { ...draft, repeatUntil: null } : draft));
}

/** The records for saving `draft`: a new task, or an edit of `target`. Throws on a bad draft. */
export function planSave(
  book: Book,
  rawDraft: TaskDraft,
  target: EditTarget | null,
  newId: string,
  now: Moment,
): Change {
  const occurrence = target && requireOccurrence(book, target.ref);
  const repeats = occurrence !== null && isRepeating(occurrence.task);
  const onlyThis = repeats && target?.scope === 'occurrence';
  const before = occurrence && draftOf(book, occurrence);
  const [problem] = Object.values(problemsWith(rawDraft, before, onlyThis));
  if (problem) throw new Error(problem);

  const draft = tidyDraft(rawDraft);
  if (!occurrence) return { tasks: [newTask(draft, newId, now)] };
  if (!repeats) return editOneOff(occurrence, draft, now);
  if (onlyThis) return editThisOccurrence(occurrence, draft);
  return editAllFuture(book, occurrence, draft, newId, now);
}

export function planDelete(
  book: Book,
  occurrence: Occurrence,
  scope: DeleteScope,
  now: Moment,
): Change {
  const { task } = occurrence;
  // A one-off that ends a split series goes alone: the earlier parts are history.
  if (!isRepeating(task)) return { tasks: [{ ...task, deletedAt: now.instant }] };
  if (scope === 'task') return deleteSeries(book, task, now);
  if (scope === 'future') return deleteAllFuture(book, occurrence, now);
  return { states: [skippedState(occurrence)] };
}
