import type { Day } from '@Types/time';

import { dayOf, dayOfMonth, minuteOfDay, timeOn } from '../time';
import { dayAfter, firstFitting } from './days';
import type { Meaning, NamedDay, Setting } from './types';

export interface Schedule {
  day: Day | null;
  minute: number | null;
  until: Day | null;
  anchorDay: number | null;
}

/** Today is only meant while its time is still to come. A bare "Wednesday" is never today. */
function earliestFor(named: NamedDay, minutes: number | null, { now, today }: Setting): Day {
  if (named.kind === 'ofYear') return today;
  if (minutes !== null) return timeOn(today, minutes) > now ? today : today + 1;
  return named.kind === 'weekday' && !named.mayBeToday ? today + 1 : today;
}

function namedStart(means: Meaning, minutes: number | null, setting: Setting): Day | null {
  const { day, firstDay, repeat } = means;
  const from = firstDay ? firstFitting(firstDay, earliestFor(firstDay, minutes, setting)) : null;
  if (!day) return from;
  const earliest = Math.max(earliestFor(day, minutes, setting), from ?? setting.today);
  const isAnchor = repeat === 'monthly' && day.kind === 'ofMonth';
  return firstFitting(isAnchor ? { ...day, orLast: true } : day, earliest);
}

/** The day that the alarm rings on: the next one, for the small hours of the named day's night. */
function ringingDay(named: Day, minutes: number, means: Meaning, { now, today }: Setting): Day {
  // At 00:30, "tonight at 1" is half an hour away.
  const isStillLastNight =
    named === today && means.day?.kind === 'fixed' && timeOn(today - 1, minutes) > now;
  return isStillLastNight ? today : dayOf(timeOn(named, minutes));
}

/** Null for an end that would come before the start. */
function endOf({ until, firstDay }: Meaning, start: Day, today: Day): Day | null {
  if (!until) return null;
  if (until.kind === 'after') return dayAfter(start, until.length) - 1;
  const from = until.kind === 'ofYear' && !firstDay ? today : start;
  const end = firstFitting(until, until.kind === 'weekday' ? from + 1 : from);
  return end !== null && end >= start ? end : null;
}

function anchorOf({ repeat, day }: Meaning, start: Day | null): number | null {
  if (repeat !== 'monthly' || day?.kind !== 'ofMonth' || start === null) return null;
  return dayOfMonth(start) < day.date ? day.date : null;
}

export function scheduleOf(means: Meaning, minutes: number | null, setting: Setting): Schedule {
  const { now, today } = setting;
  const minute = minutes === null ? null : minuteOfDay(minutes);
  const named = namedStart(means, minutes, setting);
  const day = named === null ? null : ringingDay(named, minutes ?? 0, means, setting);
  const start = day ?? (minute !== null && timeOn(today, minute) <= now ? today + 1 : today);
  const anchorDay = day === named ? anchorOf(means, day) : null;
  return { day, minute, until: endOf(means, start, today), anchorDay };
}
