import { readBackup } from '@Services/Transfer/backup/readBackup';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';

import { recordsOf } from '../support/histories';
import { memoryStore, openWorld } from '../support/world';
import { fixture } from './files';

// Both fixtures were written by version 1 and hold the same data. Never regenerate them.

const NOW = '2027-03-10T07:00';

async function fromBackup() {
  const world = await openWorld(NOW);
  await world.planner.replaceAll(await readBackup(fixture('backup-v1.json'), world.clock.now()));
  return world;
}

const fromStore = () =>
  openWorld(NOW, { keyValue: memoryStore(Object.entries(JSON.parse(fixture('store-v1.json')))) });

describe.each([
  ['export', fromBackup],
  ['store', fromStore],
])('a version 1 %s', (_, open) => {
  test('opens with its history, settings and alarms', async () => {
    const world = await open();
    expect(world.linesOn('2027-01-01', 90)).toEqual([
      '2027-01-31T09:00 Pay rent done',
      '2027-02-23T18:00 שיעור גיטרה 🎸 missed',
      '2027-02-28T10:00 Pay rent missed',
      '2027-03-06T06:45 Eye drops inactive',
      '2027-03-07T06:45 Eye drops inactive',
      '2027-03-08T06:45 Eye drops inactive',
      '2027-03-09T06:45 Eye drops missed',
      '2027-03-09T11:00 Café with Zoë overdue',
      '2027-03-09T18:00 שיעור גיטרה 🎸 done',
      '2027-03-10T06:45 Eye drops snoozed',
      '2027-03-11T06:45 Eye drops upcoming',
      '2027-03-18T19:00 Concert upcoming',
      '2027-03-23T18:00 שיעור גיטרה 🎸 upcoming',
      '2027-03-31T10:00 Pay rent upcoming',
    ]);
    expect(world.state).toMatchObject({
      unreadableCount: 0,
      settings: { theme: 'dark', snoozeMinutes: 30, weekStart: 'sun', vibrate: false },
    });
    expect(world.armedLines()).toEqual([
      '2027-03-10T07:16 Eye drops',
      '2027-03-11T06:45 Eye drops',
      '2027-03-18T19:00 Concert',
      '2027-03-23T18:00 שיעור גיטרה 🎸',
      '2027-03-31T10:00 Pay rent',
      '2027-04-30T10:00 Pay rent',
    ]);
  });

  test('exports as version 2, which holds the same records', async () => {
    const world = await open();
    const before = recordsOf(world);
    const text = writeBackup(await world.planner.exportContents(), world.clock.now());
    await world.planner.replaceAll(await readBackup(text, world.clock.now()));
    expect([JSON.parse(text).version, recordsOf(world)]).toEqual([2, before]);
  });
});

test('the two hold the same records', async () => {
  expect(recordsOf(await fromBackup())).toEqual(recordsOf(await fromStore()));
});
