import type { Day, Moment } from '@Types/time';

import {
  dayCounted,
  MISSED_AFTER_MS,
  type Occurrence,
  occurrencesByDay,
  statusOf,
} from '../occurrences';
import { backlogOf, tickedBetween } from '../occurrences/open';
import { isRepeating } from '../recurrence';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf } from '../time';
import { momentAt } from '../time/zone';

/** The occurrences that count on one day, and those due on it that are still open. */
export interface DayOutcomes {
  day: Day;
  done: Occurrence[];
  missed: Occurrence[];
  open: Occurrence[];
}

/** Reads only the history near these days. */
export function outcomesByDay(
  taskIndex: TaskIndex,
  firstDay: Day,
  lastDay: Day,
  now: Moment,
): DayOutcomes[] {
  const histories = taskIndex.near(firstDay, lastDay);
  const days = occurrencesByDay(histories, firstDay, lastDay - firstDay + 1).map((due, index) => {
    const outcomes: DayOutcomes = { day: firstDay + index, done: [], missed: [], open: [] };
    for (const occurrence of due) {
      const status = statusOf(occurrence, now);
      if (status === 'done') {
        if (dayCounted(occurrence, now.zone) === outcomes.day) outcomes.done.push(occurrence);
      } else if (status === 'missed') outcomes.missed.push(occurrence);
      else if (status !== 'inactive') outcomes.open.push(occurrence);
    }
    return outcomes;
  });
  for (const history of histories) {
    if (isRepeating(history.task)) continue;
    for (const { occurrence, tickedAt } of tickedBetween(history, firstDay, lastDay, now)) {
      const tickDay = dayOf(tickedAt);
      if (tickDay !== dayOf(occurrence.dueAt) && dayCounted(occurrence, now.zone) === tickDay) {
        days[tickDay - firstDay]?.done.push(occurrence);
      }
    }
  }
  return days;
}

/**
 * Days in a row with a Done and no miss. A day with neither, whose tasks can still be done in time,
 * is passed over. `recent` ends today, and older days are read only while the streak lasts.
 */
export function streakOf(taskIndex: TaskIndex, recent: DayOutcomes[], now: Moment): number {
  let streak = 0;
  for (let days = recent; ;) {
    let earliest = now.day;
    for (const { day, done, missed, open } of [...days].reverse()) {
      const isUndecided = day === now.day || open.length > 0;
      if (missed.length > 0 || (done.length === 0 && !isUndecided)) return streak;
      if (done.length > 0) streak += 1;
      earliest = day;
    }
    days = outcomesByDay(taskIndex, earliest - streak - 1, earliest - 1, now);
  }
}

/** Whether anything has ever been done or missed. */
export function hasEverHadOutcome(taskIndex: TaskIndex, now: Moment): boolean {
  // What was already overdue a day ago, and still is, has been missed.
  const dayAgo = momentAt(now.instant - MISSED_AFTER_MS - 1, now.zone);
  const hasMiss = taskIndex.unfinished().some((each) => backlogOf(each, dayAgo, 0).count > 0);
  return (
    hasMiss ||
    taskIndex
      .all()
      .some((history) =>
        history.statesFrom().some(({ status }) => status === 'done' || status === 'missed'),
      )
  );
}
