import type { ScheduledAlarm } from '@Types/records';

import { decodeAlarmRow } from './codec';
import { ALARM_PREFIX, alarmKey } from './keys';
import { ifPossible, type KeyValue } from './keyValue';

/**
 * The alarms that are armed. A row that cannot be read or written costs only arming it again,
 * so a full store never stops an alarm.
 */
export class AlarmRows {
  private readonly rows = new Map<string, ScheduledAlarm>();

  constructor(private readonly store: KeyValue) {
    for (const key of store.getAllKeys()) {
      if (!key.startsWith(ALARM_PREFIX)) continue;
      ifPossible(() => {
        const row = decodeAlarmRow(store.getString(key) ?? '');
        this.rows.set(row.id, row);
      });
    }
  }

  all(): ScheduledAlarm[] {
    return [...this.rows.values()];
  }

  has(id: string): boolean {
    return this.rows.has(id);
  }

  put(row: ScheduledAlarm): void {
    this.rows.set(row.id, row);
    ifPossible(() => this.store.set(alarmKey(row.id), JSON.stringify(row)));
  }

  remove(id: string): void {
    this.rows.delete(id);
    ifPossible(() => this.store.remove(alarmKey(id)));
  }
}
