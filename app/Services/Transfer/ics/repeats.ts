// A repeating item, with its excluded, moved and completed instances, as tasks.
import isEqual from 'fast-deep-equal';

import { COUNT_LIMIT } from '@Constants/limits';
import { countBefore, endedBefore, occursAt, withEnd } from '@Planner/recurrence';
import { dayOf, MINUTES_PER_DAY } from '@Planner/time';
import type { Task } from '@Types/records';
import type { Schedule } from '@Types/recurrence';
import type { WallTime } from '@Types/time';

import { scheduleFor } from './fitting';
import { comingInstances, instanceAt, type Instances } from './instances';
import type { Item } from './items';
import { isInRange, type NewTasks } from './NewTasks';
import { type FileTime, propertiesOf, timeOf, timesOf } from './properties';
import { LeftOut } from './remarks';
import type { WorkBudget } from './WorkBudget';
import type { FileZones } from './zones';

/** How many dates stand in for a rule that the app does not have, and how far ahead they go. */
const DATES_LIMIT = 60;
const DATES_SPAN = 5 * 366 * MINUTES_PER_DAY;
/** Another zone's clock changes are followed this far ahead, or for `DATES_LIMIT` instances. */
const ZONE_SPAN = 2 * 366 * MINUTES_PER_DAY;
/** Converting a time costs about as much as looking at this many days. */
const CONVERSION_STEPS = 50;

/** By instance: the item that replaces it, or null if it is excluded. */
type Exceptions = Map<WallTime, Item | null>;

interface Repeat {
  item: Item;
  start: FileTime;
  instances: Instances;
  /** Every coming instance in the window. */
  all: WallTime[];
  exceptions: Exceptions;
  added: NewTasks;
  budget: WorkBudget;
}

const changesLaterOnes = ({ component }: Item) =>
  propertiesOf(component, 'RECURRENCE-ID')[0]?.[1].range?.toUpperCase() === 'THISANDFUTURE';

