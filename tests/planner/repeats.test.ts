import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';

import {
  countAll,
  countBefore,
  endedBefore,
  fitted,
  nextTime,
  occursAt,
  previousTime,
  repeatWords,
  startedFrom,
  timesBetween,
  withEnd,
} from '@Planner/recurrence';
import { createFormats } from '@Planner/text/formats';
import { dayOf, minuteOfDay, timeOn } from '@Planner/time';
import { dayText, readMinute } from '@Planner/time/text';
import { toInstant } from '@Planner/time/zone';

import { ZONE_IDS } from '../support/histories';
import { naiveTimes } from '../support/naiveRules';
import { rruleTexts, rules } from '../support/rules';
import { day, wall, zoneNamed } from '../support/time';

/** Clocks change between 23:00 and 03:00. */
const minute = fc.oneof(
  fc.nat(1439),
  fc.integer({ min: 92, max: 108 }).map((quarter) => (quarter * 15) % 1440),
);

const schedules = (from, to, interval) =>
  fc.record({
    startAt: fc.integer({ min: wall(`${from}-01-01T00:00`), max: wall(`${to}-12-31T00:00`) }),
    recurrence: rules(minute, interval),
  });

/** The library's first `count` days of each time of day. */
const oracle = (schedule, zoneId, count) =>
  rruleTexts(schedule, zoneId).flatMap((text) =>
    new RRuleTemporal({ rruleString: `${text};COUNT=${count}` }).all(),
  );

/** On a clock that never changes, an instant is its wall time. */
const oracleTimes = (schedule, count) =>
  oracle(schedule, 'UTC', count)
    .map((time) => time.epochMilliseconds / 60_000)
    .filter((time) => time >= schedule.startAt)
    .sort((a, b) => a - b);

test("any window of any rule has rrule-temporal's times, up to its end", () => {
  const interval = fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 18 }));
  const percent = fc.integer({ min: -10, max: 100 });
  const ends = fc.constantFrom('never', 'until', 'count');
  fc.assert(
    fc.property(
      schedules(1900, 2150, interval),
      percent,
      percent,
      ends,
      fc.nat(100),
      (endless, a, b, how, share) => {
        const all = oracleTimes(endless, 25);
        const at = (part) => Math.floor(all[0] + (part * (all.at(-1) - all[0])) / 100);
        const [until, count] = [dayOf(at(share)), Math.ceil((share * all.length) / 100)];
        const schedule = withEnd(endless, { never: null, until: { until }, count: { count } }[how]);
        const times = all.filter((time, n) =>
          how === 'until' ? dayOf(time) <= until : how === 'never' || n < count,
        );
        const [from, to] = [at(Math.min(a, b)), at(Math.max(a, b))];

        expect(fitted(endless).startAt).toBe(all[0]);
        expect(timesBetween(schedule, from, to)).toEqual(times.filter((t) => t >= from && t < to));
        expect(countAll(schedule)).toBe(how === 'never' ? Infinity : times.length);
        expect(countBefore(schedule, to)).toBe(times.filter((time) => time < to).length);
        expect(nextTime(schedule, from)).toBe(times.find((time) => time >= from) ?? null);
        expect(previousTime(schedule, to)).toBe(times.findLast((time) => time < to) ?? null);
        expect(all.filter((time) => occursAt(schedule, time))).toEqual(times);

        const whole = (part) => (part ? timesBetween(part, all[0], all.at(-1) + 1) : []);
        expect(whole(endedBefore(schedule, to))).toEqual(times.filter((time) => time < to));
        expect(whole(startedFrom(schedule, to))).toEqual(times.filter((time) => time >= to));
      },
    ),
    { numRuns: 300 },
  );
});

