import type { ChunkNumber } from '@Planner/tasks/TaskHistory';
import { newId } from '@Utils/newId';

export const SCHEMA_KEY = 'schema';
/** Which snapshot of the data is in use. An import writes the next, then points this at it. */
export const SNAPSHOT_KEY = 'generation';
/** Differs after every write, so that another browser tab can tell that it is behind. */
export const REVISION_KEY = 'revision';
/** Names the import that is writing the next snapshot. */
export const STAGING_KEY = 'staging';
/** The old values of a change that is under way. */
export const ROLLBACK_KEY = 'rollback';
export const PADDING_KEY = 'spare';
export const UNREADABLE_PREFIX = 'unreadable/';
/** How many unreadable records the person has been told of. */
export const DISMISSED_KEY = 'dismissed';
export const ALARM_PREFIX = 'alarm/';

export const settingsKey = (snapshot: number): string => `${snapshot}/settings`;

export const taskKey = (snapshot: number, taskId: string): string =>
  `${snapshot}/task/${encodeURIComponent(taskId)}`;

export const chunkKey = (snapshot: number, taskId: string, chunk: ChunkNumber): string =>
  `${taskKey(snapshot, taskId)}/${chunk}`;

export const alarmKey = (id: string): string => ALARM_PREFIX + encodeURIComponent(id);

export const unreadableKey = (key: string): string => `${UNREADABLE_PREFIX}${key}/${newId()}`;

/** NaN for a key that belongs to no snapshot. */
export const snapshotOf = (key: string): number => Number.parseInt(key, 10);

/** Each task's key, with the numbers of its chunks. */
export function taskKeysIn(keys: readonly string[], snapshot: number): Map<string, ChunkNumber[]> {
  const prefix = taskKey(snapshot, '');
  const tasks = new Map<string, ChunkNumber[]>();
  for (const key of keys) {
    if (!key.startsWith(prefix)) continue;
    const slash = key.indexOf('/', prefix.length);
    const owner = slash < 0 ? key : key.slice(0, slash);
    const chunks = tasks.get(owner) ?? [];
    if (slash >= 0) chunks.push(Number(key.slice(slash + 1)));
    tasks.set(owner, chunks);
  }
  return tasks;
}
