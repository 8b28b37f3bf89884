import type { Day, Instant, Moment, WallTime } from '@Types/time';
import { counted } from '@Utils/text';

import { effectiveAt, isAnyTime, type Occurrence, statusOf, tickTimeOf } from '../occurrences';
import { dayOf, MINUTES_PER_DAY, monthOf, MS_PER_MINUTE, yearOf } from '../time';
import { toWall } from '../time/zone';
import type { Formats } from './formats';

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const RECENT_DAYS = 60;

/** "7 Jan", with the year unless the day is in this one or has only just passed. */
export function dateWords(day: Day, today: Day, formats: Formats): string {
  const isRecent = day <= today && day > today - RECENT_DAYS;
  const isPlain = isRecent || yearOf(monthOf(day)) === yearOf(monthOf(today));
  return isPlain ? formats.date(day) : formats.dateWithYear(day);
}

/** "Thu 7 Jan" */
export const shortDayWords = (day: Day, today: Day, formats: Formats): string =>
  `${formats.shortWeekday(day)} ${dateWords(day, today, formats)}`;

/** "Thursday, 7 Jan" */
export const longDayWords = (day: Day, today: Day, formats: Formats): string =>
  `${formats.weekday(day)}, ${dateWords(day, today, formats)}`;

/** "tomorrow", or "Sat 9 Jan" */
export const nearDayWords = (day: Day, today: Day, formats: Formats): string =>
  NEAR_DAYS[day - today] ?? shortDayWords(day, today, formats);

/** "until Sun 24 Jan", or for a break that has not begun "Mon 18 Jan to Sun 24 Jan". */
export function breakWords(first: Day, last: Day, today: Day, formats: Formats): string {
  const end = shortDayWords(last, today, formats);
  if (first <= today) return `until ${end}`;
  return first === last ? end : `${shortDayWords(first, today, formats)} to ${end}`;
}

/** "09:00" on `knownDay`, and otherwise "tomorrow 09:00". */
export function timeWords(time: WallTime, knownDay: Day, today: Day, formats: Formats): string {
  const clock = formats.time(time);
  return dayOf(time) === knownDay ? clock : `${nearDayWords(dayOf(time), today, formats)} ${clock}`;
}

/** As `timeWords`, but "any time" or "tomorrow, any time" for an occurrence with no hour. */
export function dueWords(due: Occurrence, knownDay: Day, today: Day, formats: Formats): string {
  if (!isAnyTime(due)) return timeWords(due.dueAt, knownDay, today, formats);
  const day = dayOf(due.dueAt);
  return day === knownDay ? 'any time' : `${nearDayWords(day, today, formats)}, any time`;
}

/** "in 25 min", "in 4 h 10 min", "in 8 days" */
function countdownWords(at: Instant, now: Moment): string {
  const minutes = Math.max(Math.ceil((at - now.instant) / MS_PER_MINUTE), 1);
  if (minutes < 60) return `in ${minutes} min`;
  if (minutes >= 2 * MINUTES_PER_DAY) {
    return `in ${counted(dayOf(toWall(at, now.zone)) - now.day, 'day')}`;
  }
  const hours = `in ${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 || minutes > MINUTES_PER_DAY ? hours : `${hours} ${minutes % 60} min`;
}

/** "tomorrow at 09:00, in 22 h 40 min" */
export function ringWords(at: Instant, now: Moment, formats: Formats): string {
  const time = toWall(at, now.zone);
  const day = dayOf(time);
  const when = NEAR_DAYS[day - now.day] ?? `on ${shortDayWords(day, now.day, formats)}`;
  return `${when} at ${formats.time(time)}, ${countdownWords(at, now)}`;
}

function latenessWords(minutes: number): string {
  if (minutes === 0) return 'Due now';
  return `${minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`} overdue`;
}

export function statusWords(occurrence: Occurrence, now: Moment, formats: Formats): string {
  const at = effectiveAt(occurrence, now.zone);
  const dueDay = dayOf(occurrence.dueAt);
  const clock = (time: WallTime, knownDay: Day) => timeWords(time, knownDay, now.day, formats);
  switch (statusOf(occurrence, now)) {
    case 'upcoming':
      if (!isAnyTime(occurrence)) return countdownWords(at, now);
      return `due ${NEAR_DAYS[dueDay - now.day] ?? `in ${counted(dueDay - now.day, 'day')}`}`;
    case 'snoozed':
      return `Snoozed until ${clock(toWall(at, now.zone), now.day)}`;
    case 'overdue':
      if (isAnyTime(occurrence)) return dueDay < now.day ? 'Overdue' : 'due today';
      return latenessWords(Math.floor((now.instant - at) / MS_PER_MINUTE));
    case 'missed':
      return 'Missed';
    case 'done': {
      const tickedAt = tickTimeOf(occurrence, now.zone);
      return tickedAt === null ? 'Done' : `Done ${clock(tickedAt, dueDay)}`;
    }
    case 'skipped':
      return 'Skipped';
    case 'inactive':
      return 'Before it was added';
  }
}
