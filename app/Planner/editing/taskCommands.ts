import type { Change, OccurrenceRef, TaskDraft } from '@Types/records';
import type { Moment } from '@Types/time';

import { findOccurrence, type Occurrence, statusOf } from '../occurrences';
import { skippedState } from '../occurrences/statusChanges';
import { fitted, isRepeating } from '../recurrence';
import type { TaskIndex } from '../tasks/TaskIndex';
import { requireValid } from '../tasks/validation';
import { deleteAllFuture, deleteSeries, editAllFuture } from './seriesEdits';
import { deleted } from './seriesParts';
import { addTask, editOneOff, editThisOccurrence, type PlannedEdit } from './singleEdits';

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

/** What saving `draft` does: a new task, or an edit of `target`. A bad schedule throws `DraftError`. */
export function planSave(
  taskIndex: TaskIndex,
  draft: TaskDraft,
  target: EditTarget | null,
  now: Moment,
): PlannedEdit {
  const occurrence = target && requireOccurrence(taskIndex, target.ref);
  if (!occurrence || !isRepeating(occurrence.task)) {
    requireValid(draft);
    return occurrence ? editOneOff(taskIndex, occurrence, draft, now) : addTask(draft, now);
  }
  if (target.scope === 'occurrence') {
    requireValid({ startAt: draft.startAt, recurrence: null });
    return editThisOccurrence(taskIndex, occurrence, draft, now);
  }
  // An end before this occurrence ends the series, so only `editAllFuture` can judge it.
  requireValid(draft, { mayEndEarlier: true });
  return editAllFuture(taskIndex, occurrence, { ...draft, ...fitted(draft) }, now);
}

export function planDelete(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  scope: DeleteScope,
  now: Moment,
): Change {
  const { task } = occurrence;
  // A one-off in a series goes alone: the other parts are history.
  if (!isRepeating(task)) return { tasks: [deleted(task, now)] };
  if (scope === 'task') return deleteSeries(taskIndex, task, now);
  if (scope === 'future') return deleteAllFuture(taskIndex, occurrence, now);
  return { states: [skippedState(occurrence)] };
}

/** What the sheet that asks before deleting says will happen. */
export function deleteWarning(occurrence: Occurrence, now: Moment): string {
  const status = statusOf(occurrence, now);
  const outcome = status === 'done' ? 'Done' : status === 'missed' ? 'miss' : null;
  if (!isRepeating(occurrence.task)) {
    return outcome ? `Its ${outcome} will be taken out of your figures.` : 'It will not ring.';
  }
  const own = outcome ? `takes its ${outcome} out of your figures` : 'skips it';
  return `Deleting this occurrence ${own}. Deleting all future ones keeps what was done and missed.`;
}
