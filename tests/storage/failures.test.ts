import { refOf } from '@Planner/occurrences';
import { blankState } from '@Planner/occurrences/states';
import { readBackup } from '@Services/Transfer/backup/readBackup';

import { fixture } from '../backup/files';
import { wall } from '../support/time';
import { draft, memoryStore, openWorld } from '../support/world';
import { copyOf, limitRoom } from './stores';

const NOW = '2027-03-10T07:00';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

const openOn = (keyValue) => openWorld(NOW, { keyValue });

/** Reads all the history, and the counts that stand in for it. */
const picture = (world) => ({
  lines: world.linesOn('2027-01-01', 150),
  overdue: world.agenda().overdue.map((row) => [world.describe(row), row.earlier]),
  settings: world.state.settings,
  unreadableCount: world.state.unreadableCount,
});

/** A series in two parts, whose history spans several pages, and a one-off. */
async function usedStore() {
  const world = await openWorld('2027-02-01T07:00');
  await world.add('Drops', '2027-02-01T08:00', { repeat: 'daily' });
  await world.add('Rent', '2027-03-31T10:00');
  await world.planner.updateSettings({ theme: 'dark' });
  world.jumpTo(NOW);
  for (const date of ['02-01', '03-09', '03-12', '04-20', '05-20']) {
    await world.planner.markDone(world.refAt(`2027-${date}T08:00`));
  }
  await world.edit(world.refAt('2027-04-10T08:00'), 'future', { title: 'Left eye' });
  return world.keyValue;
}

const releaseOneStore = () => memoryStore(Object.entries(JSON.parse(fixture('store-v1.json'))));

const importing = async (world) =>
  world.planner.replaceAll(await readBackup(fixture('backup-v1.json'), world.clock.now()));
const target = (world) => refOf(world.occurrencesOn('2027-03-11')[0]);
const splitting = (fields) => (world) => world.edit(target(world), 'future', fields);

const CHANGES = [
  ['an import', usedStore, importing],
  ['an import into a new install', () => memoryStore(), importing],
  [
    'the first write to a version 1 store',
    releaseOneStore,
    (world) => world.edit(target(world), 'future', { title: 'Ear drops' }),
  ],
  ['a split at a new time', usedStore, splitting({ startAt: wall('2027-03-11T09:00') })],
  ['a split under a new title', usedStore, splitting({ title: 'Ear drops' })],
  [
    'a delete of all future ones',
    usedStore,
    (world) => world.planner.remove(target(world), 'future'),
  ],
  ['a delete of the whole task', usedStore, (world) => world.planner.remove(target(world), 'task')],
  ['a delete of all data', usedStore, (world) => world.planner.eraseAll()],
];

/** Resolves to the error that the change was refused with, if any. Includes its later purge. */
async function attempt(world, change) {
  try {
    await change(world);
    return null;
  } catch (error) {
    return error;
  } finally {
    jest.runOnlyPendingTimers();
  }
}

