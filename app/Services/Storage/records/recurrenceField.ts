import * as v from 'valibot';

import { COUNT_LIMIT, INTERVAL_LIMIT, TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import { MONTH_EDGES, type Recurrence, WEEKS_OF_MONTH } from '@Types/recurrence';

import { DAY, type FieldType, MINUTE, type Schema, type Source, wholeNumber } from './fieldTypes';

const WEEKDAY = wholeNumber(0, 6).store;
const DATE = wholeNumber(1, 31).store;

/** A list in any order, read as a sorted one with no doubles. */
const setOf = (item: Schema<number>, most: number, rank = (value: number) => value) =>
  v.pipe(
    v.array(item),
    v.nonEmpty(),
    v.maxLength(most),
    v.transform((items) => [...new Set(items)].sort((a, b) => rank(a) - rank(b))),
  );

function schemaFor(source: Source): Schema<Recurrence> {
  const shared = {
    interval: v.optional(wholeNumber(1, INTERVAL_LIMIT).store, 1),
    times: setOf(MINUTE[source], TIMES_PER_DAY_LIMIT),
    end: v.nullish(
      v.union([
        v.strictObject({ until: DAY[source] }),
        v.strictObject({ count: wholeNumber(0, COUNT_LIMIT).store }),
      ]),
      null,
    ),
  };
  const on = v.variant('kind', [
    v.object({ kind: v.literal('date'), date: DATE }),
    v.object({ kind: v.literal('weekday'), nth: v.picklist(WEEKS_OF_MONTH), weekday: WEEKDAY }),
    v.object({ kind: v.picklist(MONTH_EDGES) }),
  ]);
  const weekdays = setOf(WEEKDAY, 7, (weekday) => weekday || 7);
  return v.variant('frequency', [
    v.object({ frequency: v.literal('daily'), ...shared }),
    v.object({ frequency: v.literal('weekly'), weekdays, ...shared }),
    v.object({ frequency: v.literal('monthly'), on, ...shared }),
    v.object({ frequency: v.literal('yearly'), date: DATE, ...shared }),
  ]);
}

export const RECURRENCE: FieldType<Recurrence> = {
  wanted: 'as in a rule such as {"frequency": "weekly", "weekdays": [1], "times": ["09:00"]}',
  store: schemaFor('store'),
  file: schemaFor('file'),
  toFile: ({ times, end, ...rule }) => ({
    ...rule,
    times: times.map(MINUTE.toFile),
    end: end && 'until' in end ? { until: DAY.toFile(end.until) } : (end ?? undefined),
  }),
};
