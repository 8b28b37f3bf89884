import fc from 'fast-check';

import { draftOf } from '@Planner/editing/singleEdits';
import { dayCounted, occurrencesByDay, refOf, statusOf, titleOf } from '@Planner/occurrences';
import { isAnswered, refKey } from '@Planner/occurrences/states';
import { endDayOf, fitted, isRepeating, timesPerDay } from '@Planner/recurrence';
import { dayOf, minuteOfDay, timeOn } from '@Planner/time';
import { dayText, wallText } from '@Planner/time/text';

import {
  deleteStep,
  editedDraft,
  editStep,
  lineOf,
  picked,
  play,
  RUNS,
  takeStep,
  tangledHistories,
} from '../support/histories';

const REACH = 250;

function occurrencesOf(world) {
  const first = world.clock.now().day - REACH;
  return occurrencesByDay(world.state.taskIndex.all(), first, 2 * REACH).flat();
}

const isSame = (a, b) => refKey(refOf(a)) === refKey(refOf(b));

/** Plays a history, then takes `step` on an occurrence of a repeat, and checks what came of it. */
function forAllFuture(step, check) {
  const property = fc.asyncProperty(tangledHistories(), step, async (history, last) => {
    const world = await play(history);
    const chosen = picked(world, last.pick);
    fc.pre(chosen !== undefined && isRepeating(chosen.task));
    const draft = last.changes && editedDraft(world, chosen, last.changes);
    // An end before the occurrence, which takes days away on purpose, has tests of its own.
    fc.pre(
      !draft || !(last.changes.count || (endDayOf(draft) ?? Infinity) < world.clock.now().day),
    );
    const before = occurrencesOf(world);
    fc.pre(await takeStep(world, last));
    const inSeries = (each) => each.task.seriesId === chosen.task.seriesId;
    const after = occurrencesOf(world);
    check({ before, after, chosen, draft, inSeries, world, now: world.clock.now(), ...last });
  });
  return fc.assert(property, { numRuns: RUNS });
}

const countedOn = (occurrence, now) => dayCounted(occurrence, now.zone);

const pastDays = (occurrences, now) =>
  occurrences
    .filter((each) => dayOf(each.dueAt) < now.day)
    .map((each) => `${wallText(each.dueAt)} ${statusOf(each, now)}`)
    .sort();

const pastDones = (occurrences, now) =>
  occurrences
    .filter((each) => each.state?.status === 'done' && countedOn(each, now) < now.day)
    .map((each) => dayText(countedOn(each, now)))
    .sort();

const ticks = (occurrences) => occurrences.flatMap((each) => each.state?.completedAt ?? []).sort();

describe.each([
  ['edit', editStep('future')],
  ['delete', deleteStep('future')],
])('an "all future" %s', (_, step) => {
  test('changes no earlier occurrence, no other series and no outcome of a past day', () =>
    forAllFuture(step, ({ before, after, chosen, draft, inSeries, now, kind }) => {
      const lines = (occurrences) => occurrences.map((each) => lineOf(each, now));
      const others = (each) => !inSeries(each);
      expect(lines(after.filter(others))).toEqual(lines(before.filter(others)));

      const isEarlierDay = draft && dayOf(draft.startAt) < dayOf(chosen.occurrenceAt);
      const from = isEarlierDay ? timeOn(dayOf(draft.startAt)) : chosen.occurrenceAt;
      const earlier = before.filter((each) => inSeries(each) && each.occurrenceAt < from);
      const remaining = new Map(after.map((each) => [refKey(refOf(each)), lineOf(each, now)]));
      expect(earlier.map((each) => remaining.get(refKey(refOf(each))))).toEqual(lines(earlier));

      // The one exception is the occurrence that the person chose to delete, unless it has an outcome.
      const goes = kind === 'delete' && !/done|missed/.test(statusOf(chosen, now));
      const kept = before.filter((each) => !(goes && isSame(each, chosen)));
      expect(pastDays(after, now)).toEqual(pastDays(kept, now));
      expect(pastDones(after, now)).toEqual(pastDones(before, now));
      expect(ticks(after)).toEqual(ticks(before));
    }));
});

test('an "all future" delete leaves nothing open from that occurrence on', () =>
  forAllFuture(deleteStep('future'), ({ after, chosen, inSeries, now }) => {
    const open = after.filter(
      (each) =>
        inSeries(each) &&
        each.occurrenceAt >= chosen.occurrenceAt &&
        (dayOf(each.dueAt) >= now.day || isSame(each, chosen)) &&
        !isAnswered(each.state),
    );
    expect(open.map((each) => lineOf(each, now))).toEqual([]);
  }));

test('an "all future" edit reaches every later occurrence that was not changed by itself', () =>
  forAllFuture(editStep('future'), ({ before, after, chosen, draft, inSeries, now }) => {
    const from = Math.max(chosen.occurrenceAt, timeOn(now.day));
    const isPlain = (each) =>
      inSeries(each) &&
      each.occurrenceAt >= from &&
      each.dueAt === each.occurrenceAt &&
      statusOf(each, now) !== 'done';
    const later = after.filter(isPlain);
    const valuesOf = (field) => [...new Set(later.map(field))];
    const only = (value) => (later.length > 0 ? [value] : []);
    if (draft.title !== titleOf(chosen)) {
      expect(valuesOf((each) => each.task.title)).toEqual(only(draft.title));
    }
    if (draft.colour !== chosen.task.colour) {
      expect(valuesOf((each) => each.task.colour)).toEqual(only(draft.colour));
    }
    if (timesPerDay(draft) > 1 || before.some((each) => timesPerDay(each.task) > 1)) return;
    if (minuteOfDay(fitted(draft).startAt) !== minuteOfDay(chosen.occurrenceAt)) {
      expect(valuesOf((each) => minuteOfDay(each.dueAt))).toEqual(
        only(minuteOfDay(fitted(draft).startAt)),
      );
    }
    const doubledDays = (occurrences) => {
      const days = occurrences.filter(isPlain).map((each) => dayOf(each.dueAt));
      return days.length - new Set(days).size;
    };
    expect(doubledDays(after)).toBeLessThanOrEqual(doubledDays(before));
  }));

test('after an "all future" edit, the editor shows the end date that was saved', () =>
  forAllFuture(editStep('future'), ({ after, chosen, draft, inSeries, world, now }) => {
    const next = after.find(
      (each) =>
        inSeries(each) &&
        !each.state &&
        each.occurrenceAt >= Math.max(chosen.occurrenceAt, timeOn(now.day)),
    );
    fc.pre(next !== undefined && isRepeating(next.task));
    expect(endDayOf(draftOf(world.state.taskIndex, next))).toBe(endDayOf(draft));
  }));
