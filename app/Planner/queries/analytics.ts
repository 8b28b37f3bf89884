import { inSwatchOrder } from '@Constants/swatches';
import type { Moment } from '@Types/time';

import { byDueTime, type Occurrence } from '../occurrences';
import type { TaskIndex } from '../tasks/TaskIndex';
import { type DayOutcomes, hasEverHadOutcome, outcomesByDay } from './outcomes';

const MOST_MISSED_COUNT = 3;

export interface Tally {
  done: number;
  missed: number;
}

export interface ColourTally extends Tally {
  colour: string;
  taskCount: number;
}

export interface MissedSeries {
  count: number;
  latest: Occurrence;
}

export interface Analytics extends Tally {
  /** Today and the days before it, earliest first. */
  days: DayOutcomes[];
  /** The period of the same length just before. */
  before: Tally;
  streak: number;
  colours: ColourTally[];
  mostMissed: MissedSeries[];
}

/** Whole percent, or null with nothing to count. It is 100 or 0 only when that is exact. */
export function rateOf({ done, missed }: Tally): number | null {
  if (done + missed === 0) return null;
  const percent = Math.round((100 * done) / (done + missed));
  return Math.min(Math.max(percent, done > 0 ? 1 : 0), missed > 0 ? 99 : 100);
}

const tallyOf = (days: DayOutcomes[]): Tally => ({
  done: days.reduce((sum, day) => sum + day.done.length, 0),
  missed: days.reduce((sum, day) => sum + day.missed.length, 0),
});

/** Walks back from `recent`, which ends today, reading older days only while the streak lasts. */
function streakOf(taskIndex: TaskIndex, recent: DayOutcomes[], now: Moment): number {
  let streak = 0;
  for (let days = recent; ;) {
    let earliest = now.day;
    for (const { day, done, missed } of [...days].reverse()) {
      if (missed.length > 0 || (done.length === 0 && day < now.day)) return streak;
      if (done.length > 0) streak += 1;
      earliest = day;
    }
    days = outcomesByDay(taskIndex, earliest - streak - 1, earliest - 1, now);
  }
}

function coloursOf(days: DayOutcomes[]): ColourTally[] {
  const groups = new Map<string, Tally & { series: Set<string> }>();
  const groupOf = ({ task }: Occurrence) => {
    let group = groups.get(task.colour);
    if (!group) groups.set(task.colour, (group = { done: 0, missed: 0, series: new Set() }));
    group.series.add(task.seriesId);
    return group;
  };
  for (const { done, missed, open } of days) {
    for (const occurrence of done) groupOf(occurrence).done += 1;
    for (const occurrence of missed) groupOf(occurrence).missed += 1;
    open.forEach(groupOf);
  }
  return [...groups]
    .map(([colour, { done, missed, series }]) => ({ colour, done, missed, taskCount: series.size }))
    .sort((a, b) => b.done + b.missed - a.done - a.missed || inSwatchOrder(a.colour, b.colour));
}

function mostMissedOf(days: DayOutcomes[]): MissedSeries[] {
  const bySeries = new Map<string, MissedSeries>();
  for (const { missed } of days) {
    for (const latest of missed) {
      const { seriesId } = latest.task;
      bySeries.set(seriesId, { latest, count: (bySeries.get(seriesId)?.count ?? 0) + 1 });
    }
  }
  return [...bySeries.values()]
    .sort((a, b) => b.count - a.count || byDueTime(b.latest, a.latest))
    .slice(0, MOST_MISSED_COUNT);
}

/** Null while nothing has ever been done or missed. */
export function analyticsOf(
  taskIndex: TaskIndex,
  periodDays: number,
  now: Moment,
): Analytics | null {
  const both = outcomesByDay(taskIndex, now.day - 2 * periodDays + 1, now.day, now);
  const isQuiet = both.every(({ done, missed }) => done.length + missed.length === 0);
  if (isQuiet && !hasEverHadOutcome(taskIndex, now)) return null;
  const days = both.slice(periodDays);
  return {
    ...tallyOf(days),
    days,
    before: tallyOf(both.slice(0, periodDays)),
    streak: streakOf(taskIndex, both, now),
    colours: coloursOf(days),
    mostMissed: mostMissedOf(days),
  };
}
