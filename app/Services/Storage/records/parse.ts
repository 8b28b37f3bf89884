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

const typesIn = <Shape>(fields: FieldList<Shape>) =>
  Object.entries(fields as Record<string, FieldType<unknown>>);

/** A function that checks a record against `fields`, and drops any others that it has. */
export function parserFor<Shape>(fields: FieldList<Shape>, source: Source) {
  const schema = v.object(
    Object.fromEntries(typesIn(fields).map(([name, type]) => [name, type[source]])),
  );
  return (record: unknown): Shape => {
    const result = v.safeParse(schema, record, { abortEarly: true });
    if (result.success) return result.output as Shape;
    const path = result.issues[0].path?.map(({ key }) => String(key)) ?? [];
    const field = fields[path[0] as keyof Shape] as FieldType<unknown> | undefined;
    throw new FieldError(path, field?.wanted ?? 'a record in { }');
  };
}

/** A function that gives a record as a backup holds it. */
export function writerFor<Shape>(fields: FieldList<Shape>) {
  const types = typesIn(fields);
  return (record: Shape): Record<string, unknown> => {
    const written: Record<string, unknown> = {};
    for (const [name, type] of types) written[name] = type.toFile(record[name as keyof Shape]);
    return written;
  };
}
