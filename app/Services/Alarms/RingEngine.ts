import { ALARM_LIMIT } from '@Constants/limits';
import { ringKey } from '@Planner/alarmChoice';
import { refKey } from '@Planner/states';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@Planner/time';
import type { Alarm, AlarmAction, Alert, Reserve } from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';
import type { Instant, Moment } from '@Types/time';
import { compareText, insertSorted, type Order, removeSorted } from '@Utils/sorted';

import {
  alarmsFrom,
  CATCH_UP_MS,
  findAlarm,
  findHeir,
  fireAtOf,
  ON_TIME_MS,
  REMEMBER_MS,
} from './reserveAlarms';

/** A clock set back further than this was wrong, so what rang under it must ring again. */
const SET_BACK_MS = 3 * MS_PER_HOUR;
/** A clock set back further than this has been reset, and will be put right. */
const RESET_MS = 2 * 366 * MS_PER_DAY;
export const RINGING_MS = 75_000;

export interface JournalEntry {
  id: number;
  action: AlarmAction;
  /** The ring that a snooze owes. */
  snoozed: Alarm | null;
}

/** What must outlive the process even where the reserves are handed over afresh. */
export interface RingMemory {
  rung: [key: string, at: Instant][];
  shown: Alert[];
}

interface Pending {
  fireAt: Instant;
  alarm: Alarm;
}

const earliestFirst: Order<Pending> = (a, b) =>
  a.fireAt - b.fireAt || compareText(a.alarm.taskId, b.alarm.taskId);

/**
 * Decides what rings, for the browser and the tests. The Android module's Kotlin decides the
 * same way, and one file of scenarios holds the two together.
 */
export class RingEngine {
  readonly reserves = new Map<string, Reserve>();
  readonly scheduled = new Map<string, Alarm>();
  readonly shown = new Map<string, Alert>();
  journal: JournalEntry[] = [];
  /** A reserve has run dry, so the person is asked to open the app. */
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
      const { alarm, fireAt } = head;
      const lateBy = now.instant - fireAt;
      this.scheduled.delete(ringKey(alarm));
      if (lateBy <= CATCH_UP_MS) {
        const takesScreen = alarm.fullScreen && lateBy <= ON_TIME_MS;
        const alert = { ...alarm, takesScreen, shownAt: now.instant };
        this.rung.set(ringKey(alarm), now.instant);
        this.show(alert);
        posted.push(alert);
      }
      this.renew(alarm.taskId, now);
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

  /** Null at the cap. An alarm that is also in a reserve has the same key, and rings once. */
  schedule(alarm: Alarm, now: Moment): string | null {
    const key = ringKey(alarm);
    if (!this.scheduled.has(key) && this.scheduled.size >= ALARM_LIMIT) return null;
    this.scheduled.set(key, alarm);
    this.renew(alarm.taskId, now);
    return key;
  }

  cancel(key: string, now: Moment): void {
    const alarm = this.scheduled.get(key);
    if (alarm && this.scheduled.delete(key)) this.renew(alarm.taskId, now);
  }

  /** An alarm or alert of these tasks that their new reserves lack is over. */
  replace(reserves: Reserve[], droppedTaskIds: string[], now: Moment): void {
    const before = new Map<string, Reserve | undefined>();
    for (const taskId of [...droppedTaskIds, ...reserves.map((reserve) => reserve.taskId)]) {
      before.set(taskId, this.reserves.get(taskId));
      this.reserves.delete(taskId);
    }
    const earlierParts = [...before.values()].filter((reserve) => reserve !== undefined);
    for (const reserve of reserves) {
      this.reserves.set(reserve.taskId, reserve);
      this.quieten(reserve, earlierParts, now);
    }
    this.scheduled.forEach((alarm, key) => {
      if (before.has(alarm.taskId) && !findAlarm(this.reserves.get(alarm.taskId), alarm)) {
        this.scheduled.delete(key);
      }
    });
    for (const alert of [...this.shown.values()]) {
      if (!before.has(alert.taskId)) continue;
      const alarm = findHeir(alert, before.get(alert.taskId)?.seriesId, reserves);
      if (alarm?.taskId !== alert.taskId && !this.isOwedBySnooze(alert)) this.dismiss(alert);
      if (alarm) this.show({ ...alert, ...alarm });
    }
    for (const taskId of before.keys()) this.renew(taskId, now);
    this.asksToOpen = false;
  }

