import { expect, test } from './support/app';
import { backup, state, task } from './support/backups';
import { doubleTapEverything } from './support/doubleTaps';

const TASKS = [
  task('Boots', '2027-01-03T14:00'),
  task('Parcel', '2027-01-06T07:00'),
  task('Drops', '2027-01-02T08:00', { repeat: 'daily' }),
  task('Swim', '2027-01-06T09:00'),
  ...['A', 'B', 'C'].map((name) => task(`Card ${name}`, '2027-01-06T11:00')),
  ...['A', 'B', 'C'].map((name) => task(`Pill ${name}`, '2027-01-06T12:00', { fullScreen: true })),
];

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.load(backup(TASKS, [state('Swim', '2027-01-06T09:00', 'done')]));
});

const SCREENS = {
  Today: async () => {},
  'an Undo toast': (app) => app.tap('Clear', app.rows('Boots')),
  Later: (app) => app.swipe(app.rows('Parcel'), 200),
  'the delete sheet': (app) => app.swipe(app.rows('+4 earlier'), -200),
  'a new task': async (app) => {
    await app.tap('Add task');
    await app.title.fill('Call Jo at 6pm');
  },
  'a repeat’s editor': (app) => app.edit('Drops'),
  Calendar: (app) => app.tab('calendar'),
  Analytics: (app) => app.tab('analytics'),
  Search: (app) => app.tap('Search'),
  'a task’s history': async (app) => {
    await app.edit('Drops');
    await app.tap('History');
  },
  Settings: (app) => app.tab('settings'),
  'Advanced settings': (app) => app.openAdvanced(),
  'notification cards': async (app) => {
    await app.jumpTo('2027-01-06T11:00');
    await app.cards.first().waitFor();
  },
  'the Alarm screen': async (app) => {
    await app.jumpTo('2027-01-06T12:00');
    await app.alarm.waitFor();
  },
};

/** What a screen shares with another is tried on one of them. */
const SHARED = {
  'an Undo toast': /^(?!: Undo)/,
  'notification cards': /^(?!: (Card|Dismiss|Snooze|# hour|Later|Done))/,
  'a repeat’s editor': /^(Later|Delete|Custom repeat|Colour|Early alerts|Ring again)[^:]*: /,
};

for (const [name, reach] of Object.entries(SCREENS)) {
  test(`on ${name}, no double tap changes a second record`, async ({ app }) => {
    test.setTimeout(400_000);
    const isWanted = (key) => !SHARED[name]?.test(key) && (name === 'Today' || !/tab-/.test(key));
    const { tried, faults } = await doubleTapEverything(app, () => reach(app), isWanted);
    expect(tried.length).toBeGreaterThan(0);
    expect(faults).toEqual([]);
  });
}

test('quick ticks down the overdue rows all count, and offer Undo', async ({ app, page }) => {
  const boxes = await app.rows().getByRole('checkbox').all();
  const places = await Promise.all(boxes.slice(0, 3).map((box) => box.boundingBox()));
  for (const { x, y } of places) await page.mouse.click(x + 24, y + 24);
  await expect(app.text('Ticked off 3 reminders')).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  /** Stops the clock, so that a busy machine cannot stretch the time between two taps. */
  const stopClock = async (page) =>
    page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

  test('a second tap near the first does not answer the next alarm', async ({ app, page }) => {
    await app.jumpTo('2027-01-06T12:00');
    const { x, y } = await app.button('Done', app.alarm).boundingBox();
    await stopClock(page);
    await page.touchscreen.tap(x + 100, y + 20);
    await expect(app.alarm).toContainText('2 of 3');
    await page.clock.runFor(150);
    await page.touchscreen.tap(x + 112, y + 30);
    await page.clock.runFor(400);
    await expect(app.alarm).toContainText('2 of 3');
    await page.touchscreen.tap(x + 112, y + 30);
    await expect(app.alarm).toContainText('3 of 3');
  });

  test('an alarm ignores a typing thumb, but not the keyboard', async ({ app, page }) => {
    await app.jumpTo('2027-01-06T11:30');
    await app.tap('Add task');
    await page.clock.pauseAt(new Date('2027-01-06T11:59:59.800Z'));
    await app.title.fill('Half a thou');
    await page.clock.runFor(300);
    await app.button('Done', app.alarm).tap();
    await page.clock.runFor(100);
    await expect(app.alarm).toContainText('1 of 3');
    await app.button('Done', app.alarm).press('Enter');
    await expect(app.alarm).toContainText('2 of 3');
  });
});
