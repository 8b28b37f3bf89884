import type { Change, OccurrenceState, Task, Timing } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { mergeChanges } from './changes';
import { isRepeating, refiled } from './edits';
import { anchorDayOf, firstTimeFrom, lastTimeBefore, occursAt } from './repeats';
import { dueAtOf, standsAlone } from './states';
import type { TaskLog } from './TaskLog';
import { clampedDay, dayOf, dayOfMonth, monthOf } from './time';

export const deleted = (task: Task, now: Moment): Task => ({ ...task, deletedAt: now.instant });

/** `timing` begun again at `startAt`, still aiming at its day of the month if that day fits. */
export function restartedAt(timing: Timing, startAt: WallTime): Timing {
  const day = dayOf(startAt);
  const aim = timing.repeat === 'monthly' ? anchorDayOf(timing) : 0;
  const isClamped = aim > dayOfMonth(day) && clampedDay(monthOf(day), aim) === day;
  const { repeat, repeatUntil } = timing;
  return { startAt, repeat, repeatUntil, anchorDay: isClamped ? aim : null };
}

const timesOf = (states: readonly OccurrenceState[]) => states.map((state) => state.occurrenceAt);

const earliestOf = (times: readonly WallTime[]) => times.reduce((a, b) => Math.min(a, b), Infinity);

/** The time of the part's first occurrence, which may be a Done or a move that outlived its day. */
export const firstTimeOf = (log: TaskLog): WallTime =>
  Math.min(log.task.startAt, earliestOf(timesOf(log.statesFrom().filter(standsAlone))));

/** The part with nothing left from `cut` on but its `kept` states. */
export function endedBefore(
  log: TaskLog,
  cut: WallTime,
  kept: readonly OccurrenceState[],
  now: Moment,
): Change {
  const { task } = log;
  const keptTimes = new Set(timesOf(kept));
  const clearedStates = log.statesFrom(cut).filter((state) => !keptTimes.has(state.occurrenceAt));
  if (task.startAt < cut) {
    if (firstTimeFrom(task, cut) === null) return { clearedStates };
    const repeatUntil = dayOf(lastTimeBefore(task, cut) as WallTime);
    return { tasks: [{ ...task, repeatUntil, updatedAt: now.instant }], clearedStates };
  }
  const own = firstTimeOf(log);
  const first = own < cut ? own : earliestOf(timesOf(kept));
  if (first === Infinity) return { tasks: [deleted(task, now)] };
  // A task needs one occurrence, so it shrinks to that of the first state which must stay.
  const timing = restartedAt(task, first);
  const repeatUntil = isRepeating(task) ? dayOf(first) : null;
  return { tasks: [{ ...task, ...timing, repeatUntil, updatedAt: now.instant }], clearedStates };
}

/** A part of a series, with its states from the cut on that must stay. */
export interface Ending {
  log: TaskLog;
  kept: readonly OccurrenceState[];
}

/**
 * Ends every part before `cut`. A series ends where its last part does, so a part that would
 * linger after that one only to hold kept states hands them to it instead.
 */
export function endSeries(
  endings: readonly Ending[],
  cut: WallTime,
  successor: Task | null,
  now: Moment,
): Change {
  const earlier = endings.findLast(({ log }) => isRepeating(log.task) && log.task.startAt < cut);
  const goesOn = successor !== null && isRepeating(successor);
  const host = goesOn ? successor : earlier?.log.task;
  const taken = new Set(goesOn ? [] : timesOf(earlier?.kept ?? []));

  const handedTo = (heir: Task, from: Task, state: OccurrenceState): OccurrenceState => {
    let at = state.occurrenceAt;
    while (taken.has(at) || (goesOn && occursAt(heir, at))) at += 1;
    taken.add(at);
    const title = state.overrideTitle ?? from.title;
    return {
      ...refiled(state, heir.id, at),
      overrideAt: at === state.occurrenceAt ? state.overrideAt : dueAtOf(state),
      overrideTitle: title === heir.title ? null : title,
    };
  };

  const changes = endings.map(({ log, kept }): Change => {
    const handsOver =
      host &&
      log.task.startAt >= cut &&
      firstTimeOf(log) >= cut &&
      earliestOf(timesOf(kept)) >= host.startAt;
    if (!handsOver) return endedBefore(log, cut, kept, now);
    const states = kept.map((state) => handedTo(host, log.task, state));
    return { tasks: [deleted(log.task, now)], states };
  });
  return mergeChanges(changes);
}
