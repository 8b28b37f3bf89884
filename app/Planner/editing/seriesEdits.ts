import isEqual from 'fast-deep-equal';

import type { Change, OccurrenceState, Task, TaskDetails, TaskDraft } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { type Occurrence, occurrenceOf } from '../occurrences';
import { dueAtOf, isAnswered, outlivesRule } from '../occurrences/states';
import { NO_CHANGE, skippedState, stateWith, writeState } from '../occurrences/statusChanges';
import {
  counterpart,
  isRepeating,
  isSameSchedule,
  previousTime,
  startedFrom,
  timesPerDay,
} from '../recurrence';
import { mergeChanges } from '../tasks/changes';
import { detailsOf, newTask } from '../tasks/drafts';
import type { TaskHistory } from '../tasks/TaskHistory';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf, timeOn } from '../time';
import { deleted, endPart, liesAfter } from './seriesParts';
import { draftOf, refiled, withoutSnooze } from './singleEdits';

/** The details that an edit changed. */
type Details = Partial<TaskDetails>;

/** What has already counted toward a day's figures. */
const isHistory = (state: OccurrenceState, now: Moment) =>
  outlivesRule(state) && (state.status === 'done' || dayOf(dueAtOf(state)) < now.day);

/** Where a change of times takes hold: at this occurrence, but never before today. */
const cutFor = (occurrence: Occurrence, now: Moment): WallTime =>
  Math.max(occurrence.occurrenceAt, timeOn(now.day));

/** The occurrence by itself under a new title, for when its part of the series keeps the old one. */
const retitled = (occurrence: Occurrence, { title }: Details): Change =>
  title === undefined
    ? NO_CHANGE
    : writeState(
        stateWith(occurrence, { overrideTitle: title === occurrence.task.title ? null : title }),
      );

export function editAllFuture(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  draft: TaskDraft,
  newId: string,
  now: Moment,
): Change {
  const before = draftOf(taskIndex, occurrence);
  const details: Details = Object.fromEntries(
    Object.entries(detailsOf(draft)).filter(
      ([field, value]) => !isEqual(value, before[field as keyof TaskDetails]),
    ),
  );
  if (!isSameSchedule(draft, before)) {
    return retime(taskIndex, occurrence, draft, details, newId, now);
  }
  return Object.keys(details).length > 0
    ? restyle(taskIndex, occurrence, details, newId, now)
    : NO_CHANGE;
}

/** Changes details from this occurrence on, and leaves every time and outcome alone. */
function restyle(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  details: Details,
  newId: string,
  now: Moment,
): Change {
  const cut = occurrence.occurrenceAt;
  const renamed = (state: OccurrenceState) =>
    state === occurrence.state && details.title ? { ...state, overrideTitle: null } : state;

  let splitCount = 0;
  const changes = taskIndex.series(occurrence.task.seriesId).map((history): Change => {
    const task = { ...history.task, ...details, updatedAt: now.instant };
    const isOwn = task.id === occurrence.task.id;
    if (liesAfter(history, cut)) {
      const own = isOwn ? occurrence.state : undefined;
      return { tasks: [task], ...(own && writeState(renamed(own))) };
    }
    const rest = startedFrom(task, cut);
    if (!rest) return isOwn ? retitled(occurrence, details) : NO_CHANGE;
    // Parts can overlap, so more than one may need a new id.
    const id = splitCount++ === 0 ? newId : `${newId}-${splitCount}`;
    const part: Task = { ...task, ...rest, id };
    const states = history
      .statesFrom(cut)
      .map((state) => refiled(renamed(state), id, state.occurrenceAt));
    return mergeChanges([
      endPart(history, cut, [], now),
      { tasks: [part] },
      ...states.map(writeState),
    ]);
  });
  return mergeChanges(changes);
}

