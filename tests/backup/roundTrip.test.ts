import fc from 'fast-check';

import { MS_PER_DAY } from '@Planner/time';
import { readBackup } from '@Services/Transfer/backup/readBackup';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';

import { histories, play, recordsOf, RUNS, tangledHistories, viewOf } from '../support/histories';

const exported = async (world) =>
  writeBackup(await world.planner.exportContents(), world.clock.now());

/** Through bytes, as a file would go. */
const imported = async (world, text) =>
  world.planner.replaceAll(await readBackup(Buffer.from(text).toString(), world.clock.now()));

const everything = (world) => [viewOf(world), recordsOf(world), world.armedLines()];

test('export, delete all, import: every screen, record and alarm is as it was', async () => {
  let splitSeries = 0;
  await fc.assert(
    fc.asyncProperty(tangledHistories(), async (history) => {
      const world = await play(history);
      await world.planner.updateSettings({ theme: 'dark', snoozeMinutes: 30, sound: false });
      const before = everything(world);
      const text = await exported(world);
      if (text.includes('"seriesId"')) splitSeries += 1;

      await world.planner.eraseAll();
      expect([world.state.taskIndex.size, world.armedLines()]).toEqual([0, []]);
      world.rings.length = 0;
      await imported(world, text);
      expect(everything(world)).toEqual(before);
      await world.launch();
      expect(everything(world)).toEqual(before);
      expect([world.rings, world.shownTitles()]).toEqual([[], []]);
    }),
    { numRuns: RUNS },
  );
  expect(splitSeries).toBeGreaterThan(RUNS / 5);
});

test('an old backup brings no flood of past alerts, and rings what is still to come', async () => {
  await fc.assert(
    fc.asyncProperty(histories({ maxSteps: 12 }), fc.nat(40), async (history, daysLater) => {
      const world = await play(history);
      const text = await exported(world);
      await world.planner.eraseAll();
      world.clock.instant += daysLater * MS_PER_DAY;
      world.rings.length = 0;
      await imported(world, text);
      const { nextAlarm } = world.state;
      await world.runTo((nextAlarm?.fireAt ?? world.clock.instant + MS_PER_DAY) - 1);
      expect(world.rings).toEqual([]);
      await world.runTo(world.clock.instant + 1);
      expect(world.rings.length > 0).toBe(nextAlarm !== null);
    }),
    { numRuns: RUNS },
  );
});
