import { DEFAULT_SETTINGS, newDetails } from '@Constants/defaults';
import { draftOf } from '@Planner/editing/singleEdits';
import { findOccurrence, occurrencesByDay, statusOf, titleOf } from '@Planner/occurrences';
import { agendaOf } from '@Planner/queries/today';
import { endOf, movedTo, repeatOf, simpleSchedule, withEnd } from '@Planner/recurrence';
import { wallText } from '@Planner/time/text';
import { momentAt, toInstant, toWall } from '@Planner/time/zone';
import { InMemoryDevice } from '@Services/Alarms/shared/InMemoryDevice';
import { ringFor } from '@Services/Alarms/shared/planRings';
import { createPlanner } from '@Stores/createPlanner';

import { day, wall, zoneNamed } from './time';

/** A key-value store that logs its writes. `beforeWrite` may throw, to stand for a failure. */
export function memoryStore(entries = []) {
  const data = new Map(entries);
  const store = {
    data,
    written: [],
    beforeWrite: null,
    getString: (key) => data.get(key),
    getAllKeys: () => [...data.keys()],
    trim() {},
    set(key, value) {
      store.beforeWrite?.(key, value);
      store.written.push(key);
      data.set(key, value);
    },
    remove(key) {
      store.beforeWrite?.(key, null);
      store.written.push(key);
      return data.delete(key);
    },
  };
  return store;
}

/** `repeat`, `repeatUntil` and `anchorDay` are short for a simple `recurrence`. */
export const draft = (
  title,
  startAt,
  { repeat = 'none', repeatUntil, anchorDay, ...fields } = {},
) => ({
  ...newDetails(DEFAULT_SETTINGS),
  title,
  ...simpleSchedule(wall(startAt), repeat, {
    until: repeatUntil ? day(repeatUntil) : null,
    date: anchorDay,
  }),
  ...fields,
});

/** The draft as the editor would change it: the rule follows a new start, repeat or end day. */
export function changedDraft(before, changes) {
  const { startAt = before.startAt, repeat, recurrence, repeatUntil, count, ...fields } = changes;
  const keepsRule = repeat === undefined || repeat === repeatOf(before);
  const simple = keepsRule ? movedTo(before, startAt) : simpleSchedule(startAt, repeat);
  const byDay = repeatUntil === undefined ? endOf(before) : repeatUntil && { until: repeatUntil };
  const schedule = withEnd(
    recurrence ? { startAt, recurrence } : simple,
    count ? { count } : byDay,
  );
  return { ...before, ...schedule, ...fields };
}

/** The real stores and the in-memory scheduler, on a clock that the test moves. */
export function createWorld(start, { zoneId = 'Europe/London', keyValue = memoryStore() } = {}) {
  let disconnect = null;
  const zone = zoneNamed(zoneId);
  const clock = {
    zone,
    instant: toInstant(wall(start), zone),
    now: () => momentAt(clock.instant, clock.zone),
  };
  /** Every alert that was posted, in order. */
  const rings = [];
  const device = new InMemoryDevice(clock, undefined, (posted) => rings.push(...posted));

  const world = {
    clock,
    device,
    keyValue,
    rings,
    planner: null,
    get state() {
      return world.planner.store.getState();
    },

    /** Starts the app's process; the scheduler, like the phone's, outlives it. */
    launch() {
      disconnect?.();
      world.planner = createPlanner({ keyValue, clock, device });
      disconnect = world.planner.connect();
      return world.planner.catchUp();
    },
    kill: () => disconnect(),

    /** Lets time pass, waking the scheduler whenever it asks. */
    async runTo(time) {
      const end = typeof time === 'string' ? toInstant(wall(time), clock.zone) : time;
      while (device.permission.canRing && (device.engine.wakeAt ?? Infinity) <= end) {
        clock.instant = Math.max(clock.instant, device.engine.wakeAt);
        await device.catchUp();
        await new Promise(setImmediate);
      }
      clock.instant = end;
    },
    /** Moves the clock with nothing running, as when the phone is off. */
    jumpTo(time) {
      clock.instant = toInstant(wall(time), clock.zone);
    },

    /** Resolves to the new task's id. */
    async add(title, startAt, fields) {
      const { seriesId, armed } = world.planner.save(draft(title, startAt, fields));
      await armed;
      return seriesId;
    },
    /** Saves the editor's draft for that occurrence with `fields` changed. */
    edit(ref, scope, fields) {
      const { taskIndex } = world.state;
      const changed = changedDraft(draftOf(taskIndex, findOccurrence(taskIndex, ref)), fields);
      return world.planner.save(changed, { ref, scope }).armed;
    },

    occurrencesOn(date, dayCount = 1) {
      const first = day(date);
      return occurrencesByDay(
        world.state.taskIndex.near(first, first + dayCount),
        first,
        dayCount,
      ).flat();
    },
    /** The reference of the occurrence shown at that time. */
    refAt(time, title) {
      const found = world
        .occurrencesOn(time.slice(0, 10))
        .find((each) => each.dueAt === wall(time) && (!title || titleOf(each) === title));
      return { taskId: found.task.id, occurrenceAt: found.occurrenceAt };
    },
    /** "2027-03-01T08:00 Eye drops done", for each occurrence. */
    linesOn: (date, dayCount) => world.occurrencesOn(date, dayCount).map(world.describe),
    describe: (each) => `${wallText(each.dueAt)} ${titleOf(each)} ${statusOf(each, clock.now())}`,
    agenda: () => agendaOf(world.state.taskIndex.all(), clock.now()),
    /** "2027-03-01T08:00 Eye drops": the local time at which each alert was posted. */
    ringLines: () =>
      rings.map((alert) => `${wallText(toWall(alert.shownAt, clock.zone))} ${alert.title}`),
    armedRows: () =>
      keyValue
        .getAllKeys()
        .filter((key) => key.startsWith('alarm/'))
        .map((key) => JSON.parse(keyValue.getString(key))),
    /** For each stored row, the ring that the platform holds for it. */
    armedLines: () =>
      world
        .armedRows()
        .map((row) => {
          const ring = ringFor(device.engine.plans.get(row.taskId), row);
          const at = ring.snoozedUntil ? toWall(ring.snoozedUntil, clock.zone) : ring.dueAt;
          return `${wallText(at)} ${ring.title}`;
        })
        .sort(),
    shownTitles: () => [...device.engine.shown.values()].map((alert) => alert.title),
  };
  return world;
}

export async function openWorld(start, options) {
  const world = createWorld(start, options);
  await world.launch();
  return world;
}
