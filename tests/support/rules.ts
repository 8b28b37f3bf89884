import fc from 'fast-check';

import { wallText } from '@Planner/time/text';

const weekday = fc.nat(6);
const date = fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 }));
const sorted = (rank) => (items) => items.toSorted((a, b) => rank(a) - rank(b));

const monthlyDay = fc.oneof(
  fc.record({ kind: fc.constant('date'), date }),
  fc.record({ kind: fc.constant('weekday'), nth: fc.constantFrom(1, 2, 3, 4, -1), weekday }),
  fc.record({ kind: fc.constantFrom('lastDay', 'firstWorkday', 'lastWorkday') }),
);

const patterns = fc.oneof(
  fc.constant({ frequency: 'daily' }),
  fc
    .uniqueArray(weekday, { minLength: 1 })
    .map(sorted((each) => each || 7))
    .map((weekdays) => ({ frequency: 'weekly', weekdays })),
  monthlyDay.map((on) => ({ frequency: 'monthly', on: { ...on } })),
  fc.integer({ min: 1, max: 29 }).map((date) => ({ frequency: 'yearly', date })),
);

/** Every kind of rule, with no end. */
export const rules = (minute, interval = fc.constantFrom(1, 1, 2, 3), mostTimes = 3) =>
  fc
    .tuple(patterns, interval, fc.uniqueArray(minute, { minLength: 1, maxLength: mostTimes }))
    .map(([pattern, interval, times]) => ({
      ...pattern,
      interval,
      times: sorted(Number)(times),
      end: null,
    }));

const DAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const WORKDAYS = 'BYDAY=MO,TU,WE,TH,FR';

/** RFC 5545 skips a month that lacks the date, so our clamp is the last of the dates up to it. */
const clamped = (date) =>
  date > 28
    ? `BYMONTHDAY=${[28, 29, 30, 31].filter((each) => each <= date)};BYSETPOS=-1`
    : `BYMONTHDAY=${date}`;

function daysPart({ frequency, weekdays, on, date }, month) {
  if (frequency === 'daily') return [];
  if (frequency === 'weekly') return `WKST=MO;BYDAY=${weekdays.map((each) => DAYS[each])}`;
  if (frequency === 'yearly') return `BYMONTH=${month};${clamped(date)}`;
  return {
    date: clamped(on.date),
    weekday: `BYDAY=${on.nth}${DAYS[on.weekday]}`,
    lastDay: 'BYMONTHDAY=-1',
    firstWorkday: `${WORKDAYS};BYSETPOS=1`,
    lastWorkday: `${WORKDAYS};BYSETPOS=-1`,
  }[on.kind];
}

/** One RRULE text for each time of day, from the start's day on, for rrule-temporal. */
export function rruleTexts({ startAt, recurrence }, zoneId = 'UTC') {
  const day = wallText(startAt).slice(0, 10).replaceAll('-', '');
  const rule = recurrence ?? { frequency: 'daily', interval: 1, times: [startAt] };
  const parts = [
    `FREQ=${rule.frequency.toUpperCase()};INTERVAL=${rule.interval}`,
    daysPart(rule, Number(day.slice(4, 6))),
    recurrence ? [] : 'COUNT=1',
  ];
  return rule.times.map((minute) => {
    const time = `${wallText(minute).slice(11).replace(':', '')}00`;
    const start = zoneId === 'UTC' ? `:${day}T${time}Z` : `;TZID=${zoneId}:${day}T${time}`;
    return `DTSTART${start}\nRRULE:${parts.flat().join(';')}`;
  });
}
