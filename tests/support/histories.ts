import fc from 'fast-check';

import { UNDO_MS } from '@Constants/limits';
import { SWATCHES } from '@Constants/swatches';
import { draftOf } from '@Planner/editing/singleEdits';
import { occurrencesByDay, refOf, statusOf, titleOf } from '@Planner/occurrences';
import { tickedBetween } from '@Planner/occurrences/open';
import { dayOf, minuteOfDay, MS_PER_MINUTE, timeOn } from '@Planner/time';
import { wallText } from '@Planner/time/text';

import { rules } from './rules';
import { zoneNamed } from './time';
import { changedDraft, draft, openWorld } from './world';

/** Histories per property. `RUNS=5000 SEED=1 npm test` searches further. */
export const RUNS = Number(process.env.RUNS ?? 80);

export const ZONE_IDS = [
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'America/New_York',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
];

export const REPEATS = ['none', 'daily', 'weekly', 'monthly'];

/** Each is shortly before a month's end or a clock change in one of the zones. */
const STARTS = [
  '2027-01-28T10:20',
  '2027-03-25T23:50',
  '2027-04-01T07:00',
  '2027-09-01T12:00',
  '2027-09-29T00:10',
  '2027-10-28T19:00',
];

const title = fc.constantFrom(
  'Pay rent',
  'Eye drops',
  'Café 🎉 👨‍👩‍👧',
  'שלום עולם',
  'موعد الطبيب ٣',
  '"Quoted" \\ <b>\u2028\uFFFD',
);
const notes = fc.constantFrom(null, 'Two\r\nlines', '日本語');
const colour = fc.constantFrom(...SWATCHES.map((swatch) => swatch.colour));
const repeat = fc.constantFrom('daily', ...REPEATS, 'weekly');
/** Includes the minutes that clock changes skip or double. */
const minute = fc.constantFrom(480, 0, 90, 135, 510, 720, 1200, 1410, 1439);
/** Half of the repeats are simple ones, which `repeat` names. */
const recurrence = fc.option(rules(minute), { freq: 2, nil: undefined });
const days = (min, max) => fc.integer({ min, max });
const lastsDays = fc.option(days(0, 70), { freq: 2 });

/** The `nth` occurrence due from `fromDay` days after today, of all or of those acted on before. */
const pick = fc.record({
  fromDay: fc.oneof(days(-2, 2), days(-12, 35)),
  nth: fc.nat(3),
  again: fc.boolean(),
});

/** The editor's fields that change; `moveDays` and `lastsDays` count from the occurrence. */
const changes = fc.record(
  {
    title,
    notes,
    colour,
    fullScreen: fc.boolean(),
    repeat,
    recurrence,
    count: days(1, 9),
    minute,
    moveDays: fc.oneof(days(-3, 3), days(-40, 40)),
    lastsDays,
  },
  { requiredKeys: [] },
);
const fewChanges = fc
  .tuple(changes, fc.subarray(['title', 'colour', 'repeat', 'minute', 'moveDays', 'lastsDays']))
  .map(([all, kept]) => Object.fromEntries(Object.entries(all).filter(([k]) => kept.includes(k))));

const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

const add = step('add', {
  title,
  notes,
  colour,
  fullScreen: fc.boolean(),
  repeat,
  recurrence,
  minute,
  inDays: fc.oneof(days(-2, 4), days(-70, 10)),
  lastsDays,
});
export const editStep = (...scopes) =>
  step('edit', { pick, scope: fc.constantFrom(...scopes), changes: fc.oneof(changes, fewChanges) });
export const deleteStep = (...scopes) =>
  step('delete', { pick, scope: fc.constantFrom(...scopes) });
export const clearEarlierStep = step('clearEarlier', { nth: fc.nat(3) });

const clearStep = step('clearOverdue', { how: fc.constantFrom('clear', 'today', 'tomorrow') });
const moveStep = step('move', { pick, minutes: days(1, 9000) });
const skipUntilStep = step('skipUntil', { pick, dayCount: days(0, 9) });
const travelStep = step('travel', { zoneId: fc.constantFrom(...ZONE_IDS) });
/** An earlier end is the one edit that is meant to take days away. */
const splitStep = editStep('future').map(
  ({ changes: { lastsDays, count, ...changes }, ...rest }) => ({ ...rest, changes }),
);

