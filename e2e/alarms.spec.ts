import { expect, test } from './support/app';
import { backup, backupV2, task } from './support/backups';

const fullScreen = (app) => () =>
  app.page.getByRole('switch', { name: 'Full-screen alert' }).click();

const showDone = (app) => app.press(app.page.getByTestId('done-fold'));

/** Counts the notes that the page plays and the times that it vibrates. */
async function listen(page) {
  await page.addInitScript(() => {
    window.heard = { notes: 0, buzzes: 0 };
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (at) {
      window.heard.notes += 1;
      start.call(this, at);
    };
    navigator.vibrate = () => (window.heard.buzzes += 1);
  });
  return () => page.evaluate(() => window.heard);
}

test('check 3: a full-screen alert shows on its minute, not before, with sound', async ({
  app,
  page,
}) => {
  const heard = await listen(page);
  await app.open();
  await app.add('Dentist at 10:22am', fullScreen(app));
  await page.clock.pauseAt(new Date('2027-01-06T10:21:59.900Z'));
  await expect(app.alarm).toBeHidden();
  expect((await heard()).notes).toBe(0);
  await page.clock.runFor(100);
  await expect(app.alarm).toContainText(/10:22.*Dentist/);
  expect((await heard()).notes).toBeGreaterThan(0);
  await page.clock.resume();
  await app.tap('Done', app.alarm);
  await showDone(app);
  await expect(app.rows('Dentist')).toContainText('Done 10:22');
});

test('checks 4 and 5: Snooze brings it back 10 min later; Done is kept and counted', async ({
  app,
}) => {
  await app.open();
  await app.add('Pay rent at 11am');
  await app.jumpTo('2027-01-06T11:00');
  await expect(app.cards).toHaveText([/Pay rent.*11:00/]);
  await app.tap('Snooze 10 min', app.cards);
  await expect(app.cards).toHaveCount(0);
  await expect(app.rows('Pay rent')).toContainText('Snoozed until 11:10');
  await app.reload();
  await app.jumpTo('2027-01-06T11:09');
  await expect(app.rows('Pay rent')).toContainText('Snoozed until 11:10');
  await expect(app.cards).toHaveCount(0);
  await app.jumpTo('2027-01-06T11:11');
  await app.tap('Done', app.cards);
  await app.reload();
  await showDone(app);
  await expect(app.rows('Pay rent').getByRole('checkbox')).toBeChecked();
  await expect(app.cards).toHaveCount(0);
  await app.tab('analytics');
  await expect(app.stat('done')).toHaveText('1');
});

test('a Done on a notification shows in Analytics at once', async ({ app }) => {
  await app.open();
  await app.add('Feed cat at 11am');
  await app.tab('analytics');
  await expect(app.text('Complete a task to see stats')).toBeVisible();
  await app.jumpTo('2027-01-06T11:00');
  await app.tap('Done', app.cards);
  await expect(app.stat('rate')).toHaveText('100%');
  await expect(app.stat('streak')).toHaveText('1');
});

test('a notification opens its occurrence; Back leads to Today, and the notification stays', async ({
  app,
}) => {
  await app.open();
  await app.add('Feed cat every day at 11am');
  await app.tab('settings');
  await app.jumpTo('2027-01-06T11:00');
  await app.tap(/Feed cat/, app.cards);
  await expect(app.title).toHaveValue('Feed cat');
  await expect(app.button('Mark as done')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('Overdue').first()).toBeVisible();
  await expect(app.cards).toHaveText([/Feed cat/]);
});

test('alarms due together are answered in turn, over an editor that keeps its text', async ({
  app,
}) => {
  await app.open();
  const tasks = ['A', 'B', 'C'].map((id) =>
    task(`Pill ${id}`, '2027-01-06T11:00', { fullScreen: true }),
  );
  await app.load(backup(tasks));
  await app.tap('Add task');
  await app.title.fill('Half typed');
  await app.jumpTo('2027-01-06T11:00');
  await expect(app.alarm).toContainText(/1 of 3.*Pill A/);
  await app.tap('Done');
  await expect(app.alarm).toContainText(/2 of 3.*Pill B/);
  await app.tap('Snooze 10 min');
  await expect(app.alarm).toContainText(/3 of 3.*Pill C/);
  await app.tap('Open');
  await expect(app.title).toHaveValue('Pill C');
  await app.tap('Back');
  await expect(app.title).toHaveValue('Half typed');
});

