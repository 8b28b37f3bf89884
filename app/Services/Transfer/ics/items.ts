// One VEVENT or VTODO, read into what a task needs.
import {
  ANY_TIME_MINUTE,
  EARLY_ALERT_LIMIT,
  LONGEST_LEAD_MINUTES,
  NOTES_LIMIT,
  SHORTEST_LEAD_MINUTES,
  TITLE_LIMIT,
} from '@Constants/limits';
import { dayOf, minuteOfDay, MINUTES_PER_DAY, timeOn } from '@Planner/time';
import { toInstant } from '@Planner/time/zone';
import type { TaskDetails } from '@Types/records';
import type { Instant, WallTime } from '@Types/time';
import { isBlank, shortened } from '@Utils/text';

import { DAMAGED_CHARACTER } from '../fileTypes';
import type { Component } from './components';
import { type FileTime, minutesIn, propertiesOf, textOf, timeOf, timesIn } from './properties';
import { LeftOut, type RemarkKind } from './remarks';
import type { FileZones } from './zones';

const ALL_DAY_RING_MINUTE = 9 * 60;

export interface Item {
  component: Component;
  isTodo: boolean;
  details: Pick<TaskDetails, 'title' | 'notes' | 'anyTime' | 'earlyAlerts'>;
  /** Where its repeat counts from. Undefined for a to-do with no date. */
  start: FileTime | undefined;
  /** The task's time on this device for an instance that starts then, on the clock of `start`. */
  dueFor(start: WallTime): WallTime;
  /** When an event is over, on this device's clock. */
  endsAt: WallTime;
  isCancelled: boolean;
  /** Null while it is open. Undefined if it is done and the file does not say when. */
  completedAt: Instant | null | undefined;
  /** What to say if it is added. */
  remarks: RemarkKind[];
}

export function titleIn(component: Component): string {
  const summary = textOf(component, 'SUMMARY');
  return isBlank(summary) ? 'Untitled' : shortened(summary, TITLE_LIMIT).trim();
}

function wordsOf(component: Component, remarks: RemarkKind[]) {
  const title = titleIn(component);
  const summary = textOf(component, 'SUMMARY');
  const description = textOf(component, 'DESCRIPTION');
  const written = [description, textOf(component, 'LOCATION')].filter(Boolean).join('\n');
  const notes = shortened(written, NOTES_LIMIT);
  if (title !== summary && !isBlank(summary)) remarks.push('shortTitle');
  if (notes !== written) remarks.push('shortNotes');
  if ((title + notes).includes(DAMAGED_CHARACTER)) remarks.push('damagedText');
  return { title, notes: notes || null };
}

/** For a value that is not worth losing the item over. */
function orUndefined<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/** Apple writes an alarm with the action NONE for an event that has none. */
const alarmsOf = ({ children }: Component) =>
  children.filter((child) => child.kind === 'VALARM' && textOf(child, 'ACTION') !== 'NONE');

/** When an alarm sounds, on this device's clock. */
function alarmTime(alarm: Component, start: WallTime, end: WallTime, zones: FileZones): WallTime {
  const [trigger] = propertiesOf(alarm, 'TRIGGER');
  if (!trigger) return NaN;
  const [, { related }, type, value] = trigger;
  if (type === 'duration')
    return (related?.toUpperCase() === 'END' ? end : start) + minutesIn(value);
  return zones.convert(timesIn(trigger)[0] as FileTime);
}

function earlyAlertsFrom(leads: number[], remarks: RemarkKind[]): number[] {
  // An alarm on the minute is the task's own ring.
  const wanted = [...new Set(leads)].filter((lead) => lead !== 0);
  const kept = wanted
    .filter((lead) => lead >= SHORTEST_LEAD_MINUTES && lead <= LONGEST_LEAD_MINUTES)
    .sort((a, b) => a - b)
    .slice(0, EARLY_ALERT_LIMIT);
  if (kept.length < wanted.length) remarks.push('fewerAlerts');
  return kept;
}

function completionOf(component: Component, zones: FileZones): Item['completedAt'] {
  const status = textOf(component, 'STATUS');
  const completed = orUndefined(() => timeOf(component, 'COMPLETED'));
  const isDone = status
    ? status === 'COMPLETED'
    : completed !== undefined || textOf(component, 'PERCENT-COMPLETE') === '100';
  if (!isDone) return null;
  const time = completed ?? orUndefined(() => timeOf(component, 'LAST-MODIFIED'));
  return time && toInstant(time.wall, zones.zoneOf(time.zoneId));
}

/** DTEND or DUE, or else the start and its DURATION. */
function endOf(component: Component, start: FileTime | undefined): FileTime | undefined {
  const end =
    component.kind === 'VTODO'
      ? timeOf(component, 'DUE')
      : orUndefined(() => timeOf(component, 'DTEND'));
  const duration = textOf(component, 'DURATION');
  const length = duration ? orUndefined(() => minutesIn(duration)) : undefined;
  return (
    end ?? (start && length !== undefined ? { ...start, wall: start.wall + length } : undefined)
  );
}

/** `repeatsFromDue` is for apps whose rule names a to-do's due days, and not its starts. */
export function readItem(component: Component, zones: FileZones, repeatsFromDue: boolean): Item {
  const isTodo = component.kind === 'VTODO';
  const remarks: RemarkKind[] = [];
  const begins = timeOf(component, 'DTSTART') ?? timeOf(component, 'RECURRENCE-ID');
  const ends = endOf(component, begins);
  const due = (isTodo && ends) || begins;
  if (!due && !isTodo) throw new LeftOut('unreadable');

  const isOutlookAllDay = textOf(component, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE';
  const isAllDay = !due || due.isDate || (isOutlookAllDay && minuteOfDay(due.wall) === 0);
  if (!isAllDay && !zones.isKnown(due.zoneId)) remarks.push('unknownZone');
  const local = (time = due) =>
    !time ? NaN : isAllDay && !isTodo ? time.wall : zones.convert(time);

  // A to-do's rule counts from its start, and each instance is due as long after as the first.
  const anchor = (repeatsFromDue || !component.lines.RRULE ? due : (begins ?? due)) ?? undefined;
  const zoneId = anchor?.isDate ? (due?.zoneId ?? null) : (anchor?.zoneId ?? null);
  const start = anchor && { ...anchor, zoneId, isDate: anchor.isDate || (isAllDay && !isTodo) };
  const delay = start && due ? (isAllDay ? due.wall : zones.convert(due, zoneId)) - start.wall : 0;

  const alarms = due ? alarmsOf(component) : [];
  const anyTime = isAllDay && alarms.length === 0;
  const dueFor = (wall: WallTime) =>
    isAllDay
      ? timeOn(dayOf(wall + delay), anyTime ? ANY_TIME_MINUTE : ALL_DAY_RING_MINUTE)
      : zones.convert({ wall: wall + delay, zoneId });

  const endsAt = Math.max(local(ends), local() + (isAllDay && !isTodo ? MINUTES_PER_DAY : 0));
  const leads = alarms.map(
    (alarm) =>
      dueFor(start?.wall ?? 0) -
      (orUndefined(() => alarmTime(alarm, local(begins), endsAt, zones)) ?? NaN),
  );
  return {
    component,
    isTodo,
    details: {
      ...wordsOf(component, remarks),
      anyTime,
      earlyAlerts: earlyAlertsFrom(leads, remarks),
    },
    start,
    dueFor,
    endsAt,
    isCancelled: textOf(component, 'STATUS') === 'CANCELLED',
    completedAt: isTodo ? completionOf(component, zones) : null,
    remarks,
  };
}
