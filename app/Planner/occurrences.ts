import type { OccurrenceRef, OccurrenceState, Task } from '@Types/records';
import type { Day, Instant, Moment, WallTime, Zone } from '@Types/time';
import { compareText, insertSorted, type Order } from '@Utils/sorted';

import type { Book } from './Book';
import { occursAt, timesBetween } from './repeats';
import { dueAtOf, isActiveAt, isDisplaced, standsAlone } from './states';
import { DAYS_PER_PAGE, pageOf, type TaskLog } from './TaskLog';
import { dayOf, minuteOfDay, MINUTES_PER_DAY, MS_PER_DAY, timeOn } from './time';
import { toInstant } from './zone';

export interface Occurrence {
  task: Task;
  occurrenceAt: WallTime;
  /** Its moved time, or else its original one. */
  dueAt: WallTime;
  state: OccurrenceState | undefined;
}

export type Status =
  | 'upcoming'
  | 'snoozed'
  | 'overdue'
  | 'missed'
  | 'done'
  | 'skipped'
  /** A repeat's occurrence from before the task was made. */
  | 'inactive';

export const MISSED_AFTER_MS = MS_PER_DAY;

export const occurrenceOf = (
  task: Task,
  occurrenceAt: WallTime,
  state: OccurrenceState | undefined,
): Occurrence => ({ task, occurrenceAt, dueAt: state?.overrideAt ?? occurrenceAt, state });

export const refOf = ({ task, occurrenceAt }: Occurrence): OccurrenceRef => ({
  taskId: task.id,
  occurrenceAt,
});

export const titleOf = ({ task, state }: Occurrence): string => state?.overrideTitle ?? task.title;

export const isDone = ({ state }: Occurrence): boolean => state?.status === 'done';

/** When it rings: its snooze, else its moved time, else its original one. */
export const effectiveAt = ({ state, dueAt }: Occurrence, zone: Zone): Instant =>
  state?.snoozedUntil ?? toInstant(dueAt, zone);

export function statusOf(occurrence: Occurrence, now: Moment): Status {
  const { task, state, occurrenceAt } = occurrence;
  if (state?.status === 'done' || state?.status === 'skipped') return state.status;
  const lateBy = now.instant - effectiveAt(occurrence, now.zone);
  if (lateBy < 0) return state?.snoozedUntil ? 'snoozed' : 'upcoming';
  if (!isActiveAt(task, occurrenceAt) && !(state && isDisplaced(task, state))) return 'inactive';
  return lateBy > MISSED_AFTER_MS ? 'missed' : 'overdue';
}

export const isPastDue = (status: Status): boolean => status === 'overdue' || status === 'missed';

/** Undefined when the task is gone or no longer has that occurrence. */
export function findOccurrence(book: Book, ref: OccurrenceRef): Occurrence | undefined {
  const log = book.get(ref.taskId);
  if (!log) return undefined;
  const state = log.stateAt(ref.occurrenceAt);
  const exists = (state && standsAlone(state)) || occursAt(log.task, ref.occurrenceAt);
  return exists ? occurrenceOf(log.task, ref.occurrenceAt, state) : undefined;
}

const byCreation: Order<Task> = (a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id);

export const byDueTime: Order<Occurrence> = (a, b) =>
  a.dueAt - b.dueAt || byCreation(a.task, b.task) || a.occurrenceAt - b.occurrenceAt;

/** One list per day, each in time order. Moved ones are on their new day; skipped are left out. */
export function occurrencesByDay(
  logs: readonly TaskLog[],
  firstDay: Day,
  dayCount: number,
): Occurrence[][] {
  const days = Array.from({ length: dayCount }, (): Occurrence[] => []);
  const from = timeOn(firstDay);
  const to = timeOn(firstDay + dayCount);
  const offRule: Occurrence[] = [];

  // Ordering the tasks once by time of day leaves every day's list sorted.
  const present = logs
    .map((log) => ({
      log,
      minute: minuteOfDay(log.task.startAt),
      times: timesBetween(log.task, from, to),
    }))
    .filter(({ log, times }) => {
      collectOffRule(log, from, to, offRule);
      return times.length > 0;
    })
    .sort((a, b) => a.minute - b.minute || byCreation(a.log.task, b.log.task));

  for (const { log, minute, times } of present) {
    const { task } = log;
    const first = from + minute;
    let page: ReturnType<TaskLog['page']>;
    let pageEnd = -Infinity;
    for (let index = 0; index < times.length; index++) {
      const occurrenceAt = times[index] as WallTime;
      if (occurrenceAt >= pageEnd) {
        const number = pageOf(dayOf(occurrenceAt));
        page = log.page(number);
        pageEnd = timeOn((number + 1) * DAYS_PER_PAGE);
      }
      const state = page?.get(occurrenceAt);
      if (state && (state.status === 'skipped' || state.overrideAt !== null)) continue;
      const day = days[(occurrenceAt - first) / MINUTES_PER_DAY] as Occurrence[];
      day.push({ task, occurrenceAt, dueAt: occurrenceAt, state });
    }
  }
  for (const occurrence of offRule) {
    insertSorted(days[dayOf(occurrence.dueAt) - firstDay] as Occurrence[], occurrence, byDueTime);
  }
  return days;
}

/** The occurrences due in the window that the task's rule does not put there. */
function collectOffRule(log: TaskLog, from: WallTime, to: WallTime, found: Occurrence[]): void {
  if (!log.hasHistory) return;
  const { task } = log;
  for (let number = pageOf(dayOf(from)); number <= pageOf(dayOf(to - 1)); number++) {
    log.page(number)?.forEach((state) => {
      const dueAt = dueAtOf(state);
      if (dueAt < from || dueAt >= to || pageOf(dayOf(dueAt)) !== number) return;
      if (standsAlone(state) && (state.overrideAt !== null || !occursAt(task, dueAt))) {
        found.push(occurrenceOf(task, state.occurrenceAt, state));
      }
    });
  }
}
