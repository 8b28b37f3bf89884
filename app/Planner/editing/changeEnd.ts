import type { Change, OccurrenceState } from '@Types/records';
import type { RepeatEnd, Schedule } from '@Types/recurrence';
import type { Moment, WallTime } from '@Types/time';
import { newId } from '@Utils/newId';

import { NO_CHANGE } from '../occurrences/statusChanges';
import {
  countAll,
  countBefore,
  isRepeating,
  lastPart,
  nthTime,
  startedFrom,
  withEnd,
} from '../recurrence';
import { mergeChanges } from '../tasks/changes';
import type { TaskHistory } from '../tasks/TaskHistory';
import { timeOn } from '../time';
import { endPart } from './seriesParts';

/** Has the series go on without end. Days that passed since it stopped stay empty. */
export function removeEnd(parts: readonly TaskHistory[], now: Moment): Change {
  const last = lastPart(parts.map(({ task }) => task));
  if (!last || !isRepeating(last)) return NO_CHANGE;
  const endless = { ...last, ...withEnd(last, null), updatedAt: now.instant };
  const today = timeOn(now.day);
  if (countBefore(endless, today) === countBefore(last, today)) return { tasks: [endless] };
  return { tasks: [{ ...endless, ...startedFrom(endless, today), id: newId() }] };
}

/** The first time that an end leaves out. A count begins at `from`. */
export function cutOf(parts: readonly Schedule[], end: RepeatEnd, from: WallTime): WallTime {
  if (!end) return Infinity;
  if ('until' in end) return timeOn(end.until + 1);
  let left = end.count;
  for (const part of parts) {
    const first = countBefore(part, from);
    if (first + left <= countAll(part)) return nthTime(part, first + left - 1) + 1;
    left -= countAll(part) - first;
  }
  return Infinity;
}

/** Ends the series at `cut`. The states that `isKept` stay, and its last part holds `end` as it was chosen. */
export function endAt(
  parts: readonly TaskHistory[],
  cut: WallTime,
  end: RepeatEnd,
  isKept: (state: OccurrenceState) => boolean,
  now: Moment,
): Change {
  if (!end || cut === Infinity) return NO_CHANGE;
  const endings = parts.map((part) => endPart(part, cut, isKept, now));
  const last = parts.findLast(({ task }) => countBefore(task, cut) > 0)?.task;
  const chosen = last && withEnd(last, 'until' in end ? end : { count: countBefore(last, cut) });
  // A part that stopped earlier must not gain occurrences from the later date.
  const fits = chosen && countAll(chosen) === countBefore(last, cut);
  const tasks = fits ? [{ ...last, ...chosen, updatedAt: now.instant }] : [];
  return mergeChanges([...endings, { tasks }]);
}
