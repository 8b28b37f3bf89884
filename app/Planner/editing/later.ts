// Putting an occurrence off: the choices in "Later", and clearing what is overdue.
import { ANY_TIME_MINUTE } from '@Constants/limits';
import type { Change } from '@Types/records';
import type { Instant, Moment, WallTime } from '@Types/time';

import { isAnyTime, type Occurrence, occurrencesByDay, statusOf, titleOf } from '../occurrences';
import { overdueOf } from '../occurrences/open';
import { dismissedState } from '../occurrences/statusChanges';
import { isRepeating } from '../recurrence';
import { mergeChanges } from '../tasks/changes';
import { draftFields } from '../tasks/drafts';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf, minuteOfDay, MS_PER_MINUTE, nextFullHour, timeOn } from '../time';
import { toInstant } from '../time/zone';
import { editOneOff, editThisOccurrence } from './singleEdits';

const SNOOZES = [5, 15, 30, 60];
const EVENING_HOURS = [18, 20, 21];
/** "This evening" is worth offering only when it is this far off. */
const EVENING_LEAD_MINUTES = 30;

export interface LaterChoices {
  snoozes: { minutes: number; until: Instant }[];
  moves: { name: 'evening' | 'tomorrow' | 'nextWeek'; dueAt: WallTime }[];
  /** A miss is cleared, and still counts. Anything else is skipped. */
  dismissal: 'skip' | 'clear';
}

/** A snooze counts from now, or from the due time if that is still to come. */
export const snoozeEnd = ({ dueAt }: Occurrence, minutes: number, now: Moment): Instant =>
  Math.max(now.instant, toInstant(dueAt, now.zone)) + minutes * MS_PER_MINUTE;

/** Every choice is later than both now and the occurrence's time. */
export function laterChoices(occurrence: Occurrence, now: Moment): LaterChoices {
  const { dueAt } = occurrence;
  const minute = minuteOfDay(dueAt);
  // An any-time task can be given an hour on its own day.
  const earliest = isAnyTime(occurrence) ? timeOn(dayOf(dueAt)) : dueAt;
  const evening = EVENING_HOURS.map((hour) => timeOn(now.day, hour * 60)).find(
    (time) => time >= Math.max(now.wall, earliest) + EVENING_LEAD_MINUTES,
  );
  const moves: LaterChoices['moves'] = [];
  if (evening !== undefined) moves.push({ name: 'evening', dueAt: evening });
  if (dayOf(dueAt) <= now.day) moves.push({ name: 'tomorrow', dueAt: timeOn(now.day + 1, minute) });
  moves.push({ name: 'nextWeek', dueAt: timeOn(Math.max(now.day, dayOf(dueAt)) + 7, minute) });
  const lengths = isAnyTime(occurrence) ? [] : SNOOZES;
  return {
    snoozes: lengths.map((minutes) => ({ minutes, until: snoozeEnd(occurrence, minutes, now) })),
    moves,
    dismissal: statusOf(occurrence, now) === 'missed' ? 'clear' : 'skip',
  };
}

/** Whether another occurrence of the series is due at that time, so that a move there makes two. */
export const isTaken = (taskIndex: TaskIndex, { task }: Occurrence, dueAt: WallTime): boolean =>
  occurrencesByDay(taskIndex.series(task.seriesId), dayOf(dueAt), 1)
    .flat()
    .some((other) => other.dueAt === dueAt);

export function moveTo(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  startAt: WallTime,
  now: Moment,
): Change {
  const { task } = occurrence;
  const anyTime = task.anyTime && minuteOfDay(startAt) === ANY_TIME_MINUTE;
  if (!anyTime && toInstant(startAt, now.zone) <= now.instant) {
    throw new Error('That time has passed. Choose a later one.');
  }
  const draft = { ...draftFields(task), title: titleOf(occurrence), startAt, anyTime };
  const edit = isRepeating(task) ? editThisOccurrence : editOneOff;
  return edit(taskIndex, occurrence, draft, now).change;
}

/** Clears the misses of these series, and skips what is overdue and not yet missed. */
export function clearSeries(
  taskIndex: TaskIndex,
  seriesIds: Iterable<string>,
  now: Moment,
  isKept: (occurrence: Occurrence) => boolean = () => false,
): Change {
  const overdue = [...new Set(seriesIds)].flatMap((id) => overdueOf(taskIndex, id, now, Infinity));
  return {
    states: overdue.filter((each) => !isKept(each)).map((each) => dismissedState(each, now)),
  };
}

/** Each keeps its time of day, unless that has passed: then it is the next full hour. */
export function moveOneOffs(
  taskIndex: TaskIndex,
  oneOffs: readonly Occurrence[],
  to: 'today' | 'tomorrow',
  now: Moment,
): Change {
  const soonest = Math.max(
    Math.min(nextFullHour(now.wall), timeOn(now.day, ANY_TIME_MINUTE)),
    now.wall + 1,
  );
  return mergeChanges(
    oneOffs.map((each) => {
      const time = timeOn(now.day + (to === 'today' ? 0 : 1), minuteOfDay(each.dueAt));
      const isFree = isAnyTime(each) || toInstant(time, now.zone) > now.instant;
      return moveTo(taskIndex, each, isFree ? time : soonest, now);
    }),
  );
}
