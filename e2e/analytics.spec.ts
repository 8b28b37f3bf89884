import { expect, test } from './support/app';
import { backup, COLOURS, daysAfter, state, task } from './support/backups';

/** Vitamins, daily for 20 days and missed 3 and 10 days ago; and a bill that is never paid. */
async function openAnalytics(app) {
  const doneDaysAgo = Array.from({ length: 20 }, (_, n) => n).filter((n) => n !== 3 && n !== 10);
  await app.open();
  await app.load(
    backup(
      [
        task('Vitamins', daysAfter('2027-01-06T08:00', -19), {
          repeat: 'daily',
          colour: COLOURS.Teal,
        }),
        task('Gas bill', '2027-01-01T09:00', { colour: COLOURS.Red }),
      ],
      doneDaysAgo.map((n) => state('Vitamins', daysAfter('2027-01-06T08:00', -n), 'done')),
    ),
  );
  await app.tab('analytics');
}

const figures = (app) =>
  Promise.all(['done', 'missed', 'rate', 'streak'].map((name) => app.stat(name).textContent()));

test('counts, rate, streak and colours follow the period', async ({ app, page }) => {
  await openAnalytics(app);
  await expect.poll(() => figures(app)).toEqual(['6', '2', '75%', '3']);
  await expect(app.text('Down 11 points on the 7 days before')).toBeVisible();
  await expect(page.getByTestId('colour-tally')).toHaveText([
    'Teal · 1 task6 of 7 done · 86%',
    'Red · 1 task0 of 1 done · 0%',
  ]);
  await app.tap('30 days');
  await expect.poll(() => figures(app)).toEqual(['18', '3', '86%', '3']);
});

test('a bar lists its day, where a late Done mends the figures', async ({ app, page }) => {
  await openAnalytics(app);
  await app.press(page.getByTestId('chart-bar').nth(3));
  await expect(app.text('Sunday, 3 Jan')).toBeVisible();
  await expect(app.rows()).toHaveText([/Vitamins.*Missed/]);
  await app.tick('Vitamins');
  await expect.poll(() => figures(app)).toEqual(['7', '1', '88%', '5']);
});

test('the chart has a list in words, and the most missed task opens its history', async ({
  app,
  page,
}) => {
  await openAnalytics(app);
  await app.tap('30 days');
  await app.tap('Show as a list');
  await app.tap(/Fri 1 Jan.*1 done, 1 missed/);
  await expect(app.rows()).toHaveText([/Vitamins/, /Gas bill/]);
  await app.tap(/Vitamins.*2 missed/);
  await expect(page.getByTestId(/^history-(run|best|rate)$/)).toHaveText(['3', '9', '90%']);
});

test('a period with nothing to count shows a dash, not the empty state', async ({ app }) => {
  await app.open();
  await app.load(
    backup([task('Old', '2026-06-01T09:00')], [state('Old', '2026-06-01T09:00', 'done')]),
  );
  await app.tab('analytics');
  await expect.poll(() => figures(app)).toEqual(['0', '0', '—', '0']);
});

test('a colour’s bar is filled as far as its rate, and the day is broken down', async ({
  app,
  page,
}) => {
  await openAnalytics(app);
  const filled = page.getByTestId('colour-tally').locator('rect:last-child');
  await expect(filled.first()).toHaveAttribute('width', '86%');
  await expect(filled.last()).toHaveAttribute('width', '0%');
  await expect(page.getByTestId('time-chart')).toHaveAccessibleName(
    /Friday morning: 1 done, 1 missed. Saturday morning: 1 done, 0 missed. Sunday morning: 0 done, 1 missed/,
  );
});

test('"+" is on every tab, and a tab that was left shows what changed since', async ({ app }) => {
  await openAnalytics(app);
  await expect(app.stat('done')).toHaveText('6');
  await app.tab('settings');
  await app.add('Stretch at 11am');
  await app.tab('today');
  await app.tick('Stretch');
  await app.tab('analytics');
  await expect(app.stat('done')).toHaveText('7');
  await expect(app.button('Add task')).toBeVisible();
});
