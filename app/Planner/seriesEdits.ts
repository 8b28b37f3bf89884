import type { Change, OccurrenceState, Task, TaskDraft, Timing } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { skippedState, writeState } from './answers';
import type { Book } from './Book';
import { mergeChanges } from './changes';
import { draftOf, isRepeating, newTask, refiled, withoutSnooze } from './edits';
import { type Occurrence, statusOf } from './occurrences';
import { anchorDayOf, firstTimeFrom, lastTimeBefore, occursAt } from './repeats';
import { dueAtOf, isAnswered, refKey, standsAlone } from './states';
import type { TaskLog } from './TaskLog';
import { dayOf, dayOfMonth, minuteOfDay, timeOn } from './time';

const DETAILS = ['title', 'notes', 'colour', 'fullScreen'] as const;
type Details = Partial<Pick<TaskDraft, (typeof DETAILS)[number]>>;

const deleted = (task: Task, now: Moment): Task => ({ ...task, deletedAt: now.instant });

/** `timing` begun again at one of its own occurrences, still aiming at the same day of the month. */
function restartedAt(timing: Timing, startAt: WallTime): Timing {
  const anchorDay = timing.repeat === 'monthly' ? anchorDayOf(timing) : null;
  return {
    startAt,
    repeat: timing.repeat,
    repeatUntil: timing.repeatUntil,
    anchorDay: anchorDay === dayOfMonth(dayOf(startAt)) ? null : anchorDay,
  };
}

/** The part with nothing left from `cut` on. One with nothing before it keeps only `kept` states. */
function endedBefore(log: TaskLog, cut: WallTime, kept: OccurrenceState[], now: Moment): Change {
  const { task } = log;
  const clearedStates = log.statesFrom(cut).filter((state) => !kept.includes(state));
  if (task.startAt < cut) {
    if (firstTimeFrom(task, cut) === null) return { clearedStates };
    const repeatUntil = dayOf(lastTimeBefore(task, cut) as WallTime);
    return { tasks: [{ ...task, repeatUntil, updatedAt: now.instant }], clearedStates };
  }
  const [first] = kept;
  if (!first) return { tasks: [deleted(task, now)] };
  // A task needs one occurrence, so it shrinks to that of a state which must stay.
  const timing = restartedAt(task, first.occurrenceAt);
  const repeatUntil = isRepeating(task) ? dayOf(first.occurrenceAt) : null;
  return { tasks: [{ ...task, ...timing, repeatUntil, updatedAt: now.instant }], clearedStates };
}

/** What has already counted toward a day's figures. */
const isHistory = (state: OccurrenceState, now: Moment) =>
  standsAlone(state) && (state.status === 'done' || dayOf(dueAtOf(state)) < now.day);

/** Where a change of times takes hold: at this occurrence, but never before today. */
const cutFor = (occurrence: Occurrence, now: Moment): WallTime =>
  Math.max(occurrence.occurrenceAt, timeOn(now.day));

export function editAllFuture(
  book: Book,
  occurrence: Occurrence,
  draft: TaskDraft,
  newId: string,
  now: Moment,
): Change {
  const before = draftOf(book, occurrence);
  const details: Details = Object.fromEntries(
    DETAILS.filter((field) => draft[field] !== before[field]).map((field) => [field, draft[field]]),
  );
  const keepsTimes =
    draft.startAt === before.startAt &&
    draft.repeat === before.repeat &&
    draft.repeatUntil === before.repeatUntil;
  if (!keepsTimes) return retime(book, occurrence, draft, details, newId, now);
  return Object.keys(details).length > 0 ? restyle(book, occurrence, details, newId, now) : {};
}

/** Changes details from this occurrence on, and leaves every time and outcome alone. */
function restyle(
  book: Book,
  occurrence: Occurrence,
  details: Details,
  newId: string,
  now: Moment,
): Change {
  const cut = occurrence.occurrenceAt;
  const renamed = (state: OccurrenceState) =>
    state === occurrence.state && details.title ? { ...state, overrideTitle: null } : state;

  const changes = book.series(occurrence.task.seriesId).map((log): Change => {
    const task = { ...log.task, ...details, updatedAt: now.instant };
    if (task.startAt >= cut) {
      const own = task.id === occurrence.task.id ? occurrence.state : undefined;
      return { tasks: [task], ...(own && writeState(renamed(own))) };
    }
    const next = firstTimeFrom(task, cut);
    if (next === null) return {};
    const part: Task = { ...task, ...restartedAt(task, next), id: newId };
    const states = log
      .statesFrom(cut)
      .map((state) => refiled(renamed(state), newId, state.occurrenceAt));
    return mergeChanges([
      endedBefore(log, cut, [], now),
      { tasks: [part] },
      ...states.map(writeState),
    ]);
  });
  return mergeChanges(changes);
}

