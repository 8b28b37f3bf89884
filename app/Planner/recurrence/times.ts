import type { Recurrence, Schedule } from '@Types/recurrence';
import type { Day, WallTime } from '@Types/time';

import { dayOf, MINUTES_PER_DAY, timeOn } from '../time';
import { daysBefore, nthDay } from './days';

/** How many times the rule names before `time`, counted from the midnight that begins `start`. */
function slotsBefore(rule: Recurrence, start: Day, time: WallTime): number {
  const { times } = rule;
  const day = dayOf(time);
  const minute = time - day * MINUTES_PER_DAY;
  const days = daysBefore(rule, start, day);
  let onTheDay = 0;
  while (onTheDay < times.length && (times[onTheDay] as number) < minute) onTheDay += 1;
  return days * times.length + (onTheDay > 0 && nthDay(rule, start, days) === day ? onTheDay : 0);
}

/** The occurrences numbered from `first` up to but not including `last`, whatever the end. */
function numbered({ startAt, recurrence: rule }: Schedule, first: number, last: number) {
  const found: WallTime[] = [];
  if (first >= last) return found;
  if (!rule) return [startAt];
  const { times } = rule;
  const start = dayOf(startAt);
  const skipped = slotsBefore(rule, start, startAt);
  for (let slot = first + skipped; slot < last + skipped; slot++) {
    const nth = slot % times.length;
    const day = nthDay(rule, start, (slot - nth) / times.length);
    found.push(day * MINUTES_PER_DAY + (times[nth] as number));
  }
  return found;
}

/** Occurrence number `index`, counted from 0 and worked out from the start alone. */
export const nthTime = (schedule: Schedule, index: number): WallTime =>
  numbered(schedule, index, index + 1)[0] as WallTime;

/** How many occurrences come before `time`, which is also the number of the next one. */
export function countBefore({ startAt, recurrence: rule }: Schedule, time: WallTime): number {
  if (!rule) return time > startAt ? 1 : 0;
  const { end } = rule;
  const limit = end && 'until' in end ? Math.min(time, timeOn(end.until + 1)) : time;
  if (limit <= startAt) return 0;
  const start = dayOf(startAt);
  const count =
    limit === Infinity
      ? Infinity
      : slotsBefore(rule, start, limit) - slotsBefore(rule, start, startAt);
  return end && 'count' in end ? Math.min(count, end.count) : count;
}

/** Infinity for a repeat with no end. */
export const countAll = (schedule: Schedule): number => countBefore(schedule, Infinity);

/** The occurrences from `from` up to but not including `to`. */
export const timesBetween = (schedule: Schedule, from: WallTime, to: WallTime): WallTime[] =>
  numbered(schedule, countBefore(schedule, from), countBefore(schedule, to));

/** The first occurrence at `from` or later. */
export function nextTime(schedule: Schedule, from: WallTime): WallTime | null {
  const index = countBefore(schedule, from);
  return index < countAll(schedule) ? nthTime(schedule, index) : null;
}

/** The last occurrence before `time`. */
export function previousTime(schedule: Schedule, time: WallTime): WallTime | null {
  const count = countBefore(schedule, time);
  return count > 0 ? nthTime(schedule, count - 1) : null;
}

export const occursAt = (schedule: Schedule, time: WallTime): boolean =>
  nextTime(schedule, time) === time;

export const timesPerDay = ({ recurrence }: Schedule): number => recurrence?.times.length ?? 1;