test("the tests' own day-by-day rules agree with the app's", () => {
  fc.assert(
    fc.property(schedules(1900, 2190), (schedule) => {
      const lastDay = dayOf(schedule.startAt) + 1200;
      expect(naiveTimes(schedule, lastDay)).toEqual(
        timesBetween(schedule, -Infinity, timeOn(lastDay + 1)),
      );
    }),
    { numRuns: 60 },
  );
});

/** RFC 5545 drops a time that a clock change skips. We ring later by the gap, as Temporal does. */
function expectOracleInstants(schedule, zoneId, count) {
  const inZone = new Map(
    oracle(schedule, zoneId, count).map((time) => [`${time.toPlainDateTime()}`, time]),
  );
  const times = oracle(schedule, 'UTC', count).sort(
    (a, b) => a.epochMilliseconds - b.epochMilliseconds,
  );
  const expected = times
    .filter((time) => time.epochMilliseconds >= schedule.startAt * 60_000)
    .map((time) => time.toPlainDateTime())
    .map((time) => (inZone.get(`${time}`) ?? time.toZonedDateTime(zoneId)).epochMilliseconds);
  const ours = timesBetween(
    schedule,
    schedule.startAt,
    times.at(-1).epochMilliseconds / 60_000 + 1,
  );
  expect(ours.map((time) => toInstant(time, zoneNamed(zoneId)))).toEqual(expected);
}

const schedule = (start, frequency, fields) => ({
  startAt: wall(start),
  recurrence: { frequency, interval: 1, times: [minuteOfDay(wall(start))], end: null, ...fields },
});

describe.each(ZONE_IDS)('in %s', (zoneId) => {
  test("any rule rings at rrule-temporal's instants", () => {
    fc.assert(
      fc.property(schedules(2020, 2035), (each) => expectOracleInstants(each, zoneId, 20)),
      { numRuns: 12 },
    );
  });

  test('so does a daily rule through both clock changes', () => {
    const times = ['00:00', '01:30', '01:45', '02:15', '23:30'].map(readMinute);
    expectOracleInstants(schedule('2027-03-01T00:00', 'daily', { times }), zoneId, 260);
  });
});

const [SU, MO, TU, WE, TH, FR] = [0, 1, 2, 3, 4, 5];
const nth = (nth, weekday) => ({ on: { kind: 'weekday', nth, weekday } });
const count = (count) => ({ end: { count } });
const until = (date) => ({ end: { until: day(date) } });

// Those of section 3.8.5.3 that our rules can express. Its UNTIL at 00:00Z is the day before in
// New York. Dates are written as month-day, in the start's year until another is named.
test.each([
  ['1997-09-02', 'daily', count(10), '09-02 09-03 09-04 09-05 09-06 09-07 09-08 09-09 09-10 09-11'],
  ['1997-09-02', 'daily', { interval: 10, ...count(5) }, '09-02 09-12 09-22 10-02 10-12'],
  [
    '1997-09-02',
    'weekly',
    { weekdays: [TU], ...count(10) },
    '09-02 09-09 09-16 09-23 09-30 10-07 10-14 10-21 10-28 11-04',
  ],
  [
    '1997-09-02',
    'weekly',
    { weekdays: [TU], interval: 2 },
    '09-02 09-16 09-30 10-14 10-28 11-11 11-25 12-09 12-23 1998-01-06 01-20 02-03 02-17 …',
  ],
  [
    '1997-09-02',
    'weekly',
    { weekdays: [TU, TH], ...until('1997-10-06') },
    '09-02 09-04 09-09 09-11 09-16 09-18 09-23 09-25 09-30 10-02',
  ],
  [
    '1997-09-01',
    'weekly',
    { weekdays: [MO, WE, FR], interval: 2, ...until('1997-12-23') },
    '09-01 09-03 09-05 09-15 09-17 09-19 09-29 10-01 10-03 10-13 10-15 10-17 10-27 10-29 10-31 11-10 11-12 11-14 11-24 11-26 11-28 12-08 12-10 12-12 12-22',
  ],
  [
    '1997-09-02',
    'weekly',
    { weekdays: [TU, TH], interval: 2, ...count(8) },
    '09-02 09-04 09-16 09-18 09-30 10-02 10-14 10-16',
  ],
  [
    '1997-08-05',
    'weekly',
    { weekdays: [TU, SU], interval: 2, ...count(4) },
    '08-05 08-10 08-19 08-24',
  ],
  [
    '1997-09-05',
    'monthly',
    { ...nth(1, FR), ...count(10) },
    '09-05 10-03 11-07 12-05 1998-01-02 02-06 03-06 04-03 05-01 06-05',
  ],
  ['1997-09-05', 'monthly', { ...nth(1, FR), ...until('1997-12-23') }, '09-05 10-03 11-07 12-05'],
])('the RFC 5545 example from %s, %s %j', (start, frequency, fields, dates) => {
  let year = start.slice(0, 4);
  const expected = dates
    .replace(' …', '')
    .split(' ')
    .map((date) => `${(year = date.slice(0, -6) || year)}-${date.slice(-5)}`);
  const each = schedule(`${start}T09:00`, frequency, fields);
  const ours = timesBetween(each, each.startAt, wall('1999-01-01T00:00')).map((time) =>
    dayText(dayOf(time)),
  );
  expect(dates.endsWith('…') ? ours.slice(0, expected.length) : ours).toEqual(expected);
});

