import type { Change, OccurrenceState, Task } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { outlivesRule } from '../occurrences/states';
import { endedBefore, isSameSchedule } from '../recurrence';
import type { TaskHistory } from '../tasks/TaskHistory';

export const deleted = (task: Task, now: Moment): Task => ({ ...task, deletedAt: now.instant });

/** Whether the part has no occurrence before `cut`, not even a Done that outlived its day. */
export const liesAfter = (history: TaskHistory, cut: WallTime): boolean =>
  history.task.startAt >= cut &&
  !history.statesFrom().some((state) => state.occurrenceAt < cut && outlivesRule(state));

/** Leaves the part nothing from `cut` on but its `kept` states. With nothing at all, it goes. */
export function endPart(
  history: TaskHistory,
  cut: WallTime,
  kept: readonly OccurrenceState[],
  now: Moment,
): Change {
  const { task } = history;
  if (kept.length === 0 && liesAfter(history, cut)) return { tasks: [deleted(task, now)] };
  const keptTimes = new Set(kept.map((state) => state.occurrenceAt));
  const clearedStates = history.statesFrom(cut).filter((each) => !keptTimes.has(each.occurrenceAt));
  const ended = { ...task, ...endedBefore(task, cut), updatedAt: now.instant };
  return { tasks: isSameSchedule(ended, task) ? [] : [ended], clearedStates };
}
