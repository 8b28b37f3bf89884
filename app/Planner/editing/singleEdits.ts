import type { Change, OccurrenceRef, Task, TaskDraft } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';
import { newId } from '@Utils/newId';

import { dayCounted, type Occurrence, refOf, statusOf, titleOf } from '../occurrences';
import { clearedState, openState, stateWith, writeState } from '../occurrences/statusChanges';
import {
  fitted,
  isRepeating,
  movedTo,
  occursAt,
  seriesEnd,
  startedFrom,
  withEnd,
} from '../recurrence';
import { draftFields, newTask } from '../tasks/drafts';
import { PendingChange } from '../tasks/PendingChange';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf } from '../time';
import { toInstant } from '../time/zone';
import { refiled } from './seriesParts';

export interface PlannedEdit {
  change: Change;
  /** What the form describes once the change is made: one occurrence, or a series from a time on. */
  subject: OccurrenceRef | { seriesId: string; from: WallTime };
  /** How many later moves, renames and skips cannot carry over. */
  droppedCount?: number;
}

/** The series as it stands at this occurrence, without the occurrence's own title and time. */
export function seriesDraftOf(taskIndex: TaskIndex, { task, occurrenceAt }: Occurrence): TaskDraft {
  const parts = taskIndex.series(task.seriesId).map((history) => history.task);
  const here = occursAt(task, occurrenceAt) ? startedFrom(task, occurrenceAt) : null;
  const schedule = here ?? movedTo(task, occurrenceAt);
  return { ...draftFields(task), ...withEnd(schedule, seriesEnd(parts, occurrenceAt)) };
}

/** The editor's starting point. */
export function draftOf(taskIndex: TaskIndex, occurrence: Occurrence): TaskDraft {
  const series = seriesDraftOf(taskIndex, occurrence);
  return { ...series, ...movedTo(series, occurrence.dueAt), title: titleOf(occurrence) };
}

export function addTask(draft: TaskDraft, now: Moment, fields?: Partial<Task>): PlannedEdit {
  const task = { ...newTask({ ...draft, ...fitted(draft) }, newId(), now), ...fields };
  return { change: { tasks: [task] }, subject: { seriesId: task.seriesId, from: task.startAt } };
}

/** Another time on the same day, which has passed too, only corrects the record. */
const isCorrection = ({ dueAt }: Occurrence, to: WallTime, now: Moment) =>
  dayOf(to) === dayOf(dueAt) && toInstant(to, now.zone) <= now.instant;

/** A Done or a miss stays where it counted, and a new task takes the new time. */
function addAfterOutcome(
  occurrence: Occurrence,
  draft: TaskDraft,
  now: Moment,
  fields?: Partial<Task>,
): PlannedEdit {
  const added = addTask(draft, now, fields);
  const states = statusOf(occurrence, now) === 'missed' ? [clearedState(occurrence)] : [];
  return { ...added, change: { ...added.change, states } };
}

function hasOutcome(occurrence: Occurrence, now: Moment): boolean {
  const status = statusOf(occurrence, now);
  return status === 'done' || status === 'missed';
}

function netChange(taskIndex: TaskIndex, task: Task, change: Change, now: Moment): Change {
  const pending = new PendingChange(taskIndex, task.seriesId, now);
  pending.add(change);
  return pending.net();
}

/** A new time opens the occurrence again. Only an outcome of a past day stays behind. */
export function editThisOccurrence(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  { title, startAt }: Pick<TaskDraft, 'title' | 'startAt'>,
  now: Moment,
): PlannedEdit {
  const { task, occurrenceAt, dueAt } = occurrence;
  const isPast = hasOutcome(occurrence, now) && dayCounted(occurrence, now.zone) < now.day;
  const keepsStatus =
    startAt === dueAt || (hasOutcome(occurrence, now) && isCorrection(occurrence, startAt, now));
  if (isPast && !keepsStatus) {
    return addAfterOutcome(
      occurrence,
      { ...draftFields(task), title, startAt, recurrence: null },
      now,
    );
  }
  const state = stateWith(occurrence, {
    overrideTitle: title === task.title ? null : title,
    // Without its move, an occurrence that the rule no longer has would cease to exist.
    overrideAt:
      startAt === occurrenceAt &&
      (startAt === dueAt ? !occurrence.state?.overrideAt : occursAt(task, startAt))
        ? null
        : startAt,
  });
  const change = writeState(keepsStatus ? state : openState(state));
  return { change: netChange(taskIndex, task, change, now), subject: refOf(occurrence) };
}

export function editOneOff(
  taskIndex: TaskIndex,
  occurrence: Occurrence,
  draft: TaskDraft,
  now: Moment,
): PlannedEdit {
  const { task: old, dueAt, state: oldState } = occurrence;
  const { startAt } = fitted(draft);
  const keepsStatus =
    startAt === dueAt || (hasOutcome(occurrence, now) && isCorrection(occurrence, startAt, now));
  if (hasOutcome(occurrence, now) && (!keepsStatus || isRepeating(draft))) {
    const rest = (keepsStatus && startedFrom(draft, startAt + 1)) || draft;
    // Among the parts of a repeat, a later one-off would pass for the end of the series.
    const isAlone = !taskIndex.series(old.seriesId).some(({ task }) => isRepeating(task));
    return addAfterOutcome(
      occurrence,
      { ...draft, ...rest },
      now,
      isAlone ? { seriesId: old.seriesId } : {},
    );
  }
  const task: Task = {
    ...old,
    ...draft,
    startAt,
    // Turning it into a repeat must not invent misses for the days since.
    activeFrom: isRepeating(draft)
      ? Math.min(now.wall, keepsStatus ? startAt : Infinity)
      : old.activeFrom,
    updatedAt: now.instant,
  };
  const kept = oldState && {
    ...refiled(oldState, task.id, startAt),
    overrideAt: null,
    overrideTitle: null,
  };
  const states = kept && keepsStatus ? writeState(kept).states : [];
  const change = { tasks: [task], clearedStates: [refOf(occurrence)], states };
  return {
    change: netChange(taskIndex, task, change, now),
    subject: isRepeating(task)
      ? { seriesId: task.seriesId, from: startAt }
      : { taskId: task.id, occurrenceAt: startAt },
  };
}
