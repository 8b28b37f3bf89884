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
  skipFrom: null,
  skipUntil: null,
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
    skipFrom,
    skipUntil,
    calendarUid,
    ...draft
  } = task;
  return draft;
}

export function detailsOf(draft: TaskDraft): TaskDetails {
  const { startAt, recurrence, ...details } = draft;
  return details;
}

/** The furthest that two zones are apart. */
const ZONE_SPREAD_MINUTES = 26 * 60;

/**
 * A flight west brings back hours from before a repeat was added. It rings in them, so they must
 * count. Null if the task needs no change.
 */
export function afterFlyingWest(task: Task, now: Moment): Task | null {
  const ahead = task.activeFrom - now.wall;
  const hasFlown =
    ahead > 0 &&
    ahead <= ZONE_SPREAD_MINUTES &&
    now.instant >= Math.max(task.createdAt, task.updatedAt);
  return hasFlown && task.recurrence ? { ...task, activeFrom: now.wall } : null;
}
