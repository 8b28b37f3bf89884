import type { Length } from './entry';
import { matchesIn } from './source';
import { NUMBER_WORD, numberNamed } from './words';

const UNIT =
  '(?:minutes?|mins?|hours?|hrs?|days?|weeks?|wks?|fortnights?|months?|mths?|mos?|years?|yrs?)';
const HALF = ' and a half';
const AMOUNT = `(?:\\d{1,3}(?:\\.\\d\\d?)?|${NUMBER_WORD}|half(?: an?)?|a half|(?:a )?quarter(?: of)?(?: an)?|(?:a )?couple(?: of)?|an?)`;
const TERM = `(?:(${AMOUNT})(${HALF})? ?(${UNIT})|(\\d{1,3}(?:\\.\\d\\d?)?) ?([mhdw]))(?![a-z])(${HALF})?`;
const TERMS = new RegExp(TERM, 'g');
const BARE_TERM = TERM.replace(/\((?!\?)/g, '(?:');
/** "2 hours", "1h 30m", "1h30", "an hour and a half" */
export const LENGTH = `${BARE_TERM}(?:(?:,| and)? ?${BARE_TERM}){0,2}(?:(?<=h|hrs?|hours?) ?[0-5]\\d)?`;

/** Before "before" or "after", "the day" is a length too. */
export const LENGTH_OR_ONE = `(?:${LENGTH}|(?:the )?(?:day|week))`;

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
export function lengthNamed(named: string): Length | null {
  const words = named.replace(/^(?:the )?(?=day|week)/, 'a ');
  const length = { months: 0, days: 0, minutes: Number(/\d+$/.exec(words)?.[0] ?? 0) };
  for (const term of matchesIn(words, TERMS)) {
    const [, amount, halfBefore, unit, digits, letter, halfAfter] = term;
    const [field, size] = sizeOf(unit ?? letter ?? '');
    length[field] +=
      (amountNamed(amount ?? digits ?? '') + (halfBefore || halfAfter ? 0.5 : 0)) * size;
  }
  const { months, days, minutes } = length;
  if (!Number.isInteger(months) || !Number.isInteger(days) || months > MOST_MONTHS) return null;
  return months + days + minutes > 0 ? { months, days, minutes: Math.ceil(minutes) } : null;
}
