import ICAL from 'ical.js';

import { readWall } from '@Planner/time/text';
import type { WallTime } from '@Types/time';

import type { Component } from './components';
import { LeftOut } from './remarks';

/** A parsed line, in the jCal form of RFC 7265. */
export type Property = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];

/** A time as the file writes it. Seconds are dropped, as alarms ring on the minute. */
export interface FileTime {
  wall: WallTime;
  isDate: boolean;
  /** Null for a floating time, which is the same on every clock. */
  zoneId: string | null;
}

/** For all of an item's lines of one name: 40,000 excluded dates, say. */
const LONGEST_PROPERTY = 1_000_000;
const TEXT_PROPERTIES = ['UID', 'SUMMARY', 'DESCRIPTION', 'LOCATION', 'TZID'];

/** The library wants keywords and the letters of a time in upper case, and no stray spaces. */
function tidied(line: string): string {
  const valueAt = line.lastIndexOf(':');
  return (
    line.slice(0, valueAt) +
    line
      .slice(valueAt)
      .replace(/\s|;\s*$/g, '')
      .toUpperCase()
  );
}

/** Throws if a line cannot be parsed. */
export function propertiesOf(component: Component, name: string): Property[] {
  const isText = TEXT_PROPERTIES.includes(name);
  let length = 0;
  return (component.lines[name] ?? []).map((line) => {
    length += line.length;
    if (!isText && length > LONGEST_PROPERTY) throw new LeftOut('tooComplex');
    const tidy = isText ? line.slice(0, LONGEST_PROPERTY) : tidied(line);
    return ICAL.parse.property(tidy, ICAL.design.icalendar) as Property;
  });
}

/** Empty if it is missing. A line with broken parameters is read from its first colon. */
export function textOf(component: Component, name: string): string {
  try {
    return String(propertiesOf(component, name)[0]?.[3] ?? '').trim();
  } catch {
    return (component.lines[name]?.[0] ?? '').replace(/^[^:]*:?/, '').trim();
  }
}

/** A date that is not marked VALUE=DATE comes from the library with an empty time. */
const TIME = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):(?:\d\d|Z)?(Z)?|TZ?::|T::)?$/;

export function readTime(value: unknown, zoneId?: string): FileTime {
  // A period begins with its start.
  const [, date, clock, utc] = TIME.exec(String(Array.isArray(value) ? value[0] : value)) ?? [];
  const wall = date === undefined ? null : readWall(`${date}T${clock ?? '00:00'}`);
  if (wall === null) throw new LeftOut('unreadable');
  const isDate = clock === undefined;
  return { wall, isDate, zoneId: isDate ? null : utc ? 'UTC' : zoneId || null };
}

const isEmpty = (value: unknown) => typeof value === 'string' && !/\d/.test(value);

export const timesIn = ([, { tzid }, , ...values]: Property): FileTime[] =>
  values.filter((value) => !isEmpty(value)).map((value) => readTime(value, tzid));

export const timesOf = (component: Component, name: string): FileTime[] =>
  propertiesOf(component, name).flatMap(timesIn);

export const timeOf = (component: Component, name: string): FileTime | undefined =>
  timesOf(component, name)[0];

/** From a duration such as -PT15M. */
export const minutesIn = (duration: unknown): number =>
  Math.round(ICAL.Duration.fromString(String(duration)).toSeconds() / 60);
