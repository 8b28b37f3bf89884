import { ALARM_LIMIT, ALARMS_PER_TASK } from '@Constants/limits';
import type { TimedRing } from '@Types/alarms';
import type { Moment } from '@Types/time';
import { compareText } from '@Utils/sorted';

import { comingUp } from '../occurrences/open';
import type { TaskHistory } from '../tasks/TaskHistory';
import { fireAtOf, hasRings, ringKey, ringOf } from './rings';

/** The next 2 occurrences of each task and every snooze: the earliest 50, in order. */
export function nextAlarms(histories: readonly TaskHistory[], now: Moment): TimedRing[] {
  return histories
    .flatMap((history) => comingUp(history, now, ALARMS_PER_TASK))
    .filter(hasRings)
    .map(ringOf)
    .map((ring) => ({ id: ringKey(ring), fireAt: fireAtOf(ring, now.zone), ring }))
    .sort((a, b) => a.fireAt - b.fireAt || compareText(a.id, b.id))
    .slice(0, ALARM_LIMIT);
}
