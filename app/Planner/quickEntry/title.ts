import type { Span } from './types';

const REQUEST =
  /^(?:(?:please|pls|can you|could you),? )*(?:(remind me|(?:set|add) (?:a )?reminder)(?: (to|about|that|of))?|(?:remember|don'?t forget|reminder) to|reminder(?=:))(?![\w'])/;
const LATE_REQUEST = /^,? (remind me (?:to|about|that)|to|about|that)(?= |$)/;

/**
 * The words that only ask for a reminder. They may stand around the date, as in
 * "remind me tomorrow to call", or after it.
 */
export function requestWords(folded: string, phrases: readonly Span[]): Span[] {
  const [opening = '', asking, link] = REQUEST.exec(folded) ?? [];
  const spans = opening ? [{ start: 0, end: opening.length }] : [];
  if (opening && (link || !asking)) return spans;

  let reached = opening.length;
  for (const { start, end } of phrases) {
    if (!/\w/.test(folded.slice(reached, start))) reached = end;
  }
  const [whole = '', late] = LATE_REQUEST.exec(folded.slice(reached)) ?? [];
  if (!late || !(opening || late.startsWith('remind'))) return spans;
  const end = reached + whole.length;
  return [...spans, { start: end - late.length, end }];
}

const SEPARATORS = ' ,;:-–—';

function withoutTrailingSeparators(text: string): string {
  let end = text.length;
  while (end > 0 && SEPARATORS.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

/** Closes the gap that a phrase left, with the punctuation that only set it apart. */
function joined(left: string, right: string): string {
  if (/[([] ?$/.test(left) && /^ ?[)\]]/.test(right)) {
    return joined(left.trimEnd().slice(0, -1), right.trimStart().slice(1));
  }
  const head = withoutTrailingSeparators(left);
  if (!head) return right.replace(/^(?:[ ,;:.!?]|[-–—](?= |$))+/, '');
  if (/^[ ,;:.–—-]*$/.test(right)) return /[([]$/.test(head) ? head : `${head} `;
  if (/^ ?[,;:.!?)\]]/.test(right)) return head + right.trimStart();
  return `${/^ [-–—] /.test(right) ? head : left.trimEnd()} ${right.trimStart()}`;
}

/** `removed` is in text order. */
export function titleWithout(typed: string, removed: readonly Span[]): string {
  return removed
    .reduce(
      (title, { end }, index) => joined(title, typed.slice(end, removed[index + 1]?.start)),
      typed.slice(0, removed[0]?.start),
    )
    .trim();
}
