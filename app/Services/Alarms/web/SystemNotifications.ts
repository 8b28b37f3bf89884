import { VISIBLE_ALERT_LIMIT } from '@Constants/limits';
import { refKey } from '@Planner/occurrences/states';
import { alertTitle } from '@Planner/reminders/alertTitle';
import { createFormats } from '@Planner/text/formats';
import { deviceLocale } from '@Services/Display/deviceLocale';
import type { Alert } from '@Types/alarms';
import type { Moment } from '@Types/time';

/** The browser's own notifications, for alarms that ring while the tab is hidden. */
export class SystemNotifications {
  private readonly shown = new Map<string, Notification>();

  constructor(private readonly onOpen: (alert: Alert) => void) {}

  post(alerts: Alert[], now: Moment): void {
    if (alerts.length === 0) return;
    if (!document.hidden || globalThis.Notification?.permission !== 'granted') return;
    const formats = createFormats(deviceLocale());
    for (const alert of alerts.slice(0, VISIBLE_ALERT_LIMIT)) {
      const tag = refKey(alert);
      const body = [formats.time(alert.dueAt), alert.notes].filter(Boolean).join('\n');
      // An alert that rings again replaces its notification, which must then be noticed anew.
      const options = { body, tag, silent: true, renotify: true };
      try {
        const notification = new Notification(alertTitle(alert, formats, now), options);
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
