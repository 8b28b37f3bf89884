import type { Day } from '@Types/time';

import { dayOfMonth, minuteOfDay, MINUTES_PER_DAY } from '../time';
import { dayAfter, firstFitting } from './days';
import type { DayPart, Meaning, NamedDay, NamedTime, Setting } from './types';

export interface Schedule {
  day: Day | null;
  minute: number | null;
  until: Day | null;
  anchorDay: number | null;
}

const USUAL_HOUR: Record<DayPart, number> = {
  morning: 9,
  lunchtime: 12,
  afternoon: 15,
  evening: 18,
  night: 20,
};
const LAST_AFTERNOON_HOUR = 6;
const LAST_SMALL_HOUR = 4;

/** An errand's "night" or "dinner" is its object, and says nothing of when: "buy night light". */
const ERRAND = /\b(?:buy|book|order|plan|get|defrost|prep|cancel|confirm|reserve|email|pay)\b/;

/** The part of the day that the title's words point to: "movie night", "wake up". */
export function partHinted(folded: string): DayPart | undefined {
  if (/\b(?:wake|get up)\b/.test(folded)) return 'morning';
  if (ERRAND.test(folded)) return undefined;
  if (/\b(?:tonight|night|evening|dinner|supper|bedtime)\b(?!')/.test(folded)) return 'evening';
  return /\b(?:morning|breakfast)\b/.test(folded) ? 'morning' : undefined;
}

/** Hours from the named day's start, so past 24 for the small hours of its night. */
function hourOf({ hour, settled, endsDay }: NamedTime, part: DayPart | undefined): number {
  if (endsDay) return 24;
  if (part === 'night' && (settled ? hour : hour % 12) <= LAST_SMALL_HOUR) return (hour % 12) + 24;
  if (settled || hour === 12) return hour;
  if (part === 'morning' || (part === 'lunchtime' && hour === 11)) return hour;
  return part || hour <= LAST_AFTERNOON_HOUR ? hour + 12 : hour;
}

function minutesOf({ time, part }: Meaning, hint: DayPart | undefined): number | null {
  if (time) return hourOf(time, part ?? hint) * 60 + time.minute;
  return part ? USUAL_HOUR[part] * 60 : null;
}

/** Today is only meant while its time is still to come. A bare "Wednesday" is never today. */
function earliestFor(named: NamedDay, minutes: number | null, { now, today }: Setting): Day {
  if (named.kind === 'ofYear') return today;
  if (minutes !== null) return minutes > minuteOfDay(now) ? today : today + 1;
  return named.kind === 'weekday' && !named.mayBeToday ? today + 1 : today;
}

function startOf(means: Meaning, minutes: number | null, setting: Setting): Day | null {
  const { firstDay, repeat } = means;
  const from = firstDay && firstFitting(firstDay, earliestFor(firstDay, minutes, setting));
  if (!means.day) return from ?? null;
  const day =
    repeat === 'monthly' && means.day.kind === 'ofMonth'
      ? { ...means.day, orLast: true }
      : means.day;
  const earliest = earliestFor(day, minutes, setting);
  return firstFitting(day, Math.max(from ?? earliest, earliest));
}

function endOf({ until, firstDay }: Meaning, start: Day, today: Day): Day | null {
  if (!until) return null;
  if (until.kind === 'after') return dayAfter(start, until.length) - 1;
  const from =
    until.kind === 'weekday' ? start + 1 : until.kind === 'ofMonth' || firstDay ? start : today;
  const end = firstFitting(until, from);
  return end !== null && end >= start ? end : null;
}

export function scheduleOf(means: Meaning, hint: DayPart | undefined, setting: Setting): Schedule {
  const { now, today } = setting;
  const minutes = minutesOf(means, hint);
  const minute = minutes === null ? null : minuteOfDay(minutes);
  const named = startOf(means, minutes, setting);
  const day = named === null ? null : named + Math.floor((minutes ?? 0) / MINUTES_PER_DAY);
  const start = day ?? (minute !== null && minute <= minuteOfDay(now) ? today + 1 : today);
  const wanted =
    means.repeat === 'monthly' && means.day?.kind === 'ofMonth' ? means.day.date : null;
  const isClamped = wanted !== null && day !== null && day === named && dayOfMonth(day) < wanted;
  return { day, minute, until: endOf(means, start, today), anchorDay: isClamped ? wanted : null };
}
