import type { WeekStart } from '@Types/records';
import type { Day } from '@Types/time';

import { byDueTime, type Occurrence, occurrencesByDay } from '../occurrences';
import { isAnswered } from '../occurrences/states';
import { repeatOf } from '../recurrence';
import { inColours, type TaskIndex } from '../tasks/TaskIndex';
import { FIRST_DAY, LAST_DAY } from '../tasks/validation';
import { clampedDay, dayOfMonth, firstDayOf, monthOf, weekdayOf } from '../time';

export type Span = 'month' | 'week';

/** One screenful of the calendar: whole weeks. */
export interface CalendarPage {
  /** Differs by one from each neighbour's. */
  index: number;
  firstDay: Day;
  dayCount: number;
}

export const startOfWeek = (day: Day, weekStart: WeekStart): Day =>
  day - ((weekdayOf(day) + (weekStart === 'mon' ? 6 : 0)) % 7);

export function pageAround(day: Day, span: Span, weekStart: WeekStart): CalendarPage {
  if (span === 'week') {
    const firstDay = startOfWeek(day, weekStart);
    return { index: Math.floor(firstDay / 7), firstDay, dayCount: 7 };
  }
  const month = monthOf(day);
  const firstDay = startOfWeek(firstDayOf(month), weekStart);
  const dayCount = Math.ceil((firstDayOf(month + 1) - firstDay) / 7) * 7;
  return { index: month, firstDay, dayCount };
}

/** The same weekday, or that `date` of the month, `steps` pages on. */
export function dayAfterPaging(day: Day, span: Span, steps: number, date = dayOfMonth(day)): Day {
  const next = span === 'week' ? day + 7 * steps : clampedDay(monthOf(day) + steps, date);
  return Math.min(Math.max(next, FIRST_DAY), LAST_DAY);
}

export interface FilledPage extends CalendarPage {
  /** Each day's occurrences, in the colours on show. */
  days: Occurrence[][];
}

export function filledPage(
  page: CalendarPage,
  tasks: TaskIndex,
  colours: readonly string[],
): FilledPage {
  const { firstDay, dayCount } = page;
  const histories = inColours(tasks.near(firstDay, firstDay + dayCount - 1), colours);
  return { ...page, days: occurrencesByDay(histories, firstDay, dayCount) };
}

export const DOT_LIMIT = 3;

const ROUTINE_RANK = { none: 0, yearly: 0, monthly: 1, weekly: 2, daily: 3 };
const ANSWERED_RANK = 4;
const SECOND_DOT_RANK = 8;

/** The occurrences that get a day's dots, in time order: open before done, rare before routine. */
export function dottedOf(due: Occurrence[]): Occurrence[] {
  if (due.length <= DOT_LIMIT) return due;
  const rankOf = ({ task, state }: Occurrence, chosen: Occurrence[]) =>
    ROUTINE_RANK[repeatOf(task)] +
    (isAnswered(state) ? ANSWERED_RANK : 0) +
    (chosen.some((each) => each.task === task) ? SECOND_DOT_RANK : 0);
  const chosen: Occurrence[] = [];
  while (chosen.length < DOT_LIMIT) {
    let best = due[0] as Occurrence;
    let bestRank = Infinity;
    for (const each of due) {
      const rank = rankOf(each, chosen);
      if (rank >= bestRank || chosen.includes(each)) continue;
      best = each;
      bestRank = rank;
    }
    chosen.push(best);
  }
  return chosen.sort(byDueTime);
}
