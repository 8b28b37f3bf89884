import { expect, test } from './support/app';
import { backup, daysAfter, task } from './support/backups';

async function openWith(app, ...tasks) {
  await app.open();
  await app.load(backup(tasks));
}

test('a swipe right and a tap move an overdue task to tomorrow, and Undo brings it back', async ({
  app,
}) => {
  await openWith(app, task('Call Jo', '2027-01-06T09:00'));
  await app.swipe(app.rows('Call Jo'), 200);
  await app.tap('Tomorrow', app.sheet);
  await expect(app.text('Moved “Call Jo” to tomorrow 09:00')).toBeVisible();
  await expect(app.button('Clear overdue')).toBeHidden();
  await app.expectArmed(['2027-01-07T09:00']);
  await app.tap('Undo');
  await expect(app.rows('Call Jo')).toContainText('overdue');
  await app.expectArmed([]);
});

test('a long press and a tap snooze for an hour', async ({ app }) => {
  await openWith(app, task('Call Jo', '2027-01-06T09:00'));
  await app.rows('Call Jo').getByRole('button').click({ delay: 900 });
  await app.tap('1 hour', app.sheet);
  await expect(app.rows('Call Jo')).toContainText('Snoozed until 11:20');
  await expect(app.title).toBeHidden();
});

test('a picked time cannot be in the past', async ({ app }) => {
  await openWith(app, task('Call Jo', '2027-01-06T09:00'));
  await app.swipe(app.rows('Call Jo'), 200);
  await app.tap('Pick a time');
  await app.field('New time').fill('08:00');
  await expect(app.button(/^Move to/)).toBeDisabled();
  await app.field('New date').fill('2027-01-09');
  await app.tap('Move to Sat 9 Jan 08:00');
  await app.expectArmed(['2027-01-09T08:00']);
});

test('a card postpones by an hour in one tap, and by a day in two', async ({ app }) => {
  await openWith(app, task('Pay rent', '2027-01-06T11:00'));
  await app.jumpTo('2027-01-06T11:00');
  await app.tap('1 hour', app.cards);
  await app.expectArmed(['2027-01-06T12:00']);
  await app.jumpTo('2027-01-06T12:01');
  await app.tap('Later', app.cards);
  await app.tap('Tomorrow', app.sheet);
  await expect(app.cards).toHaveCount(0);
  await app.expectArmed(['2027-01-07T11:00']);
});

test('a small Alarm screen shows notes and every button, and postpones in two taps', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const fields = { id: 'long', fullScreen: true, notes: 'Bring the letter. '.repeat(50) };
  await openWith(app, task('Wide words '.repeat(9).trim(), '2027-01-06T11:00', fields));
  await app.jumpTo('2027-01-06T11:00');
  await expect(app.alarm).toContainText('Bring the letter.');
  for (const name of ['Done', 'Snooze 10 min', 'Later', 'Open']) {
    await expect(app.button(name, app.alarm)).toBeInViewport({ ratio: 1 });
  }
  await app.tap('Later', app.alarm);
  await app.tap('1 hour', app.sheet);
  await expect(app.alarm).toBeHidden();
  await expect(app.button('Undo')).toBeVisible();
  await expect.poll(app.armed).toContain('2027-01-06T12:00');
});

test('11 overdue rows are cleared or moved in two taps, with one Undo', async ({ app }) => {
  const days = Array.from({ length: 11 }, (_, n) => daysAfter('2027-01-04T09:00', -n / 4));
  await openWith(app, ...days.map((at, n) => task(`Errand ${n}`, at)));
  await app.tap('Clear overdue');
  await app.tap('Clear all');
  await expect(app.rows()).toHaveCount(0);
  await app.tap('Undo');
  await app.tap('Clear overdue');
  await app.tap('Move 11 one-offs to tomorrow');
  await expect.poll(async () => (await app.armed()).length).toBe(11);
  await app.tap('Undo');
  await app.tap('Clear overdue');
  await app.tap('Clear all');
  await app.tab('analytics');
  await expect(app.stat('missed')).toHaveText('11');
});

test('a notification shows the editor that is already open on its task', async ({ app }) => {
  await openWith(app, task('Pay rent', '2027-01-06T11:00'));
  await app.edit('Pay rent');
  await app.title.fill('Pay the landlord');
  await app.jumpTo('2027-01-06T11:00');
  await app.tap(/Pay rent/, app.cards);
  await expect(app.title).toHaveValue('Pay the landlord');
  await app.save();
  await expect(app.rows('Pay the landlord')).toBeVisible();
});

test('a sheet takes the focus, and closes at a tap outside it', async ({ app, page }) => {
  await openWith(app, task('Call Jo', '2027-01-06T09:00'));
  await app.tap('Clear overdue');
  await app.button('Cancel').click({ trial: true });
  await expect(app.sheet.locator(':focus')).not.toHaveAttribute('aria-hidden');
  await app.pause();
  await page.mouse.click(100, 60);
  await expect(app.sheet).toBeHidden();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a swipe right opens Later', async ({ app, page, context }) => {
    await openWith(app, task('Call Jo', '2027-01-06T09:00'));
    const y = (await app.rows('Call Jo').boundingBox()).y + 30;
    const session = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: 60, y });
    for (let x = 90; x <= 270; x += 30) await touch('touchMove', { x, y });
    await touch('touchEnd');
    await expect(app.button('Tomorrow', app.sheet)).toBeVisible();
  });
});
