import type { TaskIndex } from '@Planner/tasks/TaskIndex';

const DOMAIN = '@personal-planner-reminders';

/** One task can be exported as several events, which `part` tells apart. */
export const uidFor = (taskId: string, part: string): string =>
  `${part}.${encodeURIComponent(taskId)}${DOMAIN}`;

/** A test of whether a UID was imported before, or was exported from one of these tasks. */
export function knownUids(taskIndex: TaskIndex): (uid: string) => boolean {
  const tasks = taskIndex.all().map(({ task }) => task);
  const imported = new Set(tasks.map((task) => task.calendarUid));
  // An edit of all future occurrences can replace a task, and keeps its id as the series'.
  const own = new Set(tasks.flatMap(({ id, seriesId }) => [uidFor(id, ''), uidFor(seriesId, '')]));
  return (uid) => imported.has(uid) || own.has(uid.slice(uid.indexOf('.')));
}
