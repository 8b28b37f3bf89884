import { RING_AGAIN_LIMIT } from '@Constants/limits';
import { CATCH_UP_MS, ON_TIME_MS, REMEMBER_MS, RINGING_MS, SET_BACK_MS } from '@Constants/ringing';
import { refKey } from '@Planner/occurrences/states';
import { inTodayOrder } from '@Planner/reminders/rings';
import { MS_PER_MINUTE } from '@Planner/time';
import type { Alert, Ring } from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';
import type { Instant } from '@Types/time';

/** An occurrence that has rung. It has one record, however often it rings. */
export interface AlertRecord {
  ring: Ring;
  shownAt: Instant;
  againCount: number;
  /** When it next rings again. */
  againAt: Instant | null;
  /** When a full-screen alarm began to wait for the screen. Null once its turn is over. */
  queuedAt: Instant | null;
  turnStartedAt: Instant | null;
  /** Its notification is gone, until it rings again. */
  swiped: boolean;
  /** When it was answered or left the plan. The record is kept so that Undo can bring it back. */
  withdrawnAt: Instant | null;
}

const OFF_SCREEN = { queuedAt: null, turnStartedAt: null };

export function alertOf({
  ring,
  shownAt,
  againCount,
  queuedAt,
  turnStartedAt,
}: AlertRecord): Alert {
  return { takesScreen: queuedAt !== null, turnStartedAt, shownAt, againCount, ...ring };
}

/** What is on show, what will ring again, and whose turn it is on the screen. */
export class AlertList {
  /** Rises with each change. */
  version = 0;

  private readonly records = new Map<string, AlertRecord>();

  constructor(saved: AlertRecord[] = []) {
    for (const record of saved) this.put(record);
  }

  all(): AlertRecord[] {
    return [...this.records.values()];
  }

  get(ref: OccurrenceRef): AlertRecord | undefined {
    return this.records.get(refKey(ref));
  }

  unanswered(): AlertRecord[] {
    return this.all().filter(({ withdrawnAt }) => withdrawnAt === null);
  }

  shown(): Alert[] {
    return this.unanswered()
      .filter(({ swiped }) => !swiped)
      .map(alertOf);
  }

  /** When a turn next ends or an alert next rings again. */
  wakeAt(now: Instant): Instant {
    let at = Infinity;
    for (const { againAt, turnStartedAt } of this.unanswered()) {
      if (againAt !== null && now - againAt <= CATCH_UP_MS) at = Math.min(at, againAt);
      if (turnStartedAt !== null) at = Math.min(at, turnStartedAt + RINGING_MS);
    }
    return at;
  }

  /** Shows `ring`, which was to sound at `fireAt`, in place of its occurrence's last alert. */
  sound(ring: Ring, fireAt: Instant, now: Instant, againCount = 0): void {
    const lateBy = now - fireAt;
    const before = this.get(ring);
    const ringsAgain = ring.againMinutes !== null && againCount < RING_AGAIN_LIMIT;
    // Counted from when it is heard, less the seconds by which the system was late.
    const heardAt = now - (lateBy % MS_PER_MINUTE);
    this.put({
      ring,
      shownAt: now,
      againCount,
      againAt: ringsAgain ? heardAt + (ring.againMinutes ?? 0) * MS_PER_MINUTE : null,
      queuedAt: before?.queuedAt ?? (ring.fullScreen && lateBy <= ON_TIME_MS ? now : null),
      turnStartedAt: before?.turnStartedAt ?? null,
      swiped: false,
      withdrawnAt: null,
    });
  }

  /** Sounds the alerts whose time to ring again has come, and returns their rings. */
  ringAgain(now: Instant): Ring[] {
    return this.unanswered().flatMap(({ ring, againAt, againCount }) => {
      if (againAt === null || againAt > now || now - againAt > CATCH_UP_MS) return [];
      this.sound(ring, againAt, now, againCount + 1);
      return ring;
    });
  }

  /** A turn that ended long ago means that the phone was off, so those waiting are too late. */
  endTurn(now: Instant): void {
    const current = this.all().find(({ turnStartedAt }) => turnStartedAt !== null);
    const age = Math.abs(now - (current?.turnStartedAt ?? now));
    if (age > RINGING_MS + ON_TIME_MS) this.waiting().forEach(({ ring }) => this.silence(ring));
    else if (current && age >= RINGING_MS) this.silence(current.ring);
  }

  startTurn(now: Instant): void {
    const waiting = this.waiting();
    if (waiting.some(({ turnStartedAt }) => turnStartedAt !== null)) return;
    const [next] = waiting.sort(
      (a, b) => (a.queuedAt ?? 0) - (b.queuedAt ?? 0) || inTodayOrder(a.ring, b.ring),
    );
    if (next) this.update(next.ring, { turnStartedAt: now });
  }

  silence(ref: OccurrenceRef): void {
    this.update(ref, OFF_SCREEN);
  }

  dismiss(ref: OccurrenceRef): void {
    this.update(ref, { ...OFF_SCREEN, swiped: true });
  }

  stopRingingAgain(ref: OccurrenceRef): void {
    this.update(ref, { againAt: null });
  }

  /** The person's words are dropped, since the task may have been deleted. */
  withdraw(ref: OccurrenceRef, now: Instant): void {
    const record = this.get(ref);
    if (!record || record.withdrawnAt !== null) return;
    const ring = { ...record.ring, title: '', notes: null };
    this.put({ ...record, ...OFF_SCREEN, ring, withdrawnAt: now });
  }

  /** Gives a record its ring as a new plan has it. One that was withdrawn comes back silently. */
  carryOver(record: AlertRecord, ring: Ring, now: Instant): void {
    let { againAt } = record;
    if (ring.againMinutes === null) againAt = null;
    else if (againAt !== null && againAt <= now && record.withdrawnAt !== null) {
      againAt = now + ring.againMinutes * MS_PER_MINUTE;
    }
    this.remove(record.ring);
    this.put({ ...record, ring, againAt, withdrawnAt: null });
  }

  remove(ref: OccurrenceRef): void {
    if (this.records.delete(refKey(ref))) this.version += 1;
  }

  /** Drops the old records that are not on show. */
  forgetOld(now: Instant): void {
    for (const { ring, swiped, shownAt, withdrawnAt } of this.all()) {
      const hiddenAt = withdrawnAt ?? (swiped ? shownAt : now);
      if (hiddenAt < now - REMEMBER_MS) this.remove(ring);
    }
  }

  /** Drops what rang under a clock that has proved to be ahead. */
  forgetAhead(now: Instant): void {
    for (const { ring, shownAt } of this.all()) if (shownAt > now + SET_BACK_MS) this.remove(ring);
  }

  private waiting(): AlertRecord[] {
    return this.all().filter(({ queuedAt }) => queuedAt !== null);
  }

  private update(ref: OccurrenceRef, fields: Partial<AlertRecord>): void {
    const record = this.get(ref);
    if (record) this.put({ ...record, ...fields });
  }

  private put(record: AlertRecord): void {
    this.records.set(refKey(record.ring), record);
    this.version += 1;
  }
}
