import { wallText } from '@Planner/time/text';
import { compareText } from '@Utils/sorted';

import { day } from '../../support/time';
import { draft } from '../../support/world';
import { openPhone } from './phoneWorld';
import { nameIn, Promises } from './Promises';
import { Dice } from './randomTasks';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY = 1440;
const START = '2027-01-06T10:20';
const LAST_DAY = day('2027-01-06') + 410;
const ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];
/** How wrong a clock is, in days. The last is a reset to about 2020. */
const WRONG_BY = [4, 31, 366, 1000, -4, -31, -2600];

/** One person's year with one phone, by the tests' seed. */
export class Year {
  promises = new Promises(LAST_DAY);
  dice = new Dice();
  /** How many times each kind of event took place. */
  counts = {};
  snoozeMinutes = 10;
  /** What every task has, whatever the dice say. */
  taskFields = {};
  /** Runs once the phone is back on, has landed, or has a new time. */
  afterUpset = () => {};

  static async begin(platform, options) {
    return Object.assign(new Year(), { world: await openPhone(platform, START, options) });
  }

  below = this.dice.below;
  pick = this.dice.pick;

  get now() {
    return this.world.clock.now();
  }

  /** `events` names methods of this class, as often as each should come up. */
  async live(events, { longestGapHours = 24, days = 365 } = {}) {
    const end = this.now.instant + days * 24 * HOUR_MS;
    while (this.now.instant < end) {
      await this.wait(this.gap(longestGapHours));
      const event = this.pick(events);
      const tookPlace = (await this[event]()) !== false;
      await this.world.settled();
      if (tookPlace) this.counts[event] = (this.counts[event] ?? 0) + 1;
    }
    await this.wait(0);
    return this.promises.compare(this.world.rings);
  }

  /** Half of all events come within minutes of a ring, where they have most to disturb. */
  gap(longestHours) {
    const any = 1000 * (1 + this.below(longestHours * 3600));
    const afterRing =
      this.promises.nextRingAt(this.now) - this.now.instant + 1000 * this.below(900);
    return this.dice.oneIn(2) && afterRing > 0 ? Math.min(any, afterRing) : any;
  }

  async wait(length) {
    const from = this.now.instant;
    await this.world.runTo(from + length);
    this.promises.pass(from, this.now);
  }

  /** A random task, or a plain one with that start and repeat. */
  async add(startAt, repeat) {
    const name = `T${this.promises.tasks.size + 1}`;
    const fields = startAt
      ? { repeat, fullScreen: this.dice.oneIn(10) }
      : { ...this.dice.schedule(this.now.day, LAST_DAY), ...this.dice.ringing() };
    const task = draft(name, wallText(startAt ?? fields.startAt), {
      ...fields,
      ...this.taskFields,
    });
    await this.open();
    await this.world.planner.save(task).armed;
    this.promises.add(name, task, this.now);
  }

  open = () => (this.world.isOpen ? undefined : this.world.launch());
  close = () => this.world.kill();

  /** One of the latest notifications, whatever order the platform lists them in. */
  async alert(isWanted = () => true) {
    const rangTruly = ({ shownAt }) => !this.wrongRings.has(shownAt);
    const shown = (await this.world.phone.shown()).filter(rangTruly).filter(isWanted);
    const rangAt = ({ dueAt, leadMinutes = 0 }) => dueAt - leadMinutes;
    shown.sort((a, b) => rangAt(a) - rangAt(b) || compareText(a.title, b.title));
    return shown.length === 0 ? undefined : this.pick(shown.slice(-3));
  }

  async press(action, minutes) {
    const alert = await this.alert(({ kind }) => action !== 'snooze' || kind !== 'early');
    if (!alert) return false;
    const occurrence = this.promises.find(alert);
    const snoozedUntil = this.now.instant + (minutes ?? this.snoozeMinutes) * MINUTE_MS;
    if (action === 'snooze') this.promises.snooze(occurrence, snoozedUntil);
    if (action === 'done') this.promises.answer(occurrence);
    return this.world.settled(this.world.phone.press(alert, action, minutes));
  }

  done = () => this.press('done');
  snooze = () => this.press('snooze');
  hour = () => this.press('snooze', 60);
  tap = () => this.press('open');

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

