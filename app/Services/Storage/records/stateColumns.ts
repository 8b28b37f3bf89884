// History is most of the store and of a backup, so a task's states are written a field at a time:
// {"occurrenceAt": [30012000, 1440], "status": [2, 0]}. Each number is the step from the one before.
import { refKey } from '@Planner/occurrences/states';
import { type OccurrenceState, STORED_STATUSES, type Task } from '@Types/records';
import { memoize } from '@Utils/memoize';

import { STATE_FIELDS } from './fields';
import { formatOf, readerFor } from './migrations';
import { blankOf, FieldError, readField, typesIn } from './parse';

type Values = Record<string, unknown>;

const columnsOf = (fields: Parameters<typeof typesIn<Values>>[0]) =>
  typesIn(fields).filter(({ name }) => name !== 'taskId');

const COLUMNS = columnsOf(STATE_FIELDS);

/** A status is its place in the list, and the usual id is left out. */
function packedValue(state: OccurrenceState, name: string): unknown {
  if (name === 'status') return STORED_STATUSES.indexOf(state.status);
  if (name === 'id' && state.id === refKey(state)) return null;
  return state[name as keyof OccurrenceState];
}

/** Nulls at the end of a column are left out, and so is a column of nothing else. */
export function packStates(states: readonly OccurrenceState[]): Record<string, unknown[]> {
  const packed: Record<string, unknown[]> = {};
  for (const { name } of COLUMNS) {
    let total = 0;
    let length = 0;
    const column = states.map((state, index) => {
      const value = packedValue(state, name);
      if (value !== null) length = index + 1;
      if (typeof value !== 'number') return value;
      const step = value - total;
      total = value;
      return step;
    });
    if (length > 0) packed[name] = column.slice(0, length);
  }
  return packed;
}

const formatAt = memoize((version: number) => {
  const { fields, upgrade } = formatOf('state', version);
  return { columns: columnsOf(fields), blank: blankOf(fields), upgrade };
});

/**
 * Throws a `FieldError` whose path is the column and the place in it. Start-up, Calendar and
 * Analytics wait for this, so it makes one object for each state and skips absent columns.
 */
export function unpackStates(task: Task, packed: unknown, version: number): OccurrenceState[] {
  const { columns, blank, upgrade } = formatAt(version);
  const times = (packed as Values).occurrenceAt;
  if (!Array.isArray(times)) throw new FieldError(['occurrenceAt'], 'a list in [ ]');
  const states = times.map((): Values => ({ ...blank }));
  columns.forEach(({ name, type }) => {
    const column = (packed as Values)[name] ?? [];
    const isRequired = type.fallback === undefined && name !== 'id';
    if (!Array.isArray(column) || column.length > states.length) {
      throw new FieldError([name], 'a list no longer than "occurrenceAt"');
    }
    let total = 0;
    let index = 0;
    try {
      for (const end = isRequired ? states.length : column.length; index < end; index++) {
        let value: unknown = column[index];
        if (typeof value === 'number') {
          total += value;
          value = name === 'status' ? STORED_STATUSES[total] : total;
          if (!type.isStored?.(value)) value = readField(name, type, 'store', value);
        } else if (value !== null || isRequired) value = readField(name, type, 'file', value);
        if (value !== null) (states[index] as Values)[name] = value;
      }
    } catch {
      throw new FieldError([name, String(index)], `a step that leads to a valid "${name}"`);
    }
  });
  const findTask = () => task;
  const prefix = `${task.id}@`;
  return states.map((state) => {
    state.taskId = task.id;
    state.id ??= prefix + (state.occurrenceAt as number);
    return upgrade(state, findTask) as OccurrenceState;
  });
}

const readState = readerFor('state', 'store');

/** Store schema 1 kept each state as a row of values, in the order of its fields. */
export function readRows(task: Task, rows: unknown): OccurrenceState[] {
  const { columns, blank } = formatAt(1);
  return (rows as unknown[][]).map((row) => {
    const values: Values = { ...blank, taskId: task.id };
    for (let index = 0; index < row.length; index++)
      values[columns[index]?.name ?? ''] = row[index];
    values.id ??= `${task.id}@${values.occurrenceAt}`;
    values.status = STORED_STATUSES[values.status as number];
    return readState(values, 1, () => task);
  });
}
