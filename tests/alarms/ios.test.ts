import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { wallText } from '@Planner/time/text';

import expected from '../fixtures/release-1/expected.json';
import release1 from '../fixtures/release-1/ios.json';
import { wall } from '../support/time';
import { memoryStore } from '../support/world';
import { ringIn } from './support/IosPhone';
import { describeOn, openPhone } from './support/phoneWorld';

const pending = ({ phone }) => [...phone.centre.pending.values()].map(({ request }) => request);
const addedIds = (world) => {
  const ids = [];
  world.phone.beforeAsk = (name, request) => name === 'add' && ids.push(request.id);
  return ids;
};
const filesOf = ({ phone }) =>
  readdirSync(phone.folder)
    .filter((name) => name.includes('.'))
    .map((name) => join(phone.folder, name));

async function withOne(at, fields, title = 'Tea') {
  const world = await openPhone('ios', '2027-03-01T07:00');
  await world.settled(world.add(title, at, fields));
  return world;
}

async function withMany(count, fields) {
  const world = await withOne('2027-03-01T08:00', fields);
  await world.settled(world.multiply(count));
  return world;
}

describeOn('ios')('requests on ios', () => {
  test('have ready-made text, their buttons and a time with no zone', async () => {
    const fields = { notes: 'Bring the form', earlyAlerts: [30, 90, 10_080] };
    const world = await withOne('2027-07-04T14:30', fields, 'Dentist');
    const early = { category: 'early', body: 'Bring the form', sound: 'standard' };
    expect(pending(world)).toMatchObject([
      { ...early, title: 'In 1 week: Dentist, 14:30' },
      { ...early, title: 'In 1 h 30 min: Dentist, 14:30' },
      { ...early, title: 'In 30 min: Dentist, 14:30' },
      { category: 'reminder', title: 'Dentist', subtitle: '14:30', body: 'Bring the form' },
    ]);
    expect(pending(world).at(-1).trigger).toEqual({
      calendar: { year: 2027, month: 7, day: 4, hour: 14, minute: 30 },
    });
  });

  test('are worded again at a launch in another locale', async () => {
    const world = await withOne('2027-07-04T14:30');
    world.phone.locale = { tag: 'en-US', uses24Hours: false };
    await world.launch();
    expect(pending(world)[0].subtitle).toMatch(/^2:30\sPM$/);
  });

  test('keep odd characters, and survive half of a surrogate pair', async () => {
    const world = await withOne('2027-07-04T14:30', { notes: '\ud83d' }, '100% "\\ud83d" 🍵');
    expect(pending(world)).toMatchObject([{ title: '100% "\\ud83d" 🍵', body: '\ufffd' }]);
  });

  test('count down when they are seconds away, so as not to arrive too late', async () => {
    const world = await openPhone('ios', '2027-03-01T07:59');
    world.clock.instant += 57_000;
    await world.settled(world.add('Tea', '2027-03-01T08:00'));
    expect(pending(world)[0].trigger).toEqual({ countdown: { seconds: 3, repeats: false } });
  });

  test('stay under 64 with every kind at once', async () => {
    const world = await withMany(120, { repeat: 'daily', ringAgain: 5, earlyAlerts: [5] });
    await world.settled(world.device.sendTest());
    await world.switchOff();
    await world.runTo('2027-03-01T08:45');
    await world.switchOn();
    await world.launch();
    const firsts = pending(world).filter((request) => ringIn(request)?.againCount === 0);
    expect([firsts.length, world.phone.centre.mostPending]).toEqual([50, 63]);
  });

  test('are not made again by a launch, and all are by "Reschedule all alarms"', async () => {
    const world = await withMany(450, { repeat: 'daily' });
    const added = addedIds(world);
    await world.launch();
    expect(added).toEqual([]);
    await world.settled(world.planner.rescheduleAll());
    expect(added).toEqual(expect.arrayContaining(pending(world).map(({ id }) => id)));
  });

  test('cost a tick one new ring and the two pleas', async () => {
    const world = await withMany(300, { repeat: 'daily' });
    const added = addedIds(world);
    await world.settled(world.planner.markDone(world.refAt('2027-03-01T08:00')));
    expect(added).toHaveLength(3);
  });

  test('are made again if iOS has lost them', async () => {
    const world = await withMany(3);
    world.phone.centre.pending.clear();
    await world.launch();
    await world.runTo('2027-03-01T09:00');
    expect(world.rings).toHaveLength(3);
  });

  test('are mended in a new zone, should iOS keep them in their first', async () => {
    const world = await withMany(1);
    const { centre } = world.phone;
    for (const entry of centre.pending.values()) entry.instant = centre.fireAtOf(entry);
    await world.setZone('America/New_York');
    await world.runTo('2027-03-01T09:00');
    expect(world.rings.map((ring) => ring.wall)).toEqual([wall('2027-03-01T08:00')]);
  });
});

