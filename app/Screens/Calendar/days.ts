import { useCallback } from 'react';

import { useBook } from '@Hooks/useBook';
import { usePlanner } from '@Hooks/usePlanner';
import { type Book, inColours } from '@Planner/Book';
import { type CalendarPage, pageAround, type Span } from '@Planner/calendar';
import { type Occurrence, occurrencesByDay } from '@Planner/occurrences';
import { planner } from '@Stores/planner';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';

/** Selecting today goes back to following it past midnight. */
export const selectDay = (day: Day): void =>
  useView.setState({ calendarDay: day === planner().store.getState().now.day ? null : day });

export interface FilledPage extends CalendarPage {
  /** Each day's occurrences, in the colours on show. */
  days: Occurrence[][];
}

export function usePageAround(day: Day, span: Span): FilledPage {
  const colours = useView((view) => view.colours);
  const weekStart = usePlanner((state) => state.settings.weekStart);
  const { index, firstDay, dayCount } = pageAround(day, span, weekStart);
  return useBook(
    useCallback(
      (book: Book) => {
        const logs = inColours(book.near(firstDay, firstDay + dayCount - 1), colours);
        return { index, firstDay, dayCount, days: occurrencesByDay(logs, firstDay, dayCount) };
      },
      [index, firstDay, dayCount, colours],
    ),
  );
}
