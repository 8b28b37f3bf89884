// One series day by day, for the calendar in its history.
import type { Day, Moment, Month } from '@Types/time';

import {
  byDueTime,
  type Occurrence,
  occurrenceOf,
  occurrencesByDay,
  statusOf,
} from '../occurrences';
import { dueAtOf } from '../occurrences/states';
import { occursAt, previousTime } from '../recurrence';
import { chunkOf, type TaskHistory } from '../tasks/TaskHistory';
import { FIRST_DAY, LAST_DAY } from '../tasks/validation';
import { dayOf, firstDayOf } from '../time';

type Parts = readonly TaskHistory[];

export interface SeriesDay {
  day: Day;
  due: Occurrence[];
  /** Which other lists leave out. */
  skipped: Occurrence[];
}

export function seriesDays(parts: Parts, firstDay: Day, dayCount: number): SeriesDay[] {
  const days = occurrencesByDay(parts, firstDay, dayCount).map((due, offset): SeriesDay => ({
    day: firstDay + offset,
    due,
    skipped: [],
  }));
  for (const part of parts) {
    for (let number = chunkOf(firstDay); number <= chunkOf(firstDay + dayCount - 1); number++) {
      part.chunk(number)?.forEach((state) => {
        const day = dayOf(dueAtOf(state));
        if (state.status !== 'skipped' || chunkOf(day) !== number) return;
        if (!occursAt(part.task, state.occurrenceAt)) return;
        days[day - firstDay]?.skipped.push(occurrenceOf(part.task, state.occurrenceAt, state));
      });
    }
  }
  for (const { skipped } of days) skipped.sort(byDueTime);
  return days;
}

export type DayCounts = Record<'done' | 'missed' | 'open' | 'skipped', number>;

export function countsOf({ due, skipped }: SeriesDay, now: Moment): DayCounts {
  const counts = { done: 0, missed: 0, open: 0, skipped: skipped.length };
  for (const occurrence of due) {
    const status = statusOf(occurrence, now);
    if (status === 'done' || status === 'missed') counts[status] += 1;
    else if (status !== 'inactive') counts.open += 1;
  }
  return counts;
}

/** The latest occurrence that the rule has reached, whatever became of it. */
export function latestDueOf(parts: Parts, now: Moment): Occurrence | undefined {
  const found = parts.flatMap((part) => {
    const time = previousTime(part.task, now.wall + 1);
    return time === null ? [] : [occurrenceOf(part.task, time, part.stateAt(time))];
  });
  return found.sort(byDueTime).at(-1);
}

/** A month's last day with an occurrence up to today, or else its first with one. */
export function dayToShow(parts: Parts, month: Month, today: Day): Day {
  const first = firstDayOf(month);
  const busy = seriesDays(parts, first, firstDayOf(month + 1) - first)
    .filter(({ due, skipped }) => due.length + skipped.length > 0)
    .map(({ day }) => day);
  const day = busy.filter((each) => each <= today).at(-1) ?? busy[0] ?? first;
  return Math.min(Math.max(day, FIRST_DAY), LAST_DAY);
}
