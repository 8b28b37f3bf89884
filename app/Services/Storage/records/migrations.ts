import type { OccurrenceState, Settings, Task } from '@Types/records';
import { memoize } from '@Utils/memoize';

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

/** The fields that a kind of record had in `version`, and the way from there to the present. */
export function formatOf(kind: keyof Records, version: number) {
  if (!Number.isInteger(version) || version < 1 || version > FORMAT_VERSION) {
    throw new Error(`Unknown version of a record: ${version}`);
  }
  const steps = RELEASED.slice(version - 1).flatMap((released) => released[kind] ?? []);
  return {
    fields: (steps[0]?.fields ?? FIELDS[kind]) as FieldList<Record<string, unknown>>,
    upgrade: (record: object, findTask: TaskFinder) =>
      steps.reduce((old, { upgrade }) => upgrade(old as never, findTask), record),
  };
}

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
  const readerAt = memoize((version: number) => {
    const { fields, upgrade } = formatOf(kind, version);
    return { parse: parserFor<object>({ ...fields, ...loosened }, source), upgrade };
  });
  return (record: unknown, version: number, findTask: TaskFinder = () => undefined): Result => {
    const { parse, upgrade } = readerAt(version);
    return upgrade(parse(record), findTask) as Result;
  };
}
