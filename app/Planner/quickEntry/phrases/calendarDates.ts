import { Chrono, configuration } from 'chrono-node/en';

import type { Day, Month } from '@Types/time';

import { clampedDay, dayOfMonth, monthIn, monthOf, weekdayOf } from '../../time';
import { firstFitting, fixed } from '../days';
import type { DateOrder } from '../entry';
import { type Family, found, rule, unclearDay } from '../scan';
import type { Finding, NamedDay, Needs, Reference } from '../types';
import {
  MONTH,
  MONTH_CUE,
  NUMBER_WORD,
  NUMBERED,
  numberNamed,
  ORDINAL,
  ORDINAL_CUE,
  ORDINAL_DIGITS,
  ORDINAL_WORD,
  WEEKDAY,
  weekdayNamed,
} from '../words';

const chronoFor = (dayFirst: boolean): Chrono =>
  new Chrono({ parsers: configuration.createConfiguration(true, dayFirst).parsers, refiners: [] });

const CHRONO: Record<DateOrder, Chrono> = { dmy: chronoFor(true), mdy: chronoFor(false) };

/** chrono counts from here in the engine's zone, so only what the words state is taken from it. */
const UNUSED_REFERENCE = new Date(0);

interface StatedDate {
  year: number | null;
  monthOfYear: number;
  date: number;
}

/** Day-first chrono takes "March 12" for a year, so `order` is only for dates in digits. */
function statedDate(words: string, order: DateOrder = 'mdy'): StatedDate | null {
  const whole = CHRONO[order]
    .parse(words, UNUSED_REFERENCE)
    .find(({ text, start }) => text.length === words.length && start.isCertain('day'));
  if (!whole) return null;
  return {
    year: whole.start.isCertain('year') ? whole.start.get('year') : null,
    monthOfYear: (whole.start.get('month') ?? 1) - 1,
    date: whole.start.get('day') ?? 1,
  };
}

/** 15 for "15", "15th", "fifteen" or "fifteenth". Null when no month has such a day. */
export function dateNamed(ordinal: string): number | null {
  const isOrdinalWord = /^\D+(?:st|nd|rd|th)$/.test(ordinal);
  const date = isOrdinalWord
    ? statedDate(`${ordinal.replace('twelveth', 'twelfth')} of may`)?.date
    : numberNamed(ordinal.replace(/(?:st|nd|rd|th)$/, ''));
  return date && date <= 31 ? date : null;
}

function exactDay(month: Month, date: number): NamedDay | null {
  const day = clampedDay(month, date);
  return dayOfMonth(day) === date ? fixed(day) : null;
}

const namedDay = ({ year, monthOfYear, date }: StatedDate): NamedDay | null =>
  year === null
    ? { kind: 'ofYear', monthOfYear, date }
    : exactDay(monthIn(year, monthOfYear), date);

/** A date is usable if it exists, is still to come, and is the weekday that the text says. */
function checked(
  named: NamedDay | null,
  weekday: string | undefined,
  needs: Needs,
  { today, baseDay }: Reference,
): Finding {
  const day = named && firstFitting(named, named.kind === 'ofMonth' ? baseDay : today);
  if (!named || day === null || day < today) return { ...unclearDay(), needs };
  if (!weekday) return found({ day: named }, needs);
  if (weekdayOf(day) === weekdayNamed(weekday)) return found({ day: fixed(day) });
  return unclearDay(named, { kind: 'weekday', weekday: weekdayNamed(weekday), mayBeToday: false });
}

const ON_WEEKDAY = `(?:(?:this |next )?(${WEEKDAY}),? )?`;
const DATE = `(?:${ORDINAL}|\\d\\d?|${NUMBER_WORD})`;
const NOT_AN_HOUR = "(?! ?(?:[ap]\\.?m|o'?clock)\\b)";
// Other four-digit numbers are times: "14 Feb 1430".
const YEAR = `(?:,? ((?:19[6-9]|20[0-4])\\d)${NOT_AN_HOUR})?`;
const NAME_OR_VERB = /^(?:jan|mar|march|april|may|june|august)$/;

function dayInNamedMonth(dateWords = '', month = '', year = ''): NamedDay | null {
  const stated = statedDate(`${dateNamed(dateWords)} ${month.slice(0, 3)} ${year}`.trim());
  return stated && namedDay(stated);
}

const dayThenMonth = rule(
  `(?!(?<=${NUMBERED} )\\d+ ${MONTH} \\d\\d?(?![\\w:.]| [ap]m))${ON_WEEKDAY}(?:the )?(${DATE})(?: (?:day )?of | in |[ -]?)(${MONTH})(?! ${ORDINAL})(?:-(\\d{4}|\\d\\d)|${YEAR})`,
  ([, weekday, date, month, joinedYear, year], reference) =>
    checked(dayInNamedMonth(date, month, joinedYear ?? year), weekday, 'notDescribing', reference),
);

const monthThenDay = rule(
  `${ON_WEEKDAY}(?:in (?=${MONTH},? on))?(${MONTH})(?:,? (?:on )?the | ?)(${DATE})${NOT_AN_HOUR}${YEAR}(?:'s)?`,
  ([, weekday, month = '', date = '', year], reference) => {
    // "Give June 20 pounds", "March 5 miles"
    const mayBeCount = NAME_OR_VERB.test(month) && !/(?:st|nd|rd|th)$/.test(date) && !year;
    const needs = mayBeCount ? 'closedOrPreceded' : 'notDescribing';
    return checked(dayInNamedMonth(date, month, year), weekday, needs, reference);
  },
);

