import { ALARM_LIMIT } from '@Constants/limits';
import type { AlarmRows } from '@Services/Storage/AlarmRows';
import type { AlarmAction, AlarmDevice, AlarmScheduler, TimedRing } from '@Types/alarms';

/** Lists the next 50 rings of the plans that `device` holds. A row arms nothing by itself. */
export class RowScheduler implements AlarmScheduler {
  private canRing = false;

  constructor(
    private readonly device: AlarmDevice,
    private readonly rows: AlarmRows,
  ) {}

  async schedule({ id, fireAt, ring }: TimedRing): Promise<string | null> {
    if (!this.canRing || (!this.rows.get(id) && this.rows.all().length >= ALARM_LIMIT)) return null;
    const { taskId, occurrenceAt } = ring;
    this.rows.put({ id, taskId, occurrenceAt, fireAt, systemNotificationId: id });
    return id;
  }

  async cancel(systemNotificationId: string): Promise<void> {
    this.rows.remove(systemNotificationId);
  }

  async cancelAll(): Promise<void> {
    await this.device.cancelAll();
    await this.list([]);
  }

  async permissionState() {
    const permission = await this.device.permissionState();
    this.canRing = permission.canRing;
    return permission;
  }

  onAction(handler: (action: AlarmAction) => Promise<void>): () => void {
    return this.device.onAction(handler);
  }

  /** Makes the rows match `wanted`, writing only those that differ. */
  async list(wanted: readonly TimedRing[]): Promise<void> {
    const ids = new Set(wanted.map(({ id }) => id));
    for (const { id } of this.rows.all()) if (!ids.has(id)) await this.cancel(id);
    for (const alarm of wanted) {
      if (this.rows.get(alarm.id)?.fireAt !== alarm.fireAt) await this.schedule(alarm);
    }
  }
}
