import { simpleSchedule } from '../recurrence';
import { dayOf, minuteOfDay, nextFullHour, timeOn } from '../time';
import { dayText, minuteText, readDay, readMinute, readWall, wallText } from '../time/text';
import { choose, meaningOf } from './choose';
import { believable } from './context';
import type { ReadOptions, TypedEntry } from './entry';
import { findPhrases } from './findPhrases';
import { minutesOf } from './hours';
import { withoutKept } from './kept';
import { sourceOf } from './scan';
import { scheduleOf } from './schedule';
import { requestWords, titleWithout } from './title';
import type { DateOrder, Meaning, QuickEntry, QuickEntryField } from './types';

export { lastDayOf } from './days';
export type * from './entry';
export type { QuickEntry, QuickEntryChip, QuickEntryField } from './types';

function fieldsOf(means: Meaning, whole: Meaning): QuickEntryField[] {
  const fields: QuickEntryField[] = [];
  if (means.day || means.firstDay) fields.push('date');
  // "Tonight" gives the time only when no hour is named.
  const isOnlyPart = !means.day && !means.repeat;
  if (means.time || (means.part && (!whole.time || isOnlyPart))) fields.push('time');
  if (means.repeat) fields.push('repeat');
  if (means.until) fields.push('until');
  return fields;
}

/**
 * Reads the date, time and repeat out of a typed task.
 *
 * @param now A wall-clock time such as `2027-01-06T10:20`.
 * @param keptInTitle The text of chips that the person removed. Those words are not read.
 */
function readSimply(
  text: string,
  now: string,
  dateOrder: DateOrder = 'dmy',
  keptInTitle: readonly string[] = [],
): QuickEntry {
  const wall = readWall(now);
  if (wall === null) throw new RangeError(`"${now}" is not a time such as 2027-01-06T10:20`);
  const setting = { now: wall, today: dayOf(wall), dateOrder };
  const source = sourceOf(text);
  const { typed, folded } = source;

  const believed = believable(findPhrases(folded, setting), source);
  const choice = choose(withoutKept(believed, folded, keptInTitle), folded);
  const refused = 'unsupported' in choice ? choice.unsupported : null;
  const chosen = 'phrases' in choice ? choice.phrases : [];

  const means = meaningOf(chosen);
  const minutes = minutesOf(means, () => titleWithout(folded, chosen));
  const { day, minute, until, anchorDay } = scheduleOf(means, minutes, setting);
  const read = chosen.filter((phrase) => !phrase.means.until || until !== null);
  const request = refused ? [] : withoutKept(requestWords(folded, read), folded, keptInTitle);
  const removed = [
    ...read.map(({ start, end, means: own }) => ({ start, end, fields: fieldsOf(own, means) })),
    ...request
      .filter(({ start, end }) => !read.some((phrase) => phrase.start < end && start < phrase.end))
      .map((span) => ({ ...span, fields: [] })),
  ].sort((a, b) => a.start - b.start);
  const isCounted = means.time?.form === 'counted' && day !== null && minute !== null;

  return {
    title: titleWithout(typed, removed),
    date: day === null ? null : dayText(day),
    time: minute === null ? null : minuteText(minute),
    minutesFromNow: isCounted ? timeOn(day, minute) - wall : null,
    repeat: !means.repeat || means.repeat === 'unsupported' ? 'none' : means.repeat,
    until: until === null ? null : dayText(until),
    unsupported: refused !== null,
    unsupportedText: refused && typed.slice(refused.start, refused.end),
    anchorDay,
    chips: removed.map(({ start, end, fields }) => ({ text: typed.slice(start, end), fields })),
  };
}

function readEntry(text: string, options: ReadOptions): TypedEntry {
  const { wall } = options.typedAt;
  const read = readSimply(text, wallText(wall), options.dateOrder, options.keptInTitle);
  const named = read.date ? readDay(read.date) : null;
  const stated = read.time ? readMinute(read.time) : null;
  const repeats = read.repeat !== 'none';
  const usual = named !== null && named !== dayOf(wall) ? 9 * 60 : null;
  const time = stated ?? usual ?? (repeats ? minuteOfDay(nextFullHour(wall)) : null);
  const day =
    named ?? (repeats ? dayOf(wall) + (timeOn(dayOf(wall), time ?? 0) > wall ? 0 : 1) : null);
  const ends = { until: read.until ? readDay(read.until) : null, date: read.anchorDay };
  return {
    title: read.title || (read.chips.length > 0 ? 'Reminder' : ''),
    day,
    time,
    isDefaultTime: time !== stated,
    anyTime: false,
    recurrence: simpleSchedule(timeOn(day ?? 0, time ?? 0), read.repeat, ends).recurrence,
    repeatLength: null,
    earlyAlerts: [],
    colour: null,
    chips: read.chips,
    doubts: read.unsupportedText
      ? [{ kind: 'unsupported', text: read.unsupportedText, offers: [] }]
      : [],
  };
}

export function readQuickEntry(text: string, options: ReadOptions): TypedEntry;
export function readQuickEntry(
  text: string,
  now: string,
  dateOrder?: DateOrder,
  keptInTitle?: readonly string[],
): QuickEntry;
export function readQuickEntry(
  text: string,
  at: ReadOptions | string,
  dateOrder?: DateOrder,
  keptInTitle?: readonly string[],
) {
  return typeof at === 'string'
    ? readSimply(text, at, dateOrder, keptInTitle)
    : readEntry(text, at);
}
