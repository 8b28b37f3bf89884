import type { Change, OccurrenceState, Task, TaskDraft } from '@Types/records';
import type { Schedule } from '@Types/recurrence';
import type { Moment, WallTime } from '@Types/time';
import { newId } from '@Utils/newId';

import { dayCounted, type Occurrence, occurrenceOf } from '../occurrences';
import { dueAtOf, isAnswered, isSkipping } from '../occurrences/states';
import { skippedState, withoutSnooze, writeState } from '../occurrences/statusChanges';
import {
  countAll,
  counterpart,
  endedBefore,
  hasSameDays,
  hasSameTimes,
  isRepeating,
  previousTime,
  startedFrom,
  timesPerDay,
  withEnd,
  withTimesOf,
} from '../recurrence';
import { mergeChanges } from '../tasks/changes';
import type { TaskHistory } from '../tasks/TaskHistory';
import { dayOf, timeOn } from '../time';
import { endPart, isHistory, refiled } from './seriesParts';

const midnightBefore = (time: WallTime) => timeOn(dayOf(time));

interface RuleEdit {
  parts: readonly TaskHistory[];
  occurrence: Occurrence;
  /** The series at this occurrence, and what the form made of it. */
  before: Schedule;
  after: TaskDraft;
  now: Moment;
}

/** The new rule takes hold at this occurrence or an earlier chosen day, but never before today. */
function cutFor({ occurrence: { occurrenceAt }, after, now }: RuleEdit): WallTime {
  const isEarlierDay = dayOf(after.startAt) < dayOf(occurrenceAt);
  return Math.max(isEarlierDay ? midnightBefore(after.startAt) : occurrenceAt, timeOn(now.day));
}

/**
 * The parts that follow the cut, the last with no end. Each later part keeps its details, and its
 * days or its times of day if the form left those alone.
 */
function newParts(edit: RuleEdit, cut: WallTime): Task[] {
  const { parts, occurrence, before, after, now } = edit;
  const lastKept = Math.max(...parts.map(({ task }) => previousTime(task, cut) ?? -Infinity));
  // A task that comes once a day must not come twice on the day where old and new meet.
  const afterKept = timesPerDay(after) > 1 ? lastKept + 1 : timeOn(dayOf(lastKept) + 1);
  const rule = startedFrom(withEnd(after, null), Math.max(timeOn(now.day), afterKept));
  if (!rule) return [];

  const later = parts
    .map(({ task }) => task)
    .filter((task) => isRepeating(rule) && countAll(task) > 0)
    .filter((task) => task.startAt > occurrence.occurrenceAt && task.id !== occurrence.task.id);
  const sources = [{ ...occurrence.task, ...after }, ...later];
  // The first occurrence is the one that the form shows, even if it was moved among later parts.
  const firstEnd =
    dayOf(after.startAt) < now.day ? rule.startAt : midnightBefore(rule.startAt) + timeOn(1);
  const startOf = (index: number) =>
    index === 0
      ? rule.startAt
      : Math.max(midnightBefore(sources[index]?.startAt ?? Infinity), firstEnd);

  return sources.flatMap((source, index) => {
    const days = index > 0 && hasSameDays(before, after) ? withEnd(source, null) : rule;
    const times = index > 0 && hasSameTimes(before, after) ? source : rule;
    const rest = startedFrom(withTimesOf(days, times), startOf(index));
    const isLast = index === later.length;
    if (!rest || rest.startAt >= startOf(index + 1)) return [];
    return {
      ...source,
      ...(isLast ? rest : endedBefore(rest, startOf(index + 1))),
      id: newId(),
      updatedAt: now.instant,
      activeFrom: Math.max(Math.min(source.activeFrom, now.wall), timeOn(now.day)),
    };
  });
}

export interface RuleChange {
  change: Change;
  /** The first time of the new rule, or null if it leaves nothing from today on. */
  startAt: WallTime | null;
  /** The later moves, renames and skips that the new rule has no place for. */
  dropped: OccurrenceState[];
}

/** Ends the old parts and starts new ones, which take over the states that they have a place for. */
export function changeRule(edit: RuleEdit): RuleChange {
  const { parts, occurrence, now } = edit;
  const cut = cutFor(edit);
  const tasks = newParts(edit, cut);
  const taken = new Set<WallTime>();
  const isOwn = (state: OccurrenceState) =>
    state.taskId === occurrence.task.id && state.occurrenceAt === occurrence.occurrenceAt;

  function carried(old: Task, state: OccurrenceState): OccurrenceState | null {
    for (const task of tasks) {
      const becomesStart = isOwn(state) && dueAtOf(state) === task.startAt;
      if (isOwn(state) && !becomesStart && state.status !== 'done') continue;
      const at = becomesStart ? task.startAt : counterpart(old, task, state.occurrenceAt);
      if (at === null || taken.has(at)) continue;
      const next = { ...refiled(state, task.id, at), ...(becomesStart && { overrideAt: null }) };
      const countsOn = (each: Task, its: OccurrenceState) =>
        Math.min(dayCounted(occurrenceOf(each, its.occurrenceAt, its), now.zone), now.day);
      if (countsOn(task, next) !== countsOn(old, state)) continue;
      taken.add(at);
      return dueAtOf(next) === dueAtOf(state) ? next : withoutSnooze(next);
    }
    return null;
  }

  const dropped: OccurrenceState[] = [];
  const changes = parts.flatMap((history) => {
    const kept = new Set<OccurrenceState>();
    const states = history.statesFrom(cut).flatMap((state) => {
      const next = carried(history.task, state);
      if (next) return writeState(next);
      const isEdit = state.overrideAt !== null || state.overrideTitle !== null;
      const isSkip = state.status === 'skipped' && !isSkipping(history.task, dueAtOf(state));
      if (isHistory(state, now)) kept.add(state);
      else if (!isOwn(state) && (isSkip || (isEdit && !isAnswered(state)))) dropped.push(state);
      return [];
    });
    return [endPart(history, cut, (state) => kept.has(state), now), ...states];
  });
  // A past occurrence that was moved to a day still to come gives way to the new start.
  if (occurrence.occurrenceAt < cut && occurrence.dueAt >= cut && !isAnswered(occurrence.state)) {
    changes.push({ states: [skippedState(occurrence)] });
  }
  return {
    change: mergeChanges([...changes, { tasks }]),
    startAt: tasks[0]?.startAt ?? null,
    dropped,
  };
}
