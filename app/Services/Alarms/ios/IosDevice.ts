import { Linking } from 'react-native';

import type { IosAlarms } from '@Modules/planner-alarms';
import { createFormats, type Locale } from '@Planner/text/formats';
import type { KeyValue } from '@Services/Storage/keyValue';
import type { AlarmAction, AlarmDevice, AlarmPlan, AlarmPreferences, Alert } from '@Types/alarms';
import type { PermissionState } from '@Types/permissions';
import type { OccurrenceRef } from '@Types/records';
import type { Clock } from '@Types/time';

import { GRANTED } from '../shared/InMemoryDevice';
import { JournalDelivery } from '../shared/JournalDelivery';
import type { NotificationPermission } from '../shared/notificationPermission';
import { newTestPlan } from '../shared/testAlarm';
import { watchAlerts } from '../shared/watchAlerts';
import { registerButtons } from './buttons';
import { commandSender, type Send } from './commands';
import { sentPlan } from './sentPlan';

const SYSTEM_ALARMS = { granted: true, denied: false, undetermined: null, absent: null };

/** A plan's text is worded for one locale, so its version names that too. */
const versionEnding = ({ tag, uses24Hours }: Locale): string => ` ${tag} ${uses24Hours}`;

/** The module's Swift arms, posts and answers with no JavaScript running; this only relays. */
export class IosDevice implements AlarmDevice {
  private readonly send: Send;
  private readonly delivery = new JournalDelivery(
    { read: () => this.send('journal'), acknowledge: ({ id }) => this.send('acknowledge', { id }) },
    this,
  );

  constructor(
    private readonly native: IosAlarms,
    private readonly permission: NotificationPermission,
    private readonly clock: Clock,
    private readonly locale: () => Locale,
    store: KeyValue,
  ) {
    this.send = commandSender(native, store);
  }

  readonly requestPermission = () => this.permission.request();
  readonly openSystemSetting = () => Linking.openSettings();
  readonly unsavedActions = () => this.delivery.unsaved();
  readonly rearm = () => this.send('rearm');
  readonly cancelAll = () => this.send('cancelAll');
  readonly silence = (ref: OccurrenceRef) => this.send('silence', { ref });
  readonly dismiss = (ref: OccurrenceRef) => this.send('dismiss', { ref });
  readonly sendTest = () => this.replacePlans([newTestPlan(this.clock.now())], []);

  async permissionState(): Promise<PermissionState> {
    const [notifications, { permissions, lastFailure = null }] = await Promise.all([
      this.permission.state(),
      this.send('health'),
    ]);
    return {
      ...GRANTED,
      notifications,
      canRing: notifications === 'granted',
      soundsAllowed: permissions.soundsAllowed ?? null,
      showsOnLockScreen: permissions.showsOnLockScreen ?? null,
      timeSensitive: permissions.timeSensitive ?? null,
      systemAlarms: SYSTEM_ALARMS[permissions.systemAlarms],
      lastFailure,
    };
  }

  async configure(preferences: AlarmPreferences): Promise<void> {
    await registerButtons();
    await this.send('configure', { preferences });
  }

  async planVersions(): Promise<Record<string, string>> {
    const ending = versionEnding(this.locale());
    return Object.fromEntries(
      Object.entries(await this.send('planVersions')).map(([taskId, version]) => [
        taskId,
        version.endsWith(ending) ? version.slice(0, -ending.length) : '',
      ]),
    );
  }

  replacePlans(plans: AlarmPlan[], droppedTaskIds: string[]): Promise<void> {
    const locale = this.locale();
    const formats = createFormats(locale);
    const sent = plans.map((plan) =>
      sentPlan({ ...plan, version: plan.version + versionEnding(locale) }, formats),
    );
    return this.send('replacePlans', { plans: sent, droppedTaskIds });
  }

  onAction(handler: (action: AlarmAction) => Promise<void>): () => void {
    return this.delivery.listen(handler, this.native);
  }

  onAlerts(listener: (alerts: Alert[]) => void): () => void {
    return watchAlerts(this.native, () => this.screenAlerts(), listener);
  }

  async catchUp(): Promise<void> {
    await this.send('catchUp').finally(() => this.delivery.deliver());
  }

  async answer(ref: OccurrenceRef, action: AlarmAction['action'], minutes?: number): Promise<void> {
    await this.send('answer', { ref, action, minutes }).finally(() => this.delivery.deliver());
  }

  private async screenAlerts(): Promise<Alert[]> {
    return (await this.send('screenAlerts')).map(({ ring, shownAt, turnStartedAt = null }) => ({
      snoozedUntil: null,
      notes: null,
      againMinutes: null,
      ...ring,
      takesScreen: true,
      turnStartedAt,
      shownAt,
    }));
  }
}