  /** Ticks an occurrence whose notification is on show, and may take that back at once. */
  async tickShown() {
    await this.open();
    const alert = await this.alert(({ kind }) => kind !== 'snooze');
    if (!alert) return false;
    await this.world.planner.markDone(alert);
    if (this.dice.oneIn(2)) await this.world.planner.markOpen(alert);
    else this.promises.answer(this.promises.find(alert));
  }

  /** Calls `edit` with an occurrence still to ring, at least `days` ahead. */
  async editAhead(days, edit, isWanted = () => true) {
    const isAhead = (each) =>
      each.dueAt === each.occurrenceAt &&
      each.dueAt > this.now.wall + days * DAY &&
      !each.snoozedUntil;
    const tasks = [...this.promises.tasks.values()].filter(isWanted);
    const occurrence = this.pick(tasks.flatMap(({ ahead }) => ahead.find(isAhead) ?? []));
    if (!occurrence) return false;
    const { occurrenceAt, task: promised } = occurrence;
    await this.open();
    const { task } = this.world
      .occurrencesOn(wallText(occurrenceAt).slice(0, 10))
      .find(
        (each) => nameIn(each.task.title) === promised.name && each.occurrenceAt === occurrenceAt,
      );
    await edit({ taskId: task.id, occurrenceAt }, occurrence);
  }

  tickEarly = () =>
    this.editAhead(0, (ref, occurrence) => {
      this.promises.answer(occurrence);
      return this.world.planner.markDone(ref);
    });

  skip = () =>
    this.editAhead(0, (ref, occurrence) => {
      this.promises.answer(occurrence);
      return this.world.planner.remove(ref, 'occurrence');
    });

  move = () =>
    this.editAhead(0.1, (ref, occurrence) => {
      this.promises.place(occurrence, occurrence.dueAt + 1 + this.below(3 * DAY), this.now);
      if (!occurrence.task.recurrence) occurrence.occurrenceAt = occurrence.dueAt;
      return this.world.edit(ref, 'occurrence', { startAt: occurrence.dueAt });
    });

  retime = () =>
    this.editAhead(
      2,
      (ref, occurrence) => {
        this.promises.retime(occurrence, this.dice.minute(), this.now);
        return this.world.edit(ref, 'future', { startAt: occurrence.dueAt });
      },
      ({ recurrence }) => !(recurrence?.times.length > 1),
    );

  /** Splits a series at a notification that is on show. */
  async rename() {
    await this.open();
    const alert = await this.alert(({ dueAt, occurrenceAt }) => dueAt === occurrenceAt);
    if (!alert) return false;
    await this.world.edit(alert, 'future', { title: `${nameIn(alert.title)} v${this.below(999)}` });
  }

  deleteTask = () =>
    this.editAhead(0, (ref, { task }) => {
      Object.assign(task, { ahead: [], rung: [] });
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

  /** When alerts were shown under a wrong clock. What it rings is owed to no one. */
  wrongRings = new Set();

  /** The clock is wrong for under an hour, the app may be opened meanwhile, and it is put right. */
  async wrongClock(opensApp = false) {
    const { world } = this;
    const [from, heard] = [this.now.instant, world.rings.length];
    const length = (1 + this.below(59)) * MINUTE_MS;
    await this.close();
    await world.setClock(from + this.pick(WRONG_BY) * 24 * HOUR_MS);
    if (opensApp) await world.launch();
    await world.runTo(this.now.instant + length);
    await this.close();
    for (const { shownAt } of world.rings.splice(heard)) this.wrongRings.add(shownAt);
    this.promises.excuseRingingAgain();
    await this.upset(() => world.setClock(from + length));
  }

  async openUnderWrongClock() {
    await this.open();
    await this.wrongClock(true);
  }

  // What the promises do not cover, for comparing one platform with another.
  clockLeap = () => this.shiftClock(this.pick([-12, -4, 4, 12]));
  switchOffForDays = () => this.switchOffFor((24 + this.below(96)) * HOUR_MS);
  deny = () => this.world.phone.allow(false);
  allow = () => this.world.phone.allow(true);
}
