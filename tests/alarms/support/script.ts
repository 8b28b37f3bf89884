import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findOccurrence, statusOf } from '@Planner/occurrences';
import { wallText } from '@Planner/time/text';
import { toWall } from '@Planner/time/zone';

import { day, wall } from '../../support/time';
import { openPhone } from './phoneWorld';

const TIME = /^(?:(?:(\d{4})-)?(\d\d-\d\d) )?(\d\d:\d\d)/;

/** The scenarios of a file; its first lines say how one is written. */
function readScenarios(file) {
  const path = join(__dirname, '..', file);
  return (existsSync(path) ? readFileSync(path, 'utf8') : '')
    .split(/^== /m)
    .slice(1)
    .map((block) => {
      const [heading, ...lines] = block.split('\n').map((line) => line.trim());
      const [, name, platforms = 'memory android ios'] = /^(.*?)(?: \[(.*)\])?$/.exec(heading);
      const steps = lines.filter((line) => line && !line.startsWith('#'));
      return { name, platforms: platforms.split(' '), steps };
    });
}

/** The shared scenarios, and the platform's own, which replace those of the same name. */
export function scenariosFor(platform) {
  const all = [...readScenarios('scenarios.txt'), ...readScenarios(`scenarios.${platform}.txt`)];
  const byName = new Map(all.map((scenario) => [scenario.name, scenario]));
  return [...byName.values()].filter(({ platforms }) => platforms.includes(platform));
}

/** Fills in the year, and the date if that is left out too. */
function timeIn(text, today) {
  const [, year = '2027', date, time] = TIME.exec(text);
  return `${date ? `${year}-${date}` : today}T${time}`;
}

