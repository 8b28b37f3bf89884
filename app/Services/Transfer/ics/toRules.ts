// A task's schedule as RRULEs that every calendar app expands alike.
import { countAll, nthTime, timesBetween, timesPerDay } from '@Planner/recurrence';
import { LAST_DAY } from '@Planner/tasks/validation';
import { dayOf, dayOfMonth, minuteOfDay, monthOf, timeOn } from '@Planner/time';
import type { Recurrence, Schedule } from '@Types/recurrence';
import type { WallTime } from '@Types/time';

import { WEEKDAY_CODES } from './rule';

const SHORTEST_MONTH = 28;
const WORKDAYS = WEEKDAY_CODES.slice(1, 6);

/** One repeating event. */
export interface Track {
  start: WallTime;
  /** The RRULE in jCal form, without its end. */
  parts: Record<string, unknown>;
  end: { count: number } | { last: WallTime } | null;
  /** Occurrences that the rule does not name, for RDATE. */
  added: WallTime[];
}

function partsOf(rule: Recurrence, start: WallTime, bymonthday: number | null) {
  const shared = {
    freq: rule.frequency.toUpperCase(),
    ...(rule.interval > 1 && { interval: rule.interval }),
  };
  if (rule.frequency === 'daily') return shared;
  if (rule.frequency === 'weekly') {
    return { ...shared, byday: rule.weekdays.map((weekday) => WEEKDAY_CODES[weekday]), wkst: 'MO' };
  }
  if (rule.frequency === 'yearly') {
    return { ...shared, bymonth: (((monthOf(dayOf(start)) % 12) + 12) % 12) + 1, bymonthday };
  }
  const { on } = rule;
  if (on.kind === 'date') return { ...shared, bymonthday };
  if (on.kind === 'lastDay') return { ...shared, bymonthday: -1 };
  if (on.kind === 'weekday') return { ...shared, byday: `${on.nth}${WEEKDAY_CODES[on.weekday]}` };
  return { ...shared, byday: WORKDAYS, bysetpos: on.kind === 'firstWorkday' ? 1 : -1 };
}

function dateOf(rule: Recurrence): number | null {
  if (rule.frequency === 'yearly') return rule.date;
  return rule.frequency === 'monthly' && rule.on.kind === 'date' ? rule.on.date : null;
}

/**
 * A file's rule skips a month that lacks its date, where the app's takes the last day. BYSETPOS can
 * say that, but Thunderbird and Nextcloud then show three days a month, so those days are RDATEs.
 */
function trackOf(startAt: WallTime, rule: Recurrence, count: number): Track {
  const schedule = { startAt, recurrence: { ...rule, end: count < Infinity ? { count } : null } };
  const date = dateOf(rule);
  const times =
    date !== null && date > SHORTEST_MONTH
      ? timesBetween(schedule, startAt, timeOn(LAST_DAY + 1))
      : [];
  const isClamped = (time: WallTime) => dayOfMonth(dayOf(time)) !== date;
  const added = times.filter(isClamped);
  if (added.length === 0 || times.every((time) => dayOfMonth(dayOf(time) + 1) === 1)) {
    const parts = partsOf(rule, startAt, added.length === 0 ? date : -1);
    return { start: startAt, parts, end: schedule.recurrence.end, added: [] };
  }
  // Apps disagree about a start that its rule does not name, so the event starts on one that it does.
  const start = times.find((time) => !isClamped(time)) as WallTime;
  return {
    start,
    parts: partsOf(rule, start, date),
    end: count <= times.length ? { last: times.at(-1) as WallTime } : null,
    added,
  };
}

/** One for each time of day, since most calendar apps do not read BYHOUR. */
export function tracksOf(schedule: Schedule): Track[] {
  const rule = schedule.recurrence;
  if (!rule) return [];
  const [total, perDay] = [countAll(schedule), timesPerDay(schedule)];
  return Array.from({ length: Math.min(total, perDay) }, (_, nth) => {
    const startAt = nthTime(schedule, nth);
    const atOneTime = { ...rule, times: [minuteOfDay(startAt)] };
    return trackOf(startAt, atOneTime, Math.ceil((total - nth) / perDay));
  });
}
