import isEqual from 'fast-deep-equal';

import { COUNT_LIMIT, INTERVAL_LIMIT, TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import type {
  DayPattern,
  Frequency,
  MonthlyDay,
  Recurrence,
  Repeat,
  RepeatEnd,
  Schedule,
} from '@Types/recurrence';
import type { Day, WallTime } from '@Types/time';

import { clampedDay, dayOf, dayOfMonth, minuteOfDay, monthOf, timeOn, weekdayOf } from '../time';
import { dayInMonth } from './days';
import { nthTime } from './times';

export const isRepeating = (schedule: Schedule): boolean => schedule.recurrence !== null;

export const repeatOf = ({ recurrence }: Schedule): Repeat => recurrence?.frequency ?? 'none';

export const endOf = ({ recurrence }: Schedule): RepeatEnd => recurrence?.end ?? null;

export function endDayOf(schedule: Schedule): Day | null {
  const end = endOf(schedule);
  return end && 'until' in end ? end.until : null;
}

export const withEnd = ({ startAt, recurrence }: Schedule, end: RepeatEnd): Schedule => ({
  startAt,
  recurrence: recurrence && { ...recurrence, end },
});

export const isSameSchedule = (a: Schedule, b: Schedule): boolean =>
  a.startAt === b.startAt && isEqual(a.recurrence, b.recurrence);

const daysOf = ({ startAt, recurrence }: Schedule) => [
  dayOf(startAt),
  recurrence && { ...recurrence, times: null, end: null },
];

const timesOf = ({ startAt, recurrence }: Schedule) => recurrence?.times ?? [minuteOfDay(startAt)];

export const hasSameDays = (a: Schedule, b: Schedule): boolean => isEqual(daysOf(a), daysOf(b));

export const hasSameTimes = (a: Schedule, b: Schedule): boolean => isEqual(timesOf(a), timesOf(b));

/** The days of one schedule, at the times of day of another. */
export function withTimesOf(days: Schedule, other: Schedule): Schedule {
  const times = timesOf(other);
  return {
    startAt: timeOn(dayOf(days.startAt), times[0]),
    recurrence: days.recurrence && { ...days.recurrence, times },
  };
}

const isFromOneTo = (most: number, value: number) =>
  Number.isInteger(value) && value >= 1 && value <= most;

/** Why the rule cannot be saved, if it cannot. */
export function ruleProblem({ recurrence: rule }: Schedule): string | null {
  if (!rule) return null;
  if (!isFromOneTo(INTERVAL_LIMIT, rule.interval)) return `Repeat every 1 to ${INTERVAL_LIMIT}`;
  if (!isFromOneTo(TIMES_PER_DAY_LIMIT, rule.times.length))
    return `Choose 1 to ${TIMES_PER_DAY_LIMIT} times of day`;
  if (rule.frequency === 'weekly' && rule.weekdays.length === 0) return 'Choose at least one day';
  const count = rule.end && 'count' in rule.end ? rule.end.count : 1;
  return isFromOneTo(COUNT_LIMIT, count) ? null : `End after 1 to ${COUNT_LIMIT} times`;
}

function patternOn(frequency: Frequency, day: Day, date = dayOfMonth(day)): DayPattern {
  if (frequency === 'daily') return { frequency };
  if (frequency === 'weekly') return { frequency, weekdays: [weekdayOf(day)] };
  return frequency === 'monthly' ? { frequency, on: { kind: 'date', date } } : { frequency, date };
}

interface SimpleOptions {
  until?: Day | null;
  /** The 31st, say, for a start on 28 February. Ignored unless the start stands in for it. */
  date?: number | null;
}

/** Every day, week, month or year, on the day and at the time of `startAt`. */
export function simpleSchedule(
  startAt: WallTime,
  repeat: Repeat,
  { until = null, date = null }: SimpleOptions = {},
): Schedule {
  if (repeat === 'none') return { startAt, recurrence: null };
  const day = dayOf(startAt);
  const fits = date !== null && clampedDay(monthOf(day), date) === day;
  const pattern = patternOn(repeat, day, fits ? date : undefined);
  const end = until === null ? null : { until };
  return { startAt, recurrence: { ...pattern, interval: 1, times: [minuteOfDay(startAt)], end } };
}

/** "The second Tuesday". A fifth one is "the last", as most months have none. */
export function weekdayOfMonth(day: Day): MonthlyDay {
  const nth = Math.ceil(dayOfMonth(day) / 7) as 1 | 2 | 3 | 4 | 5;
  return { kind: 'weekday', nth: nth === 5 ? -1 : nth, weekday: weekdayOf(day) };
}

function patternMovedTo(rule: Recurrence, day: Day): DayPattern {
  if (rule.frequency === 'weekly' && rule.weekdays.length > 1) return rule;
  if (rule.frequency === 'monthly' && rule.on.kind !== 'date') {
    if (dayInMonth(rule.on, monthOf(day)) === day) return rule;
    if (rule.on.kind === 'weekday') return { frequency: 'monthly', on: weekdayOfMonth(day) };
  }
  return patternOn(rule.frequency, day);
}

/** The rule follows a new start: "Thursdays at 9" becomes "Fridays at 10". A set of weekdays stays. */
export function movedTo({ startAt: old, recurrence: rule }: Schedule, startAt: WallTime): Schedule {
  if (!rule) return { startAt, recurrence: null };
  const pattern = dayOf(startAt) === dayOf(old) ? rule : patternMovedTo(rule, dayOf(startAt));
  const others = rule.times.length > 1 ? rule.times.filter((at) => at !== minuteOfDay(old)) : [];
  const times = [...new Set([...others, minuteOfDay(startAt)])].sort((a, b) => a - b);
  return { startAt, recurrence: { ...rule, ...pattern, times } };
}

/** A start that the rule does not match moves to the first time that it does. */
export const fitted = (schedule: Schedule): Schedule => ({
  startAt: nthTime(schedule, 0),
  recurrence: schedule.recurrence,
});