/** Ends the series and starts a linked one, which takes over the later states that it has a place for. */
function retime(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  draft: TaskDraft,
  details: Details,
  newId: string,
  now: Moment,
): Change {
  const parts = taskIndex.series(occurrence.task.seriesId);
  const cut = cutFor(occurrence, now);
  const successor = successorOf(parts, occurrence, draft, details, newId, cut, now);
  const isBeforeCut = occurrence.occurrenceAt < cut;
  const isMovedAhead =
    isBeforeCut && occurrence.state && !isHistory(occurrence.state, now) && occurrence.dueAt >= cut;
  if (!successor && (!isBeforeCut || isMovedAhead)) {
    throw new Error('Choose a later date: days that have passed stay as they were');
  }
  const movedHere = draft.startAt !== occurrence.dueAt;
  const taken = new Set<WallTime>();

  const carry = (part: Task, state: OccurrenceState): OccurrenceState | null => {
    if (!successor) return null;
    const isOwn = state === occurrence.state;
    const followsDraft = isOwn && movedHere && !isHistory(state, now);
    const at = followsDraft ? successor.startAt : counterpart(part, successor, state.occurrenceAt);
    if (at === null || taken.has(at)) return null;
    if (isHistory(state, now) && !isRepeating(successor) && dayOf(dueAtOf(state)) < now.day) {
      return null;
    }
    taken.add(at);
    const next = {
      ...refiled(state, newId, at),
      ...(followsDraft && { overrideAt: null }),
      ...(isOwn && details.title && { overrideTitle: null }),
    };
    return dueAtOf(next) === dueAtOf(state) ? next : withoutSnooze(next);
  };

  const carried: Change[] = [];
  const endings = parts.map((history) => {
    const kept: OccurrenceState[] = [];
    for (const state of history.statesFrom(cut)) {
      const next = carry(history.task, state);
      if (next) carried.push(writeState(next));
      else if (isHistory(state, now)) kept.push(state);
    }
    return endPart(history, cut, kept, now);
  });
  // A past occurrence that was moved to a day still to come gives way to the new start.
  if (isMovedAhead) {
    carried.push(
      movedHere ? { states: [skippedState(occurrence)] } : retitled(occurrence, details),
    );
  }
  const started = { tasks: successor ? [successor] : [] };
  return mergeChanges([...endings, ...carried, started]);
}

/** Null when the new schedule leaves nothing to occur from today on. */
function successorOf(
  parts: TaskHistory[],
  occurrence: Occurrence,
  draft: TaskDraft,
  details: Details,
  newId: string,
  cut: WallTime,
  now: Moment,
): Task | null {
  const { task } = occurrence;
  const lastKept = Math.max(...parts.map((part) => previousTime(part.task, cut) ?? -Infinity));
  // A task that comes once a day must not come twice on the day where its two parts meet.
  const afterKept = timesPerDay(draft) > 1 ? lastKept + 1 : timeOn(dayOf(lastKept) + 1);
  const schedule = startedFrom(draft, Math.max(timeOn(now.day), afterKept));
  if (!schedule) return null;
  return {
    ...newTask({ ...task, ...details }, newId, now),
    ...schedule,
    seriesId: task.seriesId,
    // The series keeps its place among tasks that are due on the same minute.
    createdAt: task.createdAt,
    activeFrom: Math.max(Math.min(task.activeFrom, now.wall), timeOn(now.day)),
  };
}

export function deleteAllFuture(taskIndex: TaskIndex, occurrence: Occurrence, now: Moment): Change {
  const cut = cutFor(occurrence, now);
  const parts = taskIndex.series(occurrence.task.seriesId);
  const isKept = (state: OccurrenceState) =>
    isHistory(state, now) && (state !== occurrence.state || isAnswered(state));
  const endings = parts.map((part) => endPart(part, cut, part.statesFrom(cut).filter(isKept), now));
  // Past days stay as they were, but for the chosen occurrence and later ones moved out of them.
  const movedAhead = parts.flatMap(({ task, summary }) =>
    summary.rescheduled
      .filter((state) => state.occurrenceAt >= occurrence.occurrenceAt && dueAtOf(state) >= cut)
      .map((state) => occurrenceOf(task, state.occurrenceAt, state)),
  );
  const states = [occurrence, ...movedAhead]
    .filter((each) => each.occurrenceAt < cut && !isAnswered(each.state))
    .map(skippedState);
  return mergeChanges([...endings, { states }]);
}

export const deleteSeries = (taskIndex: TaskIndex, task: Task, now: Moment): Change => ({
  tasks: taskIndex.series(task.seriesId).map((history) => deleted(history.task, now)),
});
