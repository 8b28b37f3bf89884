import { readDay, readWall } from '@Planner/time/text';
import { createZone, momentAt, toInstant } from '@Planner/time/zone';

const zones = new Map();

/** A real zone from Node's own tables, whatever zone the tests run in. */
export function zoneNamed(id) {
  if (!zones.has(id)) {
    const format = new Intl.DateTimeFormat('en-GB', { timeZone: id, timeZoneName: 'longOffset' });
    const readOffset = (instant) => {
      const [, sign, hours, minutes] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(format.format(instant));
      return sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) || 0 : 0;
    };
    zones.set(id, createZone(id, readOffset));
  }
  return zones.get(id);
}

function required(value, text) {
  if (value === null) throw new Error(`Not a time: ${text}`);
  return value;
}

export const wall = (text) => required(readWall(text), text);
export const day = (text) => required(readDay(text), text);

export function moment(text, zoneId = 'Europe/London') {
  const zone = zoneNamed(zoneId);
  return momentAt(toInstant(wall(text), zone), zone);
}
