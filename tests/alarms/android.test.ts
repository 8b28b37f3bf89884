import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inflateSync } from 'node:zlib';

import release1 from '../fixtures/release-1/android.json';
import { describeOn, openPhone } from './support/phoneWorld';

const at = (time) => Date.parse(`2027-03-01T${time}Z`);
const voices = (notices) =>
  notices.map(({ title, voice, tag }) => (voice ? `${title} ${voice}` : tag));

/** The file of each task, with what tells a rewritten one apart. */
function taskFiles({ folder }) {
  const paths = readdirSync(join(folder, 'device/tasks')).map((name) =>
    join(folder, 'device/tasks', name),
  );
  return new Map(paths.map((path) => [path, statSync(path, { bigint: true }).mtimeNs]));
}

/** All the text in the files under a folder, which are compressed and in UTF-16. */
function textIn(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => inflateSync(readFileSync(join(parentPath, name)).subarray(1)))
    .map((bytes) => bytes.toString('latin1').replaceAll('\0', ''))
    .join();
}

async function withTea(fields) {
  const world = await openPhone('android', '2027-03-01T07:00');
  await world.add('Tea', '2027-03-01T08:00', fields);
  await world.kill();
  return world;
}

describeOn('android')("the Android module's Kotlin", () => {
  test('holds one exact alarm and a later backstop, and none when nothing is left', async () => {
    const world = await withTea();
    expect(world.phone.armed).toEqual({ exactAt: at('08:00'), backstopAt: at('08:01') });
    await world.runTo('2027-03-01T09:00');
    expect(world.phone.armed).toEqual({ exactAt: null, backstopAt: null });
  });

  test('with exact alarms withdrawn, the backstop rings late and the app is told', async () => {
    const world = await withTea({ repeat: 'daily' });
    world.phone.mayArmExactly = false;
    await world.runTo('2027-03-02T09:00');
    expect(world.rings.map((ring) => ring.wall - ring.dueAt)).toEqual([21, 20]);
    await world.launch();
    expect(world.state).toMatchObject({ permission: { exact: false }, armedCount: 2 });
  });

  test('a full-screen alarm that the backstop wakes is heard through the channel', async () => {
    const world = await withTea({ fullScreen: true });
    world.phone.mayArmExactly = false;
    await world.phone.systemEvent();
    expect(world.phone.armed).toEqual({ exactAt: null, backstopAt: at('08:00') });
    world.clock.instant = at('08:05');
    await world.phone.wake();
    expect(voices(world.phone.posts)).toEqual(['Tea channel']);
  });

  test('a full-screen alarm rings for 75 s and leaves a silent notification', async () => {
    const world = await withTea({ fullScreen: true, colour: '#FD4E43' });
    await world.runTo(at('08:01:14'));
    expect(await world.phone.tray()).toMatchObject([{ voice: 'service', colour: '#FD4E43' }]);
    await world.runTo(at('08:01:15'));
    expect(voices(await world.phone.tray())).toEqual(['Tea silent']);
  });

  test('a second alarm does not cut short one that is ringing', async () => {
    const world = await withTea({ fullScreen: true });
    await world.launch();
    await world.add('Toast', '2027-03-01T08:01');
    await world.kill();
    await world.runTo('2027-03-01T08:01');
    expect(voices(world.phone.posts)).toEqual(['Tea service', 'Toast once']);
    expect(await world.phone.tray()).toHaveLength(2);
  });

  test('past 20 a summary stands for the rest, and an answer lets the next one in', async () => {
    const world = await openPhone('android', '2027-03-01T07:00');
    for (let n = 0; n < 60; n++) await world.add(`T${n}`, '2027-03-01T08:00');
    await world.kill();
    await world.runTo('2027-03-01T08:00');
    const before = await world.phone.tray();
    expect([before.length, before.at(-1)]).toEqual([21, { tag: 'more', count: 40 }]);
    await world.press(before[0], 'done');
    const after = await world.phone.tray();
    expect([after.length, after.find(({ count }) => count).count]).toEqual([21, 39]);
    expect(world.phone.soundCount).toBe(1);
  });

  test('a swipe that leaves 20 alerts keeps the summary of the one not yet posted', async () => {
    const world = await withTea();
    await world.launch();
    for (let n = 0; n < 20; n++) await world.add(`T${n}`, '2027-03-01T08:00');
    await world.kill();
    await world.runTo('2027-03-01T08:00');
    await world.phone.swipe((await world.phone.tray())[0]);
    expect(await world.phone.tray()).toContainEqual({ tag: 'more', count: 1 });
  });

  test('a repeat that is always ignored does not pile up notifications', async () => {
    const world = await withTea({ repeat: 'daily' });
    await world.runTo('2027-03-20T09:00');
    expect([world.rings.length, (await world.phone.tray()).length]).toEqual([20, 4]);
  });

  test('notifications that the system took down come back silently', async () => {
    const world = await withTea();
    await world.launch();
    await world.runTo('2027-03-01T08:05');
    await world.phone.call('swipe', (await world.phone.tray())[0].tag);
    await world.phone.systemEvent();
    expect(voices(await world.phone.tray())).toEqual(['Tea silent']);
  });

  test('vibration follows the setting with the app closed', async () => {
    const world = await withTea();
    await world.launch();
    await world.planner.updateSettings({ vibrate: false });
    await world.kill();
    await world.runTo('2027-03-01T08:00');
    expect(world.phone.posts).toMatchObject([{ sound: true, vibrate: false }]);
  });

  test('notifications allowed again with no broadcast are noticed by the backstop', async () => {
    const world = await withTea();
    await world.phone.allow(false);
    await world.runTo('2027-03-01T10:00');
    expect(world.rings).toEqual([]);
    world.phone.canNotify = true;
    await world.runTo('2027-03-01T11:30');
    expect(voices(world.phone.posts)).toEqual(['Tea once']);
  });

  test.each([
    ['alive', (world) => world.launch()],
    ['dead', () => {}],
  ])('a failed post is made again, aloud, with the process %s', async (_, prepare) => {
    const world = await withTea();
    await prepare(world);
    world.phone.failing = 'post';
    await world.runTo('2027-03-01T08:01');
    world.phone.failing = null;
    await world.runTo('2027-03-01T09:00');
    expect(voices(world.phone.posts)).toEqual(['Tea once']);
    await world.launch();
    expect(world.state.permission.lastFailure).toEqual({ at: at('08:00'), message: 'Cannot post' });
  });

  test('a failure to arm reaches the app, whose next top-up arms', async () => {
    const world = await openPhone('android', '2027-03-01T07:00');
    world.phone.failing = 'arm';
    await world.add('Tea', '2027-03-01T08:00');
    expect(world.state.armingFails).toBe(true);
    world.phone.failing = null;
    expect(await world.planner.catchUp()).toBe(true);
    expect(world.phone.armed.exactAt).toBe(at('08:00'));
  });

  test.each(['', 'not an alarm file', '\u0001\u0004\u007f\u007f\u007f\u007f'])(
    'a damaged file stops no other task, and is replaced at launch (%#)',
    async (damage) => {
      const world = await withTea({ repeat: 'daily' });
      const [path] = taskFiles(world.phone).keys();
      await world.launch();
      await world.add('Toast', '2027-03-01T08:30');
      await world.kill();
      writeFileSync(path, damage);
      await world.runTo('2027-03-01T09:00');
      expect(voices(world.phone.posts)).toEqual(['open-app', 'Toast once']);
      await world.launch();
      expect(world.rings.map(({ title }) => title)).toEqual(['Toast', 'Tea']);
      expect(await world.phone.asksToOpen()).toBe(false);
    },
  );

  test('a damaged file of no task is removed, and stops asking for the app', async () => {
    const world = await withTea();
    writeFileSync(join(world.phone.folder, 'device/tasks', 'stray_0'), 'damage');
    await world.launch();
    await world.kill();
    await world.phone.systemEvent();
    expect([taskFiles(world.phone).size, await world.phone.asksToOpen()]).toEqual([1, false]);
  });

  test('any text serves as an id or a title', async () => {
    const world = await withTea();
    await world.launch();
    const { tasks, settings } = await world.planner.exportContents();
    const odd = { ...tasks[0], id: '../a|b_1', seriesId: '../a|b_1', title: '薬 👨‍👩‍👧\n"' };
    await world.planner.replaceAll({ tasks: [odd], states: [], settings });
    await world.kill();
    await world.runTo('2027-03-01T08:00');
    await world.press(world.rings[0], 'done');
    await world.launch();
    expect(world.linesOn('2027-03-01')).toEqual([`2027-03-01T08:00 ${odd.title} done`]);
  });

  test('no title or note is in device-protected storage, and none outlives its task', async () => {
    const world = await withTea({ repeat: 'daily', notes: 'Oolong', earlyAlerts: [30] });
    await world.runTo('2027-03-02T08:00');
    await world.press(world.rings.at(-1), 'snooze');
    const { folder } = world.phone;
    expect(textIn(join(folder, 'device'))).toMatch(/snoozedUntil/);
    expect(textIn(join(folder, 'device'))).not.toMatch(/Tea|Oolong/);
    expect(textIn(join(folder, 'texts'))).toMatch(/Tea.*Oolong/s);
    await world.launch();
    await world.planner.remove(world.refAt('2027-03-03T08:00'), 'task');
    await world.phone.settle();
    expect(textIn(folder)).not.toMatch(/Tea|Oolong/);
  });

  test("release 1.0.0's files move out of private storage, and leave their titles", async () => {
    const world = await openPhone('android', '2027-03-03T08:45', { staysClosed: true });
    const { folder } = world.phone;
    mkdirSync(join(folder, 'tasks'));
    for (const [name, bytes] of Object.entries(release1.files)) {
      writeFileSync(join(folder, name), bytes, 'base64');
    }
    await world.phone.systemEvent();
    const [{ title }] = await world.phone.shown();
    expect(readdirSync(folder).sort()).toEqual(['device', 'texts']);
    expect(textIn(join(folder, 'texts'))).toContain(title);
    expect(textIn(join(folder, 'device'))).not.toContain(title);
  });

  test('a task whose texts are lost still rings, and has them again at launch', async () => {
    const world = await withTea();
    rmSync(join(world.phone.folder, 'texts'), { recursive: true });
    await world.runTo('2027-03-01T08:00');
    expect(await world.phone.tray()).toMatchObject([{ title: '', voice: 'once' }]);
    await world.launch();
    expect(voices(await world.phone.tray())).toEqual(['Tea silent']);
  });

  test('an early alert says how long was left when it rang', async () => {
    const world = await withTea({ earlyAlerts: [10, 30] });
    await world.switchOff();
    await world.runTo('2027-03-01T07:37');
    await world.switchOn();
    await world.runTo('2027-03-01T08:00');
    expect(world.phone.posts.map(({ minutesAhead }) => minutesAhead)).toEqual([23, 10, 0]);
  });

  test('24 times a day with three early alerts, all ignored, is a small file', async () => {
    const world = await withTea({
      repeat: 'daily',
      notes: 'x'.repeat(500),
      ringAgain: 30,
      earlyAlerts: [5, 20, 1440],
    });
    await world.launch();
    const { tasks, settings } = await world.planner.exportContents();
    const times = Array.from({ length: 24 }, (_, hour) => hour * 60 + (hour === 8 ? 0 : hour));
    const hourly = { ...tasks[0], recurrence: { ...tasks[0].recurrence, times } };
    await world.planner.replaceAll({ tasks: [hourly], states: [], settings });
    await world.kill();
    await world.runTo('2027-03-05T08:00');
    expect(world.rings.length).toBeGreaterThan(4 * 24 * 4);
    const [path] = taskFiles(world.phone).keys();
    expect(statSync(path).size).toBeLessThan(12_000);
  });

  test.each([60, 1000])('a tick among %i tasks touches only its own file', async (count) => {
    const world = await withTea();
    await world.launch();
    await world.multiply(count);
    const before = taskFiles(world.phone);
    await world.planner.markDone(world.refAt('2027-03-01T08:00'));
    const after = taskFiles(world.phone);
    const differing = (a, b) => [...a].filter(([path, time]) => b.get(path) !== time);
    expect([differing(before, after).length, differing(after, before).length]).toEqual([1, 0]);
  });
});
