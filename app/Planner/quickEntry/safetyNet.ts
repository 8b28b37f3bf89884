// A second look at the words that nothing read. It shares no rule with the first: chrono-node's
// whole parser finds days and times, and `findLeftovers` what chrono-node does not know.
import type { ParsedResult } from 'chrono-node';
import { Chrono, configuration } from 'chrono-node/en';

import { clampedDay, dayOfMonth, monthIn, monthOf, MS_PER_MINUTE, yearOf } from '../time';
import { fixed } from './days';
import type { DateOrder } from './entry';
import { findLeftovers, reworded } from './leftovers';
import { findLooseWords } from './looseWords';
import { namesDay, namesTime, repeats } from './meaning';
import { afterLength } from './phrases/fromNow';
import { masked, matchesIn, textAfter, textBefore } from './source';
import { respelt } from './spelling';
import type { Meaning, Reference, Span } from './types';
import { MONTH_CUE } from './words';

export interface Suspect extends Span {
  /** What chrono-node made of it. */
  guess?: Meaning;
  /** Words that the rules may make something of: the right spelling, or "at 9" for "9". */
  rewritten?: string;
}

const chronoFor = (dayFirst: boolean) =>
  new Chrono(configuration.createCasualConfiguration(dayFirst));
const CHRONO: Record<DateOrder, Chrono> = { dmy: chronoFor(true), mdy: chronoFor(false) };

/** Most titles hold none of these, and chrono-node could find nothing worth a notice in them. */
const MAY_SAY_WHEN =
  /\d|(?<!birth|holi)day|morrow|tmr|night|noon|week|month|year|hour|\bmin(?:ute)?s?\b|\b(?:mon|tue|wed|thu|fri|sat|sun|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/;
/** Plainly a day or a time, whatever else the text says. */
const PLAIN =
  /(?:mon|tues|wednes|thurs|fri|satur|sun|to)day|tomorrow|tonight|\d ?[ap]\.?m\b|\d:[0-5][05]\b|\d\d:\d\d|\b(?:in|next|within) .*(?:min|hour|day|week|month)|\d\/\d+\/\d|later\b/;
const ASKS_FOR_ALARM =
  /\b(?:alarm|alert|calendar|event|notif|remind|schedul|flag|timer|wake|let me know)/;
const MONTH_STEM = MONTH_CUE.source;
const LOOSE_REPEAT =
  /\b(?:(?:every|each) (?:\w+ ){0,2}?(?:\w*day|week|month|year|hour|min|night|morning|evening)\w*|(?:mon|tues|wednes|thurs|fri|satur|sun)days\b)/g;
const NAMED_DATE = new RegExp(
  `(?:st|nd|rd|th) (?:of )?${MONTH_STEM}|${MONTH_STEM}\\w* (?:the )?\\w+(?:st|nd|rd|th)\\b`,
);
const NOT_WHEN =
  /^(?:for |now$|(?:last|past) )|ago$|yesterday|before$|earlier$|second|^an? [a-z]+$|^the |^\d+(?:[a-z]|-\d+)$|^(?!next)\w+ (?:min|hour|day|week|month|year)\w*$/;

/** chrono-node counts in the engine's zone, so it is given noon and only wall-clock fields are used. */
function noonOf({ today }: Reference): Date {
  const month = monthOf(today);
  return new Date(yearOf(month), month % 12, dayOfMonth(today), 12);
}

function guessOf({ start, refDate }: ParsedResult, reference: Reference): Meaning {
  const field = (name: 'year' | 'month' | 'day' | 'hour' | 'minute') => start.get(name) ?? 0;
  if (start.tags().has('result/relativeDateAndTime')) {
    const minutes = Math.round((start.date().getTime() - refDate.getTime()) / MS_PER_MINUTE);
    return minutes > 0 ? afterLength({ months: 0, days: 0, minutes }, reference) : {};
  }
  const guess: Meaning = {};
  const day = clampedDay(monthIn(field('year'), field('month') - 1), field('day'));
  if (start.isCertain('day') || start.isCertain('weekday')) {
    if (day >= reference.today) guess.day = fixed(day);
  }
  if (start.isCertain('hour')) {
    const isBare = !start.isCertain('meridiem') && field('hour') >= 1 && field('hour') <= 12;
    guess.times = [
      { hour: field('hour'), minute: field('minute'), form: isBare ? 'bare' : 'stated' },
    ];
  }
  return guess;
}

/**
 * Finds words that look like a day, a time or a repeat. Faint ones, such as "sat" or a bare number,
 * count only when something was read or an alarm asked for, and they would give what is lacking.
 *
 * @param unread The folded text, with everything that is accounted for masked.
 */
export function findSuspects(
  unread: string,
  folded: string,
  read: Meaning,
  reference: Reference,
): Suspect[] {
  const has = { day: namesDay(read), time: namesTime(read), repeat: repeats(read) };
  const asks = ASKS_FOR_ALARM.test(unread);
  const expectsWhen = has.day || has.time || has.repeat || !!read.alerts || asks;
  const lacks = (field: keyof typeof has) => expectsWhen && !has[field];
  const suspects: Suspect[] = [];

  for (const { 0: word, index: start } of matchesIn(unread, /\b[adfjmnostw][a-z]{3,9}\b/g)) {
    const right = respelt(
      word,
      /\d/.test(unread.slice(Math.max(0, start - 4), start + word.length + 2)),
    );
    if (!right) continue;
    // A month brings the number beside it.
    const span = { start, end: start + word.length };
    const [before = ''] =
      /(?:\b\d\d?(?:st|nd|rd|th)? (?:of )?)?$/.exec(textBefore(unread, span)) ?? [];
    const [after = ''] =
      (before ? null : /^ \d\d?(?:st|nd|rd|th)?\b/.exec(textAfter(unread, span))) ?? [];
    suspects.push({
      start: start - before.length,
      end: span.end + after.length,
      rewritten: before + right + after,
    });
  }

  // First, or chrono-node would take the Monday of "every third Monday" for one day.
  for (const { 0: words, index: start } of matchesIn(masked(unread, suspects), LOOSE_REPEAT))
    suspects.push({ start, end: start + words.length, rewritten: words });

  const rest = masked(unread, suspects);
  const isWanting = lacks('day') || lacks('time');
  if (isWanting ? MAY_SAY_WHEN.test(rest) : PLAIN.test(rest) || NAMED_DATE.test(rest)) {
    for (const result of CHRONO[reference.dateOrder].parse(rest, noonOf(reference), {
      forwardDate: true,
    })) {
      const { index: start } = result;
      const text = result.text.trimEnd();
      if (NOT_WHEN.test(text)) continue;
      const guess = guessOf(result, reference);
      const isPlain = PLAIN.test(text) || (!!guess.day && NAMED_DATE.test(text));
      if (isPlain || (guess.day && lacks('day')) || (guess.times && lacks('time'))) {
        const span = { start, end: start + text.length };
        const [restOfWord = ''] = /^(?:'s)?\w*/.exec(textAfter(rest, span)) ?? [];
        suspects.push({ start, end: span.end + restOfWord.length, guess });
      }
    }
  }
  const given = { ...has, clock: !!read.times, asks, expectsWhen };
  const addAll = (spans: Span[]) => {
    for (const { start, end } of spans)
      suspects.push({ start, end, rewritten: reworded(unread.slice(start, end)) });
  };
  addAll(findLeftovers(masked(unread, suspects), folded, given));
  // The loosest look is only needed when nothing else has put the person on their guard.
  if (suspects.length === 0) addAll(findLooseWords(unread, given));
  return suspects;
}
