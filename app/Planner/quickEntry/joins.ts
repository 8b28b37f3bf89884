// Phrases that stand together and say one thing become one phrase.
import { MINUTES_PER_DAY } from '../time';
import { firstFitting, fixed } from './days';
import { clash, hasOnly, namesRepeat } from './meaning';
import { ROUTINE } from './phrases/partsOfDay';
import { found, unclearDay } from './scan';
import { textAfter } from './source';
import type { Phrase, Reference } from './types';

type Join = (phrase: Phrase, next: Phrase) => Phrase | null;

function joinedBy(phrases: readonly Phrase[], join: Join): Phrase[] {
  const all: Phrase[] = [];
  for (const next of phrases) {
    const last = all[all.length - 1];
    const joined = last && join(last, next);
    if (joined) all[all.length - 1] = joined;
    else all.push(next);
  }
  return all;
}

const LIST_GAP = /^(?:,? (?:and|&|\+)(?: again| then)? |,? ?|\/)$/;
const OPENS_NOUN = /^ (?!(?:and|at|on|every|each|daily|from|for|until|to\w*)\b)[a-z]/;

/** "8am and 8pm", "at 8, 12 and 6", "morning and night" */
export function joinedLists(phrases: readonly Phrase[], folded: string): Phrase[] {
  const hasRepeat = phrases.some(({ means }) => namesRepeat(means));
  return joinedBy(phrases, (phrase, next) => {
    const gap = folded.slice(phrase.end, next.start);
    const isSure = phrase.needs === 'nothing' && next.needs === 'nothing';
    if (!LIST_GAP.test(gap) || (gap === ' ' && !isSure)) return null;
    const mayCount =
      OPENS_NOUN.test(textAfter(folded, next)) || folded.startsWith('one', next.start);
    if (next.needs !== 'nothing' && mayCount) return null;
    const { times, parts } = phrase.means;
    const joined = {
      ...phrase,
      end: next.end,
      needs: phrase.needs === 'nothing' ? 'nothing' : 'closed',
    } as const;
    if (parts && next.means.parts && !phrase.means.day && hasOnly(next.means, 'parts', 'implied')) {
      return {
        ...joined,
        means: { ...next.means, ...phrase.means, parts: [...parts, ...next.means.parts] },
      };
    }
    // "Room 4, 5pm"
    const mayBeLabel = phrase.needs === 'preceded' && !hasRepeat;
    if (!times || !next.means.times || mayBeLabel) return null;
    if (!hasOnly({ ...phrase.means, ...next.means }, 'times')) return null;
    const needs = phrase.needs === 'preceded' ? 'neighbour' : joined.needs;
    return { ...joined, needs, means: { times: [...times, ...next.means.times] } };
  });
}

const IS_ROUTINE = new RegExp(`^${ROUTINE}$`);

export const isRoutine = ({ start, end }: Phrase, folded: string): boolean =>
  IS_ROUTINE.test(folded.slice(start, end));

/** "Friday" and "evening" become one phrase, as do "at 7" and "in the morning". */
function withPart(phrase: Phrase, next: Phrase, folded: string): Phrase | null {
  const { parts } = next.means;
  const { means } = phrase;
  if (!parts || !hasOnly(next.means, 'parts') || next.start !== phrase.end + 1) return null;
  if (means.parts || means.until || means.alerts || phrase.doubt || isRoutine(next, folded))
    return null;
  if (clash(means, next.means)) return null;

  const isBareWord = next.needs === 'preceded';
  const isBeforeWord = /^ (?!at )[a-z]/.test(textAfter(folded, next));
  // "9am morning run", "tomorrow am going out"
  const mayOpenTitle = !means.day || folded.slice(next.start, next.end) === 'am';
  if (isBareWord && isBeforeWord && mayOpenTitle) return null;
  if (isBareWord && means.times && phrase.needs === 'preceded') return null;
  const needs = isBareWord && phrase.needs !== 'nothing' ? 'notDescribing' : 'nothing';
  return { ...phrase, end: next.end, means: { ...means, parts }, needs };
}

/** "The day before" and "at 6pm" */
function alertWithTime(phrase: Phrase, next: Phrase): Phrase | null {
  const [alert, another] = phrase.means.alerts ?? [];
  const { times } = next.means;
  if (!alert || another || !times || !hasOnly(next.means, 'times')) return null;
  const timed = typeof alert === 'number' ? { daysBefore: alert / MINUTES_PER_DAY } : alert;
  if (next.start !== phrase.end + 1 || !Number.isInteger(timed.daysBefore)) return null;
  return { ...phrase, end: next.end, means: { alerts: [{ ...timed, times }] } };
}

/** "Except 6 March" and "8 March" */
function withMoreExcepted(phrase: Phrase, next: Phrase, folded: string): Phrase | null {
  const isListed = next.means.day && LIST_GAP.test(folded.slice(phrase.end, next.start));
  return isListed && folded.startsWith('except', phrase.start) && phrase.doubt
    ? { ...phrase, end: next.end }
    : null;
}

/** A day named twice: "tomorrow (Thursday)", "15 Jan, Friday". */
function withSameDay(
  phrase: Phrase,
  next: Phrase,
  folded: string,
  { today }: Reference,
): Phrase | null {
  const { day } = phrase.means;
  const { day: again } = next.means;
  if (!day || !again || !hasOnly({ ...phrase.means, ...next.means }, 'day')) return null;
  // "Sam's 21st sat", "tomorrow sun hat"
  const mayDescribe = /^ (?!at |morn|aftern|even)[a-z]/.test(textAfter(folded, next));
  if (day.kind === 'ofMonth' || mayDescribe) return null;
  const gap = folded.slice(phrase.end, next.start);
  const isBracketed = gap === ' (' && folded[next.end] === ')';
  if (phrase.doubt || next.doubt || !(isBracketed || /^,? $/.test(gap))) return null;

  const span = { start: phrase.start, end: next.end + (isBracketed ? 1 : 0) };
  const first = firstFitting(day, today);
  if (first !== null && firstFitting(again, first) === first) {
    return { ...span, ...found({ day: fixed(first) }) };
  }
  const contradicts = again.kind === 'weekday' && /\d/.test(folded.slice(phrase.start, phrase.end));
  return contradicts ? { ...span, ...unclearDay(day, again) } : null;
}

export const joinedNeighbours = (
  phrases: readonly Phrase[],
  folded: string,
  reference: Reference,
): Phrase[] =>
  joinedBy(
    phrases,
    (phrase, next) =>
      withPart(phrase, next, folded) ??
      alertWithTime(phrase, next) ??
      withMoreExcepted(phrase, next, folded) ??
      withSameDay(phrase, next, folded, reference),
  );
