import fc from 'fast-check';

import { refOf, statusOf } from '@Planner/occurrences';
import { wallText } from '@Planner/time/text';

import { REPEATS } from '../support/histories';
import { openWorld } from '../support/world';

const task = fc.record({
  inHours: fc.integer({ min: -100, max: 100 }),
  repeat: fc.constantFrom(...REPEATS),
});

/** When each task's next 2 open occurrences are due, found by reading the calendar. */
function earliestFifty(world) {
  const now = world.clock.now();
  const seen = new Map();
  return world
    .occurrencesOn(wallText(now.wall).slice(0, 10), 100)
    .filter((each) => statusOf(each, now) === 'upcoming')
    .filter(({ task }) => seen.set(task.id, (seen.get(task.id) ?? 0) + 1).get(task.id) <= 2)
    .slice(0, 50)
    .map(({ dueAt }) => wallText(dueAt));
}

test('among many tasks, the earliest 50 are armed after a launch, ticks and time passing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(task, { minLength: 60, maxLength: 150 }),
      fc.array(fc.tuple(fc.nat(60), fc.nat(40)), { minLength: 5, maxLength: 10 }),
      async (tasks, steps) => {
        const world = await openWorld('2027-05-10T10:20');
        for (const { inHours, repeat } of tasks) {
          await world.add('Task', wallText(world.clock.now().wall + inHours * 60), { repeat });
        }
        await world.launch();
        for (const [nth, hours] of steps) {
          const ticked = world.agenda().upcoming.flat()[nth];
          if (ticked) await world.planner.markDone(refOf(ticked));
          world.jumpTo(wallText(world.clock.now().wall + hours * 60));
          await (nth % 3 === 0 ? world.launch() : world.planner.catchUp());
          expect(world.armedLines().map((line) => line.slice(0, 16))).toEqual(earliestFifty(world));
        }
      },
    ),
    { numRuns: 10 },
  ));
