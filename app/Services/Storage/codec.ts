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

const packedIfAny = (states: readonly OccurrenceState[] = []) =>
  states.length > 0 ? packStates(states) : undefined;

/** `displaced` is the stored name for `rescheduled`. */
export const encodeSummary = ({ rescheduled, renamed, task, ...summary }: TaskSummary): string =>
  versioned({
    task: withoutFallbacks(task),
    ...summary,
    displaced: packedIfAny(rescheduled),
    renamed: packedIfAny(renamed),
  });

export function decodeSummary(text: string): TaskSummary {
  const { stored, version } = parseVersioned(text);
  const { settledCount, changedAt, revision } = stored;
  const isWhole =
    typeof settledCount === 'number' &&
    typeof changedAt === 'number' &&
    typeof revision === 'string';
  if (!isWhole) throw new Error('A task’s summary is incomplete');
  const task = readTask(stored.task, version);
  const statesIfAny = (packed: unknown) =>
    packed === undefined ? [] : statesIn(task, packed, version);
  const rescheduled = statesIfAny(stored.displaced);
  // Version 1 did not list these, so they are read from the history when they are needed.
  const renamed = version === 1 ? undefined : statesIfAny(stored.renamed);
  return { task, settledCount, rescheduled, renamed, changedAt, revision };
}

export const encodeSettings = (settings: Settings): string => versioned(settings);

export function decodeSettings(text: string): Settings {
  const { stored, version } = parseVersioned(text);
  return readSettings(stored, version);
}
