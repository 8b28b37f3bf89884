import type { Day, WallTime } from './time';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
/** Which of a month's Mondays, say. -1 is the last. */
export const WEEKS_OF_MONTH = [1, 2, 3, 4, -1] as const;
export const MONTH_EDGES = ['lastDay', 'firstWorkday', 'lastWorkday'] as const;

export type Frequency = (typeof FREQUENCIES)[number];
/** A frequency, or none for a task that happens once. */
export type Repeat = 'none' | Frequency;

/** A `date` that a month lacks becomes its last day. A weekday of 0 is Sunday. */
export type MonthlyDay =
  | { kind: 'date'; date: number }
  | { kind: 'weekday'; nth: (typeof WEEKS_OF_MONTH)[number]; weekday: number }
  | { kind: (typeof MONTH_EDGES)[number] };

export type DayPattern =
  | { frequency: 'daily' }
  /** `weekdays` run from Monday (1) to Sunday (0). */
  | { frequency: 'weekly'; weekdays: number[] }
  | { frequency: 'monthly'; on: MonthlyDay }
  /** In the month of the start. `date` stays 29 when the start is a 28 February that stands in. */
  | { frequency: 'yearly'; date: number };

/** `until` includes its whole day. A `count` of 0 is a part of a series that only keeps history. */
export type RepeatEnd = { until: Day } | { count: number } | null;

/** Only `Planner/recurrence`, the repeat editor and the file formats look inside this. */
export type Recurrence = DayPattern & {
  /** Every this many days, weeks, months or years. */
  interval: number;
  /** Minutes of the day, ascending. */
  times: number[];
  end: RepeatEnd;
};

/** What decides when a task occurs. */
export interface Schedule {
  /** Nothing occurs before this. In a saved task it is the first occurrence. */
  startAt: WallTime;
  recurrence: Recurrence | null;
}
