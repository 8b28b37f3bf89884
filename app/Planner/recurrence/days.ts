// Numbers the days that a rule falls on, from `start`, by arithmetic: a task's age costs nothing.
import type { MonthlyDay, Recurrence } from '@Types/recurrence';
import type { Day, Month } from '@Types/time';

import { clampedDay, comingWeekday, firstDayOf, monthOf, weekdayOf } from '../time';
import { firstWorkdayOf, lastWorkdayOf } from '../time/workdays';

type ByMonth = Extract<Recurrence, { frequency: 'monthly' | 'yearly' }>;

export const daysAfterMonday = (weekday: number): number => (weekday + 6) % 7;

export function dayInMonth(on: MonthlyDay, month: Month): Day {
  switch (on.kind) {
    case 'date':
      return clampedDay(month, on.date);
    case 'weekday':
      return comingWeekday(
        on.nth < 0 ? firstDayOf(month + 1) - 7 : firstDayOf(month) + 7 * (on.nth - 1),
        on.weekday,
      );
    case 'lastDay':
      return firstDayOf(month + 1) - 1;
    case 'firstWorkday':
      return firstWorkdayOf(month);
    case 'lastWorkday':
      return lastWorkdayOf(month);
  }
}

const monthsApart = (rule: ByMonth) => rule.interval * (rule.frequency === 'yearly' ? 12 : 1);

const dayOfRule = (rule: ByMonth, month: Month) =>
  rule.frequency === 'yearly' ? clampedDay(month, rule.date) : dayInMonth(rule.on, month);

/** The start's own month, unless the rule's day in it has passed. */
function firstMonth(rule: ByMonth, start: Day): Month {
  const month = monthOf(start);
  return dayOfRule(rule, month) < start ? month + monthsApart(rule) : month;
}

function weekdaysBefore(weekdays: number[], daysIntoWeek: number): number {
  let count = 0;
  while (count < weekdays.length && daysAfterMonday(weekdays[count] as number) < daysIntoWeek) {
    count += 1;
  }
  return count;
}

/** The rule's day number `index`, counted from 0. */
export function nthDay(rule: Recurrence, start: Day, index: number): Day {
  if (rule.frequency === 'daily') return start + index * rule.interval;
  if (rule.frequency !== 'weekly') {
    return dayOfRule(rule, firstMonth(rule, start) + index * monthsApart(rule));
  }
  const { weekdays, interval } = rule;
  const intoWeek = daysAfterMonday(weekdayOf(start));
  const sinceMonday = index + weekdaysBefore(weekdays, intoWeek);
  const monday = start - intoWeek + Math.floor(sinceMonday / weekdays.length) * 7 * interval;
  return monday + daysAfterMonday(weekdays[sinceMonday % weekdays.length] as number);
}

/** How many of the rule's days come before `day`, which is also the number of the next one. */
export function daysBefore(rule: Recurrence, start: Day, day: Day): number {
  if (day <= start) return 0;
  if (rule.frequency === 'daily') return Math.ceil((day - start) / rule.interval);
  if (rule.frequency !== 'weekly') {
    const first = firstMonth(rule, start);
    const steps = Math.floor((monthOf(day) - first) / monthsApart(rule));
    return dayOfRule(rule, first + steps * monthsApart(rule)) < day ? steps + 1 : steps;
  }
  const { weekdays } = rule;
  const cycle = 7 * rule.interval;
  const intoWeek = daysAfterMonday(weekdayOf(start));
  const sinceMonday = day - start + intoWeek;
  return (
    Math.floor(sinceMonday / cycle) * weekdays.length +
    weekdaysBefore(weekdays, sinceMonday % cycle) -
    weekdaysBefore(weekdays, intoWeek)
  );
}

/** After how many days the rule's days come round again. Months are uneven, so theirs never do. */
export const cycleOf = (rule: Recurrence): number =>
  rule.frequency === 'daily'
    ? rule.interval
    : rule.frequency === 'weekly'
      ? 7 * rule.interval
      : Infinity;

/** The rule's days from `from` up to but not including `to`, for one cycle at most. */
export function firstCycle(rule: Recurrence, start: Day, from: Day, to: Day): Day[] {
  const { frequency } = rule;
  const first = daysBefore(rule, start, from);
  const count =
    frequency === 'weekly' ? rule.weekdays.length : frequency === 'daily' ? 1 : Infinity;
  const days: Day[] = [];
  for (let index = 0; index < count; index++) {
    const day = nthDay(rule, start, first + index);
    if (day >= to) break;
    days[index] = day;
  }
  return days;
}
