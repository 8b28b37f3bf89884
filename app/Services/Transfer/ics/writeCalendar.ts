// Every task as events, since Google Calendar and Apple Calendar show no to-dos. Times are floating,
// which like the app's own are the same on every clock.
import ICAL from 'ical.js';

import { isAnyTime, type Occurrence, occurrenceOf, titleOf } from '@Planner/occurrences';
import { outlivesRule } from '@Planner/occurrences/states';
import { endDayOf, occursAt } from '@Planner/recurrence';
import { dayOf, minuteOfDay, MINUTES_PER_DAY } from '@Planner/time';
import { dayText, wallText } from '@Planner/time/text';
import { statesByTask } from '@Services/Storage/contents';
import type { Contents, OccurrenceState, Task } from '@Types/records';
import type { Instant, Moment, WallTime } from '@Types/time';

import type { Property } from './properties';
import { type Track, tracksOf } from './toRules';
import { uidFor } from './uids';

type Event = [kind: string, properties: Property[], alarms: Event[]];

const EVENT_MINUTES = 15;

/** The library escapes only \n, and the format allows no other control character but a tab. */
const text = (name: string, value: string): Property => [
  name,
  {},
  'text',
  value.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[^\P{Cc}\n\t]/gu, ' '),
];

const timeText = (time: WallTime, isDate: boolean) =>
  isDate ? dayText(dayOf(time)) : `${wallText(time)}:00`;

const time = (name: string, at: WallTime, isDate: boolean): Property => [
  name,
  {},
  isDate ? 'date' : 'date-time',
  timeText(at, isDate),
];

const stamp = (instant: Instant): Property => [
  'dtstamp',
  {},
  'date-time',
  `${new Date(instant).toISOString().slice(0, 19)}Z`,
];

function eventFor(occurrence: Occurrence, uid: string, now: Moment, more: Property[] = []): Event {
  const { task, dueAt } = occurrence;
  const isDate = isAnyTime(occurrence);
  const summary = titleOf(occurrence);
  const alarms = (isDate ? [] : [0, ...task.earlyAlerts]).map((lead): Event => {
    const trigger: Property = ['trigger', {}, 'duration', lead === 0 ? 'PT0S' : `-PT${lead}M`];
    return ['valarm', [text('action', 'DISPLAY'), text('description', summary), trigger], []];
  });
  const properties = [
    text('uid', uid),
    stamp(now.instant),
    time('dtstart', dueAt, isDate),
    time('dtend', dueAt + (isDate ? MINUTES_PER_DAY : EVENT_MINUTES), isDate),
    text('summary', summary),
    ...(task.notes ? [text('description', task.notes)] : []),
    text('transp', 'TRANSPARENT'),
    ...more,
  ];
  return ['vevent', properties, alarms];
}

function ruleOf(task: Task, { parts, end }: Track): Property {
  const lastDay = endDayOf(task);
  const last =
    end && 'last' in end ? end.last : lastDay === null ? null : (lastDay + 1) * MINUTES_PER_DAY - 1;
  const ending = end && last !== null ? { until: timeText(last, task.anyTime) } : end;
  return ['rrule', {}, 'recur', { ...parts, ...ending }];
}

function eventsFor(task: Task, states: OccurrenceState[], now: Moment): Event[] {
  const tracks = tracksOf(task);
  const stateAt = new Map(states.map((state) => [state.occurrenceAt, state]));
  const isIn = (track: Track, at: WallTime) =>
    at >= track.start && minuteOfDay(at) === minuteOfDay(track.start) && occursAt(task, at);

  const repeating = tracks.flatMap((track) => {
    const uid = uidFor(task.id, `at${minuteOfDay(track.start)}`);
    const own = states.filter(({ occurrenceAt }) => isIn(track, occurrenceAt));
    const skipped = own.filter(({ status }) => status === 'skipped');
    const changed = own.filter(
      (state) => state.status !== 'skipped' && (state.overrideAt ?? state.overrideTitle) !== null,
    );
    return [
      eventFor(occurrenceOf(task, track.start, undefined), uid, now, [
        ruleOf(task, track),
        ...track.added
          .filter((at) => at > track.start)
          .map((at) => time('rdate', at, task.anyTime)),
        ...skipped.map(({ occurrenceAt }) => time('exdate', occurrenceAt, task.anyTime)),
      ]),
      ...changed.map((state) =>
        eventFor(occurrenceOf(task, state.occurrenceAt, state), uid, now, [
          time('recurrence-id', state.occurrenceAt, task.anyTime),
        ]),
      ),
    ];
  });

  const outsideTracks = new Set([
    ...(task.recurrence ? tracks.flatMap(({ added }) => added) : [task.startAt]),
    ...states.filter(outlivesRule).map(({ occurrenceAt }) => occurrenceAt),
  ]);
  const single = [...outsideTracks]
    .filter(
      (at) => stateAt.get(at)?.status !== 'skipped' && !tracks.some((track) => isIn(track, at)),
    )
    .map((at) =>
      eventFor(occurrenceOf(task, at, stateAt.get(at)), uidFor(task.id, `on${at}`), now),
    );
  return [...repeating, ...single];
}

/** The text of an iCalendar file. */
export function writeCalendar(contents: Contents, now: Moment): string {
  // A folded line may have 75 bytes, and the library does not count the space that begins one.
  ICAL.foldLength = 74;
  const statesOf = statesByTask(contents);
  return ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Personal Planner Reminders//EN')],
    contents.tasks.flatMap((task) => eventsFor(task, statesOf.get(task.id) ?? [], now)),
  ]);
}
