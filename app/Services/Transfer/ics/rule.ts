import type { Component } from './components';
import { type FileTime, propertiesOf, readTime } from './properties';
import { LeftOut } from './remarks';

/** From Sunday, as `weekdayOf` counts. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** An RRULE of RFC 5545. An empty list means that the rule does not have that part. */
export interface Rule {
  frequency: 'SECONDLY' | 'MINUTELY' | 'HOURLY' | 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  count: number | null;
  until: FileTime | null;
  weekStart: number;
  months: number[];
  weekNumbers: number[];
  yearDays: number[];
  monthDays: number[];
  /** An `nth` of 0 is every such weekday. */
  weekdays: { nth: number; weekday: number }[];
  hours: number[];
  minutes: number[];
  positions: number[];
}

const listOf = <Item>(part: unknown) => [part ?? []].flat() as Item[];

function ruleFrom(parts: Record<string, unknown>): Rule {
  // RSCALE and SKIP (RFC 7529) name other calendars, and other ways to treat a missing date.
  const { rscale = 'GREGORIAN', skip = 'OMIT' } = parts;
  if (!parts.freq || rscale !== 'GREGORIAN' || skip !== 'OMIT') throw new LeftOut('unreadable');
  const count = Number(parts.count);
  return {
    frequency: listOf(parts.bysecond).length > 1 ? 'SECONDLY' : (parts.freq as Rule['frequency']),
    interval: Math.min(Number(parts.interval ?? 1), Number.MAX_SAFE_INTEGER),
    count: count > 0 ? count : null,
    until: parts.until ? readTime(parts.until) : null,
    // The library counts weekdays from 1.
    weekStart: Number(parts.wkst ?? 2) - 1,
    months: listOf(parts.bymonth),
    weekNumbers: listOf(parts.byweekno),
    yearDays: listOf(parts.byyearday),
    monthDays: listOf(parts.bymonthday),
    weekdays: listOf<string>(parts.byday).map((code) => ({
      nth: Number(code.slice(0, -2)),
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)),
    })),
    hours: listOf<number>(parts.byhour).sort((a, b) => a - b),
    minutes: listOf<number>(parts.byminute).sort((a, b) => a - b),
    positions: listOf(parts.bysetpos),
  };
}

export const rulesOf = (component: Component, name: 'RRULE' | 'EXRULE'): Rule[] =>
  propertiesOf(component, name)
    .map((property) => property[3] as Record<string, unknown>)
    .filter((parts) => Object.keys(parts).some(Boolean))
    .map(ruleFrom);
