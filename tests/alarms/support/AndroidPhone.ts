import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidDevice } from '@Services/Alarms/android/AndroidDevice';

import { callJvm } from './jvm';

/** How late the stand-in delivers an inexact alarm. */
const INEXACT_DELAY_MS = 20 * 60_000;

/** Reading the files afresh is most of a year's work, so a long test does it less often. */
const [EVERY_TIME_UNTIL, THEN_EVERY] = [300, 20];

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

const refOf = ({ taskId, occurrenceAt }) => ({ taskId, occurrenceAt });

/** The real AndroidDevice over the module's real Kotlin decisions and files, on the JVM. */
export class AndroidPhone {
  /** The private folder. The stand-in for device-protected storage is `device` inside it. */
  folder = mkdtempSync(join(process.env.ALARM_FILES ?? tmpdir(), 'alarms-'));
  canNotify = true;
  mayArmExactly = true;
  /** False from a restart until the first unlock. */
  isUnlocked = true;
  /** `arm`, `post` or `service`: the call to Android that throws. */
  failing = null;
  armed = { exactAt: null, backstopAt: null };
  /** Every notification posted, in order. */
  posts = [];
  broadcastCount = 0;
  listeners = null;
  calls = new Set();

  constructor(clock, onRing) {
    Object.assign(this, { clock, onRing });
    folders.push(this.folder);
  }

  get soundCount() {
    return this.posts.filter(({ voice, sound }) => sound && voice && voice !== 'silent').length;
  }

  call(name, ...values) {
    const { folder, canNotify, mayArmExactly, isUnlocked, failing } = this;
    const { instant, zone } = this.clock;
    const conditions = { folder, canNotify, mayArmExactly, isUnlocked, failing };
    const reply = callJvm({
      ...conditions,
      instant,
      zoneId: zone.id,
      name,
      arguments: values,
    }).then(({ value, error, exactAt, backstopAt, hasService, posts, rings, changed }) => {
      this.calls.delete(reply);
      this.armed = { exactAt, backstopAt };
      this.hasService = hasService;
      this.posts.push(...posts);
      rings.forEach(this.onRing);
      if (changed) this.listeners?.forEach((listener) => listener());
      if (error) throw new Error(error);
      return value;
    });
    this.calls.add(reply);
    return reply;
  }

  /** What PlannerAlarmsModule.kt does: all but these two go straight to the controller. */
  startProcess() {
    const listeners = (this.listeners = new Set());
    const own = {
      addListener(_, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      health: async () => ({
        canRing: this.canNotify,
        exact: this.mayArmExactly,
        lastFailure: await this.call('lastFailure'),
      }),
    };
    const native = new Proxy(own, { get: (_, name) => own[name] ?? this.call.bind(this, name) });
    const permission = { state: async () => (this.canNotify ? 'granted' : 'denied') };
    return new AndroidDevice(native, permission, this.clock);
  }

  endProcess() {
    this.listeners = null;
    return this.call('endProcess');
  }

  /** With no app or service running, a broadcast gets a process that knows only the files. */
  async receive(name, ...values) {
    await this.call(name, ...values).catch(() => {});
    const endsProcess =
      ++this.broadcastCount <= EVERY_TIME_UNTIL || this.broadcastCount % THEN_EVERY === 0;
    if (endsProcess && !this.listeners && !this.hasService) await this.endProcess();
  }

  wakeAt() {
    const { exactAt, backstopAt } = this.armed;
    if (exactAt !== null && this.mayArmExactly) {
      return Math.min(exactAt, (backstopAt ?? Infinity) + INEXACT_DELAY_MS);
    }
    return backstopAt === null ? null : backstopAt + INEXACT_DELAY_MS;
  }

  /** A backstop that is due can come first, and may not start a service from the background. */
  wake() {
    const { failing, armed, listeners, clock } = this;
    if (!listeners && (armed.backstopAt ?? Infinity) <= clock.instant) this.failing ??= 'service';
    const received = this.receive('catchUp');
    this.failing = failing;
    return received;
  }

  systemEvent = () => this.receive('recheck');
  powerOff = () => this.call('powerOff');

  allow(canNotify) {
    this.canNotify = canNotify;
    return this.systemEvent();
  }

  press = (alert, action, minutes = null) =>
    this.receive('answer', { ...refOf(alert), minutes }, action);

  async swipe(alert) {
    await this.call('swipe', `alert|${alert.taskId}|${alert.occurrenceAt}`);
    await this.receive('dismiss', refOf(alert));
  }

  tray = () => this.call('tray');

  /** Also checks that the notifications stand for exactly these alerts. */
  async shown() {
    const [alerts, tray] = await Promise.all([this.call('alerts'), this.tray()]);
    const visible = tray.filter(({ voice }) => voice);
    const hiddenCount = tray.find(({ tag }) => tag === 'more')?.count ?? 0;
    if (this.canNotify && alerts.length <= 20) {
      const titles = (list) => list.map(({ title }) => title).sort();
      expect(visible.length + hiddenCount).toBe(alerts.length);
      if (hiddenCount === 0) expect(titles(visible)).toEqual(titles(alerts));
    }
    return alerts;
  }

  onScreen = async () => (await this.call('alerts')).filter(({ takesScreen }) => takesScreen);
  asksToOpen = async () => (await this.tray()).some(({ tag }) => tag === 'open-app');

  /** For tests/alarms/scenarios.android.txt. */
  verbs({ world }) {
    const notices = async () => (await this.tray()).filter(({ voice }) => voice);
    return {
      bootLocked: async () => {
        await world.switchOff();
        this.isUnlocked = false;
        await world.switchOn();
      },
      unlock: () => {
        this.isUnlocked = true;
        return this.systemEvent();
      },
      fail: (call = null) => (this.failing = call),
      playbackFails: async () => {
        const { tag } = (await notices()).find(({ voice }) => voice === 'service');
        await this.call('serviceFailed', tag, 'No audio');
      },
      /** Presses a button on the lock screen, whose alarm may have no title yet. */
      onLockScreen: async (action, minutes) =>
        action === 'back'
          ? this.receive('silenceAll')
          : this.press(await this.call('lockScreen'), action, minutes && Number(minutes)),
      /** Each notification's title and voice. "?" is a title that cannot be read. */
      tray: async (...wanted) => {
        const lines = (await notices()).map(({ title, voice }) => `${title || '?'} ${voice}`);
        expect(lines.sort()).toEqual(wanted.sort());
      },
      failure: (message) => expect(world.state.permission.lastFailure?.message).toBe(message),
    };
  }

  async settle() {
    do {
      await Promise.allSettled(this.calls);
      await new Promise(setImmediate);
    } while (this.calls.size > 0);
  }
}
