import type { Instant, Moment, WallTime, Zone } from '@Types/time';

import { dayOf, MS_PER_DAY, MS_PER_MINUTE } from './index';

/** Asks `readOffset` once per day, and per instant only on a day when the clocks change. */
export function createZone(id: string, readOffset: (instant: Instant) => number): Zone {
  const steadyOffsets = new Map<number, number | null>();
  return {
    id,
    offsetAt(instant) {
      const day = Math.floor(instant / MS_PER_DAY);
      let steady = steadyOffsets.get(day);
      if (steady === undefined) {
        const atStart = readOffset(day * MS_PER_DAY);
        steady = atStart === readOffset((day + 1) * MS_PER_DAY) ? atStart : null;
        steadyOffsets.set(day, steady);
      }
      return steady ?? readOffset(instant);
    },
  };
}

export const toWall = (instant: Instant, zone: Zone): WallTime =>
  Math.floor(instant / MS_PER_MINUTE + zone.offsetAt(instant));

/** A time that a clock change skips comes later by the gap; a doubled time is the first one. */
export function toInstant(time: WallTime, zone: Zone): Instant {
  const asUtc = time * MS_PER_MINUTE;
  const before = zone.offsetAt(asUtc - MS_PER_DAY);
  const after = zone.offsetAt(asUtc + MS_PER_DAY);
  const onOldClock = asUtc - before * MS_PER_MINUTE;
  if (before === after || zone.offsetAt(onOldClock) === before) return onOldClock;
  const onNewClock = asUtc - after * MS_PER_MINUTE;
  return zone.offsetAt(onNewClock) === after ? onNewClock : onOldClock;
}

export function momentAt(instant: Instant, zone: Zone): Moment {
  const wall = toWall(instant, zone);
  return { instant, wall, day: dayOf(wall), zone };
}
