import type { Timing } from '@Types/records';
import type { WallTime } from '@Types/time';

import {
  clampedDay,
  dayOf,
  dayOfMonth,
  minuteOfDay,
  MINUTES_PER_DAY,
  monthOf,
  timeOn,
} from './time';

const STEP = { none: 0, daily: MINUTES_PER_DAY, weekly: 7 * MINUTES_PER_DAY };

export const anchorDayOf = (timing: Timing): number =>
  timing.anchorDay ?? dayOfMonth(dayOf(timing.startAt));

/** `anchorDay` if `startAt` is a month's last day standing in for it, and otherwise null. */
export function fittingAnchor({ startAt, repeat, anchorDay }: Timing): number | null {
  const day = dayOf(startAt);
  if (repeat !== 'monthly' || !anchorDay || dayOfMonth(day + 1) !== 1) return null;
  return anchorDay > dayOfMonth(day) ? anchorDay : null;
}

/** Occurrence number `index`, counted from 0 and worked out from the anchor alone. */
export function nthTime(timing: Timing, index: number): WallTime {
  const { startAt, repeat } = timing;
  if (repeat !== 'monthly') return startAt + index * STEP[repeat];
  const month = monthOf(dayOf(startAt)) + index;
  return timeOn(clampedDay(month, anchorDayOf(timing)), minuteOfDay(startAt));
}

/** How many occurrences come before `time`, which is also the number of the next one. */
export function countBefore(timing: Timing, time: WallTime): number {
  const { startAt, repeat, repeatUntil } = timing;
  if (repeat === 'none') return time > startAt ? 1 : 0;
  const end = repeatUntil === null ? time : Math.min(time, timeOn(repeatUntil + 1));
  if (end <= startAt) return 0;
  if (repeat !== 'monthly') return Math.ceil((end - startAt) / STEP[repeat]);
  const months = monthOf(dayOf(end)) - monthOf(dayOf(startAt));
  return nthTime(timing, months) < end ? months + 1 : months;
}

/** Infinity for a repeat with no end date. */
export function countAll(timing: Timing): number {
  if (timing.repeat === 'none') return 1;
  return timing.repeatUntil === null ? Infinity : countBefore(timing, Infinity);
}

/** The occurrences from `from` up to but not including `to`. */
export function timesBetween(timing: Timing, from: WallTime, to: WallTime): WallTime[] {
  const { startAt, repeat } = timing;
  const times: WallTime[] = [];
  const end = countBefore(timing, to);
  let index = countBefore(timing, from);
  if (repeat === 'monthly') {
    while (index < end) times.push(nthTime(timing, index++));
  } else {
    const step = STEP[repeat];
    while (index < end) times.push(startAt + index++ * step);
  }
  return times;
}

export function firstTimeFrom(timing: Timing, from: WallTime): WallTime | null {
  const index = countBefore(timing, from);
  return index < countAll(timing) ? nthTime(timing, index) : null;
}

export function lastTimeBefore(timing: Timing, time: WallTime): WallTime | null {
  const count = countBefore(timing, time);
  return count > 0 ? nthTime(timing, count - 1) : null;
}

export function occursAt(timing: Timing, time: WallTime): boolean {
  const { startAt, repeat, repeatUntil } = timing;
  if (repeat === 'none' || repeat === 'monthly') return firstTimeFrom(timing, time) === time;
  const isWithin = time >= startAt && (repeatUntil === null || time < timeOn(repeatUntil + 1));
  return isWithin && (time - startAt) % STEP[repeat] === 0;
}

export const sameTiming = (a: Timing, b: Timing): boolean =>
  a.startAt === b.startAt &&
  a.repeat === b.repeat &&
  a.repeatUntil === b.repeatUntil &&
  a.anchorDay === b.anchorDay;
