import { readQuickEntry } from '@Planner/quickEntry';
import { dayOf } from '@Planner/time';
import { dayText, minuteText, readDay, readWall } from '@Planner/time/text';
import { toInstant } from '@Planner/time/zone';

const UTC = { id: 'UTC', offsetAt: () => 0 };
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MARKS = { unread: '?', rival: '?', ambiguous: '?', unsupported: '!', suggestion: '+' };

/** A Wednesday. */
export const NOW = '2027-01-06T10:20';

export function momentAt(time, zone = UTC) {
  const wall = readWall(time);
  return { wall, day: dayOf(wall), instant: toInstant(wall, zone), zone };
}

export const read = (text, { now = NOW, selected = '', zone = UTC, ...options } = {}) =>
  readQuickEntry(text, {
    typedAt: momentAt(now, zone),
    selectedDay: readDay(selected),
    ...options,
  });

function patternText({ frequency, interval, weekdays, on, date }) {
  const days =
    weekdays?.map((weekday) => WEEKDAYS[weekday]).join(',') ??
    (on?.nth ? `${on.nth}${WEEKDAYS[on.weekday]}` : (on?.date ?? on?.kind ?? date));
  return `${frequency}${interval > 1 ? `/${interval}` : ''}${days ? `(${days})` : ''}`;
}

/**
 * The values as words, each only if it is set: `2027-01-07`, `09:00` (`~` marks a default) or
 * `anytime`, `weekly/2(tue)`, `@08:00,20:00`, `..2027-03-01` or `x10`, alerts `-40`, the colour.
 */
export function valuesText({ day, time, isDefaultTime, anyTime, recurrence, earlyAlerts, colour }) {
  const { times = [], end } = recurrence ?? {};
  return [
    day !== null && dayText(day),
    anyTime ? 'anytime' : time !== null && `${isDefaultTime ? '~' : ''}${minuteText(time)}`,
    recurrence && patternText(recurrence),
    times.length > 1 && `@${times.map(minuteText).join(',')}`,
    end && ('count' in end ? `x${end.count}` : `..${dayText(end.until)}`),
    ...earlyAlerts.map((lead) => `-${lead}`),
    colour,
  ]
    .filter(Boolean)
    .join(' ');
}

/** `?words > offer; offer` for a notice, with `!` for what cannot be kept and `+` for a suggestion. */
const doubtText = ({ kind, text, offers }) =>
  `${MARKS[kind]}${text}${offers.length > 0 ? ' > ' : ''}${offers.map(({ values }) => valuesText(values)).join('; ')}`;

/** `title | values | doubt | doubt`. The title is `=` when it is the whole text. */
export function summaryOf(text, options) {
  const entry = read(text, options);
  return [
    entry.title === text ? '=' : entry.title,
    valuesText(entry) || '-',
    ...entry.doubts.map(doubtText),
  ].join(' | ');
}
