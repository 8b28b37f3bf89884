import fc from 'fast-check';

import {
  clearEarlierStep,
  deleteStep,
  play,
  recordsOf,
  RUNS,
  takeStep,
  tangledHistories,
  viewOf,
} from '../support/histories';

const removals = fc.array(fc.oneof(deleteStep('occurrence', 'future', 'task'), clearEarlierStep), {
  minLength: 1,
  maxLength: 3,
});

const everything = (world) => [recordsOf(world), viewOf(world, 60), world.armedLines()];

test('Undo after any run of deletes and skips restores every record, screen and alarm', async () => {
  let restored = 0;
  await fc.assert(
    fc.asyncProperty(tangledHistories(), removals, async (history, steps) => {
      const world = await play(history);
      const before = everything(world);
      const rung = world.rings.length;
      for (const step of steps) await takeStep(world, step);
      if (world.state.undoMessage) restored += 1;
      await world.planner.undo();
      expect(everything(world)).toEqual(before);
      jest.runOnlyPendingTimers();
      await world.launch();
      expect(everything(world)).toEqual(before);
      expect(world.rings.slice(rung)).toEqual([]);
    }),
    { numRuns: RUNS },
  );
  expect(restored).toBeGreaterThan(RUNS / 3);
});
