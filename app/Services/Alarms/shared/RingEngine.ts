import { CATCH_UP_MS, REMEMBER_MS } from '@Constants/ringing';
import { refKey } from '@Planner/occurrences/states';
import { fireAtOf, ringKey } from '@Planner/reminders/rings';
import { MS_PER_MINUTE } from '@Planner/time';
import { toInstant } from '@Planner/time/zone';
import type { AlarmAction, AlarmPlan, Alert, Ring } from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order, removeSorted } from '@Utils/sorted';

import { AlertList, alertOf, type AlertRecord } from './AlertList';
import { findSameRing, ringFor, visitRings } from './planRings';
import { RungRings, type SavedRungRings } from './RungRings';

export interface JournalEntry {
  action: AlarmAction;
  /** The ring that a snooze owes. */
  snoozed: Ring | null;
}

/** What must outlive the process even where the plans are handed over afresh. */
export interface RingMemory extends SavedRungRings {
  alerts: AlertRecord[];
}

interface Pending {
  fireAt: Instant;
  ring: Ring;
}

const earliestFirst: Order<Pending> = (a, b) =>
  a.fireAt - b.fireAt || compareText(a.ring.taskId, b.ring.taskId);

const isStaleEarly = (ring: Ring, now: Moment): boolean =>
  ring.kind === 'early' && toInstant(ring.dueAt, now.zone) <= now.instant;

/**
 * Decides what rings, for the browser and the tests. The Kotlin and Swift cores decide the same
 * way, and one file of scenarios holds the three together.
 */
export class RingEngine {
  readonly plans = new Map<string, AlarmPlan>();
  readonly alerts: AlertList;
  journal: JournalEntry[] = [];
  /** A plan does not reach the present, so the person is asked to open the app. */
  asksToOpen = false;

  private readonly rung: RungRings;
  private readonly nextByTask = new Map<string, Pending>();
  private queue: Pending[] = [];
  private last: Moment | undefined;

  constructor(memory: Partial<RingMemory> = {}) {
    this.rung = new RungRings(memory);
    this.alerts = new AlertList(memory.alerts);
  }

  memory(): RingMemory {
    return { ...this.rung.saved(), alerts: this.alerts.all() };
  }

  get shown(): Alert[] {
    return this.alerts.shown();
  }

  /** Rises whenever `memory()` is worth saving. */
  get memoryVersion(): number {
    return this.rung.version + this.alerts.version;
  }

  /** When `step` next has something to do. */
  get wakeAt(): Instant | null {
    const nextRingAt = this.queue[0]?.fireAt ?? Infinity;
    const at = Math.min(nextRingAt, this.alerts.wakeAt(this.last?.instant ?? 0), this.rung.wakeAt);
    return at === Infinity ? null : at;
  }

  /** Rings what is due, and returns the alerts that rang. */
  step(now: Moment): Alert[] {
    this.follow(now);
    this.alerts.endTurn(now.instant);
    const rang: Ring[] = [];
    for (let head = this.queue[0]; head && head.fireAt <= now.instant; head = this.queue[0]) {
      const { ring, fireAt } = head;
      if (this.isOwed(ring, now)) {
        this.rung.add(ringKey(ring), now.instant);
        this.alerts.sound(ring, fireAt, now.instant);
        rang.push(ring);
      }
      this.renew(ring.taskId, now);
    }
    this.retireAlerts(rang, now);
    rang.push(...this.alerts.ringAgain(now.instant));
    this.alerts.startTurn(now.instant);
    // Two early rings that are caught up together are one alert.
    const records = new Map(rang.map((ring) => [refKey(ring), this.alerts.get(ring)]));
    return [...records.values()].flatMap((record) => (record ? alertOf(record) : []));
  }

