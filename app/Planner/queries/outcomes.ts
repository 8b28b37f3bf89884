import type { Day, Moment } from '@Types/time';

import { MISSED_AFTER_MS, type Occurrence, occurrencesByDay, statusOf } from '../occurrences';
import { backlogOf, tickedBetween } from '../occurrences/open';
import { isRepeating } from '../recurrence';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf } from '../time';
import { momentAt, toInstant, toWall } from '../time/zone';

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
    !isRepeating(task) && completedAt - toInstant(dueAt, now.zone) > MISSED_AFTER_MS;
  return isLongOverdue ? tickDay : dueDay;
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
        if (dayCounted(occurrence, now) === outcomes.day) outcomes.done.push(occurrence);
      } else if (status === 'missed') outcomes.missed.push(occurrence);
      else if (status !== 'inactive') outcomes.open.push(occurrence);
    }
    return outcomes;
  });
  for (const history of histories) {
    for (const { occurrence, tickedAt } of tickedBetween(history, firstDay, lastDay, now)) {
      const tickDay = dayOf(tickedAt);
      if (tickDay !== dayOf(occurrence.dueAt) && dayCounted(occurrence, now) === tickDay) {
        days[tickDay - firstDay]?.done.push(occurrence);
      }
    }
  }
  return days;
}

/** Whether anything has ever been done or missed. */
export function hasEverHadOutcome(taskIndex: TaskIndex, now: Moment): boolean {
  // What was already overdue a day ago, and still is, has been missed.
  const dayAgo = momentAt(now.instant - MISSED_AFTER_MS - 1, now.zone);
  const hasMiss = taskIndex.unfinished().some((each) => backlogOf(each, dayAgo, 0).count > 0);
  return (
    hasMiss ||
    taskIndex.all().some((history) => history.statesFrom().some((s) => s.status === 'done'))
  );
}
