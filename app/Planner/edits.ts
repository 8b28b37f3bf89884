import type { Change, OccurrenceState, Task, TaskDraft } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { stateWith, writeState } from './answers';
import type { Book } from './Book';
import { type Occurrence, refOf, titleOf } from './occurrences';
import { anchorDayOf, fittingAnchor } from './repeats';
import { blankState, isAnswered } from './states';
import { dayOf } from './time';

export const newTask = (draft: TaskDraft, id: string, now: Moment): Task => ({
  ...draft,
  id,
  seriesId: id,
  timezone: now.zone.id,
  activeFrom: now.wall,
  createdAt: now.instant,
  updatedAt: now.instant,
  deletedAt: null,
});

/** Whether editing or deleting it must ask how far the change reaches. */
export const isRepeating = (task: Task): boolean => task.repeat !== 'none';

/** The 31st, for a monthly occurrence that February has clamped to the 28th. */
const anchorDayShown = ({ task, dueAt }: Occurrence): number | null =>
  fittingAnchor({ ...task, startAt: dueAt, anchorDay: anchorDayOf(task) });

/** The editor's starting point. A split series ends where its last part does. */
export function draftOf(book: Book, occurrence: Occurrence): TaskDraft {
  const { notes, colour, repeat, fullScreen, seriesId } = occurrence.task;
  const last = book.series(seriesId).at(-1)?.task ?? occurrence.task;
  const seriesEnd = isRepeating(last) ? last.repeatUntil : dayOf(last.startAt);
  return {
    title: titleOf(occurrence),
    notes,
    startAt: occurrence.dueAt,
    colour,
    repeat,
    repeatUntil: repeat === 'none' ? null : seriesEnd,
    anchorDay: anchorDayShown(occurrence),
    fullScreen,
  };
}

/** A new time ends a snooze, which belonged to the old one. */
export const withoutSnooze = (state: OccurrenceState): OccurrenceState =>
  isAnswered(state) ? state : { ...state, status: 'pending', snoozedUntil: null };

/** The same state under another task or original time. */
export function refiled(state: OccurrenceState, taskId: string, at: WallTime): OccurrenceState {
  const { id } = blankState({ taskId, occurrenceAt: at });
  return { ...state, id, taskId, occurrenceAt: at };
}

export function editThisOccurrence(
  occurrence: Occurrence,
  { title, startAt }: Pick<TaskDraft, 'title' | 'startAt'>,
): Change {
  const state = stateWith(occurrence, {
    overrideTitle: title === occurrence.task.title ? null : title,
    overrideAt: startAt === occurrence.occurrenceAt ? null : startAt,
  });
  return writeState(startAt === occurrence.dueAt ? state : withoutSnooze(state));
}

export function editOneOff(occurrence: Occurrence, draft: TaskDraft, now: Moment): Change {
  const moved = draft.startAt !== occurrence.dueAt;
  const task: Task = {
    ...occurrence.task,
    ...draft,
    // Turning it into a repeat must not invent misses for the days since.
    activeFrom: draft.repeat === 'none' ? occurrence.task.activeFrom : now.wall,
    updatedAt: now.instant,
  };
  if (!occurrence.state) return { tasks: [task] };

  const kept = { ...occurrence.state, overrideAt: null, overrideTitle: null };
  // Giving a finished task a time still to come is asking to be reminded again.
  const reopened = moved && draft.startAt > now.wall;
  const state = refiled(moved ? withoutSnooze(kept) : kept, task.id, task.startAt);
  return {
    tasks: [task],
    clearedStates: [refOf(occurrence)],
    states: reopened ? [] : writeState(state).states,
  };
}
