import type { Change, OccurrenceState, Task, TaskDraft, Timing } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { NO_CHANGE, skippedState, stateWith, writeState } from './answers';
import type { Book } from './Book';
import { mergeChanges } from './changes';
import { draftOf, isRepeating, newTask, refiled, withoutSnooze } from './edits';
import { type Occurrence, occurrenceOf } from './occurrences';
import { anchorDayOf, firstTimeFrom, lastTimeBefore, occursAt } from './repeats';
import { deleted, endedBefore, endSeries, firstTimeOf, restartedAt } from './seriesParts';
import { dueAtOf, isAnswered, standsAlone } from './states';
import type { TaskLog } from './TaskLog';
import { dayOf, minuteOfDay, timeOn } from './time';

const DETAILS = ['title', 'notes', 'colour', 'fullScreen'] as const;
type Details = Partial<Pick<TaskDraft, (typeof DETAILS)[number]>>;

/** What has already counted toward a day's figures. */
const isHistory = (state: OccurrenceState, now: Moment) =>
  standsAlone(state) && (state.status === 'done' || dayOf(dueAtOf(state)) < now.day);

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
  return Object.keys(details).length > 0
    ? restyle(book, occurrence, details, newId, now)
    : NO_CHANGE;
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

  let splitCount = 0;
  const changes = book.series(occurrence.task.seriesId).map((log): Change => {
    const task = { ...log.task, ...details, updatedAt: now.instant };
    const isOwn = task.id === occurrence.task.id;
    if (task.startAt >= cut && firstTimeOf(log) >= cut) {
      const own = isOwn ? occurrence.state : undefined;
      return { tasks: [task], ...(own && writeState(renamed(own))) };
    }
    const next = firstTimeFrom(task, cut);
    if (next === null) return isOwn ? retitled(occurrence, details) : NO_CHANGE;
    // Parts can overlap, so more than one may need a new id.
    const id = splitCount++ === 0 ? newId : `${newId}-${splitCount}`;
    const part: Task = { ...task, ...restartedAt(task, next), id };
    const states = log
      .statesFrom(cut)
      .map((state) => refiled(renamed(state), id, state.occurrenceAt));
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
  const isBeforeCut = occurrence.occurrenceAt < cut;
  const isMovedAhead =
    isBeforeCut && occurrence.state && !isHistory(occurrence.state, now) && occurrence.dueAt >= cut;
  if (!successor && (!isBeforeCut || isMovedAhead)) {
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

  const carried: Change[] = [];
  const endings = parts.map((log) => {
    const kept: OccurrenceState[] = [];
    for (const state of log.statesFrom(cut)) {
      const next = carry(state);
      if (next) carried.push(writeState(next));
      else if (isHistory(state, now)) kept.push(state);
    }
    return { log, kept };
  });
  // A past occurrence that was moved to a day still to come gives way to the new start.
  if (isMovedAhead) {
    carried.push(
      movedHere ? { states: [skippedState(occurrence)] } : retitled(occurrence, details),
    );
  }
  const started = { tasks: successor ? [successor] : [] };
  return mergeChanges([endSeries(endings, cut, successor, now), ...carried, started]);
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
  const parts = book.series(occurrence.task.seriesId);
  const isKept = (state: OccurrenceState) =>
    isHistory(state, now) && (state !== occurrence.state || isAnswered(state));
  const endings = parts.map((log) => ({ log, kept: log.statesFrom(cut).filter(isKept) }));
  // Past days stay as they were, but for the chosen occurrence and later ones moved out of them.
  const movedAhead = parts.flatMap(({ task, displaced }) =>
    displaced
      .filter((state) => state.occurrenceAt >= occurrence.occurrenceAt && dueAtOf(state) >= cut)
      .map((state) => occurrenceOf(task, state.occurrenceAt, state)),
  );
  const states = [occurrence, ...movedAhead]
    .filter((each) => each.occurrenceAt < cut && !isAnswered(each.state))
    .map(skippedState);
  return mergeChanges([endSeries(endings, cut, null, now), { states }]);
}

export const deleteSeries = (book: Book, task: Task, now: Moment): Change => ({
  tasks: book.series(task.seriesId).map((log) => deleted(log.task, now)),
});
