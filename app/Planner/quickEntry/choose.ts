import { clash, continues, hasOwnPreposition } from './context';
import { textAfter, textBefore } from './scan';
import type { Meaning, Phrase, Span } from './types';
import { anyOf, UNTIL } from './words';

/** Phrases side by side that tell of one moment: "every Friday at 9am". */
interface Run extends Span {
  phrases: Phrase[];
  means: Meaning;
}

/** After these a date is what the task is about, not when to do it: "slides for Monday". */
const SUBJECT_WORD = new RegExp(
  `(?:^| )(?:${anyOf('for from of about re since before after than to between dated not except')}|${UNTIL}) $|^plan $`,
);
const ALTERNATIVE = /^,? ?(?:and|or|&|\+|\/|to|-|and again|then|and then) ?$/;
const LIST_GAP = /^,? ?$/;
const ANOTHER_HOUR =
  /^(?:, \d\d?)*,? (?:and|&|or) (?:at )?\d\d?(?:$|[,.](?!\d)| (?:every|each|daily|on|tomorrow)\b)/;

export const meaningOf = (phrases: readonly Phrase[]): Meaning =>
  phrases.reduce<Meaning>((all, { means }) => ({ ...all, ...means }), {});

function runsOf(phrases: readonly Phrase[], folded: string): Run[] {
  const runs: Run[] = [];
  phrases.forEach((phrase, index) => {
    const run = runs[runs.length - 1];
    if (run && continues(phrases[index - 1], phrase, folded) && !clash(run.means, phrase.means)) {
      run.phrases.push(phrase);
      run.means = meaningOf(run.phrases);
      run.end = phrase.end;
    } else {
      runs.push({ start: phrase.start, end: phrase.end, phrases: [phrase], means: phrase.means });
    }
  });
  return runs;
}

function isSubject(run: Run, folded: string): boolean {
  const [first] = run.phrases;
  return !!first && !hasOwnPreposition(first, folded) && SUBJECT_WORD.test(textBefore(folded, run));
}

/** "8am and 8pm", "today or tomorrow": a task has one moment, and choosing would be a guess. */
function listsOf(runs: readonly Run[], folded: string): Run[][] {
  const lists: Run[][] = [];
  runs.forEach((run, index) => {
    const next = runs[index + 1];
    const gap = next ? folded.slice(run.end, next.start) : '';
    const isListed =
      ALTERNATIVE.test(gap) || (LIST_GAP.test(gap) && run.means.time && next?.means.time);
    if (next && isListed && clash(run.means, next.means)) lists.push([run, next]);
    else if (run.means.time && ANOTHER_HOUR.test(textAfter(folded, run))) lists.push([run]);
  });
  return lists;
}

/** A repeat counts most, then a fuller run, then one at either end of the text. */
function weightOf(run: Run, folded: string): number {
  const isAtEnd = !/\w/.test(textAfter(folded, run));
  const opensFirmly = run.start === 0 && run.phrases[0]?.needs === 'nothing';
  const edge = isAtEnd ? 3 : opensFirmly ? 2 : 0;
  return (run.means.repeat ? 16 : 0) + Object.keys(run.means).length * 2 + edge;
}

export type Choice = { phrases: Phrase[] } | { unsupported: Span };

const spanning = (spans: readonly Span[]): Span => ({
  start: Math.min(...spans.map(({ start }) => start)),
  end: Math.max(...spans.map(({ end }) => end)),
});

/** Picks the phrases that say when the task is. The rest stay in the title. */
export function choose(phrases: readonly Phrase[], folded: string): Choice {
  const unsupported = phrases.find(({ means }) => means.repeat === 'unsupported');
  if (unsupported) return { unsupported };

  const runs = runsOf(phrases, folded);
  const lists = listsOf(runs, folded);
  const repeat = phrases.find(({ means }) => means.repeat);
  if (repeat && lists.length > 0) return { unsupported: spanning([repeat, ...lists.flat()]) };

  const listed = new Set(lists.flat());
  const candidates = runs
    .filter((run) => !listed.has(run) && !isSubject(run, folded))
    .map((run) => ({ run, weight: weightOf(run, folded) }))
    .sort((a, b) => b.weight - a.weight || b.run.start - a.run.start);

  const chosen: Phrase[] = [];
  for (const { run } of candidates) {
    const isUsable = run.phrases.every(({ unusable }) => !unusable);
    if (isUsable && !clash(meaningOf(chosen), run.means)) chosen.push(...run.phrases);
  }
  const repeats = chosen.some(({ means }) => means.repeat);
  return {
    phrases: chosen
      .filter(({ means }) => repeats || !means.until)
      .sort((a, b) => a.start - b.start),
  };
}
