import { createPlanner } from '@Stores/createPlanner';

import { wall } from '../support/time';
import { openWorld } from '../support/world';
import { limitRoom, setAsideIn } from './stores';

let world, store, drops;

const keyOf = (pattern) => store.getAllKeys().find((key) => new RegExp(pattern).test(key));
const overdue = () => world.agenda().overdue.map((row) => `${world.describe(row)} +${row.earlier}`);
const afterMending = () => new Promise(setImmediate);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  world = await openWorld('2027-03-02T07:00');
  store = world.keyValue;
  drops = await world.add('Drops', '2027-03-02T08:00', { repeat: 'daily' });
  await world.add('Rent', '2027-03-31T09:00');
  await world.planner.updateSettings({ theme: 'dark' });
  world.jumpTo('2027-03-04T12:00');
  await world.planner.markDone(world.refAt('2027-03-03T08:00'));
});

const DAMAGE = [
  ['cut short', (text) => text.slice(0, -3)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['of another shape', () => '[["x"]]'],
];

function damage(pattern, change = (text) => text.slice(0, -3)) {
  const key = keyOf(pattern);
  store.data.set(key, change(store.data.get(key)));
  return store.data.get(key);
}

describe.each(DAMAGE)('a record that is %s', (_, change) => {
  test('costs one task, which is reported and kept aside', async () => {
    const text = damage(`task/${drops}$`, change);
    await world.launch();
    await world.launch();
    expect([world.armedLines(), world.state.unreadableCount]).toEqual([
      ['2027-03-31T09:00 Rent'],
      1,
    ]);
    expect(setAsideIn(store)).toEqual([text]);
  });

  test('costs one page of history, and the counts follow', async () => {
    const text = damage(`task/${drops}/`, change);
    await world.launch();
    world.agenda();
    await afterMending();
    expect([overdue(), world.state.unreadableCount]).toEqual([
      ['2027-03-04T08:00 Drops overdue +2'],
      1,
    ]);
    await world.planner.markDone(world.refAt('2027-03-04T08:00'));
    await world.launch();
    expect([overdue(), setAsideIn(store)]).toEqual([['2027-03-03T08:00 Drops missed +1'], [text]]);
  });

  test('costs the settings, and is not overwritten by new ones', async () => {
    const text = damage('settings', change);
    await world.launch();
    expect(world.state).toMatchObject({ settings: { theme: 'system' }, unreadableCount: 1 });
    await world.planner.updateSettings({ theme: 'light' });
    expect([world.state.taskIndex.size, setAsideIn(store)]).toEqual([2, [text]]);
  });

  test('does not stop saving if it is the note of an unfinished change', async () => {
    const text = change('[["1/settings",null]]');
    store.data.set('rollback', text);
    await world.launch();
    await world.add('More', '2027-03-05T09:00');
    expect([world.state.taskIndex.size, setAsideIn(store)]).toEqual([3, [text]]);
  });
});

test.each(['title', 'startAt', 'timezone', 'fullScreen', 'colour', 'createdAt'])(
  'a task without its %s is set aside, so that it cannot spoil an export',
  async (field) => {
    damage(`task/${drops}$`, (text) => text.replace(`"${field}":`, '"other":'));
    await world.launch();
    expect([world.state.taskIndex.size, world.state.unreadableCount]).toEqual([1, 1]);
  },
);

test('a moved occurrence whose own page is lost comes back from its other page', async () => {
  const home = keyOf(`task/${drops}/`);
  await world.edit(world.refAt('2027-03-05T08:00'), 'occurrence', {
    startAt: wall('2027-05-05T12:00'),
  });
  await world.planner.markDone(world.refAt('2027-05-05T12:00'));
  damage(`^${home}$`);
  await world.launch();
  world.agenda();
  await afterMending();
  await world.launch();
  expect([world.linesOn('2027-03-05'), world.linesOn('2027-05-05')[1]]).toEqual([
    [],
    '2027-05-05T12:00 Drops done',
  ]);
});

test('a record that there was no room to set aside is not overwritten later', async () => {
  const text = damage(`task/${drops}/`);
  limitRoom(store, 0);
  await world.launch();
  world.agenda();
  await afterMending();
  expect(world.state.unreadableCount).toBe(1);
  store.beforeWrite = null;
  await world.planner.markDone(world.refAt('2027-03-04T08:00'));
  expect(setAsideIn(store)).toEqual([text]);
});

test('an import keeps what was set aside, and deleting all data removes it', async () => {
  const text = damage(`task/${drops}$`);
  await world.launch();
  await world.planner.replaceAll(await world.planner.exportContents());
  expect([setAsideIn(store), world.state.unreadableCount]).toEqual([[text], 1]);
  await world.planner.eraseAll();
  expect([setAsideIn(store), world.state.unreadableCount]).toEqual([[], 0]);
});

test('a store from a newer release is refused and left exactly as it is', () => {
  store.data.set('schema', '3');
  store.data.set('rollback', '[["1/settings",null]]');
  store.data.set('2/other', 'x');
  const before = new Map(store.data);
  expect(() => world.launch()).toThrow('newer version of the app. Update the app');
  expect(store.data).toEqual(before);
});

test('the notice can be dismissed for good, and the record is still kept', async () => {
  const text = damage(`task/${drops}$`);
  await world.launch();
  world.planner.dismissUnreadable();
  await world.launch();
  expect([world.state.unreadableCount, setAsideIn(store)]).toEqual([0, [text]]);
  damage('settings');
  await world.launch();
  expect(world.state.unreadableCount).toBe(1);
});

test('reading a damaged chunk writes nothing until the screen has been drawn', async () => {
  damage(`task/${drops}/`);
  world.planner = createPlanner(world);
  store.written.length = 0;
  world.agenda();
  expect(store.written).toEqual([]);
  await afterMending();
  expect(setAsideIn(store)).toHaveLength(1);
});

test.each(['1', '3', '99', '', 'x'])('a pointer damaged to "%s" loses nothing', async (pointer) => {
  await world.planner.replaceAll(await world.planner.exportContents());
  const before = overdue();
  store.data.set('generation', pointer);
  await world.launch();
  await world.add('More', '2027-03-05T09:00');
  await world.launch();
  expect([overdue(), world.state.taskIndex.size]).toEqual([before, 3]);
});
