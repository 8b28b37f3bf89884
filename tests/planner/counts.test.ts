import fc from 'fast-check';

import { ALARM_LIMIT, ALARMS_PER_TASK } from '@Constants/limits';
import {
  byDueTime,
  effectiveAt,
  findOccurrence,
  isCleared,
  isPastDue,
  occurrencesByDay,
  refOf,
  statusOf,
} from '@Planner/occurrences';
import { backlogOf } from '@Planner/occurrences/open';
import { isRescheduled, refKey, settlesOccurrence } from '@Planner/occurrences/states';
import { repeatOf, timesBetween } from '@Planner/recurrence';
import { ringKey, ringOf } from '@Planner/reminders/rings';
import { dayOf, timeOn } from '@Planner/time';

import { play, recordsOf, RUNS, tangledHistories } from '../support/histories';

const keysOf = (occurrences) => occurrences.map((each) => refKey(refOf(each)));
const byTime = (a, b) => a.occurrenceAt - b.occurrenceAt;

/** The slow way: every time that the rule or a state names, looked up one by one. */
function everyOccurrence(taskIndex, taskHistory, now) {
  const { task } = taskHistory;
  const times = new Set([
    ...timesBetween(
      task,
      task.startAt,
      Math.max(task.startAt, now.wall) + timeOn(repeatOf(task) === 'daily' ? 250 : 2500),
    ),
    ...taskHistory.statesFrom().map((state) => state.occurrenceAt),
  ]);
  return [...times]
    .flatMap((occurrenceAt) => findOccurrence(taskIndex, { taskId: task.id, occurrenceAt }) ?? [])
    .sort(byDueTime);
}

test("after every step, a log's running counts equal a recount of its states", async () => {
  const afterStep = (world) => {
    for (const taskHistory of world.state.taskIndex.all()) {
      const states = taskHistory.statesFrom();
      expect([
        taskHistory.summary.settledCount,
        [...taskHistory.summary.rescheduled].sort(byTime),
      ]).toEqual([
        states.filter((state) => settlesOccurrence(taskHistory.task, state)).length,
        states.filter((state) => isRescheduled(taskHistory.task, state)).sort(byTime),
      ]);
    }
  };
  await fc.assert(
    fc.asyncProperty(tangledHistories(), async (history) => {
      const world = await play(history, { afterStep });
      const records = recordsOf(world);
      await world.launch();
      afterStep(world);
      expect(recordsOf(world)).toEqual(records);
    }),
    { numRuns: RUNS },
  );
});

test('the backlog, the calendar and the alarms agree with a walk over every occurrence', async () => {
  await fc.assert(
    fc.asyncProperty(tangledHistories(), async (history) => {
      const world = await play(history);
      await world.planner.catchUp();
      const { taskIndex } = world.state;
      const now = world.clock.now();
      const shown = [];
      const toRing = [];
      for (const taskHistory of taskIndex.all()) {
        const all = everyOccurrence(taskIndex, taskHistory, now);
        const having = (status) => all.filter((each) => statusOf(each, now) === status);
        const overdue = all.filter((each) => isPastDue(statusOf(each, now)) && !isCleared(each));
        const { count, latest } = backlogOf(taskHistory, now, Infinity);
        expect([count, keysOf(latest.sort(byDueTime))]).toEqual([overdue.length, keysOf(overdue)]);
        if (overdue.length > 0) expect(taskIndex.unfinished()).toContain(taskHistory);
        shown.push(...all.filter((each) => each.state?.status !== 'skipped'));
        toRing.push(...having('upcoming').slice(0, ALARMS_PER_TASK), ...having('snoozed'));
      }

      for (let first = now.day - 70; first < now.day + 70; first += 20) {
        const inWindow = ({ dueAt }) => dayOf(dueAt) >= first && dayOf(dueAt) < first + 20;
        expect(
          keysOf(occurrencesByDay(taskIndex.near(first, first + 19), first, 20).flat()),
        ).toEqual(keysOf(shown.filter(inWindow).sort(byDueTime)));
      }
      toRing.sort((a, b) => effectiveAt(a, now.zone) - effectiveAt(b, now.zone));
      expect(
        world
          .armedRows()
          .map(({ id }) => id)
          .sort(),
      ).toEqual(
        toRing
          .slice(0, ALARM_LIMIT)
          .map((each) => ringKey(ringOf(each)))
          .sort(),
      );
    }),
    { numRuns: RUNS },
  );
});
