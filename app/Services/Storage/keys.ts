import type { PageNumber } from '@Planner/TaskLog';
import { newId } from '@Utils/newId';

export const SCHEMA_KEY = 'schema';
/** Which copy of the data is in use. An import writes the next copy, then points this at it. */
export const GENERATION_KEY = 'generation';
/** Differs after every write, so that another browser tab can tell that it is behind. */
export const REVISION_KEY = 'revision';
/** Names the import that is writing the next copy. */
export const STAGING_KEY = 'staging';
/** The old values of a change that is under way. */
export const ROLLBACK_KEY = 'rollback';
export const SPARE_KEY = 'spare';
export const UNREADABLE_PREFIX = 'unreadable/';
export const ALARM_PREFIX = 'alarm/';

export const settingsKey = (generation: number): string => `${generation}/settings`;

export const taskKey = (generation: number, taskId: string): string =>
  `${generation}/task/${encodeURIComponent(taskId)}`;

export const pageKey = (generation: number, taskId: string, page: PageNumber): string =>
  `${taskKey(generation, taskId)}/${page}`;

export const alarmKey = (id: string): string => ALARM_PREFIX + encodeURIComponent(id);

export const unreadableKey = (key: string): string => `${UNREADABLE_PREFIX}${key}/${newId()}`;

/** NaN for a key that belongs to no generation. */
export const generationOf = (key: string): number => Number.parseInt(key, 10);

/** Each task's key, with the numbers of its pages. */
export function taskKeysIn(keys: readonly string[], generation: number): Map<string, PageNumber[]> {
  const prefix = taskKey(generation, '');
  const tasks = new Map<string, PageNumber[]>();
  for (const key of keys) {
    if (!key.startsWith(prefix)) continue;
    const slash = key.indexOf('/', prefix.length);
    const owner = slash < 0 ? key : key.slice(0, slash);
    const pages = tasks.get(owner) ?? [];
    if (slash >= 0) pages.push(Number(key.slice(slash + 1)));
    tasks.set(owner, pages);
  }
  return tasks;
}
