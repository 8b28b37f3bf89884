import type { Day } from '@Types/time';

import {
  clampedDay,
  comingWeekday,
  dayOfMonth,
  monthIn,
  monthOf,
  weekdayOf,
  yearOf,
} from '../time';
import type { Length, NamedDay } from './types';

export const SUNDAY = 0;
export const MONDAY = 1;
export const SATURDAY = 6;

/** 29 February can be eight years away. */
const YEARS_TO_SEARCH = 8;

export const fixed = (day: Day): NamedDay => ({ kind: 'fixed', day });

export const LAST_OF_MONTH: NamedDay = { kind: 'ofMonth', date: 31, orLast: true };

/** Weeks run from Monday to Sunday. */
export const inWeekOf = (day: Day, weekday: number): Day =>
  comingWeekday(day - ((weekdayOf(day) + 7 - MONDAY) % 7), weekday);

export const dayAfter = (day: Day, { months, days }: Length): Day =>
  clampedDay(monthOf(day) + months, dayOfMonth(day)) + days;

/** The last day of a repeat that lasts that long. */
export const lastDayOf = (start: Day, length: Length): Day => dayAfter(start, length) - 1;

/** The first day from `from` on that fits the name. Null for a date that no year has. */
export function firstFitting(named: NamedDay, from: Day): Day | null {
  if (named.kind === 'fixed') return named.day;
  if (named.kind === 'weekday') return comingWeekday(from, named.weekday);

  const isYearly = named.kind === 'ofYear';
  const first = isYearly ? monthIn(yearOf(monthOf(from)), named.monthOfYear) : monthOf(from);
  for (let step = 0; step <= YEARS_TO_SEARCH; step++) {
    const day = clampedDay(first + step * (isYearly ? 12 : 1), named.date);
    const fits = dayOfMonth(day) === named.date || (!isYearly && named.orLast);
    if (day >= from && fits) return day;
  }
  return null;
}
