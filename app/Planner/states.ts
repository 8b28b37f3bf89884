import type { OccurrenceRef, OccurrenceState, Task } from '@Types/records';
import type { WallTime } from '@Types/time';

import { occursAt } from './repeats';

export const refKey = (ref: OccurrenceRef): string => `${ref.taskId}@${ref.occurrenceAt}`;

/** The state of an occurrence that nobody has touched. */
export const blankState = (ref: OccurrenceRef): OccurrenceState => ({
  id: refKey(ref),
  taskId: ref.taskId,
  occurrenceAt: ref.occurrenceAt,
  status: 'pending',
  snoozedUntil: null,
  completedAt: null,
  overrideTitle: null,
  overrideAt: null,
});

export const isAnswered = (state: OccurrenceState | undefined): boolean =>
  state !== undefined && (state.status === 'done' || state.status === 'skipped');

export const dueAtOf = (state: OccurrenceState): WallTime => state.overrideAt ?? state.occurrenceAt;

/** A Done or a move outlives a series that no longer has its day. */
export const standsAlone = (state: OccurrenceState): boolean =>
  state.status === 'done' || (state.overrideAt !== null && state.status !== 'skipped');

export const isActiveAt = (task: Task, time: WallTime): boolean =>
  task.repeat === 'none' || time >= task.activeFrom;

/** Unanswered, and not where the task's rule alone would put it. */
export function isDisplaced(task: Task, state: OccurrenceState): boolean {
  if (isAnswered(state)) return false;
  if (state.overrideAt !== null) return true;
  const recordedMiss = state.status === 'missed' && !isActiveAt(task, state.occurrenceAt);
  return (state.snoozedUntil !== null || recordedMiss) && occursAt(task, state.occurrenceAt);
}

/** Takes one of the task's active occurrences out of those that are open at their own time. */
export const settlesOccurrence = (task: Task, state: OccurrenceState): boolean =>
  (isAnswered(state) || isDisplaced(task, state)) &&
  isActiveAt(task, state.occurrenceAt) &&
  occursAt(task, state.occurrenceAt);
