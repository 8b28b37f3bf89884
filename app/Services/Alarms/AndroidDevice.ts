import type { AndroidAlarms, SentReserve, SentRing } from '@Modules/planner-alarms';
import type {
  Alarm,
  AlarmAction,
  AlarmDevice,
  AlarmPreferences,
  Alert,
  PermissionState,
  Reserve,
  Ring,
  SystemPage,
} from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';
import type { Clock } from '@Types/time';

import { JournalDelivery } from './JournalDelivery';
import type { NotificationPermission } from './notificationPermission';
import { newTestReserve } from './testAlarm';

/** The bridge copies every field, so an alert is cut down to what names it. */
const bare = ({ taskId, occurrenceAt }: OccurrenceRef): OccurrenceRef => ({ taskId, occurrenceAt });

const sentRing = <Kind extends Ring>({ snoozedUntil, ...ring }: Kind): SentRing<Kind> =>
  snoozedUntil === null ? ring : { ...ring, snoozedUntil };

const sentReserve = (reserve: Reserve): SentReserve => ({
  ...reserve,
  exceptions: reserve.exceptions.map(sentRing),
});

/** The module's Kotlin arms, posts and answers with no JavaScript running; this only relays. */
export class AndroidDevice implements AlarmDevice {
  readonly reserve = {
    held: () => this.native.held(),
    replace: (reserves: Reserve[], droppedTaskIds: string[]) =>
      this.native.replace(reserves.map(sentReserve), droppedTaskIds),
  };

  private readonly delivery = new JournalDelivery(
    { read: () => this.native.journal(), acknowledge: ({ id }) => this.native.acknowledge(id) },
    this.reserve,
  );

  constructor(
    private readonly native: AndroidAlarms,
    private readonly permission: NotificationPermission,
    private readonly clock: Clock,
  ) {}

  readonly requestPermission = () => this.permission.request();
  readonly openSystemPage = (page: SystemPage) => this.native.openSystemPage(page);

  schedule(alarm: Alarm): Promise<string | null> {
    return this.native.schedule(sentRing(alarm));
  }

  cancel(systemNotificationId: string): Promise<void> {
    return this.native.cancel(systemNotificationId);
  }

  cancelAll(): Promise<void> {
    return this.native.cancelAll();
  }

  configure(preferences: AlarmPreferences): Promise<void> {
    return this.native.configure(preferences);
  }

  async permissionState(): Promise<PermissionState> {
    const [notifications, health] = await Promise.all([
      this.permission.state(),
      this.native.health(),
    ]);
    return { notifications, ...health };
  }

  onAction(handler: (action: AlarmAction) => Promise<void>): () => void {
    return this.delivery.listen(handler, this.native);
  }

  onAlerts(listener: (alerts: Alert[]) => void): () => void {
    let listening = true;
    const report = () => {
      this.native.screenAlerts().then((alerts) => listening && listener(alerts), console.warn);
    };
    const changes = this.native.addListener('onChange', report);
    report();
    return () => {
      listening = false;
      changes.remove();
    };
  }

  async catchUp(): Promise<void> {
    try {
      await this.native.catchUp();
    } finally {
      await this.delivery.deliver();
    }
  }

  async answer(alert: OccurrenceRef, action: AlarmAction['action']): Promise<void> {
    await this.native.answer(bare(alert), action);
    await this.delivery.deliver();
  }

  silence(alert: OccurrenceRef): Promise<void> {
    return this.native.silence(bare(alert));
  }

  dismiss(alert: OccurrenceRef): Promise<void> {
    return this.native.dismiss(bare(alert));
  }

  sendTest(): Promise<void> {
    return this.reserve.replace([newTestReserve(this.clock.now())], []);
  }
}
