import isEqual from 'fast-deep-equal';

import { CATCH_UP_MS } from '@Constants/ringing';
import { alarmPlanOf, planVersion } from '@Planner/reminders/alarmPlan';
import { nextAlarms } from '@Planner/reminders/nextAlarms';
import { planWindow, withToday } from '@Planner/reminders/planWindow';
import { RowScheduler } from '@Services/Alarms/shared/RowScheduler';
import { TEST_TASK_ID } from '@Services/Alarms/shared/testAlarm';
import type { AlarmRows } from '@Services/Storage/AlarmRows';
import type { Repository } from '@Services/Storage/Repository';
import type { AlarmDevice, AlarmPreferences, TimedRing } from '@Types/alarms';
import type { PermissionState } from '@Types/permissions';
import type { Clock, Instant } from '@Types/time';
import { serialQueue } from '@Utils/serialQueue';

/** Keeps each call across the native bridge small. */
const PLANS_PER_CALL = 200;

export interface TopUpResult {
  permission: PermissionState;
  /** The next 50 rings, earliest first. */
  armed: TimedRing[];
  /** When a test alarm will ring. It takes none of the 50 places. */
  testAlarmAt: Instant | null;
}

/** Brings the platform's plans in line with the tasks, sending only those that differ. */
export class AlarmTopUp {
  readonly scheduler: RowScheduler;

  /** The version of each plan that the platform holds. Undefined until it has been asked. */
  private held: Map<string, string> | undefined;
  /** The version at which a task was found to have nothing to ring. */
  private readonly silent = new Map<string, string>();
  /** When the test alarm that the platform holds rings, or rang. */
  private testAlarmAt = 0;
  private preferences: AlarmPreferences | undefined;
  private readonly enqueue = serialQueue();

  constructor(
    private readonly device: AlarmDevice,
    private readonly clock: Clock,
    private readonly repository: Repository,
    private readonly rows: AlarmRows,
  ) {
    this.scheduler = new RowScheduler(device, rows);
  }

  /** What a failed run leaves undone, the next one does. */
  run(): Promise<TopUpResult> {
    return this.enqueue(async () => {
      const permission = await this.scheduler.permissionState();
      await this.configure(this.repository.settings);
      await this.sendPlans();
      const tasks = permission.canRing ? this.repository.taskIndex.unfinished() : [];
      const now = this.clock.now();
      const armed = nextAlarms(tasks, now);
      await this.scheduler.list(armed);
      // The platform answers and snoozes a test alarm by itself.
      if (this.testAlarmAt > now.instant - CATCH_UP_MS) await this.askPlatform();
      const isTesting = permission.canRing && this.testAlarmAt > now.instant;
      return { permission, armed, testAlarmAt: isTesting ? this.testAlarmAt : null };
    });
  }

  sendTest(): Promise<void> {
    return this.enqueue(async () => {
      await this.device.sendTest();
      await this.askPlatform();
    });
  }

  /** Has the platform arm everything again, and the next run send it every plan. */
  resendAll(): Promise<void> {
    return this.enqueue(async () => {
      this.forget();
      this.held = new Map([...(await this.askPlatform()).keys()].map((taskId) => [taskId, '']));
      await this.scheduler.list([]);
      await this.device.rearm();
    });
  }

  cancelAll(): Promise<void> {
    return this.enqueue(async () => {
      this.forget();
      await this.scheduler.cancelAll();
    });
  }

  private forget(): void {
    this.held = undefined;
    this.preferences = undefined;
    this.silent.clear();
  }

  private async configure({ snoozeMinutes, sound, vibrate }: AlarmPreferences): Promise<void> {
    const preferences = { snoozeMinutes, sound, vibrate };
    if (!isEqual(preferences, this.preferences)) await this.device.configure(preferences);
    this.preferences = preferences;
  }

  private async askPlatform(): Promise<Map<string, string>> {
    const versions = new Map(Object.entries(await this.device.planVersions()));
    this.testAlarmAt = Number(versions.get(TEST_TASK_ID) ?? 0);
    versions.delete(TEST_TASK_ID);
    return versions;
  }

  private async sendPlans(): Promise<void> {
    const held = (this.held ??= await this.askPlatform());
    const { taskIndex } = this.repository;
    const now = this.clock.now();
    const recentDays = withToday(this.rows.recentDays, now.day);
    this.rows.saveRecentDays(recentDays);
    const window = planWindow(recentDays.days, this.device.planDays);
    const versions = new Map(
      taskIndex.unfinished().map((history) => [history.task.id, planVersion(history, now, window)]),
    );
    const stale = [...new Set([...versions.keys(), ...held.keys()])].filter(
      (taskId) => (held.get(taskId) ?? this.silent.get(taskId)) !== versions.get(taskId),
    );
    while (stale.length > 0) {
      const taskIds = stale.splice(0, PLANS_PER_CALL);
      const plans = taskIds.flatMap((taskId) => {
        const history = taskIndex.get(taskId);
        return (history && alarmPlanOf(history, now, window)) ?? [];
      });
      const planned = new Set(plans.map(({ taskId }) => taskId));
      const unplanned = taskIds.filter((taskId) => !planned.has(taskId));
      const dropped = unplanned.filter((taskId) => held.has(taskId));
      // Should the call fail halfway, the platform may hold any version of these.
      for (const taskId of planned) held.set(taskId, '');
      if (plans.length + dropped.length > 0) await this.device.replacePlans(plans, dropped);
      for (const { taskId, version } of plans) held.set(taskId, version);
      for (const taskId of unplanned) {
        held.delete(taskId);
        this.silent.set(taskId, versions.get(taskId) ?? '');
      }
    }
  }
}
