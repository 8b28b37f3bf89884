import type { RecentDays } from '@Planner/reminders/planWindow';
import type { ScheduledAlarm } from '@Types/records';

import { ALARM_PREFIX, alarmKey } from './keys';
import { ignoreErrors, type KeyValue } from './keyValue';

const RECENT_DAYS_KEY = 'recentDays';

/** What the top-up stores. Nothing rings from these, so a full store never stops an alarm. */
export class AlarmRows {
  recentDays: RecentDays | undefined;
  /** The next 50 rings. */
  private readonly rows = new Map<string, ScheduledAlarm>();

  constructor(private readonly store: KeyValue) {
    ignoreErrors(() => {
      const { days, leapDay } = JSON.parse(store.getString(RECENT_DAYS_KEY) ?? '') as RecentDays;
      if ([leapDay, ...days].every(Number.isInteger)) this.recentDays = { days, leapDay };
    });
    for (const key of store.getAllKeys()) {
      if (!key.startsWith(ALARM_PREFIX)) continue;
      ignoreErrors(() => {
        const row = JSON.parse(store.getString(key) ?? '') as ScheduledAlarm;
        if (alarmKey(row.id) === key) this.rows.set(row.id, row);
      });
    }
  }

  saveRecentDays(recentDays: RecentDays): void {
    if (recentDays === this.recentDays) return;
    this.recentDays = recentDays;
    ignoreErrors(() => this.store.set(RECENT_DAYS_KEY, JSON.stringify(recentDays)));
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
