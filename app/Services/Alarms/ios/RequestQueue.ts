import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
  type NotificationRequest,
} from 'expo-notifications';

import { VISIBLE_ALERT_LIMIT } from '@Constants/limits';
import type { IosPress } from '@Modules/planner-alarms';
import { refKey } from '@Planner/occurrences/states';
import { fireAtOf, ringKey } from '@Planner/reminders/rings';
import { MS_PER_MINUTE } from '@Planner/time';
import type { AlarmPlan, Ring } from '@Types/alarms';
import type { Clock } from '@Types/time';

import {
  fingerprintOf,
  OPEN_APP_ID,
  requestMore,
  requestOpenApp,
  requestRing,
  slotFrom,
  slotOf,
} from './requests';
import { ledgerKey, type RingLedger } from './RingLedger';
import { planSlots, type Slot, type Standing, type Timed } from './slots';

/** A pending request this near its time is on its way, and touching it could lose or double it. */
const IN_FLIGHT_MS = { before: 2000, after: MS_PER_MINUTE };

const slotsOf = (requests: NotificationRequest[]): Slot[] =>
  requests.flatMap((request) => slotOf(request) ?? []);

export const deliveredSlots = async (): Promise<Slot[]> =>
  slotsOf((await getPresentedNotificationsAsync()).map(({ request }) => request));

/** By occurrence, the last Done (null) or Snooze (its ring) that the app has not saved. */
export function unsavedAnswers(presses: IosPress[]): Map<string, Slot | null> {
  const answers = new Map<string, Slot | null>();
  for (const { action, payload, snoozedUntil } of presses) {
    const slot = slotFrom(payload, snoozedUntil);
    if (action !== 'open') answers.set(refKey(slot), action === 'snooze' ? slot : null);
  }
  return answers;
}

/**
 * Keeps the system's pending requests in line with the plans. Those live only in memory, so
 * after a launch a task's requests stand until its plan has been handed over again.
 */
export class RequestQueue {
  readonly plans = new Map<string, AlarmPlan>();

  private readonly heard = new Set<string>();

  constructor(
    private readonly ledger: RingLedger,
    private readonly clock: Clock,
  ) {}

  slotFor(alarm: Ring): Slot {
    return { ...alarm, seriesId: this.plans.get(alarm.taskId)?.seriesId ?? alarm.taskId };
  }

  async planVersions(): Promise<Record<string, string>> {
    const versions = new Map<string, string>();
    const pending = slotsOf(await getAllScheduledNotificationsAsync());
    for (const { taskId } of [...pending, ...(await deliveredSlots())]) versions.set(taskId, '');
    for (const { taskId, version } of this.plans.values()) versions.set(taskId, version);
    return Object.fromEntries(versions);
  }

  take(plans: AlarmPlan[], taskIds: Set<string>): void {
    for (const taskId of taskIds) {
      this.heard.add(taskId);
      this.plans.delete(taskId);
    }
    for (const plan of plans) this.plans.set(plan.taskId, plan);
  }

  async clear(): Promise<void> {
    this.plans.clear();
    this.ledger.prune(Infinity);
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  }

  /** While `canRing` is false it still removes what is over, but adds nothing. */
  async fill(
    readPresses: () => Promise<IosPress[]>,
    sound: boolean,
    canRing: boolean,
  ): Promise<void> {
    const { ledger } = this;
    const requests = await getAllScheduledNotificationsAsync();
    const delivered = await deliveredSlots();
    // Read last: Swift journals a snooze before arming it, so a listed one is never a stranger.
    const answers = unsavedAnswers(await readPresses());
    const now = this.clock.now();
    const pending = slotsOf(requests);
    const pendingKeys = new Set(pending.map(ledgerKey));
    const fingerprints = new Map(
      requests.map((each) => [each.identifier, each.content.data?.fingerprint]),
    );
    const snoozes = [...answers.values()].filter((slot) => slot !== null);
    const unheard = pending.filter(({ taskId }) => !this.heard.has(taskId));

    for (const slot of snoozes) ledger.note(slot, fireAtOf(slot, now.zone));
    for (const slot of delivered) {
      ledger.note(slot, Math.min(ledger.dueAt(slot) ?? Infinity, now.instant));
    }
    const standingOf = (slot: Slot): Standing => {
      const answer = answers.get(refKey(slot));
      if (answer !== undefined && answer?.snoozedUntil !== slot.snoozedUntil) return 'answered';
      if (pendingKeys.has(ledgerKey(slot))) return 'pending';
      const dueAt = ledger.dueAt(slot);
      if (dueAt === undefined) return 'unarmed';
      // A request follows the phone to another zone, so it rang at whichever time came first.
      const rangBy = Math.min(dueAt, fireAtOf(slot, now.zone));
      return rangBy > now.instant + IN_FLIGHT_MS.before ? 'unarmed' : 'rung';
    };
    const loose = [...snoozes, ...unheard];
    const { ahead, overdue, askToOpenAt } = planSlots(this.plans.values(), loose, standingOf, now);
    const wanted = new Set([...ahead, ...overdue].map(({ id }) => id));

    // The ledger is struck before and noted after, so that a death between never loses a ring.
    for (const slot of pending.filter((each) => !wanted.has(ringKey(each)))) {
      ledger.strike(slot);
      await cancelScheduledNotificationAsync(ringKey(slot));
    }
    if (!canRing) return;

    // These go first, because one that was skipped still holds one of the system's 64 places.
    const late = overdue.filter(
      ({ id, fireAt, slot }) =>
        this.heard.has(slot.taskId) &&
        (!fingerprints.has(id) || now.instant - fireAt > IN_FLIGHT_MS.after),
    );
    await this.postLate(late, sound);

    for (const { id, fireAt, slot } of ahead) {
      const isSettled = !this.heard.has(slot.taskId) || fireAt - now.instant < IN_FLIGHT_MS.before;
      const stands =
        fingerprints.has(id) &&
        (isSettled || fingerprints.get(id) === fingerprintOf(slot, sound, now.zone));
      if (!stands) await requestRing(slot, sound, this.clock.now());
      ledger.note(slot, fireAt);
    }

    if (askToOpenAt !== null) await requestOpenApp(askToOpenAt, sound, this.clock.now());
    else if (unheard.length === 0) await cancelScheduledNotificationAsync(OPEN_APP_ID);
    await dismissNotificationAsync(OPEN_APP_ID);
  }

  /** The latest 20 with one sound between them, and a summary for the rest. */
  private async postLate(late: Timed[], sound: boolean): Promise<void> {
    const now = this.clock.now();
    const hiddenCount = late.length - VISIBLE_ALERT_LIMIT;
    if (hiddenCount > 0) await requestMore(hiddenCount);
    for (const [index, { id, slot }] of late.entries()) {
      if (index < hiddenCount) await cancelScheduledNotificationAsync(id);
      else await requestRing(slot, index === late.length - 1 ? sound : 'quiet', now);
      this.ledger.note(slot, now.instant);
    }
  }
}
