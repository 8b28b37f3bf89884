import { comingWeekday, dayOf, minuteOfDay, timeOn } from '../../time';
import { dayAfter, fixed, inWeekOf } from '../days';
import { type Family, found, rule } from '../scan';
import type { Finding, Length, Needs, Setting } from '../types';
import { NUMBER_WORD, numberNamed, TOMORROW, WEEKDAY, weekdayNamed } from '../words';

const UNIT =
  '(?:minutes?|mins?|hours?|hrs?|days?|weeks?|wks?|fortnights?|months?|mths?|mos?|years?|yrs?)';
const HALF = ' and a half';
const AMOUNT = `(?:\\d{1,3}(?:\\.\\d\\d?)?|${NUMBER_WORD}|half(?: an?)?|a half|(?:a )?quarter(?: of)?(?: an)?|(?:a )?couple(?: of)?|an?)`;
const TERM = `(?:(${AMOUNT})(${HALF})? ?(${UNIT})|(\\d{1,3}(?:\\.\\d\\d?)?) ?([mhdw]))(?![a-z])(${HALF})?`;
const TERMS = new RegExp(TERM, 'g');
const BARE_TERM = TERM.replace(/\((?!\?)/g, '(?:');
/** "2 hours", "1h 30m", "1h30", "an hour and a half" */
const LENGTH = `${BARE_TERM}(?:(?:,| and)? ?${BARE_TERM}){0,2}(?:(?<=h|hrs?|hours?) ?[0-5]\\d)?`;

const MOST_MONTHS = 12 * 50;

function amountNamed(words: string): number {
  if (words.includes('half')) return 0.5;
  if (words.includes('quarter')) return 0.25;
  if (words.includes('couple')) return 2;
  return /^an?$/.test(words) ? 1 : numberNamed(words);
}

function sizeOf(unit: string): [keyof Length, number] {
  if (/^m(?:i|$)/.test(unit)) return ['minutes', 1];
  if (unit.startsWith('h')) return ['minutes', 60];
  if (unit.startsWith('d')) return ['days', 1];
  if (unit.startsWith('w')) return ['days', 7];
  if (unit.startsWith('f')) return ['days', 14];
  return ['months', unit.startsWith('y') ? 12 : 1];
}

/** Null for nothing at all, and for lengths that end on no definite day ("half a month"). */
function lengthNamed(words: string): Length | null {
  const length = { months: 0, days: 0, minutes: Number(/\d+$/.exec(words)?.[0] ?? 0) };
  TERMS.lastIndex = 0;
  for (let term = TERMS.exec(words); term; term = TERMS.exec(words)) {
    const [, amount, halfBefore, unit, digits, letter, halfAfter] = term;
    const [field, size] = sizeOf(unit ?? letter ?? '');
    length[field] +=
      (amountNamed(amount ?? digits ?? '') + (halfBefore || halfAfter ? 0.5 : 0)) * size;
  }
  const { months, days, minutes } = length;
  if (!Number.isInteger(months) || !Number.isInteger(days) || months > MOST_MONTHS) return null;
  return months + days + minutes > 0 ? { months, days, minutes: Math.ceil(minutes) } : null;
}

function fromNow(words: string, needs: Needs, { now, today }: Setting): Finding | null {
  const length = lengthNamed(words);
  if (!length) return null;
  const day = dayAfter(today, length);
  if (length.minutes === 0) return found({ day: fixed(day) }, needs);
  const then = timeOn(day, minuteOfDay(now) + length.minutes);
  const time = { hour: 0, minute: minuteOfDay(then), form: 'counted' } as const;
  return found({ day: fixed(dayOf(then)), time }, needs);
}

const inLength = rule(
  `(?:in|after) (?:about |around |approx |roughly |another |~)?(${LENGTH})(?:'s?(?= time))?(?: time| from now)?`,
  ([, words = ''], setting) => {
    // "in 2m lengths", "in a day bag", "in 3d"
    const isPlain = /(?:s|min|hr|hour|half)$/.test(words);
    return words === '3d' ? null : fromNow(words, isPlain ? 'nothing' : 'closed', setting);
  },
);

const lengthFromNow = rule(`(${LENGTH}) from now`, ([, words = ''], setting) =>
  fromNow(words, 'nothing', setting),
);

const weeksFromDay = rule(
  `(in )?(a|\\d\\d?|${NUMBER_WORD}) weeks?(?: (from|on))? (?:today|(${TOMORROW})|(${WEEKDAY}))`,
  ([, within, count = '', link, tomorrow, name], { today }) => {
    const days = amountNamed(count) * 7;
    if (!name) return found({ day: fixed(today + (tomorrow ? 1 : 0) + days) });
    const weekday = weekdayNamed(name);
    const isInThatWeek = within && link !== 'from';
    const day = isInThatWeek
      ? inWeekOf(today + days, weekday)
      : comingWeekday(today, weekday) + days;
    return found({ day: fixed(day) });
  },
);

const dayInWeeks = rule(
  `(${WEEKDAY}) in (a|\\d\\d?|${NUMBER_WORD}) weeks?(?:'? time)?`,
  ([, name = '', count = ''], { today }) =>
    found({ day: fixed(inWeekOf(today + amountNamed(count) * 7, weekdayNamed(name))) }),
);

/** Only read after a repeat: "daily for 10 days". */
const forLength = rule(`for (?:the next )?(${LENGTH})`, ([, words = '']) => {
  const length = lengthNamed(words);
  return length?.minutes === 0 ? found({ until: { kind: 'after', length } }, 'preceded') : null;
});

export const LENGTHS: Family = {
  cue: /\b(?:in|after|for|from) |week/,
  rules: [inLength, lengthFromNow, weeksFromDay, dayInWeeks, forLength],
};
