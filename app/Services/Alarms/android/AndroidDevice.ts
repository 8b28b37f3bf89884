import type { AndroidAlarms, SentPlan } from '@Modules/planner-alarms';
import type { AlarmAction, AlarmDevice, AlarmPlan, AlarmPreferences, Alert } from '@Types/alarms';
import type { PermissionState, SystemSetting } from '@Types/permissions';
import type { OccurrenceRef } from '@Types/records';
import type { Clock } from '@Types/time';

import { JournalDelivery } from '../shared/JournalDelivery';
import type { NotificationPermission } from '../shared/notificationPermission';
import { newTestPlan } from '../shared/testAlarm';
import { watchAlerts } from '../shared/watchAlerts';

/** The bridge copies every field, so an alert is cut down to what names it. */
const bare = ({ taskId, occurrenceAt }: OccurrenceRef): OccurrenceRef => ({ taskId, occurrenceAt });

const withoutNulls = (fields: object) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));

const sentPlan = (plan: AlarmPlan): SentPlan => ({
  ...plan,
  groups: plan.groups.map((group) => ({ ...group, shared: withoutNulls(group.shared) })),
});

/** The module's Kotlin arms, posts and answers with no JavaScript running; this only relays. */
export class AndroidDevice implements AlarmDevice {
  private readonly delivery = new JournalDelivery(
    { read: () => this.native.journal(), acknowledge: ({ id }) => this.native.acknowledge(id) },
    this,
  );

  constructor(
    private readonly native: AndroidAlarms,
    private readonly permission: NotificationPermission,
    private readonly clock: Clock,
  ) {}

  readonly requestPermission = () => this.permission.request();
  readonly openSystemSetting = (setting: SystemSetting) => this.native.openSystemSetting(setting);

  planVersions(): Promise<Record<string, string>> {
    return this.native.planVersions();
  }

  replacePlans(plans: AlarmPlan[], droppedTaskIds: string[]): Promise<void> {
    return this.native.replacePlans(plans.map(sentPlan), droppedTaskIds);
  }

  unsavedActions(): Promise<AlarmAction[]> {
    return this.delivery.unsaved();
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
    return watchAlerts(this.native, () => this.native.screenAlerts(), listener);
  }

  async catchUp(): Promise<void> {
    try {
      await this.native.catchUp();
    } finally {
      await this.delivery.deliver();
    }
  }

  rearm(): Promise<void> {
    return this.native.recheck();
  }

  async answer(
    alert: OccurrenceRef,
    action: AlarmAction['action'],
    minutes?: number,
  ): Promise<void> {
    await this.native.answer({ ...bare(alert), ...(minutes && { minutes }) }, action);
    await this.delivery.deliver();
  }

  silence(alert: OccurrenceRef): Promise<void> {
    return this.native.silence(bare(alert));
  }

  dismiss(alert: OccurrenceRef): Promise<void> {
    return this.native.dismiss(bare(alert));
  }

  sendTest(): Promise<void> {
    return this.replacePlans([newTestPlan(this.clock.now())], []);
  }
}
