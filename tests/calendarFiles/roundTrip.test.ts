import fc from 'fast-check';
import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';

import { ANY_TIME_MINUTE } from '@Constants/limits';
import { isAnyTime, refOf, titleOf } from '@Planner/occurrences';
import { fitted } from '@Planner/recurrence';
import { wallText } from '@Planner/time/text';
import { writeCalendar } from '@Services/Transfer/ics/writeCalendar';

import { RUNS } from '../support/histories';
import { rules } from '../support/rules';
import { day, wall } from '../support/time';
import { draft, openWorld } from '../support/world';
import { calendar, event, imported, NOW, preview } from './files';

const FIRST_DAY = '2027-01-07';
const DAYS = 800;
const END = wall(`${FIRST_DAY}T00:00`) + DAYS * 1440;
const END_DATE = new Date(END * 60_000);

const exported = async (world) =>
  writeCalendar(await world.planner.exportContents(), world.clock.now());

const shown = (world) =>
  world
    .occurrencesOn(FIRST_DAY, DAYS)
    .map(
      (each) =>
        `${isAnyTime(each) ? wallText(each.dueAt).slice(0, 10) : wallText(each.dueAt)} ${titleOf(each)}`,
    )
    .sort();

const textOf = (time) => time.toString().slice(0, 16);

/** The file's dates, with each rule expanded by `expand`. */
function datesIn(text, expand) {
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  const values = (each, name) =>
    each.getAllProperties(name).map((line) => textOf(line.getFirstValue()));
  const uidOf = (each) => each.getFirstPropertyValue('uid');
  return events
    .flatMap((each) => {
      const replaced = events
        .filter((other) => uidOf(other) === uidOf(each))
        .flatMap((other) => values(other, 'recurrence-id'));
      const gone = [...replaced, ...values(each, 'exdate')];
      const [rule, start] = ['rrule', 'dtstart'].map((name) => each.getFirstPropertyValue(name));
      const times = rule
        ? [...expand(rule, start), ...values(each, 'rdate')].filter((time) => !gone.includes(time))
        : [textOf(start)];
      return times.map((time) => `${time} ${each.getFirstPropertyValue('summary')}`);
    })
    .filter((line) => line >= FIRST_DAY && line < wallText(END).slice(0, 10))
    .sort();
}

function temporalTimes(start, rule) {
  const utc = (time) => (time.length === 8 ? `${time}T000000Z` : `${time}Z`);
  const rruleString = `DTSTART:${utc(start)}\nRRULE:${rule.replace(/(?<=UNTIL=)\w+/, utc)}`;
  return new RRuleTemporal({ rruleString })
    .between(new Date('2020-01-01'), END_DATE)
    .map((time) =>
      wallText(time.epochMilliseconds / 60_000).slice(0, start.length === 8 ? 10 : 16),
    );
}

const byTemporal = (rule, start) => temporalTimes(start.toICALString(), rule.toString());

function byIcalJs(rule, start) {
  const times = [];
  for (let all = rule.iterator(start), time; (time = all.next()) && time.year < 2030;)
    times.push(textOf(time));
  return times;
}

const schedules = fc
  .record({
    rule: rules(fc.nat(1438)),
    anyTime: fc.boolean(),
    start: fc.integer({ min: day('2026-11-01'), max: day('2027-04-01') }),
    end: fc.oneof(
      fc.constant(null),
      fc.record({ count: fc.integer({ min: 1, max: 40 }) }),
      fc.record({ after: fc.nat(700) }),
    ),
  })
  .map(({ rule, anyTime, start, end }) => {
    const recurrence = { ...rule, times: anyTime ? [ANY_TIME_MINUTE] : rule.times };
    const { startAt } = fitted({ startAt: start * 1440, recurrence });
    const ending =
      end && (end.count ? { count: end.count } : { until: Math.floor(startAt / 1440) + end.after });
    return { anyTime, startAt, recurrence: { ...recurrence, end: ending } };
  });

const changes = fc.array(fc.tuple(fc.nat(8), fc.constantFrom('skip', 'move', 'rename')), {
  maxLength: 3,
});

test('every rule, with skips, moves and renames, has the same dates for three readers', async () => {
  await fc.assert(
    fc.asyncProperty(schedules, changes, async (schedule, steps) => {
      const world = await openWorld(NOW);
      await world.planner.save({ ...draft('Task', NOW), ...schedule }).armed;
      for (const [index, step] of steps) {
        const occurrence = world.occurrencesOn(FIRST_DAY, DAYS)[index];
        if (!occurrence) continue;
        const ref = refOf(occurrence);
        if (step === 'skip') await world.planner.remove(ref, 'occurrence');
        else
          await world.edit(
            ref,
            'occurrence',
            step === 'move' ? { startAt: occurrence.dueAt + 2880 } : { title: 'Other' },
          );
      }
      const text = await exported(world);
      const expected = shown(world);
      const copy = await imported(text, 'America/New_York');
      expect([shown(copy.world), copy.named]).toEqual([expected, []]);
      expect(datesIn(text, byTemporal)).toEqual(expected);
      expect(datesIn(text, byIcalJs)).toEqual(expected);
      expect((await preview(world, text)).tasks).toEqual([]);
    }),
    { numRuns: RUNS },
  );
});

