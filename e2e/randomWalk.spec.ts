import fc from 'fast-check';

import { expect, test } from './support/app';
import { daysAfter } from './support/backups';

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
];

/** The spec's rule, from the stored backup alone: each task's next 2, and every snooze. */
function alarmsOwed({ tasks, occurrenceStates }, now) {
  const owed = tasks.flatMap((task) => {
    const states = occurrenceStates.filter(({ taskId }) => taskId === task.id);
    const times = new Set(
      states.filter((each) => each.overrideAt).map((each) => each.occurrenceAt),
    );
    const { frequency = 'none', on, end } = task.recurrence ?? {};
    for (let days = 0; days < (frequency === 'none' ? 1 : 400) && end?.count !== 0; days++) {
      const time = daysAfter(task.startAt, days);
      const date = new Date(`${time}Z`).getUTCDate();
      const endsMonth = daysAfter(time, 1).slice(8, 10) === '01';
      const occurs = {
        none: true,
        daily: true,
        weekly: days % 7 === 0,
        monthly: date === on?.date || (endsMonth && date < on?.date),
      }[frequency];
      if (occurs && time.slice(0, 10) <= (end?.until ?? '9999')) times.add(time);
    }
    const open = [...times]
      .map((time) => ({ time, state: states.find((each) => each.occurrenceAt === time) }))
      .filter(({ state }) => !['done', 'skipped'].includes(state?.status));
    const snoozes = open.map(({ state }) => state?.snoozedUntil).filter((at) => at > now);
    const next = open
      .filter(({ state }) => !state?.snoozedUntil)
      .map(({ time, state }) => `${state?.overrideAt ?? time}:00.000Z`)
      .filter((at) => at > now);
    return [...snoozes, ...next.sort().slice(0, 2)];
  });
  return owed
    .map((at) => at.slice(0, 16))
    .sort()
    .slice(0, 50);
}

/** Acts on one of the elements on show, if there is any. */
async function withOne(locator, n, act) {
  const count = Math.min(await locator.count(), 5);
  if (count > 0) await act(locator.nth(n % count));
}

const openRow = (row) => row.getByRole('button').first().click();

const ACTIONS = {
  add: (app, n) => app.add(`Task ${'ABCDEFGH'[n % 8]} ${PHRASES[n % PHRASES.length]}`),
  tick: (app, n) => withOne(app.rows(), n, (row) => row.getByRole('checkbox').click()),
  edit: (app, n) =>
    withOne(app.rows(), n, async (row) => {
      await openRow(row);
      await app.title.fill(`Edited ${n}`);
      if (n % 2 && (await app.button('All future occurrences').count())) {
        await app.tap('All future occurrences');
      }
      if (n % 3) await app.tap('Tomorrow');
      if (n % 5) await app.tap(['09:00', '12:00', '18:00', '20:00'][n % 4]);
      await app.tap('Save');
      // A refusal, such as an end date before the start, is a fair outcome too.
      await expect(app.text(/^Saved|must be|Choose a later/).first()).toBeVisible();
      if (await app.title.isVisible()) await app.reload();
    }),
  remove: (app, n) =>
    withOne(app.rows(), n, async (row) => {
      await openRow(row);
      await app.tap('Delete');
      const answers = app.sheet.getByRole('button', { name: /occurrence|task/i });
      await answers.first().waitFor();
      await withOne(answers, n, (answer) => answer.click());
      if (n % 2) await app.tap('Undo');
    }),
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
        const now = await page.evaluate(() => new Date().toISOString());
        const armed = await app.armed();
        mostArmed = Math.max(mostArmed, armed.length);
        expect(armed).toEqual(alarmsOwed(JSON.parse(files.at(-1)), now));
      }).toPass({ timeout: 5000 });
    });
  }
  expect(mostArmed).toBeGreaterThan(3);
});