test('an unanswered full-screen alert stops ringing and leaves a card that a reload keeps, silently', async ({
  app,
  page,
}) => {
  const heard = await listen(page);
  await app.open();
  await app.add('Tablet at 11am', fullScreen(app));
  await app.jumpTo('2027-01-06T11:00');
  await expect(app.alarm).toBeVisible();
  await app.jumpTo('2027-01-06T11:02');
  await expect(app.alarm).toBeHidden();
  await app.reload();
  await expect(app.cards).toHaveText([/Tablet/]);
  expect((await heard()).notes).toBe(0);
  await app.tap('Dismiss');
  await expect(app.cards).toHaveCount(0);
  await expect(app.rows('Tablet')).toContainText('overdue');
});

test('an alarm that fell due while the page was closed is shown once, late', async ({
  app,
  page,
}) => {
  await app.open();
  await app.add('Bins out at 11am', fullScreen(app));
  await page.goto('about:blank');
  await page.clock.setSystemTime(new Date('2027-01-06T15:00Z'));
  await page.goto('/');
  await expect(app.cards).toHaveText([/Bins out.*11:00/]);
  await expect(app.alarm).toBeHidden();
});

test('an ignored reminder rings again, also after a dismissal and a reload, until Done', async ({
  app,
  page,
}) => {
  const heard = await listen(page);
  await app.open();
  await app.load(backupV2([task('Tablets', '2027-01-06T11:00', { ringAgain: 10 })]));
  await app.jumpTo('2027-01-06T11:00');
  await expect(app.cards).toHaveCount(1);
  await app.jumpTo('2027-01-06T11:10');
  await expect.poll(async () => (await heard()).notes).toBe(6);
  await expect(app.cards).toHaveCount(1);
  await app.tap('Dismiss');
  await app.reload();
  await expect(app.cards).toHaveCount(0);
  await app.jumpTo('2027-01-06T11:20');
  await app.tap('Done', app.cards);
  await app.jumpTo('2027-01-06T11:31');
  await showDone(app);
  await expect(app.rows('Tablets')).toContainText('Done 11:20');
  await expect(app.cards).toHaveCount(0);
  expect((await heard()).notes).toBe(3);
});

test('an early alert offers only Done, and the due ring replaces it', async ({ app }) => {
  await app.open();
  await app.load(backupV2([task('Dentist', '2027-01-06T14:30', { earlyAlerts: [30] })]));
  await app.jumpTo('2027-01-06T14:00');
  await expect(app.cards).toHaveText([/In 30 min: Dentist, 14:30/]);
  await expect(app.button('Done', app.cards)).toBeVisible();
  await expect(app.button(/Snooze/, app.cards)).toHaveCount(0);
  await app.jumpTo('2027-01-06T14:30');
  await app.tap('1 hour', app.cards);
  await expect(app.cards).toHaveCount(0);
  await app.expectArmed(['2027-01-06T15:30']);
});

test('ignored alarms on one minute each get the screen', async ({ app }) => {
  await app.open();
  const pill = (id) => task(`Pill ${id}`, '2027-01-06T11:00', { fullScreen: true });
  await app.load(backup(['A', 'B', 'C'].map(pill)));
  await app.jumpTo('2027-01-06T11:00');
  for (const id of ['A', 'B', 'C']) {
    await expect(app.alarm).toContainText(`Pill ${id}`);
    await app.page.clock.fastForward(75_000);
  }
  await expect(app.cards).toHaveCount(3);
});

test('of two tabs only the last used rings, and the other carries on from it', async ({
  app,
  page,
  context,
}) => {
  const heard = await listen(page);
  await app.open();
  await app.add('Feed cat at 11am');
  await app.add('Lunch at noon');
  const other = new app.constructor(await context.newPage());
  const heardByOther = await listen(other.page);
  await other.page.goto('/');
  await expect(other.rows('Feed cat')).toBeVisible();

  await app.jumpTo('2027-01-06T11:00');
  await expect(other.cards).toHaveCount(1);
  await expect(app.rows('Feed cat')).toContainText('Due now');
  await expect(app.cards).toHaveCount(0);

  await app.tab('calendar');
  await expect(app.cards).toHaveText([/Feed cat/]);
  await expect(other.cards).toHaveCount(0);
  expect([(await heard()).notes, (await heardByOther()).notes]).toEqual([0, 3]);

  await page.close();
  await other.jumpTo('2027-01-06T12:00');
  await expect(other.cards).toHaveCount(2);
  expect((await heardByOther()).notes).toBe(6);
});

