import type { Change, OccurrenceState } from '@Types/records';
import type { Instant, Moment } from '@Types/time';

import type { TaskIndex } from '../tasks/TaskIndex';
import { type Occurrence, refOf } from './index';
import { backlogOf } from './open';
import { blankState, isAnswered } from './states';

export const NO_CHANGE: Change = {};

export const stateWith = (
  occurrence: Occurrence,
  fields: Partial<OccurrenceState>,
): OccurrenceState => ({ ...(occurrence.state ?? blankState(refOf(occurrence))), ...fields });

/** A state that says nothing is cleared rather than kept. */
export function writeState(state: OccurrenceState): Change {
  const isBlank =
    state.status === 'pending' && state.overrideAt === null && state.overrideTitle === null;
  return isBlank ? { clearedStates: [state] } : { states: [state] };
}

/** The first Done stands. */
export function markDone(occurrence: Occurrence, at: Instant): Change {
  if (isAnswered(occurrence.state)) return NO_CHANGE;
  return writeState(stateWith(occurrence, { status: 'done', completedAt: at, snoozedUntil: null }));
}

export function markOpen(occurrence: Occurrence): Change {
  if (occurrence.state?.status !== 'done') return NO_CHANGE;
  return writeState(
    stateWith(occurrence, { status: 'pending', completedAt: null, snoozedUntil: null }),
  );
}

export function snooze(occurrence: Occurrence, snoozedUntil: Instant): Change {
  if (isAnswered(occurrence.state)) return NO_CHANGE;
  return writeState(stateWith(occurrence, { status: 'snoozed', snoozedUntil }));
}

export const skippedState = (occurrence: Occurrence): OccurrenceState =>
  stateWith(occurrence, { status: 'skipped', snoozedUntil: null, completedAt: null });

/** Skips every overdue occurrence of the series but `kept`. */
export function skipEarlier(taskIndex: TaskIndex, kept: Occurrence, now: Moment): Change {
  const states = taskIndex
    .series(kept.task.seriesId)
    .flatMap((history) => backlogOf(history, now, Infinity).latest)
    .filter((each) => each.task.id !== kept.task.id || each.occurrenceAt !== kept.occurrenceAt)
    .map(skippedState);
  return { states };
}
