import { overlap } from './meaning';
import { inTextOrder, textAfter, textBefore } from './source';
import type { Phrase, Source, Span } from './types';
import { anyOf, ASKS_TO_SCHEDULE, JOINING_WORD, TASK_VERB } from './words';

const BREAK = new RegExp(
  `^(?: ?(?:$|[,;:.!?()\\[\\]*#]|- |-$|[$_]\\d)| ${JOINING_WORD}(?![\\w'-])| \\w+ (?:an? )?(?:alert|reminder) (?:at|for) )`,
);
const NEXT_VERB = new RegExp(`^ ${TASK_VERB}(?![\\w'-])`);
const OWN_PREPOSITION = /^(?:(?:at|on|by|in|for|every|each|before)\b|@)/;
const DETERMINER = /(?:^| )(?:the|my|our|your|their|some) $/;
const ARTICLE = /(?:^| )an? $/;
const OWNING = /(?:'s|(?:today|row|tonight|next (?:week|month|\w+day))s)$/;
/** After these, "tomorrow's viewing" is the event itself, where "print tomorrow's tickets" is not. */
const INTRODUCES_EVENT = new RegExp(
  `(?:^|(?:^| )${anyOf('about of for before attend add book schedule set up create forget have got remember need want')} )(?:(?:an?|the|my|our) )?$`,
);
const PREVIOUS_VERB = new RegExp(`(?:^| )(?:${TASK_VERB}|catch|join|record|reschedule|skip) $`);
const TAKES_IN = /(?:^| )(?:hand|put|fill|log|turn|send|check|book) $/;
const BEFORE_WORK = /\b(?:[Rr]ead|[Ww]atch) ((?:\d )?[A-Z][a-z]+ )?$/;
const NUMBER_LABEL = new RegExp(
  `(?:^| )${anyOf('psalms? verse chapter ratio scale scored? version sizes? pages? rated aged odds ref')} $`,
);
const STREET = new RegExp(
  `^(?: [a-z']+){1,2} ${anyOf('street st road rd avenue ave lane close drive way square place')}\\b`,
);

export const hasOwnPreposition = ({ start, end }: Span, folded: string): boolean =>
  OWN_PREPOSITION.test(folded.slice(start, end));

/** True when the two stand side by side and say different things, as "Friday, 9am" does. */
export function continues(
  first: Phrase | undefined,
  second: Phrase | undefined,
  folded: string,
): boolean {
  if (!first || !second || overlap(first.means, second.means)) return false;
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

/** "Sam's 21st", "Psalm 23:10", "at 10 Downing Street", "hand in 2 weeks notice" */
function isLabel(phrase: Phrase, closed: boolean, folded: string): boolean {
  const before = textBefore(folded, phrase);
  const words = folded.slice(phrase.start, phrase.end);
  if (/^[\d/:.-]+$/.test(words)) return NUMBER_LABEL.test(before);
  if (/^\d+(?:st|nd|rd|th)$/.test(words)) return before.endsWith("'s ");
  if (closed || !hasOwnPreposition(phrase, folded)) return false;
  if (words.startsWith('in ')) return TAKES_IN.test(before);
  return phrase.needs !== 'nothing' && STREET.test(textAfter(folded, phrase));
}

/** "the 8:15", "cancel 3pm meeting", "tomorrow's viewing", "a Friday meeting" */
function describesNoun(phrase: Phrase, closed: boolean, folded: string): boolean {
  const before = textBefore(folded, phrase);
  const words = folded.slice(phrase.start, phrase.end);
  if (phrase.means.alerts || phrase.means.every) return false;
  if (hasOwnPreposition(phrase, folded)) return false;
  if (OWNING.test(words)) return !closed;
  if (DETERMINER.test(before)) return true;
  const mayDescribe = /\d/.test(words) || phrase.needs !== 'nothing';
  return !closed && (ARTICLE.test(before) || (mayDescribe && PREVIOUS_VERB.test(before)));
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
function supportedAmong(phrases: readonly Phrase[], { typed, folded }: Source): Phrase[] {
  const allPreceded = precededAmong(phrases, folded);

  function isSupported(phrase: Phrase, next: Phrase | undefined): boolean {
    if (phrase.needs === 'nothing') return true;
    const closed = isClosed(phrase, next, folded);
    const preceded = allPreceded.has(phrase);
    switch (phrase.needs) {
      case 'closed':
        return closed;
      case 'closedOrPreceded':
        return closed || preceded;
      case 'notDescribing':
        return closed || preceded || phrase.start === 0 || isBeforeCapital(phrase, typed);
      case 'neighbour':
        return continues(phrase, next, folded) || (closed && preceded);
      case 'preceded':
        return closed && preceded;
    }
  }

  // Backwards, because a phrase can be closed by the one after it.
  const supported: Phrase[] = [];
  for (const phrase of [...phrases].reverse()) {
    if (isSupported(phrase, supported[supported.length - 1])) supported.push(phrase);
  }
  return supported.reverse();
}

/**
 * Sorts what the rules found by the words around it. Phrases that are neither `believed` nor
 * `names` are left for the safety net.
 */
export function inContext(candidates: readonly Phrase[], source: Source) {
  const { folded } = source;
  const names: Phrase[] = [];
  const standing: Phrase[] = [];
  const describing: Phrase[] = [];
  candidates.forEach((phrase, index) => {
    // A verb closes nothing here, since in "move 10am call" it is a noun.
    const closed = isAtBreak(phrase, candidates[index + 1], folded);
    if (isWrittenAsName(phrase, closed, source) || isLabel(phrase, closed, folded))
      names.push(phrase);
    else (describesNoun(phrase, closed, folded) ? describing : standing).push(phrase);
  });
  const believed = supportedAmong(standing, source);

  // In "about tomorrow's viewing at 10am" or "Friday dentist 3pm", the time alone would be wrong.
  const hasTime = believed.some(({ means }) => means.times);
  const asks = ASKS_TO_SCHEDULE.test(folded);
  const isWanted = asks || believed.length > 0;
  const isEvent = (phrase: Phrase) =>
    isWanted &&
    INTRODUCES_EVENT.test(textBefore(folded, phrase)) &&
    (phrase.start > 0 || hasTime || !phrase.means.day);
  const isPlain = ({ needs, means, doubt }: Phrase) =>
    !doubt && (needs === 'nothing' || (!!means.day && /Preceded|Describing/.test(needs)));
  const isBelieved = new Set(believed);
  const beforeNoun = standing.filter((phrase) => !isBelieved.has(phrase));
  const events = [
    ...describing.filter((phrase) => isPlain(phrase) && isEvent(phrase)),
    ...beforeNoun.filter(
      (phrase) =>
        isPlain(phrase) &&
        (hasTime || isEvent(phrase) || (asks && phrase.means.day?.kind === 'ofYear')),
    ),
  ].map((phrase) => ({ ...phrase, describes: true }));

  return { believed: [...believed, ...events].sort(inTextOrder), names };
}
