import { App, expect, test } from './support/app';
import { backup, daysAfter, task } from './support/backups';

test('check 11: Undo restores a swiped task and its alarm, also after two deletes', async ({
  app,
}) => {
  await app.open();
  await app.add('Pay rent tomorrow 9am');
  await app.add('Call Jo at 6pm');
  await app.swipe(app.rows('Pay rent'), -200);
  await app.swipe(app.rows('Call Jo'), -200);
  await expect(app.rows()).toHaveCount(0);
  await app.expectArmed([]);
  await app.tap('Undo');
  await expect(app.rows()).toHaveCount(2);
  await app.expectArmed(['2027-01-06T18:00', '2027-01-07T09:00']);
});

test('a deletion is final after 5 s, and leaves no trace in the store', async ({ app, page }) => {
  await app.open();
  await app.add('Secret plan at 6pm');
  await app.edit('Secret plan');
  await app.tap('Delete');
  await app.tap('Delete task');
  await expect(app.button('Undo')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(app.button('Undo')).toBeHidden();
  await expect(app.text('No tasks yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Secret');
});

test('a short swipe neither deletes nor opens the task', async ({ app, page }) => {
  await app.open();
  await app.add('Call Jo at 6pm');
  await app.swipe(app.rows('Call Jo'), -50);
  await page.clock.runFor(500);
  await expect(app.rows('Call Jo')).toBeVisible();
  await expect(app.title).toBeHidden();
  await app.edit('Call Jo');
  await expect(app.title).toHaveValue('Call Jo');
});

test('deleting a repeat asks how far', async ({ app }) => {
  await app.open();
  await app.add('Walk every day at 7pm');
  await app.swipe(app.rows('Walk').first(), -200);
  await app.tap('This occurrence', app.sheet);
  await app.expectArmed(['2027-01-07T19:00', '2027-01-08T19:00']);
  await expect(app.text('Skipped “Walk”')).toBeVisible();
  await app.swipe(app.rows('Tomorrow'), -200);
  await app.tap('All future occurrences', app.sheet);
  await expect(app.rows()).toHaveCount(0);
  await app.expectArmed([]);
});

test('a mistaken tick stays on Today, and unticking brings its alarm back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.add('Dose at 8pm');
  await app.tick('Dose');
  await expect(app.rows('Dose')).toContainText('Done 10:2');
  await app.expectArmed([]);
  await app.jumpTo('2027-01-06T12:00');
  await app.press(page.getByTestId('done-fold'));
  await app.rows('Dose').getByRole('checkbox').press('Space');
  await expect(app.rows('Dose').getByRole('checkbox')).not.toBeChecked();
  await app.expectArmed(['2027-01-06T20:00']);
});

test('Today moves on by itself each minute and at midnight', async ({ app, page }) => {
  await app.open('2027-01-06T23:57');
  await app.add('Bins tomorrow 00:30');
  await expect(app.rows('Bins')).toContainText('in 33 min');
  await page.clock.fastForward(60_000);
  await expect(app.rows('Bins')).toContainText('in 32 min');
  await expect(app.text('Next 7 days')).toBeVisible();
  await app.jumpTo('2027-01-07T00:00');
  await expect(app.text('Thursday, 7 Jan')).toBeVisible();
  await expect(app.text('Next 7 days')).toBeHidden();
});

test('an ignored repeat has one overdue row, whose earlier days can be seen and cleared', async ({
  app,
}) => {
  await app.open();
  await app.load(backup([task('Drops', '2026-12-31T08:00', { repeat: 'daily' })]));
  await expect(app.rows(/overdue|Missed/)).toHaveCount(1);
  await app.tap(/^\+6 earlier/);
  await expect(app.rows(/overdue|Missed/)).toHaveCount(7);
  await expect(app.button('Undo')).toBeHidden();
  await app.tap('Clear', app.rows('Thu 31 Dec'));
  await app.tap(/Clear them/, app.rows('+5 earlier'));
  await expect(app.rows(/overdue|Missed/)).toHaveCount(1);
  await app.tap('Undo');
  await app.tap(/Clear them/, app.rows('+6 earlier'));
  await app.tab('analytics');
  await expect(app.stat('missed')).toHaveText('6');
});

test('a ticked row stays for a moment, and then folds away at the end of its section', async ({
  app,
  page,
}) => {
  await app.open();
  await app.load(backup([task('Dose', '2027-01-06T12:00'), task('Walk', '2027-01-06T19:00')]));
  await app.tick('Dose');
  await expect(app.rows()).toHaveText([/Dose.*Done/, /Walk/]);
  await page.clock.fastForward(3000);
  await expect(app.rows()).toHaveText([/Walk/]);
  await expect(page.getByTestId('done-fold')).toContainText('1 done');
  await app.press(page.getByTestId('done-fold'));
  await expect(app.rows()).toHaveText([/Walk/, /Dose.*Done/]);
});

test('in the next 7 days a routine is one row, after the one-offs', async ({ app }) => {
  await app.open();
  await app.load(
    backup([
      task('Tablets', '2027-01-07T08:00', { repeat: 'daily' }),
      task('Birthday', '2027-01-11T09:00', { notes: 'Card is in\nthe drawer' }),
    ]),
  );
  await expect(app.rows()).toHaveText([
    /Birthday.*Card is in the drawer/,
    /Tablets.*Tomorrow 08:00.*Every day/,
  ]);
});

test('with tasks only in later weeks, Today says so', async ({ app }) => {
  await app.open();
  await app.add('MOT 14 Feb');
  await expect(app.text('Nothing due this week')).toBeVisible();
});

test('a long list is virtualised and scrolls to its end', async ({ app }) => {
  await app.open();
  const tasks = Array.from({ length: 150 }, (_, n) =>
    task(`Errand ${n}.`, daysAfter('2027-01-06T11:00', n / 24)),
  );
  await app.load(backup(tasks));
  await expect(app.rows('Errand 0.')).toBeVisible();
  expect(await app.rows().count()).toBeLessThan(50);
  await app.scrollDownTo('Errand 149.');
  await expect.poll(() => app.rows().count()).toBeLessThan(50);
});

test('check 12: with the network off, tasks are created, edited and completed', async ({
  app,
  context,
}) => {
  await app.open();
  await context.setOffline(true);
  await app.add('Pay rent tomorrow 9am');
  await app.edit('Pay rent');
  await app.title.fill('Pay the rent');
  await app.save();
  await app.tick('Pay the rent');
  await expect(app.rows('Pay the rent').getByRole('checkbox')).toBeChecked();
  await app.tab('analytics');
  await expect(app.stat('done')).toHaveText('1');
  await app.openAdvanced();
  await app.chooseFile(await app.exportText());
  await expect(app.button('Replace all data')).toBeVisible();
});

test('a full store says so, keeps the typed task, and can still be emptied', async ({
  app,
  page,
}) => {
  await app.open();
  await app.add('Old task');
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1;) {
      try {
        localStorage.setItem(`${n++}`, 'x'.repeat(size));
      } catch {
        size = Math.floor(size / 2);
      }
    }
  });
  await app.tap('Add task');
  await app.title.fill('New task at 6pm');
  await app.tap('Save');
  await expect(app.text(/Storage is full/)).toBeVisible();
  await expect(app.title).toHaveValue('New task at 6pm');
  await app.reload();
  await expect(app.rows()).toHaveText([/Old task/]);
  await app.swipe(app.rows('Old task'), -200);
  await expect(app.rows()).toHaveCount(0);
});

