import {
  addNotificationReceivedListener,
  dismissNotificationAsync,
  type Notification,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { DEFAULT_SETTINGS } from '@Constants/defaults';
import { ALARM_LIMIT } from '@Constants/limits';
import type { IosAlarms, IosPress } from '@Modules/planner-alarms';
import { ringKey } from '@Planner/alarmChoice';
import { refKey } from '@Planner/states';
import type { KeyValue } from '@Services/Storage/keyValue';
import type {
  Alarm,
  AlarmAction,
  AlarmDevice,
  AlarmPreferences,
  Alert,
  PermissionState,
  Reserve,
} from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';
import type { Clock } from '@Types/time';
import { takeTurns } from '@Utils/turns';

import { GRANTED } from '../InMemoryScheduler';
import { JournalDelivery } from '../JournalDelivery';
import type { NotificationPermission } from '../notificationPermission';
import { findAlarm, findHeir, fireAtOf, ON_TIME_MS } from '../reserveAlarms';
import { newTestReserve } from '../testAlarm';
import { deliveredSlots, RequestQueue, unsavedAnswers } from './RequestQueue';
import { isQuiet, payloadOf, registerButtons, requestRing, slotFrom, slotOf } from './requests';
import { RingLedger } from './RingLedger';
import { ScreenAlerts } from './ScreenAlerts';
import type { Slot } from './slots';

function entryOf({ id, action, at, snoozedUntil, payload }: IosPress) {
  const { taskId, occurrenceAt } = slotFrom(payload, null);
  const base = { taskId, occurrenceAt, at };
  const answer: AlarmAction =
    action === 'snooze' ? { ...base, action, snoozedUntil } : { ...base, action };
  return { id, action: answer };
}

/** Arms through expo-notifications. The module's Swift journals the buttons and arms snoozes. */
export class IosDevice implements AlarmDevice {
  readonly reserve = {
    held: () => this.inTurn(() => this.queue.held()),
    replace: (reserves: Reserve[], droppedTaskIds: string[]) =>
      this.inTurn(async () => {
        const taskIds = new Set([...droppedTaskIds, ...reserves.map(({ taskId }) => taskId)]);
        this.queue.take(reserves, taskIds);
        await this.fill();
        await this.settleAlerts(reserves, taskIds);
      }),
  };

  private readonly delivery = new JournalDelivery(
    {
      read: async () => (await this.native.presses()).map(entryOf),
      acknowledge: ({ id, action }) =>
        this.inTurn(async () => {
          if (action.action === 'open') this.screen.remove(action);
          await this.native.forgetPress(id);
          if (action.action === 'snooze') await this.fill();
        }),
    },
    this.reserve,
  );

  private readonly inTurn = takeTurns();
  private readonly screen = new ScreenAlerts();
  private readonly ledger: RingLedger;
  private readonly queue: RequestQueue;
  private sound = DEFAULT_SETTINGS.sound;

  constructor(
    private readonly native: IosAlarms,
    private readonly permission: NotificationPermission,
    private readonly clock: Clock,
    store: KeyValue,
  ) {
    this.ledger = new RingLedger(store);
    this.queue = new RequestQueue(this.ledger, clock);
  }

  readonly requestPermission = () => this.permission.request();
  readonly openSystemPage = () => Linking.openSettings();

  async permissionState(): Promise<PermissionState> {
    const notifications = await this.permission.state();
    return { ...GRANTED, notifications, canRing: notifications === 'granted' };
  }

  configure({ snoozeMinutes, sound }: AlarmPreferences): Promise<void> {
    return this.inTurn(async () => {
      this.sound = sound;
      await registerButtons();
      await this.native.configureSnooze(snoozeMinutes, sound);
      await this.fill();
    });
  }

  schedule(alarm: Alarm): Promise<string | null> {
    return this.inTurn(async () => {
      const key = ringKey(alarm);
      const { scheduled } = this.queue;
      const isFull = !scheduled.has(key) && scheduled.size >= ALARM_LIMIT;
      if (isFull || !(await this.permissionState()).canRing) return null;
      scheduled.set(key, alarm);
      const isArmedOrRung = this.ledger.dueAt(this.queue.slotFor(alarm)) !== undefined;
      if (!isArmedOrRung || !this.isInReserve(alarm)) await this.fill();
      return key;
    });
  }

  cancel(systemNotificationId: string): Promise<void> {
    return this.inTurn(async () => {
      const alarm = this.queue.scheduled.get(systemNotificationId);
      this.queue.scheduled.delete(systemNotificationId);
      if (alarm && !this.isInReserve(alarm)) await this.fill();
    });
  }

  cancelAll(): Promise<void> {
    return this.inTurn(async () => {
      for (const alert of this.screen.all()) this.screen.remove(alert);
      await this.queue.clear();
      for (const { id } of await this.native.presses()) await this.native.forgetPress(id);
    });
  }

  onAction(handler: (action: AlarmAction) => Promise<void>): () => void {
    return this.delivery.listen(handler, this.native);
  }

  onAlerts(listener: (alerts: Alert[]) => void): () => void {
    const stop = this.screen.listen(listener);
    const arrivals = addNotificationReceivedListener((notification) => this.receive(notification));
    return () => {
      arrivals.remove();
      stop();
    };
  }

  async catchUp(): Promise<void> {
    try {
      await this.inTurn(() => this.fill());
      this.ledger.prune(this.clock.now().instant);
    } finally {
      await this.delivery.deliver();
    }
  }

  async answer(alert: OccurrenceRef, action: AlarmAction['action']): Promise<void> {
    const [slot] = await this.shownFor(alert);
    if (slot) await this.native.recordPress(action, payloadOf(slot));
    await this.dismiss(alert);
    await this.delivery.deliver();
  }

  async silence(alert: OccurrenceRef): Promise<void> {
    this.screen.remove(alert);
  }

  async dismiss(alert: OccurrenceRef): Promise<void> {
    for (const slot of await this.shownFor(alert)) await dismissNotificationAsync(ringKey(slot));
    this.screen.remove(alert);
  }

  sendTest(): Promise<void> {
    return this.reserve.replace([newTestReserve(this.clock.now())], []);
  }

  private isInReserve(alarm: Alarm): boolean {
    return findAlarm(this.queue.reserves.get(alarm.taskId), alarm) !== undefined;
  }

  private async fill(): Promise<void> {
    const { canRing } = await this.permissionState();
    await this.queue.fill(() => this.native.presses(), this.sound, canRing);
  }

  private async shownFor(alert: OccurrenceRef): Promise<Slot[]> {
    const shown = [...this.screen.all(), ...(await deliveredSlots())];
    return shown.filter((slot) => refKey(slot) === refKey(alert));
  }

  /** Only called while the app is in front. The slot that the ring leaves is filled again. */
  private receive({ request }: Notification): void {
    const slot = slotOf(request);
    if (!slot || isQuiet(request)) return;
    const now = this.clock.now();
    if (slot.fullScreen && now.instant - fireAtOf(slot, now.zone) <= ON_TIME_MS) {
      this.screen.show({ ...slot, takesScreen: true, shownAt: now.instant });
    }
    this.inTurn(() => this.fill()).catch(console.warn);
  }

  /** An alert that the new reserves lack is over; one that they changed comes back silently. */
  private async settleAlerts(reserves: Reserve[], taskIds: Set<string>): Promise<void> {
    const answers = unsavedAnswers(await this.native.presses());
    const isAffected = (slot: Slot) =>
      taskIds.has(slot.taskId) && answers.get(refKey(slot))?.snoozedUntil !== slot.snoozedUntil;
    const heirOf = (slot: Slot) => {
      const heir = findHeir(slot, slot.seriesId, reserves);
      return heir && this.queue.slotFor(heir);
    };
    const isUnchanged = (slot: Slot, heir?: Slot) => heir && payloadOf(heir) === payloadOf(slot);

    for (const alert of this.screen.all().filter(isAffected)) {
      const heir = heirOf(alert);
      if (isUnchanged(alert, heir)) continue;
      this.screen.remove(alert);
      if (heir) this.screen.show({ ...alert, ...heir });
    }
    for (const slot of (await deliveredSlots()).filter(isAffected)) {
      const heir = heirOf(slot);
      if (isUnchanged(slot, heir)) continue;
      await dismissNotificationAsync(ringKey(slot));
      if (heir) await requestRing(heir, 'quiet', this.clock.now());
    }
  }
}
