import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import type { FieldList, FieldType, Source } from './fieldTypes';

/** A record that cannot be read. An empty `path` means the record as a whole. */
export class FieldError extends Error {
  constructor(
    readonly path: string[],
    readonly wanted: string,
  ) {
    super(`"${path.join('.')}" must be ${wanted}`);
  }
}

export const typesIn = <Shape>(fields: FieldList<Shape>) =>
  Object.entries(fields as Record<string, FieldType<unknown>>).map(([name, type]) => ({
    name,
    type,
  }));

/** A record with every field at its fallback. Copying one is quicker than adding field by field. */
export const blankOf = <Shape>(fields: FieldList<Shape>): Record<string, unknown> =>
  Object.fromEntries(typesIn(fields).map(({ name, type }) => [name, type.fallback]));

/** One field's value, checked. Throws a `FieldError`. */
export function readField(name: string, type: FieldType<unknown>, source: Source, value: unknown) {
  if ((value === null || value === undefined) && type.fallback !== undefined) return type.fallback;
  if (source === 'store' && type.isStored?.(value)) return value;
  const result = v.safeParse(type[source], value, { abortEarly: true });
  if (result.success) return result.output;
  const path = result.issues[0].path?.map(({ key }) => String(key)) ?? [];
  throw new FieldError([name, ...path], type.wanted);
}

/** A function that checks a record against `fields`, and drops any others that it has. */
export function parserFor<Shape>(fields: FieldList<Shape>, source: Source) {
  const types = typesIn(fields);
  const blank = blankOf(fields);
  return (record: unknown): Shape => {
    if (typeof record !== 'object' || record === null) throw new FieldError([], 'a record in { }');
    const parsed = { ...blank };
    types.forEach(({ name, type }) => {
      parsed[name] = readField(name, type, source, (record as Record<string, unknown>)[name]);
    });
    return parsed as Shape;
  };
}

/** A function that gives a record as `source` holds it. Fields at their fallback are left out. */
export function writerFor<Shape>(fields: FieldList<Shape>, source: Source) {
  const types = typesIn(fields);
  return (record: Shape): Record<string, unknown> => {
    const written: Record<string, unknown> = {};
    types.forEach(({ name, type }) => {
      const value = record[name as keyof Shape];
      if (isEqual(value, type.fallback)) return;
      written[name] = source === 'file' ? type.toFile(value) : value;
    });
    return written;
  };
}
