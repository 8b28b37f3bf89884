import type { OccurrenceState, Task } from '@Types/records';
import type { Day, Instant, Moment, WallTime } from '@Types/time';

import { byDueTime, effectiveAt, type Occurrence, occurrenceOf } from './occurrences';
import { countAll, countBefore, nthTime } from './repeats';
import { isAnswered, isDisplaced, settlesOccurrence } from './states';
import { pageOf, type TaskLog } from './TaskLog';
import { dayOf, MS_PER_DAY } from './time';
import { toInstant, toWall } from './zone';

/** How many of the task's own times have passed. A clock change can make that one more or less. */
function countPassed(task: Task, now: Moment): number {
  const count = countBefore(task, now.wall + 1);
  const hasPassed = (index: number) => toInstant(nthTime(task, index), now.zone) <= now.instant;
  const { zone, instant } = now;
  if (zone.offsetAt(instant - MS_PER_DAY) === zone.offsetAt(instant)) return count;
  if (count > 0 && !hasPassed(count - 1)) return count - 1;
  return count < countAll(task) && hasPassed(count) ? count + 1 : count;
}

export const isOpenInPlace = (task: Task, state: OccurrenceState | undefined): boolean =>
  state === undefined || !(isAnswered(state) || isDisplaced(task, state));

export const displacedOf = ({ task, displaced }: TaskLog): Occurrence[] =>
  displaced.map((state) => occurrenceOf(task, state.occurrenceAt, state));

/** Up to `limit` unanswered occurrences at their own time, from number `index` by `step`. */
function openInPlace(log: TaskLog, index: number, step: 1 | -1, limit: number): Occurrence[] {
  const { task } = log;
  const found: Occurrence[] = [];
  for (
    const end = countAll(task);
    found.length < limit && index >= 0 && index < end;
    index += step
  ) {
    const occurrenceAt = nthTime(task, index);
    const state = log.stateAt(occurrenceAt);
    if (isOpenInPlace(task, state)) found.push(occurrenceOf(task, occurrenceAt, state));
  }
  return found;
}

/** The next `limit` occurrences that are still to ring, and every snooze besides. */
export function comingUp(log: TaskLog, now: Moment, limit: number): Occurrence[] {
  const inPlace = openInPlace(log, countPassed(log.task, now), 1, limit);
  if (log.displaced.length === 0) return inPlace;
  const ahead = displacedOf(log).filter((each) => effectiveAt(each, now.zone) > now.instant);
  const moved = ahead.filter(({ state }) => !state?.snoozedUntil);
  const snoozed = ahead.filter(({ state }) => state?.snoozedUntil);
  return [...inPlace, ...moved].sort(byDueTime).slice(0, limit).concat(snoozed);
}

/** A time before which the task cannot ring again, found without reading its history. */
export function silentUntil({ task, displaced }: TaskLog, now: Moment): Instant {
  if (displaced.length > 0) return now.instant;
  const passed = countPassed(task, now);
  return passed < countAll(task) ? toInstant(nthTime(task, passed), now.zone) : Infinity;
}

export interface Backlog {
  /** How many are overdue in all. */
  count: number;
  /** The latest of them, at least `limit` when there are that many, in no order. */
  latest: Occurrence[];
}

/** A task's overdue occurrences. Counting them reads no history from before the present page. */
export function backlogOf(log: TaskLog, now: Moment, limit: number): Backlog {
  const { task } = log;
  const passed = countPassed(task, now);
  const inactive = task.repeat === 'none' ? 0 : countBefore(task, task.activeFrom);
  let inPlace = 0;
  if (passed > inactive) {
    const settledAhead =
      passed === countAll(task) || log.settledCount === 0
        ? 0
        : log.statesFrom(nthTime(task, passed)).filter((state) => settlesOccurrence(task, state))
            .length;
    inPlace = passed - inactive - (log.settledCount - settledAhead);
  }
  const displaced = displacedOf(log).filter((each) => effectiveAt(each, now.zone) <= now.instant);
  const latest = openInPlace(log, passed - 1, -1, Math.min(limit, inPlace));
  return { count: inPlace + displaced.length, latest: latest.concat(displaced) };
}

/** The occurrences whose Done was ticked on these days, with the time of the tick. */
export function tickedBetween(
  log: TaskLog,
  firstDay: Day,
  lastDay: Day,
  now: Moment,
): { occurrence: Occurrence; tickedAt: WallTime }[] {
  const ticks: { occurrence: Occurrence; tickedAt: WallTime }[] = [];
  if (!log.hasHistory) return ticks;
  for (let number = pageOf(firstDay - 1); number <= pageOf(lastDay + 1); number++) {
    log.page(number)?.forEach((state) => {
      if (state.status !== 'done' || state.completedAt === null) return;
      const utcDay = Math.floor(state.completedAt / MS_PER_DAY);
      if (utcDay < firstDay - 1 || utcDay > lastDay + 1 || pageOf(utcDay) !== number) return;
      const tickedAt = toWall(state.completedAt, now.zone);
      if (dayOf(tickedAt) < firstDay || dayOf(tickedAt) > lastDay) return;
      ticks.push({ occurrence: occurrenceOf(log.task, state.occurrenceAt, state), tickedAt });
    });
  }
  return ticks;
}
