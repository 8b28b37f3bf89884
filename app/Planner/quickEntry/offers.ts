// An offer's id holds its words and their meaning, so that accepting it needs no other state.
import { clash, namesTime } from './meaning';
import { inTextOrder, overlaps, wholeWordSpans } from './source';
import type { Meaning, Phrase } from './types';

type Stored = [words: string, start: number, means: Meaning, staysInTitle: boolean];

export const offerId = (
  { start, end, means, staysInTitle = false }: Phrase,
  folded: string,
): string =>
  JSON.stringify([folded.slice(start, end), start, means, staysInTitle] satisfies Stored);

/** The accepted offers whose words are still in the text. */
export const acceptedPhrases = (ids: readonly string[], folded: string): Phrase[] =>
  ids.flatMap((id) => {
    const [words, start, means, staysInTitle] = JSON.parse(id) as Stored;
    const inPlace =
      folded.startsWith(words, start) && !/[a-z]/.test(folded.charAt(start + words.length));
    const spans = inPlace ? [{ start, end: start + words.length }] : wholeWordSpans(words, folded);
    const [nearest] = spans.sort((a, b) => Math.abs(a.start - start) - Math.abs(b.start - start));
    return nearest ? [{ ...nearest, means, needs: 'nothing' as const, staysInTitle }] : [];
  });

/** Whether the offer leaves no room for the other meaning. */
export function replaces(offered: Meaning, other: Meaning): boolean {
  const isOtherTime = !!offered.parts && !offered.times && namesTime(other) && !other.parts;
  return clash(offered, other) || isOtherTime;
}

/** The phrases with that offer applied. What it replaces goes back to the title. */
export const withOffer = (phrases: readonly Phrase[], offer: Phrase): Phrase[] =>
  [
    ...phrases.filter((phrase) => !overlaps(phrase, offer) && !replaces(offer.means, phrase.means)),
    offer,
  ].sort(inTextOrder);
