import fc from 'fast-check';

import { ALARM_LIMIT, ALARMS_PER_TASK } from '@Constants/limits';
import { ringKey, ringOf } from '@Planner/alarmChoice';
import {
  byDueTime,
  effectiveAt,
  findOccurrence,
  isPastDue,
  occurrencesByDay,
  refOf,
  statusOf,
} from '@Planner/occurrences';
import { backlogOf } from '@Planner/openOccurrences';
import { timesBetween } from '@Planner/repeats';
import { isDisplaced, refKey, settlesOccurrence } from '@Planner/states';
import { dayOf, timeOn } from '@Planner/time';

import { play, recordsOf, RUNS, tangledHistories } from '../support/histories';

jest.setTimeout(RUNS * 600);

const keysOf = (occurrences) => occurrences.map((each) => refKey(refOf(each)));
const byTime = (a, b) => a.occurrenceAt - b.occurrenceAt;

/** The slow way: every time that the rule or a state names, looked up one by one. */
function everyOccurrence(book, log, now) {
  const { task } = log;
  const times = new Set([
    ...timesBetween(task, task.startAt, Math.max(task.startAt, now.wall) + timeOn(250)),
    ...log.statesFrom().map((state) => state.occurrenceAt),
  ]);
  return [...times]
    .flatMap((occurrenceAt) => findOccurrence(book, { taskId: task.id, occurrenceAt }) ?? [])
    .sort(byDueTime);
}

test("after every step, a log's running counts equal a recount of its states", async () => {
  const afterStep = (world) => {
    for (const log of world.state.book.all()) {
      const states = log.statesFrom();
      expect([log.settledCount, [...log.displaced].sort(byTime)]).toEqual([
        states.filter((state) => settlesOccurrence(log.task, state)).length,
        states.filter((state) => isDisplaced(log.task, state)).sort(byTime),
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
      const { book } = world.state;
      const now = world.clock.now();
      const shown = [];
      const toRing = [];
      for (const log of book.all()) {
        const all = everyOccurrence(book, log, now);
        const having = (status) => all.filter((each) => statusOf(each, now) === status);
        const overdue = all.filter((each) => isPastDue(statusOf(each, now)));
        const { count, latest } = backlogOf(log, now, Infinity);
        expect([count, keysOf(latest.sort(byDueTime))]).toEqual([overdue.length, keysOf(overdue)]);
        if (overdue.length > 0) expect(book.unfinished()).toContain(log);
        shown.push(...all.filter((each) => each.state?.status !== 'skipped'));
        toRing.push(...having('upcoming').slice(0, ALARMS_PER_TASK), ...having('snoozed'));
      }

      for (let first = now.day - 70; first < now.day + 70; first += 20) {
        const inWindow = ({ dueAt }) => dayOf(dueAt) >= first && dayOf(dueAt) < first + 20;
        expect(keysOf(occurrencesByDay(book.near(first, first + 19), first, 20).flat())).toEqual(
          keysOf(shown.filter(inWindow).sort(byDueTime)),
        );
      }
      toRing.sort((a, b) => effectiveAt(a, now.zone) - effectiveAt(b, now.zone));
      expect([...world.device.engine.scheduled.keys()].sort()).toEqual(
        toRing
          .slice(0, ALARM_LIMIT)
          .map((each) => ringKey(ringOf(each)))
          .sort(),
      );
    }),
    { numRuns: RUNS },
  );
});
