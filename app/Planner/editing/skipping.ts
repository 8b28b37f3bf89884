// "Skip until…": skips each occurrence up to a day, and notes the days on the task to show them.
import { SKIP_LIMIT_DAYS } from '@Constants/limits';
import type { Change } from '@Types/records';
import type { Day, Moment, WallTime } from '@Types/time';

import { type Occurrence, occurrencesByDay, statusOf } from '../occurrences';
import { dueAtOf, isAnswered, isSkipping } from '../occurrences/states';
import { openState, skippedState, writeState } from '../occurrences/statusChanges';
import { timesBetween } from '../recurrence';
import { mergeChanges } from '../tasks/changes';
import { PendingChange } from '../tasks/PendingChange';
import type { TaskHistory } from '../tasks/TaskHistory';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf, timeOn } from '../time';

/** The last day that the series is being skipped, or null once that has passed. */
export function skippingUntil(taskIndex: TaskIndex, seriesId: string, now: Moment): Day | null {
  const days = taskIndex.series(seriesId).map(({ task }) => task.skipUntil ?? -Infinity);
  return Math.max(...days) >= now.day ? Math.max(...days) : null;
}

const marked = (
  parts: readonly TaskHistory[],
  skipFrom: WallTime | null,
  skipUntil: Day | null,
) => ({
  tasks: parts.map(({ task }) => ({ ...task, skipFrom, skipUntil })),
});

/** Skips what is still open on the days that the parts are marked with. A miss stays a miss. */
export function skipAgain(parts: readonly TaskHistory[], now: Moment): Change {
  const states = parts.flatMap((part) => {
    const { skipFrom, skipUntil } = part.task;
    if (skipFrom === null || skipUntil === null || skipUntil < now.day) return [];
    const first = Math.max(dayOf(skipFrom), now.day - 1);
    return occurrencesByDay([part], first, skipUntil - first + 1)
      .flat()
      .filter((each) => each.dueAt >= skipFrom && !isAnswered(each.state))
      .filter((each) => statusOf(each, now) !== 'missed')
      .map(skippedState);
  });
  return { states };
}

function unskipped(parts: readonly TaskHistory[], now: Moment): Change {
  const states = parts.flatMap((part) =>
    part
      .statesFrom()
      .filter(
        (state) =>
          state.status === 'skipped' &&
          dueAtOf(state) > now.wall &&
          isSkipping(part.task, dueAtOf(state)),
      ),
  );
  return mergeChanges([marked(parts, null, null), ...states.map(openState).map(writeState)]);
}

/** Brings back the skipped occurrences that are still to come. */
export const stopSkipping = (taskIndex: TaskIndex, { task }: Occurrence, now: Moment): Change =>
  unskipped(taskIndex.series(task.seriesId), now);

/**
 * From `chosenFirstDay`, or else this occurrence, to the end of `day`. A series has one break: while
 * there is one, this changes it.
 */
export function skipUntil(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  day: Day,
  now: Moment,
  chosenFirstDay?: Day,
): Change {
  const { seriesId, skipFrom } = occurrence.task;
  const isUnderWay = skippingUntil(taskIndex, seriesId, now) !== null && skipFrom !== null;
  const midnight = timeOn(dayOf(occurrence.dueAt));
  // From a day's first occurrence the whole day is skipped, even if its time changes later.
  const isFirstOfDay = timesBetween(occurrence.task, midnight, occurrence.dueAt).length === 0;
  const from =
    chosenFirstDay !== undefined
      ? timeOn(chosenFirstDay)
      : Math.min(isFirstOfDay ? midnight : occurrence.dueAt, isUnderWay ? skipFrom : Infinity);
  const firstDay = Math.max(dayOf(from), now.day);
  if (day < firstDay) throw new Error('Choose a day on or after the first one to skip');
  if (day - firstDay > SKIP_LIMIT_DAYS) {
    throw new Error(
      'A task can be skipped for up to a year. To stop for longer, give it an end date.',
    );
  }
  const series = new PendingChange(taskIndex, seriesId, now);
  series.add(unskipped(series.parts, now));
  series.add(marked(series.parts, from, day));
  series.add(skipAgain(series.parts, now));
  return series.net();
}