describeOn('ios')('a refill on ios', () => {
  test.each(['listPending', 'listDelivered', 'add'])(
    'that is suspended at %s posts nothing again that arrives meanwhile',
    async (call) => {
      const world = await withMany(3);
      const { phone, clock } = world;
      await world.kill();
      const wakeAt = clock.instant + 70 * 60_000;
      phone.beforeAsk = (name, request) => {
        if (name !== call || clock.instant === wakeAt) return;
        // The request in hand is for the first ring, and has reached iOS when the app stops.
        if (name === 'add') phone.centre.add(request);
        for (let at; (at = phone.centre.wakeAt()) < wakeAt; phone.centre.deliverDue()) {
          clock.instant = at;
        }
        clock.instant = wakeAt;
        if (name === 'add') throw new Error('iOS did not answer in time.');
      };
      await phone.launchFor({ run: { json: '{"rearm":{}}' } }).catch(() => {});
      await world.launch();
      expect(world.rings.map(({ taskId }) => taskId)).toEqual(['t0', 't1', 't2']);
    },
  );

  test('posts the last 20 that are late with one sound, and a summary', async () => {
    const world = await withMany(65);
    await world.switchOff();
    await world.runTo('2027-03-01T12:00');
    await world.switchOn();
    await world.launch();
    await world.launch();
    const { phone } = world;
    expect([phone.shown().length, phone.summarisedCount, phone.soundCount]).toEqual([20, 45, 1]);
  });

  test("leaves one notification of an occurrence's stack", async () => {
    const world = await withOne('2027-03-01T08:00', { ringAgain: 5, earlyAlerts: [30] });
    await world.kill();
    await world.runTo('2027-03-01T08:11');
    await world.phone.backgroundRefresh();
    expect(world.phone.centre.listDelivered().map(ringIn)).toMatchObject([{ againCount: 2 }]);
  });

  test('arms the others when iOS refuses one, reports it, and tries again', async () => {
    const world = await withMany(3);
    const { phone } = world;
    phone.centre.pending.clear();
    phone.beforeAsk = (name, request) => {
      if (name === 'add' && request.id.startsWith('t1')) throw new Error('Refused');
    };
    await expect(phone.backgroundRefresh()).rejects.toThrow('Refused');
    expect(pending(world)).toHaveLength(2);
    expect((await world.device.permissionState()).lastFailure.message).toBe('Refused');
    phone.beforeAsk = () => {};
    await phone.backgroundRefresh();
    expect(pending(world)).toHaveLength(3);
    expect((await world.device.permissionState()).lastFailure).toBeNull();
  });

  test('asks for AlarmKit only in front, and only for a full-screen task', async () => {
    const world = await withOne('2027-03-01T08:00');
    const { alarmKit } = world.phone;
    alarmKit.permission = 'undetermined';
    await world.launch();
    expect(alarmKit.askCount).toBe(0);
    await world.settled(world.add('Pill', '2027-03-01T09:00', { fullScreen: true }));
    expect(alarmKit.askCount).toBe(1);
    await world.kill();
    await world.phone.backgroundRefresh();
    expect(alarmKit.askCount).toBe(1);
  });

  test('keeps the tone for an alarm that AlarmKit takes and does not list', async () => {
    const world = await openPhone('ios', '2027-03-01T07:00');
    Object.assign(world.phone.alarmKit, { permission: 'granted', schedule: () => 'scheduled' });
    await world.settled(world.add('Pill', '2027-03-01T09:00', { fullScreen: true }));
    expect(pending(world)).toMatchObject([{ sound: 'planner_alarm.wav' }]);
  });
});