function verbsFor(world) {
  const { phone, clock, rings } = world;
  const today = () => wallText(clock.now().wall).slice(0, 10);
  const time = (text) => timeIn(text, today());
  const label = (minute) =>
    wallText(minute).replace(`${today()}T`, '').replace('2027-', '').replace('T', ' ');
  const ref = (title, at) => world.refAt(time(at), title);
  const titles = (alerts) => alerts.map(({ title }) => title).sort();
  const edit = (scope, field, read) => (title, at, value) =>
    world.edit(ref(title, at), scope, { [field]: read(value) });

  /** One that is no longer shown stands for a press that the system delivers twice, or late. */
  const alert = async (title, at) =>
    [...rings, ...(await phone.shown())].findLast(
      (each) => each.title === title && (!at || each.dueAt === wall(time(at))),
    );
  const press = (action, minutes) => async (title, at) =>
    phone.press(await alert(title, at), action, minutes);

  const ringLine = ({ wall: rangAt, dueAt, title, kind }) =>
    `${label(rangAt)} ${title}${kind === 'early' ? ' early' : ''}` +
    (dueAt === rangAt ? '' : ` (${label(dueAt)})`);
  let heardRings = 0;
  let heardSounds = 0;
  const newRings = () => rings.slice(heardRings, (heardRings = rings.length));

  const verbs = {
    add(title, at, options = '') {
      const repeat = /daily|weekly|monthly/.exec(options)?.[0] ?? 'none';
      const numbers = (name) =>
        RegExp(`${name} ([\\d,]+)`).exec(options)?.[1].split(',').map(Number);
      return world.add(title, time(at), {
        repeat,
        fullScreen: options.includes('full'),
        anyTime: options.includes('anyTime'),
        earlyAlerts: numbers('early') ?? [],
        ringAgain: numbers('again')?.[0] ?? null,
        notes: /notes (.*)/.exec(options)?.[1] ?? null,
      });
    },
    async addMany(count, at, gap) {
      for (let n = Number(count); n > 0; n--) {
        await world.add(`T${n}`, wallText(wall(time(at)) + (n - 1) * Number(gap)));
      }
    },
    tick: (title, at) => world.planner.markDone(ref(title, at)),
    untick: (title, at) => world.planner.markOpen(ref(title, at)),
    skip: (title, at) => world.planner.remove(ref(title, at), 'occurrence'),
    delete: (title, at) => world.planner.remove(ref(title, at), 'task'),
    later: (title, at, minutes) =>
      world.planner.snooze(ref(title, at), Number(minutes), { undoable: true }),
    clear: (title, at) => world.planner.dismiss(ref(title, at)),
    skipUntil: (title, at, date) => world.planner.skipUntil(ref(title, at), day(`2027-${date}`)),
    undo: () => world.planner.undo(),
    move: edit('occurrence', 'startAt', (at) => wall(time(at))),
    retime: edit('future', 'startAt', (at) => wall(time(at))),
    rename: edit('future', 'title', String),
    edit: (title, at, fields) => world.edit(ref(title, at), 'future', JSON.parse(fields)),
    set: (name, value) => world.planner.updateSettings({ [name]: JSON.parse(value) }),
    reschedule: () => world.planner.rescheduleAll(),
    erase: () => world.planner.eraseAll(),
    sendTest: () => world.device.sendTest(),
    answerOnScreen: async (title, action) => world.device.answer(await alert(title), action),
    silence: async (title) => world.device.silence(await alert(title)),

    done: press('done'),
    snooze: press('snooze'),
    hour: press('snooze', 60),
    tap: press('open'),
    swipe: async (title) => phone.swipe(await alert(title)),

    open: world.launch,
    close: world.kill,
    off: world.switchOff,
    on: world.switchOn,
    reboot: () => world.switchOff().then(world.switchOn),
    zone: world.setZone,
    clock: (at) => world.setClock(time(at)),
    deny: () => phone.allow(false),
    allow: () => phone.allow(true),
    break: () => (world.isBroken = true),
    mend: () => (world.isBroken = false),
    dieBefore: (point) => (world.diesBefore = point),

    rang: (...lines) => expect(newRings().map(ringLine).sort()).toEqual(lines.sort()),
    rangCount(count, last) {
      const heard = newRings();
      expect(new Set(heard.map(ringLine)).size).toBe(heard.length);
      expect(heard).toHaveLength(Number(count));
      if (last) expect(ringLine(heard.at(-1))).toBe(last);
    },
    lastRangAt: (instant) => expect(rings.at(-1).at).toBe(Date.parse(instant)),
    sounds(count) {
      expect(phone.soundCount - heardSounds).toBe(Number(count));
      heardSounds = phone.soundCount;
    },
    shown: async (...wanted) => expect(titles(await phone.shown())).toEqual(wanted.sort()),
    screen: async (...wanted) => expect(titles(await phone.onScreen())).toEqual(wanted.sort()),
    async turn(wanted) {
      const ringing = (await phone.onScreen()).filter(({ turnStartedAt }) => turnStartedAt);
      expect(titles(ringing)).toEqual(wanted ? [wanted] : []);
    },
    notes: async (title, wanted) => expect((await alert(title)).notes).toBe(wanted),
    armed(count, first) {
      const { armedCount, nextAlarm } = world.state;
      const next = nextAlarm ? label(toWall(nextAlarm.fireAt, clock.zone)) : undefined;
      expect([armedCount, next]).toEqual([Number(count), first]);
    },
    status(title, at, wanted) {
      const occurrence = findOccurrence(world.state.taskIndex, ref(title, at));
      const since = occurrence.state?.snoozedUntil ?? occurrence.state?.completedAt;
      const when = since ? ` ${label(toWall(since, clock.zone))}` : '';
      expect(statusOf(occurrence, clock.now()) + when).toBe(wanted);
    },
    opens: (title, at) => expect(world.state.openRequest).toEqual(title ? ref(title, at) : null),
    asksToOpen: async (wanted) => expect(await phone.asksToOpen()).toBe(wanted === 'yes'),
    armingFails: (wanted) => expect(world.state.armingFails).toBe(wanted === 'yes'),
    died: () => expect([world.isOpen, world.diesBefore]).toEqual([false, null]),
  };
  // A phone can add verbs of its own, or replace these.
  return { ...verbs, ...phone.verbs?.({ world, verbs, time, label, alert, titles }) };
}

export async function runScenario({ steps }, platform) {
  const world = await openPhone(platform, timeIn(steps[0]));
  const verbs = verbsFor(world);
  // The last step makes any ring that the scenario does not mention a failure.
  for (const step of [...steps, 'rang']) {
    try {
      const today = wallText(world.clock.now().wall).slice(0, 10);
      if (TIME.test(step)) await world.runTo(timeIn(step, today));
      const [, verb, rest] = /^\s*(\w+) ?(.*)$/.exec(step.replace(TIME, ''));
      await world.settled(verbs[verb](...(rest ? rest.split(' | ') : [])));
    } catch (error) {
      error.message = `At "${step}": ${error.message}`;
      throw error;
    }
  }
}
