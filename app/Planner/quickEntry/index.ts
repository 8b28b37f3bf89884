import { choose } from './choose';
import { findColour } from './colours';
import { inContext } from './context';
import { doubtsFrom, questionsOf } from './doubts';
import type { ReadOptions, TypedEntry } from './entry';
import { findPhrases } from './findPhrases';
import { isRoutine } from './joins';
import { keptSpans, outside } from './kept';
import { every, fieldsOf, meaningOf, namesDay, namesRepeat, repeats } from './meaning';
import { acceptedPhrases, replaces, withOffer } from './offers';
import { settle } from './settle';
import { inTextOrder, masked, sourceOf } from './source';
import { requestWords, titleWithout, withDanglingWords } from './title';
import type { Meaning, Phrase, Reference } from './types';

export { lastDayOf } from './days';
export type * from './entry';
export { timeAfter } from './phrases/fromNow';

/** The title of a text that says only when. */
const UNTITLED = 'Reminder';

function referenceOf({ typedAt, selectedDay, dateOrder = 'dmy' }: ReadOptions): Reference {
  const { wall: now, day: today, instant, zone } = typedAt;
  return { now, today, baseDay: Math.max(today, selectedDay ?? today), instant, zone, dateOrder };
}

/** "Saturday at 1 and 3 for 5 weeks" is weekly, and "Monday at 8 and 8 until Friday" daily. */
function weeklyOrDaily(until: NonNullable<Meaning['until']>): Pick<Phrase, 'means' | 'others'> {
  const isShort =
    until.kind === 'weekday' ||
    (until.kind === 'after' && until.length.months === 0 && until.length.days < 14);
  return {
    means: { until, implied: isShort ? 'daily' : 'weekly' },
    others: [{ until, ...every(isShort ? 'weekly' : 'daily') }],
  };
}

/** What a phrase means can depend on the others that were chosen. */
function inCompany(chosen: readonly Phrase[], folded: string): Phrase[] {
  const whole = meaningOf(chosen);
  const isCourse = whole.times && !namesDay(whole) && !repeats(whole);
  const isOneWeekday = whole.day?.kind === 'weekday' && repeats(whole) && !namesRepeat(whole);
  return chosen.map((phrase) => {
    const { until } = phrase.means;
    // "Antibiotics at 8am for 7 days"
    if (isCourse && until?.kind === 'after')
      return { ...phrase, means: { until, implied: 'daily' } };
    if (isOneWeekday && until) return { ...phrase, ...weeklyOrDaily(until) };
    // "Tablet after dinner at 8"
    return whole.times && isRoutine(phrase, folded) ? { ...phrase, staysInTitle: true } : phrase;
  });
}

/** Reads when a task is, how it repeats, its early alerts and its colour out of typed text. */
export function readQuickEntry(text: string, options: ReadOptions): TypedEntry {
  const { colourNames = {}, keptInTitle = [], accepted: acceptedIds = [] } = options;
  const reference = referenceOf(options);
  const whole = sourceOf(text);
  const colour = findColour(whole, colourNames);
  const source = { typed: whole.typed, folded: masked(whole.folded, colour) };
  const { typed, folded } = source;

  const { candidates, lookAlikes } = findPhrases(folded, reference);
  const { believed, names } = inContext(candidates, source);
  const kept = keptSpans([...believed, ...colour], whole.folded, keptInTitle);
  const accepted = outside(acceptedPhrases(acceptedIds, folded), kept);
  const open = outside(believed, kept);
  const { chosen, left } = choose(
    open.filter(({ doubt }) => !doubt),
    folded,
  );
  const phrases = [...inCompany(chosen, folded), ...outside(colour, kept)].sort(inTextOrder);
  const settled = settle(accepted.reduce(withOffer, phrases), folded, reference);

  // Accepting one of several rivals answers for them all.
  const isAnswered = ({ means }: Pick<Phrase, 'means'>) =>
    accepted.some((offer) => replaces(offer.means, means));
  // Even a name is worth a notice when a time would otherwise ring today.
  const mayRingOnWrongDay = settled.values.time !== null && settled.values.day === null;
  const evidence = {
    settled,
    left: outside(left, accepted).filter((run) => !isAnswered(run)),
    doubted: outside(open, accepted).filter(({ doubt }) => doubt),
    candidates,
    ignored: [
      ...lookAlikes,
      ...(mayRingOnWrongDay ? [] : names),
      ...kept,
      ...accepted,
      ...chosen,
      ...left,
    ],
  };
  const doubts = doubtsFrom(questionsOf(evidence, source, reference), settled, source, reference);

  const means = meaningOf(settled.read);
  const read = settled.read
    .filter(({ staysInTitle }) => !staysInTitle)
    .map((phrase, index, all) => withDanglingWords(phrase, folded, all[index - 1]?.end ?? 0));
  const request = requestWords(folded, read);
  const removed = [
    ...read.map((phrase) => ({ ...phrase, fields: fieldsOf(phrase.means, means) })),
    ...outside(request, keptSpans(request, folded, keptInTitle)).map((span) => ({
      ...span,
      fields: [],
    })),
  ].sort(inTextOrder);

  return {
    ...settled.values,
    title: titleWithout(typed, removed) || (read.length > 0 ? UNTITLED : ''),
    chips: removed.map(({ start, end, fields }) => ({ text: typed.slice(start, end), fields })),
    doubts,
  };
}
