import { Chrono, configuration } from 'chrono-node/en';

import type { Day, Month } from '@Types/time';

import { clampedDay, dayOfMonth, monthIn, monthOf, weekdayOf } from '../../time';
import { firstFitting, fixed, LAST_OF_MONTH } from '../days';
import { type Family, found, rule, UNUSABLE_DAY } from '../scan';
import type { DateOrder, Finding, NamedDay, Needs, Setting } from '../types';
import {
  MONTH,
  NUMBERED,
  ORDINAL,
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

/** 15 for "15", "15th" or "fifteenth". Null when no month has such a day. */
export function dateNamed(ordinal: string): number | null {
  const date = /^\d/.test(ordinal) ? parseInt(ordinal, 10) : statedDate(`${ordinal} of may`)?.date;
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
  { today }: Setting,
): Finding {
  const day = named && firstFitting(named, today);
  if (!named || day === null || day < today) return UNUSABLE_DAY;
  if (!weekday) return found({ day: named }, needs);
  return weekdayOf(day) === weekdayNamed(weekday) ? found({ day: fixed(day) }) : UNUSABLE_DAY;
}

const ON_WEEKDAY = `(?:(?:this |next )?(${WEEKDAY}),? )?`;
const DATE = `(?:${ORDINAL}|\\d\\d?)`;
const NOT_AN_HOUR = "(?! ?(?:[ap]\\.?m|o'?clock)\\b)";
// Other four-digit numbers are times: "14 Feb 1430".
const YEAR = `(?:,? ((?:19[6-9]|20[0-4])\\d)${NOT_AN_HOUR})?`;
const NAME_OR_VERB = /^(?:jan|mar|march|april|may|june|august)$/;

function readNamedMonth(
  words: string,
  weekday: string | undefined,
  needs: Needs,
  setting: Setting,
) {
  const stated = statedDate(words.trim());
  return checked(stated && namedDay(stated), weekday, needs, setting);
}

const dayThenMonth = rule(
  `(?!(?<=${NUMBERED} )\\d+ ${MONTH} \\d\\d?(?![\\w:.]| [ap]m))${ON_WEEKDAY}(?:the )?(${DATE})(?: of |[ -]?)(${MONTH})(?! ${ORDINAL_DIGITS})(?:-(\\d{4}|\\d\\d)|${YEAR})`,
  ([, weekday, date, month, joinedYear, year], setting) =>
    readNamedMonth(
      `${date} ${month} ${joinedYear ?? year ?? ''}`,
      weekday,
      'notDescribing',
      setting,
    ),
);

const monthThenDay = rule(
  `${ON_WEEKDAY}(${MONTH})(?: the | ?)(${DATE})${NOT_AN_HOUR}${YEAR}`,
  ([, weekday, month = '', date = '', year], setting) => {
    // "Give June 20 pounds", "March 5 miles"
    const mayBeCount = NAME_OR_VERB.test(month) && /^\d+$/.test(date) && !year;
    const needs = mayBeCount ? 'closedOrPreceded' : 'notDescribing';
    return readNamedMonth(`${month} ${date} ${year ?? ''}`, weekday, needs, setting);
  },
);

const yearFirst = rule('20\\d\\d([-/.])\\d\\d?\\1\\d\\d?', ([words], setting) =>
  readNamedMonth(words, undefined, 'nothing', setting),
);

const inDigits = rule(
  `${ON_WEEKDAY}((\\d\\d?)(?:/(\\d\\d?)(?:/(?:\\d\\d){1,2})?|([-.])(\\d\\d?)\\5(?:\\d\\d){1,2}))`,
  ([, weekday, words = '', first, afterSlash, , afterMark], setting) => {
    if (words === '24/7') return null;
    const stated = statedDate(words, setting.dateOrder);
    const month = Number(setting.dateOrder === 'mdy' ? first : (afterSlash ?? afterMark));
    // chrono swaps the numbers when the order does not fit, which would be a guess.
    if (!stated || stated.monthOfYear + 1 !== month) return UNUSABLE_DAY;
    const mayBeFraction = /^[1-9]\/(?:[1-9]|1[0-6])$/.test(words);
    const needs = words === '1/2' ? 'neighbour' : mayBeFraction ? 'closed' : 'notDescribing';
    return checked(namedDay(stated), weekday, needs, setting);
  },
);

const dayOfAnyMonth = rule(
  `${ON_WEEKDAY}(?:(the )?(${ORDINAL_DIGITS})|(?<=(?:on|by|until|till|day) )the (${ORDINAL_WORD})|(?:the )?(first|start|beginning)(?= of (?:the|next) month))` +
    '(?: of (the|this|next) month| (next) month)?',
  ([, weekday, the, digits, word, first, ofWhich, which = ofWhich], setting) => {
    const date = first ? 1 : dateNamed(digits ?? word ?? '');
    if (date === null) return null;
    if (!which || which === 'the') {
      const needs = which ? 'nothing' : the || word ? 'closed' : 'neighbour';
      return checked({ kind: 'ofMonth', date }, weekday, needs, setting);
    }
    const month = monthOf(setting.today) + (which === 'next' ? 1 : 0);
    return checked(exactDay(month, date), weekday, 'nothing', setting);
  },
);

const dayOfNextMonth = rule(
  `next month,? (?:on )?the (${ORDINAL})`,
  ([, ordinal = ''], setting) => {
    const day = exactDay(monthOf(setting.today) + 1, dateNamed(ordinal) ?? 0);
    return checked(day, undefined, 'closed', setting);
  },
);

/** Before a time, a bare number after a weekday or "on" is a date: "fri 15 7pm". */
const bareDate = rule(
  `(?:(${WEEKDAY}) (?:the )?|(?<=on )(?:the )?)(\\d\\d?)(?=,? (?:at \\d|\\d\\d?(?::\\d\\d| ?[ap]m)))`,
  ([, weekday, digits = ''], setting) => {
    const date = dateNamed(digits);
    if (date === null) return null;
    return weekday ? checked({ kind: 'ofMonth', date }, weekday, 'nothing', setting) : UNUSABLE_DAY;
  },
);

/** The first month of that name, counting the present one. */
export function comingMonth(name: string, today: Day): Month {
  const present = monthOf(today);
  const monthOfYear = statedDate(`1 ${name}`)?.monthOfYear ?? 0;
  return present + ((monthOfYear - (present % 12) + 12) % 12);
}

const endOfMonth = rule(
  `(?:the )?(?:end|last day) of (?:(?:the |this )?month|(next) month|(${MONTH}))|month[ -]end|eom`,
  ([, next, name], { today }) => {
    if (!next && !name) return found({ day: LAST_OF_MONTH }, 'closedOrPreceded');
    const month = name ? comingMonth(name, today) : monthOf(today) + 1;
    return found({ day: fixed(clampedDay(month, 31)) }, 'closedOrPreceded');
  },
);

const severalDates = rule(
  `${DATE} ?(?:-|to|and|or|&) ?${DATE}(?: of)? ${MONTH}|${MONTH} ${DATE}(?:-| (?:to|and|or|&) )${DATE}${NOT_AN_HOUR}`,
  () => UNUSABLE_DAY,
);

export const CALENDAR_DATES: Family = {
  cue: new RegExp(`\\d(?:[-/.]|,? (?:at )?)\\d|${ORDINAL}|${MONTH}|month|eom`),
  rules: [
    dayThenMonth,
    monthThenDay,
    yearFirst,
    inDigits,
    dayOfAnyMonth,
    dayOfNextMonth,
    bareDate,
    endOfMonth,
    severalDates,
  ],
};
