import { earlierThan, weekAhead } from '@Planner/queries/today';

import { day, wall, zoneNamed } from '../support/time';
import { openWorld } from '../support/world';

test('a snooze that runs out before its day, after a flight west, is under Overdue only', async () => {
  const world = await openWorld('2027-03-01T23:00');
  await world.add('Night dose', '2027-03-02T00:30');
  await world.runTo('2027-03-02T00:31');
  await world.planner.snooze(world.refAt('2027-03-02T00:30'));
  world.clock.zone = zoneNamed('America/New_York');
  world.jumpTo('2027-03-01T21:00');

  const { overdue, today, upcoming } = world.agenda();
  expect(overdue.map(world.describe)).toEqual(['2027-03-02T00:30 Night dose overdue']);
  expect([...today, ...upcoming.flat()]).toEqual([]);
});

const dailyAt = (...hours) => ({
  recurrence: { frequency: 'daily', interval: 1, times: hours.map((hour) => hour * 60), end: null },
});

function weekOf(world) {
  const { days, routines, resting, done } = weekAhead(world.agenda());
  const lines = (occurrences) => occurrences.map(world.describe);
  return {
    days: lines(days.flat()),
    routines: lines(routines),
    resting: lines(resting.map(({ next }) => next)),
    done: lines(done),
  };
}

test('a task that rings several times a day has one overdue row', async () => {
  const world = await openWorld('2027-01-06T07:00');
  await world.add('Drops', '2027-01-06T08:00', dailyAt(8, 12, 20));
  world.jumpTo('2027-01-07T13:00');

  const { overdue } = world.agenda();
  expect(overdue.map(world.describe)).toEqual(['2027-01-07T12:00 Drops overdue']);
  expect(overdue[0].earlier).toBe(4);
  expect(
    earlierThan(world.state.taskIndex, overdue[0], world.clock.now()).map(world.describe),
  ).toEqual([
    '2027-01-07T08:00 Drops overdue',
    '2027-01-06T20:00 Drops overdue',
    '2027-01-06T12:00 Drops missed',
    '2027-01-06T08:00 Drops missed',
  ]);
});

test('in the week ahead a routine is its next occurrence, and any that was moved', async () => {
  const world = await openWorld('2027-01-06T10:00');
  await world.add('Tablets', '2027-01-07T08:00', dailyAt(8, 20));
  await world.add('Gym', '2027-01-08T18:00', {
    recurrence: { ...dailyAt(18).recurrence, frequency: 'weekly', weekdays: [1, 3, 5] },
  });
  await world.planner.markDone(world.refAt('2027-01-07T08:00'));
  await world.planner.move(world.refAt('2027-01-09T08:00'), wall('2027-01-09T10:30')).armed;

  expect(weekOf(world)).toEqual({
    days: [
      '2027-01-08T18:00 Gym upcoming',
      '2027-01-09T10:30 Tablets upcoming',
      '2027-01-11T18:00 Gym upcoming',
      '2027-01-13T18:00 Gym upcoming',
    ],
    routines: ['2027-01-07T20:00 Tablets upcoming'],
    resting: [],
    done: ['2027-01-07T08:00 Tablets done'],
  });
});

test.each([
  ['2027-01-06', 'routines', '2027-01-07'],
  ['2027-01-12', 'days', '2027-01-13'],
  ['2027-02-20', 'resting', '2027-02-21'],
])('a routine skipped until %s is one row among the %s, on %s', async (until, place, back) => {
  const world = await openWorld('2027-01-06T10:00');
  await world.add('Walk', '2027-01-06T19:00', dailyAt(19));
  await world.planner.skipUntil(world.refAt('2027-01-06T19:00'), day(until));

  const empty = { days: [], routines: [], resting: [], done: [] };
  expect(weekOf(world)).toEqual({ ...empty, [place]: [`${back}T19:00 Walk upcoming`] });
});

test('a break that is planned ahead leaves the days before it, and adds no row', async () => {
  const world = await openWorld('2027-01-06T10:00');
  await world.add('Walk', '2027-01-06T19:00', dailyAt(19));
  const firstDay = day('2027-01-12');
  await world.planner.skipUntil(world.refAt('2027-01-06T19:00'), firstDay + 6, { firstDay });

  expect(world.agenda().skipping).toMatchObject([{ from: firstDay, until: firstDay + 6 }]);
  const routines = ['2027-01-07T19:00 Walk upcoming'];
  expect(weekOf(world)).toEqual({ days: [], routines, resting: [], done: [] });
});
