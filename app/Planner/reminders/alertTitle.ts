import type { Ring } from '@Types/alarms';
import type { Moment } from '@Types/time';
import { counted } from '@Utils/text';

import type { Formats } from '../text/formats';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../time';
import { toInstant } from '../time/zone';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** "30 min", "1 h 30 min", "2 days", "1 week" */
function lengthWords(minutes: number): string {
  if (minutes % MINUTES_PER_WEEK === 0) return counted(minutes / MINUTES_PER_WEEK, 'week');
  if (minutes % MINUTES_PER_DAY === 0 || minutes > 2 * MINUTES_PER_DAY) {
    return counted(Math.round(minutes / MINUTES_PER_DAY), 'day');
  }
  const parts = [`${Math.floor(minutes / 60)} h`, `${minutes % 60} min`];
  return parts.filter((part) => !part.startsWith('0')).join(' ');
}

/** The task's title, or for an early alert "In 30 min: Dentist, 14:30". */
export function alertTitle({ kind, title, dueAt }: Ring, formats: Formats, now: Moment): string {
  if (kind !== 'early') return title;
  const minutesLeft = Math.ceil((toInstant(dueAt, now.zone) - now.instant) / MS_PER_MINUTE);
  return `In ${lengthWords(Math.max(minutesLeft, 1))}: ${title}, ${formats.time(dueAt)}`;
}
