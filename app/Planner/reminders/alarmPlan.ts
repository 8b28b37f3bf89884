import { ALARMS_PER_TASK } from '@Constants/limits';
import { SET_BACK_MS } from '@Constants/ringing';
import type { AlarmPlan } from '@Types/alarms';
import type { Moment, WallTime } from '@Types/time';

import { effectiveAt, occurrenceOf } from '../occurrences';
import { comingUp, isOpenInPlace, rescheduledOf } from '../occurrences/open';
import { isActiveAt } from '../occurrences/states';
import { nextTime, timesBetween } from '../recurrence';
import type { TaskHistory } from '../tasks/TaskHistory';
import { toInstant } from '../time/zone';
import { type PlanWindow, planWindow } from './planWindow';
import { groupOf, ringsOf } from './rings';

/** A flight west can bring back a time from before the task was added, which its plan left out. */
export const planVersion = ({ task, summary }: TaskHistory, now: Moment, window: PlanWindow) =>
  `${summary.revision}:${summary.changedAt}:${window.id}:${now.wall < task.activeFrom}`;

/** The task's times in the window, and where they stop. A span reaches its next times, however far. */
function timesIn(history: TaskHistory, now: Moment, { spans }: PlanWindow) {
  const { task } = history;
  const longestLead = task.earlyAlerts.at(-1) ?? 0;
  let times: WallTime[] = [];
  let end: WallTime = -Infinity;
  for (const { from, to } of spans) {
    const start = Math.max(end, from);
    end = Math.max(end, to + longestLead, (nextTime(task, from) ?? from) + 1);
    const holdsNow = now.wall >= from && now.wall < to;
    for (const next of holdsNow ? comingUp(history, now, ALARMS_PER_TASK) : []) {
      if (next.dueAt === next.occurrenceAt) end = Math.max(end, next.occurrenceAt + 1);
    }
    times = times.concat(timesBetween(task, start, end));
  }
  return { times, end };
}

/** Null when the task has nothing to ring or to keep on show. */
export function alarmPlanOf(
  history: TaskHistory,
  now: Moment,
  window = planWindow([now.day]),
): AlarmPlan | null {
  const { task, summary } = history;
  const { from } = window;
  const { times, end } = timesIn(history, now, window);

  const states = new Map(history.statesFrom(from).map((state) => [state.occurrenceAt, state]));
  const since = toInstant(from, now.zone);
  const exceptions = rescheduledOf(history).filter((each) => effectiveAt(each, now.zone) >= since);
  const regular = times.filter((time) => {
    const state = states.get(time);
    if (time <= now.wall && !isActiveAt(task, time)) return false;
    if (state === undefined) return true;
    if (!isOpenInPlace(task, state)) return false;
    if (state.overrideTitle !== null) exceptions.push(occurrenceOf(task, time, state));
    return state.overrideTitle === null;
  });
  const groups = exceptions.flatMap(ringsOf).map((ring) => groupOf(ring));
  if (regular[0] !== undefined) {
    const rings = ringsOf(occurrenceOf(task, regular[0], undefined));
    groups.push(...rings.map((ring) => groupOf(ring, regular)));
  }
  if (groups.length === 0) return null;

  return {
    taskId: task.id,
    seriesId: task.seriesId,
    version: planVersion(history, now, window),
    groups,
    // A change dated in the future was made under a wrong clock, and must silence nothing.
    quietUntil: summary.changedAt > now.instant + SET_BACK_MS ? 0 : summary.changedAt,
    coversFrom: from,
    continuesAfter: !task.anyTime && nextTime(task, end) !== null,
  };
}
