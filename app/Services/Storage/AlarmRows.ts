import type { ScheduledAlarm } from '@Types/records';

import { ALARM_PREFIX, alarmKey } from './keys';
import { ignoreErrors, type KeyValue } from './keyValue';

/** The next 50 rings, as stored. Nothing rings from these, so a full store never stops an alarm. */
export class AlarmRows {
  private readonly rows = new Map<string, ScheduledAlarm>();

  constructor(private readonly store: KeyValue) {
    for (const key of store.getAllKeys()) {
      if (!key.startsWith(ALARM_PREFIX)) continue;
      ignoreErrors(() => {
        const row = JSON.parse(store.getString(key) ?? '') as ScheduledAlarm;
        if (alarmKey(row.id) === key) this.rows.set(row.id, row);
      });
    }
  }

  all(): ScheduledAlarm[] {
    return [...this.rows.values()];
  }

  get(id: string): ScheduledAlarm | undefined {
    return this.rows.get(id);
  }

  put(row: ScheduledAlarm): void {
    this.rows.set(row.id, row);
    ignoreErrors(() => this.store.set(alarmKey(row.id), JSON.stringify(row)));
  }

  remove(id: string): void {
    this.rows.delete(id);
    ignoreErrors(() => this.store.remove(alarmKey(id)));
  }
}
