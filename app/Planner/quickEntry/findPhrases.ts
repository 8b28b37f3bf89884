import type { Day } from '@Types/time';

import { firstFitting, fixed } from './days';
import { CALENDAR_DATES } from './phrases/calendarDates';
import { LENGTHS } from './phrases/lengths';
import { NEAR_DAYS } from './phrases/nearDays';
import { PARTS_OF_DAY } from './phrases/partsOfDay';
import { REPEATS } from './phrases/repeats';
import { CLOCK_TIMES } from './phrases/times';
import { found, scan, textAfter, textBefore, UNUSABLE_DAY } from './scan';
import type { NamedDay, Phrase, Setting } from './types';
import { BY, TODAY, TOMORROW, UNTIL } from './words';

export const FAMILIES = [REPEATS, CALENDAR_DATES, NEAR_DAYS, LENGTHS, CLOCK_TIMES, PARTS_OF_DAY];

const ENDING = `${UNTIL}|up (?:to|until)|end(?:s|ing)(?: on)?`;
const STARTING = '(?:starting|beginning)(?: on| from)?|from';
const ALARM_FOR = '(?<=(?:alarm|reminder|timer|scheduled?) )for';
const DAY_LEAD_IN = new RegExp(
  `(?:^|[ ,(])((${ENDING})|(${STARTING})|${BY}|on|at|due|${ALARM_FOR}) $`,
);
const TIME_LEAD_IN = new RegExp(`(?:^| )(from|starting|${ALARM_FOR}) $`);
const TAKES_NO_ON = new RegExp(
  `^(?:${TODAY}|${TOMORROW}|(?:to|2)ni|this |in |later |(?:the )?day after)`,
);
const MAY_DESCRIBE = /^(?:sun|sat|\d\/\d+|(?:the )?(?:\d+(?:st|nd|rd|th)|[a-z-]+(?:st|nd|rd|th)))$/;

/** Takes in the "on", "until" or "starting" before a day, which says what the day is for. */
function dayWithLeadIn(phrase: Phrase, day: NamedDay, folded: string, hasRepeat: boolean): Phrase {
  const [, lead, ending, starting] = DAY_LEAD_IN.exec(textBefore(folded, phrase)) ?? [];
  if (!lead) return phrase;
  const words = folded.slice(phrase.start, phrase.end);
  // After a preposition a day needs nothing more, except in the likes of "on 2nd floor".
  const needs = phrase.needs !== 'nothing' && MAY_DESCRIBE.test(words) ? 'closed' : 'nothing';
  const led = { ...phrase, start: phrase.start - lead.length - 1, needs } as const;

  if (ending) return hasRepeat ? { ...led, means: { until: day } } : phrase;
  if (starting && hasRepeat) return { ...led, means: { firstDay: day } };
  if (lead === 'due') return { ...phrase, needs };
  // "Email from Monday", "turn the heating on tomorrow", "look at Friday"
  const belongsToTitle =
    lead === 'from' ||
    (lead === 'on' && TAKES_NO_ON.test(words)) ||
    (lead === 'at' && !words.includes('end'));
  return belongsToTitle ? phrase : led;
}

function withLeadIn(phrase: Phrase, folded: string, hasRepeat: boolean): Phrase {
  const { day, time, repeat } = phrase.means;
  if (repeat) return phrase;
  if (day && !time) return dayWithLeadIn(phrase, day, folded, hasRepeat);
  const [, lead] = (time && TIME_LEAD_IN.exec(textBefore(folded, phrase))) ?? [];
  if (!lead) return phrase;
  const needs = lead === 'from' ? 'preceded' : lead === 'for' ? 'closed' : phrase.needs;
  return { ...phrase, start: phrase.start - lead.length - 1, needs };
}

/** "Friday" and "evening" become one phrase, as do "at 7" and "in the morning". */
function joinedWithPart(phrase: Phrase, next: Phrase, folded: string): Phrase | null {
  const { part, ...others } = next.means;
  const { means } = phrase;
  if (!part || Object.keys(others).length > 0 || next.start !== phrase.end + 1) return null;
  if (means.part || means.until) return null;

  const isBareWord = next.needs === 'preceded';
  const isBeforeWord = /^ (?!at )[a-z]/.test(textAfter(folded, next));
  // "9am morning run", "tomorrow am going out"
  const mayOpenTitle = !means.day || folded.slice(next.start, next.end) === 'am';
  if (isBareWord && isBeforeWord && mayOpenTitle) return null;
  const needs = isBareWord && phrase.needs !== 'nothing' ? 'notDescribing' : 'nothing';
  return { ...phrase, end: next.end, means: { ...means, part }, needs };
}

/** A day named twice is one phrase: "tomorrow (Thursday)", "15 Jan, Friday". */
function joinedWithSameDay(
  phrase: Phrase,
  next: Phrase,
  folded: string,
  today: Day,
): Phrase | null {
  const { day, ...others } = phrase.means;
  const { day: again, ...nextOthers } = next.means;
  if (!day || !again || Object.keys({ ...others, ...nextOthers }).length > 0) return null;
  // "Sam's 21st sat", "tomorrow sun hat"
  const mayDescribe = /^ (?!at |morn|aftern|even)[a-z]/.test(textAfter(folded, next));
  if (day.kind === 'ofMonth' || mayDescribe) return null;
  const gap = folded.slice(phrase.end, next.start);
  const isBracketed = gap === ' (' && folded[next.end] === ')';
  if (phrase.unusable || next.unusable || !(isBracketed || /^,? $/.test(gap))) return null;

  const span = { start: phrase.start, end: next.end + (isBracketed ? 1 : 0) };
  const first = firstFitting(day, today);
  if (first !== null && firstFitting(again, first) === first) {
    return { ...span, ...found({ day: fixed(first) }) };
  }
  const contradicts = again.kind === 'weekday' && /\d/.test(folded.slice(phrase.start, phrase.end));
  return contradicts ? { ...span, ...UNUSABLE_DAY } : null;
}

/** Everything in the text that could be a date, a time or a repeat, in order. */
export function findPhrases(folded: string, setting: Setting): Phrase[] {
  const scanned = scan(folded, FAMILIES, setting).filter(
    ({ means }) => Object.keys(means).length > 0,
  );
  const hasRepeat = scanned.some(({ means }) => means.repeat);
  const phrases: Phrase[] = [];
  for (const bare of scanned) {
    const last = phrases[phrases.length - 1];
    const led = withLeadIn(bare, folded, hasRepeat);
    const phrase = last && led.start < last.end ? bare : led;
    const joined =
      last &&
      (joinedWithPart(last, phrase, folded) ??
        joinedWithSameDay(last, phrase, folded, setting.today));
    if (joined) phrases[phrases.length - 1] = joined;
    else phrases.push(phrase);
  }
  return phrases;
}
