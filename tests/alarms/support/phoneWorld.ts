import { movedTo } from '@Planner/recurrence';
import { toInstant } from '@Planner/time/zone';
import { createPlanner } from '@Stores/createPlanner';

import { wall, zoneNamed } from '../../support/time';
import { createWorld } from '../../support/world';
import { AndroidPhone } from './AndroidPhone';
import { IosPhone } from './IosPhone';
import { KOTLIN_JAR } from './jvm';
import { MemoryPhone } from './MemoryPhone';
import { SWIFT_BRIDGE } from './swift';

const PHONES = { memory: MemoryPhone, android: AndroidPhone, ios: IosPhone };

const COMPILED = { memory: true, android: KOTLIN_JAR, ios: SWIFT_BRIDGE };

/** `describe` for one platform. A native core must be compiled, by `.ci/kotlin` or `.ci/swift`. */
export const describeOn = (platform) => (COMPILED[platform] ? describe : describe.skip);

// Undo sets a timer, which would outlive a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

const forever = () => new Promise(() => {});

/** The device as one process of the app sees it, with the world's faults in between. */
function withFaults(device, world, die) {
  const failIfBroken = () => {
    if (world.isBroken) throw new Error('The system is busy');
  };
  const dieAt = (point) => {
    if (world.diesBefore !== point) return undefined;
    world.diesBefore = null;
    world.deathCount += 1;
    die();
    return forever();
  };
  const own = {
    async replacePlans(plans, dropped) {
      failIfBroken();
      await dieAt('hand-over');
      await device.replacePlans(plans, dropped);
    },
    onAction: (handler) =>
      device.onAction(async (action) => {
        await handler(action);
        await dieAt('acknowledgement');
      }),
  };
  return new Proxy(own, { get: (_, name) => own[name] ?? device[name]?.bind(device) });
}

/** The real stores and top-up on one platform's phone, which can be switched off or flown. */
export async function openPhone(platform, start, options) {
  const world = createWorld(start, options);
  const { clock, keyValue, rings } = world;
  const phone = new PHONES[platform](clock, (alarm) =>
    rings.push({ ...alarm, at: clock.instant, wall: clock.now().wall }),
  );
  options?.prepare?.(phone);
  let disconnect = null;
  const instantOf = (time) => (typeof time === 'string' ? toInstant(wall(time), clock.zone) : time);

  /** Does it, and waits until the app and the phone have nothing left to do. */
  const settled = async (work) => {
    await work;
    await phone.settle();
  };
  const endProcess = () => {
    disconnect?.();
    disconnect = null;
    world.isOpen = false;
    return phone.endProcess();
  };

  Object.assign(world, {
    phone,
    settled,
    isOn: true,
    isOpen: false,
    /** Arming and handing over both fail. */
    isBroken: false,
    /** `hand-over` or `acknowledgement`: where the process dies, once. */
    diesBefore: null,
    deathCount: 0,

    async launch() {
      await world.kill();
      world.device = withFaults(phone.startProcess(), world, endProcess);
      world.planner = createPlanner({ keyValue, clock, device: world.device });
      disconnect = world.planner.connect();
      world.isOpen = true;
      void world.planner.catchUp();
      await phone.settle();
    },
    kill: () => settled(endProcess()),

    async runTo(time) {
      const end = instantOf(time);
      for (let at = phone.wakeAt(); world.isOn && at !== null && at <= end; at = phone.wakeAt()) {
        clock.instant = Math.max(clock.instant, at);
        await settled(phone.wake());
        if (phone.wakeAt() === at) throw new Error('The phone was woken and armed nothing new');
      }
      clock.instant = end;
    },

    async switchOff() {
      await world.kill();
      await phone.powerOff();
      world.isOn = false;
    },
    switchOn() {
      world.isOn = true;
      return settled(phone.systemEvent());
    },
    setZone(zoneId) {
      clock.zone = zoneNamed(zoneId);
      return settled(phone.systemEvent());
    },
    setClock(time) {
      const jump = instantOf(time) - clock.instant;
      clock.instant += jump;
      return settled(phone.systemEvent(jump));
    },

    /** Replaces the one task with `count` of it, a minute apart. */
    async multiply(count) {
      const { tasks, settings } = await world.planner.exportContents();
      const copies = Array.from({ length: count }, (_, n) => ({
        ...tasks[0],
        id: `t${n}`,
        seriesId: `t${n}`,
        ...movedTo(tasks[0], tasks[0].startAt + n),
      }));
      await world.planner.replaceAll({ tasks: copies, states: [], settings });
    },
    press: (alert, action) => settled(phone.press(alert, action)),
  });
  if (!options?.staysClosed) await world.launch();
  return world;
}
