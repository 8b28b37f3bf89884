import { toInstant } from '@Planner/time/zone';

const PENDING_LIMIT = 64;
const DAY = 1440;

const listed = ({ id, payload, fingerprint, body }, deliveredAt) => ({
  id,
  payload,
  fingerprint,
  body,
  deliveredAt,
});

/**
 * Stands for iOS's notification centre, under the names of `Phone` in Phone.swift. Apple does not
 * say what becomes of a request whose time is skipped by a flight, a new time or a flat battery, so
 * `skipped` chooses: it `stays` pending and never fires, is `dropped`, or `fires` late.
 */
export class NotificationCentre {
  pending = new Map();
  delivered = new Map();
  skipped = 'stays';
  /** Requests due before this were skipped. */
  firesFrom = -Infinity;

  constructor(clock, onDeliver) {
    Object.assign(this, { clock, onDeliver });
  }

  fireAtOf({ wallTime, instant, dailyMinute, firedAt }) {
    if (dailyMinute === undefined) return instant ?? toInstant(wallTime, this.clock.zone);
    const today = this.clock.now().day * DAY + dailyMinute;
    return [today, today + DAY]
      .map((time) => toInstant(time, this.clock.zone))
      .find((time) => time >= this.clock.instant && time !== firedAt);
  }

  wakeAt() {
    const times = [...this.pending.values()].map((each) => this.fireAtOf(each));
    return Math.min(...times.filter((time) => time >= this.firesFrom));
  }

  deliverDue() {
    for (const entry of [...this.pending.values()]) {
      const fireAt = this.fireAtOf(entry);
      if (fireAt < this.firesFrom || fireAt > this.clock.instant) continue;
      if (entry.period) entry.instant = this.clock.instant + entry.period;
      else if (entry.dailyMinute === undefined) this.pending.delete(entry.request.id);
      entry.firedAt = fireAt;
      this.deliver(entry.request);
    }
  }

  /** The phone has come on, landed or been given a new time. */
  skipToNow() {
    const { instant } = this.clock;
    if (this.skipped === 'fires') return this.deliverDue();
    this.firesFrom = instant;
    for (const [id, entry] of this.pending) {
      while (entry.period && entry.instant < instant) entry.instant += entry.period;
      if (this.skipped === 'dropped' && this.fireAtOf(entry) < instant) this.pending.delete(id);
    }
  }

  deliver(request) {
    const notification = listed(request, this.clock.instant);
    this.delivered.delete(request.id);
    this.delivered.set(request.id, { request, notification });
    this.onDeliver(request, notification);
  }

  add(request) {
    const { now, countdown, calendar } = request.trigger;
    this.pending.delete(request.id);
    if (now) return this.deliver(request);
    const entry = { request };
    if (countdown) {
      const length = Math.round(countdown.seconds * 1000);
      Object.assign(entry, {
        instant: this.clock.instant + length,
        period: countdown.repeats && length,
      });
    } else {
      const { year, month, day, hour, minute } = calendar;
      if (year) entry.wallTime = Date.UTC(year, month - 1, day, hour, minute) / 60_000;
      else entry.dailyMinute = hour * 60 + minute;
    }
    this.pending.set(request.id, entry);
    this.mostPending = Math.max(this.mostPending ?? 0, this.pending.size);
    if (this.pending.size >= PENDING_LIMIT) throw new Error('iOS would drop a request');
  }

  cancel = (ids) => ids.forEach((id) => this.pending.delete(id));
  takeDown = (ids) => ids.forEach((id) => this.delivered.delete(id));
  listPending = () => [...this.pending.values()].map(({ request }) => listed(request));
  listDelivered = () => [...this.delivered.values()].map(({ notification }) => notification);
}

/** Stands for AlarmKit. An alarm sounds until it is stopped. */
export class AlarmKit {
  permission = 'absent';
  limit = Infinity;
  askCount = 0;
  alarms = new Map();

  schedule(alarm) {
    if (this.alarms.size >= this.limit) return 'full';
    this.alarms.set(alarm.id, { ...alarm, isSounding: false });
    return 'scheduled';
  }

  waiting = (from) =>
    [...this.alarms.values()].filter(({ isSounding, fireAt }) => !isSounding && fireAt >= from);

  sounding = () => [...this.alarms.values()].filter(({ isSounding }) => isSounding);
  askForSystemAlarms = () => void (this.askCount += 1);
  cancelSystemAlarm = (id) => void this.alarms.delete(id);
  listSystemAlarms = () =>
    Object.fromEntries([...this.alarms].map(([id, { isSounding }]) => [id, isSounding]));
}
