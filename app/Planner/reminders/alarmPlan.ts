import { ALARMS_PER_TASK, PLAN_DAYS } from '@Constants/limits';
import type { AlarmPlan } from '@Types/alarms';
import type { Moment, WallTime } from '@Types/time';

import { effectiveAt, occurrenceOf } from '../occurrences';
import { comingUp, isOpenInPlace, rescheduledOf } from '../occurrences/open';
import { isActiveAt } from '../occurrences/states';
import { nextTime, timesBetween } from '../recurrence';
import type { TaskHistory } from '../tasks/TaskHistory';
import { timeOn } from '../time';
import { toInstant } from '../time/zone';
import { groupOf, ringOf } from './rings';

/** A plan covers fixed dates, so the plan of an untouched task changes only this often. */
const REFRESH_DAYS = 28;
/** Covers the alerts that are still worth showing, in any zone. */
const PAST_DAYS = 3;

const refreshPeriodOf = (now: Moment): number => Math.floor(now.day / REFRESH_DAYS);

/** A flight west can bring back a time from before the task was added, which its plan left out. */
export const planVersion = ({ task, summary }: TaskHistory, now: Moment): string =>
  [summary.revision, summary.changedAt, refreshPeriodOf(now), now.wall < task.activeFrom].join(':');

/** Null when the task has nothing to ring or to keep on show. */
export function alarmPlanOf(history: TaskHistory, now: Moment): AlarmPlan | null {
  const { task } = history;
  const periodStart = refreshPeriodOf(now) * REFRESH_DAYS;
  const from = timeOn(periodStart - PAST_DAYS);
  let to: WallTime = timeOn(periodStart + REFRESH_DAYS + PLAN_DAYS + 1);
  for (const next of comingUp(history, now, ALARMS_PER_TASK)) {
    if (next.dueAt === next.occurrenceAt) to = Math.max(to, next.occurrenceAt + 1);
  }

  const states = new Map(history.statesFrom(from).map((state) => [state.occurrenceAt, state]));
  const since = toInstant(from, now.zone);
  const exceptions = rescheduledOf(history).filter((each) => effectiveAt(each, now.zone) >= since);
  const regular = timesBetween(task, from, to).filter((time) => {
    const state = states.get(time);
    if (time <= now.wall && !isActiveAt(task, time)) return false;
    if (state === undefined) return true;
    if (!isOpenInPlace(task, state)) return false;
    if (state.overrideTitle !== null) exceptions.push(occurrenceOf(task, time, state));
    return state.overrideTitle === null;
  });
  const groups = exceptions.map((each) => groupOf(ringOf(each)));
  if (regular.length > 0) {
    groups.push(groupOf(ringOf(occurrenceOf(task, task.startAt, undefined)), regular));
  }
  if (groups.length === 0) return null;

  return {
    taskId: task.id,
    seriesId: task.seriesId,
    version: planVersion(history, now),
    groups,
    quietUntil: history.summary.changedAt,
    continuesAfter: nextTime(task, to) !== null,
  };
}
