import { useMemo } from 'react';

import { usePlanner } from '@Hooks/usePlanner';
import { type FilledPage, filledPage, pageAround, type Span } from '@Planner/queries/calendar';
import { planner } from '@Stores/planner';
import { useView } from '@Stores/view';
import type { Day } from '@Types/time';

/** Selecting today goes back to following it past midnight. */
export const selectDay = (day: Day): void =>
  useView.setState({ calendarDay: day === planner().store.getState().now.day ? null : day });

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