test('so do its long daily and weekly examples, and its 24 times a day', () => {
  const from = (frequency, fields) =>
    schedule('1997-09-02T09:00', frequency, { ...until('1997-12-23'), ...fields });
  expect([from('daily'), from('weekly', { weekdays: [TU] })].map(countAll)).toEqual([113, 17]);
  expect(
    dayText(dayOf(previousTime(from('daily', { interval: 2 }), wall('1997-12-04T00:00')))),
  ).toBe('1997-12-03');
  const times = Array.from({ length: 24 }, (_, n) => 540 + 20 * n);
  expect(
    timesBetween(from('daily', { times }), wall('1997-09-02T16:30'), wall('1997-09-03T09:30')),
  ).toEqual(['1997-09-02T16:40', '1997-09-03T09:00', '1997-09-03T09:20'].map(wall));
});

test.each([
  [
    '2027-01-12',
    'weekly',
    { weekdays: [TU], interval: 2, ...until('2027-03-26') },
    'Every 2 weeks on Tue, until 26 Mar',
  ],
  ['2027-01-07', 'weekly', { weekdays: [1, 2, 3, 4, 5] }, 'Every weekday'],
  ['2027-01-08', 'weekly', { weekdays: [MO, WE, FR] }, 'Every Mon, Wed and Fri'],
  [
    '2027-01-07',
    'daily',
    { times: [480, 1230], ...count(14) },
    'Every day at 08:00 and 20:30, 14 times',
  ],
  [
    '2027-01-07',
    'daily',
    { times: [540, 660, 780, 900, 1020] },
    'Every day, every 2 hours from 09:00 to 17:00',
  ],
  ['2027-01-07', 'daily', { interval: 3 }, 'Every 3 days'],
  [
    '2027-01-29',
    'monthly',
    { on: { kind: 'lastWorkday' } },
    'On the last working day of each month',
  ],
  ['2027-02-01', 'monthly', { ...nth(1, MO), interval: 3 }, 'Every 3 months on the first Monday'],
  ['2027-02-28', 'yearly', { date: 29 }, 'Every year on 29 Feb (the 28th in other years)'],
  ['2027-06-02', 'yearly', { date: 2 }, 'Every year on 2 Jun'],
])('from %s, %s %j reads "%s"', (start, frequency, fields, words) => {
  const formats = createFormats({ tag: 'en-GB', uses24Hours: true });
  expect(
    repeatWords(schedule(`${start}T09:00`, frequency, fields), formats, day('2027-01-06')),
  ).toBe(words);
});
