import {
  addNotificationReceivedListener,
  dismissNotificationAsync,
  type Notification,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { DEFAULT_SETTINGS } from '@Constants/defaults';
import { ON_TIME_MS } from '@Constants/ringing';
import type { IosAlarms, IosPress } from '@Modules/planner-alarms';
import { refKey } from '@Planner/occurrences/states';
import { fireAtOf, ringKey } from '@Planner/reminders/rings';
import type { KeyValue } from '@Services/Storage/keyValue';
import type { AlarmAction, AlarmDevice, AlarmPlan, AlarmPreferences, Alert } from '@Types/alarms';
import type { PermissionState } from '@Types/permissions';
import type { OccurrenceRef } from '@Types/records';
import type { Clock } from '@Types/time';
import { serialQueue } from '@Utils/serialQueue';

import { GRANTED } from '../shared/InMemoryDevice';
import { JournalDelivery } from '../shared/JournalDelivery';
import type { NotificationPermission } from '../shared/notificationPermission';
import { findSameRing } from '../shared/planRings';
import { newTestPlan } from '../shared/testAlarm';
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
  private readonly delivery = new JournalDelivery(
    {
      read: async () => (await this.native.presses()).map(entryOf),
      acknowledge: ({ id, action }) =>
        this.enqueue(async () => {
          if (action.action === 'open') this.screen.remove(action);
          await this.native.forgetPress(id);
          if (action.action === 'snooze') await this.fill();
        }),
    },
    this,
  );

  private readonly enqueue = serialQueue();
  private readonly screen = new ScreenAlerts();
  private readonly ledger: RingLedger;
  private readonly queue: RequestQueue;
  private preferences: AlarmPreferences = DEFAULT_SETTINGS;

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
  readonly openSystemSetting = () => Linking.openSettings();

  async permissionState(): Promise<PermissionState> {
    const notifications = await this.permission.state();
    return { ...GRANTED, notifications, canRing: notifications === 'granted' };
  }

  configure(preferences: AlarmPreferences): Promise<void> {
    return this.enqueue(async () => {
      this.preferences = preferences;
      await registerButtons();
      await this.native.configureSnooze(preferences.snoozeMinutes, preferences.sound);
      await this.fill();
    });
  }

  planVersions(): Promise<Record<string, string>> {
    return this.enqueue(() => this.queue.planVersions());
  }

  replacePlans(plans: AlarmPlan[], droppedTaskIds: string[]): Promise<void> {
    return this.enqueue(async () => {
      const taskIds = new Set([...droppedTaskIds, ...plans.map(({ taskId }) => taskId)]);
      this.queue.take(plans, taskIds);
      await this.fill();
      await this.settleAlerts(plans, taskIds);
    });
  }

  unsavedActions(): Promise<AlarmAction[]> {
    return this.delivery.unsaved();
  }

  cancelAll(): Promise<void> {
    return this.enqueue(async () => {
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
      await this.enqueue(() => this.fill());
      this.ledger.prune(this.clock.now().instant);
    } finally {
      await this.delivery.deliver();
    }
  }

  async answer(
    alert: OccurrenceRef,
    action: AlarmAction['action'],
    minutes: number = this.preferences.snoozeMinutes,
  ): Promise<void> {
    const [slot] = await this.shownFor(alert);
    if (slot) await this.native.recordPress(action, payloadOf(slot), minutes);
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
    return this.replacePlans([newTestPlan(this.clock.now())], []);
  }

  private async fill(): Promise<void> {
    const { canRing } = await this.permissionState();
    await this.queue.fill(() => this.native.presses(), this.preferences.sound, canRing);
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
      this.screen.show({
        ...slot,
        takesScreen: true,
        turnStartedAt: now.instant,
        againCount: 0,
        shownAt: now.instant,
      });
    }
    this.enqueue(() => this.fill()).catch(console.warn);
  }

  /** An alert that the new plans lack is over; one that they changed comes back silently. */
  private async settleAlerts(plans: AlarmPlan[], taskIds: Set<string>): Promise<void> {
    const answers = unsavedAnswers(await this.native.presses());
    const isAffected = (slot: Slot) =>
      taskIds.has(slot.taskId) && answers.get(refKey(slot))?.snoozedUntil !== slot.snoozedUntil;
    const successorOf = (slot: Slot) => {
      const successor = findSameRing(slot, slot.seriesId, plans);
      return successor && this.queue.slotFor(successor);
    };
    const isUnchanged = (slot: Slot, successor?: Slot) =>
      successor && payloadOf(successor) === payloadOf(slot);

    for (const alert of this.screen.all().filter(isAffected)) {
      const successor = successorOf(alert);
      if (isUnchanged(alert, successor)) continue;
      this.screen.remove(alert);
      if (successor) this.screen.show({ ...alert, ...successor });
    }
    for (const slot of (await deliveredSlots()).filter(isAffected)) {
      const successor = successorOf(slot);
      if (isUnchanged(slot, successor)) continue;
      await dismissNotificationAsync(ringKey(slot));
      if (successor) await requestRing(successor, 'quiet', this.clock.now());
    }
  }
}
