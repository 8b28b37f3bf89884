import { UPCOMING_DAYS } from '@Constants/limits';
import type { Day, Moment } from '@Types/time';
import { insertSorted } from '@Utils/sorted';

import {
  byDueTime,
  isDone,
  type Occurrence,
  occurrencesByDay,
  type Status,
  statusOf,
} from '../occurrences';
import { backlogOf, comingUp, overdueOf, rescheduledOf, tickedBetween } from '../occurrences/open';
import { timesPerDay } from '../recurrence';
import type { TaskHistory } from '../tasks/TaskHistory';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf } from '../time';

/** A task that is due on this many of the next 7 days is listed once. */
const MOST_DAYS = 4;
/** How many of a series' earlier overdue occurrences are listed at a time. */
const EARLIER_LIMIT = 100;

export interface OverdueRow extends Occurrence {
  /** How many more of its series are overdue. */
  earlier: number;
}

/** A repeat with a break that begins within the week, and its first occurrence afterwards. */
export interface Skipping {
  from: Day;
  until: Day;
  next: Occurrence;
}

/** An occurrence is in only one of `overdue`, `today` and `upcoming`. */
export interface Agenda {
  day: Day;
  overdue: OverdueRow[];
  today: Occurrence[];
  /** Tomorrow and the six days after. */
  upcoming: Occurrence[][];
  skipping: Skipping[];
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
  const overdue = overdueRows(histories, now);
  return { day: now.day, overdue, today, upcoming, skipping: skippingRepeats(histories, now) };
}

function skippingRepeats(histories: readonly TaskHistory[], now: Moment): Skipping[] {
  const bySeries = new Map<string, Skipping>();
  for (const history of histories) {
    const { seriesId, skipFrom, skipUntil: until } = history.task;
    if (skipFrom === null || until === null || until < now.day) continue;
    const from = dayOf(skipFrom);
    if (from > now.day + UPCOMING_DAYS) continue;
    // A skip that starts later leaves occurrences before it, which are listed as usual.
    const next = comingUp(history, now, (UPCOMING_DAYS + 2) * timesPerDay(history.task)).find(
      (each) => dayOf(each.dueAt) > until,
    );
    const other = bySeries.get(seriesId)?.next;
    if (next && !(other && other.dueAt < next.dueAt)) bySeries.set(seriesId, { from, until, next });
  }
  return [...bySeries.values()].sort((a, b) => byDueTime(a.next, b.next));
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

const isSame = (a: Occurrence, b: Occurrence) =>
  a.task.id === b.task.id && a.occurrenceAt === b.occurrenceAt;

/** What an overdue row's "+6 earlier" stands for, latest first. */
export const earlierThan = (taskIndex: TaskIndex, row: Occurrence, now: Moment): Occurrence[] =>
  overdueOf(taskIndex, row.task.seriesId, now, EARLIER_LIMIT).filter((each) => !isSame(each, row));

/**
 * The next 7 days, arranged so that one-offs stand out. A task that comes most days is given by its
 * next occurrence alone, apart from any that was moved, renamed or snoozed. `resting` are the repeats
 * whose break leaves them no row in the week.
 */
export function weekAhead({ upcoming, skipping }: Agenda) {
  const dayCounts = new Map<string, number>();
  for (const due of upcoming) {
    for (const id of new Set(due.map(({ task }) => task.seriesId))) {
      dayCounts.set(id, (dayCounts.get(id) ?? 0) + 1);
    }
  }
  const done: Occurrence[] = [];
  const routines = new Map<string, Occurrence>();
  const days = upcoming.map((due) => {
    const listed: Occurrence[] = [];
    for (const each of due) {
      const { seriesId } = each.task;
      const isRoutine = !each.state && (dayCounts.get(seriesId) ?? 0) >= MOST_DAYS;
      if (isDone(each)) done.push(each);
      else if (isRoutine) routines.set(seriesId, routines.get(seriesId) ?? each);
      else listed.push(each);
    }
    return listed;
  });
  const resting = skipping.filter(({ next }) => !dayCounts.has(next.task.seriesId));
  return { days, routines: [...routines.values()], resting, done };
}
