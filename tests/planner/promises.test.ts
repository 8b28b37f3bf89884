import fc from 'fast-check';

import { previewSave } from '@Planner/editing/preview';
import { draftOf } from '@Planner/editing/singleEdits';
import {
  effectiveAt,
  findOccurrence,
  occurrencesByDay,
  refOf,
  statusOf,
  titleOf,
} from '@Planner/occurrences';
import { outcomesByDay } from '@Planner/queries/outcomes';
import { endDayOf, occursAt } from '@Planner/recurrence';
import { dayOf } from '@Planner/time';
import { dayText } from '@Planner/time/text';
import { ringFor } from '@Services/Alarms/shared/planRings';
import { readBackup } from '@Services/Transfer/backup/readBackup';
import { writeBackup } from '@Services/Transfer/backup/writeBackup';

import {
  editedDraft,
  editStep,
  picked,
  play,
  RUNS,
  takeStep,
  tangledHistories,
  TIDYING,
} from '../support/histories';

test('what the preview says is what is then drawn and armed, in both scopes', async () => {
  const property = fc.asyncProperty(
    tangledHistories(),
    editStep('occurrence', 'future', 'future'),
    async (history, step) => {
      const world = await play(history);
      const chosen = picked(world, step.pick);
      fc.pre(chosen !== undefined);
      const now = world.clock.now();
      const draft = editedDraft(world, chosen, step.changes);
      const target = { ref: refOf(chosen), scope: step.scope };
      const before = world.state.taskIndex;
      const preview = previewSave(before, draft, target, now);
      const [problem] = Object.values(preview.problems);
      if (problem) return expect(() => world.planner.save(draft, target)).toThrow(problem);

      const saved = world.planner.save(draft, target);
      await saved.armed;
      const { taskIndex } = world.state;
      const facts = ({ nextRing, nextTimes, schedule, droppedCount }) => [
        nextRing,
        nextTimes,
        schedule,
        droppedCount,
      ];
      expect(facts(saved)).toEqual(facts(preview));
      expect(taskIndex === before).toBe(preview.changesNothing);
      if (!saved.nextOccurrence) return;

      const next = findOccurrence(taskIndex, refOf(saved.nextOccurrence));
      const drawn = (time) =>
        occurrencesByDay(taskIndex.series(next.task.seriesId), dayOf(time), 1)[0].some(
          (each) => each.dueAt === time && /upcoming|snoozed/.test(statusOf(each, now)),
        );
      expect(preview.nextTimes.filter(drawn)).toEqual(preview.nextTimes);
      expect(effectiveAt(next, now.zone)).toBe(preview.nextRing);
      if (next.dueAt < now.wall + 365 * 1440) {
        const ring = ringFor(world.device.engine.plans.get(next.task.id), refOf(next));
        expect(ring).toMatchObject({ dueAt: next.dueAt, title: titleOf(next) });
      }
      const { schedule } = preview;
      if (schedule?.recurrence && !next.state && occursAt(schedule, next.dueAt)) {
        expect(endDayOf(draftOf(taskIndex, next))).toBe(endDayOf(schedule));
      }
      // A start that is still to come, with nothing saved on it, is the ring that the form promised.
      const isPlainStart =
        draft.startAt > now.wall + 1440 && occursAt(draft, draft.startAt) && !chosen.state;
      if (isPlainStart && step.scope === 'occurrence') expect(next.dueAt).toBe(draft.startAt);
    },
  );
  await fc.assert(property, { numRuns: RUNS * 2 });
});

/** Flying can move the hour at which a miss is decided, so after a flight the last days are left out. */
function pastCounts(world, lastDay) {
  const days = outcomesByDay(world.state.taskIndex, lastDay - 150, lastDay, world.clock.now());
  return days
    .filter(({ done, missed }) => done.length + missed.length > 0)
    .map(({ day, done, missed }) => `${dayText(day)} ${done.length} done, ${missed.length} missed`);
}

test("clearing, moving, splitting, exporting and flying never change a past day's counts", async () => {
  let withOutcomes = 0;
  const steps = fc.array(fc.oneof(...TIDYING, fc.constant({ kind: 'export' })), {
    minLength: 3,
    maxLength: 8,
  });
  const property = fc.asyncProperty(tangledHistories(), steps, async (history, tidying) => {
    const world = await play(history);
    await takeStep(world, { kind: 'wait', minutes: 4000 });
    for (const step of tidying) {
      // Deleting a one-off takes its outcome with it, as its sheet says.
      if (step.kind === 'delete' && !picked(world, step.pick)?.task.recurrence) continue;
      const now = world.clock.now();
      const lastDay = now.day - (step.kind === 'travel' ? 4 : 1);
      const before = pastCounts(world, lastDay);
      if (step.kind === 'export') {
        const text = writeBackup(await world.planner.exportContents(), now);
        await world.planner.replaceAll(await readBackup(text, now));
      } else await takeStep(world, step);
      expect(pastCounts(world, lastDay)).toEqual(before);
      if (before.length > 0) withOutcomes += 1;
    }
  });
  await fc.assert(property, { numRuns: RUNS });
  expect(withOutcomes).toBeGreaterThan(RUNS);
});
