import type { WeekStart } from '@Types/records';
import type { Day } from '@Types/time';

import { type Occurrence, occurrencesByDay } from '../occurrences';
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

const startOfWeek = (day: Day, weekStart: WeekStart): Day =>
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

/** The same weekday or day of the month, `steps` pages on. */
export function dayAfterPaging(day: Day, span: Span, steps: number): Day {
  const next =
    span === 'week' ? day + 7 * steps : clampedDay(monthOf(day) + steps, dayOfMonth(day));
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
