// Gathers everything that was not read and may say when, each with its likely readings.
import isEqual from 'fast-deep-equal';

import { LONGEST_LEAD_MINUTES, SHORTEST_LEAD_MINUTES } from '@Constants/limits';

import { MINUTES_PER_DAY } from '../time';
import type { Choice } from './choose';
import type { Doubt, TypedValues } from './entry';
import { findPhrases } from './findPhrases';
import {
  every,
  fieldsOf,
  hasOnly,
  isEmpty,
  meaningOf,
  namesDay,
  namesTime,
  repeats,
} from './meaning';
import { offerId, withOffer } from './offers';
import { findSuspects, type Suspect } from './safetyNet';
import { settle, type Settled } from './settle';
import { inTextOrder, masked, overlaps, textAfter } from './source';
import type { Meaning, Phrase, Reference, Source, Span } from './types';

/** A doubt, before its readings have been tried. */
export interface Question extends Span {
  kind: Doubt['kind'];
  readings: Meaning[];
  staysInTitle?: boolean;
}

/** More would not fit under the title, and each costs a reading of the whole. */
const DOUBT_LIMIT = 4;
const STEP_HOURS = [1, 2, 3, 4, 6, 8, 12];
const YEARLY_EVENT =
  /\b(?:birthday|b-?day|anniversary)\b(?! (?:card|cake|present|gift|party|dinner|lunch|drinks))/;
const REPEAT_ADJECTIVE = /\b(?:daily|weekly|fortnightly|monthly|quarterly|yearly|annual)\b/;

/** The nearest things that the app can keep. */
function nearestTo({ withinDay, alerts }: Meaning): Meaning[] {
  if (alerts?.every((alert) => typeof alert === 'number')) {
    return [
      {
        alerts: alerts.map((lead) =>
          Math.min(Math.max(lead, SHORTEST_LEAD_MINUTES), LONGEST_LEAD_MINUTES),
        ),
      },
    ];
  }
  if (alerts)
    return alerts.flatMap((alert) =>
      typeof alert === 'number' || 'daysBefore' in alert ? [] : [alert],
    );
  if (!withinDay || !('stepMinutes' in withinDay)) return [];
  const steps = [...STEP_HOURS.map((hours) => hours * 60), MINUTES_PER_DAY];
  const above = steps.findIndex((step) => step > withinDay.stepMinutes);
  return steps
    .slice(Math.max(0, above - 1), above + 1)
    .map((stepMinutes) => ({ withinDay: { stepMinutes } }));
}

function aboutRefused({ start, end, means }: Phrase, read: Meaning, folded: string): Question {
  if (!means.until || repeats(read))
    return { start, end, kind: 'unsupported', readings: nearestTo(means) };
  // "For 7 days" with no repeat may only be how long the thing lasts.
  const isLength =
    /after|count/.test(means.until.kind) && !folded.slice(start, end).includes('next');
  const readings = [every('daily'), ...(read.day?.kind === 'weekday' ? [every('weekly')] : [])];
  return {
    start,
    end,
    kind: isLength && !namesTime(read) ? 'suggestion' : 'unread',
    readings: readings.map((repeat) => ({ ...means, ...repeat })),
  };
}

function aboutSuspect(
  suspect: Suspect,
  candidates: readonly Phrase[],
  reference: Reference,
): Question {
  const { guess, rewritten = '' } = suspect;
  const own = candidates.filter((phrase) => overlaps(phrase, suspect));
  const isWhole = own.length === 1 && own[0]?.end === suspect.end && own[0].start <= suspect.start;
  const phrases = isWhole ? own : guess ? [] : findPhrases(rewritten, reference).candidates;
  const readings = phrases.some(({ doubt }) => doubt)
    ? phrases.flatMap(({ others = [] }) => others)
    : [guess && !isWhole ? guess : meaningOf(phrases)];
  const { start, end } = (isWhole && own[0]) || suspect;
  return { start, end, kind: 'unread', readings: readings.filter((means) => !isEmpty(means)) };
}

/** A birthday may be yearly, and "daily vitamins" daily. */
function suggestedRepeats(
  unread: string,
  { typed }: Source,
  read: Meaning,
  reference: Reference,
): Question[] {
  const match = repeats(read) ? null : (YEARLY_EVENT.exec(unread) ?? REPEAT_ADJECTIVE.exec(unread));
  if (!match) return [];
  const span = { start: match.index, end: match.index + match[0].length };
  // "Read the Daily Mail"
  if (
    /^ [A-Z]\w+ [A-Z]/.test(typed.slice(span.start - 1, span.end + 2)) &&
    REPEAT_ADJECTIVE.test(match[0])
  )
    return [];
  const named = meaningOf(findPhrases(match[0], reference).candidates);
  if (isEmpty(named) && !namesDay(read) && reference.baseDay === reference.today) return [];
  return [
    {
      ...span,
      kind: 'suggestion',
      readings: [isEmpty(named) ? every('yearly') : named],
      staysInTitle: true,
    },
  ];
}

/** These are as often before dawn as in the afternoon. */
const EARLY_START = /\b(?:flight|airport|ferry)\b/;

