import { ALARM_LIMIT, ALARMS_PER_TASK } from '@Constants/limits';
import type { TimedRing } from '@Types/alarms';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order } from '@Utils/sorted';

import type { Occurrence } from '../occurrences';
import { comingUp } from '../occurrences/open';
import type { TaskHistory } from '../tasks/TaskHistory';
import { fireAtOf, hasRings, ringKey, ringOf } from './rings';

const earliestFirst: Order<TimedRing> = (a, b) => a.fireAt - b.fireAt || compareText(a.id, b.id);

/** Every change asks about every task, but an answer holds until the first of its rings sounds. */
const known = new WeakMap<TaskHistory, { from: Moment; until: Instant; alarms: TimedRing[] }>();

function alarmsOf(history: TaskHistory, now: Moment): TimedRing[] {
  const last = known.get(history);
  if (
    last?.from.zone === now.zone &&
    last.from.instant <= now.instant &&
    now.instant < last.until
  ) {
    return last.alarms;
  }
  const occurrences = comingUp(history, now, ALARMS_PER_TASK);
  const all = occurrences
    .map(ringOf)
    .map((ring) => ({ id: ringKey(ring), fireAt: fireAtOf(ring, now.zone), ring }));
  const alarms = all.filter((_, index) => hasRings(occurrences[index] as Occurrence));
  known.set(history, { from: now, until: Math.min(...all.map(({ fireAt }) => fireAt)), alarms });
  return alarms;
}

/** The next 2 occurrences of each task and every snooze: the earliest 50, in order. */
export function nextAlarms(histories: readonly TaskHistory[], now: Moment): TimedRing[] {
  const earliest: TimedRing[] = [];
  for (const history of histories) {
    for (const alarm of alarmsOf(history, now)) {
      if (alarm.fireAt > (earliest[ALARM_LIMIT - 1]?.fireAt ?? Infinity)) continue;
      insertSorted(earliest, alarm, earliestFirst);
      earliest.splice(ALARM_LIMIT);
    }
  }
  return earliest;
}
