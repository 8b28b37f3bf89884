import { sourceOf } from './scan';
import type { Span } from './types';

function wholeWordSpans(words: string, folded: string): Span[] {
  const spans: Span[] = [];
  for (let start = folded.indexOf(words); start >= 0; start = folded.indexOf(words, start + 1)) {
    const end = start + words.length;
    if (!/\w/.test(folded.charAt(start - 1) + folded.charAt(end))) spans.push({ start, end });
  }
  return spans;
}

/**
 * Drops what the person has sent back to the title. Words that were a whole phrase are held only
 * there, so that keeping the "9" of "9 Feb 9" spares the date.
 */
export function withoutKept<Item extends Span>(
  items: readonly Item[],
  folded: string,
  keptInTitle: readonly string[],
): Item[] {
  const held = keptInTitle.flatMap((text) => {
    const words = sourceOf(text).folded;
    const exact: Span[] = items.filter(({ start, end }) => folded.slice(start, end) === words);
    return exact.length > 0 || !words ? exact : wholeWordSpans(words, folded);
  });
  return items.filter(
    (item) => !held.some(({ start, end }) => start < item.end && item.start < end),
  );
}
