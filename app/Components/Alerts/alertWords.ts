import { MINUTES_PER_DAY } from '@Planner/time';
import { counted, listed } from '@Utils/text';

/** Largest first. */
export const LEAD_UNITS = [
  { name: 'week', minutes: 7 * MINUTES_PER_DAY },
  { name: 'day', minutes: MINUTES_PER_DAY },
  { name: 'hour', minutes: 60 },
  { name: 'minute', minutes: 1 },
] as const;

/** "40 min", "2 hours", "1 week" */
export function lengthWords(minutes: number): string {
  const unit = LEAD_UNITS.find((each) => minutes % each.minutes === 0);
  return unit && unit.minutes > 1 ? counted(minutes / unit.minutes, unit.name) : `${minutes} min`;
}

/** "30 min and 1 day before" */
export const earlyAlertWords = (leads: number[]): string =>
  `${listed(leads.map(lengthWords))} before`;

/** "every 10 min" */
export const ringAgainWords = (minutes: number): string =>
  minutes === 60 ? 'every hour' : `every ${minutes} min`;