test('two tabs see and keep each other’s tasks', async ({ app, context }) => {
  await app.open();
  const other = new App(await context.newPage());
  await other.page.goto('/');
  await app.add('From the first at 6pm');
  await other.add('From the second at 7pm');
  await app.tick('From the second');
  await expect(other.text('1 to do · 1 done')).toBeVisible();
  await app.reload();
  await app.press(app.page.getByTestId('done-fold'));
  await expect(app.rows()).toHaveText([/From the first/, /From the second.*Done/]);
});

test('a damaged record is reported, and the rest opens', async ({ app, page }) => {
  await app.open();
  await app.load(backup([task('sound', '2027-01-06T18:00'), task('hurt', '2027-01-06T19:00')]));
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((each) => each.endsWith('/task/hurt'));
    localStorage[key] = localStorage[key].slice(0, 40);
  });
  await app.reload();
  await expect(app.rows()).toHaveText([/sound/]);
  await app.tap(/1 record could not be read/);
  await expect(app.text(/set aside 1 damaged record/)).toBeVisible();
});

test.describe('a rendering error', () => {
  test.use({ expectedErrors: /Broken for the test/ });
  test('shows a way back and loses nothing', async ({ app, page }) => {
    await app.open();
    await app.add('Pay rent tomorrow 9am');
    await page.evaluate(() => {
      const { toISOString } = Date.prototype;
      window.mend = () => (Date.prototype.toISOString = toISOString);
      Date.prototype.toISOString = () => {
        throw new Error('Broken for the test');
      };
    });
    await app.tab('calendar');
    await expect(app.text('Something went wrong')).toBeVisible();
    await page.evaluate(() => window.mend());
    await app.tap('Back to Today');
    await expect(app.rows('Pay rent')).toBeVisible();
  });
});
