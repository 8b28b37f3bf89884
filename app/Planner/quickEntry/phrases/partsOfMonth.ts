import { type MonthlyDay, WEEKS_OF_MONTH } from '@Types/recurrence';
import type { Month } from '@Types/time';

import { dayInMonth } from '../../recurrence/days';
import { clampedDay, dayOfMonth, firstDayOf, monthIn, monthOf, yearOf } from '../../time';
import { fixed, LAST_OF_MONTH } from '../days';
import { every } from '../meaning';
import { type Family, found, rule, unclearDay, unsupported } from '../scan';
import type { Meaning, NamedDay } from '../types';
import {
  AND,
  EVERY,
  MONTH,
  MONTH_CUE,
  NUMBER,
  numberNamed,
  ORDINAL,
  ORDINAL_CUE,
  UNTIL,
  WEEKDAY,
  weekdayNamed,
  WORKDAY,
} from '../words';
import { comingMonth, dateNamed, orMonthly } from './calendarDates';

const WHICH = `(?:${ORDINAL}|last|final)`;
const OF_EVERY_MONTH = `(?:of |in )?${EVERY} (?:(other|${NUMBER}|${ORDINAL}) )?months?`;

const monthsNamed = (words: string | undefined): Meaning =>
  words
    ? every('monthly', words === 'other' ? 2 : (dateNamed(words) ?? numberNamed(words)))
    : { implied: 'monthly' };

/** Null for a day that a repeat cannot name, such as the third working day. */
function monthlyDayNamed(which: string, weekdayName: string | undefined): MonthlyDay | null {
  const place = /^(?:last|final)/.test(which) ? -1 : dateNamed(which);
  const nth = WEEKS_OF_MONTH.find((week) => week === place);
  if (weekdayName) return nth ? { kind: 'weekday', nth, weekday: weekdayNamed(weekdayName) } : null;
  return nth === 1 ? { kind: 'firstWorkday' } : nth === -1 ? { kind: 'lastWorkday' } : null;
}

// "first Monday of the month", "the last working day", "every third Friday", "2nd Sunday in May"
const nthDay = rule(
  `(?:(${EVERY}) |(the ))?(${WHICH}) (?:(${WEEKDAY})|${WORKDAY})` +
    `(?: ${OF_EVERY_MONTH}| ((?:of|in) (?:the |a )?month|monthly)| (?:of|in) (?:(this|next) month|(${MONTH})))?`,
  ([words, isEvery, the, which = '', name, months, ofAny, near, monthName], { today }) => {
    const on = monthlyDayNamed(which, name);
    if (near || monthName) {
      if (!on) return unclearDay();
      const month = monthName
        ? comingMonth(monthName, today)
        : monthOf(today) + (near === 'next' ? 1 : 0);
      const day = dayInMonth(on, monthName && dayInMonth(on, month) < today ? month + 12 : month);
      if (day < today) return unclearDay();
      return found({
        day: { kind: 'inMonth', on },
        firstDay: fixed(day),
        ...(isEvery && every('yearly')),
      });
    }
    const namesMonth = !!ofAny || /months?$/.test(words);
    if (!on) return namesMonth || isEvery ? unsupported() : null;
    const day: NamedDay = { kind: 'inMonth', on };
    const monthly = { day, ...monthsNamed(months) };
    if (namesMonth || on.kind !== 'weekday')
      return found(monthly, namesMonth ? 'nothing' : 'closed');
    // A bare "last Friday" is past, and "21st Friday" a date.
    if (!isEvery) return the ? found({ day }, 'closed') : null;
    if (on.nth < 2) return found(monthly);
    // "Every second Tuesday" is mostly said of bins and fortnights, "every third" of the month.
    const weekly = { weekdays: [on.weekday], ...every('weekly', on.nth) };
    return on.nth === 2
      ? { ...found(weekly), others: [monthly] }
      : { ...found(monthly), others: [weekly] };
  },
);

// "the 15th of every month", "end of each month"
const dateOfEveryMonth = rule(
  `(?:on |at )?(?:the )?(?:(${ORDINAL}|\\d\\d?(?= of))(?: day)?|last(?: day)?|end|(start|beginning)) ${OF_EVERY_MONTH}`,
  ([, ordinal, start, months]) => {
    const date = start ? 1 : ordinal && dateNamed(ordinal);
    if (date === null) return null;
    return found({ day: date ? { kind: 'ofMonth', date } : LAST_OF_MONTH, ...monthsNamed(months) });
  },
);

