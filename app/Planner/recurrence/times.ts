import type { Recurrence, Schedule } from '@Types/recurrence';
import type { Day, WallTime } from '@Types/time';

import { dayOf, MINUTES_PER_DAY, timeOn } from '../time';
import { cycleOf, daysBefore, firstCycle, nthDay } from './days';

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

/** Occurrence number `index`, counted from 0 and worked out from the start alone, whatever the end. */
export function nthTime({ startAt, recurrence: rule }: Schedule, index: number): WallTime {
  if (!rule) return startAt;
  const { times } = rule;
  const start = dayOf(startAt);
  const slot = index + slotsBefore(rule, start, startAt);
  return timeOn(nthDay(rule, start, Math.floor(slot / times.length)), times[slot % times.length]);
}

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

/**
 * Each of `minutes` on each of `days`, and every `cycle` days after, is an occurrence, if it is from
 * `from` and before `to`.
 */
export interface Expansion {
  days: Day[];
  cycle: number;
  minutes: readonly number[];
  from: WallTime;
  to: WallTime;
}

/** The occurrences from `from` up to but not including `to`, in the form that a calendar fills from. */
export function expand(schedule: Schedule, from: WallTime, to: WallTime): Expansion {
  const { startAt, recurrence: rule } = schedule;
  const start = dayOf(startAt);
  if (startAt > from) from = startAt;
  if (!rule) {
    const days = startAt === from && startAt < to ? [start] : [];
    return { days, cycle: Infinity, minutes: [startAt - start * MINUTES_PER_DAY], from, to };
  }
  const { end } = rule;
  if (end) to = Math.min(to, 'until' in end ? timeOn(end.until + 1) : nthTime(schedule, end.count));
  const days = from < to ? firstCycle(rule, start, dayOf(from), to / MINUTES_PER_DAY) : [];
  return { days, cycle: cycleOf(rule), minutes: rule.times, from, to };
}

/** The occurrences from `from` up to but not including `to`. */
export function timesBetween(schedule: Schedule, from: WallTime, to: WallTime): WallTime[] {
  const window = expand(schedule, from, to);
  const times: WallTime[] = [];
  for (let { days } = window; days.length > 0; days = days.map((day) => day + window.cycle)) {
    for (const day of days) {
      for (const minute of window.minutes) {
        const time = timeOn(day, minute);
        if (time >= window.to) return times;
        if (time >= window.from) times.push(time);
      }
    }
  }
  return times;
}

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

export function occursAt(schedule: Schedule, time: WallTime): boolean {
  const { startAt, recurrence: rule } = schedule;
  if (!rule || time < startAt) return time === startAt;
  if (rule.end) return nextTime(schedule, time) === time;
  const start = dayOf(startAt);
  const day = dayOf(time);
  return (
    rule.times.includes(time - day * MINUTES_PER_DAY) &&
    nthDay(rule, start, daysBefore(rule, start, day)) === day
  );
}

export const timesPerDay = ({ recurrence }: Schedule): number => recurrence?.times.length ?? 1;
