import { CALENDAR_DATES } from './phrases/calendarDates';
import { LENGTHS } from './phrases/lengths';
import { NEAR_DAYS } from './phrases/nearDays';
import { REPEAT_RULES } from './phrases/repeats';
import { TIMES } from './phrases/times';
import { scan, textBefore } from './scan';
import type { Needs, Phrase, Setting } from './types';
import { TOMORROW, UNTIL } from './words';

const RULES = [...REPEAT_RULES, ...CALENDAR_DATES, ...NEAR_DAYS, ...LENGTHS, ...TIMES];

const LEAD_IN = new RegExp(
  `(?:^|[ ,(])((${UNTIL}|up to|up until|ending(?: on)?|ends(?: on)?)|((?:starting|beginning)(?: on| from)?|from)` +
    '|(?<!(?:stop|drop|pop|swing|come) )by|on|at(?= $)|(?<=(?:alarm|reminder|timer|scheduled?) )for) $',
);
const TAKES_NO_ON = new RegExp(`^(?:to|2|this |next |in |later |day after|${TOMORROW})`);

/** After a preposition a day needs less around it, though "on 2nd floor" is still no date. */
function needsAfterLeadIn({ needs, means }: Phrase, words: string): Needs {
  const mayDescribe = means.day?.kind === 'ofMonth' || /^(?:sun|sat|\d\/\d+)$/.test(words);
  return mayDescribe && needs !== 'nothing' ? 'closed' : 'nothing';
}

/** Takes in the "on", "until" or "starting" before a day, which says what the day is for. */
function withLeadIn(phrase: Phrase, folded: string, hasRepeat: boolean): Phrase {
  const { day, time, repeat } = phrase.means;
  if (repeat || !(day || time)) return phrase;
  const before = textBefore(folded, phrase);
  const [, lead, until, starting] = LEAD_IN.exec(before) ?? [];
  const words = folded.slice(phrase.start, phrase.end);
  if (!lead) {
    return day && before.endsWith('due ')
      ? { ...phrase, needs: needsAfterLeadIn(phrase, words) }
      : phrase;
  }

  const start = phrase.start - lead.length - 1;
  if (!day || time) {
    const opensTime = lead === 'for' || (starting && lead !== 'from');
    if (lead === 'from') return { ...phrase, start, needs: 'preceded' };
    return opensTime ? { ...phrase, start } : phrase;
  }
  const led = { ...phrase, start, needs: needsAfterLeadIn(phrase, words) };
  if (until) return hasRepeat ? { ...led, means: { until: day } } : phrase;
  if (starting && hasRepeat) return { ...led, means: { firstDay: day } };
  // "Turn the heating on tomorrow", "email from Monday", "look at Friday"
  const belongsToTitle =
    lead === 'from' ||
    (lead === 'on' && TAKES_NO_ON.test(words)) ||
    (lead === 'at' && !words.includes('end'));
  return belongsToTitle ? phrase : led;
}

/** "Friday" and "evening" become one phrase, as do "at 7" and "in the morning". */
function joinedWithPart(phrase: Phrase, next: Phrase, folded: string): Phrase | null {
  const { part, ...others } = next.means;
  const { means, needs } = phrase;
  const takesPart = !means.part && (means.day ?? means.firstDay ?? means.repeat ?? means.time);
  if (!part || Object.keys(others).length > 0 || !takesPart || next.start !== phrase.end + 1) {
    return null;
  }
  const words = folded.slice(next.start, next.end);
  const hasLead = next.needs !== 'preceded';
  // "9am morning run", "daily morning run", "tomorrow am going out"
  const isLastWord =
    !/^ [a-z]/.test(folded.slice(next.end, next.end + 2)) || folded.startsWith(' at ', next.end);
  const mayStartTitle = !means.day || words === 'am';
  if (!hasLead && mayStartTitle && !isLastWord) return null;
  const eased = hasLead ? 'nothing' : needs === 'nothing' ? needs : 'notDescribing';
  return { ...phrase, end: next.end, means: { ...means, part }, needs: eased };
}

/** Everything in the text that could be a date, a time or a repeat, in order. */
export function findPhrases(folded: string, setting: Setting): Phrase[] {
  const scanned = scan(folded, RULES, setting).filter(({ means }) => Object.keys(means).length > 0);
  const hasRepeat = scanned.some(({ means }) => means.repeat);
  const phrases: Phrase[] = [];
  for (const bare of scanned) {
    const last = phrases[phrases.length - 1];
    const led = withLeadIn(bare, folded, hasRepeat);
    const phrase = last && led.start < last.end ? bare : led;
    const joined = last && joinedWithPart(last, phrase, folded);
    if (joined) phrases[phrases.length - 1] = joined;
    else phrases.push(phrase);
  }
  return phrases;
}
