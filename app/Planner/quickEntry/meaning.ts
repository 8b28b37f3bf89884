import isEqual from 'fast-deep-equal';

import type { Frequency } from '@Types/recurrence';

import type { TypedField } from './entry';
import type { Meaning } from './types';

const keysOf = (means: Meaning) => Object.keys(means) as (keyof Meaning)[];

export const isEmpty = (means: Meaning): boolean => keysOf(means).length === 0;

export const hasOnly = (means: Meaning, ...keys: (keyof Meaning)[]): boolean =>
  keysOf(means).every((key) => keys.includes(key));

/** Whether both give the same thing, such as a day, whatever its value. */
export const overlap = (a: Meaning, b: Meaning): boolean =>
  keysOf(a).some((key) => key !== 'alerts' && key in b);

/** "Tonight" and "8am" cannot both be when. */
function isOutsidePart({ parts: [part] = [] }: Meaning, { times: [time] = [] }: Meaning): boolean {
  if (!part || time?.form !== 'stated' || part.name === 'midday') return false;
  if (part.name === 'night') return time.hour > 6 && time.hour < 17;
  return (part.name === 'morning') !== time.hour < 12;
}

/** "Saturday" cannot be the start of "on Sundays". */
const isOutsideWeekdays = ({ weekdays }: Meaning, { day }: Meaning): boolean =>
  day?.kind === 'weekday' && !!weekdays && !weekdays.includes(day.weekday);

const contradicts = (a: Meaning, b: Meaning): boolean =>
  isOutsidePart(a, b) || isOutsideWeekdays(a, b);

export const clash = (a: Meaning, b: Meaning): boolean =>
  keysOf(a).some((key) => key !== 'alerts' && key in b && !isEqual(a[key], b[key])) ||
  contradicts(a, b) ||
  contradicts(b, a);

export function meaningOf(phrases: readonly { means: Meaning }[]): Meaning {
  const all: Meaning = {};
  for (const { means } of phrases) {
    const alerts = all.alerts && means.alerts && { alerts: [...all.alerts, ...means.alerts] };
    Object.assign(all, means, alerts);
  }
  return all;
}

export const every = (frequency: Frequency, interval = 1): Meaning => ({
  every: { frequency, interval },
});

export const namesRepeat = (means: Meaning): boolean =>
  !!(means.every ?? means.implied ?? means.weekdays ?? means.withinDay);

/** "8am and 8pm" repeats too. */
export const repeats = (means: Meaning): boolean =>
  namesRepeat(means) || ((means.times ?? means.parts)?.length ?? 0) > 1;

export const namesDay = (means: Meaning): boolean =>
  !!(means.day ?? means.firstDay ?? means.weekdays);

export const namesTime = (means: Meaning): boolean =>
  !!(means.times ?? means.parts ?? means.anyTime);

/** The fields that one phrase fills, within the `whole` that was read. */
export function fieldsOf(means: Meaning, whole: Meaning = means): TypedField[] {
  const fields: TypedField[] = [];
  if (namesDay(means)) fields.push('date');
  // "Tonight" gives the time only when no hour is named.
  const yieldsTime = !means.times && whole.times && (means.day || namesRepeat(means));
  if (namesTime(means) && !yieldsTime) fields.push('time');
  if (repeats(means) || means.exceptWeekdays) fields.push('repeat');
  if (means.until) fields.push('until');
  if (means.alerts) fields.push('earlyAlerts');
  if (means.colour) fields.push('colour');
  return fields;
}
