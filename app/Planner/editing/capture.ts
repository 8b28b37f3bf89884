import type { TaskDraft } from '@Types/records';
import type { Repeat, Schedule } from '@Types/recurrence';
import type { Day, Instant, Moment, WallTime } from '@Types/time';

import { effectiveAt, type Occurrence } from '../occurrences';
import { isAnswered } from '../occurrences/states';
import type { QuickEntry, QuickEntryField } from '../quickEntry/types';
import {
  endDayOf,
  endOf,
  movedTo,
  nextTime,
  repeatOf,
  simpleSchedule,
  withEnd,
} from '../recurrence';
import { dayOf, minuteOfDay, MS_PER_MINUTE, nextFullHour, timeOn } from '../time';
import { readDay, readMinute } from '../time/text';
import { toInstant, toWall } from '../time/zone';

const LAST_MINUTE = 1439;

/** The parts of a task's schedule that the person set with a chip or a picker. */
export interface ManualOverrides {
  date?: Day;
  /** The minute of the day. */
  time?: number;
  repeat?: Repeat;
  until?: Day | null;
  /** An existing task's schedule, whose rule holds until another repeat is chosen. */
  saved?: Schedule;
}

export const overridesOf = ({ startAt, recurrence }: Schedule): ManualOverrides => ({
  date: dayOf(startAt),
  time: minuteOfDay(startAt),
  repeat: repeatOf({ startAt, recurrence }),
  until: endDayOf({ startAt, recurrence }),
  saved: { startAt, recurrence },
});

/** Whether nothing that these typed words said is still in force. */
export const isOverruled = (fields: QuickEntryField[], overrides: ManualOverrides): boolean =>
  fields.length > 0 && fields.every((field) => overrides[field] !== undefined);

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
export function scheduleFromForm(
  overrides: ManualOverrides,
  typed: QuickEntry | null,
  openedOn: Day | null,
  now: Moment,
): Schedule {
  const [typedDay, typedMinute] = typedStart(typed, now);
  const typedUntil = typed?.until ? readDay(typed.until) : null;
  const day = overrides.date ?? typedDay ?? (openedOn === now.day ? null : openedOn);
  const startAt = startOf(day, overrides.time ?? typedMinute, now);
  const repeat = overrides.repeat ?? typed?.repeat ?? 'none';
  const until = overrides.until === undefined ? typedUntil : overrides.until;
  const { saved } = overrides;
  const date = overrides.date === undefined ? typed?.anchorDay : null;
  const simple = simpleSchedule(startAt, repeat, { until, date });
  if (!saved || repeatOf(saved) !== repeat) return simple;
  return withEnd(movedTo(saved, startAt), endOf(until === endDayOf(saved) ? saved : simple));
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
  let time = nextTime(draft, from);
  while (time !== null && toInstant(time, now.zone) <= now.instant) {
    time = nextTime(draft, time + 1);
  }
  return time === null ? null : toInstant(time, now.zone);
}
