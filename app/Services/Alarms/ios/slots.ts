import { ALARM_LIMIT } from '@Constants/limits';
import { ringKey } from '@Planner/alarmChoice';
import { MS_PER_MINUTE } from '@Planner/time';
import { toInstant } from '@Planner/zone';
import type { Alarm, Reserve } from '@Types/alarms';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order } from '@Utils/sorted';

import { alarmsFrom, CATCH_UP_MS, fireAtOf } from '../reserveAlarms';
import { TEST_TASK_ID } from '../testAlarm';

/** An alarm as a notification carries it. */
export interface Slot extends Alarm {
  seriesId: string;
}

interface Timed {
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
  reserves: Iterable<Reserve>,
  loose: Slot[],
  isOwed: (slot: Slot) => boolean,
  now: Moment,
): SlotPlan {
  const earliest: Timed[] = [];
  const tests: Timed[] = [];
  const overdue: Timed[] = [];
  const seen = new Set<string>();
  const since = now.instant - CATCH_UP_MS;
  let dryAt = Infinity;

  /** Returns true once the alarm is too late for a slot. */
  const consider = (alarm: Alarm, seriesId: string, quietUntil: Instant): boolean => {
    const fireAt = fireAtOf(alarm, now.zone);
    const isTest = alarm.taskId === TEST_TASK_ID;
    if (!isTest && fireAt > (earliest[ALARM_LIMIT]?.fireAt ?? Infinity)) return true;
    const timed = { id: ringKey(alarm), fireAt, slot: { ...alarm, seriesId } };
    if (seen.has(timed.id) || !isOwed(timed.slot)) return false;
    seen.add(timed.id);
    if (fireAt <= now.instant) {
      if (fireAt >= since && fireAt > quietUntil) overdue.push(timed);
    } else if (isTest) {
      tests.push(timed);
    } else {
      insertSorted(earliest, timed, earliestFirst);
      earliest.length = Math.min(earliest.length, ALARM_LIMIT + 1);
    }
    return false;
  };

  for (const reserve of reserves) {
    const { seriesId, quietUntil, times, runsDry } = reserve;
    alarmsFrom(reserve, since, now.zone, (alarm) => consider(alarm, seriesId, quietUntil));
    const last = times.at(-1);
    if (runsDry && last !== undefined) {
      dryAt = Math.min(dryAt, toInstant(last, now.zone) + MS_PER_MINUTE);
    }
  }
  for (const slot of loose) consider(slot, slot.seriesId, -Infinity);

  const askAt = Math.min(dryAt, earliest[ALARM_LIMIT]?.fireAt ?? Infinity);
  return {
    ahead: [...earliest.slice(0, ALARM_LIMIT), ...tests],
    overdue: overdue.sort(earliestFirst),
    askToOpenAt: askAt > now.instant && askAt < Infinity ? askAt : null,
  };
}
