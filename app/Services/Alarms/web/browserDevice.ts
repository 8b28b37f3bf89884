import { MS_PER_HOUR } from '@Planner/time';
import { ignoreErrors, type KeyValue } from '@Services/Storage/keyValue';
import type { AlarmDevice } from '@Types/alarms';
import type { PermissionState } from '@Types/permissions';
import type { Clock } from '@Types/time';

import { GRANTED, InMemoryDevice } from '../shared/InMemoryDevice';
import { RingEngine, type RingMemory } from '../shared/RingEngine';
import { Bell } from './Bell';
import { SystemNotifications } from './SystemNotifications';

const MEMORY_KEY = 'memory';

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

/** What has rung is kept, so that a reload neither rings it again nor loses its card. */
function restoredEngine(store: KeyValue): RingEngine {
  let engine = new RingEngine();
  ignoreErrors(() => {
    engine = new RingEngine(JSON.parse(store.getString(MEMORY_KEY) ?? '') as RingMemory);
  });
  return engine;
}

/** The in-memory scheduler on real timers. It rings for as long as the page is open. */
export function createBrowserDevice(clock: Clock, store: KeyValue): AlarmDevice {
  const bell = new Bell();
  const outside = new SystemNotifications((alert) => void device.answer(alert, 'open'));
  let timer: ReturnType<typeof setTimeout> | undefined;

  const device: BrowserScheduler = new BrowserScheduler(clock, restoredEngine(store), (posted) => {
    if (posted.length > 0) bell.chime(device.preferences);
    outside.post(posted);
    clearTimeout(timer);
    const { wakeAt } = device.engine;
    if (wakeAt === null || !device.permission.canRing) return;
    // A timer overflows after 24 days, so a long wait is taken in steps.
    const wait = Math.min(wakeAt - clock.now().instant, MS_PER_HOUR);
    timer = setTimeout(() => device.catchUp().catch(console.warn), wait);
  });

  device.onAlerts((alerts) => {
    ignoreErrors(() => store.set(MEMORY_KEY, JSON.stringify(device.engine.memory())));
    outside.keepOnly(alerts);
    if (alerts.some((alert) => alert.takesScreen)) bell.keepRinging(() => device.preferences);
    else bell.stop();
  });
  return device;
}
