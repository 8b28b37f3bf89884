import { textAfter, textBefore } from './scan';
import type { Meaning, Phrase, Source } from './types';
import { anyOf, JOINING_WORD, TASK_VERB } from './words';

const CLOSING = new RegExp(
  `^(?: ?(?:$|[,;:.!?()\\[\\]*#]|- |-$)| (?:${JOINING_WORD}|${TASK_VERB})(?![\\w'-]))`,
);
const DETERMINER = /(?:^| )(?:the|my|our|your|their|some) $/;
const ARTICLE = /(?:^| )an? $/;
const LABEL = new RegExp(
  `(?:^| )${anyOf(`psalms? verse chapter ratio scale scored? version v size sizes page pages
    rated odds invoice ref`)} $`,
);
const STREET = new RegExp(
  `^(?: [a-z']+){1,2} ${anyOf('street st road rd avenue ave lane close drive way square place')}\\b`,
);
const OPENS_ITSELF = /^(?:at|on|by|in|every|each|@)\b/;

export const clash = (a: Meaning, b: Meaning): boolean => Object.keys(a).some((key) => key in b);

export const hasOwnPreposition = ({ start, end }: Phrase, folded: string): boolean =>
  OPENS_ITSELF.test(folded.slice(start, end));

/** True when the two stand side by side and say different things, as "Friday, 9am" does. */
export function continues(first: Phrase | undefined, second: Phrase | undefined, folded: string) {
  if (!first || !second || clash(first.means, second.means)) return false;
  return /^[ ,(]*(?:- )?$/.test(folded.slice(first.end, second.start));
}

const isClosed = (phrase: Phrase, folded: string): boolean =>
  CLOSING.test(textAfter(folded, phrase));

const isBeforeCapital = (phrase: Phrase, typed: string): boolean =>
  /^ [A-Z][a-z]/.test(textAfter(typed, phrase));

/** "the 8:15 train", "Sam's 21st", "Psalm 23:10", "Tomorrow Never Dies", "at 10 Downing Street" */
function isPartOfName(phrase: Phrase, { typed, folded }: Source): boolean {
  const before = textBefore(folded, phrase);
  const words = typed.slice(phrase.start, phrase.end);
  if (hasOwnPreposition(phrase, folded)) {
    const isAddress = phrase.needs !== 'nothing' && !isClosed(phrase, folded);
    return (
      (isAddress && STREET.test(textAfter(folded, phrase))) || /^in \d+ [A-Z][a-z]+$/.test(words)
    );
  }
  if (DETERMINER.test(before) || (LABEL.test(before) && /^[\d/:.-]+$/.test(words))) return true;
  if (phrase.needs === 'neighbour' && phrase.means.day && before.endsWith("'s ")) return true;
  if (isClosed(phrase, folded)) return false;
  const isCapitalisedMidway =
    /(?:^| )[A-Z][a-z]+$/.test(words) && (phrase.start > 0 || words.includes(' '));
  return (
    ARTICLE.test(before) ||
    (isCapitalisedMidway && !/\d/.test(words) && isBeforeCapital(phrase, typed))
  );
}

/** The phrases that have what they need around them. */
export function believable(all: readonly Phrase[], source: Source): Phrase[] {
  const { typed, folded } = source;
  const phrases = all.filter(
    (phrase, index) =>
      (continues(phrase, all[index + 1], folded) &&
        !DETERMINER.test(textBefore(folded, phrase)) &&
        phrase.needs === 'nothing') ||
      !isPartOfName(phrase, source),
  );
  const believed: Phrase[] = [];

  function isSupported(phrase: Phrase, previous: Phrase | undefined): boolean {
    const followed = continues(phrase, believed[0], folded);
    const closed = followed || isClosed(phrase, folded);
    const preceded = previous?.needs !== 'preceded' && continues(previous, phrase, folded);
    const opensText = phrase.start === 0;
    switch (phrase.needs) {
      case 'nothing':
        return true;
      case 'closed':
        return closed;
      case 'closedOrPreceded':
        // In "Friday dentist 3pm", the time alone would ring on the wrong day.
        return (
          closed ||
          preceded ||
          (opensText && !!phrase.means.day && believed.some(({ means }) => means.time))
        );
      case 'notDescribing':
        return closed || preceded || opensText || isBeforeCapital(phrase, typed);
      case 'neighbour':
        return followed || (closed && preceded);
      case 'preceded':
        return closed && preceded;
    }
  }

  // Backwards, because a phrase can be closed by the one after it.
  for (let index = phrases.length - 1; index >= 0; index--) {
    const phrase = phrases[index];
    if (phrase && isSupported(phrase, phrases[index - 1])) believed.unshift(phrase);
  }
  return believed;
}
