// The coming instances of a repeating item. Each is named by its start, on the item's own clock.
import { TIMES_PER_DAY_LIMIT } from '@Constants/limits';
import { LAST_DAY } from '@Planner/tasks/validation';
import { dayOf, minuteOfDay, MINUTES_PER_DAY, timeOn } from '@Planner/time';
import type { Day, WallTime } from '@Types/time';

import { expand, lastCounted } from './expand';
import type { Item } from './items';
import { type FileTime, timesOf } from './properties';
import { LeftOut } from './remarks';
import { type Rule, rulesOf } from './rule';
import type { WorkBudget } from './WorkBudget';
import type { FileZones } from './zones';

const END = timeOn(LAST_DAY + 1);
const YEAR = 366 * MINUTES_PER_DAY;
/** Weekdays and leap years come round together in this many years. */
const CALENDAR_CYCLE_YEARS = 28;

export interface Instances {
  /** The first RRULE. An item with only RDATEs has none. */
  rule: Rule | undefined;
  /** What the rules name, up to `windowEnd`, which is long enough to show their whole pattern. */
  ruled: WallTime[];
  /** The start and each RDATE. */
  listed: WallTime[];
  windowEnd: WallTime;
  /** No rule names anything after this. Infinity if one has no end. */
  last: WallTime;
}

/** Apps name a whole day in UTC by its first or last second, in a zone that the file does not give. */
function dayMeantBy(utc: WallTime): Day {
  const nearestMidnight = dayOf(utc + MINUTES_PER_DAY / 2 - 1);
  return (utc + 1) % 15 === 0 ? nearestMidnight - 1 : nearestMidnight;
}

/** Which instance an EXDATE, RDATE or RECURRENCE-ID means. Apps mix dates with times here. */
export function instanceAt(time: FileTime, start: FileTime, zones: FileZones): WallTime {
  const isWholeDay = start.isDate && start.zoneId === null;
  if (isWholeDay && time.zoneId === 'UTC') return timeOn(dayMeantBy(time.wall));
  const wall = time.zoneId === null || isWholeDay ? time.wall : zones.convert(time, start.zoneId);
  return time.isDate || start.isDate ? timeOn(dayOf(wall), minuteOfDay(start.wall)) : wall;
}

function lastOf(rule: Rule, start: FileTime, zones: FileZones, budget: WorkBudget): WallTime {
  const { until, count } = rule;
  let last = until ? instanceAt(until, start, zones) : Infinity;
  if (until?.isDate) last = timeOn(dayOf(last) + 1) - 1;
  if (count) last = Math.min(last, lastCounted(rule, start.wall, Math.min(last + 1, END), budget));
  return last < END ? last : Infinity;
}

function windowFor({ frequency, interval, months, monthDays, yearDays, weekNumbers }: Rule) {
  const followsDates =
    frequency === 'MONTHLY' ||
    frequency === 'YEARLY' ||
    [months, monthDays, yearDays, weekNumbers].some((part) => part.length > 0);
  const unitsPerDay = frequency === 'HOURLY' ? 24 : frequency === 'MINUTELY' ? MINUTES_PER_DAY : 1;
  return (followsDates ? CALENDAR_CYCLE_YEARS : 3) * YEAR * Math.ceil(interval / unitsPerDay);
}

/** The instances that fall due after `now`. */
export function comingInstances(
  item: Item,
  start: FileTime,
  now: WallTime,
  zones: FileZones,
  budget: WorkBudget,
): Instances {
  const rules = rulesOf(item.component, 'RRULE');
  // Two days either side of now covers every change of zone.
  const near = now - (item.dueFor(start.wall) - start.wall);
  const margin = 2 * MINUTES_PER_DAY;
  const isComing = (time: WallTime) =>
    time > near + margin || (time > near - margin && item.dueFor(time) > now);
  const from = Math.max(near - margin, start.wall);
  const windowEnd = Math.min(
    from + rules.reduce((most, rule) => Math.max(most, windowFor(rule)), 0),
    END,
  );

  function expanded(written: Rule) {
    const rule = start.isDate ? { ...written, hours: [], minutes: [] } : written;
    const last = lastOf(rule, start, zones, budget);
    const times: WallTime[] = [];
    if (last < from) return { times, last };
    for (const time of expand(rule, start.wall, [from, Math.min(windowEnd, last + 1)], budget)) {
      if (time - (times.at(-TIMES_PER_DAY_LIMIT) ?? -Infinity) < MINUTES_PER_DAY) {
        throw new LeftOut('tooFrequent');
      }
      times.push(time);
    }
    return { times, last };
  }

  const named = rules.map(expanded);
  const barred = new Set(rulesOf(item.component, 'EXRULE').flatMap((rule) => expanded(rule).times));
  const coming = (times: WallTime[]) =>
    [...new Set(times)].filter((time) => isComing(time) && !barred.has(time)).sort((a, b) => a - b);
  const added = timesOf(item.component, 'RDATE').map((time) => instanceAt(time, start, zones));
  // Ending a repeat before its start is how some apps delete all of it.
  const hasStart = named.length === 0 || named.some(({ last }) => last >= start.wall);
  return {
    rule: rules[0],
    ruled: coming(named.flatMap(({ times }) => times)),
    listed: coming(hasStart ? [start.wall, ...added] : added),
    windowEnd,
    last: named.reduce((latest, { last }) => Math.max(latest, last), -Infinity),
  };
}
