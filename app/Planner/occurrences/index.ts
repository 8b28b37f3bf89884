import { ANY_TIME_MINUTE } from '@Constants/limits';
import type { OccurrenceRef, OccurrenceState, Task } from '@Types/records';
import type { Day, Instant, Moment, WallTime, Zone } from '@Types/time';
import { compareText, insertSorted, type Order } from '@Utils/sorted';

import { expand, type Expansion, isRepeating, occursAt } from '../recurrence';
import { chunkOf, type TaskHistory } from '../tasks/TaskHistory';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf, minuteOfDay, MINUTES_PER_DAY, MS_PER_DAY, timeOn } from '../time';
import { toInstant, toWall } from '../time/zone';
import { dueAtOf, isActiveAt, isRescheduled, outlivesRule } from './states';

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

/** One that was moved to an hour of its own is timed, whatever its task. */
export const isAnyTime = ({ task, dueAt }: Occurrence): boolean =>
  task.anyTime && minuteOfDay(dueAt) === ANY_TIME_MINUTE;

/** When it rings: its snooze, else its moved time, else its original one. */
export const effectiveAt = ({ state, dueAt }: Occurrence, zone: Zone): Instant =>
  state?.snoozedUntil ?? toInstant(dueAt, zone);

export function statusOf(occurrence: Occurrence, now: Moment): Status {
  const { task, state, occurrenceAt } = occurrence;
  if (state && state.status !== 'pending' && state.status !== 'snoozed') return state.status;
  const lateBy = now.instant - effectiveAt(occurrence, now.zone);
  if (lateBy < 0) return state?.snoozedUntil ? 'snoozed' : 'upcoming';
  if (!isActiveAt(task, occurrenceAt) && !(state && isRescheduled(task, state))) return 'inactive';
  return lateBy > MISSED_AFTER_MS ? 'missed' : 'overdue';
}

/** A miss that was cleared: it has left Today, and still counts. */
export const isCleared = ({ state }: Occurrence): boolean => state?.status === 'missed';

/** What the clock showed when it was ticked, wherever the phone is now. Null unless it is done. */
export function tickTimeOf({ state }: Occurrence, zone: Zone): WallTime | null {
  if (state?.status !== 'done' || state.completedAt === null) return null;
  return state.completedLocal ?? toWall(state.completedAt, zone);
}

/** Its due day, but the day of the tick for a one-off ticked before its day or over 24 h late. */
export function dayCounted(occurrence: Occurrence, zone: Zone): Day {
  const { task, dueAt } = occurrence;
  const tickedAt = isRepeating(task) ? null : tickTimeOf(occurrence, zone);
  const isOffItsDay =
    tickedAt !== null && (dayOf(tickedAt) < dayOf(dueAt) || tickedAt - dueAt > MINUTES_PER_DAY);
  return dayOf(isOffItsDay ? tickedAt : dueAt);
}

export const isPastDue = (status: Status): boolean => status === 'overdue' || status === 'missed';

/** Undefined when the task is gone or no longer has that occurrence. */
export function findOccurrence(taskIndex: TaskIndex, ref: OccurrenceRef): Occurrence | undefined {
  const history = taskIndex.get(ref.taskId);
  if (!history) return undefined;
  const state = history.stateAt(ref.occurrenceAt);
  const exists = (state && outlivesRule(state)) || occursAt(history.task, ref.occurrenceAt);
  return exists ? occurrenceOf(history.task, ref.occurrenceAt, state) : undefined;
}

const byCreation: Order<Task> = (a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id);

export const byDueTime: Order<Occurrence> = (a, b) =>
  a.dueAt - b.dueAt || byCreation(a.task, b.task) || a.occurrenceAt - b.occurrenceAt;

/** One task's occurrences in the window, at each of its times of day. */
interface Track {
  history: TaskHistory;
  window: Expansion;
}

const byTaskCreation: Order<Track> = (a, b) => byCreation(a.history.task, b.history.task);

/** Runs for every dot of the calendar, so it is plain loops that only add. */
function addMinute(tracks: Track[], minute: number, lists: Occurrence[][], firstDay: Day): void {
  for (let place = 0; place < tracks.length; place++) {
    const { history, window } = tracks[place] as Track;
    const { task, hasStates } = history;
    const { days, cycle, from, to } = window;
    const step = cycle * MINUTES_PER_DAY;
    for (let index = 0; index < days.length; index++) {
      const day = days[index] as Day;
      let at = day * MINUTES_PER_DAY + minute;
      let offset = day - firstDay;
      if (at < from) {
        at += step;
        offset += cycle;
      }
      for (; at < to; at += step, offset += cycle) {
        const state = hasStates ? history.stateAt(at) : undefined;
        if (state && (state.status === 'skipped' || state.overrideAt !== null)) continue;
        const list = lists[offset] as Occurrence[];
        list[list.length] = { task, occurrenceAt: at, dueAt: at, state };
      }
    }
  }
}

/** One list per day, each in time order. Moved ones are on their new day; skipped are left out. */
export function occurrencesByDay(
  histories: readonly TaskHistory[],
  firstDay: Day,
  dayCount: number,
): Occurrence[][] {
  const days = Array.from({ length: dayCount }, (): Occurrence[] => []);
  const from = timeOn(firstDay);
  const to = timeOn(firstDay + dayCount);
  const offRule: Occurrence[] = [];

  // Filling the days a minute at a time leaves every list sorted.
  const tracksAt = new Array<Track[]>(MINUTES_PER_DAY);
  histories.forEach((history) => {
    if (history.hasStates) collectOffRule(history, from, to, offRule);
    const window = expand(history.task, from, to);
    if (window.days.length === 0) return;
    const track = { history, window };
    const { minutes } = window;
    for (let index = 0; index < minutes.length; index++) {
      const tracks = tracksAt[minutes[index] as number];
      if (!tracks) tracksAt[minutes[index] as number] = [track];
      else tracks[tracks.length] = track;
    }
  });
  tracksAt.forEach((tracks, minute) =>
    addMinute(tracks.length > 1 ? tracks.sort(byTaskCreation) : tracks, minute, days, firstDay),
  );
  for (const occurrence of offRule) {
    insertSorted(days[dayOf(occurrence.dueAt) - firstDay] as Occurrence[], occurrence, byDueTime);
  }
  return days;
}

/** The occurrences due in the window that the task's rule does not put there. */
function collectOffRule(
  history: TaskHistory,
  from: WallTime,
  to: WallTime,
  found: Occurrence[],
): void {
  const { task } = history;
  for (let number = chunkOf(dayOf(from)); number <= chunkOf(dayOf(to - 1)); number++) {
    history.chunk(number)?.forEach((state) => {
      const dueAt = dueAtOf(state);
      if (dueAt < from || dueAt >= to || chunkOf(dayOf(dueAt)) !== number) return;
      if (outlivesRule(state) && (state.overrideAt !== null || !occursAt(task, dueAt))) {
        found.push(occurrenceOf(task, state.occurrenceAt, state));
      }
    });
  }
}
