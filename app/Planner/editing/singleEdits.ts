import type { Change, OccurrenceState, Task, TaskDraft } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { type Occurrence, refOf, titleOf } from '../occurrences';
import { blankState, isAnswered } from '../occurrences/states';
import { stateWith, writeState } from '../occurrences/statusChanges';
import { isRepeating, movedTo, occursAt, seriesEnd, startedFrom, withEnd } from '../recurrence';
import { draftFields } from '../tasks/drafts';
import type { TaskIndex } from '../tasks/TaskIndex';

/** The editor's starting point: the task as it stands at this occurrence, with its series' end. */
export function draftOf(taskIndex: TaskIndex, occurrence: Occurrence): TaskDraft {
  const { task, occurrenceAt, dueAt } = occurrence;
  const parts = taskIndex.series(task.seriesId).map((history) => history.task);
  const here = occursAt(task, occurrenceAt) ? startedFrom(task, occurrenceAt) : null;
  return {
    ...draftFields(task),
    ...withEnd(movedTo(here ?? task, dueAt), seriesEnd(parts, occurrenceAt)),
    title: titleOf(occurrence),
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
    activeFrom: isRepeating(draft) ? now.wall : occurrence.task.activeFrom,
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
