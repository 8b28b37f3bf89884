import fc from 'fast-check';

import { SWATCHES } from '@Constants/swatches';
import { dayAfterPaging, pageAround } from '@Planner/calendar';
import { agendaReader, pageReader } from '@Planner/readers';

import { play, RUNS, tangledHistories } from '../support/histories';
import { openWorld } from '../support/world';

jest.setTimeout(RUNS * 1500);

const FILTERS = [[], SWATCHES.slice(0, 5).map(({ colour }) => colour)];

const listsOf = ({ day, overdue, today, upcoming }) => ({ day, overdue, today, upcoming });

test('lists that are kept up match lists worked out afresh, after every step', () =>
  fc.assert(
    fc.asyncProperty(tangledHistories(), fc.constantFrom(...FILTERS), async (history, colours) => {
      const readAgenda = agendaReader(colours);
      const pageReaders = new Map();
      await play(history, {
        afterStep({ state: { book }, clock }) {
          const now = clock.now();
          expect(listsOf(readAgenda(book, now))).toEqual(listsOf(agendaReader(colours)(book, now)));

          if (!pageReaders.has(book)) pageReaders.set(book, pageReader(book, colours));
          for (const steps of [0, 1, -1]) {
            const page = pageAround(dayAfterPaging(now.day, 'month', steps), 'month', 'mon');
            expect(pageReaders.get(book)(page)).toEqual(pageReader(book, colours)(page));
          }
        },
      });
    }),
    { numRuns: RUNS },
  ));

test('a snooze that ends within the minute moves its row to Overdue', async () => {
  const world = await openWorld('2027-03-01T08:00');
  await world.add('Pay rent', '2027-03-01T07:00');
  world.clock.instant += 30_000;
  await world.planner.snooze(world.refAt('2027-03-01T07:00'));
  const [{ state }] = world.occurrencesOn('2027-03-01');
  const read = agendaReader([]);
  const countsAt = (instant) => {
    world.clock.instant = instant;
    const { overdue, today } = read(world.state.book, world.clock.now());
    return { overdue: overdue.length, today: today.length };
  };

  expect(countsAt(state.snoozedUntil - 1)).toEqual({ overdue: 0, today: 1 });
  expect(countsAt(state.snoozedUntil)).toEqual({ overdue: 1, today: 0 });
});

test("a tick does not work out other tasks' rows again", async () => {
  const world = await openWorld('2027-03-01T08:00');
  await world.add('Eye drops', '2027-03-01T09:00', { repeat: 'daily' });
  await world.add('Pay rent', '2027-03-01T10:00');
  const read = agendaReader([]);
  const before = read(world.state.book, world.clock.now());

  await world.planner.markDone(world.refAt('2027-03-01T10:00'));
  const after = read(world.state.book, world.clock.now());

  expect(after.today.map(world.describe)).toEqual([
    '2027-03-01T09:00 Eye drops upcoming',
    '2027-03-01T10:00 Pay rent done',
  ]);
  expect(after.today[0]).toBe(before.today[0]);
});
