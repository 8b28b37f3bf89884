import { Chrono, configuration } from 'chrono-node/en';

import { clampedDay, firstDayOf, monthIn, monthOf, weekdayOf } from '../../time';
import { firstFitting, fixed, LAST_OF_MONTH } from '../days';
import { found, type Rule, rule, UNUSABLE_DAY } from '../scan';
import type { DateOrder, Finding, NamedDay, Needs, Setting } from '../types';
import { MONTH, ORDINAL, ORDINAL_DIGITS, ORDINAL_WORD, WEEKDAY, weekdayNamed } from '../words';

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

function namedDay({ year, monthOfYear, date }: StatedDate): NamedDay | null {
  if (year === null) return { kind: 'ofYear', monthOfYear, date };
  const month = monthIn(year, monthOfYear);
  const day = clampedDay(month, date);
  return day === firstDayOf(month) + date - 1 ? fixed(day) : null;
}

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
  `${ON_WEEKDAY}(?:the )?(${DATE})(?: of |[ -]?)(${MONTH})(?! ${ORDINAL_DIGITS})(?:-(\\d{4}|\\d\\d)|${YEAR})`,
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
    return checked(namedDay(stated), weekday, mayBeFraction ? 'closed' : 'notDescribing', setting);
  },
);

const dayOfAnyMonth = rule(
  `${ON_WEEKDAY}(?:(the )?(${ORDINAL_DIGITS})|(?<=(?:on|by|until|till|day) )the (${ORDINAL_WORD}))` +
    '(?: of (the|this|next) month| (next) month)?',
  ([, weekday, the, digits, word, ofWhich, which = ofWhich], setting) => {
    const date = dateNamed(digits ?? word ?? '');
    if (date === null) return null;
    const from = which === 'next' ? firstDayOf(monthOf(setting.today) + 1) : null;
    const named: NamedDay = { kind: 'ofMonth', date };
    if (from === null) {
      const needs = which ? 'nothing' : the || word ? 'closed' : 'neighbour';
      return checked(named, weekday, needs, setting);
    }
    const day = clampedDay(monthOf(from), date);
    return checked(
      day === firstFitting(named, from) ? fixed(day) : null,
      weekday,
      'nothing',
      setting,
    );
  },
);

const endOfMonth = rule(
  `(?:the )?(?:end|last day) of (?:(?:the |this )?month|(next) month|(${MONTH}))|month[ -]end|eom`,
  ([, next, month], { today }) => {
    if (!next && !month) return found({ day: LAST_OF_MONTH }, 'closedOrPreceded');
    const monthOfYear = month ? statedDate(`1 ${month}`)?.monthOfYear : undefined;
    const ahead = monthOfYear === undefined ? 1 : (monthOfYear - (monthOf(today) % 12) + 12) % 12;
    return found({ day: fixed(clampedDay(monthOf(today) + ahead, 31)) }, 'closedOrPreceded');
  },
);

const severalDates = rule(
  `${DATE} ?(?:-|to|and|or|&) ?${DATE}(?: of)? ${MONTH}|${MONTH} ${DATE}(?:-| (?:to|and|or|&) )${DATE}${NOT_AN_HOUR}`,
  () => UNUSABLE_DAY,
);

export const CALENDAR_DATES: readonly Rule[] = [
  dayThenMonth,
  monthThenDay,
  yearFirst,
  inDigits,
  dayOfAnyMonth,
  endOfMonth,
  severalDates,
];