describe.each(CHANGES)('%s', (_, makeStore, change) => {
  let start, before, after;
  /** What is on disk before each write, which is what a death at that point leaves. */
  const remains = [];

  beforeAll(async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    start = await makeStore();
    before = picture(await openOn(copyOf(start)));
    const world = await openOn(copyOf(start));
    world.keyValue.beforeWrite = () => remains.push(copyOf(world.keyValue));
    expect(await attempt(world, change)).toBeNull();
    after = picture(world);
    expect(after).not.toEqual(before);
  });

  test('leaves the old state or the new if the process dies at any write', async () => {
    const outcomes = [];
    for (const store of remains) {
      const world = await openOn(copyOf(store));
      expect([before, after]).toContainEqual(picture(world));
      outcomes.push(JSON.stringify(picture(world)) === JSON.stringify(after));
    }
    // Once the change has taken hold, no later death takes it back.
    expect(outcomes).toEqual([...outcomes].sort());
    expect([outcomes[0], outcomes.at(-1)]).toEqual([false, true]);
  });

  test('and also if it dies again at any write of the recovery', async () => {
    for (const store of remains) {
      const recovering = copyOf(store);
      const again = [];
      recovering.beforeWrite = (key) => key.startsWith('alarm/') || again.push(copyOf(recovering));
      const expected = picture(await openOn(recovering));
      for (const twice of again) expect(picture(await openOn(twice))).toEqual(expected);
    }
  });

  const broken = () => {
    throw new Error('I/O error');
  };
  const FAULTS = [
    ['one write throws', (at) => (count) => count === at && broken()],
    ['every write from some point throws', (at) => (count) => count >= at && broken()],
    [
      'only removals work from some point',
      (at) => (count, value) => count >= at && value !== null && broken(),
    ],
  ];

  test.each(FAULTS)('is whole, or is refused and changes nothing, if %s', async (_, faultAt) => {
    let refusals = 0;
    for (let at = 0; at < remains.length; at++) {
      const world = await openOn(copyOf(start));
      const ref = world.state.taskIndex.size > 0 && target(world);
      let count = 0;
      world.keyValue.beforeWrite = (_, value) => faultAt(at)(count++, value);
      const error = await attempt(world, change);
      if (error) refusals += 1;
      expect(error?.message ?? 'nothing was changed').toContain('nothing was changed');
      const expected = error ? before : after;
      expect(picture(world)).toEqual(expected);
      await world.planner.catchUp();
      expect(picture(world)).toEqual(expected);
      await world.launch();
      expect(picture(world)).toEqual(expected);

      world.keyValue.beforeWrite = null;
      if (error && ref) await world.planner.markOpen(ref);
      await world.planner.updateSettings({});
      await world.launch();
      expect(picture(world)).toEqual(expected);
    }
    expect(refusals).toBeGreaterThan(3);
  });
});

test('a removal that fails without throwing, as MMKV reports it, is a failed write', async () => {
  const world = await openOn(await usedStore());
  const before = picture(world);
  const remove = jest.spyOn(world.keyValue, 'remove').mockReturnValue(false);
  expect(() => world.planner.markDone(target(world))).toThrow('nothing was changed');
  remove.mockRestore();
  await world.launch();
  expect(picture(world)).toEqual(before);
});