/** Ends the series and starts a linked one, to which later states follow where their day survives. */
function retime(
  book: Book,
  occurrence: Occurrence,
  draft: TaskDraft,
  details: Details,
  newId: string,
  now: Moment,
): Change {
  const parts = book.series(occurrence.task.seriesId);
  const cut = cutFor(occurrence, now);
  const successor = successorOf(parts, occurrence, draft, details, newId, cut, now);
  if (!successor && occurrence.occurrenceAt >= cut) {
    throw new Error('Choose a later date: days that have passed stay as they were');
  }
  const movedHere = draft.startAt !== occurrence.dueAt;
  const taken = new Set<WallTime>();

  const carry = (state: OccurrenceState): OccurrenceState | null => {
    if (!successor) return null;
    const isOwn = state === occurrence.state;
    const followsDraft = isOwn && movedHere && !isHistory(state, now);
    const at = followsDraft
      ? successor.startAt
      : timeOn(dayOf(state.occurrenceAt), minuteOfDay(successor.startAt));
    if (!occursAt(successor, at) || taken.has(at)) return null;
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

  const changes = parts.map((log) => {
    const kept: OccurrenceState[] = [];
    const carried = log.statesFrom(cut).flatMap((state) => {
      const next = carry(state);
      if (!next && isHistory(state, now)) kept.push(state);
      return next ? [writeState(next)] : [];
    });
    return mergeChanges([endedBefore(log, cut, kept, now), ...carried]);
  });
  return mergeChanges([...changes, { tasks: successor ? [successor] : [] }]);
}

/** Null when the new timing leaves nothing to occur from today on. */
function successorOf(
  parts: TaskLog[],
  occurrence: Occurrence,
  draft: TaskDraft,
  details: Details,
  newId: string,
  cut: WallTime,
  now: Moment,
): Task | null {
  const { task, occurrenceAt, dueAt } = occurrence;
  // Whatever the person left alone follows the series, not a move of this one occurrence.
  const keepsDay = dayOf(draft.startAt) === dayOf(dueAt) && draft.repeat === task.repeat;
  const keepsMinute = minuteOfDay(draft.startAt) === minuteOfDay(dueAt) && keepsDay;
  const startAt = timeOn(
    dayOf(keepsDay && (keepsMinute || dueAt === occurrenceAt) ? occurrenceAt : draft.startAt),
    minuteOfDay(keepsMinute ? occurrenceAt : draft.startAt),
  );
  const keepsAnchor = draft.repeat === task.repeat && dayOf(startAt) === dayOf(occurrenceAt);
  const wanted: Timing = {
    startAt,
    repeat: draft.repeat,
    repeatUntil: draft.repeatUntil,
    anchorDay: keepsAnchor && task.repeat === 'monthly' ? anchorDayOf(task) : null,
  };

  const lastKept = Math.max(...parts.map((log) => lastTimeBefore(log.task, cut) ?? -Infinity));
  const first = firstTimeFrom(wanted, timeOn(Math.max(now.day, dayOf(lastKept) + 1)));
  if (first === null) return null;
  return {
    ...newTask({ ...task, ...details }, newId, now),
    ...restartedAt(wanted, first),
    seriesId: task.seriesId,
    // The series keeps its place among tasks that are due on the same minute.
    createdAt: task.createdAt,
    activeFrom: Math.max(Math.min(task.activeFrom, now.wall), timeOn(now.day)),
  };
}

export function deleteAllFuture(book: Book, occurrence: Occurrence, now: Moment): Change {
  const cut = cutFor(occurrence, now);
  const isOwn = (state: OccurrenceState) =>
    occurrence.state !== undefined && refKey(state) === refKey(occurrence.state);
  const changes = book.series(occurrence.task.seriesId).map((log) => {
    const kept = log
      .statesFrom(cut)
      .filter((state) => isHistory(state, now) && (!isOwn(state) || isAnswered(state)));
    return endedBefore(log, cut, kept, now);
  });
  // The occurrence that the person chose goes too, though the rest of its day stays as it was.
  const lingers = occurrence.occurrenceAt < cut && statusOf(occurrence, now) !== 'done';
  return mergeChanges([...changes, { states: lingers ? [skippedState(occurrence)] : [] }]);
}

export const deleteSeries = (book: Book, task: Task, now: Moment): Change => ({
  tasks: book.series(task.seriesId).map((log) => deleted(log.task, now)),
});
