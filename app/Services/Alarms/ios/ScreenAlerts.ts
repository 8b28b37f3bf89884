import { RINGING_MS } from '@Constants/ringing';
import { refKey } from '@Planner/occurrences/states';
import type { Alert } from '@Types/alarms';
import type { OccurrenceRef } from '@Types/records';

import type { Slot } from './slots';

export type ScreenAlert = Alert & Slot;

/** The full-screen alarms that rang while the app was in front, until each is answered or ends. */
export class ScreenAlerts {
  private readonly alerts = new Map<string, ScreenAlert>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly listeners = new Set<(alerts: Alert[]) => void>();

  all(): ScreenAlert[] {
    return [...this.alerts.values()];
  }

  listen(listener: (alerts: Alert[]) => void): () => void {
    this.listeners.add(listener);
    listener(this.all());
    return () => void this.listeners.delete(listener);
  }

  show(alert: ScreenAlert): void {
    const key = refKey(alert);
    clearTimeout(this.timers.get(key));
    this.timers.set(
      key,
      setTimeout(() => this.remove(alert), RINGING_MS),
    );
    this.alerts.set(key, alert);
    this.report();
  }

  remove(alert: OccurrenceRef): void {
    const key = refKey(alert);
    clearTimeout(this.timers.get(key));
    this.timers.delete(key);
    if (this.alerts.delete(key)) this.report();
  }

  private report(): void {
    this.listeners.forEach((listener) => listener(this.all()));
  }
}
