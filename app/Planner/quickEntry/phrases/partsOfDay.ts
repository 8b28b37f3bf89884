import { fixed } from '../days';
import { type Family, found, rule } from '../scan';
import type { DayPart } from '../types';

export const DAY_PART = '(?:morning|afternoon|evening|night|lunch ?time)';

export function partNamed(word: string): DayPart {
  if (/^(?:morn|am|first)/.test(word)) return 'morning';
  if (/^(?:after|arvo|pm)/.test(word)) return 'afternoon';
  if (word.startsWith('lunch')) return 'lunchtime';
  return word.startsWith('eve') ? 'evening' : 'night';
}

const partOfToday = rule(
  `(?:later )?(?:tonight|tonite|2nite|2night|this (${DAY_PART}|eve|arvo))`,
  ([, part = 'night'], { today }) => found({ day: fixed(today), part: partNamed(part) }),
);

const partOfDay = rule(
  `(?:in the |at |first thing (?:in the )?)(${DAY_PART})|(first thing|lunch ?time)|(${DAY_PART}|morn|eve|nite|arvo|am|pm)`,
  ([, led, plain, bare]) =>
    found({ part: partNamed(led ?? plain ?? bare ?? '') }, bare ? 'preceded' : 'closed'),
);

export const PARTS_OF_DAY: Family = {
  cue: /morn|noon|eve|night|nite|lunch|arvo|first|\b[ap]m\b/,
  rules: [partOfToday, partOfDay],
};
