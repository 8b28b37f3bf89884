import fc from 'fast-check';

import { readBackup } from '@Services/Transfer/backup/readBackup';

import { fixture } from '../backup/files';
import { histories, recordsOf, RUNS, takeStep } from '../support/histories';
import { openWorld } from '../support/world';
import { copyOf } from './stores';

const NOW = '2027-03-01T07:00';
const titlesIn = (world) =>
  world.state.taskIndex
    .all()
    .map((taskHistory) => taskHistory.task.title)
    .sort();

let first, second;
const openTab = () => openWorld(NOW, { keyValue: first.keyValue });

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  first = await openWorld(NOW);
  await first.add('Drops', '2027-03-01T08:00', { repeat: 'daily' });
  second = await openTab();
});

test("neither tab overwrites the other's ticks, tasks or settings", async () => {
  const [monday, tuesday] = ['01', '02'].map((date) => second.refAt(`2027-03-${date}T08:00`));
  await first.planner.markDone(monday);
  await second.planner.markDone(tuesday);
  await first.add('Rent', '2027-03-02T09:00');
  await second.planner.updateSettings({ theme: 'dark' });
  await first.planner.updateSettings({ sound: false });
  const third = await openTab();
  expect(third.linesOn('2027-03-01', 2)).toEqual([
    '2027-03-01T08:00 Drops done',
    '2027-03-02T08:00 Drops done',
    '2027-03-02T09:00 Rent upcoming',
  ]);
  expect(third.state.settings).toMatchObject({ theme: 'dark', sound: false });
});

test('acting on a task that the other tab deleted says so', async () => {
  const ref = second.refAt('2027-03-01T08:00');
  await first.planner.remove(ref, 'task');
  expect(() => second.planner.markDone(ref)).toThrow('changed or deleted');
  expect(titlesIn(second)).toEqual([]);
});

test('Undo restores the history of a task that a newly opened tab has purged', async () => {
  await first.planner.markDone(first.refAt('2027-03-01T08:00'));
  const before = recordsOf(first);
  await first.planner.remove(first.refAt('2027-03-02T08:00'), 'task');
  await openTab();
  await first.planner.undo();
  expect(recordsOf(await openTab())).toEqual(before);
});

test('after an import in one tab, the other saves into the new data', async () => {
  await first.planner.replaceAll(
    await readBackup(fixture('backup-minimal.json'), first.clock.now()),
  );
  await second.add('More', '2027-03-02T09:00');
  expect(titlesIn(await openTab())).toEqual(['More', 'Pay rent']);
});

test.each([
  ['opens', () => openTab(), ['Drops']],
  ['deletes all data', () => second.planner.eraseAll(), []],
  [
    'imports too',
    async () =>
      second.planner.replaceAll(
        await readBackup(fixture('backup-minimal.json'), second.clock.now()),
      ),
    ['Pay rent'],
  ],
])('an import stops, and leaves no trace, if another tab %s meanwhile', async (_, act, titles) => {
  const contents = await readBackup(fixture('backup-v1.json'), first.clock.now());
  const importing = first.planner.replaceAll(contents, (written) => written === 1 && act());
  await expect(importing).rejects.toThrow('another tab');
  expect(titlesIn(await openTab())).toEqual(titles);
});

test('a tab refuses to write once a newer release has taken over the store', async () => {
  await second.planner.updateSettings({ theme: 'dark' });
  second.keyValue.data.set('schema', '3');
  await expect(first.add('More', '2027-03-02T09:00')).rejects.toThrow('newer version');
});

test('two tabs that take turns at random end up with the same records as the store', async () => {
  const history = histories({ without: ['wait', 'setClock', 'travel'] });
  await fc.assert(
    fc.asyncProperty(history, fc.infiniteStream(fc.nat(1)), async ({ steps }, turns) => {
      first = await openWorld(NOW);
      const tabs = [first, await openTab()];
      for (const step of steps) {
        const tab = tabs[turns.next().value];
        // A tab catches up as it comes to the front.
        await tab.planner.catchUp();
        await takeStep(tab, step);
      }
      jest.runOnlyPendingTimers();
      const stored = recordsOf(await openWorld(NOW, { keyValue: copyOf(first.keyValue) }));
      for (const tab of tabs) {
        await tab.planner.catchUp();
        expect(recordsOf(tab)).toEqual(stored);
      }
    }),
    { numRuns: RUNS },
  );
});
