import type { Ring } from '@Types/alarms';
import type { Moment } from '@Types/time';

import type { Formats } from '../text/formats';
import { lengthWords } from '../text/lengths';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../time';
import { toInstant } from '../time/zone';

/** The task's title, or for an early alert "In 30 min: Dentist, 14:30". */
export function alertTitle({ kind, title, dueAt }: Ring, formats: Formats, now: Moment): string {
  if (kind !== 'early') return title;
  const minutesLeft = Math.ceil((toInstant(dueAt, now.zone) - now.instant) / MS_PER_MINUTE);
  const step = minutesLeft > 2 * MINUTES_PER_DAY ? MINUTES_PER_DAY : 1;
  const length = lengthWords(Math.max(Math.round(minutesLeft / step) * step, 1));
  return `In ${length}: ${title}, ${formats.time(dueAt)}`;
}
