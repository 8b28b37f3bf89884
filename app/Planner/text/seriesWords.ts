import type { Moment } from '@Types/time';
import { capitalised, counted } from '@Utils/text';

import { isAnyTime, type Occurrence, statusOf, tickTimeOf } from '../occurrences';
import { dayDone } from '../queries/seriesRecord';
import { isRepeating } from '../recurrence';
import { dayOf } from '../time';
import type { Formats } from './formats';
import { dueWords, nearDayWords, statusWords, timeWords } from './wording';

/** "Next tomorrow 09:00", or for a one-off "Tomorrow 09:00 | in 22 h". */
export function nextWords(next: Occurrence, now: Moment, formats: Formats): string {
  const when = dueWords(next, -Infinity, now.day, formats);
  if (statusOf(next, now) === 'upcoming') {
    if (isRepeating(next.task)) return `Next ${when}`;
    if (isAnyTime(next)) return capitalised(when);
  }
  return `${capitalised(when)} | ${statusWords(next, now, formats)}`;
}

/** "yesterday", or "Mon 5 Oct 2026" */
export const doneDayWords = (done: Occurrence, now: Moment, formats: Formats): string =>
  nearDayWords(dayDone(done, now.zone), now.day, formats);

/** "93 days ago, at 10:05", or "93 days ago, ticked Tue 6 Oct 2026 08:00" when that was later. */
export function doneDetailWords(done: Occurrence, now: Moment, formats: Formats): string {
  const day = dayDone(done, now.zone);
  const tickedAt = tickTimeOf(done, now.zone);
  const words = now.day - day > 1 ? [`${counted(now.day - day, 'day')} ago`] : [];
  if (tickedAt !== null) {
    words.push(
      `${dayOf(tickedAt) === day ? 'at' : 'ticked'} ${timeWords(tickedAt, day, now.day, formats)}`,
    );
  }
  return capitalised(words.join(', '));
}
