import { FIRST_YEAR } from '@Constants/limits';
import { FIRST_DAY } from '@Planner/tasks/validation';
import {
  dayOf,
  firstDayOf,
  minuteOfDay,
  monthIn,
  MS_PER_DAY,
  MS_PER_MINUTE,
  timeOn,
} from '@Planner/time';
import { dayText, minuteText, readDay, readMinute } from '@Planner/time/text';
import type { Day, Instant, WallTime } from '@Types/time';
import { memoize } from '@Utils/memoize';

/** Later than the editor's last year, because a repeat runs on past the dates that it offers. */
const LAST_FILE_YEAR = 2999;
export const END_DAY = firstDayOf(monthIn(LAST_FILE_YEAR + 1, 0));
export const FILE_YEARS = `${FIRST_YEAR} to ${LAST_FILE_YEAR}`;

const WALL_TIME = /^.{10}[T ].{5}(?::[0-5]\d(?:\.\d+)?)?$/;
const INSTANT = /^.{10}[T ].{5}(?::([0-5]\d)(?:\.(\d+))?)?(?:Z|([+-]\d\d):?([0-5]\d)?)$/;

const isInRange = (day: Day) => day >= FIRST_DAY && day < END_DAY;

// A history names the same days and minutes over and over, and `Date` is slow at text.
export const minuteFrom = memoize(readMinute);
export const minuteToText = memoize(minuteText);

export const dayToText = memoize(dayText);

export const wallToText = (time: WallTime): string =>
  `${dayToText(dayOf(time))}T${minuteToText(minuteOfDay(time))}`;

export const instantToText = (instant: Instant): string => new Date(instant).toISOString();

export const dayFrom = memoize((text: string): Day | null => {
  const day = text.length === 10 ? readDay(text) : null;
  return day !== null && isInRange(day) ? day : null;
});

function leadingMinute(text: string): WallTime | null {
  const day = dayFrom(text.slice(0, 10));
  const minute = minuteFrom(text.slice(11, 16));
  return day === null || minute === null ? null : timeOn(day, minute);
}

/** Seconds are dropped, as alarms ring on the minute. A time with a zone is not a wall time. */
export const wallFrom = (text: string): WallTime | null =>
  WALL_TIME.test(text) ? leadingMinute(text) : null;

/** Null without `Z` or an offset, since the zone would be a guess. */
export function instantFrom(text: string): Instant | null {
  const match = INSTANT.exec(text);
  const time = match && leadingMinute(text);
  if (!match || time === null) return null;
  const hours = match[3];
  const offset = hours ? Number(hours) * 60 + Number(hours.charAt(0) + (match[4] ?? 0)) : 0;
  const milliseconds = Number(match[1] ?? 0) * 1000 + Number(`${match[2] ?? ''}000`.slice(0, 3));
  const instant = (time - offset) * MS_PER_MINUTE + milliseconds;
  return Math.abs(offset) < 24 * 60 && isInRange(instant / MS_PER_DAY) ? instant : null;
}
