import { EARLY_ALERT_LIMIT, LONGEST_LEAD_MINUTES, SHORTEST_LEAD_MINUTES } from '@Constants/limits';

import { nextFullHour, timeOn } from '../time';
import { firstFitting } from './days';
import type { TypedValues } from './entry';
import { meaningOf } from './meaning';
import { DEFAULT_MINUTE, scheduleOf, type TypedSchedule } from './schedule';
import { masked } from './source';
import { HALF_DAY, timesOf } from './times';
import type { Alert, Phrase, Reference } from './types';

export interface Settled {
  values: TypedValues;
  read: Phrase[];
  /** Phrases that the app cannot keep, at least with the rest. */
  refused: Phrase[];
}

function leadOf(
  alert: Alert,
  { day, time }: TypedSchedule,
  { now, today, baseDay }: Reference,
): number {
  if (typeof alert === 'number') return alert;
  // "The night before" cannot be counted from a task that has no day or time yet.
  if (day === null && time === null) return 0;
  const dueDay = day ?? (time !== null && timeOn(baseDay, time) <= now ? baseDay + 1 : baseDay);
  const due = time === null ? nextFullHour(now) : timeOn(dueDay, time);
  // "Thursday" or "the 10th" is the last one before the due day.
  const earliest = Math.max(today, dueDay - (alert.day?.kind === 'weekday' ? 6 : 30));
  const ownDay =
    (alert.day && firstFitting(alert.day, earliest)) ?? dueDay - (alert.daysBefore ?? 0);
  const { minutes, isEitherHalf } = timesOf(alert, () => '');
  const lead = due - timeOn(ownDay, minutes[0] ?? DEFAULT_MINUTE);
  // A bare hour on the day itself is the last one before the due time.
  return isEitherHalf && ownDay === dueDay ? (lead + 2 * HALF_DAY) % HALF_DAY : lead;
}

const canLead = (minutes: number): boolean =>
  minutes >= SHORTEST_LEAD_MINUTES && minutes <= LONGEST_LEAD_MINUTES;

/** What those phrases come to together. */
export function settle(phrases: readonly Phrase[], folded: string, reference: Reference): Settled {
  const means = meaningOf(phrases);
  const title = () => masked(folded, phrases).replace(/[* ]+/g, ' ').trim();
  const schedule = scheduleOf(means, timesOf(means, title), reference);
  if ('refused' in schedule) {
    const isRefused = (phrase: Phrase) => schedule.refused in phrase.means;
    const rest = settle(
      phrases.filter((phrase) => !isRefused(phrase)),
      folded,
      reference,
    );
    return { ...rest, refused: [...phrases.filter(isRefused), ...rest.refused] };
  }

  const read: Phrase[] = [];
  const refused: Phrase[] = [];
  let earlyAlerts: number[] = [];
  for (const phrase of phrases) {
    const leads = phrase.means.alerts?.map((alert) => leadOf(alert, schedule, reference)) ?? [];
    const all = [...new Set([...earlyAlerts, ...leads])];
    const fits =
      leads.every((lead) => canLead(lead) && !schedule.anyTime) && all.length <= EARLY_ALERT_LIMIT;
    if (fits) earlyAlerts = all;
    (fits ? read : refused).push(phrase);
  }
  earlyAlerts.sort((a, b) => a - b);
  return { values: { ...schedule, earlyAlerts, colour: means.colour ?? null }, read, refused };
}
