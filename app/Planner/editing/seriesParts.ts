// The steps that "all future occurrences" is made of. Each takes the parts of one series.
import type { Change, OccurrenceState, Task } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { blankState, dueAtOf, outlivesRule } from '../occurrences/states';
import { endedBefore, isSameSchedule } from '../recurrence';
import type { TaskHistory } from '../tasks/TaskHistory';
import { dayOf } from '../time';

export const deleted = (task: Task, now: Moment): Task => ({ ...task, deletedAt: now.instant });

/** The same state under another task or original time. */
export function refiled(state: OccurrenceState, taskId: string, at: WallTime): OccurrenceState {
  const { id } = blankState({ taskId, occurrenceAt: at });
  return { ...state, id, taskId, occurrenceAt: at };
}

/** A Done, or whatever lies on a day that has passed. No change of schedule may remove it. */
export const isHistory = (state: OccurrenceState, now: Moment): boolean =>
  outlivesRule(state) && (state.status === 'done' || dayOf(dueAtOf(state)) < now.day);

/** Whether the part has no occurrence before `cut`, not even a Done that outlived its day. */
export const liesAfter = (history: TaskHistory, cut: WallTime): boolean =>
  history.task.startAt >= cut &&
  !history.statesFrom().some((state) => state.occurrenceAt < cut && outlivesRule(state));

/** Leaves the part nothing from `cut` on but the states that are kept. With nothing at all, it goes. */
export function endPart(
  history: TaskHistory,
  cut: WallTime,
  isKept: (state: OccurrenceState) => boolean,
  now: Moment,
): Change {
  const { task } = history;
  const states = history.statesFrom(cut);
  if (!states.some(isKept) && liesAfter(history, cut)) return { tasks: [deleted(task, now)] };
  const ended = { ...task, ...endedBefore(task, cut), updatedAt: now.instant };
  return {
    tasks: isSameSchedule(ended, task) ? [] : [ended],
    clearedStates: states.filter((state) => !isKept(state)),
  };
}
