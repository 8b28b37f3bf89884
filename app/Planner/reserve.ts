import { ALARMS_PER_TASK, RESERVE_DAYS } from '@Constants/limits';
import type { Reserve } from '@Types/alarms';
import type { Moment, WallTime } from '@Types/time';

import { ringOf } from './alarmChoice';
import { effectiveAt, occurrenceOf } from './occurrences';
import { comingUp, displacedOf, isOpenInPlace } from './openOccurrences';
import { firstTimeFrom, timesBetween } from './repeats';
import { isActiveAt } from './states';
import type { TaskLog } from './TaskLog';
import { timeOn } from './time';
import { toInstant } from './zone';

/** Reserves are cut to fixed terms, so that an untouched task is handed over once per term. */
const TERM_DAYS = 28;
/** Covers alerts still worth showing, in any zone. */
const LOOK_BACK_DAYS = 3;

export const termOf = (now: Moment): number => Math.floor(now.day / TERM_DAYS);

export const reserveStamp = (log: TaskLog, now: Moment): string =>
  `${log.revision}:${log.changedAt}:${termOf(now)}`;

/** Null when the task has nothing to ring or to keep on show. */
export function reserveOf(log: TaskLog, now: Moment): Reserve | null {
  const { task } = log;
  const termStart = termOf(now) * TERM_DAYS;
  const from = timeOn(termStart - LOOK_BACK_DAYS);
  let to: WallTime = timeOn(termStart + TERM_DAYS + RESERVE_DAYS + 1);
  for (const next of comingUp(log, now, ALARMS_PER_TASK)) {
    if (next.dueAt === next.occurrenceAt) to = Math.max(to, next.occurrenceAt + 1);
  }

  const states = new Map(log.statesFrom(from).map((state) => [state.occurrenceAt, state]));
  const since = toInstant(from, now.zone);
  const exceptions = displacedOf(log).filter((each) => effectiveAt(each, now.zone) >= since);
  const times = timesBetween(task, from, to).filter((time) => {
    const state = states.get(time);
    if (time <= now.wall && !isActiveAt(task, time)) return false;
    if (state === undefined) return true;
    if (!isOpenInPlace(task, state)) return false;
    if (state.overrideTitle !== null) exceptions.push(occurrenceOf(task, time, state));
    return state.overrideTitle === null;
  });
  if (times.length === 0 && exceptions.length === 0) return null;

  return {
    taskId: task.id,
    seriesId: task.seriesId,
    stamp: reserveStamp(log, now),
    title: task.title,
    colour: task.colour,
    fullScreen: task.fullScreen,
    times,
    exceptions: exceptions.map(ringOf),
    quietUntil: log.changedAt,
    runsDry: firstTimeFrom(task, to) !== null,
  };
}
