import { zoneNamed } from '../support/time';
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
