import * as v from 'valibot';

import { limitPassedBy, limitWords, STATE_LIMIT, TASK_LIMIT } from '@Services/Storage/capacity';
import { ID, optional, plain, WALL_TIME, withDefault } from '@Services/Storage/records/fieldTypes';
import { FORMAT_VERSION, readerFor } from '@Services/Storage/records/migrations';
import { FieldError, parserFor } from '@Services/Storage/records/parse';
import { unpackStates } from '@Services/Storage/records/stateColumns';
import type { Contents, OccurrenceState, Task } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';

import { type ProgressListener, refuseIfTooLarge } from '../fileTypes';
import { overLimit, Refusal } from '../Refusal';
import { fault, recordName, shown } from './faults';
import { BACKUP_FORMAT } from './format';
import { taskFrom, tidyState, usableIds } from './fromRecords';
import { parseJson } from './parseJson';

const RECORDS_PER_REPORT = 500;

const LIST = plain('a list in [ ]', v.custom<unknown[]>(Array.isArray));
const RECORD = plain(
  'a record in { }',
  v.custom<object>((value) => typeof value === 'object' && value !== null),
);

/** The records are checked one at a time, so that a long import can pause and show progress. */
const outlineParser = (states: typeof LIST, history: typeof LIST) =>
  parserFor({ tasks: LIST, occurrenceStates: states, history, settings: RECORD }, 'file');
const parseListedOutline = outlineParser(LIST, withDefault(LIST, []));
const parsePackedOutline = outlineParser(withDefault(LIST, []), LIST);
const parseTask = readerFor('task', 'file', {
  seriesId: optional(ID),
  activeFrom: optional(WALL_TIME),
});
const parseState = readerFor('state', 'file');
const parseHistory = parserFor({ taskId: ID, occurrenceAt: LIST }, 'file');
const parseSettings = readerFor('settings', 'file');

/** Comes before every other check, since another format or version may differ in anything. */
function versionOf({ format, version }: Record<string, unknown>): number {
  if (format !== BACKUP_FORMAT) throw new Refusal('unknown', `Its "format" is ${shown(format)}.`);
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new Refusal('newer', `It is file version ${version}. Update the app to import it.`);
  }
  if (typeof version === 'number' && Number.isInteger(version) && version >= 1) return version;
  throw fault('The backup', { version }, ['version'], `a number from 1 to ${FORMAT_VERSION}`);
}

/** Runs `parse`, and names the record and field if it fails. */
function checked<Shape>(record: unknown, name: () => string, parse: () => Shape): Shape {
  try {
    return parse();
  } catch (error) {
    throw error instanceof FieldError ? fault(name(), record, error.path, error.wanted) : error;
  }
}

/** A task of the file. `times` are those of its states so far. */
interface Owner {
  task: Task;
  index: number;
  hasHistory?: boolean;
  times?: Map<WallTime, number>;
}

/** The contents of a backup, without its deleted tasks. Throws a `Refusal` at the first fault. */
export async function readBackup(
  text: string,
  now: Moment,
  onProgress?: ProgressListener,
): Promise<Contents> {
  refuseIfTooLarge(text.length);
  const file = parseJson(text);
  const version = versionOf(file);
  const parseOutline = version > 1 && 'history' in file ? parsePackedOutline : parseListedOutline;
  const outline = checked(
    file,
    () => 'The backup',
    () => parseOutline(file),
  );
  if (outline.tasks.length > TASK_LIMIT) throw overLimit(limitWords(TASK_LIMIT, 'tasks'));
  const settings = checked(
    outline.settings,
    () => 'Settings',
    () => parseSettings(outline.settings, version),
  );

  const tasks: Task[] = [];
  const states: OccurrenceState[] = [];
  const owners = new Map<string, Owner>();
  const usable = usableIds();
  let stateCount = 0;

  function countStates(count: number): void {
    stateCount += count;
    if (stateCount > STATE_LIMIT) throw overLimit(limitWords(STATE_LIMIT, 'entries of history'));
  }

  function ownerOf(taskId: string): Owner {
    const owner = owners.get(taskId);
    if (owner && !owner.hasHistory) return owner;
    throw new FieldError(
      ['taskId'],
      `the id of a task ${owner ? 'with no other history' : 'in the file'}`,
    );
  }

  function keep(state: OccurrenceState, { task }: Owner): void {
    if (task.deletedAt === null) states.push(tidyState(state, task.id));
  }

  function readTask(raw: unknown, index: number): void {
    const record = parseTask(raw, version);
    const twin = owners.get(record.id);
    if (twin) throw new FieldError(['id'], `different from that of task ${twin.index + 1}`);
    const task = taskFrom(record, usable, now.zone);
    owners.set(record.id, { task, index });
    if (task.deletedAt === null) tasks.push(task);
  }

  function readHistory(raw: unknown): void {
    const { taskId, occurrenceAt } = parseHistory(raw);
    const owner = ownerOf(taskId);
    countStates(occurrenceAt.length);
    owner.hasHistory = true;
    let last = -Infinity;
    unpackStates(owner.task, raw, version).forEach((state, index) => {
      if (state.occurrenceAt <= last) throw new FieldError(['occurrenceAt', `${index}`], 'above 0');
      last = state.occurrenceAt;
      keep(state, owner);
    });
  }

  function readState(raw: unknown, index: number): void {
    countStates(1);
    const state = parseState(raw, version, (id) => owners.get(id)?.task);
    const owner = ownerOf(state.taskId);
    const twin = (owner.times ??= new Map()).get(state.occurrenceAt);
    if (twin !== undefined) {
      const wanted = `different from that of state ${twin + 1}, which has the same task`;
      throw new FieldError(['occurrenceAt'], wanted);
    }
    owner.times.set(state.occurrenceAt, index);
    keep(state, owner);
  }

  const total = outline.tasks.length + outline.history.length + outline.occurrenceStates.length;
  let done = 0;
  async function readAll(kind: string, list: unknown[], read: typeof readTask): Promise<void> {
    for (let index = 0; index < list.length; index++) {
      if (done++ % RECORDS_PER_REPORT === 0) await onProgress?.((done - 1) / total);
      const raw = list[index];
      checked(
        raw,
        () => recordName(kind, index, raw),
        () => read(raw, index),
      );
      // Frees the file's record, so that a large backup is not in memory twice.
      list[index] = null;
    }
  }

  await readAll('Task', outline.tasks, readTask);
  const limit = limitPassedBy(tasks);
  if (limit) throw overLimit(limit);
  await readAll('History', outline.history, readHistory);
  await readAll('Occurrence state', outline.occurrenceStates, readState);
  await onProgress?.(1);
  return { tasks, states, settings };
}
