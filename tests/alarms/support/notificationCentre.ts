import { toInstant } from '@Planner/time/zone';

const PENDING_LIMIT = 64;

/**
 * Stands for iOS under expo-notifications' names. It assumes the worst of a request whose time is
 * skipped by a flight, a clock change or a flat battery: that it stays pending and never fires.
 */
export class NotificationCentre {
  pending = new Map();
  delivered = new Map();
  listeners = new Set();
  categories = {};
  /** Requests due before this were skipped. */
  firesFrom = -Infinity;

  constructor(clock, onDeliver, onRemove) {
    Object.assign(this, { clock, onDeliver, onRemove });
  }

  fireAtOf({ wallTime, instant }) {
    return instant ?? toInstant(wallTime, this.clock.zone);
  }

  wakeAt() {
    const times = [...this.pending.values()].map((each) => this.fireAtOf(each));
    const next = Math.min(...times.filter((time) => time >= this.firesFrom));
    return next === Infinity ? null : next;
  }

  deliverDue() {
    for (const entry of [...this.pending.values()]) {
      const fireAt = this.fireAtOf(entry);
      if (fireAt >= this.firesFrom && fireAt <= this.clock.instant) this.deliver(entry.request);
    }
  }

  deliver(request) {
    this.pending.delete(request.identifier);
    this.delivered.set(request.identifier, request);
    this.onDeliver(request);
    this.listeners.forEach((listener) => listener({ request }));
  }

  scheduleNotificationAsync({ trigger, ...request }) {
    if (trigger === null) return this.deliver(request);
    const { type, seconds, year, month, day, hour, minute } = trigger;
    const time =
      type === 'calendar'
        ? { wallTime: Date.UTC(year, month - 1, day, hour, minute) / 60_000 }
        : { instant: this.clock.instant + Math.round(seconds * 1000) };
    this.pending.set(request.identifier, { request, trigger, ...time });
    if (this.pending.size > PENDING_LIMIT) throw new Error('iOS would drop a request');
  }

  dismissNotificationAsync(identifier) {
    const request = this.delivered.get(identifier);
    if (this.delivered.delete(identifier)) this.onRemove(request);
  }

  getAllScheduledNotificationsAsync = () => [...this.pending.values()].map((each) => each.request);
  getPresentedNotificationsAsync = () =>
    [...this.delivered.values()].map((request) => ({ request }));
  cancelScheduledNotificationAsync = (identifier) => this.pending.delete(identifier);
  cancelAllScheduledNotificationsAsync = () => this.pending.clear();
  dismissAllNotificationsAsync = () => this.delivered.clear();
  setNotificationCategoryAsync = (name, buttons) => (this.categories[name] = buttons);

  addNotificationReceivedListener(listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
}