function mostCommon(numbers: number[]): number {
  const counts = new Map<number, number>();
  for (const number of numbers) counts.set(number, (counts.get(number) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
}

/** The app's rule for these instances, each `shift` minutes later on this device's clock. */
function exactSchedule({ instances }: Repeat, starts: WallTime[], shift: number) {
  const { rule, last, windowEnd } = instances;
  const times = starts.filter((at) => at < windowEnd).map((at) => at + shift);
  const end = Math.max(last, starts.at(-1) ?? last) + 1;
  const to = end <= windowEnd ? (times.at(-1) ?? 0) + 1 : windowEnd + shift;
  const open =
    rule && times.length > 1 && isInRange(times[0] as WallTime) && scheduleFor(times, to, rule);
  if (!open || end === Infinity) return open || undefined;
  const cut = end <= windowEnd ? to : end + shift;
  const count = countBefore(open, cut);
  if (count > COUNT_LIMIT || !isInRange(cut)) return undefined;
  return rule.count ? withEnd(open, { count }) : endedBefore(open, cut);
}

/** What an exception does to the repeating task. One that a state cannot hold is a task itself. */
function applyException(repeat: Repeat, task: Task, at: WallTime, other: Item | null): void {
  const { item, added } = repeat;
  const isOnRule = occursAt(task, at);
  const skip = () => isOnRule && added.setState(task, at, { status: 'skipped' });
  if (!other?.start) return void skip();
  const dueAt = other.dueFor(other.start.wall);
  const { title, notes, ...ringing } = other.details;
  const isDone = other.completedAt !== null;
  const isAlike =
    notes === task.notes &&
    isEqual(ringing, { anyTime: item.details.anyTime, earlyAlerts: item.details.earlyAlerts });
  const isOver = !other.isTodo && dueAt <= added.now.wall;
  if (!isInRange(dueAt) || !isInRange(at) || (!isDone && (!isOnRule || !isAlike || isOver))) {
    skip();
    return added.addOnce(other);
  }
  for (const kind of other.remarks) added.remark(other, kind);

  added.setState(task, at, {
    overrideAt: dueAt === at ? null : dueAt,
    overrideTitle: title === task.title ? null : title,
    ...(isDone && added.doneFields(other, dueAt)),
  });
}

/** An open to-do's first instance stays to be done, however long ago it fell due. */
const overdueStart = ({ item, start, exceptions, added }: Repeat): WallTime | null => {
  const dueAt = item.dueFor(start.wall);
  const isOverdue = item.isTodo && dueAt <= added.now.wall && !exceptions.has(start.wall);
  return isOverdue && isInRange(dueAt) ? dueAt : null;
};

/** False, with nothing added, if the app has no rule with the same dates. */
function addAsRule(repeat: Repeat): boolean {
  const { item, instances, all, exceptions, added } = repeat;
  const near = all.filter(
    (at, index) => index < DATES_LIMIT || at < (all[0] as number) + ZONE_SPAN,
  );
  const shift = mostCommon(near.map((at) => item.dueFor(at) - at));
  // RDATEs may fill the gaps of a rule, as in the app's own export, or add dates outside it.
  const schedule: Schedule | undefined =
    exactSchedule(repeat, all, shift) ?? exactSchedule(repeat, instances.ruled, shift);
  if (!schedule) return false;

  const task = added.add(item, schedule);
  const shifted = near.filter((at) => item.dueFor(at) !== at + shift && occursAt(task, at + shift));
  if (repeat.start.zoneId !== null) repeat.budget.spend(near.length * CONVERSION_STEPS);
  for (const at of shifted) added.setState(task, at + shift, { overrideAt: item.dueFor(at) });
  const lastNear = near.at(-1) as WallTime;
  const goesOn = countBefore(task, Infinity) > countBefore(task, lastNear + shift + 1);
  if (shifted.length > 0)
    added.remark(item, 'otherClock', goesOn ? dayOf(lastNear + shift) : undefined);

  const overdueAt = overdueStart(repeat);
  if (overdueAt !== null) added.setState(task, overdueAt, { overrideAt: overdueAt });
  const others = instances.listed.filter(
    (at) => !occursAt(task, at + shift) && !exceptions.has(at),
  );
  addDates(repeat, others, false);
  exceptions.forEach((other, at) => applyException(repeat, task, at + shift, other));
  return true;
}

/** Adds the first of these instances as separate tasks. `goesOn` says that more follow them. */
function addDates(repeat: Repeat, starts: WallTime[], goesOn: boolean): void {
  const { item, exceptions, added } = repeat;
  const ranges = [...exceptions].filter(([, other]) => other && changesLaterOnes(other));
  ranges.sort((a, b) => a[0] - b[0]);
  const kept = starts.slice(0, DATES_LIMIT).filter((at) => at < (starts[0] as number) + DATES_SPAN);
  for (const at of kept) {
    const [from, later] = ranges.findLast(([each]) => each < at) ?? [];
    const moved = later?.start && later.dueFor(later.start.wall + at - (from as number));
    added.addOnce(later ?? item, moved ?? item.dueFor(at));
  }
  const isCut = goesOn || kept.length < starts.length;
  const last = kept.at(-1);
  if (last !== undefined && (isCut || kept.length > 1)) {
    added.remark(item, 'datesOnly', isCut ? dayOf(item.dueFor(last)) : undefined);
  }
}

/** `replacements` are the items with the same UID and a RECURRENCE-ID. */
export function addRepeat(
  item: Item,
  start: FileTime,
  replacements: Item[],
  context: { added: NewTasks; zones: FileZones; budget: WorkBudget },
): void {
  const { added, zones, budget } = context;
  const exceptions: Exceptions = new Map();
  for (const time of timesOf(item.component, 'EXDATE')) {
    exceptions.set(instanceAt(time, start, zones), null);
  }
  for (const other of replacements) {
    const id = timeOf(other.component, 'RECURRENCE-ID') as FileTime;
    exceptions.set(instanceAt(id, start, zones), other.isCancelled ? null : other);
  }
  const instances = comingInstances(item, start, added.now.wall, zones, budget);
  const all = [...new Set([...instances.ruled, ...instances.listed])].sort((a, b) => a - b);
  const repeat = { item, start, instances, all, exceptions, added, budget };
  if (!replacements.some(changesLaterOnes) && addAsRule(repeat)) return;

  const goesOn = instances.last >= instances.windowEnd;
  if (goesOn && all.length === 0) throw new LeftOut('noDates');
  const overdueAt = overdueStart(repeat);
  if (overdueAt !== null) added.addOnce(item, overdueAt);
  addDates(
    repeat,
    all.filter((at) => !exceptions.has(at)),
    goesOn,
  );
  exceptions.forEach((other) => other && added.addOnce(other));
}
