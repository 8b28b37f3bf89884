import * as v from 'valibot';

import { ID, optional, plain, WALL_TIME } from '@Services/Storage/records/fieldTypes';
import { FORMAT_VERSION, readerFor } from '@Services/Storage/records/migrations';
import { FieldError, parserFor } from '@Services/Storage/records/parse';
import type { Contents, OccurrenceState, Task } from '@Types/records';
import type { Moment, WallTime } from '@Types/time';
import { messageOf } from '@Utils/text';

import { BACKUP_FORMAT, DAMAGED_CHARACTER, refuseIfTooLarge } from './format';
import { stateFrom, taskFrom, usableIds } from './fromRecords';
import { recordName, refusal, shown } from './refusals';

const RECORDS_PER_REPORT = 500;
const NOT_A_BACKUP = 'This file is not a Personal Planner Reminders backup';

const LIST = plain('a list in [ ]', v.custom<unknown[]>(Array.isArray));
const RECORD = plain<object>('a record in { }', v.looseObject({}));

/** The records are checked one at a time, so that a long import can pause and show progress. */
const parseOutline = parserFor({ tasks: LIST, occurrenceStates: LIST, settings: RECORD }, 'file');
const parseTask = readerFor('task', 'file', {
  seriesId: optional(ID),
  activeFrom: optional(WALL_TIME),
});
const parseState = readerFor('state', 'file');
const parseSettings = readerFor('settings', 'file');

function parseJson(text: string): unknown {
  const damagedAt = text.indexOf(DAMAGED_CHARACTER);
  if (damagedAt >= 0) {
    const line = text.slice(0, damagedAt).split('\n').length;
    throw new Error(
      `Line ${line} of this file is not UTF-8 text. If it is a backup, save it as UTF-8 and try again.`,
    );
  }
  // Trimming also takes off a byte-order mark.
  const json = text.trim();
  if (json === '') throw new Error('This file is empty.');
  if (!json.startsWith('{')) throw new Error(`${NOT_A_BACKUP}, which is JSON that starts with {.`);
  try {
    return JSON.parse(json);
  } catch (error) {
    const detail = messageOf(error).replace(/\s+/g, ' ');
    throw new Error(`This file is cut short or is not valid JSON (${detail}).`);
  }
}

/** Comes before every other check, since another format or version may differ in anything. */
function versionOf({ format, version }: Record<string, unknown>): number {
  if (format !== BACKUP_FORMAT) {
    throw new Error(`${NOT_A_BACKUP}: its "format" is ${shown(format)}.`);
  }
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new Error(
      `This backup is from a newer version of the app (file version ${version}). Update the app to import it.`,
    );
  }
  if (typeof version === 'number' && Number.isInteger(version) && version >= 1) return version;
  throw refusal('The backup', { version }, ['version'], `a number from 1 to ${FORMAT_VERSION}`);
}

/** A task of the file, with the place of each state that has named one of its occurrences. */
interface Owner {
  task: Task;
  index: number;
  stateIndexes: Map<WallTime, number>;
}

/**
 * The contents of a backup file, without its deleted tasks. Throws at the first fault, naming the
 * record and field. `onProgress` is awaited every few hundred records, so that it can yield.
 */
export async function readBackup(
  text: string,
  now: Moment,
  onProgress?: (fraction: number) => Promise<void> | undefined,
): Promise<Contents> {
  refuseIfTooLarge(text.length);
  const file = parseJson(text) as Record<string, unknown>;
  const version = versionOf(file);

  function checked<Shape>(
    parse: (record: unknown, version: number) => Shape,
    record: unknown,
    name: () => string,
  ): Shape {
    try {
      return parse(record, version);
    } catch (error) {
      throw error instanceof FieldError ? refusal(name(), record, error.path, error.wanted) : error;
    }
  }

  const outline = checked(parseOutline, file, () => 'The backup');
  const settings = checked(parseSettings, outline.settings, () => 'Settings');

  const tasks: Task[] = [];
  const states: OccurrenceState[] = [];
  const owners = new Map<string, Owner>();
  const usable = usableIds();

  function readTask(raw: unknown, index: number): void {
    const name = () => recordName('Task', index, raw);
    const record = checked(parseTask, raw, name);
    const twin = owners.get(record.id);
    if (twin) throw refusal(name(), raw, ['id'], `different from that of task ${twin.index + 1}`);
    const task = taskFrom(record, usable, now.zone);
    owners.set(record.id, { task, index, stateIndexes: new Map() });
    if (task.deletedAt === null) tasks.push(task);
  }

  function readState(raw: unknown, index: number): void {
    const name = () => recordName('Occurrence state', index, raw);
    const record = checked(
      (state) => parseState(state, version, (id) => owners.get(id)?.task),
      raw,
      name,
    );
    const owner = owners.get(record.taskId);
    if (!owner) throw refusal(name(), raw, ['taskId'], 'the id of a task in the file');
    const twin = owner.stateIndexes.get(record.occurrenceAt);
    if (twin !== undefined) {
      const wanted = `different from that of state ${twin + 1}, which has the same task`;
      throw refusal(name(), raw, ['occurrenceAt'], wanted);
    }
    owner.stateIndexes.set(record.occurrenceAt, index);
    if (owner.task.deletedAt === null) states.push(stateFrom(record, owner.task.id));
  }

  const taskCount = outline.tasks.length;
  const total = taskCount + outline.occurrenceStates.length;
  for (let index = 0; index < total; index++) {
    if (index % RECORDS_PER_REPORT === 0) await onProgress?.(index / total);
    if (index < taskCount) readTask(outline.tasks[index], index);
    else readState(outline.occurrenceStates[index - taskCount], index - taskCount);
  }
  await onProgress?.(1);
  return { tasks, states, settings };
}
