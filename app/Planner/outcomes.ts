import type { Day, Moment } from '@Types/time';

import type { Book } from './Book';
import { MISSED_AFTER_MS, type Occurrence, occurrencesByDay, statusOf } from './occurrences';
import { backlogOf, tickedBetween } from './openOccurrences';
import { dayOf } from './time';
import { toInstant, toWall } from './zone';

/** The occurrences that count on one day, and those due on it that are still open. */
export interface DayOutcomes {
  day: Day;
  done: Occurrence[];
  missed: Occurrence[];
  open: Occurrence[];
}

/** A Done counts on its due day, unless ticked before that day or, for a one-off, over 24 h late. */
function dayCounted({ task, state, dueAt }: Occurrence, now: Moment): Day {
  const dueDay = dayOf(dueAt);
  const completedAt = state?.completedAt ?? null;
  if (completedAt === null) return dueDay;
  const tickDay = dayOf(toWall(completedAt, now.zone));
  if (tickDay <= dueDay) return tickDay;
  const isLongOverdue =
    task.repeat === 'none' && completedAt - toInstant(dueAt, now.zone) > MISSED_AFTER_MS;
  return isLongOverdue ? tickDay : dueDay;
}

/** Reads only the history near these days. */
export function outcomesByDay(book: Book, firstDay: Day, lastDay: Day, now: Moment): DayOutcomes[] {
  const logs = book.near(firstDay, lastDay);
  const days = occurrencesByDay(logs, firstDay, lastDay - firstDay + 1).map((due, index) => {
    const outcomes: DayOutcomes = { day: firstDay + index, done: [], missed: [], open: [] };
    for (const occurrence of due) {
      const status = statusOf(occurrence, now);
      if (status === 'done') {
        if (dayCounted(occurrence, now) === outcomes.day) outcomes.done.push(occurrence);
      } else if (status === 'missed') outcomes.missed.push(occurrence);
      else if (status !== 'inactive') outcomes.open.push(occurrence);
    }
    return outcomes;
  });
  for (const log of logs) {
    for (const { occurrence, tickedAt } of tickedBetween(log, firstDay, lastDay, now)) {
      const tickDay = dayOf(tickedAt);
      if (tickDay !== dayOf(occurrence.dueAt) && dayCounted(occurrence, now) === tickDay) {
        days[tickDay - firstDay]?.done.push(occurrence);
      }
    }
  }
  return days;
}

/** Whether anything has ever been done or missed. */
export function hasEverHadOutcome(book: Book, now: Moment): boolean {
  // Three overdue occurrences of one task span more than a day.
  const hasMiss = book
    .unfinished()
    .some((log) => backlogOf(log, now, 3).latest.some((each) => statusOf(each, now) === 'missed'));
  return hasMiss || book.all().some((log) => log.statesFrom().some((s) => s.status === 'done'));
}
