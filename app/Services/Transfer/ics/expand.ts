// The times that a file's rule names. The library's own iterator is not used: it never returns from
// a rule for 30 February, rolls 29 February over to 1 March, and ignores BYSETPOS with BYMONTHDAY.
import {
  dayOf,
  dayOfMonth,
  firstDayOf,
  minuteOfDay,
  MINUTES_PER_DAY,
  monthOf,
  timeOn,
  weekdayOf,
} from '@Planner/time';
import type { Day, WallTime } from '@Types/time';

import { LeftOut } from './remarks';
import type { Rule } from './rule';
import type { WorkBudget } from './WorkBudget';

/** What it costs to begin a day, week, month or year, against looking at one day. */
const PERIOD_STEPS = 5;

const januaryOf = (day: Day) => Math.floor(monthOf(day) / 12) * 12;
const startOfWeek = (day: Day, weekStart: number) => day - ((weekdayOf(day) - weekStart + 7) % 7);

/** Whether `wanted` names place `index` (from 0) among `length`. Negatives count from the end. */
const names = (wanted: number[], index: number, length: number) =>
  wanted.length === 0 || wanted.includes(index + 1) || wanted.includes(index - length);

/** What a rule leaves unsaid is taken from its start. */
function completed(rule: Rule, start: Day): Rule {
  const { frequency, weekNumbers, yearDays, monthDays, weekdays, months } = rule;
  if (yearDays.length + monthDays.length + weekdays.length > 0) return rule;
  if (frequency === 'WEEKLY' || weekNumbers.length > 0) {
    return { ...rule, weekdays: [{ nth: 0, weekday: weekdayOf(start) }] };
  }
  if (frequency !== 'MONTHLY' && frequency !== 'YEARLY') return rule;
  const ownMonth = frequency === 'YEARLY' ? [monthOf(start) - januaryOf(start) + 1] : [];
  return { ...rule, monthDays: [dayOfMonth(start)], months: months.length > 0 ? months : ownMonth };
}

/** A week belongs to the year that has its fourth day. */
function isInNamedWeek({ weekNumbers, weekStart }: Rule, day: Day): boolean {
  const week = startOfWeek(day, weekStart);
  const january = januaryOf(week + 3);
  const first = startOfWeek(firstDayOf(january) + 3, weekStart);
  const end = startOfWeek(firstDayOf(january + 12) + 3, weekStart);
  return names(weekNumbers, (week - first) / 7, (end - first) / 7);
}

/** The days from `first` up to `end` that pass every BY part of the rule. */
function daysAmong(rule: Rule, first: Day, end: Day, budget: WorkBudget): Day[] {
  const { frequency, months, weekdays } = rule;
  const countsInYear = frequency === 'YEARLY' && months.length === 0;
  const countsWeekdays = frequency === 'YEARLY' || frequency === 'MONTHLY';
  const days: Day[] = [];
  for (let month = monthOf(first); firstDayOf(month) < end; month++) {
    const january = Math.floor(month / 12) * 12;
    if (months.length > 0 && !months.includes(month - january + 1)) continue;
    const [monthStart, monthEnd] = [firstDayOf(month), firstDayOf(month + 1)];
    const [yearStart, yearEnd] = [firstDayOf(january), firstDayOf(january + 12)];
    budget.spend(Math.min(end, monthEnd) - Math.max(first, monthStart));
    const isNth = (day: Day, nth: number) =>
      nth === 0 ||
      !countsWeekdays ||
      nth === Math.floor((day - (countsInYear ? yearStart : monthStart)) / 7) + 1 ||
      nth === Math.floor((day - (countsInYear ? yearEnd : monthEnd)) / 7);
    for (let day = Math.max(first, monthStart); day < Math.min(end, monthEnd); day++) {
      const passes =
        names(rule.monthDays, day - monthStart, monthEnd - monthStart) &&
        names(rule.yearDays, day - yearStart, yearEnd - yearStart) &&
        (weekdays.length === 0 ||
          weekdays.some(({ nth, weekday }) => weekday === weekdayOf(day) && isNth(day, nth))) &&
        (rule.weekNumbers.length === 0 || isInNamedWeek(rule, day));
      if (passes) days.push(day);
    }
  }
  return days;
}

