// Finds unread words that say when by the shape of the sentence, whatever the words are. It catches
// what `leftovers.ts` has no word for. An asterisk is a word that was read.
import type { Given } from './leftovers';
import { matchesIn, overlaps } from './source';
import type { Span } from './types';
import { anyOf } from './words';

const FEW_WORDS = "(?: [\\w'-]+){1,3}(?<! (?:an?|the|to|for|from|my|is|are))";
const MOMENT = anyOf(`[a-z]+[\\s-]?time (?:first|last)\\slight day(?:break|light) nightfall dark
  opening closing (?:pick|drop|kick)[\\s-]?(?:up|off)`);
const ENDS = '(?= ?(?:$|[,;.!?*]))';

interface Shape {
  pattern: RegExp;
  appliesTo(given: Given): boolean;
}

const shape = (words: string, appliesTo: Shape['appliesTo']): Shape => ({
  pattern: new RegExp(`(?<![\\w'])(?:${words})(?![\\w'])`, 'g'),
  appliesTo,
});

const SHAPES = [
  // A clock time with a slip in it, or run into its neighbour: "tomorrow3pm", "9:3o".
  shape('[a-z]*\\d+ ?[ap]m|\\d\\d?:(?:\\do|o[\\do])', () => true),
  // What was read is called off or changed: "skip next week", "moved from Sat to Sun".
  shape(
    '(?:alt|skip(?:ping)?|not|bar|moved|changed|swapped|switched)(?=(?: from)? \\*)',
    ({ repeat }) => repeat,
  ),
  // An alert that was asked for after the time: "7pm remind me that morning".
  shape(
    `(?<=[a-z] \\*[* ]{0,40},? (?:and |but )?)(?:remind|alert|warn) me(?! (?:to|about|of|that (?!morn|after|even|night|day)))${FEW_WORDS}${ENDS}`,
    ({ time }) => time,
  ),
  // A day that only the person knows: "my next free day".
  shape('next (?:[a-z]+ ){1,2}(?:day|weekend|morning|evening|slot)', ({ day }) => !day),
  // A time that only the person knows: "at nap time", "when they open", "after the match".
  shape(
    `(?:at|by|around|before|after|till?|until) ${MOMENT}|(?:in a (?:bit|while|mo|sec)|(?<!well )soon|shortly|l8r)${ENDS}` +
      `|(?<!\\b(?:ask|check|see|know|out|confirm|decide|about|for) (?:\\w+ )?|^)(?:when(?! \\w+ing)|once(?! (?:an?|more|again)\\b)|as soon as)${FEW_WORDS}` +
      `|(?<!^|-|ing |\\b(?:look|the|and|buy|book|order) )(?:before|after|during)(?! it\\b)${FEW_WORDS}`,
    ({ time }) => !time,
  ),
  // Whatever answers "wake me at", opens with "after", or names a meal straight after the day.
  shape(
    `(?<=(?:wake|remind|alert) me (?:up )?|alarm )(?:at|by|around|during)${FEW_WORDS}` +
      `|^(?:before|after|during)${FEW_WORDS}` +
      '|(?<=\\* )(?:breakfast|lunch|tea|dinner|supper)$',
    ({ expectsWhen, time }) => expectsWhen && !time,
  ),
];

export function findLooseWords(unread: string, given: Given): Span[] {
  const spans: Span[] = [];
  for (const { pattern, appliesTo } of SHAPES) {
    if (!appliesTo(given)) continue;
    for (const { 0: words, index } of matchesIn(unread, pattern)) {
      const span = { start: index, end: index + words.length };
      if (!spans.some((other) => overlaps(other, span))) spans.push(span);
    }
  }
  return spans;
}
