// The words before a day or a time say what it is for: "until Friday", "2 days before 14 Feb".
import type { Frequency } from '@Types/recurrence';

import { dayAfter, firstFitting, fixed } from './days';
import { LENGTH_OR_ONE, lengthNamed } from './lengths';
import { hasOnly, repeats } from './meaning';
import { unclearDay, unsupported } from './scan';
import { textBefore } from './source';
import type { NamedDay, Phrase, Reference } from './types';
import { BY, EVERY, TODAY, TOMORROW, UNTIL } from './words';

const ENDING = `${UNTIL}|up (?:to|until)|end(?:s|ing)(?: on)?|(?<=(?:from|starting) [\\w ]{3,20} )to`;
const STARTING = '(?:starting|beginning)(?: on| from)?|from';
const DAY_LEAD_IN = new RegExp(
  `(?:^|[ ,(])((${ENDING})|(${STARTING})|(${EVERY})|(except(?: on| for)?)|${BY}|before|on|at|due) $`,
);
const TIME_LEAD_IN = new RegExp(
  `(?:^| )(from|starting(?: at| from)?|for|before|after|(${UNTIL}|(?:and )?ending)) $`,
);
const SHIFT = new RegExp(`(?:^| )((?:in )?(${LENGTH_OR_ONE}) (?:(before)|after|from) )$`);
const TAKES_NO_ON = new RegExp(
  `^(?:${TODAY}|${TOMORROW}|(?:to|2)ni|this |in |later |(?:the )?day after)`,
);
const MAY_DESCRIBE = /^(?:sun|sat|\d\/\d+|(?:the )?(?:\d+(?:st|nd|rd|th)|[a-z-]+(?:st|nd|rd|th)))$/;
/** Here "for six" is a time, where "a table for six" is not. */
const IS_SET_FOR = /alarm|remind|timer|schedule|meeting|appointment|wake/;

const HAS_EVERY = new RegExp(`\\b${EVERY} `);

const FREQUENCY_OF: Partial<Record<NamedDay['kind'], Frequency>> = {
  ofMonth: 'monthly',
  inMonth: 'monthly',
  ofYear: 'yearly',
};

function shifted(
  phrase: Phrase,
  day: NamedDay,
  folded: string,
  { today }: Reference,
): Phrase | null {
  const [, lead, words = '', before] = SHIFT.exec(textBefore(folded, phrase)) ?? [];
  const length = lead ? lengthNamed(words) : null;
  const from = length && firstFitting(day, day.kind === 'weekday' ? today + 1 : today);
  if (!lead || !length || length.minutes > 0 || from === null) return null;
  const sign = before ? -1 : 1;
  const then = dayAfter(from, { months: sign * length.months, days: sign * length.days });
  const span = { start: phrase.start - lead.length, end: phrase.end };
  if (then < today) return { ...span, ...unclearDay() };
  return { ...span, means: { ...phrase.means, day: fixed(then) }, needs: 'nothing' };
}

function dayWithLeadIn(phrase: Phrase, day: NamedDay, folded: string, hasRepeat: boolean): Phrase {
  const [, lead, ending, starting, isEvery, except] =
    DAY_LEAD_IN.exec(textBefore(folded, phrase)) ?? [];
  if (!lead) return phrase;
  const words = folded.slice(phrase.start, phrase.end);
  // After a preposition a day needs nothing more, except in the likes of "on 2nd floor".
  const needs = phrase.needs !== 'nothing' && MAY_DESCRIBE.test(words) ? 'closed' : 'nothing';
  const span = { start: phrase.start - lead.length - 1, end: phrase.end };
  const led = { ...phrase, ...span, needs } as const;

  if (except) return hasRepeat ? { ...span, ...unsupported() } : phrase;
  if (phrase.doubt) return lead === 'on' ? led : phrase;
  if (ending && hasRepeat) return { ...span, needs, means: { until: day } };
  if (ending)
    return { ...led, doubt: 'unread', others: [{ day }, { until: day, implied: 'daily' }] };
  if (starting && hasRepeat) return { ...span, needs, means: { firstDay: day } };
  const implied = isEvery && FREQUENCY_OF[day.kind];
  if (isEvery) return implied ? { ...span, needs, means: { ...phrase.means, implied } } : phrase;
  if (lead === 'due') return { ...phrase, needs };
  // "Email from Monday", "turn the heating on tomorrow", "look at Friday"
  const belongsToTitle =
    lead === 'from' ||
    (lead === 'on' && TAKES_NO_ON.test(words)) ||
    (lead === 'at' && !/end|start|beginning/.test(words));
  return belongsToTitle ? phrase : led;
}

function timeWithLeadIn(phrase: Phrase, folded: string, hasRepeat: boolean): Phrase {
  const [, lead, until] = TIME_LEAD_IN.exec(textBefore(folded, phrase)) ?? [];
  if (!lead || (lead === 'for' && !IS_SET_FOR.test(folded))) return phrase;
  const span = { start: phrase.start - lead.length - 1, end: phrase.end };
  const [lastTime] = phrase.means.times ?? [];
  if (until) return hasRepeat ? { ...span, means: { lastTime }, needs: 'closed' } : phrase;
  if (lead === 'from') return { ...phrase, ...span, needs: hasRepeat ? 'closed' : 'neighbour' };
  const isPlain = phrase.needs === 'nothing' || /noon|mid/.test(folded.slice(span.start, span.end));
  return { ...phrase, ...span, needs: isPlain ? 'nothing' : 'closed' };
}

export function withLeadIns(
  phrases: readonly Phrase[],
  folded: string,
  reference: Reference,
): Phrase[] {
  const hasRepeat = HAS_EVERY.test(folded) || phrases.some(({ means }) => repeats(means));
  const all: Phrase[] = [];
  for (const phrase of phrases) {
    const { day, times } = phrase.means;
    const reached = all[all.length - 1]?.end ?? 0;
    let led = phrase;
    if (day && hasOnly(phrase.means, 'day', 'parts')) {
      // "Every 6 months from 1 March" is no day 6 months after it.
      const moved = phrase.doubt || hasRepeat ? null : shifted(phrase, day, folded, reference);
      // The length was found too, as an early alert or as counted from now.
      while (moved && moved.start < (all[all.length - 1]?.end ?? 0)) all.pop();
      if (moved) {
        all.push(moved);
        continue;
      }
      led = dayWithLeadIn(phrase, day, folded, hasRepeat);
    } else if (times && !day) led = timeWithLeadIn(phrase, folded, hasRepeat);
    all.push(led.start < reached ? phrase : led);
  }
  return all;
}
