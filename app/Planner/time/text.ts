import type { Day, WallTime } from '@Types/time';

import { dayOf, MS_PER_DAY, MS_PER_MINUTE } from './index';

/** `2027-01-07T09:00` */
export const wallText = (time: WallTime): string =>
  new Date(time * MS_PER_MINUTE).toISOString().slice(0, 16);

/** `2027-01-07` */
export const dayText = (day: Day): string => new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

/** `09:00` */
export const minuteText = (minute: number): string => wallText(minute).slice(11);

/** Null unless `text` is a real time written as `2027-01-07T09:00`. */
export function readWall(text: string): WallTime | null {
  const time = Date.parse(`${text}:00Z`) / MS_PER_MINUTE;
  // Engines roll 30 February over into March, so only a round trip proves the text.
  return Number.isInteger(time) && wallText(time) === text ? time : null;
}

export function readDay(text: string): Day | null {
  const midnight = readWall(`${text}T00:00`);
  return midnight === null ? null : dayOf(midnight);
}

export const readMinute = (text: string): number | null => readWall(`1970-01-01T${text}`);
