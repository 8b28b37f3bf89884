import type { Day } from '@Types/time';

import { dayInMonth } from '../recurrence/days';
import {
  clampedDay,
  comingWeekday,
  dayOfMonth,
  monthIn,
  monthOf,
  weekdayOf,
  yearOf,
} from '../time';
import type { Length } from './entry';
import type { NamedDay } from './types';

export const SUNDAY = 0;
export const MONDAY = 1;
export const FRIDAY = 5;
export const SATURDAY = 6;

/** In the order that a repeat keeps them. */
export const ALL_WEEK = [1, 2, 3, 4, 5, 6, 0];
export const WORKDAYS = ALL_WEEK.slice(0, 5);
export const WEEKEND = ALL_WEEK.slice(5);

/** 29 February can be eight years away. */
const YEARS_TO_SEARCH = 8;

export const fixed = (day: Day): NamedDay => ({ kind: 'fixed', day });

export const LAST_OF_MONTH: NamedDay = { kind: 'inMonth', on: { kind: 'lastDay' } };

/** Weeks run from Monday to Sunday. */
export const inWeekOf = (day: Day, weekday: number): Day =>
  comingWeekday(day - ((weekdayOf(day) + 7 - MONDAY) % 7), weekday);

export const dayAfter = (day: Day, { months, days }: Omit<Length, 'minutes'>): Day =>
  clampedDay(monthOf(day) + months, dayOfMonth(day)) + days;

/** The last day of a repeat that lasts that long. */
export const lastDayOf = (start: Day, length: Length): Day => dayAfter(start, length) - 1;

/**
 * The first day from `from` on that fits the name. Null for a date that no year has.
 *
 * @param orLast A short month's last day stands in for a date that it lacks, as in a repeat.
 */
export function firstFitting(named: NamedDay, from: Day, orLast = false): Day | null {
  if (named.kind === 'fixed') return named.day;
  if (named.kind === 'weekday') return comingWeekday(from, named.weekday);
  if (named.kind === 'inMonth') {
    const day = dayInMonth(named.on, monthOf(from));
    return day >= from ? day : dayInMonth(named.on, monthOf(from) + 1);
  }

  const isYearly = named.kind === 'ofYear';
  const first = isYearly ? monthIn(yearOf(monthOf(from)), named.monthOfYear) : monthOf(from);
  for (let step = 0; step <= YEARS_TO_SEARCH; step++) {
    const day = clampedDay(first + step * (isYearly ? 12 : 1), named.date);
    if (day >= from && (orLast || dayOfMonth(day) === named.date)) return day;
  }
  return null;
}
