import { counted } from '@Utils/text';

import { MINUTES_PER_DAY } from '../time';

/** Largest first. */
export const LENGTH_UNITS = [
  { name: 'week', minutes: 7 * MINUTES_PER_DAY },
  { name: 'day', minutes: MINUTES_PER_DAY },
  { name: 'hour', minutes: 60 },
  { name: 'minute', minutes: 1 },
] as const;

/** "40 min", "3 h 40 min", "2 hours", "1 week" */
export function lengthWords(minutes: number): string {
  const unit = LENGTH_UNITS.find((each) => minutes % each.minutes === 0);
  if (unit && unit.minutes > 1) return counted(minutes / unit.minutes, unit.name);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
