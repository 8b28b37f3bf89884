import { textAfter, textBefore } from './scan';
import type { Meaning, Phrase, Source } from './types';
import { anyOf, JOINING_WORD, TASK_VERB } from './words';

const BREAK = new RegExp(
  `^(?: ?(?:$|[,;:.!?()\\[\\]*#]|- |-$|[$_]\\d)| ${JOINING_WORD}(?![\\w'-]))`,
);
const NEXT_VERB = new RegExp(`^ ${TASK_VERB}(?![\\w'-])`);
const OWN_PREPOSITION = /^(?:(?:at|on|by|in|every|each)\b|@)/;
const DETERMINER = /(?:^| )(?:the|my|our|your|their|some) $/;
const ARTICLE = /(?:^| )an? $/;
const PREVIOUS_VERB = new RegExp(`(?:^| )(?:${TASK_VERB}|catch|join|record|reschedule|skip) $`);
const TAKES_IN = /(?:^| )(?:hand|put|fill|log|turn|send|check|book) $/;
const BEFORE_WORK = /\b(?:[Rr]ead|[Ww]atch) ((?:\d )?[A-Z][a-z]+ )?$/;
const NUMBER_LABEL = new RegExp(
  `(?:^| )${anyOf('psalms? verse chapter ratio scale scored? version sizes? pages? rated aged odds ref')} $`,
);
const STREET = new RegExp(
  `^(?: [a-z']+){1,2} ${anyOf('street st road rd avenue ave lane close drive way square place')}\\b`,
);

export const clash = (a: Meaning, b: Meaning): boolean => Object.keys(a).some((key) => key in b);

export const hasOwnPreposition = ({ start, end }: Phrase, folded: string): boolean =>
  OWN_PREPOSITION.test(folded.slice(start, end));

/** True when the two stand side by side and say different things, as "Friday, 9am" does. */
export function continues(
  first: Phrase | undefined,
  second: Phrase | undefined,
  folded: string,
): boolean {
  if (!first || !second || clash(first.means, second.means)) return false;
  return /^[ ,(]*(?:- )?$/.test(folded.slice(first.end, second.start));
}

const isAtBreak = (phrase: Phrase, next: Phrase | undefined, folded: string): boolean =>
  continues(phrase, next, folded) || BREAK.test(textAfter(folded, phrase));

function isClosed(phrase: Phrase, next: Phrase | undefined, folded: string): boolean {
  if (isAtBreak(phrase, next, folded)) return true;
  // In "weekly call with Sam" the verb is a noun.
  return !folded.endsWith('ly', phrase.end) && NEXT_VERB.test(textAfter(folded, phrase));
}

const isBeforeCapital = (phrase: Phrase, typed: string): boolean =>
  /^ [A-Z][a-z]/.test(textAfter(typed, phrase));

/** "Read Luke 2:10", "Watch Midnight in Paris" */
function isPartOfWork(phrase: Phrase, words: string, typed: string): boolean {
  const [opening, book] = BEFORE_WORK.exec(textBefore(typed, phrase)) ?? [];
  if (!opening) return false;
  if (book) return /^read/i.test(opening) && /^\d+:\d+$/.test(words);
  return /^[A-Z\d]/.test(words) && /^ (?:with|in|to) [A-Z][a-z]/.test(textAfter(typed, phrase));
}

/** "Tomorrow Never Dies", "Around the World in 80 Days", "Take SAT" */
function isWrittenAsName(phrase: Phrase, closed: boolean, { typed, folded }: Source): boolean {
  const words = typed.slice(phrase.start, phrase.end);
  if (/^in \d+ [A-Z][a-z]+$/.test(words) || (words === 'SAT' && /[a-z]/.test(typed))) return true;
  if (isPartOfWork(phrase, words, typed)) return true;
  if (closed || hasOwnPreposition(phrase, folded) || /\d/.test(words)) return false;
  // A text's first word has a capital whatever it is.
  const isCapitalised = (phrase.start > 0 ? /(?:^| )[A-Z][a-z]+$/ : / [A-Z][a-z]+$/).test(words);
  const isObject = PREVIOUS_VERB.test(textBefore(folded, phrase));
  return isCapitalised && (isObject || isBeforeCapital(phrase, typed));
}

/** "the 8:15", "cancel 3pm meeting", "Sam's 21st", "Psalm 23:10", "at 10 Downing Street" */
function namesAThing(phrase: Phrase, closed: boolean, folded: string): boolean {
  const before = textBefore(folded, phrase);
  const words = folded.slice(phrase.start, phrase.end);
  if (hasOwnPreposition(phrase, folded)) {
    if (closed) return false;
    // "hand in 2 weeks notice"
    if (words.startsWith('in ')) return TAKES_IN.test(before);
    return phrase.needs !== 'nothing' && STREET.test(textAfter(folded, phrase));
  }
  if (DETERMINER.test(before)) return true;
  if (/^[\d/:.-]+$/.test(words) && NUMBER_LABEL.test(before)) return true;
  if (/^\d+(?:st|nd|rd|th)$/.test(words) && before.endsWith("'s ")) return true;
  const mayDescribe = /\d/.test(words) || phrase.needs !== 'nothing';
  return !closed && (ARTICLE.test(before) || (mayDescribe && PREVIOUS_VERB.test(before)));
}

function withoutNames(phrases: readonly Phrase[], source: Source): Phrase[] {
  return phrases.filter((phrase, index) => {
    // A verb closes nothing here, since in "move 10am call" it is a noun.
    const closed = isAtBreak(phrase, phrases[index + 1], source.folded);
    return !isWrittenAsName(phrase, closed, source) && !namesAThing(phrase, closed, source.folded);
  });
}

/** The phrases that follow on from one that can stand first. */
function precededAmong(phrases: readonly Phrase[], folded: string): Set<Phrase> {
  const preceded = new Set<Phrase>();
  phrases.forEach((phrase, index) => {
    const previous = phrases[index - 1];
    const isFounded = previous && (previous.needs !== 'preceded' || preceded.has(previous));
    if (isFounded && continues(previous, phrase, folded)) preceded.add(phrase);
  });
  return preceded;
}

/** The phrases that have what they need around them. */
export function believable(candidates: readonly Phrase[], source: Source): Phrase[] {
  const { typed, folded } = source;
  const phrases = withoutNames(candidates, source);
  const allPreceded = precededAmong(phrases, folded);

  function isSupported(phrase: Phrase, later: readonly Phrase[]): boolean {
    const closed = isClosed(phrase, later[0], folded);
    const preceded = allPreceded.has(phrase);
    const opensText = phrase.start === 0;
    switch (phrase.needs) {
      case 'nothing':
        return true;
      case 'closed':
        return closed;
      case 'closedOrPreceded':
        // In "Friday dentist 3pm", the time alone would ring on the wrong day.
        if (opensText && phrase.means.day && later.some(({ means }) => means.time)) return true;
        return closed || preceded;
      case 'notDescribing':
        return closed || preceded || opensText || isBeforeCapital(phrase, typed);
      case 'neighbour':
        return continues(phrase, later[0], folded) || (closed && preceded);
      case 'preceded':
        return closed && preceded;
    }
  }

  // Backwards, because a phrase can be closed by the one after it.
  return phrases.reduceRight<Phrase[]>(
    (later, phrase) => (isSupported(phrase, later) ? [phrase, ...later] : later),
    [],
  );
}
