import { masked, matchesIn, textBefore } from './source';
import type { Phrase, Span } from './types';

// These look at the text with the phrases masked, which may stand anywhere among the words.
const GAP = '[ ,*]+';
const POLITE = `(?:(?:please|pls|(?:can|could|will|would) you|i (?:need|want) you to)${GAP})*`;
const REMINDER = `(?:(?:set|add|create|make)(?: up| me)?|give me|i need|new) (?:an? )?[ *]*reminder(?:${GAP}for me)?`;
const OPENING_REQUEST = new RegExp(
  `^[ ,*]*${POLITE}(?:(?:remind me|${REMINDER})(?:${GAP}(?:to|about|that|of|for))?` +
    `|(?:remember|don'?t (?:let me )?forget|reminder) to|reminder(?=:)|about(?= \\*))(?![\\w'])`,
);
const CLOSING_REQUEST = /(?<!\S)(?:(?:and )?(?:please )?remind me(?: please)?|please)(?=[ .!*]*$)/;
const WORDS = /[\w']+(?:,? [\w']+)*/g;

/** The words that only ask for a reminder, as in "remind me tomorrow to call". */
export function requestWords(folded: string, phrases: readonly Span[]): Span[] {
  const rest = masked(folded, phrases);
  const [opening = ''] = OPENING_REQUEST.exec(rest) ?? [];
  const spans = matchesIn(opening, WORDS).map(({ 0: words, index }) => ({
    start: index,
    end: index + words.length,
  }));
  const closing = phrases.length > 0 ? CLOSING_REQUEST.exec(rest) : null;
  if (!closing || closing.index < opening.length) return spans;
  return [...spans, { start: closing.index, end: closing.index + closing[0].length }];
}

const PREPOSITION =
  /(?:^| )((?:(?:and )?(?<!^)remind me )?(?:(?:for|to|about|around|from|after|(on)) )?)$/;
const ARTICLE = /(?:^| )(an? )$/;
const TAKES_ON = /\b(?:turn|switch|put|try|log|sign|pass|carry|get|leave|keep|go|come|is)\b/;

/** Takes in the words that would dangle once the phrase has left: "booked for", "an 8am taxi". */
export function withDanglingWords(phrase: Phrase, folded: string, reached: number): Phrase {
  if (phrase.means.colour) return phrase;
  const before = textBefore(folded, phrase);
  const [, lead = '', on] = (phrase.describes ? ARTICLE : PREPOSITION).exec(before) ?? [];
  const start = phrase.start - lead.length;
  // "Turn the heating on tomorrow"
  return start < reached || (on && TAKES_ON.test(before)) ? phrase : { ...phrase, start };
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