/** The rule's days, weeks, months or years, as first day and end, from the one that has `from`. */
function* periodsOf({ frequency, interval, weekStart }: Rule, start: Day, from: Day, to: Day) {
  const byMonth = frequency === 'MONTHLY' || frequency === 'YEARLY';
  const length = frequency === 'WEEKLY' ? 7 : frequency === 'YEARLY' ? 12 : 1;
  const step = byMonth || frequency === 'WEEKLY' || frequency === 'DAILY' ? length * interval : 1;
  const origin = byMonth
    ? frequency === 'YEARLY'
      ? januaryOf(start)
      : monthOf(start)
    : frequency === 'WEEKLY'
      ? startOfWeek(start, weekStart)
      : start;
  const [first, last] = byMonth ? [monthOf(from), monthOf(to)] : [from, to];
  for (let at = origin + Math.floor((first - origin) / step) * step; at <= last; at += step) {
    yield (byMonth ? [firstDayOf(at), firstDayOf(at + length)] : [at, at + length]) as [Day, Day];
  }
}

const atPositions = ({ positions }: Rule, times: WallTime[]) =>
  positions.length === 0 ? times : times.filter((_, at) => names(positions, at, times.length));

/** One day's times for a rule that counts in hours or minutes. */
function timesWithinDay(rule: Rule, start: WallTime, day: Day): WallTime[] {
  const { hours, minutes } = rule;
  const unit = rule.frequency === 'HOURLY' ? 60 : 1;
  const step = unit * rule.interval;
  const origin = Math.floor(start / unit) * unit;
  const times: WallTime[] = [];
  const first = origin + Math.ceil((timeOn(day) - origin) / step) * step;
  for (let at = first; at < timeOn(day + 1); at += step) {
    const minute = minuteOfDay(at);
    if (hours.length > 0 && !hours.includes(Math.floor(minute / 60))) continue;
    if (unit > 1) {
      const inHour = minutes.length > 0 ? minutes : [start - origin];
      times.push(
        ...atPositions(
          rule,
          inHour.map((each) => at + each),
        ),
      );
    } else if (minutes.length === 0 || minutes.includes(minute % 60)) times.push(at);
  }
  return times;
}

/** The rule's times from `from` up to `to`, in order, whatever its COUNT and UNTIL. */
export function* expand(
  written: Rule,
  start: WallTime,
  [from, to]: [WallTime, WallTime],
  budget: WorkBudget,
): Generator<WallTime> {
  if (written.frequency === 'SECONDLY') throw new LeftOut('tooFrequent');
  const rule = completed(written, dayOf(start));
  const isWithinDay = rule.frequency === 'HOURLY' || rule.frequency === 'MINUTELY';
  const hours = rule.hours.length > 0 ? rule.hours : [Math.floor(minuteOfDay(start) / 60)];
  const minutes = rule.minutes.length > 0 ? rule.minutes : [minuteOfDay(start) % 60];
  const clockTimes = hours.flatMap((hour) => minutes.map((minute) => hour * 60 + minute));
  const perDay =
    rule.frequency === 'MINUTELY'
      ? Math.ceil(MINUTES_PER_DAY / rule.interval)
      : isWithinDay
        ? 24 * minutes.length
        : clockTimes.length;
  const least = Math.max(from, start);
  for (const [first, end] of periodsOf(rule, dayOf(start), dayOf(least), dayOf(to))) {
    const days = daysAmong(rule, first, end, budget);
    budget.spend(PERIOD_STEPS + days.length * perDay);
    const times = isWithinDay
      ? days.flatMap((day) => timesWithinDay(rule, start, day))
      : atPositions(
          rule,
          days.flatMap((day) => clockTimes.map((minute) => timeOn(day, minute))),
        );
    for (const time of times) if (time >= least && time < to) yield time;
  }
}

const LONGEST_WALK = 200_000;

/** The time at which the rule's COUNT runs out, or Infinity if that is not before `to`. */
export function lastCounted(rule: Rule, start: WallTime, to: WallTime, budget: WorkBudget) {
  // The start is the first of the count, even when the rule does not name it.
  let counted = 1;
  if (counted === rule.count) return start;
  for (const time of expand(rule, start, [start + 1, to], budget)) {
    if (++counted === rule.count) return time;
    if (counted > LONGEST_WALK) throw new LeftOut('tooFrequent');
  }
  return Infinity;
}
