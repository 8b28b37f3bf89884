import { useEffect, useMemo } from 'react';

import { usePlanner } from '@Hooks/usePlanner';
import {
  type CalendarPage,
  dayAfterPaging,
  type FilledPage,
  filledPage,
  pageAround,
  type Span,
} from '@Planner/queries/calendar';
import { dayOfMonth } from '@Planner/time';
import { planner } from '@Stores/planner';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';

const today = () => planner().store.getState().now.day;

/** Selecting today, or null, goes back to following today past midnight. */
export const selectDay = (day: Day | null, calendarDate: number | null = null): void =>
  useView.setState({ calendarDay: day === today() ? null : day, calendarDate });

export function turnPage(span: Span, steps: number): void {
  const { calendarDay, calendarDate } = useView.getState();
  const day = calendarDay ?? today();
  const date = (calendarDay === null ? null : calendarDate) ?? dayOfMonth(day);
  selectDay(dayAfterPaging(day, span, steps, date), span === 'month' ? date : null);
}

/** The month or week around `day`, with its occurrences. */
export function usePage(day: Day, span: Span): FilledPage {
  const colours = useView((view) => view.colours);
  const weekStart = usePlanner((state) => state.settings.weekStart);
  const taskIndex = usePlanner((state) => state.taskIndex);
  const { index, firstDay, dayCount } = pageAround(day, span, weekStart);
  return useMemo(
    () => filledPage({ index, firstDay, dayCount }, taskIndex, colours),
    [index, firstDay, dayCount, taskIndex, colours],
  );
}

const REST_MS = 300;

/** Reads the history on either side of the page while it rests, so that turning need not. */
export function useNeighboursRead(
  { index, firstDay, dayCount }: CalendarPage,
  isShown: boolean,
): void {
  useEffect(() => {
    if (!isShown) return;
    const around = { index, firstDay: firstDay - dayCount, dayCount: 3 * dayCount };
    const timer = setTimeout(
      () => filledPage(around, planner().store.getState().taskIndex, []),
      REST_MS,
    );
    return () => clearTimeout(timer);
  }, [index, firstDay, dayCount, isShown]);
}