  /** Always clears the alert. A Done or Snooze is journalled only for an occurrence still open. */
  answer(ref: OccurrenceRef, action: AlarmAction['action'], snoozeMinutes: number, now: Moment) {
    const alarm = this.openAlarm(ref);
    this.dismiss(ref);
    if (!alarm && action !== 'open') return;
    const base = { taskId: ref.taskId, occurrenceAt: ref.occurrenceAt, at: now.instant };
    const snoozedUntil = now.instant + snoozeMinutes * MS_PER_MINUTE;
    this.journal.push({
      id: ++this.entryCount,
      action: action === 'snooze' ? { ...base, action, snoozedUntil } : { ...base, action },
      snoozed: action === 'snooze' && alarm ? { ...alarm, snoozedUntil } : null,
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

  private isOwedBySnooze(alarm: Alarm): boolean {
    const owed = this.unsavedAnswer(alarm)?.snoozed;
    return owed ? ringKey(owed) === ringKey(alarm) : false;
  }

  private openAlarm(ref: OccurrenceRef): Alarm | undefined {
    const unsaved = this.unsavedAnswer(ref);
    if (unsaved) return unsaved.snoozed ?? undefined;
    const alert = this.shown.get(refKey(ref));
    if (!alert) return findAlarm(this.reserves.get(ref.taskId), ref);
    const { takesScreen, shownAt, ...alarm } = alert;
    return alarm;
  }

  /** Counts as rung what was past when the task changed, or rang under another part of it. */
  private quieten(reserve: Reserve, earlierParts: Reserve[], now: Moment): void {
    const until = Math.min(reserve.quietUntil, now.instant);
    const kin = earlierParts.filter(({ seriesId }) => seriesId === reserve.seriesId);
    const quieten = (alarm: Alarm) => {
      const fireAt = fireAtOf(alarm, now.zone);
      const isOver =
        fireAt <= until || kin.some(({ taskId }) => this.rung.has(ringKey({ ...alarm, taskId })));
      if (isOver && !this.rung.has(ringKey(alarm))) {
        this.rung.set(ringKey(alarm), now.instant);
        this.memoryVersion += 1;
      }
      return fireAt > now.instant + REMEMBER_MS;
    };
    alarmsFrom(reserve, now.instant - REMEMBER_MS, now.zone, quieten);
  }

  /** Takes in a new day, a new zone or a clock that was set back. */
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
    const taskIds = [...this.reserves.keys(), ...this.nextByTask.keys()];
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
    const consider = (alarm: Alarm): boolean => {
      const fireAt = fireAtOf(alarm, now.zone);
      if (fireAt < since || this.rung.has(ringKey(alarm))) return false;
      if (this.unsavedAnswer(alarm) && !this.isOwedBySnooze(alarm)) return false;
      if (!next || fireAt < next.fireAt) next = { fireAt, alarm };
      return true;
    };
    const reserve = this.reserves.get(taskId);
    if (reserve) alarmsFrom(reserve, since, now.zone, consider);
    this.scheduled.forEach((alarm, key) => {
      if (alarm.taskId !== taskId) return;
      if (fireAtOf(alarm, now.zone) < since) this.scheduled.delete(key);
      else consider(alarm);
    });
    for (const { snoozed } of this.journal) if (snoozed?.taskId === taskId) consider(snoozed);

    if (next) {
      this.nextByTask.set(taskId, next);
      insertSorted(this.queue, next, earliestFirst);
    } else {
      this.nextByTask.delete(taskId);
      if (reserve?.runsDry) this.asksToOpen = true;
    }
  }
}
