import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Day, Month, WallTime } from '@Types/time';
import { memoize } from '@Utils/memoize';

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

/** No clock change is longer than this. */
export const CLOCK_CHANGE_MINUTES = 180;

const MEAN_DAYS_PER_MONTH = 30.436875;

export const dayOf = (time: WallTime): Day => Math.floor(time / MINUTES_PER_DAY);

export const minuteOfDay = (time: WallTime): number => time - dayOf(time) * MINUTES_PER_DAY;

export const timeOn = (day: Day, minute = 0): WallTime => day * MINUTES_PER_DAY + minute;

export const nextFullHour = (time: WallTime): WallTime => (Math.floor(time / 60) + 1) * 60;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => ((day % 7) + 11) % 7;

/** The first such weekday on or after `from`. */
export const comingWeekday = (from: Day, weekday: number): Day =>
  from + ((weekday - weekdayOf(from) + 7) % 7);

/**
 * A stand-in for that date, for date-fns, which counts in the device's zone. Noon is clear of clock
 * changes. The calendar repeats every 400 years, and 2000 years on no zone skips a day, as Samoa did.
 */
export const noonOn = (month: Month, date: number): Date => new Date(1970 + 2000, month, date, 12);

export const firstDayOf = memoize((month: Month): Day =>
  differenceInCalendarDays(addMonths(noonOn(0, 1), month), noonOn(0, 1)),
);

export function monthOf(day: Day): Month {
  const estimate = Math.floor(day / MEAN_DAYS_PER_MONTH);
  if (day < firstDayOf(estimate)) return estimate - 1;
  return day < firstDayOf(estimate + 1) ? estimate : estimate + 1;
}

/** `monthOfYear` counts from 0. */
export const monthIn = (year: number, monthOfYear: number): Month =>
  (year - 1970) * 12 + monthOfYear;

export const yearOf = (month: Month): number => 1970 + Math.floor(month / 12);

export const dayOfMonth = (day: Day): number => day - firstDayOf(monthOf(day)) + 1;

/** That day of the month, or the month's last when it is too short. */
export const clampedDay = (month: Month, date: number): Day =>
  Math.min(firstDayOf(month) + date, firstDayOf(month + 1)) - 1;
