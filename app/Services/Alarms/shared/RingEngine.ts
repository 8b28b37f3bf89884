import {
  CATCH_UP_MS,
  ON_TIME_MS,
  REMEMBER_MS,
  RESET_MS,
  RINGING_MS,
  SET_BACK_MS,
} from '@Constants/ringing';
import { refKey } from '@Planner/occurrences/states';
import { fireAtOf, ringKey } from '@Planner/reminders/rings';
import { MS_PER_MINUTE } from '@Planner/time';
import type { AlarmAction, AlarmPlan, Alert, Ring } from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order, removeSorted } from '@Utils/sorted';

import { findSameRing, ringFor, visitRings } from './planRings';

export interface JournalEntry {
  id: number;
  action: AlarmAction;
  /** The ring that a snooze owes. */
  snoozed: Ring | null;
}

/** What must outlive the process even where the plans are handed over afresh. */
export interface RingMemory {
  rung: [key: string, at: Instant][];
  shown: Alert[];
}

interface Pending {
  fireAt: Instant;
  ring: Ring;
}

const earliestFirst: Order<Pending> = (a, b) =>
  a.fireAt - b.fireAt || compareText(a.ring.taskId, b.ring.taskId);

/**
 * Decides what rings, for the browser and the tests. The Android module's Kotlin decides the
 * same way, and one file of scenarios holds the two together.
 */
export class RingEngine {
  readonly plans = new Map<string, AlarmPlan>();
  readonly shown = new Map<string, Alert>();
  journal: JournalEntry[] = [];
  /** A plan has run out, so the person is asked to open the app. */
  asksToOpen = false;
  /** Rises whenever `memory()` would differ. */
  memoryVersion = 0;

  private readonly rung: Map<string, Instant>;
  private readonly nextByTask = new Map<string, Pending>();
  private queue: Pending[] = [];
  private last: Moment | undefined;
  private entryCount = 0;

  constructor(memory: RingMemory = { rung: [], shown: [] }) {
    this.rung = new Map(memory.rung);
    for (const alert of memory.shown) this.show({ ...alert, takesScreen: false });
  }

  memory(): RingMemory {
    return { rung: [...this.rung], shown: [...this.shown.values()] };
  }

  /** When `step` next has something to do. */
  get wakeAt(): Instant | null {
    let at = this.queue[0]?.fireAt ?? Infinity;
    this.shown.forEach(({ takesScreen, shownAt }) => {
      if (takesScreen) at = Math.min(at, shownAt + RINGING_MS);
    });
    return at === Infinity ? null : at;
  }

  /** Posts what is due and has not rung, and returns it. */
  step(now: Moment): Alert[] {
    this.follow(now);
    const posted: Alert[] = [];
    for (let head = this.queue[0]; head && head.fireAt <= now.instant; head = this.queue[0]) {
      const { ring, fireAt } = head;
      const lateBy = now.instant - fireAt;
      if (lateBy <= CATCH_UP_MS) {
        const takesScreen = ring.fullScreen && lateBy <= ON_TIME_MS;
        const alert = { ...ring, takesScreen, shownAt: now.instant };
        this.rung.set(ringKey(ring), now.instant);
        this.show(alert);
        posted.push(alert);
      }
      this.renew(ring.taskId, now);
    }
    const rangAgain = new Set(posted.map(({ taskId }) => taskId));
    this.shown.forEach((alert) => {
      const age = now.instant - alert.shownAt;
      // Otherwise a repeat that is always ignored would pile up alerts without end.
      if (age > REMEMBER_MS && rangAgain.has(alert.taskId)) this.dismiss(alert);
      else if (alert.takesScreen && Math.abs(age) >= RINGING_MS) this.silence(alert);
    });
    return posted;
  }

  /** A ring or alert of these tasks that their new plans lack is over. */
  replace(plans: AlarmPlan[], droppedTaskIds: string[], now: Moment): void {
    const before = new Map<string, AlarmPlan | undefined>();
    for (const taskId of [...droppedTaskIds, ...plans.map((plan) => plan.taskId)]) {
      before.set(taskId, this.plans.get(taskId));
      this.plans.delete(taskId);
    }
    const earlierParts = [...before.values()].filter((plan) => plan !== undefined);
    for (const plan of plans) {
      this.plans.set(plan.taskId, plan);
      this.quieten(plan, earlierParts, now);
    }
    for (const alert of [...this.shown.values()]) {
      if (!before.has(alert.taskId)) continue;
      const ring = findSameRing(alert, before.get(alert.taskId)?.seriesId, plans);
      if (ring?.taskId !== alert.taskId && !this.isOwedBySnooze(alert)) this.dismiss(alert);
      if (ring) this.show({ ...alert, ...ring });
    }
    for (const taskId of before.keys()) this.renew(taskId, now);
    this.asksToOpen = false;
  }