// "every first of the month", and after "monthly": "on 28", "on the last day"
const dateOfRepeat = rule(
  `(?<=(?:monthly|months?|quarterly),? )(?:on|at) (?:the |day )?(?:(\\d\\d?(?! ${MONTH})|${ORDINAL}(?= day))(?: day)?|last day|end|(start|beginning))(?<!at \\d+)` +
    `|(?<=${EVERY} )(${ORDINAL})(?: day)? of (?:the )?month`,
  ([, after, start, ordinal = after]) => {
    const date = start ? 1 : ordinal && dateNamed(ordinal);
    if (date === null) return null;
    return found({ day: date ? { kind: 'ofMonth', date } : LAST_OF_MONTH }, 'closed');
  },
);

const severalDaysOfMonth = rule(
  `(?:${EVERY} |(?<=(?:monthly|month),? (?:on )?))(?:the )?${WHICH}(?:${AND}(?:the )?${WHICH}){1,4}(?: ${WEEKDAY})?(?: of (?:the )?month)?` +
    `|(?:the )?${WHICH}(?:${AND}(?:the )?${WHICH}){1,4}(?: ${WEEKDAY}s?)? (?:${OF_EVERY_MONTH}|of the month|monthly)`,
  () => unsupported(),
);

const DATE_OF_PART: Record<string, number> = { sta: 1, beg: 1, ear: 1, fir: 1, mid: 15 };

const partOfMonth = rule(
  `(?:in )?(?:the )?(?:(end|last day|start|beginning|middle|first week) of |(mid|early|late)[ -]?)(?:(?:the |this )?month|(next) month|(${MONTH})|(?:the |this )?(year))|month[ -]end|eom`,
  ([, named, rough, next, name, year], { today }) => {
    const date = DATE_OF_PART[(named ?? rough ?? '').slice(0, 3)] ?? (rough ? 25 : 31);
    if (year)
      return date === 31
        ? found({ day: { kind: 'ofYear', monthOfYear: 11, date } }, 'closed')
        : null;
    if (!next && !name) {
      const day: NamedDay = date === 31 ? LAST_OF_MONTH : { kind: 'ofMonth', date };
      return orMonthly(found({ day }, 'closedOrPreceded'));
    }
    const day = fixed(
      Math.max(today, clampedDay(name ? comingMonth(name, today) : monthOf(today) + 1, date)),
    );
    const isVague = rough === 'early' || rough === 'late' || named === 'first week';
    return isVague ? unclearDay(day) : found({ day }, 'closedOrPreceded');
  },
);

const NO_DATE = `(?!,? (?:on )?(?:the )?(?:${ORDINAL}|${NUMBER})\\b(?![:.]\\d| ?[ap]m))`;

const dateIn = (month: Month, date: number): NamedDay => ({
  kind: 'ofYear',
  monthOfYear: month % 12,
  date: dayOfMonth(clampedDay(month, date)),
});

const wholeMonth = rule(
  `(?:(${UNTIL})|((?:from|starting|beginning)(?: in)?)|(${EVERY})|in|during|next|by|before) (${MONTH})${NO_DATE}|next year`,
  ([, until, from, isEvery, name], { today }) => {
    const month = name ? comingMonth(name, today) : monthIn(yearOf(monthOf(today)) + 1, 0);
    const first = fixed(Math.max(today, firstDayOf(month)));
    if (from) return found({ firstDay: first }, 'neighbour');
    if (isEvery) return { ...unclearDay(), others: [{ day: dateIn(month, 1), implied: 'yearly' }] };
    if (!until) return { ...unclearDay(first), needs: 'closed' };
    const others = [month - 1, month].map((last) => ({ until: dateIn(last, 31) }));
    return { ...found({ until: first }, 'preceded'), doubt: 'unread', others };
  },
);

export const PARTS_OF_MONTH: Family[] = [
  { cue: ORDINAL_CUE, rules: [severalDaysOfMonth, nthDay] },
  { cue: /month|quarterly/, rules: [dateOfEveryMonth, dateOfRepeat] },
  {
    cue: /(?:end|day|start|beginning|middle|week) of |mid|early|late|month.end|eom/,
    rules: [partOfMonth],
  },
  { cue: new RegExp(`${MONTH_CUE.source}|next year`), rules: [wholeMonth] },
];
