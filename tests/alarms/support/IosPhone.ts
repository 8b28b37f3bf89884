import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { IosDevice } from '@Services/Alarms/ios/IosDevice';

import { zoneNamed } from '../../support/time';
import { memoryStore } from '../../support/world';
import { AlarmKit, NotificationCentre } from './notificationCentre';
import { callSwift } from './swift';

const AUDIBLE = ['standard', 'planner_alarm.wav'];

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('expo-notifications', () => ({ setNotificationCategoryAsync: async () => {} }));

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

const NULLS = { snoozedUntil: null, notes: null, againMinutes: null };
export const ringIn = ({ payload }) => payload && { ...NULLS, ...JSON.parse(payload) };
const isFor = (alert, ring) =>
  ring && ring.taskId === alert.taskId && ring.occurrenceAt === alert.occurrenceAt;

/** The real IosDevice over the module's real Swift core and files, with a stand-in for iOS. */
export class IosPhone {
  folder = mkdtempSync(join(process.env.ALARM_FILES ?? tmpdir(), 'alarms-'));
  store = memoryStore();
  locale = { tag: 'en-GB', uses24Hours: true };
  settings = { canNotify: true, soundsAllowed: true, showsOnLockScreen: true, timeSensitive: true };
  alarmKit = new AlarmKit();
  /** The instants at which it made a sound. Two at once are heard as one. */
  sounds = new Set();
  /** How many late alarms a summary has stood for. */
  summarisedCount = 0;
  /** What the Alarm screen is playing. */
  ringing = { sound: false, vibrate: false };
  /** By thread, when it last rang. */
  rangAt = new Map();
  timerAt = null;
  listeners = null;
  calls = new Set();
  /** Runs before each thing that the core asks, as if the process were suspended there. */
  beforeAsk = () => {};

  constructor(clock, onRing) {
    Object.assign(this, { clock, onRing, bootedAt: clock.instant - 60_000 });
    this.centre = new NotificationCentre(clock, (...delivery) => this.receive(...delivery));
    folders.push(this.folder);
  }

  get soundCount() {
    return this.sounds.size;
  }

  receive(request, notification) {
    const { id, title, sound, isQuiet, fingerprint } = request;
    if (!this.settings.canNotify) return this.centre.takeDown([id]);
    if (id === 'more') this.summarisedCount += parseInt(title);
    if (request.payload && fingerprint !== 'restored') {
      this.rangAt.set(request.thread, this.clock.instant);
      this.onRing({ ...ringIn(request), shownAt: this.clock.instant });
    }
    const { instant } = this.clock;
    const play = () => request.payload && AUDIBLE.includes(sound) && this.sounds.add(instant);
    if (!this.listeners) return play();
    const onShown = (presentation) => presentation === 'banner' && play();
    this.call({ arrived: { notification, isQuiet } }).then(onShown, () => {});
  }

  /** The rest of `Phone` in Phone.swift. */
  asked = {
    clock() {},
    offset(key) {
      const [zoneId, instant] = key.split(' ');
      return zoneNamed(zoneId).offsetAt(Number(instant)) * 60_000;
    },
    permissions: () => ({ ...this.settings, systemAlarms: this.alarmKit.permission }),
    setTimer: (instant) => void (this.timerAt = instant),
    announceChange: () => this.listeners?.forEach((listener) => listener()),
    setRinging: (ringing) => {
      this.ringing = ringing;
      if (ringing.sound) this.sounds.add(this.clock.instant);
    },
  };

  answer = (name, argument) => {
    const reply = {};
    try {
      this.beforeAsk(name, argument);
      const owner = [this.asked, this.centre, this.alarmKit].find((each) => name in each);
      const value = owner[name](argument);
      if (name !== 'add') reply.value = value;
    } catch (error) {
      reply.error = error.message;
    }
    const { instant, zone } = this.clock;
    return { ...reply, now: { instant, zoneId: zone.id, uptime: instant - this.bootedAt } };
  };

  call(entry) {
    const reply = callSwift({ folder: this.folder, entry }, this.answer).finally(() =>
      this.calls.delete(reply),
    );
    this.calls.add(reply);
    return reply;
  }

  /** With the app closed, each event gets a new process that knows only the files. */
  async launchFor(entry) {
    await this.call(entry);
    if (!this.listeners) await this.endProcess();
  }