  /** Always clears the alert. A Done or Snooze is journalled only for an occurrence still open. */
  answer(ref: OccurrenceRef, action: AlarmAction['action'], snoozeMinutes: number, now: Moment) {
    const ring = this.openAlarm(ref);
    this.dismiss(ref);
    if (!ring && action !== 'open') return;
    const base = { taskId: ref.taskId, occurrenceAt: ref.occurrenceAt, at: now.instant };
    const snoozedUntil = now.instant + snoozeMinutes * MS_PER_MINUTE;
    this.journal.push({
      id: ++this.entryCount,
      action: action === 'snooze' ? { ...base, action, snoozedUntil } : { ...base, action },
      snoozed: action === 'snooze' && ring ? { ...ring, kind: 'snooze', snoozedUntil } : null,
    });
    this.renew(ref.taskId, now);
  }

  acknowledge(entry: JournalEntry, now: Moment): void {
    this.journal = this.journal.filter(({ id }) => id !== entry.id);
    this.renew(entry.action.taskId, now);
  }

  silence(ref: OccurrenceRef): void {
    const alert = this.shown.get(refKey(ref));
    if (alert) this.show({ ...alert, takesScreen: false });
  }

  dismiss(ref: OccurrenceRef): void {
    if (this.shown.delete(refKey(ref))) this.memoryVersion += 1;
  }

  private show(alert: Alert): void {
    this.shown.set(refKey(alert), alert);
    this.memoryVersion += 1;
  }

  /** The last Done or Snooze that the app has not saved. It outranks what the app hands over. */
  private unsavedAnswer(ref: OccurrenceRef): JournalEntry | undefined {
    return this.journal.findLast(
      ({ action }) =>
        action.action !== 'open' &&
        action.taskId === ref.taskId &&
        action.occurrenceAt === ref.occurrenceAt,
    );
  }

  private isOwedBySnooze(ring: Ring): boolean {
    const owed = this.unsavedAnswer(ring)?.snoozed;
    return owed ? ringKey(owed) === ringKey(ring) : false;
  }

  private openAlarm(ref: OccurrenceRef): Ring | undefined {
    const unsaved = this.unsavedAnswer(ref);
    if (unsaved) return unsaved.snoozed ?? undefined;
    const alert = this.shown.get(refKey(ref));
    if (!alert) return ringFor(this.plans.get(ref.taskId), ref);
    const { takesScreen, shownAt, ...ring } = alert;
    return ring;
  }

  /** Marks as rung the rings that were past when the task changed, or rang under another part. */
  private quieten(plan: AlarmPlan, earlierParts: AlarmPlan[], now: Moment): void {
    const until = Math.min(plan.quietUntil, now.instant);
    const kin = earlierParts.filter(({ seriesId }) => seriesId === plan.seriesId);
    const quieten = (ring: Ring) => {
      const fireAt = fireAtOf(ring, now.zone);
      const isOver =
        fireAt <= until || kin.some(({ taskId }) => this.rung.has(ringKey({ ...ring, taskId })));
      if (isOver && !this.rung.has(ringKey(ring))) {
        this.rung.set(ringKey(ring), now.instant);
        this.memoryVersion += 1;
      }
      return fireAt > now.instant + REMEMBER_MS;
    };
    visitRings(plan, now.instant - REMEMBER_MS, now.zone, quieten);
  }

  /** Forgets old rings each day, and orders the queue again after a new zone or a clock set back. */
  follow(now: Moment): void {
    const { last } = this;
    this.last = now;
    const jumped = last && (last.zone.id !== now.zone.id || now.instant < last.instant);
    if (!jumped && last?.day === now.day) return;
    this.rung.forEach((at, key) => {
      const ahead = at - now.instant;
      if (ahead < -REMEMBER_MS || (ahead > SET_BACK_MS && ahead <= RESET_MS)) this.rung.delete(key);
    });
    if (!jumped) return;
    const taskIds = [...this.plans.keys(), ...this.nextByTask.keys()];
    this.queue = [];
    this.nextByTask.clear();
    for (const taskId of new Set(taskIds)) this.renew(taskId, now);
  }

  /** Puts the task's next ring in the queue. */
  private renew(taskId: string, now: Moment): void {
    const old = this.nextByTask.get(taskId);
    if (old) removeSorted(this.queue, old, earliestFirst);

    const since = now.instant - CATCH_UP_MS;
    let next: Pending | undefined;
    const consider = (ring: Ring): boolean => {
      const fireAt = fireAtOf(ring, now.zone);
      if (fireAt < since || this.rung.has(ringKey(ring))) return false;
      if (this.unsavedAnswer(ring) && !this.isOwedBySnooze(ring)) return false;
      if (!next || fireAt < next.fireAt) next = { fireAt, ring };
      return true;
    };
    const plan = this.plans.get(taskId);
    if (plan) visitRings(plan, since, now.zone, consider);
    for (const { snoozed } of this.journal) if (snoozed?.taskId === taskId) consider(snoozed);

    if (next) {
      this.nextByTask.set(taskId, next);
      insertSorted(this.queue, next, earliestFirst);
    } else {
      this.nextByTask.delete(taskId);
      if (plan?.continuesAfter) this.asksToOpen = true;
    }
  }
}
