import ICAL from 'ical.js';

import { LAST_DAY } from '@Planner/tasks/validation';
import { MINUTES_PER_DAY, MS_PER_MINUTE, timeOn } from '@Planner/time';
import { zoneNamed } from '@Planner/time/namedZone';
import { toInstant, toWall } from '@Planner/time/zone';
import type { WallTime, Zone } from '@Types/time';
import { memoize } from '@Utils/memoize';
import { partitionPoint } from '@Utils/sorted';

import type { Component } from './components';
import { expand, lastCounted } from './expand';
import { type FileTime, textOf, timeOf, timesOf } from './properties';
import { LeftOut } from './remarks';
import { rulesOf } from './rule';
import type { WorkBudget } from './WorkBudget';

const UTC: Zone = { id: 'UTC', offsetAt: () => 0 };
const END = timeOn(LAST_DAY + 1);
const CHANGE_LIMIT = 5000;

/** Each clock change that a STANDARD or DAYLIGHT part describes. `at` is in UTC minutes. */
function changesIn(part: Component, budget: WorkBudget) {
  const [before = 0, after = 0] = ['TZOFFSETFROM', 'TZOFFSETTO'].map(
    (name) => ICAL.UtcOffset.fromString(textOf(part, name)).toSeconds() / 60,
  );
  const start = timeOf(part, 'DTSTART')?.wall ?? 0;
  const onOldClock = ({ wall, zoneId, isDate }: FileTime) =>
    wall + (zoneId ? before : isDate ? MINUTES_PER_DAY - 1 : 0);
  const times = [start, ...timesOf(part, 'RDATE').map(onOldClock)];
  for (const rule of rulesOf(part, 'RRULE')) {
    const counted = rule.count ? lastCounted(rule, start, END, budget) : END;
    const last = Math.min(rule.until ? onOldClock(rule.until) : END, counted, END);
    // Outlook starts its rules in 1601, and nothing that early is imported.
    for (const time of expand(rule, start, [0, last + 1], budget)) {
      if (times.push(time) > CHANGE_LIMIT) throw new LeftOut('tooComplex');
    }
  }
  return times.map((time) => ({ at: time - before, before, after }));
}

/** Null if the VTIMEZONE says nothing that can be used. */
function describedZone(id: string, definition: Component, budget: WorkBudget): Zone | null {
  try {
    const changes = definition.children.flatMap((part) => changesIn(part, budget));
    const [first] = changes.sort((a, b) => a.at - b.at);
    if (!first) return null;
    return {
      id,
      offsetAt(instant) {
        const passed = partitionPoint(changes, ({ at }) => at * MS_PER_MINUTE <= instant);
        return changes[passed - 1]?.after ?? first.before;
      },
    };
  } catch {
    return null;
  }
}

/** The zones that a file's times are in. A floating time is in the device's own. */
export class FileZones {
  private readonly definitions: Map<string, Component>;

  constructor(
    components: Component[],
    private readonly device: Zone,
    private readonly budget: WorkBudget,
  ) {
    const zones = components.filter(({ kind }) => kind === 'VTIMEZONE');
    this.definitions = new Map(zones.map((zone) => [textOf(zone, 'TZID').toLowerCase(), zone]));
  }

  /** The device's tables come first, since a file's own can be years out of date. */
  private readonly find = memoize((id: string): Zone | null => {
    if (id === this.device.id) return this.device;
    if (id === UTC.id) return UTC;
    const definition = this.definitions.get(id.toLowerCase());
    return (
      // A bare name such as CET or BST may not mean what the device takes it for.
      (id.includes('/') ? zoneNamed(id) : null) ??
      (definition && describedZone(id, definition, this.budget)) ??
      // Thunderbird has written /mozilla.org/20070129_1/Europe/Berlin.
      zoneNamed(id.replace(/^\/(?:[^/]*[.\d][^/]*\/)*/, ''))
    );
  });

  isKnown(id: string | null): boolean {
    return id === null || this.find(id) !== null;
  }

  zoneOf(id: string | null): Zone {
    return (id === null ? null : this.find(id)) ?? this.device;
  }

  /** What the clock in the zone `to` shows at that time. Null is the device's zone. */
  convert({ wall, zoneId }: Pick<FileTime, 'wall' | 'zoneId'>, to: string | null = null): WallTime {
    const [source, target] = [this.zoneOf(zoneId), this.zoneOf(to)];
    return source === target ? wall : toWall(toInstant(wall, source), target);
  }
}
