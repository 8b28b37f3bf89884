// Finds the app's own rule for a list of times. Comparing times, and not the words of two rules,
// settles week starts, short months and a change of zone that moves the weekday.
import { INTERVAL_LIMIT, TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import { countBefore, nthTime, weekdayOfMonth } from '@Planner/recurrence';
import { dayOf, dayOfMonth, minuteOfDay, monthOf, weekdayOf } from '@Planner/time';
import { type DayPattern, MONTH_EDGES, type MonthlyDay, type Schedule } from '@Types/recurrence';
import type { Day, WallTime } from '@Types/time';

import type { Rule } from './rule';

type Candidate = DayPattern & { interval: number };

/** Day 0 was a Thursday, and the app's weeks begin on Monday. */
const weekOf = (day: Day) => Math.floor((day + 3) / 7);

const widestGap = (numbers: number[]) =>
  numbers.reduce((widest, number, at) => Math.max(widest, number - (numbers[at - 1] ?? number)), 1);

/** Every pattern that these days might follow, with those most like the file's rule first. */
function candidatesFor(days: Day[], rule: Rule): Candidate[] {
  const first = days[0] as Day;
  const months = widestGap(days.map(monthOf));
  const date = days.reduce((latest, day) => Math.max(latest, dayOfMonth(day)), 1);
  const weekdays = [...new Set(days.map(weekdayOf))].sort((a, b) => (a || 7) - (b || 7));
  const byName: MonthlyDay[] = [
    weekdayOfMonth(first),
    { kind: 'weekday', nth: -1, weekday: weekdayOf(first) },
    ...MONTH_EDGES.map((kind) => ({ kind })),
  ];
  const isByDate = rule.weekdays.length === 0 && !rule.monthDays.includes(-1);
  const byDate: MonthlyDay = { kind: 'date', date };
  const candidates: Candidate[] = [
    { frequency: 'weekly', weekdays, interval: widestGap(days.map(weekOf)) },
    { frequency: 'daily', interval: widestGap(days) },
    { frequency: 'yearly', date, interval: months / 12 },
    ...(isByDate ? [byDate, ...byName] : [...byName, byDate]).map((on): Candidate => ({
      frequency: 'monthly',
      on,
      interval: months,
    })),
  ];
  const own = rule.frequency.toLowerCase().replace(/hourly|minutely/, 'daily');
  return candidates
    .filter(({ interval }) => Number.isInteger(interval) && interval <= INTERVAL_LIMIT)
    .sort((a, b) => Number(b.frequency === own) - Number(a.frequency === own));
}

/** A schedule with no end whose occurrences before `to` are exactly `times`, if there is one. */
export function scheduleFor(times: WallTime[], to: WallTime, rule: Rule): Schedule | undefined {
  const [startAt] = times;
  const minutes = [...new Set(times.map(minuteOfDay))].sort((a, b) => a - b);
  if (startAt === undefined || minutes.length > TIMES_PER_DAY_LIMIT) return undefined;
  return candidatesFor([...new Set(times.map(dayOf))], rule)
    .map((pattern): Schedule => ({
      startAt,
      recurrence: { ...pattern, times: minutes, end: null },
    }))
    .find(
      (schedule) =>
        countBefore(schedule, to) === times.length &&
        times.every((time, index) => nthTime(schedule, index) === time),
    );
}