/** The steps that must leave past days' figures alone. */
export const TIDYING = [
  clearStep,
  clearEarlierStep,
  moveStep,
  skipUntilStep,
  travelStep,
  splitStep,
  deleteStep('future'),
];

const WEIGHTED_STEPS = [
  [1, clearStep],
  [1, moveStep],
  [1, skipUntilStep],
  [2, add],
  [3, editStep('occurrence')],
  [4, editStep('future')],
  [6, step('tick', { pick })],
  [1, step('untick', { nth: fc.nat(9) })],
  [2, step('snooze', { pick })],
  [2, step('answerAlert', { action: fc.constantFrom('done', 'snooze') })],
  [2, deleteStep('occurrence', 'occurrence', 'future', 'future', 'task')],
  [1, clearEarlierStep],
  [1, step('undo')],
  [5, step('wait', { minutes: fc.oneof(days(1, 180), days(600, 3000), days(3000, 20_000)) })],
  [1, step('setClock', { minutes: days(-3000, 3000) })],
  [1, travelStep],
  [1, step('relaunch')],
];

/** Random use of the app as plain data, for `play`. `without` leaves kinds of step out. */
export function histories({ maxSteps = 30, without = [] } = {}) {
  const anyStep = fc
    .oneof(...WEIGHTED_STEPS.map(([weight, arbitrary]) => ({ weight, arbitrary })))
    .filter(({ kind }) => !without.includes(kind));
  return fc
    .tuple(
      fc.constantFrom(...STARTS),
      fc.constantFrom(...ZONE_IDS),
      add,
      fc.array(anyStep, { maxLength: maxSteps, size: 'max' }),
    )
    .map(([start, zoneId, first, rest]) => ({ start, zoneId, steps: [first, ...rest] }));
}

/** Half of them keep to one series, so that its edits pile up on each other. */
export const tangledHistories = () =>
  fc.oneof(histories(), histories({ without: ['add', 'answerAlert', 'relaunch', 'clearEarlier'] }));

const nthOf = (items, nth) => items[nth % items.length];

const dueOn = (world, firstDay, dayCount) =>
  occurrencesByDay(
    world.state.taskIndex.near(firstDay, firstDay + dayCount - 1),
    firstDay,
    dayCount,
  );

/** The occurrence that a step's `pick` means at present, if there is one. */
export function picked(world, { fromDay, nth, again }) {
  const { day } = world.clock.now();
  const actedOn = again
    ? dueOn(world, day - 60, 150)
        .flat()
        .filter(({ state }) => state)
    : [];
  if (actedOn.length > 0) return nthOf(actedOn, Math.abs(fromDay) + nth);
  return nthOf(dueOn(world, day + fromDay, 32).flat(), nth);
}

const endOf = (startAt, lasts) => (lasts === null ? null : dayOf(startAt) + lasts);

/** What the editor would save for that occurrence after those changes. */
export function editedDraft(world, occurrence, { minute, moveDays = 0, lastsDays, ...fields }) {
  const before = draftOf(world.state.taskIndex, occurrence);
  const startAt = timeOn(dayOf(before.startAt) + moveDays, minute ?? minuteOfDay(before.startAt));
  const repeatUntil = lastsDays === undefined ? undefined : endOf(startAt, lastsDays);
  return changedDraft(before, { ...fields, startAt, repeatUntil });
}

const REFUSALS = /^(End date must be|Choose a |That time has passed)/;