  /** An alert of these tasks is withdrawn if their new plans lack its ring, and returns with it. */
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
    for (const record of this.alerts.all()) {
      const { ring } = record;
      if (!before.has(ring.taskId) || this.unsavedAnswer(ring)) continue;
      const same = findSameRing(ring, before.get(ring.taskId)?.seriesId, plans);
      if (same) this.alerts.carryOver(record, same, now.instant);
      else this.alerts.withdraw(ring, now.instant);
    }
    for (const taskId of before.keys()) this.renew(taskId, now);
    this.asksToOpen = false;
  }

  /** Opening only silences. A Done or Snooze is journalled only for an occurrence still open. */
  answer(ref: OccurrenceRef, action: AlarmAction['action'], snoozeMinutes: number, now: Moment) {
    const ring = this.openRing(ref);
    if (action === 'open') this.alerts.silence(ref);
    else this.alerts.withdraw(ref, now.instant);
    if (!ring && action !== 'open') return;
    const { taskId, occurrenceAt } = ref;
    const base = { taskId, occurrenceAt, at: now.instant, localAt: now.wall };
    const snoozedUntil = now.instant + snoozeMinutes * MS_PER_MINUTE;
    const snoozed = ring && { ...ring, kind: 'snooze' as const, leadMinutes: 0, snoozedUntil };
    this.journal.push({
      action: action === 'snooze' ? { ...base, action, snoozedUntil } : { ...base, action },
      snoozed: (action === 'snooze' && snoozed) || null,
    });
    this.renew(taskId, now);
  }

  acknowledge(entry: JournalEntry, now: Moment): void {
    this.journal = this.journal.filter((each) => each !== entry);
    // A snooze may have rung meanwhile that the app, on saving it, found to be over.
    const ring = this.alerts.get(entry.action)?.ring;
    const plan = this.plans.get(entry.action.taskId);
    if (entry.snoozed && ring && !this.unsavedAnswer(ring)) {
      if (!findSameRing(ring, undefined, plan ? [plan] : []))
        this.alerts.withdraw(ring, now.instant);
    }
    this.renew(entry.action.taskId, now);
  }

  /** Forgets old rings each day, and orders the queue again after a new zone or a clock set back. */
  follow(now: Moment): void {
    const { last } = this;
    this.last = now;
    const doubtsChanged = this.rung.follow(now.instant);
    if (doubtsChanged && this.rung.trustsClock) this.alerts.forgetAhead(now.instant);
    if (last?.day !== now.day) {
      this.rung.forgetOld(now.instant);
      this.alerts.forgetOld(now.instant);
    }
    const jumped = last && (last.zone.id !== now.zone.id || now.instant < last.instant);
    if (!jumped && !doubtsChanged) return;
    this.asksToOpen = false;
    const snoozedIds = this.journal.map(({ action }) => action.taskId);
    for (const taskId of new Set([...this.plans.keys(), ...snoozedIds])) this.renew(taskId, now);
  }

  /** Ends what the rings of this step, or the time, have overtaken. */
  private retireAlerts(rang: Ring[], now: Moment): void {
    const seriesOf = ({ taskId }: Ring) => this.plans.get(taskId)?.seriesId ?? taskId;
    for (const { ring, shownAt, againAt } of this.alerts.all()) {
      // Otherwise a repeat that is always ignored would pile up alerts without end.
      const isPiledUp =
        now.instant - shownAt > REMEMBER_MS && rang.some(({ taskId }) => taskId === ring.taskId);
      const isNext = (other: Ring) =>
        other.kind === 'due' && other.dueAt > ring.dueAt && seriesOf(other) === seriesOf(ring);
      if (isPiledUp || isStaleEarly(ring, now)) this.alerts.remove(ring);
      else if (againAt !== null && rang.some(isNext)) this.alerts.stopRingingAgain(ring);
    }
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

  private isOwed(ring: Ring, now: Moment): boolean {
    const lateBy = now.instant - fireAtOf(ring, now.zone);
    const key = ringKey(ring);
    if (lateBy > CATCH_UP_MS || isStaleEarly(ring, now) || this.rung.has(key, lateBy)) return false;
    // A flight west can put the due time ahead again after it has rung.
    if (ring.kind === 'early' && this.rung.has(ringKey({ ...ring, kind: 'due' }), 0)) return false;
    const unsaved = this.unsavedAnswer(ring);
    return !unsaved || (unsaved.snoozed !== null && ringKey(unsaved.snoozed) === key);
  }

  private openRing(ref: OccurrenceRef): Ring | undefined {
    const unsaved = this.unsavedAnswer(ref);
    if (unsaved) return unsaved.snoozed ?? undefined;
    const record = this.alerts.get(ref);
    return record?.withdrawnAt === null ? record.ring : ringFor(this.plans.get(ref.taskId), ref);
  }

  /** Marks as rung the rings that were past when the task changed, or rang under another part. */
  private quieten(plan: AlarmPlan, earlierParts: AlarmPlan[], now: Moment): void {
    const until = Math.min(plan.quietUntil, now.instant);
    const kin = earlierParts.filter(
      ({ seriesId, taskId }) => seriesId === plan.seriesId && taskId !== plan.taskId,
    );
    const last = kin.length > 0 ? now.instant + REMEMBER_MS : until;
    if (last < now.instant - REMEMBER_MS) return;
    visitRings(plan, now.instant - REMEMBER_MS, now.zone, (ring) => {
      const fireAt = fireAtOf(ring, now.zone);
      const rangAs = ({ taskId }: AlarmPlan) =>
        this.rung.has(ringKey({ ...ring, taskId }), now.instant - fireAt);
      const isOver = fireAt <= until || kin.some(rangAs);
      if (isOver && !this.rung.has(ringKey(ring))) this.rung.add(ringKey(ring), now.instant);
      return fireAt > last;
    });
  }

  /** Puts the task's next ring in the queue. */
  private renew(taskId: string, now: Moment): void {
    const old = this.nextByTask.get(taskId);
    if (old) removeSorted(this.queue, old, earliestFirst);

    let next: Pending | undefined;
    const consider = (ring: Ring): boolean => {
      if (!this.isOwed(ring, now)) return false;
      const fireAt = fireAtOf(ring, now.zone);
      if (!next || fireAt < next.fireAt) next = { fireAt, ring };
      return true;
    };
    const plan = this.plans.get(taskId);
    if (plan) visitRings(plan, now.instant - CATCH_UP_MS, now.zone, consider);
    for (const { snoozed } of this.journal) if (snoozed?.taskId === taskId) consider(snoozed);

    if (next) {
      this.nextByTask.set(taskId, next);
      insertSorted(this.queue, next, earliestFirst);
    } else {
      this.nextByTask.delete(taskId);
    }
    if (plan && (now.wall < plan.coversFrom || (!next && plan.continuesAfter))) {
      this.asksToOpen = true;
    }
  }
}
