import { expect, test } from './support/app';
import { threeMonths } from './support/threeMonths';

const field = (app) => app.page.getByRole('textbox', { name: 'Search' });
const results = (app) => app.page.getByTestId('search-result');
const outcome = (app, date) => app.page.getByTestId(`outcome-${date}`);
const record = (app) => app.page.getByTestId(/^history-(run|best|rate)$/);

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.load(threeMonths());
});

async function openHistory(app, word) {
  await app.tap('Search');
  await field(app).fill(word);
  await app.press(results(app).first());
}

test('the last Done of three months ago is found in two taps and a word', async ({ app, page }) => {
  await app.tap('Search');
  await expect(field(app)).toBeFocused();
  await page.keyboard.type('filter');
  await expect(results(app)).toHaveText([/Change the water filter.*Done Wed 7 Oct 2026/]);
  await app.press(results(app));
  await expect(page.getByTestId('history-last-done')).toHaveText(
    /Last done Wed 7 Oct 2026.*91 days ago, at 18:00/,
  );
});

test('Search lists every task once, and finds notes, renames and accents', async ({
  app,
  page,
}) => {
  await app.tab('calendar');
  await app.tap('Search');
  const tabs = page.getByRole('group', { name: 'Show' }).getByRole('button');
  await expect(tabs).toHaveText(['All 20', 'Upcoming 7', 'Repeating 9', 'Finished 4']);
  await expect(results(app)).toHaveCount(20);
  await app.tap(/^Finished/);
  await expect(results(app)).toHaveText([/boots/, /cards/, /Flu jab/, /filter/]);

  await field(app).fill('CAFE zoe');
  await app.tap('Show all');
  await expect(results(app)).toHaveText([/Café with Zoë.*Sat 16 Jan 11:00/]);
  await field(app).fill('referral');
  await expect(results(app)).toHaveText([/Dentist.*Bring the referral letter/]);
  await field(app).fill('gala');
  await expect(results(app)).toHaveText([
    /Swimming.*Next Mon 11 Jan 07:00\s+Last done Mon 4 Jan.*“Club gala” on 18 Jan/,
  ]);
  await app.tap('Clear text');
  await expect(tabs.first()).toHaveText('All 20');
});

test('four Monday swims are 4 in a row, and a corrected day joins the runs', async ({ app }) => {
  await openHistory(app, 'swim');
  await expect(record(app)).toHaveText(['4', '9', '93%']);
  await app.tap('Previous month');
  await expect(outcome(app, '2026-12-07')).toHaveAccessibleName('Monday 7 December, missed');
  await app.press(outcome(app, '2026-12-07'));
  await app.press(app.rows('Missed').filter({ visible: true }).getByRole('checkbox'));
  await expect(outcome(app, '2026-12-07')).toHaveAccessibleName('Monday 7 December, done');
  await expect(record(app)).toHaveText(['14', '14', '100%']);
  await expect(app.page.getByTestId('history-last-done')).toContainText('Mon 4 Jan');
});

test('each time of a day is corrected by itself, and a skip can be brought back', async ({
  app,
}) => {
  const rows = app.rows().filter({ visible: true });
  await openHistory(app, 'vitamins');
  await app.tap('Previous month');
  await expect(outcome(app, '2026-12-31')).toHaveAccessibleName(/1 done, 1 missed/);
  await expect(rows).toHaveText([/08:00.*Done/, /20:30.*Missed/]);
  await app.press(rows.first().getByRole('checkbox'));
  await expect(outcome(app, '2026-12-31')).toHaveAccessibleName(/, 2 missed/);

  await app.tap('Back');
  await field(app).fill('school run');
  await app.press(results(app).first());
  await app.press(outcome(app, '2027-01-01'));
  await app.tap(/Skipped, 08:15/);
  await app.press(rows.getByRole('checkbox'));
  await expect(outcome(app, '2027-01-01')).toHaveAccessibleName('Friday 1 January, done');
});

test('a named colour runs through every screen and a backup', async ({ app, page }) => {
  async function expectTheNameEverywhere() {
    await app.tab('today');
    await expect(app.rows('Dentist').getByRole('button').first()).toHaveAccessibleName(/Sport/);
    await app.tab('calendar');
    await app.tap('Filter by colour');
    await app.tap('Sport');
    await expect(app.text('Showing only Sport')).toBeVisible();
    await app.tap('Clear filter');
    await app.tap('Search');
    await field(app).fill('sport');
    await expect(results(app)).toHaveText([/Dentist.*Sport/, /Swimming.*Sport/]);
    await app.press(results(app).last());
    await expect(app.text(/Every Monday · Sport/)).toBeVisible();
    await app.tap('Back');
    await field(app).waitFor();
    await app.tap('Back');
    await app.tab('analytics');
    await expect(page.getByTestId('colour-tally').filter({ hasText: 'Sport' })).toContainText(
      '1 of 1 done',
    );
    await app.tab('settings');
    await app.tap(/Default colour/);
    await expect(app.button('Sport', app.sheet)).toBeVisible();
    await page.keyboard.press('Escape');
    await app.sheet.waitFor({ state: 'detached' });
  }

  await app.tab('settings');
  await app.tap(/Colour names/);
  await app.field('Name for Blue').pressSequentially('school');
  await expect(app.text('The orange swatch has that name')).toBeVisible();
  await app.field('Name for Blue').fill('Sport');
  await app.tap('Back');
  await expectTheNameEverywhere();

  await app.openAdvanced();
  const file = await app.exportText();
  await page.evaluate(() => localStorage.clear());
  await app.reload();
  await app.load(file);
  await expectTheNameEverywhere();

  await app.tab('today');
  await app.add('Yoga 6pm #sport');
  await expect(app.rows('Yoga').getByRole('button').first()).toHaveAccessibleName(/^Yoga, .*Sport/);
});