/** "At 9", typed at 10:20, is read as this evening and may have meant tomorrow morning. */
function otherHalfOfDay({ read, values }: Settled, whole: Meaning, folded: string): Question[] {
  const phrase = read.find(({ means }) => means.times);
  const [time] = phrase?.means.times ?? [];
  if (!phrase || time?.form !== 'bare' || whole.parts || repeats(whole)) return [];
  if (time.hour === 12 || (values.time ?? 0) < 12 * 60) return [];
  const mayBeEarly = time.hour >= 3 && EARLY_START.test(folded);
  if (!mayBeEarly && !(time.hour > 6 && hasOnly(whole, 'times', 'colour', 'alerts'))) return [];
  const { start, end } = phrase;
  // "9:30" is also how the morning is written on a 24-hour clock.
  const kind = mayBeEarly || /\d[:.]\d/.test(folded.slice(start, end)) ? 'ambiguous' : 'suggestion';
  return [{ start, end, kind, readings: [{ times: [{ ...time, form: 'stated' }] }] }];
}

const EVENT_NAME = /^(?: (?:to|my|our|the|an?|next|\w+'s))* [a-z]+/;

/** "An hour before my flight" counts from a time that the words do not give. */
function alertsFromUnknown(
  { read, values }: Settled,
  whole: Meaning,
  folded: string,
  unread: string,
): Question[] {
  const [shortest] = values.earlyAlerts;
  if (shortest === undefined) return [];
  if (namesTime(whole) || (namesDay(whole) && shortest >= MINUTES_PER_DAY)) return [];
  return read.flatMap((phrase): Question[] => {
    const countsBack = phrase.means.alerts && /(?:before|prior)$/.test(folded.slice(0, phrase.end));
    const [event] = (countsBack && EVENT_NAME.exec(textAfter(unread, phrase))) || [];
    const span = { start: phrase.end + 1, end: phrase.end + (event?.length ?? 0) };
    return event ? [{ ...span, kind: 'unread', readings: [] }] : [];
  });
}

export interface Evidence {
  settled: Settled;
  left: Choice['left'];
  /** Phrases that the rules themselves doubt. */
  doubted: Phrase[];
  candidates: Phrase[];
  /** Names, kept words and the like, which raise no notice. */
  ignored: Span[];
}

export function questionsOf(
  { settled, left, doubted, candidates, ignored }: Evidence,
  source: Source,
  reference: Reference,
): Question[] {
  const read = meaningOf(settled.read);
  const questions: Question[] = [
    ...doubted.map(({ start, end, doubt = 'unread', others = [] }) => ({
      start,
      end,
      kind: doubt,
      readings: others,
    })),
    ...settled.refused.map((phrase) => aboutRefused(phrase, read, source.folded)),
    ...left.map(({ start, end, means, isRival }): Question => ({
      start,
      end,
      kind: isRival ? 'rival' : 'unread',
      readings: [means],
    })),
  ];
  const accounted = [...settled.read, ...questions, ...ignored];
  const unread = masked(source.folded, accounted);
  const unanchored = alertsFromUnknown(settled, read, source.folded, unread);
  const suspects = findSuspects(unread, source.folded, read, reference).slice(0, DOUBT_LIMIT);
  const found = suspects.map((suspect) => aboutSuspect(suspect, candidates, reference));
  for (const question of [...found, ...unanchored]) {
    if (!questions.some((other) => overlaps(other, question))) questions.push(question);
  }
  return [
    ...questions.sort(inTextOrder),
    ...settled.read.flatMap(({ start, end, others }): Question[] =>
      others ? [{ start, end, kind: 'suggestion', readings: others }] : [],
    ),
    ...otherHalfOfDay(settled, read, source.folded),
    ...suggestedRepeats(masked(unread, suspects), source, read, reference),
  ];
}

/** With no day named, a task is for today anyway. */
const comparable = (values: TypedValues, { baseDay }: Reference) =>
  values.time === null ? { ...values, day: values.day ?? baseDay } : values;

/** Tries each reading. Words whose every reading changes nothing raise no doubt. */
export function doubtsFrom(
  questions: readonly Question[],
  settled: Settled,
  { typed, folded }: Source,
  reference: Reference,
): Doubt[] {
  const doubts: Doubt[] = [];
  for (const { start, end, kind, readings, staysInTitle } of questions) {
    if (doubts.length === DOUBT_LIMIT) break;
    const tried = readings.flatMap((means) => {
      const phrase: Phrase = { start, end, means, needs: 'nothing', staysInTitle };
      const { values, read } = settle(
        withOffer([...settled.read, ...settled.refused], phrase),
        folded,
        reference,
      );
      const isPast = values.day !== null && values.day < reference.today;
      return read.includes(phrase) && !isPast
        ? [{ id: offerId(phrase, folded), fields: fieldsOf(means), values }]
        : [];
    });
    const offers = tried.filter(
      ({ values }, index) =>
        !isEqual(comparable(values, reference), comparable(settled.values, reference)) &&
        tried.findIndex((other) => isEqual(other.values, values)) === index,
    );
    const isHarmless = offers.length === 0 && (tried.length > 0 || kind === 'suggestion');
    if (!isHarmless) doubts.push({ kind, text: typed.slice(start, end), offers });
  }
  return doubts;
}