const COMMANDS = {
  add(world, { kind, inDays, minute, lastsDays, ...fields }) {
    const startAt = timeOn(world.clock.now().day + inDays, minute);
    const blank = draft('', wallText(startAt));
    const repeatUntil = endOf(startAt, lastsDays);
    return world.planner.save(changedDraft(blank, { ...fields, repeatUntil })).armed;
  },
  edit: (world, { scope, changes }, occurrence) =>
    world.planner.save(editedDraft(world, occurrence, changes), { ref: refOf(occurrence), scope })
      .armed,
  move: (world, { minutes }, occurrence) =>
    world.planner.move(refOf(occurrence), world.clock.now().wall + minutes).armed,
  skipUntil: (world, { dayCount }, occurrence) =>
    occurrence.task.recurrence &&
    world.planner.skipUntil(refOf(occurrence), dayOf(occurrence.dueAt) + dayCount),
  clearOverdue: (world, { how }) =>
    world.planner.clearOverdue(how, world.agenda().overdue.map(refOf)),
  tick: (world, _, occurrence) => world.planner.markDone(refOf(occurrence)),
  snooze: (world, _, occurrence) => world.planner.snooze(refOf(occurrence)),
  delete: (world, { scope }, occurrence) => world.planner.remove(refOf(occurrence), scope),
  undo: (world) => world.planner.undo(),
  relaunch(world) {
    jest.clearAllTimers();
    return world.launch();
  },
  untick(world, { nth }) {
    const states = world.state.taskIndex.all().flatMap((taskHistory) => taskHistory.statesFrom());
    const done = states.filter((state) => state.status === 'done');
    return done.length > 0 && world.planner.markOpen(nthOf(done, nth));
  },
  clearEarlier(world, { nth }) {
    const row = nthOf(world.agenda().overdue, nth);
    return row && world.planner.clearEarlier(refOf(row));
  },
  answerAlert(world, { action }) {
    const alert = [...world.device.engine.shown.values()].at(-1);
    return alert && world.device.answer(alert, action);
  },
  async wait(world, { minutes }) {
    jest.advanceTimersByTime(UNDO_MS);
    await world.runTo(world.clock.instant + minutes * MS_PER_MINUTE);
    return world.planner.catchUp();
  },
  setClock(world, { minutes }) {
    world.clock.instant += minutes * MS_PER_MINUTE;
    return world.planner.catchUp();
  },
  travel(world, { zoneId }) {
    world.clock.zone = zoneNamed(zoneId);
    return world.planner.catchUp();
  },
};

/** Runs one step through the real commands. False if it had no target or the editor refused it. */
export async function takeStep(world, step) {
  const occurrence = step.pick && picked(world, step.pick);
  if (step.pick && !occurrence) return false;
  try {
    return Boolean(await COMMANDS[step.kind](world, step, occurrence));
  } catch (error) {
    if (REFUSALS.test(error.message)) return false;
    throw error;
  }
}

/** The world after a history, with no Undo left on offer. Turns Jest's fake timers on. */
export async function play({ start, zoneId, steps }, { afterStep, keyValue } = {}) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const world = await openWorld(start, { zoneId, keyValue });
  for (const step of steps) {
    await takeStep(world, step);
    await afterStep?.(world, step);
    // Tasks made in the same millisecond would be ordered by their random ids.
    world.clock.instant += 1;
  }
  jest.advanceTimersByTime(UNDO_MS);
  return world;
}

/** All that a screen can show of an occurrence, without the ids that a split changes. */
export function lineOf(occurrence, now) {
  const { task, dueAt, state } = occurrence;
  const marks = [state?.completedAt, state?.snoozedUntil, task.colour, task.fullScreen, task.notes];
  const status = statusOf(occurrence, now);
  return `${wallText(dueAt)} ${titleOf(occurrence)} ${status} ${JSON.stringify(marks)}`;
}

/** What Today, Calendar and Analytics are drawn from, for `reach` days either side of today. */
export function viewOf(world, reach = 120) {
  const now = world.clock.now();
  const line = (occurrence) => lineOf(occurrence, now);
  const { overdue, today, upcoming } = world.agenda();
  const ticks = world.state.taskIndex
    .near(now.day - reach, now.day + reach)
    .flatMap((taskHistory) => tickedBetween(taskHistory, now.day - reach, now.day + reach, now));
  return {
    overdue: overdue.map((row) => `${line(row)} +${row.earlier}`),
    today: today.map(line),
    upcoming: upcoming.flat().map(line),
    calendar: dueOn(world, now.day - reach, 2 * reach + 1)
      .flat()
      .map(line),
    ticks: ticks.map((tick) => `${wallText(tick.tickedAt)} ${line(tick.occurrence)}`).sort(),
    settings: world.state.settings,
  };
}

/** Every task and state, in an order that does not depend on how they were stored. */
export function recordsOf(world) {
  const taskHistories = world.state.taskIndex
    .all()
    .sort((a, b) => (a.task.id < b.task.id ? -1 : 1));
  return taskHistories.map((taskHistory) => ({
    task: taskHistory.task,
    states: taskHistory.statesFrom().sort((a, b) => a.occurrenceAt - b.occurrenceAt),
  }));
}
