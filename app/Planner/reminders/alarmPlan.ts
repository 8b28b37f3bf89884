import { ALARMS_PER_TASK, PLAN_DAYS } from '@Constants/limits';
import { SET_BACK_MS } from '@Constants/ringing';
import type { AlarmPlan } from '@Types/alarms';
import type { Day, Moment, WallTime } from '@Types/time';

import { effectiveAt, occurrenceOf } from '../occurrences';
import { comingUp, isOpenInPlace, rescheduledOf } from '../occurrences/open';
import { isActiveAt } from '../occurrences/states';
import { nextTime, timesBetween } from '../recurrence';
import type { TaskHistory } from '../tasks/TaskHistory';
import { timeOn } from '../time';
import { toInstant } from '../time/zone';
import { groupOf, ringsOf } from './rings';

/** A plan covers fixed dates, so the plan of an untouched task changes only this often. */
const REFRESH_DAYS = 28;
/** Covers the alerts that are still worth showing, in any zone. */
const PAST_DAYS = 3;

/** The first day of each refresh period that holds one of these days, ascending. */
const periodStarts = (days: readonly Day[]): Day[] =>
  [...new Set(days.map((day) => Math.floor(day / REFRESH_DAYS) * REFRESH_DAYS))].sort(
    (a, b) => a - b,
  );

/** A flight west can bring back a time from before the task was added, which its plan left out. */
export const planVersion = ({ task, summary }: TaskHistory, now: Moment, days = [now.day]) =>
  [summary.revision, summary.changedAt, periodStarts(days), now.wall < task.activeFrom].join(':');

/**
 * A year of rings from each of `days`, which are today and any other day that may be the true one.
 * Null when the task has nothing to ring or to keep on show.
 */
export function alarmPlanOf(history: TaskHistory, now: Moment, days = [now.day]): AlarmPlan | null {
  const { task, summary } = history;
  const starts = periodStarts(days);
  const from = timeOn((starts[0] as Day) - PAST_DAYS);
  const longestLead = task.earlyAlerts.at(-1) ?? 0;
  const nextEnds = comingUp(history, now, ALARMS_PER_TASK)
    .filter(({ dueAt, occurrenceAt }) => dueAt === occurrenceAt)
    .map(({ occurrenceAt }) => occurrenceAt + 1);

  let times: WallTime[] = [];
  let to = from;
  for (const start of starts) {
    const first = Math.max(to, timeOn(start - PAST_DAYS));
    to = Math.max(timeOn(start + REFRESH_DAYS + PLAN_DAYS + 1) + longestLead, ...nextEnds);
    times = times.concat(timesBetween(task, first, to));
  }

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
    version: planVersion(history, now, days),
    groups,
    // A change dated in the future was made under a wrong clock, and must silence nothing.
    quietUntil: summary.changedAt > now.instant + SET_BACK_MS ? 0 : summary.changedAt,
    coversFrom: from,
    continuesAfter: !task.anyTime && nextTime(task, to) !== null,
  };
}
