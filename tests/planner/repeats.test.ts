import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';

import {
  countAll,
  countBefore,
  nextTime,
  occursAt,
  previousTime,
  simpleSchedule,
  timesBetween,
} from '@Planner/recurrence';
import { clampedDay, dayOf, monthIn, timeOn } from '@Planner/time';
import { wallText } from '@Planner/time/text';
import { toInstant } from '@Planner/time/zone';

import { ZONE_IDS } from '../support/histories';
import { wall, zoneNamed } from '../support/time';

const compact = (time) => `${wallText(time).replace(/[-:]/g, '')}00`;

/** The first `count` occurrences by the library, where a short month's last day is a set position. */
function oracle({ startAt, repeat, anchorDay }, zoneId, count) {
  const [, date, hour, minute] = /-(\d\d)T(\d\d):(\d\d)/.exec(wallText(startAt)).map(Number);
  const aim = anchorDay ?? date;
  const dates = aim > 28 ? [28, 29, 30, 31].filter((each) => each <= aim) : [aim];
  const rule = [
    `FREQ=${repeat.toUpperCase()};COUNT=${count};BYHOUR=${hour};BYMINUTE=${minute}`,
    ...(repeat === 'monthly' ? [`BYMONTHDAY=${dates};BYSETPOS=-1`] : []),
  ].join(';');
  const rruleString = `DTSTART;TZID=${zoneId}:${compact(startAt)}\nRRULE:${rule}`;
  return new RRuleTemporal({ rruleString }).all();
}

/** On a clock that never changes, an instant is its wall time. */
const oracleTimes = (timing, count) =>
  oracle(timing, 'UTC', count).map((time) => time.epochMilliseconds / 60_000);

const scheduleOf = ({ startAt, repeat, repeatUntil, anchorDay }) =>
  simpleSchedule(startAt, repeat, { until: repeatUntil, date: anchorDay });

const COUNTS = { daily: 400, weekly: 110, monthly: 50 };

const timings = (minYear, maxYear) =>
  fc
    .record({
      month: fc.integer({ min: monthIn(minYear, 0), max: monthIn(maxYear, 11) }),
      date: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
      // Clocks change between 23:00 and 03:00.
      minute: fc.oneof(
        fc.nat(1439),
        fc.integer({ min: 92, max: 108 }).map((quarter) => (quarter * 15) % 1440),
      ),
      repeat: fc.constantFrom('daily', 'weekly', 'monthly'),
      isAnchored: fc.boolean(),
    })
    .map(({ month, date, minute, repeat, isAnchored }) => ({
      startAt: timeOn(clampedDay(month, date), minute),
      repeat,
      repeatUntil: null,
      anchorDay: repeat === 'monthly' && isAnchored ? date : null,
    }));

test('any window of any repeat has the times that the oracle gives, up to its end date', () => {
  const percent = fc.integer({ min: -10, max: 100 });
  fc.assert(
    fc.property(
      timings(1900, 2195),
      percent,
      percent,
      fc.option(percent),
      (endless, a, b, ends) => {
        const all = oracleTimes(endless, COUNTS[endless.repeat]);
        const at = (part) => Math.floor(all[0] + (part * (all.at(-1) - all[0])) / 100);
        const repeatUntil = ends === null ? null : dayOf(at(Math.abs(ends)));
        const timing = scheduleOf({ ...endless, repeatUntil });
        const times = all.filter((time) => ends === null || dayOf(time) <= repeatUntil);
        const [from, to] = [at(Math.min(a, b)), at(Math.max(a, b))];

        expect(timesBetween(timing, from, to)).toEqual(times.filter((t) => t >= from && t < to));
        expect(countAll(timing)).toBe(ends === null ? Infinity : times.length);
        expect(countBefore(timing, to)).toBe(times.filter((time) => time < to).length);
        expect(nextTime(timing, from)).toBe(times.find((time) => time >= from) ?? null);
        expect(previousTime(timing, to)).toBe(times.findLast((time) => time < to) ?? null);
        expect(all.filter((time) => occursAt(timing, time))).toEqual(times);
        expect(all.filter((time) => occursAt(timing, time + 1))).toEqual([]);
      },
    ),
    { numRuns: 200 },
  );
});

/** RFC 5545 drops a time that a clock change skips. We ring later by the gap, as Temporal does. */
function expectOracleInstants(timing, zoneId, count) {
  const times = oracle(timing, 'UTC', count);
  const byRule = new Map(
    oracle(timing, zoneId, count).map((time) => [time.toPlainDateTime().toString(), time]),
  );
  const expected = times
    .map((time) => time.toPlainDateTime())
    .map((time) => (byRule.get(time.toString()) ?? time.toZonedDateTime(zoneId)).epochMilliseconds);
  const ours = timesBetween(
    scheduleOf(timing),
    timing.startAt,
    times.at(-1).epochMilliseconds / 60_000 + 1,
  );
  expect(ours.map((time) => toInstant(time, zoneNamed(zoneId)))).toEqual(expected);
}

describe.each(ZONE_IDS)('in %s', (zoneId) => {
  test('any repeat rings at the instants that the oracle gives', () => {
    fc.assert(
      fc.property(timings(2020, 2035), (timing) => {
        expectOracleInstants(timing, zoneId, COUNTS[timing.repeat]);
      }),
      { numRuns: 10 },
    );
  });

  test.each(['23:30', '00:00', '01:30', '01:45', '02:15'])('so does a daily at %s', (time) => {
    const timing = {
      startAt: wall(`2027-01-01T${time}`),
      repeat: 'daily',
      repeatUntil: null,
      anchorDay: null,
    };
    expectOracleInstants(timing, zoneId, 365);
  });
});
