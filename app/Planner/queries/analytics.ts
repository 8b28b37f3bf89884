import { inSwatchOrder } from '@Constants/swatches';
import type { Moment } from '@Types/time';

import { byDueTime, isAnyTime, type Occurrence } from '../occurrences';
import type { TaskIndex } from '../tasks/TaskIndex';
import { dayOf, minuteOfDay, weekdayOf } from '../time';
import { type DayOutcomes, hasEverHadOutcome, outcomesByDay, streakOf } from './outcomes';

const MOST_MISSED_COUNT = 3;

export const DAY_PARTS = ['Morning', 'Afternoon', 'Evening', 'Night', 'Any time'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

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

/** The outcomes of what was due in one part of the day. */
export interface DayPartTally {
  part: DayPart;
  /** Seven, from Sunday. */
  weekdays: Tally[];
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

export function rateWords(tally: Tally): string {
  const rate = rateOf(tally);
  return rate === null ? '—' : `${rate}%`;
}

const tallyOf = (days: DayOutcomes[]): Tally => ({
  done: days.reduce((sum, day) => sum + day.done.length, 0),
  missed: days.reduce((sum, day) => sum + day.missed.length, 0),
});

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

function dayPartOf(occurrence: Occurrence): DayPart {
  if (isAnyTime(occurrence)) return 'Any time';
  const hour = minuteOfDay(occurrence.dueAt) / 60;
  if (hour < 5 || hour >= 22) return 'Night';
  return hour < 12 ? 'Morning' : hour < 17 ? 'Afternoon' : 'Evening';
}

/** By due time, which a miss has too. A part of the day with no outcome is left out. */
export function dayPartsOf(days: DayOutcomes[]): DayPartTally[] {
  const parts = DAY_PARTS.map((part) => ({
    part,
    weekdays: Array.from({ length: 7 }, () => ({ done: 0, missed: 0 })),
  }));
  for (const outcome of ['done', 'missed'] as const) {
    for (const occurrence of days.flatMap((day) => day[outcome])) {
      const row = parts[DAY_PARTS.indexOf(dayPartOf(occurrence))];
      const tally = row?.weekdays[weekdayOf(dayOf(occurrence.dueAt))];
      if (tally) tally[outcome] += 1;
    }
  }
  return parts.filter(({ weekdays }) => weekdays.some(({ done, missed }) => done + missed > 0));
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
