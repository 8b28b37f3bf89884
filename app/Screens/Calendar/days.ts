import { useEffect, useMemo } from 'react';

import { useBook } from '@Hooks/useBook';
import { usePlanner } from '@Hooks/usePlanner';
import { dayAfterPaging, pageAround, type Span } from '@Planner/calendar';
import { type FilledPage, pageReader } from '@Planner/readers';
import { planner } from '@Stores/planner';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';

/** Selecting today goes back to following it past midnight. */
export const selectDay = (day: Day): void =>
  useView.setState({ calendarDay: day === planner().store.getState().now.day ? null : day });

export type PageFinder = (day: Day) => FilledPage;

/** A new finder for each change to the book, so that whatever uses it is drawn again. */
export function usePages(span: Span): PageFinder {
  const colours = useView((view) => view.colours);
  const weekStart = usePlanner((state) => state.settings.weekStart);
  const book = usePlanner((state) => state.book);
  const newFinder = useMemo(() => {
    const read = pageReader(book, colours);
    return (): PageFinder => (day) => read(pageAround(day, span, weekStart));
  }, [book, span, weekStart, colours]);
  return useBook(newFinder);
}

/** Once the turn has settled, and apart, so that a tap can come between them. */
const NEIGHBOURS = [
  { steps: 1, afterMs: 300 },
  { steps: -1, afterMs: 450 },
];

/** Fills the pages on either side of `page` while the screen rests, so that a turn only draws. */
export function useNeighboursReady(page: FilledPage, span: Span, pageAt: PageFinder): void {
  useEffect(() => {
    const middle = page.firstDay + Math.floor(page.dayCount / 2);
    const timers = NEIGHBOURS.map(({ steps, afterMs }) =>
      setTimeout(() => pageAt(dayAfterPaging(middle, span, steps)), afterMs),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [page, span, pageAt]);
}
