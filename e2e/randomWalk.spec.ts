import fc from 'fast-check';

import { naiveTimes } from '../tests/support/naiveRules';
import { expect, test } from './support/app';

const SEED = Number(process.env.SEED ?? 20270106);
const STEPS = Number(process.env.STEPS ?? 70);

const PHRASES = [
  'in 20 min',
  'at 6pm',
  'tomorrow 9am',
  'every day at 8am',
  'every friday at 7pm',
  'monthly on the 31st',
  'next week',
  'every weekday at 7am',
  'every day at 8am and 8pm',
  'every 3 days at 9pm 4 times',
  'last friday of every month at 5pm',
  'tomorrow any time',
];

const MINUTE = 60_000;
const [DONE, SKIPPED] = [2, 4];
const wall = (text) => Date.parse(`${text}Z`) / MINUTE;

/** A task's states, read as docs/backup.md says: each number is a step from the one before. */
function statesOf(packed = { occurrenceAt: [] }) {
  const totals = {};
  const read = (name, index) => {
    const step = packed[name]?.[index] ?? null;
    return step === null ? null : (totals[name] = (totals[name] ?? 0) + step);
  };
  return packed.occurrenceAt.map((_, index) =>
    Object.fromEntries(
      ['occurrenceAt', 'status', 'overrideAt', 'snoozedUntil'].map((name) => [
        name,
        read(name, index),
      ]),
    ),
  );
}

function scheduleOf({ startAt, recurrence: rule }) {
  const recurrence = rule && {
    ...rule,
    times: rule.times.map((time) => wall(`1970-01-01T${time}`)),
    end: rule.end?.until ? { until: wall(`${rule.end.until}T00:00`) / 1440 } : rule.end,
  };
  return { startAt: wall(startAt), recurrence };
}

/** The spec's rule, from the backup alone: each task's next 2, and every snooze. */
function alarmsOwed({ tasks, history }, now) {
  const owed = tasks.flatMap((task) => {
    const states = statesOf(history.find(({ taskId }) => taskId === task.id));
    const times = new Set([
      ...states.filter((each) => each.overrideAt).map((each) => each.occurrenceAt),
      ...naiveTimes(scheduleOf(task), now / MINUTE / 1440 + 100),
    ]);
    const open = [...times]
      .map((time) => ({ time, state: states.find((each) => each.occurrenceAt === time) }))
      .filter(({ state }) => ![DONE, SKIPPED].includes(state?.status));
    const snoozes = open.map(({ state }) => state?.snoozedUntil).filter((at) => at > now);
    const next = open
      .filter(({ state }) => !state?.snoozedUntil)
      .map(({ time, state }) => state?.overrideAt ?? time)
      .filter((time) => time * MINUTE > now && !(task.anyTime && time % 1440 === 1439))
      .sort((a, b) => a - b);
    return [...snoozes, ...next.slice(0, 2).map((time) => time * MINUTE)];
  });
  return owed
    .map((at) => new Date(at).toISOString().slice(0, 16))
    .sort()
    .slice(0, 50);
}

/** Acts on one of the elements on show, if there is any. */
async function withOne(locator, n, act) {
  const count = Math.min(await locator.count(), 5);
  if (count > 0) await act(locator.nth(n % count));
}

const openRow = (app, row) => app.press(row.getByRole('button').first());

const ACTIONS = {
  add: (app, n) => app.add(`Task ${'ABCDEFGH'[n % 8]} ${PHRASES[n % PHRASES.length]}`),
  tick: (app, n) => withOne(app.rows(), n, (row) => app.press(row.getByRole('checkbox'))),
  edit: (app, n) =>
    withOne(app.rows(), n, async (row) => {
      await openRow(app, row);
      await app.title.fill(`Edited ${n}`);
      if (n % 2 && (await app.button('All future occurrences').count())) {
        await app.tap('All future occurrences');
      }
      if (n % 3) await app.tap('Tomorrow');
      if (n % 5) await app.tap(['09:00', '12:00', '18:00', '20:00'][n % 4]);
      await app.tap('Save');
      // A refusal, such as an end date before the start, is a fair outcome too.
      await expect(
        app.text(/^Saved|^Nothing was changed|must be|Choose a later/).first(),
      ).toBeVisible();
      if (await app.title.isVisible()) await app.reload();
    }),
  remove: (app, n) =>
    withOne(app.rows(), n, async (row) => {
      await openRow(app, row);
      await app.tap('Delete');
      const answers = app.sheet.getByRole('button', { name: /occurrence|task/i });
      await answers.first().waitFor();
      await withOne(answers, n, (answer) => app.press(answer));
      if (n % 2) await app.tap('Undo');
    }),
  later: (app, n) =>
    withOne(
      app.rows().filter({ has: app.page.getByRole('checkbox', { checked: false }) }),
      n,
      async (row) => {
        await row.getByRole('button').first().click({ delay: 900 });
        const choices = app.sheet.getByRole('button', { name: /hour|min|Tomorrow|Skip/ });
        await app.button('Pick a time').waitFor();
        await withOne(choices, n, (choice) => app.press(choice));
        if (await app.sheet.isVisible()) await app.reload();
      },
    ),
  answer: (app, n) =>
    withOne(app.cards, n, (card) => app.tap(n % 2 ? 'Done' : 'Snooze 10 min', card)),
  jump: (app, n) => app.page.clock.fastForward([25, 400, 1500, 4000][n % 4] * 60_000),
  reload: (app) => app.reload(),
  async restore(app, n, files) {
    if (files.length > 0) await app.load(files[n % files.length]);
  },
};

const KINDS = [...Object.keys(ACTIONS), 'add', 'add', 'tick', 'edit', 'edit', 'jump', 'answer'];

test.use({ timezoneId: 'UTC', contextOptions: { reducedMotion: 'reduce' } });

test('a seeded random walk keeps the alarms in step with the tasks', async ({ app, page }) => {
  test.setTimeout(STEPS * 10_000);
  const steps = fc.sample(fc.tuple(fc.constantFrom(...KINDS), fc.nat(999)), {
    seed: SEED,
    numRuns: STEPS,
    unbiased: true,
  });
  const files = [];
  let mostArmed = 0;
  await app.open();
  for (const [kind, n] of steps) {
    await test.step(`${kind} ${n}`, async () => {
      await ACTIONS[kind](app, n, files);
      // Past the Undo, so that no toast lies over a row.
      await page.clock.fastForward(9000);
      await app.openAdvanced();
      files.push(await app.exportText());
      await app.tap('Back');
      await app.tab('today');
      await expect(async () => {
        const now = await page.evaluate(() => Date.now());
        const armed = await app.armed();
        mostArmed = Math.max(mostArmed, armed.length);
        expect(armed).toEqual(alarmsOwed(JSON.parse(files.at(-1)), now));
      }).toPass({ timeout: 5000 });
    });
  }
  expect(mostArmed).toBeGreaterThan(3);
});
