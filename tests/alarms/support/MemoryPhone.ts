import { GRANTED, InMemoryDevice } from '@Services/Alarms/shared/InMemoryDevice';

/** The in-memory scheduler as a phone: its engine outlives the app's process. */
export class MemoryPhone {
  soundCount = 0;

  constructor(clock, onRing) {
    this.clock = clock;
    this.onStep = (posted) => {
      posted.forEach(onRing);
      const ringing = this.device.engine.alerts.all().find((each) => each.turnStartedAt !== null);
      const turn = ringing && `${ringing.ring.title} ${ringing.turnStartedAt}`;
      const sounds = posted.length > 0 || (turn && turn !== this.turn);
      if (sounds && this.device.preferences.sound) this.soundCount += 1;
      this.turn = turn;
    };
    this.device = new InMemoryDevice(clock, undefined, this.onStep);
  }

  startProcess = () => this.device;

  endProcess() {
    const { engine, permission, preferences } = this.device;
    this.device = new InMemoryDevice(this.clock, engine, this.onStep);
    Object.assign(this.device, { permission, preferences });
  }

  wakeAt = () => (this.device.permission.canRing ? this.device.engine.wakeAt : null);
  wake = () => this.call(this.device.catchUp());
  systemEvent = this.wake;
  powerOff() {}

  allow(canRing) {
    this.device.permission = canRing ? GRANTED : { ...GRANTED, notifications: 'denied', canRing };
    return this.wake();
  }

  press = (alert, action, minutes) => this.call(this.device.answer(alert, action, minutes));
  swipe = (alert) => this.device.dismiss(alert);
  shown = () => this.device.engine.alerts.shown();
  onScreen = () => this.shown().filter(({ takesScreen }) => takesScreen);
  asksToOpen = () => this.device.engine.asksToOpen;
  settle = () => new Promise(setImmediate);

  /** The call waits for the app, which may die or fail meanwhile; a phone does not. */
  call(work) {
    work.catch(() => {});
  }
}
