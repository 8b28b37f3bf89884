import type { Change, OccurrenceState } from '@Types/records';
import type { Instant, Moment, WallTime } from '@Types/time';

import { type Occurrence, refOf, statusOf } from './index';
import { blankState, isAnswered } from './states';

export const NO_CHANGE: Change = {};

export const stateWith = (
  occurrence: Occurrence,
  fields: Partial<OccurrenceState>,
): OccurrenceState => ({ ...(occurrence.state ?? blankState(refOf(occurrence))), ...fields });

/** Unanswered again, with only its own title and time left. */
export const openState = (state: OccurrenceState): OccurrenceState => ({
  ...blankState(state),
  id: state.id,
  overrideAt: state.overrideAt,
  overrideTitle: state.overrideTitle,
});

/** A new time ends a snooze, which belonged to the old one. */
export const withoutSnooze = (state: OccurrenceState): OccurrenceState =>
  isAnswered(state) ? { ...state, snoozeBeforeDone: null } : openState(state);

const withStatus = (occurrence: Occurrence, fields: Partial<OccurrenceState>) => ({
  ...openState(stateWith(occurrence, {})),
  ...fields,
});

/** A state that says nothing is cleared rather than kept. */
export function writeState(state: OccurrenceState): Change {
  const isBlank =
    state.status === 'pending' && state.overrideAt === null && state.overrideTitle === null;
  return isBlank ? { clearedStates: [state] } : { states: [state] };
}

/** A miss can still be ticked or snoozed, even after it was cleared. */
const isFinal = ({ state }: Occurrence) => isAnswered(state) && state?.status !== 'missed';

/** The first Done stands. */
export function markDone(occurrence: Occurrence, at: Instant, local: WallTime): Change {
  if (isFinal(occurrence)) return NO_CHANGE;
  return writeState(
    withStatus(occurrence, {
      status: 'done',
      completedAt: at,
      completedLocal: local,
      snoozeBeforeDone: occurrence.state?.snoozedUntil ?? null,
    }),
  );
}

/** Takes back a Done or a skip. A snooze that the Done ended comes back. */
export function markOpen(occurrence: Occurrence): Change {
  if (!isFinal(occurrence)) return NO_CHANGE;
  const snoozedUntil = occurrence.state?.snoozeBeforeDone ?? null;
  const status = snoozedUntil === null ? 'pending' : 'snoozed';
  return writeState(withStatus(occurrence, { status, snoozedUntil }));
}

export function snooze(occurrence: Occurrence, snoozedUntil: Instant): Change {
  if (isFinal(occurrence)) return NO_CHANGE;
  return writeState(withStatus(occurrence, { status: 'snoozed', snoozedUntil }));
}

export const skippedState = (occurrence: Occurrence): OccurrenceState =>
  withStatus(occurrence, { status: 'skipped' });

/** A miss that has left Today, and still counts. */
export const clearedState = (occurrence: Occurrence): OccurrenceState =>
  withStatus(occurrence, { status: 'missed' });

/** Takes an occurrence off Today without changing the figures. */
export const dismissedState = (occurrence: Occurrence, now: Moment): OccurrenceState =>
  statusOf(occurrence, now) === 'missed' ? clearedState(occurrence) : skippedState(occurrence);
