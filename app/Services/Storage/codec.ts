// Records as the store's text. Each says which version wrote it, and is migrated as it is read.
import type { HistoryChunk, TaskSummary } from '@Planner/tasks/TaskHistory';
import type { OccurrenceState, Settings, Task } from '@Types/records';

import { TASK_FIELDS } from './records/fields';
import { FORMAT_VERSION, readerFor } from './records/migrations';
import { writerFor } from './records/parse';
import { packStates, readRows, unpackStates } from './records/stateColumns';

const readTask = readerFor('task', 'store');
const readSettings = readerFor('settings', 'store');

const withoutFallbacks = writerFor(TASK_FIELDS, 'store');

const versioned = (record: object) => JSON.stringify({ version: FORMAT_VERSION, ...record });

/** Version 1 did not mark its records. */
function parseVersioned(text: string) {
  const stored = JSON.parse(text) as Record<string, unknown>;
  return { stored, version: (stored.version ?? 1) as number };
}

const statesIn = (task: Task, stored: unknown, version: number): OccurrenceState[] =>
  version === 1 ? readRows(task, stored) : unpackStates(task, stored, version);

export const encodeChunk = (chunk: HistoryChunk): string =>
  versioned(packStates([...chunk.values()]));

export function decodeChunk(task: Task, text: string): HistoryChunk {
  const { stored, version } = parseVersioned(text);
  const chunk = new Map<number, OccurrenceState>();
  statesIn(task, stored, version).forEach((state) => chunk.set(state.occurrenceAt, state));
  return chunk;
}

/** `displaced` is the stored name for `rescheduled`. */
export const encodeSummary = ({ rescheduled, renamed, task, ...summary }: TaskSummary): string =>
  versioned({
    task: withoutFallbacks(task),
    ...summary,
    displaced: rescheduled.length > 0 ? packStates(rescheduled) : undefined,
    renamed: renamed && (renamed.length > 0 ? packStates(renamed) : []),
  });

export function decodeSummary(text: string): TaskSummary {
  const { stored, version } = parseVersioned(text);
  const { settledCount, changedAt, revision, displaced } = stored;
  const isWhole =
    typeof settledCount === 'number' &&
    typeof changedAt === 'number' &&
    typeof revision === 'string';
  if (!isWhole) throw new Error('A task’s summary is incomplete');
  const task = readTask(stored.task, version);
  const rescheduled = displaced === undefined ? [] : statesIn(task, displaced, version);
  return { task, settledCount, rescheduled, changedAt, revision };
}

export const encodeSettings = (settings: Settings): string => versioned(settings);

export function decodeSettings(text: string): Settings {
  const { stored, version } = parseVersioned(text);
  return readSettings(stored, version);
}
