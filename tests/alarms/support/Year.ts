import fc from 'fast-check';

import { wallText } from '@Planner/time/text';
import { compareText } from '@Utils/sorted';

import { wall } from '../../support/time';
import { openPhone } from './phoneWorld';
import { nameIn, Promises } from './Promises';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY = 1440;
const START = '2027-01-06T10:20';
const ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];
const REPEATS = ['none', 'none', 'none', 'daily', 'daily', 'weekly', 'weekly', 'monthly'];
/** Times that the clock changes of those zones skip or double. */
const AWKWARD_MINUTES = [60, 90, 105, 120, 135, 150];

/** One person's year with one phone, by the tests' seed. */
export class Year {
  promises = new Promises(wall(START) + 380 * DAY);
  /** How many times each kind of event took place. */
  counts = {};
  taskCount = 0;
  snoozeMinutes = 10;
  /** Runs once the phone is back on, has landed, or has a new time. */
  afterUpset = () => {};

  static async begin(platform, options) {
    return Object.assign(new Year(), { world: await openPhone(platform, START, options) });
  }

  dice = fc.sample(fc.noBias(fc.nat()), 50_000);
  below = (limit) => this.dice.pop() % limit;
  pick = (items) => items[this.below(items.length)];

  get now() {
    return this.world.clock.now();
  }

  /** `events` names methods of this class, as often as each should come up. */
  async live(events, { longestGapHours = 12, days = 365 } = {}) {
    const end = this.now.instant + days * 24 * HOUR_MS;
    while (this.now.instant < end) {
      await this.wait(1000 * (1 + this.below(longestGapHours * 3600)));
      const event = this.pick(events);
      const tookPlace = (await this[event]()) !== false;
      await this.world.settled();
      if (tookPlace) this.counts[event] = (this.counts[event] ?? 0) + 1;
    }
    await this.wait(0);
    return this.promises.compare(this.world.rings);
  }

  async wait(length) {
    const from = this.now.instant;
    await this.world.runTo(from + length);
    this.promises.pass(from, this.now);
  }

  async add(
    startAt = (this.now.day + 2 + this.below(40)) * DAY + this.minute(),
    repeat = this.pick(REPEATS),
  ) {
    const name = `T${++this.taskCount}`;
    await this.open();
    await this.world.add(name, wallText(startAt), { repeat, fullScreen: this.below(4) === 0 });
    this.promises.add(name, startAt, repeat);
  }

  minute = () => (this.below(4) === 0 ? this.pick(AWKWARD_MINUTES) : this.below(DAY));
  open = () => (this.world.isOpen ? undefined : this.world.launch());
  close = () => this.world.kill();

  /** One of the latest notifications, whatever order the platform lists them in. */
  async alert() {
    const shown = await this.world.phone.shown();
    shown.sort((a, b) => a.dueAt - b.dueAt || compareText(a.title, b.title));
    return shown.length === 0 ? undefined : this.pick(shown.slice(-5));
  }

  async press(action) {
    const alert = await this.alert();
    if (!alert) return false;
    const snoozedUntil = this.now.instant + this.snoozeMinutes * MINUTE_MS;
    if (action === 'snooze') this.promises.snooze(alert, snoozedUntil);
    return this.world.press(alert, action);
  }

  done = () => this.press('done');
  snooze = () => this.press('snooze');

  async swipe() {
    const alert = await this.alert();
    return alert ? this.world.phone.swipe(alert) : false;
  }

  async dieMidAnswer() {
    await this.open();
    this.world.diesBefore = this.pick(['hand-over', 'acknowledgement']);
    await this.press(this.pick(['done', 'snooze']));
    this.world.diesBefore = null;
    return !this.world.isOpen;
  }

  async changeSnoozeLength() {
    await this.open();
    this.snoozeMinutes = this.pick([5, 10, 15, 30]);
    await this.world.planner.updateSettings({ snoozeMinutes: this.snoozeMinutes });
  }

  /** Calls `edit` with an occurrence still to ring, at least `days` ahead. */
  async editAhead(days, edit) {
    const name = `T${1 + this.below(this.taskCount)}`;
    const ring = this.promises.owed
      .get(name)
      .find((each) => each.dueAt === each.occurrenceAt && each.dueAt > this.now.wall + days * DAY);
    if (!ring || ring.snoozedUntil) return false;
    await this.open();
    const { task } = this.world
      .occurrencesOn(wallText(ring.dueAt).slice(0, 10))
      .find((each) => nameIn(each.task.title) === name && each.occurrenceAt === ring.occurrenceAt);
    await edit({ taskId: task.id, occurrenceAt: ring.occurrenceAt }, ring, name, task);
  }

  tickEarly = () =>
    this.editAhead(0, (ref, ring, name) => {
      this.promises.answer(name, ring);
      return this.world.planner.markDone(ref);
    });

  skip = () =>
    this.editAhead(0, (ref, ring, name) => {
      this.promises.answer(name, ring);
      return this.world.planner.remove(ref, 'occurrence');
    });

  move = () =>
    this.editAhead(0.1, (ref, ring, _, task) => {
      ring.dueAt += 1 + this.below(3 * DAY);
      if (!task.recurrence) ring.occurrenceAt = ring.dueAt;
      return this.world.edit(ref, 'occurrence', { startAt: ring.dueAt });
    });

  retime = () =>
    this.editAhead(2, (ref, ring, name) => {
      this.promises.retime(name, ring.occurrenceAt, this.minute());
      return this.world.edit(ref, 'future', { startAt: ring.dueAt });
    });

  /** Splits a series at a notification that is on show. */
  async rename() {
    await this.open();
    const alert = await this.alert();
    if (!alert) return false;
    await this.world.edit(alert, 'future', { title: `${nameIn(alert.title)} v${this.below(999)}` });
  }

  deleteTask = () =>
    this.editAhead(0, (ref, _, name) => {
      this.promises.owed.set(name, []);
      return this.world.planner.remove(ref, 'task');
    });

  async upset(change) {
    await change();
    await this.afterUpset();
    await this.wait(0);
  }

  async switchOffFor(length) {
    await this.world.switchOff();
    this.world.clock.instant += length;
    await this.upset(this.world.switchOn);
  }

  reboot = () => this.switchOffFor(90_000);
  switchOff = () => this.switchOffFor((1 + this.below(20)) * HOUR_MS);
  fly = () => this.upset(() => this.world.setZone(this.pick(ZONES)));

  shiftClock = (direction) =>
    this.upset(() =>
      this.world.setClock(this.now.instant + direction * (1 + this.below(150)) * MINUTE_MS),
    );

  clockForward = () => this.shiftClock(1);
  clockBack = () => this.shiftClock(-1);

  // What the promises do not cover, for comparing one platform with another.
  clockLeap = () => this.shiftClock(this.pick([-12, -4, 4, 12]));
  switchOffForDays = () => this.switchOffFor((24 + this.below(96)) * HOUR_MS);
  deny = () => this.world.phone.allow(false);
  allow = () => this.world.phone.allow(true);
}
