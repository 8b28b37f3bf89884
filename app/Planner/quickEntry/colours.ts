import { SWATCHES } from '@Constants/swatches';

import { matchesIn } from './source';
import type { Phrase, Source } from './types';

const TAG = /(?:^|[ ,(])#/g;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** A name with spaces can be typed with them, with hyphens or as one word. */
const spellingsOf = (name: string): string[] =>
  [' ', '-', ''].map((gap) => name.trim().toLowerCase().split(/\s+/).join(gap));

/** The first `#school` or `#red`. A name that the person gave wins over a swatch's own. */
export function findColour(
  { typed, folded }: Source,
  colourNames: Readonly<Record<string, string>>,
): Phrase[] {
  if (!folded.includes('#')) return [];
  const names = [
    ...Object.entries(colourNames),
    ...SWATCHES.map(({ colour, name }) => [colour, name] as const),
    ...SWATCHES.map(({ colour, name }) => [colour, name.replace('Grey', 'Gray')] as const),
  ]
    .flatMap(([colour, name]) => spellingsOf(name).map((spelling) => ({ colour, spelling })))
    .filter(({ spelling }) => spelling)
    .sort((a, b) => b.spelling.length - a.spelling.length);

  for (const { 0: mark, index } of matchesIn(folded, TAG)) {
    const from = index + mark.length;
    const named = names.find(({ spelling }) => {
      const end = from + spelling.length;
      return (
        typed.slice(from, end).toLowerCase() === spelling && !WORD_CHARACTER.test(typed.charAt(end))
      );
    });
    if (named) {
      const end = from + named.spelling.length;
      return [{ start: from - 1, end, means: { colour: named.colour }, needs: 'nothing' }];
    }
  }
  return [];
}