describe('a full store', () => {
  let world, before;
  beforeEach(async () => {
    world = await openOn(await usedStore());
    before = picture(world);
  });

  test.each([
    ['a new task', (world) => world.add('More', '2027-03-12T09:00')],
    ['a tick', (world) => world.planner.markDone(target(world))],
    ['a setting', (world) => world.planner.updateSettings({ sound: false })],
    ...CHANGES.filter(([name]) => /split|an import$/.test(name)).map(([name, , change]) => [
      name,
      change,
    ]),
  ])('takes %s whole or says that it is full, whatever room is left', async (_, change) => {
    const start = world.keyValue;
    let error = true;
    for (let room = 0; error; room += 150) {
      world = await openOn(copyOf(start));
      limitRoom(world.keyValue, room);
      error = await attempt(world, change);
      const shown = picture(world);
      if (error)
        expect([error.message, shown]).toEqual([expect.stringMatching(/^Storage is full/), before]);
      else expect(shown).not.toEqual(before);
      await world.launch();
      expect(picture(world)).toEqual(shown);
    }
  });

  describe('with years of history', () => {
    let contents;
    beforeEach(async () => {
      world.jumpTo('2037-03-10T07:00');
      const [row] = world.agenda().overdue.filter((each) => each.earlier > 3000);
      await world.planner.clearEarlier(refOf(row));
      jest.runOnlyPendingTimers();
      contents = await world.planner.exportContents();
      const copies = (records, fields) =>
        [1, 2, 3].flatMap((n) => records.map((record) => ({ ...record, ...fields(record, n) })));
      contents = {
        ...contents,
        tasks: copies(contents.tasks, ({ id }, n) => ({ id: id + n })),
        states: copies(contents.states, ({ taskId }, n) => ({ taskId: taskId + n })),
      };
    });

    test('restores its own export, though there is no room for two copies', async () => {
      await world.planner.replaceAll(contents);
      before = picture(world);
      limitRoom(world.keyValue, 0);
      await world.planner.remove(target(world), 'occurrence');
      await world.planner.replaceAll(contents);
      expect(picture(world)).toEqual(before);
      await world.launch();
      expect(picture(world)).toEqual(before);
    });

    test('refuses a backup that would not fit alone, and keeps every record', async () => {
      const records = () => [...world.keyValue.data].filter(([key]) => /^\d/.test(key)).sort();
      const stored = records();
      limitRoom(world.keyValue, 0);
      await expect(world.planner.replaceAll(contents)).rejects.toThrow('needs more room');
      expect(records()).toEqual(stored);
    });
  });

  test('can still delete a task, which makes room', async () => {
    limitRoom(world.keyValue, 0);
    await world.planner.remove(target(world), 'task');
    jest.runOnlyPendingTimers();
    await world.planner.save(draft('More', '2027-03-12T09:00')).armed;
    expect(world.armedLines()).toEqual(['2027-03-12T09:00 More', '2027-03-31T10:00 Rent']);
  });

  test('cannot be filled so far, while Undo is on offer, that the next delete fails', async () => {
    limitRoom(world.keyValue, 0);
    await world.planner.remove(world.refAt('2027-03-31T10:00'), 'task');
    const fill = () => {
      for (;;) world.planner.save(draft('More', '2027-03-12T09:00'));
    };
    expect(fill).toThrow('Storage is full');
    await world.planner.remove(target(world), 'task');
    expect(world.linesOn('2027-03-11')).toEqual([]);
  });

  test('can still undo the delete of a task with years of history', async () => {
    world.jumpTo('2037-03-10T07:00');
    const [row] = world.agenda().overdue.filter((each) => each.earlier > 3000);
    const ref = { taskId: row.task.id, occurrenceAt: row.occurrenceAt };
    await world.planner.clearEarlier(ref);
    jest.runOnlyPendingTimers();
    before = picture(world);
    limitRoom(world.keyValue, 0);
    await world.planner.remove(ref, 'task');
    await world.planner.undo();
    await world.launch();
    expect(picture(world)).toEqual(before);
  });

  test.each(['task', 'future', 'occurrence'])('can delete among 1,000 moves: %s', async (scope) => {
    const { tasks, states, settings } = await world.planner.exportContents();
    const { id } = tasks.find(({ title }) => title === 'Left eye');
    const moves = Array.from({ length: 1000 }, (_, n) => {
      const occurrenceAt = wall('2027-06-01T08:00') + n * 1440;
      const moved = { overrideAt: occurrenceAt + 5, overrideTitle: `Dose number ${n}` };
      return { ...blankState({ taskId: id, occurrenceAt }), ...moved };
    });
    await world.planner.replaceAll({ tasks, states: [...states, ...moves], settings });
    limitRoom(world.keyValue, 0);
    await world.planner.remove(world.refAt('2027-06-01T08:05'), scope);
    await world.launch();
    expect(world.linesOn('2027-06-01')).toEqual([]);
  });

  test('can export, with the answer that is waiting in the journal', async () => {
    await world.runTo('2027-03-10T08:01');
    limitRoom(world.keyValue, 0);
    await expect(world.device.answer(world.rings.at(-1), 'done')).rejects.toThrow('is full');
    const { states } = await world.planner.exportContents();
    expect(states).toContainEqual(
      expect.objectContaining({ occurrenceAt: wall('2027-03-10T08:00'), status: 'done' }),
    );
  });

  test('can still delete all data, and then holds none of it', async () => {
    limitRoom(world.keyValue, 0);
    await world.planner.eraseAll();
    expect([...world.keyValue.data.values()].join()).not.toMatch(/Drops|Left eye|Rent|dark/);
    expect([world.state.taskIndex.size, world.armedLines()]).toEqual([0, []]);
  });
});
