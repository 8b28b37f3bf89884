import * as v from 'valibot';

import { COUNT_LIMIT, INTERVAL_LIMIT, TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import { MONTH_EDGES, type Recurrence, WEEKS_OF_MONTH } from '@Types/recurrence';

import {
  DAY,
  type FieldType,
  MINUTE,
  type Schema,
  setOf,
  type Source,
  wholeNumber,
} from './fieldTypes';

const WEEKDAY = wholeNumber(0, 6).store;
const DATE = wholeNumber(1, 31).store;

function schemaFor(source: Source): Schema<Recurrence> {
  const shared = {
    interval: v.optional(wholeNumber(1, INTERVAL_LIMIT).store, 1),
    times: setOf(MINUTE[source], 1, TIMES_PER_DAY_LIMIT),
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
  const weekdays = setOf(WEEKDAY, 1, 7, (weekday) => weekday || 7);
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
