import { MS_PER_HOUR } from '@Planner/time';
import type { KeyValue } from '@Services/Storage/keyValue';
import type { AlarmDevice } from '@Types/alarms';
import type { PermissionState } from '@Types/permissions';
import type { Clock } from '@Types/time';

import { GRANTED, InMemoryDevice } from '../shared/InMemoryDevice';
import { RingEngine } from '../shared/RingEngine';
import { Bell } from './Bell';
import { ringInOneTab } from './oneTab';
import { readMemory, writeMemory } from './ringMemory';
import { SystemNotifications } from './SystemNotifications';

/** The page rings by itself, so only a refusal turns alarms off. */
function browserPermission(): PermissionState {
  const answer = globalThis.Notification?.permission ?? 'granted';
  return {
    ...GRANTED,
    notifications: answer === 'default' ? 'undetermined' : answer,
    canRing: answer !== 'denied',
  };
}

class BrowserScheduler extends InMemoryDevice {
  /** A page rings only while it is open, and then it tops up every minute. */
  readonly planDays = 0;
  override permission = browserPermission();

  override async permissionState(): Promise<PermissionState> {
    return (this.permission = browserPermission());
  }

  override async requestPermission(): Promise<void> {
    await globalThis.Notification?.requestPermission();
  }

  override catchUp(): Promise<void> {
    this.permission = browserPermission();
    return super.catchUp();
  }
}

/** The in-memory scheduler on real timers. It rings for as long as the page is open. */
export function createBrowserDevice(clock: Clock, store: KeyValue): AlarmDevice {
  const bell = new Bell();
  const outside = new SystemNotifications((alert) => void device.answer(alert, 'open'));
  let timer: ReturnType<typeof setTimeout> | undefined;

  const engine = new RingEngine(readMemory(store));
  const device: BrowserScheduler = new BrowserScheduler(clock, engine, (posted) => {
    if (posted.length > 0) bell.chime(device.preferences);
    outside.post(posted, clock.now());
    clearTimeout(timer);
    const { wakeAt } = device.engine;
    if (wakeAt === null || !device.canRing) return;
    // A timer overflows after 24 days, so a long wait is taken in steps.
    const wait = Math.min(wakeAt - clock.now().instant, MS_PER_HOUR);
    timer = setTimeout(() => device.catchUp().catch(console.warn), wait);
  });

  device.isRinger = ringInOneTab({
    start: () => device.takeOver(readMemory(store)),
    stop: () => device.standDown(),
  });

  device.onAlerts((alerts) => {
    if (device.isRinger) writeMemory(store, device.engine.memory());
    outside.keepOnly(alerts);
    if (alerts.some((alert) => alert.takesScreen)) bell.keepRinging(() => device.preferences);
    else bell.stop();
  });
  return device;
}
