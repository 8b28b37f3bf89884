import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { clampedDay, dayOfMonth, monthIn, monthOf, nextFullHour, weekdayOf } from '@Planner/time';
import { dayText, readDay, readWall, wallText } from '@Planner/time/text';
import { toInstant, toWall } from '@Planner/time/zone';

import { wall, zoneNamed } from './support/time';

test('month, date and weekday agree with the calendar from 1900 to 2200', () => {
  fc.assert(
    fc.property(fc.integer({ min: -25567, max: 84370 }), (day) => {
      const date = new Date(day * 86_400_000);
      expect([monthOf(day), dayOfMonth(day), weekdayOf(day)]).toEqual([
        monthIn(date.getUTCFullYear(), date.getUTCMonth()),
        date.getUTCDate(),
        date.getUTCDay(),
      ]);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['Pacific/Kiritimati', 1994, ['1994-12-01', '1994-12-01', '1994-12-30']],
  ['Pacific/Apia', 2011, ['2011-12-01', '2011-12-01', '2011-12-30']],
])('a device in %s knows the December of %i, which lost a day there', (TZ, year, expected) => {
  // A running process cannot change its zone from inside Jest.
  const contents = `import { firstDayOf } from '@Planner/time/index';
    import { firstWorkdayOf, lastWorkdayOf } from '@Planner/time/workdays';
    const finders = [firstDayOf, firstWorkdayOf, lastWorkdayOf];
    console.log(JSON.stringify(finders.map((find) => find(${monthIn(year, 11)}))));`;
  const stdin = { contents, resolveDir: __dirname };
  const input = buildSync({ stdin, bundle: true, write: false }).outputFiles[0].text;
  const options = { input, env: { ...process.env, TZ }, timeout: 120_000 };
  expect(JSON.parse(execFileSync(process.execPath, ['-'], options)).map(dayText)).toEqual(expected);
});

test('the 31st clamps to the last day of a short month', () => {
  const months = [monthIn(2027, 1), monthIn(2028, 1), monthIn(2027, 3)];
  expect(months.map((month) => dayText(clampedDay(month, 31)))).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2027-04-30',
  ]);
});

test('at 23:20 the next full hour is tomorrow', () => {
  expect(wallText(nextFullHour(wall('2027-01-06T23:20')))).toBe('2027-01-07T00:00');
});

test('times that do not exist are not read', () => {
  expect(['2027-02-30T09:00', '2027-01-06T24:00', '', 'soon'].map(readWall)).toEqual(
    Array(4).fill(null),
  );
  expect(readDay('2027-02-29')).toBeNull();
});

test.each([
  ['Europe/London', '2027-03-28T01:30', '2027-03-28T01:30Z', '2027-03-28T02:30'],
  ['Europe/London', '2027-10-31T01:30', '2027-10-31T00:30Z', '2027-10-31T01:30'],
  ['America/Santiago', '2027-09-05T00:00', '2027-09-05T04:00Z', '2027-09-05T01:00'],
  ['America/Santiago', '2027-04-03T23:30', '2027-04-04T02:30Z', '2027-04-03T23:30'],
  ['Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-02T15:45Z', '2027-10-03T02:45'],
  ['Australia/Lord_Howe', '2027-04-04T01:45', '2027-04-03T14:45Z', '2027-04-04T01:45'],
])('in %s, %s rings at %s', (zoneId, time, instant, shownAs) => {
  const zone = zoneNamed(zoneId);
  expect(toInstant(wall(time), zone)).toBe(Date.parse(instant));
  expect(wallText(toWall(Date.parse(instant), zone))).toBe(shownAs);
});
