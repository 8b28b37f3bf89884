import { PLAN_DAYS } from '@Constants/limits';
import type { Day, WallTime } from '@Types/time';

import { timeOn } from '../time';

/** A plan covers fixed dates, so the plan of an untouched task changes only this often. */
const REFRESH_DAYS = 28;
/** Covers the alerts that are still worth showing, in any zone. */
const PAST_DAYS = 3;
/** A date this far from the app's last run is no leap: the plan covers it either way. */
const STEADY_DAYS = 2;
/** A date that has run this long since a leap is taken to be right. */
const TRUSTED_AFTER_DAYS = 7;
const EARLIER_DAYS_KEPT = 2;

/**
 * The days that may be the true one. A wrong clock looks the same as a long absence, so the day
 * before each leap is kept until the new date has proved steady.
 */
export interface RecentDays {
  /** The day of the app's last run comes last. */
  days: Day[];
  leapDay: Day;
}

/** Returns `recent` itself when it already ends with today. */
export function withToday(recent: RecentDays | undefined, today: Day): RecentDays {
  const last = recent?.days.at(-1);
  if (!recent || last === undefined) return { days: [today], leapDay: today };
  if (last === today) return recent;
  const { days, leapDay } = recent;
  if (Math.abs(today - last) <= STEADY_DAYS) {
    const earlier = today - leapDay < TRUSTED_AFTER_DAYS ? days.slice(0, -1) : [];
    return { days: [...earlier, today], leapDay };
  }
  return { days: [...days.slice(-EARLIER_DAYS_KEPT), today], leapDay: today };
}

/** The times that plans cover. */
export interface PlanWindow {
  /** Differs whenever the spans do. */
  id: string;
  from: WallTime;
  /** Ascending. They may overlap. */
  spans: { from: WallTime; to: WallTime }[];
}

/** From a few days before each of `days` to at least `daysAhead` after it. */
export function planWindow(days: readonly Day[], daysAhead = PLAN_DAYS): PlanWindow {
  const periods = [...new Set(days.map((day) => Math.floor(day / REFRESH_DAYS)))];
  const spans = periods
    .sort((a, b) => a - b)
    .map((period) => ({
      from: timeOn(period * REFRESH_DAYS - PAST_DAYS),
      to: timeOn((period + 1) * REFRESH_DAYS + daysAhead + 1),
    }));
  return { id: periods.join(), from: Math.min(...spans.map(({ from }) => from)), spans };
}