const some = (name, values) =>
  fc.option(
    fc
      .uniqueArray(fc.constantFrom(...values), { minLength: 1, maxLength: 3 })
      .map((list) => `${name}=${list}`),
    { freq: 2 },
  );
const WEEKDAYS = ['MO', 'TU', 'FR', 'SA', 'SU'];
const MONTH_DAYS = some('BYMONTHDAY', [1, 13, 28, 29, 30, 31, -1, -3]);
const MONTHS = some('BYMONTH', [1, 2, 6, 12]);
const POSITIONS = fc.constantFrom('BYSETPOS=1', 'BYSETPOS=-1', 'BYSETPOS=2,-2');

const foreignRules = fc
  .tuple(
    fc.oneof(
      fc.tuple(fc.constant('DAILY'), some('BYDAY', WEEKDAYS), MONTHS, some('BYHOUR', [7, 19])),
      fc.tuple(fc.constant('WEEKLY'), some('BYDAY', WEEKDAYS), MONTHS),
      fc.tuple(fc.constant('MONTHLY'), MONTH_DAYS, MONTHS),
      fc.tuple(fc.constant('MONTHLY'), some('BYDAY', ['1MO', '4TU', '5FR', '-1SU', '-2SA'])),
      fc.tuple(fc.constant('MONTHLY;BYDAY=MO,FR,SU'), POSITIONS),
      fc.tuple(
        fc.constant('YEARLY;BYMONTH=2,5'),
        fc.oneof(MONTH_DAYS, some('BYDAY', ['2SU', '-1MO'])),
      ),
      fc.tuple(
        fc.constantFrom(
          'YEARLY;BYDAY=MO;BYWEEKNO=2,20',
          'YEARLY;BYYEARDAY=100,-1',
          'YEARLY;BYDAY=20MO',
        ),
      ),
    ),
    fc.constantFrom('INTERVAL=1', 'INTERVAL=2', 'INTERVAL=3'),
    fc.constantFrom('WKST=MO', 'WKST=SU'),
  )
  .map((parts) => `FREQ=${parts.flat().filter(Boolean).join(';')}`);

test("another app's rule gives rrule-temporal's dates, as far as the preview says", async () => {
  await fc.assert(
    fc.asyncProperty(
      foreignRules,
      fc.integer({ min: day('2025-01-01'), max: day('2027-01-05') }),
      async (rule, first) => {
        const start = `${wallText(first * 1440)
          .slice(0, 10)
          .replaceAll('-', '')}T183000`;
        const { world, remarks } = await imported(
          calendar(event('Task', `DTSTART:${start}`, `RRULE:${rule}`)),
        );
        const until = remarks[0]?.exactUntil ?? Infinity;
        const isCovered = (line) => line >= FIRST_DAY && day(line.slice(0, 10)) < until;
        const expected = temporalTimes(start, rule).map((time) => `${time} Task`);
        expect(shown(world).filter(isCovered)).toEqual(expected.filter(isCovered));
      },
    ),
    { numRuns: RUNS * 2 },
  );
});

test('text stays text, alerts are kept, and no line is over 75 bytes', async () => {
  const world = await openWorld(NOW);
  const title = 'Eggs, milk; a\\n b\nEND:VEVENT 🎉';
  const notes = `${'語'.repeat(90)}\r\nSUMMARY:x`;
  await world.add(title, '2027-01-08T09:00', { notes, earlyAlerts: [10, 2880] });
  const text = await exported(world);
  expect((await imported(text)).tasks).toMatchObject([
    { title, notes: notes.replace('\r', ''), earlyAlerts: [10, 2880] },
  ]);
  expect(
    Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line))),
  ).toBeLessThanOrEqual(75);
});

test.each([
  ['monthly', '2027-01-31T09:00', {}, 1],
  ['monthly', '2027-01-30T09:00', {}, 1],
  ['monthly', '2027-02-28T09:00', { anchorDay: 29 }, 2],
  ['yearly', '2028-02-29T09:00', {}, 1],
])('a %s task from %s keeps its month-end days', async (repeat, start, fields, taskCount) => {
  const world = await openWorld(NOW);
  await world.add('Rent', start, { repeat, ...fields });
  const text = await exported(world);
  const copy = await imported(text);
  const dates = [shown(copy.world), datesIn(text, byTemporal), datesIn(text, byIcalJs)];
  expect([...dates, copy.tasks.length]).toEqual([...dates.map(() => shown(world)), taskCount]);
});