const yearFirst = rule('20\\d\\d([-/.])\\d\\d?\\1\\d\\d?', ([words], reference) => {
  const stated = statedDate(words);
  return checked(stated && namedDay(stated), undefined, 'nothing', reference);
});

const inDigits = rule(
  `${ON_WEEKDAY}((\\d\\d?)(?:/(\\d\\d?)(?:/(?:\\d\\d){1,2})?|([-.])(\\d\\d?)\\5(?:\\d\\d){1,2}))`,
  ([, weekday, words = '', first, afterSlash, , afterMark], reference) => {
    if (words === '24/7') return null;
    const stated = statedDate(words, reference.dateOrder);
    const month = Number(reference.dateOrder === 'mdy' ? first : (afterSlash ?? afterMark));
    const day = stated && namedDay(stated);
    if (!day) return { ...unclearDay(), needs: 'neighbour' };
    // chrono swaps the numbers when the order does not fit, which is only a guess.
    if (stated.monthOfYear + 1 !== month) return { ...unclearDay(day), needs: 'closed' };
    const mayBeFraction = /^[1-9]\/(?:[1-9]|1[0-6])$/.test(words);
    const needs = words === '1/2' ? 'neighbour' : mayBeFraction ? 'closed' : 'notDescribing';
    return checked(day, weekday, needs, reference);
  },
);

/** "The 1st of the month" may be meant once or every month. */
export const orMonthly = (finding: Finding): Finding =>
  finding.doubt ? finding : { ...finding, others: [{ ...finding.means, implied: 'monthly' }] };

const dayOfAnyMonth = rule(
  `${ON_WEEKDAY}(?:(the )?(${ORDINAL_DIGITS})|(?<=(?:on|by|for|before|until|till|from|starting|day) )(?:the |(?<=on )(?=twe|thirt))(${ORDINAL_WORD})|(?:the )?(first|start|beginning)(?= of (?:the|next) month))` +
    '(?: of (the|this|next) month| (next) month)?',
  ([, weekday, the, digits, word, first, ofWhich, which = ofWhich], reference) => {
    const date = first ? 1 : dateNamed(digits ?? word ?? '');
    if (date === null) return null;
    if (!which || which === 'the') {
      const needs = which ? 'nothing' : the || word ? 'closed' : 'neighbour';
      const finding = checked({ kind: 'ofMonth', date }, weekday, needs, reference);
      return which ? orMonthly(finding) : finding;
    }
    const month = monthOf(reference.today) + (which === 'next' ? 1 : 0);
    return checked(exactDay(month, date), weekday, 'nothing', reference);
  },
);

const dayOfNextMonth = rule(
  `next month,? (?:on )?the (${ORDINAL})`,
  ([, ordinal = ''], reference) => {
    const day = exactDay(monthOf(reference.today) + 1, dateNamed(ordinal) ?? 0);
    return checked(day, undefined, 'closed', reference);
  },
);

/** A bare number is a date when it cannot be an hour, or a time follows: "fri 22", "on 5 at 7pm". */
const bareDate = rule(
  `(?:(${WEEKDAY}) (?:the )?|(?<=on )(the )?)(\\d\\d?)(?=(,? (?:at \\d|\\d\\d?(?::\\d\\d| ?[ap]m)))|$|[,.]| (?:at|in|for|to) )`,
  ([, weekday, the, digits = '', time], reference) => {
    const date = dateNamed(digits);
    if (date === null || !(time || the || (weekday && date > 12))) return null;
    return checked({ kind: 'ofMonth', date }, weekday, 'nothing', reference);
  },
);

/** The first month of that name, counting the present one. */
export function comingMonth(name: string, today: Day): Month {
  const present = monthOf(today);
  const monthOfYear = statedDate(`1 ${name.slice(0, 3)}`)?.monthOfYear ?? 0;
  return present + ((monthOfYear - (present % 12) + 12) % 12);
}

const DIGITS = `(?:${ORDINAL_DIGITS}|\\d\\d?)`;

/** "5-7 March" */
const severalDates = rule(
  `(${DIGITS}) ?(?:-|to|and|or|&) ?(${DIGITS})(?: of)? (${MONTH})|(${MONTH}) (${DIGITS})(?:-| (?:to|and|or|&) )(${DIGITS})${NOT_AN_HOUR}`,
  (match) => {
    const dates = match[3] ? [match[1], match[2]] : [match[5], match[6]];
    return unclearDay(
      ...dates.flatMap((date) => dayInNamedMonth(date, match[3] ?? match[4]) ?? []),
    );
  },
);

export const CALENDAR_DATES: Family[] = [
  { cue: MONTH_CUE, rules: [dayThenMonth, monthThenDay, severalDates] },
  { cue: /\d[-/.]\d/, rules: [yearFirst, inDigits] },
  { cue: new RegExp(`${ORDINAL_CUE.source}|month`), rules: [dayOfAnyMonth, dayOfNextMonth] },
  { cue: /(?:day|on|tues?|weds?|thur?s?|fri|sat|sun|the)\.? \d\d?(?:[ ,.]|$)/, rules: [bareDate] },
];
