import type { Source, Span } from './types';

// Words in quotes are a name and are never read. Nor is an email or web address.
const QUOTED = /["“][^"“”]*["”]/g;
const ADDRESS = /\w@\w+\.[a-z]{2}|\.[a-z]{2,4}\//i;
const EMOJI = /[\u2300-\u23ff\u2600-\u27bf\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff]/g;

const blanked = (text: string): string => '_'.repeat(text.length);

export function sourceOf(text: string): Source {
  const typed = text.replace(/\s+/g, ' ').trim();
  const folded = typed
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/…/g, '.')
    .replace(QUOTED, blanked)
    .replace(/\S{6,}/g, (word) => (ADDRESS.test(word) ? blanked(word) : word))
    .replace(EMOJI, (emoji) => '*'.repeat(emoji.length))
    // Other letters and signs count as parts of the word that they touch.
    .replace(/[^ -~]+/g, blanked)
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/ n /g, ' & ');
  return { typed, folded };
}

/** Enough for the few words that any rule looks at, and keeps long texts linear. */
const REACH = 40;

export const textBefore = (text: string, { start }: Span): string =>
  text.slice(Math.max(0, start - REACH), start);

export const textAfter = (text: string, { end }: Span): string => text.slice(end, end + REACH);

/** As `matchAll`, which would copy the pattern on every call. */
export function matchesIn(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const inTextOrder = (a: Span, b: Span): number => a.start - b.start;

/** Hides those spans from any rule, as punctuation of the same length. */
export function masked(folded: string, spans: readonly Span[]): string {
  let text = '';
  for (const { start, end } of [...spans].sort(inTextOrder)) {
    text += folded.slice(text.length, start);
    text = text.padEnd(end, '*');
  }
  return text + folded.slice(text.length);
}

export function wholeWordSpans(words: string, folded: string): Span[] {
  const spans: Span[] = [];
  if (!words) return spans;
  for (let start = folded.indexOf(words); start >= 0; start = folded.indexOf(words, start + 1)) {
    const end = start + words.length;
    if (!/\w/.test(folded.charAt(start - 1) + folded.charAt(end))) spans.push({ start, end });
  }
  return spans;
}
