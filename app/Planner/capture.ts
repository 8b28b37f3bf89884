import type { Repeat, TaskDraft, Timing } from '@Types/records';
import type { Day, Instant, Moment, WallTime } from '@Types/time';

import { effectiveAt, type Occurrence } from './occurrences';
import type { QuickEntry, QuickEntryField } from './quickEntry/types';
import { firstTimeFrom } from './repeats';
import { isAnswered } from './states';
import { dayOf, minuteOfDay, MS_PER_MINUTE, nextFullHour, timeOn } from './time';
import { readDay, readMinute } from './timeText';
import { toInstant, toWall } from './zone';

const LAST_MINUTE = 1439;

/** The parts of a task's timing that the person set with a chip or a picker. */
export interface ByHand {
  date?: Day;
  /** The minute of the day. */
  time?: number;
  repeat?: Repeat;
  until?: Day | null;
  /** Goes with `date`, when that is a month's last day standing in for a later one. */
  anchorDay?: number | null;
}

export const byHandOf = ({ startAt, repeat, repeatUntil, anchorDay }: Timing): ByHand => ({
  date: dayOf(startAt),
  time: minuteOfDay(startAt),
  repeat,
  until: repeatUntil,
  anchorDay,
});

/** Whether nothing that these typed words said is still in force. */
export const isOverruled = (fields: QuickEntryField[], byHand: ByHand): boolean =>
  fields.length > 0 && fields.every((field) => byHand[field] !== undefined);

/**
 * What the clock reads when those minutes have gone by. A task cannot name the second pass of a
 * doubled hour, and the first may be over already, so it gets the end of that hour.
 */
export function timeAfter(minutes: number, { instant, zone }: Moment): WallTime {
  const then = instant + minutes * MS_PER_MINUTE;
  const time = toWall(then, zone);
  return then - toInstant(time, zone) < MS_PER_MINUTE ? time : nextFullHour(time);
}

function typedStart(typed: QuickEntry | null, now: Moment): [Day | null, number | null] {
  if (typed?.minutesFromNow) {
    const time = timeAfter(typed.minutesFromNow, now);
    return [dayOf(time), minuteOfDay(time)];
  }
  return [typed?.date ? readDay(typed.date) : null, typed?.time ? readMinute(typed.time) : null];
}

function startOf(day: Day | null, minute: number | null, now: Moment): WallTime {
  const nextHour = nextFullHour(now.wall);
  if (minute !== null) {
    const today = timeOn(now.day, minute);
    return timeOn(day ?? (today > now.wall ? now.day : now.day + 1), minute);
  }
  if (day === null) return nextHour;
  // In the day's last hour, "today" must not mean the midnight that has passed.
  if (day === now.day) return Math.min(nextHour, timeOn(day, LAST_MINUTE));
  return timeOn(day, minuteOfDay(nextHour));
}

/**
 * A field set by hand wins over the typed words, and those over the defaults: the day that the
 * editor was opened on, and the next full hour. A time with no day is its next coming.
 */
export function timingOf(
  byHand: ByHand,
  typed: QuickEntry | null,
  openedOn: Day | null,
  now: Moment,
): Timing {
  const [typedDay, typedMinute] = typedStart(typed, now);
  const typedUntil = typed?.until ? readDay(typed.until) : null;
  const day = byHand.date ?? typedDay ?? (openedOn === now.day ? null : openedOn);
  return {
    startAt: startOf(day, byHand.time ?? typedMinute, now),
    repeat: byHand.repeat ?? typed?.repeat ?? 'none',
    repeatUntil: byHand.until === undefined ? typedUntil : byHand.until,
    anchorDay: (byHand.date === undefined ? typed : byHand)?.anchorDay ?? null,
  };
}

/** When the draft will first ring once saved, or null if never. `edited` is what it replaces. */
export function firstRingOf(
  draft: TaskDraft,
  edited: Occurrence | undefined,
  now: Moment,
): Instant | null {
  // Near a clock change, only the instant says whether a time has passed.
  let from: WallTime = timeOn(now.day - 1);
  if (edited?.dueAt === draft.startAt) {
    const at = effectiveAt(edited, now.zone);
    if (!isAnswered(edited.state) && at > now.instant) return at;
    from = Math.max(from, edited.dueAt + 1);
  }
  let time = firstTimeFrom(draft, from);
  while (time !== null && toInstant(time, now.zone) <= now.instant) {
    time = firstTimeFrom(draft, time + 1);
  }
  return time === null ? null : toInstant(time, now.zone);
}
