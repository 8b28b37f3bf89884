import type { OccurrenceState, Task } from '@Types/records';
import type { Day, Moment, WallTime } from '@Types/time';

import { countAll, countBefore, isRepeating, nthTime, timesBetween } from '../recurrence';
import { chunkOf, type TaskHistory } from '../tasks/TaskHistory';
import type { TaskIndex } from '../tasks/TaskIndex';
import { CLOCK_CHANGE_MINUTES, dayOf, MS_PER_DAY } from '../time';
import {
  byDueTime,
  effectiveAt,
  isPastDue,
  type Occurrence,
  occurrenceOf,
  statusOf,
  tickTimeOf,
} from './index';
import { isAnswered, isRescheduled, settlesOccurrence } from './states';

export const isOpenInPlace = (task: Task, state: OccurrenceState | undefined): boolean =>
  state === undefined || !(isAnswered(state) || isRescheduled(task, state));

export const rescheduledOf = ({ task, summary }: TaskHistory): Occurrence[] =>
  summary.rescheduled
    .filter((state) => !isAnswered(state))
    .map((state) => occurrenceOf(task, state.occurrenceAt, state));

/** Up to `limit` unanswered occurrences at their own time, from number `index` by `step`. */
function openInPlace(
  history: TaskHistory,
  index: number,
  step: 1 | -1,
  limit: number,
): Occurrence[] {
  const { task } = history;
  const found: Occurrence[] = [];
  for (
    const end = countAll(task);
    found.length < limit && index >= 0 && index < end;
    index += step
  ) {
    const occurrenceAt = nthTime(task, index);
    const state = history.stateAt(occurrenceAt);
    if (isOpenInPlace(task, state)) found.push(occurrenceOf(task, occurrenceAt, state));
  }
  return found;
}

/**
 * Divides a task at the present. Its first `passed` occurrences are over, and those from number
 * `ahead` on are to come. Whether one of the `undecided` is over depends on its exact instant: it
 * was rescheduled, or is so near a clock change that wall-clock order cannot be trusted.
 */
function divideAtNow(history: TaskHistory, { wall, instant, zone }: Moment) {
  const { task } = history;
  const isSteady = zone.offsetAt(instant - MS_PER_DAY) === zone.offsetAt(instant);
  const margin = isSteady ? 0 : CLOCK_CHANGE_MINUTES;
  const [from, to] = [wall + 1 - margin, wall + 1 + margin];
  const undecided = rescheduledOf(history);
  for (const time of isSteady ? [] : timesBetween(task, from, to)) {
    const state = history.stateAt(time);
    if (isOpenInPlace(task, state)) undecided.push(occurrenceOf(task, time, state));
  }
  return { passed: countBefore(task, from), ahead: countBefore(task, to), undecided };
}

/** The next `limit` occurrences that are still to ring, and every snooze besides. */
export function comingUp(history: TaskHistory, now: Moment, limit: number): Occurrence[] {
  const { ahead, undecided } = divideAtNow(history, now);
  const inPlace = openInPlace(history, ahead, 1, limit);
  if (undecided.length === 0) return inPlace;
  const toRing = undecided.filter((each) => effectiveAt(each, now.zone) > now.instant);
  return [...inPlace, ...toRing.filter(({ state }) => !state?.snoozedUntil)]
    .sort(
      (a, b) =>
        effectiveAt(a, now.zone) - effectiveAt(b, now.zone) || a.occurrenceAt - b.occurrenceAt,
    )
    .slice(0, limit)
    .concat(toRing.filter(({ state }) => state?.snoozedUntil));
}

export interface Backlog {
  /** How many are overdue in all. */
  count: number;
  /** The latest of them, at least `limit` when there are that many, in no order. */
  latest: Occurrence[];
}

/** A task's overdue occurrences. Counting them reads no history from before the present chunk. */
export function backlogOf(history: TaskHistory, now: Moment, limit: number): Backlog {
  const { task } = history;
  const { settledCount } = history.summary;
  const { passed, undecided } = divideAtNow(history, now);
  const inactive = isRepeating(task) ? countBefore(task, task.activeFrom) : 0;
  let inPlace = 0;
  if (passed > inactive) {
    const later =
      passed === countAll(task) || settledCount === 0
        ? []
        : history.statesFrom(nthTime(task, passed));
    const settledLater = later.filter((state) => settlesOccurrence(task, state)).length;
    inPlace = passed - inactive - (settledCount - settledLater);
  }
  const others = undecided.filter((each) => isPastDue(statusOf(each, now)));
  const latest = openInPlace(history, passed - 1, -1, Math.min(limit, inPlace));
  return { count: inPlace + others.length, latest: latest.concat(others) };
}

/** Up to `limit` of a series' overdue occurrences, latest first. */
export function overdueOf(
  taskIndex: TaskIndex,
  seriesId: string,
  now: Moment,
  limit: number,
): Occurrence[] {
  return taskIndex
    .series(seriesId)
    .flatMap((history) => backlogOf(history, now, limit).latest)
    .sort((a, b) => byDueTime(b, a))
    .slice(0, limit);
}

/** The occurrences whose Done was ticked on these days, with the time of the tick. */
export function tickedBetween(
  history: TaskHistory,
  firstDay: Day,
  lastDay: Day,
  now: Moment,
): { occurrence: Occurrence; tickedAt: WallTime }[] {
  const ticks: { occurrence: Occurrence; tickedAt: WallTime }[] = [];
  if (!history.hasStates) return ticks;
  for (let number = chunkOf(firstDay - 1); number <= chunkOf(lastDay + 1); number++) {
    history.chunk(number)?.forEach((state) => {
      if (state.status !== 'done' || state.completedAt === null) return;
      const utcDay = Math.floor(state.completedAt / MS_PER_DAY);
      if (utcDay < firstDay - 1 || utcDay > lastDay + 1 || chunkOf(utcDay) !== number) return;
      const occurrence = occurrenceOf(history.task, state.occurrenceAt, state);
      const tickedAt = tickTimeOf(occurrence, now.zone) as WallTime;
      if (dayOf(tickedAt) >= firstDay && dayOf(tickedAt) <= lastDay)
        ticks.push({ occurrence, tickedAt });
    });
  }
  return ticks;
}
