// For "all future occurrences", which cuts a series into parts.
import type { RepeatEnd, Schedule } from '@Types/recurrence';
import type { WallTime } from '@Types/time';

import { dayOf, timeOn } from '../time';
import { endOf, isRepeating, withEnd } from './rules';
import {
  countAll,
  countBefore,
  nextTime,
  nthTime,
  occursAt,
  previousTime,
  timesBetween,
} from './times';

/** Only the occurrences before `cut`. A cut between two times of one day needs a count. */
export function endedBefore(schedule: Schedule, cut: WallTime): Schedule {
  const [last, next] = [previousTime(schedule, cut), nextTime(schedule, cut)];
  if (next === null) return withEnd(schedule, endOf(schedule));
  const endsItsDay = last !== null && dayOf(last) < dayOf(next);
  return withEnd(
    schedule,
    endsItsDay ? { until: dayOf(last) } : { count: countBefore(schedule, cut) },
  );
}

/** Only the occurrences from `cut` on, or null if there are none. */
export function startedFrom(schedule: Schedule, cut: WallTime): Schedule | null {
  const startAt = nextTime(schedule, cut);
  const end = endOf(schedule);
  if (startAt === null) return null;
  return withEnd(
    { startAt, recurrence: schedule.recurrence },
    end && 'count' in end ? { count: end.count - countBefore(schedule, cut) } : end,
  );
}

const lastTimeOf = (part: Schedule) =>
  countAll(part) === Infinity ? Infinity : nthTime(part, countAll(part) - 1);

/** The part whose last occurrence is the series' last. */
export function lastPart<Part extends Schedule>(parts: readonly Part[]): Part | undefined {
  const live = parts.filter((part) => countAll(part) > 0);
  return live.reduce<Part | undefined>(
    (a, b) => (a && lastTimeOf(a) > lastTimeOf(b) ? a : b),
    undefined,
  );
}

/** How a series of these parts ends, for someone who looks from `from` on. */
export function seriesEnd(parts: readonly Schedule[], from: WallTime): RepeatEnd {
  const last = lastPart(parts);
  if (!last) return { until: dayOf(from) };
  if (!isRepeating(last)) return { until: dayOf(last.startAt) };
  const end = endOf(last);
  if (!end || 'until' in end) return end;
  const count = parts.reduce((sum, part) => sum + countAll(part) - countBefore(part, from), 0);
  return count > 0 ? { count } : { until: dayOf(lastTimeOf(last)) };
}

/**
 * The occurrence of `next` that takes the place of `old`'s at `time`: the same time if `next` has
 * it, and otherwise the one in the same position among that day's times that changed.
 */
export function counterpart(old: Schedule, next: Schedule, time: WallTime): WallTime | null {
  if (occursAt(next, time)) return time;
  const [from, to] = [timeOn(dayOf(time)), timeOn(dayOf(time) + 1)];
  const gone = timesBetween(old, time + 1, to).filter((each) => !occursAt(next, each));
  const added = timesBetween(next, from, to).filter((each) => !occursAt(old, each));
  // Counted from the day's end, since `next` may begin partway through it.
  return added.at(-1 - gone.length) ?? null;
}
