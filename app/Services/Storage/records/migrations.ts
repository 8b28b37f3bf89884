import type { OccurrenceState, Settings, Task } from '@Types/records';

import { SETTINGS_FIELDS, STATE_FIELDS, TASK_FIELDS } from './fields';
import type { FieldList, Source } from './fieldTypes';
import { parserFor } from './parse';
import { type TaskFinder, VERSION_1 } from './version1';

interface Records {
  task: Task;
  state: OccurrenceState;
  settings: Settings;
}

/** One kind of record in a released version: its fields then, and the step to the next version. */
interface Migration {
  fields: object;
  upgrade: (record: never, findTask: TaskFinder) => object;
}

/** Oldest first. A kind that a version leaves out was the same as in the next. */
const RELEASED: Partial<Record<keyof Records, Migration>>[] = [VERSION_1];

const FIELDS = { task: TASK_FIELDS, state: STATE_FIELDS, settings: SETTINGS_FIELDS };

/** Both the store's schema and the backup's version. */
export const FORMAT_VERSION = RELEASED.length + 1;

/**
 * A function that checks a record of any version and returns it in the present one. It throws a
 * `FieldError`. `loosened` stands in for fields that this source may leave out.
 */
export function readerFor<Kind extends keyof Records, Loosened extends object = object>(
  kind: Kind,
  source: Source,
  loosened?: FieldList<Loosened>,
) {
  type Result = Omit<Records[Kind], keyof Loosened> & Loosened;
  const readers = Array.from({ length: FORMAT_VERSION }, (_, index) => {
    const steps = RELEASED.slice(index).flatMap((version) => version[kind] ?? []);
    const fields = { ...(steps[0]?.fields ?? FIELDS[kind]), ...loosened };
    const parse = parserFor<object>(fields, source);
    return (record: unknown, findTask: TaskFinder) =>
      steps.reduce((old, { upgrade }) => upgrade(old as never, findTask), parse(record)) as Result;
  });
  return (record: unknown, version: number, findTask: TaskFinder = () => undefined): Result => {
    const read = readers[version - 1];
    if (!read) throw new Error(`Unknown version of a record: ${version}`);
    return read(record, findTask);
  };
}
