// The kinds of value that a record holds, each as the store keeps it and as a backup writes it.
import * as v from 'valibot';

import { FIRST_DAY } from '@Planner/tasks/validation';
import { MINUTES_PER_DAY, MS_PER_DAY } from '@Planner/time';
import { isBlank, isLongerThan } from '@Utils/text';

import {
  dayFrom,
  dayToText,
  END_DAY,
  FILE_YEARS,
  instantFrom,
  instantToText,
  minuteFrom,
  minuteToText,
  wallFrom,
  wallToText,
} from './fileTimes';

export type Schema<Value> = v.GenericSchema<unknown, Value>;

/** Where a record is read from. */
export type Source = 'store' | 'file';

export interface FieldType<Value> extends Record<Source, Schema<Value>> {
  /** Completes the sentence "This field must be …". */
  wanted: string;
  /** The value for a backup. */
  toFile(value: Value): unknown;
  /** The `store` check as a plain test, several times quicker, for values that history holds. */
  isStored?: (value: unknown) => boolean;
  /** What a missing value reads as. A field without it is required. */
  fallback?: Value;
}

/** The compiler objects when a field of `Shape` is missing from its list. */
export type FieldList<Shape> = { [Name in keyof Shape]-?: FieldType<Shape[Name]> };

/** A value that is the same in the store and in a file. */
export const plain = <Value>(wanted: string, schema: Schema<Value>): FieldType<Value> => ({
  wanted,
  store: schema,
  file: schema,
  toFile: (value) => value,
});

/** A value that a file holds as text. `read` returns null for text that is not what is wanted. */
export function asText<Value>(
  wanted: string,
  store: Schema<Value>,
  read: (text: string) => Value | null,
  toFile: (value: Value) => unknown = (value) => value,
): FieldType<Value> {
  const file = v.pipe(v.string(), v.transform(read), store as v.GenericSchema<Value | null, Value>);
  return { wanted, store, file, toFile };
}

const testedBy = <Value>(
  isStored: (value: unknown) => boolean,
  type: FieldType<Value>,
): FieldType<Value> => ({ ...type, isStored });

/** A field that may be null or left out, which is how a new field reads in older records. */
export function withDefault<Value>(type: FieldType<Value>, fallback: Value): FieldType<Value> {
  const lenient = (schema: Schema<Value>) => v.nullish(schema, fallback as never) as Schema<Value>;
  return {
    ...type,
    fallback,
    store: lenient(type.store),
    file: lenient(type.file),
  };
}

export const optional = <Value>(type: FieldType<Value>) => withDefault<Value | null>(type, null);

export const oneOf = <const Choice extends string | number>(choices: readonly Choice[]) =>
  testedBy(
    (value) => choices.includes(value as Choice),
    plain<Choice>(`one of ${choices.join(', ')}`, v.picklist(choices)),
  );

export const wholeNumber = (least: number, most: number) =>
  plain<number>(
    `a whole number from ${least} to ${most}`,
    v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most)),
  );

/** Trimmed. With `least` 0 it may be empty. */
export const text = (least: 0 | 1, most: number) =>
  asText(`text of ${least === 0 ? 'up' : least} to ${most} characters`, v.string(), (typed) => {
    const trimmed = typed.trim();
    return (least > 0 && isBlank(trimmed)) || isLongerThan(trimmed, most) ? null : trimmed;
  });

/** A list in any order, read as a sorted one with no doubles. */
export const setOf = (
  item: Schema<number>,
  least: number,
  most: number,
  rank = (value: number) => value,
): Schema<number[]> =>
  v.pipe(
    v.array(item),
    v.minLength(least),
    v.maxLength(most),
    v.transform((items) => [...new Set(items)].sort((a, b) => rank(a) - rank(b))),
  );

const INTEGER = v.custom<number>(Number.isInteger);

/** A time that the store counts in units of which a day has `perDay`. */
function timeType(
  wanted: string,
  perDay: number,
  read: (text: string) => number | null,
  toFile: (value: number) => string,
): FieldType<number> {
  // A day's margin, since a change of zone can carry a time over either end.
  const [least, most] = [(FIRST_DAY - 1) * perDay, (END_DAY + 1) * perDay];
  const isTime = (value: unknown) =>
    Number.isInteger(value) && (value as number) >= least && (value as number) <= most;
  return testedBy(isTime, asText(wanted, v.custom<number>(isTime), read, toFile));
}

const isId = (value: unknown) => typeof value === 'string' && value !== '';

export const FLAG = testedBy(
  (value) => typeof value === 'boolean',
  plain('true or false', v.boolean()),
);
export const ID = testedBy(isId, plain('text that is not empty', v.custom<string>(isId)));
export const COLOUR = asText<string>(
  'a hex colour such as #FD4E43',
  v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/)),
  (hex) => (hex.length === 4 ? hex.replace(/\w/g, '$&$&') : hex).toUpperCase(),
);
export const MINUTE = asText('a time of day such as 09:00', INTEGER, minuteFrom, minuteToText);
export const DAY = timeType(
  `a real date from ${FILE_YEARS}, written as 2027-01-31`,
  1,
  dayFrom,
  dayToText,
);
export const WALL_TIME = timeType(
  `a real date and time from ${FILE_YEARS} with no zone, written as 2027-01-31T09:00`,
  MINUTES_PER_DAY,
  wallFrom,
  wallToText,
);
export const INSTANT = timeType(
  `a real date and time from ${FILE_YEARS} with its zone, written as 2027-01-31T09:00:00Z`,
  MS_PER_DAY,
  instantFrom,
  instantToText,
);
