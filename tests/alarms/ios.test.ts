import { wall } from '../support/time';
import { openPhone } from './support/phoneWorld';

const pending = ({ phone }) => [...phone.centre.pending.values()];

async function withMany(count, fields) {
  const world = await openPhone('ios', '2027-03-01T07:00');
  await world.add('Tea', '2027-03-01T08:00', fields);
  await world.multiply(count);
  return world;
}

test('an alarm is a time-sensitive calendar request with no zone, and has its buttons', async () => {
  const world = await openPhone('ios', '2027-03-01T07:00');
  await world.add('Tea', '2027-07-04T15:20');
  const [{ request, trigger }, ...others] = pending(world);
  expect(others).toEqual([]);
  expect(trigger).toEqual({
    type: 'calendar',
    year: 2027,
    month: 7,
    day: 4,
    hour: 15,
    minute: 20,
    second: 0,
  });
  expect(request.content).toMatchObject({
    title: 'Tea',
    body: '15:20',
    sound: true,
    interruptionLevel: 'timeSensitive',
  });
  expect(world.phone.centre.categories[request.content.categoryIdentifier]).toEqual([
    { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: false } },
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: false } },
  ]);
});

test('an alarm that is seconds away is a countdown, which cannot arrive too late', async () => {
  const world = await openPhone('ios', '2027-03-01T07:59');
  world.clock.instant += 57_000;
  await world.add('Tea', '2027-03-01T08:00');
  expect(pending(world).map(({ trigger }) => trigger)).toEqual([
    { type: 'timeInterval', seconds: 3 },
  ]);
});

test('one daily task fills 50 slots, and the next asks for the app', async () => {
  const world = await withMany(1, { repeat: 'daily' });
  const last = pending(world).find(({ request }) => request.identifier === 'open-app');
  expect([pending(world).length, last.wallTime]).toEqual([51, wall('2027-04-20T08:00')]);
});

test('a launch with nothing changed makes no alarm again', async () => {
  const world = await withMany(450, { repeat: 'daily' });
  const requests = jest.spyOn(world.phone.centre, 'scheduleNotificationAsync');
  const cancels = jest.spyOn(world.phone.centre, 'cancelScheduledNotificationAsync');
  await world.launch();
  expect(new Set(requests.mock.calls.map(([{ identifier }]) => identifier))).toEqual(
    new Set(['open-app']),
  );
  expect(cancels).not.toHaveBeenCalled();
});

test('requests that iOS has lost are made again at launch', async () => {
  const world = await withMany(3);
  world.phone.centre.pending.clear();
  await world.launch();
  await world.runTo('2027-03-01T09:00');
  expect(world.rings).toHaveLength(3);
});

test('a snooze pressed in the middle of a top-up is not cancelled by it', async () => {
  const world = await withMany(1);
  await world.runTo('2027-03-01T08:00');
  const { phone } = world;
  const cancels = jest.spyOn(phone.centre, 'cancelScheduledNotificationAsync');
  jest.spyOn(phone.centre, 'getAllScheduledNotificationsAsync').mockImplementationOnce(() => {
    phone.press(phone.shown()[0], 'snooze');
    return pending(world).map(({ request }) => request);
  });
  await world.planner.catchUp();
  const [{ request }] = pending(world);
  expect(request.identifier).toMatch(`|${Date.parse('2027-03-01T08:10Z')}`);
  expect(cancels).not.toHaveBeenCalledWith(request.identifier);
});

test('should iOS keep a request in its first zone, a launch in the new one mends it', async () => {
  const world = await withMany(1);
  for (const entry of pending(world)) entry.instant = world.phone.centre.fireAtOf(entry);
  await world.setZone('America/New_York');
  await world.launch();
  await world.runTo('2027-03-01T09:00');
  expect(world.rings.map((ring) => ring.wall)).toEqual([wall('2027-03-01T08:00')]);
});

test('of many that are late, the last 20 are posted with one sound and a summary', async () => {
  const world = await withMany(65);
  await world.switchOff();
  await world.runTo('2027-03-01T12:00');
  await world.switchOn();
  await world.launch();
  await world.launch();
  const { shown, soundCount, summarisedCount } = world.phone;
  expect([shown().length + summarisedCount, soundCount]).toEqual([65, 1]);
  expect(shown()).toHaveLength(20);
});

test('requests that were skipped give up their places before new ones are made', async () => {
  const world = await withMany(120);
  await world.switchOff();
  await world.runTo('2027-03-01T08:45');
  await world.switchOn();
  await world.launch();
  // The two of the last minute may still be on their way, and are left alone.
  expect([world.state.armingFails, pending(world).length]).toEqual([false, 51 + 2]);
});

test('a tick makes two requests, among 100 tasks as among 1,400', async () => {
  const workFor = async (count) => {
    const world = await withMany(count, { repeat: 'daily' });
    const requests = jest.spyOn(world.phone.centre, 'scheduleNotificationAsync');
    await world.planner.markDone(world.refAt('2027-03-01T08:00'));
    return requests.mock.calls.length;
  };
  const few = await workFor(100);
  expect(few).toBe(2);
  expect(await workFor(1400)).toEqual(few);
});

test('the ledger forgets rings that are days old', async () => {
  const world = await withMany(5);
  await world.runTo('2027-03-09T08:00');
  for (const slot of world.phone.shown()) world.phone.swipe(slot);
  const entries = () => world.phone.store.getAllKeys().filter((key) => key.startsWith('ring/'));
  expect(entries()).toHaveLength(5);
  await world.launch();
  expect(entries()).toEqual([]);
});