describeOn('ios')('the module on ios', () => {
  test('reports the settings that can mute an alarm', async () => {
    const { phone, device } = await openPhone('ios', '2027-03-01T07:00');
    Object.assign(phone.settings, { soundsAllowed: false, timeSensitive: null });
    phone.alarmKit.permission = 'denied';
    expect(await device.permissionState()).toMatchObject({
      canRing: true,
      soundsAllowed: false,
      showsOnLockScreen: true,
      timeSensitive: null,
      systemAlarms: false,
    });
  });

  test('stops the Alarm screen when the app leaves the front', async () => {
    const world = await withOne('2027-03-01T08:00', { fullScreen: true });
    await world.runTo('2027-03-01T08:00');
    expect(world.phone.ringing).toEqual({ sound: true, vibrate: true });
    await world.settled(world.phone.call({ setInFront: { isInFront: false } }));
    expect([world.phone.ringing, world.state.alerts]).toEqual([
      { sound: false, vibrate: false },
      [],
    ]);
  });

  test('keeps months of unsaved answers, and reads only the latest for a press', async () => {
    const world = await withOne('2027-03-01T08:00', { repeat: 'daily' });
    await world.kill();
    for (let days = 0; days < 70; days++) {
      await world.runTo(wallText(wall('2027-03-01T08:01') + days * 1440));
      await world.press(world.phone.shown()[0], 'done');
    }
    expect(filesOf(world).filter((path) => path.endsWith('.press')).length).toBeLessThan(51);
    await world.launch();
    const lines = world.linesOn('2027-03-01', 70);
    expect(lines.filter((line) => line.includes('done'))).toHaveLength(70);
    expect([world.rings.length, await world.device.unsavedActions()]).toEqual([70, []]);
  });

  test('keeps no word of a deleted task, and no old ring', async () => {
    const world = await withOne('2027-03-01T08:00', { notes: 'Private' });
    const saved = () => filesOf(world).map((path) => readFileSync(path, 'utf8'));
    await world.runTo('2027-03-01T08:01');
    const ref = world.refAt('2027-03-01T08:00');
    await world.settled(world.planner.remove(ref, 'task'));
    expect(saved().join()).not.toMatch(/Tea|Private/);
    await world.runTo('2027-03-09T08:00');
    await world.launch();
    expect(saved().join()).not.toContain(ref.taskId);
  });

  test('goes on ringing, with nothing twice, when every file is damaged', async () => {
    const world = await withMany(3);
    await world.kill();
    await world.runTo('2027-03-01T08:00');
    for (const path of filesOf(world)) writeFileSync(path, '{"');
    await world.phone.backgroundRefresh();
    await world.runTo('2027-03-01T08:01');
    await world.launch();
    await world.runTo('2027-03-01T09:00');
    expect(world.rings.map(({ taskId }) => taskId)).toEqual(['t0', 't1', 't2']);
  });

  test('stores a year of 24 times a day with three early alerts in under 120 kB', async () => {
    const world = await withOne('2027-03-01T08:00', { repeat: 'daily', earlyAlerts: [5, 10, 20] });
    const { tasks, settings } = await world.planner.exportContents();
    const times = Array.from({ length: 24 }, (_, hour) => hour * 60);
    const task = { ...tasks[0], recurrence: { ...tasks[0].recurrence, times } };
    await world.settled(world.planner.replaceAll({ tasks: [task], states: [], settings }));
    const size = Math.max(...filesOf(world).map((path) => statSync(path).size));
    expect(size).toBeGreaterThan(80_000);
    expect(size).toBeLessThan(120_000);
    const subtitles = pending(world).map(({ subtitle }) => subtitle);
    expect(subtitles.filter(Boolean).slice(0, 2)).toEqual(['08:00', '09:00']);
  });
});

describeOn('ios')('an update from release 1.0.0 on ios, before the app is opened', () => {
  const updated = () =>
    openPhone('ios', '2027-03-03T08:45', {
      keyValue: memoryStore(Object.entries(release1.store)),
      prepare: (phone) => phone.installRelease1(release1),
      staysClosed: true,
    });
  const heard = ({ rings }) => rings.map((ring) => `${wallText(ring.wall)} ${ring.title}`);

  test('a refill keeps its alerts, its rings and its plea', async () => {
    const world = await updated();
    await world.phone.backgroundRefresh();
    expect(world.phone.shown().map(({ title }) => title)).toEqual(['Walk', 'Call Jo']);
    expect(pending(world).find(({ title }) => title === 'Choir').subtitle).toBe('18:00');
    await world.runTo('2027-03-12T07:00');
    expect(heard(world)).toEqual(expected.rings);
    expect(world.phone.asksToOpen()).toBe(false);
    await world.runTo('2027-03-25T07:45');
    expect([world.rings.length, world.phone.asksToOpen()]).toEqual([48, true]);
  });

  test('its notification is snoozed for the length that it had set', async () => {
    const world = await updated();
    await world.press(world.phone.shown().at(-1), 'snooze');
    await world.runTo('2027-03-03T09:20');
    expect(heard(world)).toEqual([...expected.rings.slice(0, 2), '2027-03-03T09:15 Call Jo']);
    await world.launch();
    expect([world.rings.length, world.phone.store.getAllKeys()]).toEqual([3, []]);
    expect(world.phone.shown().map(({ title }) => title)).toContain('Call Jo');
  });
});
