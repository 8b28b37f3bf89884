import { UPCOMING_DAYS } from '@Constants/limits';
import type { Day, Instant, Moment } from '@Types/time';
import { insertSorted } from '@Utils/sorted';

import type { Book } from './Book';
import {
  byDueTime,
  effectiveAt,
  type Occurrence,
  occurrencesByDay,
  type Status,
  statusOf,
} from './occurrences';
import { backlogOf, displacedOf, tickedBetween } from './openOccurrences';
import type { TaskLog } from './TaskLog';
import { dayOf } from './time';

export interface OverdueRow extends Occurrence {
  /** How many more of its series are overdue. */
  earlier: number;
}

/** An occurrence is in one of these lists only. */
export interface Agenda {
  day: Day;
  overdue: OverdueRow[];
  today: Occurrence[];
  /** Tomorrow and the six days after. */
  upcoming: Occurrence[][];
  noSnoozeEndsBefore: Instant;
}

/** The tasks that can be on the agenda. Finished one-offs of other weeks are not among them. */
export const agendaTasks = (book: Book, now: Moment): TaskLog[] => [
  ...new Set([...book.unfinished(), ...book.near(now.day, now.day + UPCOMING_DAYS)]),
];

const isListedOnItsDay = (status: Status) =>
  status === 'upcoming' || status === 'snoozed' || status === 'done';

export function agendaOf(logs: readonly TaskLog[], now: Moment): Agenda {
  const days = occurrencesByDay(logs, now.day, 1 + UPCOMING_DAYS);
  // After a flight west, a snooze can run out before its occurrence's day has begun.
  const [today = [], ...upcoming] = days.map((due, index) =>
    due.filter((each) => (index > 0 && !each.state) || isListedOnItsDay(statusOf(each, now))),
  );
  let noSnoozeEndsBefore = Infinity;
  for (const log of logs) {
    const snoozed = displacedOf(log).filter((each) => statusOf(each, now) === 'snoozed');
    for (const each of snoozed) {
      noSnoozeEndsBefore = Math.min(noSnoozeEndsBefore, effectiveAt(each, now.zone));
    }
    // An earlier day's occurrence is today's business while snoozed, and once ticked off today.
    const carried = [
      ...snoozed,
      ...tickedBetween(log, now.day, now.day, now).map((tick) => tick.occurrence),
    ];
    for (const occurrence of carried) {
      if (dayOf(occurrence.dueAt) < now.day) insertSorted(today, occurrence, byDueTime);
    }
  }
  return { day: now.day, overdue: overdueRows(logs, now), today, upcoming, noSnoozeEndsBefore };
}

/** One row per series: its latest overdue occurrence. */
function overdueRows(logs: readonly TaskLog[], now: Moment): OverdueRow[] {
  const bySeries = new Map<string, OverdueRow>();
  for (const log of logs) {
    const { count, latest } = backlogOf(log, now, 1);
    if (latest.length === 0) continue;
    const other = bySeries.get(log.task.seriesId);
    const last = latest.reduce(
      (a, b) => (byDueTime(a, b) > 0 ? a : b),
      other ?? (latest[0] as Occurrence),
    );
    bySeries.set(log.task.seriesId, { ...last, earlier: count + (other ? other.earlier : -1) });
  }
  return [...bySeries.values()].sort(byDueTime);
}
