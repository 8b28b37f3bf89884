import type { Finding, Meaning, NamedDay, Needs, Phrase, Reference } from './types';

export interface Rule {
  pattern(): RegExp;
  /** Null when the words turn out not to be a phrase of this kind. */
  read(match: RegExpExecArray, reference: Reference): Finding | null;
}

// Stricter than \b, which would find "5" in "£5", "monday" in "monday's" and "9" in "9:3".
// The mark before the word is matched, not looked behind for, so the engine can skip to it.
const WORD_START = '[ ,;:(\\[!?~*](?<!\\d[,:;])';
const WORD_END = "(?![\\w%/@=]|['.-]\\w|[:;,]\\d)";

/** The pattern is compiled when it is first needed, so that the app starts no slower for it. */
export function rule(words: string, read: Rule['read']): Rule {
  let compiled: RegExp | undefined;
  return {
    pattern: () => (compiled ??= new RegExp(`${WORD_START}(?:${words})${WORD_END}`, 'g')),
    read,
  };
}

/** Rules that are only tried on a text that holds the cue, which most texts do not. */
export interface Family {
  cue: RegExp;
  rules: readonly Rule[];
}

export const found = (means: Meaning, needs: Needs = 'nothing'): Finding => ({ means, needs });

/** A day that is impossible or open to several readings, which are offered. */
export const unclearDay = (...guesses: NamedDay[]): Finding => ({
  ...found({ day: { kind: 'fixed', day: 0 } }),
  doubt: 'unread',
  others: guesses.map((day) => ({ day })),
});

/** A repeat that the app cannot keep, with the nearest ones that it can. */
export const unsupported = (needs: Needs = 'nothing', ...others: Meaning[]): Finding => ({
  ...found({ implied: 'daily' }, needs),
  doubt: 'unsupported',
  others,
});

/** Every phrase that the rules find, in order. Of two that overlap, the first and longest stays. */
export function scan(folded: string, families: readonly Family[], reference: Reference): Phrase[] {
  const padded = ` ${folded}`;
  const all: Phrase[] = [];
  for (const { cue, rules } of families) {
    if (!cue.test(folded)) continue;
    for (const { pattern: compile, read } of rules) {
      const pattern = compile();
      pattern.lastIndex = 0;
      for (let match = pattern.exec(padded); match; match = pattern.exec(padded)) {
        match[0] = match[0].slice(1);
        const finding = read(match, reference);
        if (finding) all.push({ start: match.index, end: pattern.lastIndex - 1, ...finding });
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