test('past 20 notifications, one line stands for the rest', async ({ app }) => {
  await app.open();
  await app.load(backup(Array.from({ length: 60 }, (_, n) => task(`T${n}`, '2027-01-06T11:00'))));
  await expect.poll(async () => (await app.armed()).length).toBe(50);
  await app.jumpTo('2027-01-06T11:00');
  await expect(app.cards).toHaveCount(20);
  await expect(app.text('40 more reminders on Today')).toBeAttached();
});

test('a hidden tab also raises a system notification, with the notes', async ({ app, page }) => {
  await app.open();
  await app.load(backup([task('Feed cat', '2027-01-06T11:00', { notes: 'Half a tin' })]));
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.raised.push(`${title} ${options.body}`);
      }
    };
  });
  await app.jumpTo('2027-01-06T11:00');
  await expect
    .poll(() => page.evaluate(() => window.raised))
    .toEqual(['Feed cat 11:00\nHalf a tin']);
});

test('sound, vibration and snooze settings apply to alarms already armed', async ({
  app,
  page,
}) => {
  const heard = await listen(page);
  await app.open();
  await app.add('First at 11am');
  await app.add('Second at noon');
  await app.tab('settings');
  await app.tap('30 min');
  await app.tap('Advanced settings');
  await page.getByRole('switch', { name: 'Alarm sound' }).click();
  await app.jumpTo('2027-01-06T11:00');
  await app.tap('Snooze 30 min', app.cards);
  expect(await heard()).toEqual({ notes: 0, buzzes: 1 });
  await app.expectArmed(['2027-01-06T11:30', '2027-01-06T12:00']);
  await page.getByRole('switch', { name: 'Alarm sound' }).click();
  await page.getByRole('switch', { name: 'Vibration' }).click();
  await app.jumpTo('2027-01-06T11:31');
  await expect(app.cards).toHaveCount(1);
  expect(await heard()).toEqual({ notes: 3, buzzes: 1 });
});

test('Alarm health names the next alarm, reschedules, and rings a test', async ({ app, page }) => {
  await app.open();
  await app.add('Walk every day at 7pm');
  await app.openAdvanced();
  await expect(app.text(/^Walk, today at 19:00/)).toBeVisible();
  await app.tap('Reschedule all alarms');
  await expect(app.text('2 alarms armed')).toBeVisible();
  await app.tap('Send a test alarm');
  await expect(app.text(/rings in 10 seconds/)).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(app.alarm).toContainText('Test alarm');
  await app.tap('Done');
  await expect(app.button('Export')).toBeVisible();
});

test('check 9: refused at the first save, the task is kept and the banner shows until allowed', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.answer = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => window.answer });
    Notification.requestPermission = async () => (window.answer = 'denied');
  });
  await app.open();
  await expect(app.button(/Alarms are off/)).toBeHidden();
  await app.add('Pay rent tomorrow 9am');
  await expect(app.rows('Pay rent')).toBeVisible();
  await expect(app.text(/cannot ring until you allow/)).toBeVisible();
  await app.expectArmed([]);
  await app.tap(/Alarms are off/);
  await expect(app.sheet).toContainText('Allow notifications');
  await page.evaluate(() => {
    window.answer = 'granted';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.expectArmed(['2027-01-07T09:00']);
  await app.tap('Close');
  await expect(app.button(/Alarms are off/)).toBeHidden();
});

test('after a change of zone, an alarm keeps its wall-clock time', async ({
  app,
  browser,
  context,
}) => {
  await app.open();
  await app.add('Call home every day at 8pm');
  await app.expectArmed(['2027-01-06T20:00', '2027-01-07T20:00']);
  const storageState = await context.storageState();
  const abroad = await browser.newContext({ storageState, timezoneId: 'America/New_York' });
  const traveller = new app.constructor(await abroad.newPage());
  await traveller.open('2027-01-06T18:00');
  await traveller.expectArmed(['2027-01-07T01:00', '2027-01-08T01:00']);
  await abroad.close();
});
