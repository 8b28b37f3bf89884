import type { Zone } from '@Types/time';
import { memoize } from '@Utils/memoize';

import { MS_PER_MINUTE } from './index';
import { createZone } from './zone';

const UNITS = ['year', 'month', 'day', 'hour', 'minute'] as const;

/** The zone with that IANA name, such as Europe/London, or null if the device does not know it. */
export const zoneNamed = memoize((id: string): Zone | null => {
  let format: Intl.DateTimeFormat;
  try {
    const units = Object.fromEntries(UNITS.map((unit) => [unit, 'numeric']));
    format = new Intl.DateTimeFormat('en-US', { ...units, hourCycle: 'h23', timeZone: id });
  } catch {
    return null;
  }
  return createZone(id, (instant) => {
    const parts = format.formatToParts(instant);
    const [year = 0, month = 0, day, hour = 0, minute] = UNITS.map((unit) =>
      Number(parts.find(({ type }) => type === unit)?.value),
    );
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute) / MS_PER_MINUTE;
    return wall - Math.floor(instant / MS_PER_MINUTE);
  });
});
