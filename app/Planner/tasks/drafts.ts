import type { Task, TaskDetails, TaskDraft } from '@Types/records';
import type { Moment } from '@Types/time';

export const newTask = (draft: TaskDraft, id: string, now: Moment): Task => ({
  ...draft,
  id,
  seriesId: id,
  timezone: now.zone.id,
  activeFrom: now.wall,
  createdAt: now.instant,
  updatedAt: now.instant,
  deletedAt: null,
  calendarUid: null,
});

/** Naming what is left out means that a new field is edited and duplicated with no change here. */
export function draftFields(task: Task): TaskDraft {
  const {
    id,
    seriesId,
    timezone,
    activeFrom,
    createdAt,
    updatedAt,
    deletedAt,
    calendarUid,
    ...draft
  } = task;
  return draft;
}

export function detailsOf(draft: TaskDraft): TaskDetails {
  const { startAt, recurrence, ...details } = draft;
  return details;
}
