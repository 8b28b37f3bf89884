import { readFile } from 'node:fs/promises';

import { expect, test } from './support/app';
import { backup, daysAfter, state, task } from './support/backups';
import { threeMonths } from './support/threeMonths';
import { CALENDAR } from './support/transferTour';

const CHARCOAL = 'rgb(48, 51, 52)';
const WHITE = 'rgb(255, 255, 255)';

/** The colour that is painted at the screen's left edge. */
const ground = (page) =>
  page.evaluate(() =>
    document
      .elementsFromPoint(2, 400)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((colour) => colour !== 'rgba(0, 0, 0, 0)'),
  );

test('check 10: dark applies to every screen at once, and survives a restart without a flash', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('settings');
  expect(await ground(page)).toBe(WHITE);
  await app.tap('Dark');
  for (const tab of ['settings', 'analytics', 'calendar', 'today']) {
    await app.tab(tab);
    expect(await ground(page)).toBe(CHARCOAL);
  }
  await app.tap('Add task');
  expect(await ground(page)).toBe(CHARCOAL);
  await app.reload();
  expect(await ground(page)).toBe(CHARCOAL);

  await page.route('**/*.js', (route) => route.fulfill({ body: '' }));
  await page.reload();
  expect(await ground(page)).toBe(CHARCOAL);
});

test('System follows the device, until the switch on Today chooses', async ({ app, page }) => {
  await app.open();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => ground(page)).toBe(CHARCOAL);
  await page.getByRole('switch', { name: 'Dark theme' }).click();
  expect(await ground(page)).toBe(WHITE);
});

test('the default colour, full-screen default and first day change what they name', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('settings');
  await app.tap('Sunday');
  await app.tap(/Default colour/);
  await app.tap('Teal');
  await app.tap('Advanced settings');
  await page.getByRole('switch', { name: 'Full-screen alerts by default' }).click();
  await app.reload();
  await app.tab('calendar');
  await expect(page.getByTestId(/^day-\d/).first()).toHaveAccessibleName(/^Sunday 27 December/);
  await app.tap('Add task');
  await expect(app.button('Colour Teal')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Full-screen alert' })).toBeChecked();
});

async function everyScreen(app) {
  const seen = [];
  for (const tab of ['today', 'calendar', 'analytics']) {
    await app.tab(tab);
    seen.push((await app.rows().allTextContents()).slice(0, 6));
    const figures = app.page.getByTestId(/^(day-\d|stat-|colour-tally)/);
    seen.push(await figures.filter({ visible: true }).allTextContents());
  }
  return [seen, await app.armed()];
}

test('export, delete all, import: every screen and alarm is as it was', async ({ app, page }) => {
  await app.open();
  await app.load(threeMonths());
  await app.jumpTo('2027-01-06T10:30');
  const before = await everyScreen(app);
  await app.openAdvanced();
  const file = await app.exportText();

  await app.tap('Delete all data');
  await expect(app.button('Delete everything')).toBeDisabled();
  await app.sheet.getByRole('textbox').fill('DELETE');
  await app.tap('Delete everything');
  await expect(app.text('All data deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Vitamins|alarm\//);

  await app.chooseFile(`\uFEFF${file.replaceAll('\n', '\r\n')}`);
  await expect(app.sheet).toContainText('has 20 tasks. There are none on this device');
  await app.tap('Replace all data');
  await expect(app.text('Imported 20 tasks')).toBeVisible();
  await expect(app.cards).toHaveCount(0);
  await app.tap('Back');
  await page.clock.setSystemTime(new Date('2027-01-06T10:30Z'));
  await app.reload();
  await expect.poll(() => everyScreen(app)).toEqual(before);
});

test('a bad file is refused with its cause, and nothing changes', async ({ app }) => {
  await app.open();
  await app.add('Keep me');
  await app.openAdvanced();
  const good = backup([task('New', '2027-01-07T09:00')]);
  for (const [file, cause] of [
    [{ ...good, format: 'other' }, /This is not a backup or a calendar file/],
    [{ ...good, version: 3 }, /newer version/],
    [JSON.stringify(good).slice(0, 200), /This backup is incomplete.*cut short/],
    [backup([task('New', '2027-02-30T09:00')]), /Task 1.*startAt/],
  ]) {
    await app.chooseFile(file);
    await expect(app.sheet).toContainText(cause);
    await app.tap('Close');
  }
  await app.chooseFile(good);
  await app.tap('Cancel');
  await app.reload();
  await expect(app.rows()).toHaveText([/Keep me/]);
});

/** Leaves no room in the browser's storage. */
const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22, text = ''; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', text + 'x'.repeat(size));
        text += 'x'.repeat(size);
      } catch {
        // A smaller piece may still fit.
      }
    }
  });

test('an export says when it was made, also when storage is full', async ({ app, page }) => {
  await app.open();
  await app.add('Keep me');
  await app.openAdvanced();
  await expect(app.text('Not exported yet')).toBeVisible();
  await app.exportText();
  await app.reload();
  await app.openAdvanced();
  await expect(app.text(/^Last export: today at 10:2\d/)).toBeVisible();

  await app.jumpTo('2027-01-06T10:45');
  await fillStorage(page);
  expect(await app.exportText()).toContain('Keep me');
  await expect(app.text(/^Last export: today at 10:4\d/)).toBeVisible();
});

test('a full browser restores its own export', async ({ app, page }) => {
  await app.open();
  const days = Array.from({ length: 4000 }, (_, day) => daysAfter('2016-01-01T09:00', day));
  const states = days.map((time) => state('Pills', time, 'done'));
  await app.load(backup([task('Pills', days[0], { repeat: 'daily' })], states));
  await app.openAdvanced();
  const file = await app.exportText();
  await fillStorage(page);
  await app.chooseFile(file);
  await app.tap('Replace all data');
  await expect(app.text('Imported 1 task')).toBeVisible();
  await app.reload();
  await app.openAdvanced();
  expect(JSON.parse(await app.exportText()).history).toEqual(JSON.parse(file).history);
});

test('a calendar file is previewed, added once, and exported again', async ({ app, page }) => {
  await app.open();
  await app.add('Keep me');
  await app.openAdvanced();
  await app.chooseFile(CALENDAR);
  await expect(app.sheet).toContainText('1 finished item');
  await expect(app.sheet).toContainText(/Tick tock.*more than 24 times a day/);
  await app.tap('Add tasks');
  await expect(app.text(/^Added \d+ tasks/)).toBeVisible();

  const download = page.waitForEvent('download');
  await app.tap('Export calendar');
  expect((await download).suggestedFilename()).toBe('planner-2027-01-06.ics');
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toContain('SUMMARY:Keep me');
  for (const file of [CALENDAR, exported]) {
    await app.chooseFile(file);
    await expect(app.sheet).toContainText('Nothing to add');
    await app.tap('Close');
  }
  await app.reload();
  await expect(app.rows()).toHaveText([/Keep me/, /Dentist.*14:30|14:30.*Dentist/]);
});
