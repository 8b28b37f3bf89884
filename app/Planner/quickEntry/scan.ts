import type { Finding, Meaning, Needs, Phrase, Setting, Source, Span } from './types';

export interface Rule {
  pattern: RegExp;
  /** Null when the words turn out not to be a phrase of this kind. */
  read(match: RegExpExecArray, setting: Setting): Finding | null;
}

// Stricter than \b, which would find "5" in "£5", "monday" in "monday's" and "9" in "9:3".
// The mark before the word is matched, not looked behind for, so the engine can skip to it.
const WORD_START = '[ ,;:(\\[!?~*](?<!\\d[,:;])';
const WORD_END = "(?![\\w%/@=]|['.-]\\w|[:;,]\\d)";

export const rule = (pattern: string, read: Rule['read']): Rule => ({
  pattern: new RegExp(`${WORD_START}(?:${pattern})${WORD_END}`, 'g'),
  read,
});

/** Rules that are only tried on a text that holds the cue, which most texts do not. */
export interface Family {
  cue?: RegExp;
  rules: readonly Rule[];
}

export const found = (means: Meaning, needs: Needs = 'nothing'): Finding => ({ means, needs });

export const UNUSABLE_DAY: Finding = {
  means: { day: { kind: 'fixed', day: 0 } },
  needs: 'nothing',
  unusable: true,
};

/** Words in quotes are a name, and are never read. */
const QUOTED = /["“][^"“”]*["”]/g;
const EMOJI = /[\u2300-\u23ff\u2600-\u27bf\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff]/g;

const blanked = (text: string): string => '_'.repeat(text.length);

export function sourceOf(text: string): Source {
  const typed = text.replace(/\s+/g, ' ').trim();
  const folded = typed
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/…/g, '.')
    .replace(QUOTED, blanked)
    .replace(EMOJI, (emoji) => '*'.repeat(emoji.length))
    // Other letters and signs count as parts of the word that they touch.
    .replace(/[^ -~]+/g, blanked)
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
  return { typed, folded };
}

/** Enough for the few words that any rule looks at, and keeps long texts linear. */
const REACH = 40;

export const textBefore = (text: string, { start }: Span): string =>
  text.slice(Math.max(0, start - REACH), start);

export const textAfter = (text: string, { end }: Span): string => text.slice(end, end + REACH);

/** Every phrase that the rules find, in order. Of two that overlap, the first and longest stays. */
export function scan(folded: string, families: readonly Family[], setting: Setting): Phrase[] {
  const padded = ` ${folded}`;
  const all: Phrase[] = [];
  for (const { cue, rules } of families) {
    if (cue && !cue.test(folded)) continue;
    for (const { pattern, read } of rules) {
      pattern.lastIndex = 0;
      for (let match = pattern.exec(padded); match; match = pattern.exec(padded)) {
        match[0] = match[0].slice(1);
        const finding = read(match, setting);
        if (finding) all.push({ ...finding, start: match.index, end: pattern.lastIndex - 1 });
        else pattern.lastIndex = match.index + 1;
      }
    }
  }
  all.sort((a, b) => a.start - b.start || b.end - a.end);
  let reached = 0;
  return all.filter((phrase) => {
    if (phrase.start < reached) return false;
    reached = phrase.end;
    return true;
  });
}
