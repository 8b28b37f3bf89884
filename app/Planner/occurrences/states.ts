import type { OccurrenceRef, OccurrenceState, Task } from '@Types/records';
import type { WallTime } from '@Types/time';

import { isRepeating, occursAt } from '../recurrence';
import { dayOf } from '../time';

export const refKey = (ref: OccurrenceRef): string => `${ref.taskId}@${ref.occurrenceAt}`;

/** The state of an occurrence that nobody has touched. */
export const blankState = (ref: OccurrenceRef): OccurrenceState => ({
  id: refKey(ref),
  taskId: ref.taskId,
  occurrenceAt: ref.occurrenceAt,
  status: 'pending',
  snoozedUntil: null,
  completedAt: null,
  completedLocal: null,
  snoozeBeforeDone: null,
  overrideTitle: null,
  overrideAt: null,
});

/** Done, skipped, or missed and cleared: it waits for nothing and does not ring. */
export const isAnswered = (state: OccurrenceState | undefined): boolean =>
  state !== undefined && state.status !== 'pending' && state.status !== 'snoozed';

export const dueAtOf = (state: OccurrenceState): WallTime => state.overrideAt ?? state.occurrenceAt;

/** An outcome or a move is still an occurrence when the task's rule no longer has its time. */
export const outlivesRule = (state: OccurrenceState): boolean =>
  state.status !== 'skipped' && (isAnswered(state) || state.overrideAt !== null);

/** Whether "Skip until…" covers that time. */
export const isSkipping = ({ skipFrom, skipUntil }: Task, time: WallTime): boolean =>
  time >= (skipFrom ?? Infinity) && dayOf(time) <= (skipUntil ?? -Infinity);

export const isActiveAt = (task: Task, time: WallTime): boolean =>
  !isRepeating(task) || time >= task.activeFrom;

/** Unanswered, and not where the task's rule alone would put it. */
export function isRescheduled(task: Task, state: OccurrenceState): boolean {
  if (isAnswered(state)) return false;
  if (state.overrideAt !== null) return true;
  return state.snoozedUntil !== null && occursAt(task, state.occurrenceAt);
}

/** Whether it answers or reschedules one of the rule's occurrences since the task was added. */
export const settlesOccurrence = (task: Task, state: OccurrenceState): boolean =>
  (isAnswered(state) || isRescheduled(task, state)) &&
  isActiveAt(task, state.occurrenceAt) &&
  occursAt(task, state.occurrenceAt);
