import { DEFAULT_SETTINGS } from '@Constants/defaults';
import type { AlarmAction, AlarmDevice, AlarmPlan, AlarmPreferences, Alert } from '@Types/alarms';
import type { PermissionState } from '@Types/permissions';
import type { OccurrenceRef } from '@Types/records';
import type { Clock, Moment } from '@Types/time';

import { JournalDelivery } from './JournalDelivery';
import { RingEngine, type RingMemory } from './RingEngine';
import { newTestPlan } from './testAlarm';

export const GRANTED: PermissionState = {
  notifications: 'granted',
  canRing: true,
  exact: null,
  channelOpen: null,
  fullScreen: null,
  batteryUnrestricted: null,
  alarmVolumeOn: null,
  alarmsBreakThrough: null,
  exemptFromHibernation: null,
  soundsAllowed: null,
  showsOnLockScreen: null,
  timeSensitive: null,
  systemAlarms: null,
  lastFailure: null,
};

/** Rings only when `catchUp` is called, so a test fires alarms by hand and a browser by timer. */
export class InMemoryDevice implements AlarmDevice {
  permission = GRANTED;
  preferences: AlarmPreferences = DEFAULT_SETTINGS;
  readonly openSystemSetting = null;
  /** False in a browser tab while another one rings. It then sounds and shows nothing. */
  isRinger = true;

  private readonly alertListeners = new Set<(alerts: Alert[]) => void>();
  private reportedVersion = -1;

  /** `onStep` hears of every step, with the alerts that rang in it. */
  constructor(
    private readonly clock: Clock,
    public engine = new RingEngine(),
    private readonly onStep: (posted: Alert[]) => void = () => {},
  ) {}

  private readonly delivery = new JournalDelivery(
    {
      read: async () => [...this.engine.journal],
      acknowledge: async (entry) => this.run((now) => this.engine.acknowledge(entry, now)),
    },
    this,
  );

  async planVersions(): Promise<Record<string, string>> {
    const versions = new Map<string, string>();
    // An alert that outlived its plan is listed too, so that the app decides whether it stays.
    for (const { ring } of this.engine.alerts.unanswered()) versions.set(ring.taskId, '');
    for (const { taskId, version } of this.engine.plans.values()) versions.set(taskId, version);
    return Object.fromEntries(versions);
  }

  async replacePlans(plans: AlarmPlan[], droppedTaskIds: string[]): Promise<void> {
    this.run((now) => this.engine.replace(plans, droppedTaskIds, now));
  }

  unsavedActions(): Promise<AlarmAction[]> {
    return this.delivery.unsaved();
  }

  async cancelAll(): Promise<void> {
    this.engine = new RingEngine();
    this.reportedVersion = -1;
    this.run();
  }

  async permissionState(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission.notifications === 'undetermined') this.permission = GRANTED;
  }

  async configure(preferences: AlarmPreferences): Promise<void> {
    this.preferences = preferences;
  }

  onAction(handler: (action: AlarmAction) => Promise<void>): () => void {
    return this.delivery.listen(handler);
  }

  onAlerts(listener: (alerts: Alert[]) => void): () => void {
    this.alertListeners.add(listener);
    listener(this.shown());
    return () => void this.alertListeners.delete(listener);
  }

  async catchUp(): Promise<void> {
    this.run();
    await this.delivery.deliver();
  }

  async answer(
    alert: OccurrenceRef,
    action: AlarmAction['action'],
    minutes: number = this.preferences.snoozeMinutes,
  ): Promise<void> {
    this.run((now) => this.engine.answer(alert, action, minutes, now));
    await this.delivery.deliver();
  }

  async silence(alert: OccurrenceRef): Promise<void> {
    this.run(() => this.engine.alerts.silence(alert));
  }

  async dismiss(alert: OccurrenceRef): Promise<void> {
    this.run(() => this.engine.alerts.dismiss(alert));
  }

  sendTest(): Promise<void> {
    return this.replacePlans([newTestPlan(this.clock.now())], []);
  }

  async rearm(): Promise<void> {
    this.run();
  }

  /** Becomes the one that rings, carrying on from where another left off. */
  takeOver(memory: Partial<RingMemory>): void {
    const { plans, journal } = this.engine;
    this.engine = new RingEngine(memory);
    this.engine.journal = journal;
    const taskIds = this.engine.alerts.all().map(({ ring }) => ring.taskId);
    this.engine.replace([...plans.values()], taskIds, this.clock.now());
    this.setRinger(true);
  }

  standDown(): void {
    this.setRinger(false);
  }

  get canRing(): boolean {
    return this.isRinger && this.permission.canRing;
  }

  private setRinger(isRinger: boolean): void {
    this.isRinger = isRinger;
    this.reportedVersion = -1;
    this.run();
  }

  private shown(): Alert[] {
    return this.isRinger ? this.engine.shown : [];
  }

  /** Steps before the work too, so that a change never swallows an alarm that is already due. */
  private run(work?: (now: Moment) => void): void {
    const now = this.clock.now();
    this.engine.follow(now);
    const step = () => (this.canRing ? this.engine.step(now) : []);
    const posted = step();
    work?.(now);
    this.onStep(work ? posted.concat(step()) : posted);
    if (this.reportedVersion !== this.engine.memoryVersion) {
      this.reportedVersion = this.engine.memoryVersion;
      this.alertListeners.forEach((listener) => listener(this.shown()));
    }
  }
}
