// How one series has gone. `parts` are its tasks' histories, from `TaskIndex.series`.
import type { Day, Moment, WallTime, Zone } from '@Types/time';

import {
  byDueTime,
  dayCounted,
  effectiveAt,
  isDone,
  MISSED_AFTER_MS,
  type Occurrence,
  occurrenceOf,
  statusOf,
  tickTimeOf,
} from '../occurrences';
import { backlogOf, comingUp } from '../occurrences/open';
import { outlivesRule } from '../occurrences/states';
import { countBefore, isRepeating, nthTime } from '../recurrence';
import { chunkOf, type TaskHistory } from '../tasks/TaskHistory';
import { CLOCK_CHANGE_MINUTES, dayOf } from '../time';
import { toInstant, toWall } from '../time/zone';
import type { Tally } from './analytics';

type Parts = readonly TaskHistory[];

/** The day that a Done counts on, unless it was ticked before then. */
export function dayDone(occurrence: Occurrence, zone: Zone): Day {
  return Math.min(dayCounted(occurrence, zone), dayOf(tickTimeOf(occurrence, zone) ?? Infinity));
}

/** Reads history backwards, only as far as the latest Done. */
export function lastDoneOf(parts: Parts, zone: Zone): Occurrence | undefined {
  let last: Occurrence | undefined;
  let lastDay = -Infinity;
  for (const part of [...parts].reverse()) {
    for (const number of part.chunkNumbers.sort((a, b) => b - a)) {
      // A tick is filed under its UTC day, which can be a day off the local one.
      if (number < chunkOf(lastDay - 1)) break;
      part.chunk(number)?.forEach((state) => {
        const each = occurrenceOf(part.task, state.occurrenceAt, state);
        if (!isDone(each)) return;
        const day = dayDone(each, zone);
        if (day < lastDay || (day === lastDay && last && each.dueAt < last.dueAt)) return;
        last = each;
        lastDay = day;
      });
    }
  }
  return last;
}

/** The next occurrence to ring, or with none to come, the latest that is overdue. */
export function nextOpenOf(parts: Parts, now: Moment): Occurrence | undefined {
  const [next] = parts
    .flatMap((part) => comingUp(part, now, 1))
    .sort((a, b) => effectiveAt(a, now.zone) - effectiveAt(b, now.zone));
  return (
    next ??
    parts
      .flatMap((part) => backlogOf(part, now, 1).latest)
      .sort(byDueTime)
      .at(-1)
  );
}

export interface SeriesRecord extends Tally {
  /** Occurrences done in a row, whatever days lie between. Only a miss ends it. */
  run: number;
  bestRun: number;
}

/** One Done, or any number of misses in a row. */
type Outcome = Tally & { dueAt: WallTime };

/** How many of the rule's occurrences fell due long enough ago to be missed. */
function countLongPast({ task }: TaskHistory, now: Moment): number {
  const limit = now.instant - MISSED_AFTER_MS;
  let count = countBefore(task, toWall(limit, now.zone) + CLOCK_CHANGE_MINUTES);
  while (count > 0 && toInstant(nthTime(task, count - 1), now.zone) >= limit) count -= 1;
  return count;
}

/** Untouched occurrences are counted, not listed, so the work follows what is stored. */
function outcomesOf(part: TaskHistory, now: Moment): Outcome[] {
  const { task } = part;
  const outcomes: Outcome[] = [];
  const longPast = countLongPast(part, now);
  let next = isRepeating(task) ? countBefore(task, task.activeFrom) : 0;
  const missUpTo = (index: number) => {
    const missed = Math.min(index, longPast) - next;
    if (missed > 0) outcomes.push({ dueAt: nthTime(task, next), done: 0, missed });
  };
  for (const state of part.statesFrom().sort((a, b) => a.occurrenceAt - b.occurrenceAt)) {
    const before = countBefore(task, state.occurrenceAt);
    const after = countBefore(task, state.occurrenceAt + 1);
    missUpTo(before);
    next = Math.max(next, after);
    if (after === before && !outlivesRule(state)) continue;
    const occurrence = occurrenceOf(task, state.occurrenceAt, state);
    const status = statusOf(occurrence, now);
    if (status === 'done') outcomes.push({ dueAt: occurrence.dueAt, done: 1, missed: 0 });
    if (status === 'missed') outcomes.push({ dueAt: occurrence.dueAt, done: 0, missed: 1 });
  }
  missUpTo(Infinity);
  return outcomes;
}

export function seriesRecord(parts: Parts, now: Moment): SeriesRecord {
  const record = { done: 0, missed: 0, run: 0, bestRun: 0 };
  const outcomes = parts.flatMap((part) => outcomesOf(part, now));
  for (const { done, missed } of outcomes.sort((a, b) => a.dueAt - b.dueAt)) {
    record.done += done;
    record.missed += missed;
    record.run = missed > 0 ? 0 : record.run + done;
    record.bestRun = Math.max(record.bestRun, record.run);
  }
  return record;
}
