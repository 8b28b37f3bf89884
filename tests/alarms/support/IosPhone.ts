import { ringKey } from '@Planner/reminders/rings';
import { IosDevice } from '@Services/Alarms/ios/IosDevice';
import { isQuiet, OPEN_APP_ID, payloadOf, slotOf } from '@Services/Alarms/ios/requests';
import { ledgerKey } from '@Services/Alarms/ios/RingLedger';

import { memoryStore } from '../../support/world';
import { NotificationCentre } from './notificationCentre';

let mockCentre;

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('expo-notifications', () => {
  const own = {
    __esModule: true,
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', TIME_INTERVAL: 'timeInterval' },
  };
  return new Proxy(own, { get: (_, name) => own[name] ?? mockCentre[name].bind(mockCentre) });
});

/** The real IosDevice, over stand-ins for the system and for the module's Swift. */
export class IosPhone {
  store = memoryStore();
  granted = true;
  soundCount = 0;
  /** How many late alarms a summary has stood for. */
  summarisedCount = 0;
  presses = [];
  pressCount = 0;
  snooze = { minutes: 10, sound: true };
  listeners = new Set();
  device = null;

  constructor(clock, onRing) {
    this.clock = clock;
    const removedAt = new Map();
    const onDeliver = (request) => {
      const slot = slotOf(request);
      if (request.identifier === 'more') this.summarisedCount += parseInt(request.content.title);
      if (!slot || !this.granted) return;
      if (request.content.sound) this.soundCount += 1;
      // One that the app takes down and puts back quietly has only been renamed.
      if (!isQuiet(request) || removedAt.get(ledgerKey(slot)) !== clock.instant) onRing(slot);
    };
    const onRemove = (request) => {
      const slot = slotOf(request);
      if (slot) removedAt.set(ledgerKey(slot), clock.instant);
    };
    this.centre = mockCentre = new NotificationCentre(clock, onDeliver, onRemove);
  }

  startProcess() {
    const native = {
      addListener: (_, listener) => {
        this.listeners.add(listener);
        return { remove: () => this.listeners.delete(listener) };
      },
      configureSnooze: async (minutes, sound) => (this.snooze = { minutes, sound }),
      presses: async () => [...this.presses],
      recordPress: async (...press) => this.journal(...press),
      forgetPress: async (id) => (this.presses = this.presses.filter((each) => each.id !== id)),
    };
    const permission = { state: async () => (this.granted ? 'granted' : 'denied') };
    return (this.device = new IosDevice(native, permission, this.clock, this.store));
  }

  endProcess() {
    this.device = null;
    this.listeners.clear();
    this.centre.listeners.clear();
  }

  wakeAt = () => this.centre.wakeAt();
  wake = () => this.centre.deliverDue();
  powerOff() {}
  allow = (granted) => (this.granted = granted);

  systemEvent() {
    this.centre.firesFrom = this.clock.instant;
  }

  journal(action, payload, minutes = this.snooze.minutes) {
    const at = this.clock.instant;
    const snoozedUntil = at + minutes * 60_000;
    this.presses.push({ id: String(++this.pressCount), action, at, snoozedUntil, payload });
    this.listeners.forEach((listener) => listener());
  }

  /** What AlarmResponder.swift does. iOS itself removes a notification that is pressed. */
  press(slot, action) {
    const request = this.centre.delivered.get(ringKey(slot));
    this.swipe(slot);
    this.journal(action, payloadOf(slot));
    if (action === 'snooze' && request) {
      const { minutes, sound } = this.snooze;
      const snoozedUntil = this.clock.instant + minutes * 60_000;
      const data = { ...request.content.data, snoozedUntil };
      this.centre.scheduleNotificationAsync({
        identifier: `${data.snoozeIdPrefix ?? this.pressCount}${snoozedUntil}`,
        content: { ...request.content, data, sound, interruptionLevel: 'timeSensitive' },
        trigger: { type: 'timeInterval', seconds: minutes * 60 },
      });
    }
  }

  swipe = (slot) => this.centre.delivered.delete(ringKey(slot));
  shown = () => [...this.centre.delivered.values()].flatMap((request) => slotOf(request) ?? []);
  asksToOpen = () => this.centre.delivered.has(OPEN_APP_ID);
  onScreen = () => this.device?.screen.all() ?? [];
  settle = () => new Promise(setImmediate);
}
