// Records as the store's text. Each says which version wrote it, and is migrated as it is read.
import * as v from 'valibot';

import { refKey } from '@Planner/occurrences/states';
import type { HistoryChunk, TaskSummary } from '@Planner/tasks/TaskHistory';
import { type OccurrenceState, type Settings, STORED_STATUSES, type Task } from '@Types/records';

import { STATE_FIELDS } from './records/fields';
import { FORMAT_VERSION, readerFor } from './records/migrations';

const readTask = readerFor('task', 'store');
const readState = readerFor('state', 'store');
const readSettings = readerFor('settings', 'store');

/** Version 1 did not mark its records. */
const VERSION = v.optional(v.number(), 1);
const ROWS = v.array(v.custom<unknown[]>(Array.isArray));

const versioned = (record: object) => JSON.stringify({ version: FORMAT_VERSION, ...record });

/** History is most of the store, so a state is a row of values, less its task and usual id. */
const COLUMNS = (Object.keys(STATE_FIELDS) as (keyof OccurrenceState)[]).filter(
  (name) => name !== 'taskId',
);

function toRow(state: OccurrenceState): unknown[] {
  const id = state.id === refKey(state) ? null : state.id;
  const values = { ...state, id, status: STORED_STATUSES.indexOf(state.status) };
  const row = COLUMNS.map((name) => values[name]);
  while (row.at(-1) === null) row.pop();
  return row;
}

function fromRow(task: Task, row: unknown[], version: number): OccurrenceState {
  const values: Record<string, unknown> = { taskId: task.id };
  COLUMNS.forEach((name, index) => (values[name] = row[index]));
  values.id ??= `${task.id}@${values.occurrenceAt}`;
  values.status = STORED_STATUSES[values.status as number];
  return readState(values, version, () => task);
}

const CHUNK = v.object({ version: VERSION, states: ROWS });

export const encodeChunk = (chunk: HistoryChunk): string =>
  versioned({ states: [...chunk.values()].map(toRow) });

export function decodeChunk(task: Task, text: string): HistoryChunk {
  const stored: unknown = JSON.parse(text);
  // Version 1 stored the bare rows.
  const { version, states } = v.parse(CHUNK, Array.isArray(stored) ? { states: stored } : stored);
  const chunk = new Map<number, OccurrenceState>();
  for (const row of states) {
    const state = fromRow(task, row, version);
    chunk.set(state.occurrenceAt, state);
  }
  return chunk;
}

const SUMMARY = v.object({
  version: VERSION,
  task: v.unknown(),
  settledCount: v.number(),
  /** The stored name for `rescheduled`. */
  displaced: ROWS,
  changedAt: v.number(),
  revision: v.string(),
});

export const encodeSummary = ({ rescheduled, ...summary }: TaskSummary): string =>
  versioned({ ...summary, displaced: rescheduled.map(toRow) });

export function decodeSummary(text: string): TaskSummary {
  const stored = v.parse(SUMMARY, JSON.parse(text));
  const { version, settledCount, changedAt, revision } = stored;
  const task = readTask(stored.task, version);
  const rescheduled = stored.displaced.map((row) => fromRow(task, row, version));
  return { task, settledCount, rescheduled, changedAt, revision };
}

export const encodeSettings = (settings: Settings): string => versioned(settings);

export function decodeSettings(text: string): Settings {
  const stored = v.parse(v.looseObject({ version: VERSION }), JSON.parse(text));
  return readSettings(stored, stored.version);
}
