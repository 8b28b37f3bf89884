import { useCallback } from 'react';

import { useBook } from '@Hooks/useBook';
import { type Book, inColours } from '@Planner/Book';
import { occurrencesByDay } from '@Planner/occurrences';
import { planner } from '@Stores/planner';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';

/** Selecting today goes back to following it past midnight. */
export const selectDay = (day: Day): void =>
  useView.setState({ calendarDay: day === planner().store.getState().now.day ? null : day });

/** Each day's occurrences in the colours on show. */
export function useOccurrencesByDay(firstDay: Day, dayCount: number) {
  const colours = useView((view) => view.colours);
  return useBook(
    useCallback(
      (book: Book) => {
        const logs = inColours(book.near(firstDay, firstDay + dayCount - 1), colours);
        return occurrencesByDay(logs, firstDay, dayCount);
      },
      [firstDay, dayCount, colours],
    ),
  );
}