  startProcess() {
    const listeners = (this.listeners = new Set());
    const native = {
      addListener(_, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      run: (json) => this.call({ run: { json } }),
    };
    const permission = { state: async () => (this.settings.canNotify ? 'granted' : 'denied') };
    this.call({ setInFront: { isInFront: true } }).catch(() => {});
    this.device = new IosDevice(native, permission, this.clock, () => this.locale, this.store);
    return this.device;
  }

  async endProcess() {
    this.listeners = null;
    await this.call({ endProcess: {} });
    this.timerAt = null;
    this.ringing = { sound: false, vibrate: false };
  }

  wakeAt() {
    const alarms = this.alarmKit.waiting(this.centre.firesFrom).map(({ fireAt }) => fireAt);
    const at = Math.min(this.centre.wakeAt(), this.timerAt ?? Infinity, ...alarms);
    return at === Infinity ? null : at;
  }

  async wake() {
    const { instant } = this.clock;
    for (const alarm of this.alarmKit.waiting(this.centre.firesFrom)) {
      alarm.isSounding = alarm.fireAt <= instant;
      if (alarm.isSounding && AUDIBLE.includes(alarm.sound)) this.sounds.add(instant);
    }
    this.centre.deliverDue();
    if ((this.timerAt ?? Infinity) > instant) return;
    this.timerAt = null;
    await this.backgroundRefresh();
  }

  powerOff() {
    this.bootedAt = null;
    this.alarmKit.sounding().forEach(({ id }) => this.alarmKit.cancelSystemAlarm(id));
  }

  /** Only an app that is running hears of it. */
  async systemEvent(jump = 0) {
    this.bootedAt = this.bootedAt === null ? this.clock.instant : this.bootedAt + jump;
    // A timer counts the time that passes, whatever the clock says.
    if (this.timerAt) this.timerAt += jump;
    this.centre.skipToNow();
    if (this.listeners) await this.backgroundRefresh();
  }

  allow = (canNotify) => void (this.settings.canNotify = canNotify);
  backgroundRefresh = () => this.launchFor({ refill: {} });

  /** iOS takes down the notification that is pressed. One that has gone is a press that came late. */
  pressButton(alert, button) {
    const all = this.centre.listDelivered();
    const top = all.findLast((each) => each.id === alert.id || isFor(alert, ringIn(each)));
    const { at, wall, ...ring } = alert;
    const notification = top ?? { id: 'gone', body: '', payload: JSON.stringify(ring) };
    this.centre.takeDown([notification.id]);
    return this.launchFor({ pressed: { button, notification } });
  }

  press = (alert, action, minutes) => this.pressButton(alert, minutes === 60 ? 'hour' : action);
  swipe = (alert) => this.pressButton(alert, 'clear');

  /** Either of an AlarmKit alarm's buttons stops it. */
  endAlarm({ id, ring }, isDone) {
    this.alarmKit.cancelSystemAlarm(id);
    return this.launchFor({ systemAlarmEnded: { payload: JSON.stringify(ring), isDone } });
  }

  /** The top of each stack, since iOS shows the notifications of one thread as one. */
  shown() {
    const requests = [...this.centre.delivered.values()].map(({ request }) => request);
    const tops = new Map(requests.map((request) => [request.thread || request.id, request]));
    return [...tops.values()]
      .filter(({ payload }) => payload)
      .map((request) => ({ ...ringIn(request), shownAt: this.rangAt.get(request.thread) }));
  }

  asksToOpen = () => [...this.centre.delivered.keys()].some((id) => id.startsWith('open-app'));
  onScreen = async () => (this.listeners ? this.device.screenAlerts() : []);

  async settle() {
    do {
      await Promise.allSettled(this.calls);
      await new Promise(setImmediate);
    } while (this.calls.size > 0);
  }

  /** Leaves the phone as tests/fixtures/release-1/ios.json found it. */
  installRelease1({ ledger, presses, snooze, pending, delivered }) {
    const save = (name, value) => writeFileSync(join(this.folder, name), JSON.stringify(value));
    const requestOf = ({ identifier, content: { title, body, data } }) => ({
      id: identifier,
      title,
      body,
      sound: 'standard',
      isQuiet: false,
      payload: data?.payload,
    });
    this.store = memoryStore(Object.entries(ledger));
    save('snooze.json', snooze);
    for (const press of presses) save(`${press.id}.press`, press);
    for (const entry of pending) {
      const request = requestOf(entry.request);
      this.centre.pending.set(request.id, { ...entry, request });
    }
    for (const request of delivered.map(requestOf)) {
      const notification = { ...request, deliveredAt: ringIn(request).dueAt * 60_000 };
      this.centre.delivered.set(request.id, { request, notification });
    }
  }

  /** For scenarios.ios.txt. */
  verbs = ({ titles }) => {
    const { alarmKit, centre } = this;
    const sounding = (title) => alarmKit.sounding().find(({ ring }) => ring.title === title);
    return {
      skippedRequests: (fate) => (centre.skipped = fate),
      backgroundRefresh: this.backgroundRefresh,
      clearPlea: () => {
        centre.takeDown(['open-app-again']);
        return this.pressButton({ id: 'open-app' }, 'clear');
      },
      clearAll: () => centre.delivered.clear(),
      alarmKit: (permission, limit = Infinity) => Object.assign(alarmKit, { permission, limit }),
      alarmStop: (title) => this.endAlarm(sounding(title), false),
      alarmDone: (title) => this.endAlarm(sounding(title), true),
      alarmSounds: (...wanted) =>
        expect(titles(alarmKit.sounding().map(({ ring }) => ring))).toEqual(wanted.sort()),
      lastSound: (wanted) =>
        expect([...centre.delivered.values()].at(-1).request.sound).toBe(wanted),
      screenSounds: (wanted) => expect(this.ringing.sound).toBe(wanted === 'yes'),
    };
  };
}
