import { UPCOMING_DAYS } from '@Constants/limits';
import type { Day, Moment } from '@Types/time';
import { insertSorted } from '@Utils/sorted';

import {
  byDueTime,
  type Occurrence,
  occurrencesByDay,
  type Status,
  statusOf,
} from '../occurrences';
import { backlogOf, rescheduledOf, tickedBetween } from '../occurrences/open';
import type { TaskHistory } from '../tasks/TaskHistory';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf } from '../time';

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
}

/** The tasks that can be on the agenda. Finished one-offs of other weeks are not among them. */
export const agendaTasks = (taskIndex: TaskIndex, now: Moment): TaskHistory[] => [
  ...new Set([...taskIndex.unfinished(), ...taskIndex.near(now.day, now.day + UPCOMING_DAYS)]),
];

const isListedOnItsDay = (status: Status) =>
  status === 'upcoming' || status === 'snoozed' || status === 'done';

export function agendaOf(histories: readonly TaskHistory[], now: Moment): Agenda {
  const days = occurrencesByDay(histories, now.day, 1 + UPCOMING_DAYS);
  // After a flight west, a snooze can run out before its occurrence's day has begun.
  const [today = [], ...upcoming] = days.map((due, index) =>
    due.filter((each) => (index > 0 && !each.state) || isListedOnItsDay(statusOf(each, now))),
  );
  for (const history of histories) {
    const snoozed = rescheduledOf(history).filter((each) => statusOf(each, now) === 'snoozed');
    // An earlier day's occurrence is listed today while it is snoozed, or if it was ticked today.
    const carried = [
      ...snoozed,
      ...tickedBetween(history, now.day, now.day, now).map((tick) => tick.occurrence),
    ];
    for (const occurrence of carried) {
      if (dayOf(occurrence.dueAt) < now.day) insertSorted(today, occurrence, byDueTime);
    }
  }
  return { day: now.day, overdue: overdueRows(histories, now), today, upcoming };
}

/** One row per series: its latest overdue occurrence. */
function overdueRows(histories: readonly TaskHistory[], now: Moment): OverdueRow[] {
  const bySeries = new Map<string, OverdueRow>();
  for (const history of histories) {
    const { count, latest } = backlogOf(history, now, 1);
    if (latest.length === 0) continue;
    const other = bySeries.get(history.task.seriesId);
    const last = latest.reduce(
      (a, b) => (byDueTime(a, b) > 0 ? a : b),
      other ?? (latest[0] as Occurrence),
    );
    bySeries.set(history.task.seriesId, { ...last, earlier: count + (other ? other.earlier : -1) });
  }
  return [...bySeries.values()].sort(byDueTime);
}
