// Turns what the words mean into a day, a time and a repeat.
import { ANY_TIME_MINUTE, INTERVAL_LIMIT, TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import type { DayPattern, Frequency, Recurrence, RepeatEnd } from '@Types/recurrence';
import type { Day } from '@Types/time';

import { countAll, fitted, weekdayOfMonth } from '../recurrence';
import {
  dayOf,
  dayOfMonth,
  minuteOfDay,
  MINUTES_PER_DAY,
  nextFullHour,
  timeOn,
  weekdayOf,
} from '../time';
import { ALL_WEEK, firstFitting, lastDayOf } from './days';
import type { TypedValues } from './entry';
import { repeats } from './meaning';
import { HALF_DAY, spreadOverDay, type Times } from './times';
import type { Meaning, NamedDay, Reference } from './types';

/** When a typed day rings if no time is typed. */
export const DEFAULT_MINUTE = 9 * 60;

export type TypedSchedule = Pick<
  TypedValues,
  'day' | 'time' | 'isDefaultTime' | 'anyTime' | 'recurrence' | 'repeatLength'
>;

/** The part of the meaning that cannot be kept. */
export interface Refusal {
  refused: keyof Meaning;
}

/** Today is only meant while its time is still to come. A bare "Wednesday" is never today. */
function earliestFor(
  named: NamedDay,
  latest: number | null,
  { now, today, baseDay }: Reference,
): Day {
  if (named.kind === 'ofYear') return today;
  if (baseDay > today) return baseDay;
  if (latest !== null) return timeOn(today, latest) > now ? today : today + 1;
  return named.kind === 'weekday' && !named.mayBeToday ? today + 1 : today;
}

function namedStart(means: Meaning, latest: number | null, reference: Reference): Day | null {
  const { day, firstDay } = means;
  const from = firstDay ? firstFitting(firstDay, earliestFor(firstDay, latest, reference)) : null;
  if (!day) return from;
  const earliest = Math.max(earliestFor(day, latest, reference), from ?? reference.today);
  return firstFitting(day, earliest, repeats(means));
}

function once(
  means: Meaning,
  { minutes: [named], isEitherHalf }: Times,
  reference: Reference,
): TypedSchedule {
  const { now, today, baseDay } = reference;
  const unrepeated = { isDefaultTime: false, anyTime: false, recurrence: null, repeatLength: null };
  const day = namedStart(means, named ?? null, reference);
  if (named === undefined) {
    if (means.anyTime) return { ...unrepeated, day, time: ANY_TIME_MINUTE, anyTime: true };
    const isDefaultTime = day !== null && day !== today;
    return { ...unrepeated, day, time: isDefaultTime ? DEFAULT_MINUTE : null, isDefaultTime };
  }

  let at = timeOn(day ?? baseDay, named);
  // At 00:30, "tonight at 1" is half an hour away.
  if (day === today && means.day?.kind === 'fixed' && at - MINUTES_PER_DAY > now)
    at -= MINUTES_PER_DAY;
  // With "today", even "wake me at 7" is the one still to come.
  const mayBeLater =
    isEitherHalf || (day === today && means.times?.[0]?.form === 'bare' && !means.parts);
  if (at <= now && mayBeLater && named < HALF_DAY && at + HALF_DAY > now) at += HALF_DAY;
  // "Tonight", typed after its usual hour.
  if (at <= now && !means.times && day === today)
    at = Math.min(nextFullHour(now), timeOn(today + 1) - 1);
  return { ...unrepeated, day: day === null ? null : dayOf(at), time: minuteOfDay(at) };
}

function frequencyOf({ every, implied, weekdays, exceptWeekdays, day }: Meaning): Frequency {
  const named = every?.frequency ?? (weekdays ? 'weekly' : (implied ?? 'daily'));
  if (named === 'daily' && (weekdays || exceptWeekdays)) return 'weekly';
  return day?.kind === 'inMonth' ? 'monthly' : named;
}

/** `nights` is 1 when the time falls in the small hours after each named day. */
function patternOf(means: Meaning, start: Day, nights: number): DayPattern {
  const { day, exceptWeekdays } = means;
  const frequency = frequencyOf(means);
  const date = day && 'date' in day && nights === 0 ? day.date : dayOfMonth(start + nights);
  if (frequency === 'daily') return { frequency };
  if (frequency === 'yearly') return { frequency, date };
  if (frequency === 'monthly') {
    if (day?.kind === 'inMonth') return { frequency, on: day.on };
    return {
      frequency,
      on: day?.kind === 'weekday' ? weekdayOfMonth(start) : { kind: 'date', date },
    };
  }
  const named = (means.weekdays ?? (exceptWeekdays ? ALL_WEEK : [weekdayOf(start)]))
    .filter((weekday) => !exceptWeekdays?.includes(weekday))
    .map((weekday) => (weekday + nights) % 7);
  return { frequency, weekdays: ALL_WEEK.filter((weekday) => named.includes(weekday)) };
}

/** Undefined for an end that would come before the start. */
function endOf({ until, firstDay }: Meaning, start: Day, today: Day): RepeatEnd | undefined {
  if (!until) return null;
  if (until.kind === 'count') return { count: until.count };
  if (until.kind === 'after') return { until: lastDayOf(start, until.length) };
  const from = until.kind === 'ofYear' && !firstDay ? today : start;
  const end = firstFitting(until, until.kind === 'weekday' ? from + 1 : from);
  return end !== null && end >= start ? { until: end } : undefined;
}

function defaultMinute(
  { anyTime, withinDay }: Meaning,
  day: Day,
  { now, today }: Reference,
): number {
  if (anyTime && !withinDay) return ANY_TIME_MINUTE;
  const isStepped = withinDay && 'stepMinutes' in withinDay;
  const nextHour = nextFullHour(now);
  const startsToday = day === today && (isStepped || (!withinDay && dayOf(nextHour) === today));
  return startsToday ? nextHour - timeOn(today) : DEFAULT_MINUTE;
}

/** Combinations that a `Recurrence` has no way to say. */
function unsupportedPart(means: Meaning): keyof Meaning | null {
  const { every, weekdays, exceptWeekdays, day } = means;
  if (!every) return null;
  const isWeekly =
    every.frequency === 'weekly' || (every.frequency === 'daily' && every.interval === 1);
  if (exceptWeekdays && !isWeekly) return 'exceptWeekdays';
  return (weekdays && !isWeekly) ||
    (day?.kind === 'inMonth' && /daily|weekly/.test(every.frequency))
    ? 'every'
    : null;
}

function repeating(
  means: Meaning,
  { minutes: named }: Times,
  reference: Reference,
): TypedSchedule | Refusal {
  const { now, today, baseDay } = reference;
  const refused = unsupportedPart(means);
  if (refused) return { refused };

  const latest = named.length > 0 ? Math.max(...named) : null;
  const isOver = latest !== null && !means.withinDay && timeOn(baseDay, latest) <= now;
  const day = namedStart(means, latest, reference) ?? (isOver ? baseDay + 1 : baseDay);
  const nights = named.length === 1 && !means.withinDay ? dayOf(latest ?? 0) : 0;
  const pattern = patternOf(means, day, nights);
  if (pattern.frequency === 'weekly' && pattern.weekdays.length === 0)
    return { refused: 'exceptWeekdays' };

  // The first day is found with no interval, so that "every other Monday" starts on the next one.
  const firstOf = (from: number, times: number[]) =>
    fitted({ startAt: from, recurrence: { ...pattern, interval: 1, times, end: null } }).startAt;
  const starts =
    named.length > 0 ? named : [defaultMinute(means, dayOf(firstOf(timeOn(day), [0])), reference)];
  const minutes = spreadOverDay(means, starts);
  if (!minutes) return { refused: 'withinDay' };
  const times = [...new Set(minutes.map(minuteOfDay))].sort((a, b) => a - b);
  if (times.length > TIMES_PER_DAY_LIMIT) return { refused: 'times' };
  const startAt = firstOf(Math.max(timeOn(day, minutes[0]), now + 1), times);

  // "Tomorrow at 8am and 8pm" is that day alone.
  const isOneDay =
    means.day &&
    !means.until &&
    !means.every &&
    !means.implied &&
    !means.weekdays &&
    !means.withinDay;
  const end = isOneDay ? { until: dayOf(startAt) } : endOf(means, dayOf(startAt), today);
  if (end === undefined) return { refused: 'until' };
  // "The last Monday in May, every year" is every twelfth month.
  const months = means.every?.frequency === 'yearly' && pattern.frequency === 'monthly' ? 12 : 1;
  const interval = Math.min((means.every?.interval ?? 1) * months, INTERVAL_LIMIT);
  const recurrence: Recurrence = { ...pattern, interval, times, end };
  // In "cook for 3 days every Sunday" the length is not the repeat's.
  if (means.until?.kind === 'after' && countAll({ startAt, recurrence }) < 2)
    return { refused: 'until' };
  const anyTime = named.length === 0 && !!means.anyTime && !means.withinDay;
  return {
    day: dayOf(startAt),
    time: minuteOfDay(startAt),
    isDefaultTime: named.length === 0 && !anyTime,
    anyTime,
    recurrence,
    repeatLength: means.until?.kind === 'after' ? means.until.length : null,
  };
}

export function scheduleOf(
  means: Meaning,
  times: Times,
  reference: Reference,
): TypedSchedule | Refusal {
  if (repeats(means)) return repeating(means, times, reference);
  if (means.until) return { refused: 'until' };
  return means.exceptWeekdays ? { refused: 'exceptWeekdays' } : once(means, times, reference);
}
