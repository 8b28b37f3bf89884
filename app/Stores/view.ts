import { create } from 'zustand';

import type { Span } from '@Planner/queries/calendar';
import type { Day } from '@Types/time';

/** What the person is looking at. It lasts until the app closes, and never affects alarms. */
interface View {
  /** Null follows today. */
  calendarDay: Day | null;
  /** The day of the month that paging keeps, so that the 31st comes back after February. */
  calendarDate: number | null;
  calendarSpan: Span;
  periodDays: 7 | 30;
  /** The colours that Today and Calendar show; all of them when empty. */
  colours: readonly string[];
  showsColourFilter: boolean;
}

export const useView = create<View>(() => ({
  calendarDay: null,
  calendarDate: null,
  calendarSpan: 'month',
  periodDays: 7,
  colours: [],
  showsColourFilter: false,
}));

export const toggleColour = (colour: string): void =>
  useView.setState(({ colours }) => ({
    colours: colours.includes(colour)
      ? colours.filter((each) => each !== colour)
      : [...colours, colour],
  }));

export const clearColourFilter = (): void =>
  useView.setState({ colours: [], showsColourFilter: false });

/** A task that was just saved must not vanish behind the filter. */
export function revealColour(colour: string): void {
  const { colours } = useView.getState();
  if (colours.length > 0 && !colours.includes(colour)) clearColourFilter();
}
