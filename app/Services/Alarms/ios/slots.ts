import { ALARM_LIMIT } from '@Constants/limits';
import { ringKey } from '@Planner/alarmChoice';
import { MS_PER_MINUTE } from '@Planner/time';
import { toInstant } from '@Planner/zone';
import type { Alarm, Reserve } from '@Types/alarms';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order } from '@Utils/sorted';

import { alarmsFrom, CATCH_UP_MS, fireAtOf } from '../reserveAlarms';
import { TEST_TASK_ID } from '../testAlarm';
import type { ReserveIndex } from './ReserveIndex';

/** An alarm as a notification carries it. */
export interface Slot extends Alarm {
  seriesId: string;
}

/** `answered` is by a press that the app has yet to save. */
export type Standing = 'pending' | 'unarmed' | 'answered' | 'rung';

export interface Timed {
  id: string;
  fireAt: Instant;
  slot: Slot;
}

export interface SlotPlan {
  /** The earliest 50, and the test alarm besides. */
  ahead: Timed[];
  /** Fell due in the last 24 hours and never rang, earliest first. */
  overdue: Timed[];
  /** When the first alarm without a slot is due, or a reserve has just run dry. */
  askToOpenAt: Instant | null;
}

const earliestFirst: Order<Timed> = (a, b) => a.fireAt - b.fireAt || compareText(a.id, b.id);

/** Chooses, from the reserves and the `loose` alarms, which of those still owed get a slot. */
export function planSlots(
  reserves: ReserveIndex,
  loose: Slot[],
  standingOf: (slot: Slot) => Standing,
  now: Moment,
): SlotPlan {
  const earliest: Timed[] = [];
  const tests: Timed[] = [];
  const overdue: Timed[] = [];
  const seen = new Set<string>();
  const since = now.instant - CATCH_UP_MS;
  const horizon = () => earliest[ALARM_LIMIT]?.fireAt ?? Infinity;
  let dryAt = Infinity;

  /** Returns when the alarm is due, or Infinity if it will never need a slot. */
  const consider = (slot: Slot, quietUntil: Instant): Instant => {
    const fireAt = fireAtOf(slot, now.zone);
    const standing = standingOf(slot);
    // A pending request was still to come when it was made, whatever a flight has done since.
    const isQuiet = standing === 'unarmed' && fireAt <= Math.min(quietUntil, now.instant);
    if (standing === 'rung' || isQuiet || fireAt < since) return Infinity;
    const timed = { id: ringKey(slot), fireAt, slot };
    if (standing === 'answered' || seen.has(timed.id)) return fireAt;
    seen.add(timed.id);
    if (fireAt <= now.instant) {
      overdue.push(timed);
    } else if (slot.taskId === TEST_TASK_ID) {
      tests.push(timed);
    } else {
      insertSorted(earliest, timed, earliestFirst);
      earliest.length = Math.min(earliest.length, ALARM_LIMIT + 1);
    }
    return fireAt;
  };

  const visit = (reserve: Reserve): Instant => {
    const { taskId, seriesId, quietUntil, times, runsDry } = reserve;
    const last = runsDry ? times.at(-1) : undefined;
    let notBefore = last === undefined ? Infinity : toInstant(last, now.zone) + MS_PER_MINUTE;
    dryAt = Math.min(dryAt, notBefore);
    alarmsFrom(reserve, since, now.zone, (alarm) => {
      const dueAt = consider({ ...alarm, seriesId }, quietUntil);
      notBefore = Math.min(notBefore, dueAt);
      return dueAt > horizon() && dueAt < Infinity;
    });
    return taskId === TEST_TASK_ID ? -Infinity : notBefore;
  };

  reserves.scan(now, horizon, visit);
  for (const slot of loose) consider(slot, -Infinity);

  const askAt = Math.min(dryAt, horizon());
  return {
    ahead: [...earliest.slice(0, ALARM_LIMIT), ...tests],
    overdue: overdue.sort(earliestFirst),
    askToOpenAt: askAt > now.instant && askAt < Infinity ? askAt : null,
  };
}
