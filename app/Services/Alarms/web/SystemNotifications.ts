import { VISIBLE_ALERT_LIMIT } from '@Constants/limits';
import { refKey } from '@Planner/occurrences/states';
import { createFormats } from '@Planner/text/formats';
import { deviceLocale } from '@Services/Display/deviceLocale';
import type { Alert } from '@Types/alarms';

/** The browser's own notifications, for alarms that ring while the tab is hidden. */
export class SystemNotifications {
  private readonly shown = new Map<string, Notification>();

  constructor(private readonly onOpen: (alert: Alert) => void) {}

  post(alerts: Alert[]): void {
    if (!document.hidden || globalThis.Notification?.permission !== 'granted') return;
    for (const alert of alerts.slice(0, VISIBLE_ALERT_LIMIT)) {
      const tag = refKey(alert);
      const body = createFormats(deviceLocale()).time(alert.dueAt);
      try {
        const notification = new Notification(alert.title, { body, tag, silent: true });
        notification.onclick = () => {
          window.focus();
          this.onOpen(alert);
        };
        this.shown.set(tag, notification);
      } catch {
        // Phones' browsers allow these only from a service worker. The page's card remains.
      }
    }
  }

  keepOnly(alerts: Alert[]): void {
    const kept = new Set(alerts.map(refKey));
    this.shown.forEach((notification, tag) => {
      if (kept.has(tag)) return;
      notification.close();
      this.shown.delete(tag);
    });
  }
}
