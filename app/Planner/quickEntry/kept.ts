import { overlaps, sourceOf, wholeWordSpans } from './source';
import type { Span } from './types';

/**
 * Where the words are that the person sent back to the title. Words that were a whole phrase are
 * held only there, so that keeping the "9" of "9 Feb 9" spares the date.
 */
export const keptSpans = (
  phrases: readonly Span[],
  folded: string,
  keptInTitle: readonly string[],
): Span[] =>
  keptInTitle.flatMap((text) => {
    const words = sourceOf(text).folded;
    const exact = phrases.filter(({ start, end }) => folded.slice(start, end) === words);
    return exact.length > 0 ? exact : wholeWordSpans(words, folded);
  });

export const outside = <Item extends Span>(
  items: readonly Item[],
  spans: readonly Span[],
): Item[] => items.filter((item) => !spans.some((span) => overlaps(item, span)));
