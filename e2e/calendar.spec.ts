import { expect, test } from './support/app';
import { backup, backupV2, COLOURS, daysAfter, state, task } from './support/backups';

const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((part) => parseInt(part, 16))
    .join(', ')})`;

const dotsOn = (app, date) =>
  app
    .day(date)
    .getByTestId('dot')
    .evaluateAll((dots) =>
      dots
        .map(getComputedStyle)
        .map((dot) => dot.backgroundColor + (dot.opacity < 1 ? ' dim' : '')),
    );

const THREE = [
  task('Supper', '2027-01-14T19:00', { colour: COLOURS.Red }),
  task('Swim', '2027-01-14T07:00', { colour: COLOURS.Blue }),
  task('Lunch', '2027-01-14T12:00', { colour: COLOURS.Green }),
];

async function openCalendar(app, ...contents) {
  await app.open();
  await app.load(backup(...contents));
  await app.tab('calendar');
}

test('check 6: a monthly task from 31 January has a dot on the last day of February', async ({
  app,
}) => {
  await openCalendar(app, [task('Rent', '2027-01-31T09:00', { repeat: 'monthly' })]);
  await app.tap('Next month');
  await expect.poll(() => dotsOn(app, '2027-02-28')).toEqual([rgb(COLOURS.Indigo)]);
  expect(await dotsOn(app, '2027-02-27')).toEqual([]);
  await app.tap('Next month');
  await expect.poll(() => dotsOn(app, '2027-03-31')).toHaveLength(1);
  expect(await dotsOn(app, '2027-03-28')).toEqual([]);
});

test('check 7: a day with 3 tasks lists them in time order, in their colours', async ({
  app,
  page,
}) => {
  await openCalendar(app, THREE);
  await app.day('2027-01-14').click();
  const rows = page.getByTestId('day-list').getByTestId('occurrence-row');
  await expect(rows).toHaveText([/Swim/, /Lunch/, /Supper/]);
  expect(await dotsOn(app, '2027-01-14')).toEqual(
    [COLOURS.Blue, COLOURS.Green, COLOURS.Red].map(rgb),
  );
  const tints = await rows
    .getByTestId('dot')
    .evaluateAll((dots) => dots.map((dot) => getComputedStyle(dot).backgroundColor));
  expect(tints).toEqual(['#0071A0', '#037B00', '#CF1518'].map(rgb));
  await app.edit('Lunch');
  await expect(app.title).toHaveValue('Lunch');
});

test('a day speaks its count; open comes before done, skipped is hidden, moved on its new day', async ({
  app,
}) => {
  await openCalendar(
    app,
    [...THREE, task('Choir', '2027-01-12T20:00', { repeat: 'weekly' })],
    [
      state('Swim', '2027-01-14T07:00', 'done'),
      state('Choir', '2027-01-12T20:00', 'pending', { overrideAt: '2027-01-14T21:00' }),
      state('Choir', '2027-01-19T20:00', 'skipped'),
    ],
  );
  await expect(app.day('2027-01-14')).toHaveAccessibleName('Thursday 14 January, 4 tasks, 1 done');
  await expect(app.day('2027-01-14')).toContainText('+1');
  expect(await dotsOn(app, '2027-01-14')).toEqual(
    [COLOURS.Green, COLOURS.Red, COLOURS.Indigo].map(rgb),
  );
  await expect(app.day('2027-01-12')).toHaveAccessibleName(/no tasks/);
  await expect(app.day('2027-01-19')).toHaveAccessibleName(/no tasks/);
  await expect(app.day('2027-01-26')).toHaveAccessibleName(/1 task$/);
});

test('the day list ticks and deletes, and the grid follows', async ({ app }) => {
  await openCalendar(app, THREE);
  await app.day('2027-01-14').click();
  await app.tick('Swim');
  await app.swipe(app.rows('Lunch'), -200);
  await expect(app.day('2027-01-14')).toHaveAccessibleName(/2 tasks, 1 done/);
  expect(await dotsOn(app, '2027-01-14')).toEqual([`${rgb(COLOURS.Blue)} dim`, rgb(COLOURS.Red)]);
});

test('the grid follows the finger and turns the page; Today comes back', async ({ app, page }) => {
  await openCalendar(app, THREE);
  const resting = await app.day('2027-01-14').boundingBox();
  await page.mouse.move(300, resting.y + 10);
  await page.mouse.down();
  await page.mouse.move(150, resting.y + 10, { steps: 10 });
  await expect
    .poll(async () => (await app.day('2027-01-14').boundingBox()).x)
    .toBeLessThan(resting.x - 100);
  await expect(app.day('2027-02-15')).toBeInViewport();
  await page.mouse.up();
  await expect(app.text('February 2027')).toBeVisible();
  await expect(app.text('Saturday, 6 Feb')).toBeVisible();
  await app.button('Today').first().click();
  await expect(app.day('2027-01-06')).toHaveAttribute('aria-pressed', 'true');
  await app.swipe(app.day('2027-01-14'), 200);
  await expect(app.text('December 2026')).toBeVisible();
});

test('Week keeps the selected day, and the heading jumps to a month and year', async ({
  app,
  page,
}) => {
  await openCalendar(app, THREE);
  await app.day('2027-01-14').click();
  await app.tap('Week');
  await expect(page.getByTestId(/^day-\d/)).toHaveCount(7);
  await expect(app.rows()).toHaveCount(3);
  await app.tap('Next week');
  await app.tap('Month');
  await expect(app.day('2027-01-21')).toHaveAttribute('aria-pressed', 'true');
  await app.tap(/jump to a month/);
  await app.tap('Next year');
  await app.tap('Feb');
  await expect(app.day('2028-02-29')).toBeVisible();
});

test('"+" and an empty day both start on the selected day', async ({ app }) => {
  await openCalendar(app, THREE);
  await app.day('2027-01-20').click();
  await app.tap('Add a task');
  await expect(app.field('Date')).toHaveValue('2027-01-20');
  await app.tap('Back');
  await app.add('Haircut at 9am');
  await expect(app.rows()).toHaveText([/Haircut09:00/]);
});

test('the colour filter narrows Calendar and Today, clears in one tap, and leaves alarms alone', async ({
  app,
}) => {
  await openCalendar(app, [...THREE, task('Walk', '2027-01-06T19:00', { colour: COLOURS.Green })]);
  await app.day('2027-01-14').click();
  await app.tap('Filter by colour');
  await app.tap('Red');
  await expect(app.rows()).toHaveText([/Supper/]);
  expect(await dotsOn(app, '2027-01-14')).toEqual([rgb(COLOURS.Red)]);
  await app.tab('today');
  await expect(app.text('Showing only Red')).toBeVisible();
  await expect(app.text('Nothing in these colours')).toBeVisible();
  await app.jumpTo('2027-01-06T19:00');
  await expect(app.cards).toHaveText([/Walk/]);
  await app.tap('Clear filter');
  await expect(app.rows('Walk')).toBeVisible();
});

test('a day with 200 occurrences draws only those near the screen', async ({ app }) => {
  const tasks = Array.from({ length: 200 }, (_, n) =>
    task(`Job ${n}`, daysAfter('2027-01-14T00:00', n / 288)),
  );
  await openCalendar(app, tasks);
  await app.day('2027-01-14').click();
  await expect(app.day('2027-01-14')).toContainText('+197');
  await expect(app.rows().first()).toContainText('Job 0');
  expect(await app.rows().count()).toBeLessThan(50);
  await app.scrollDownTo('Job 199');
  await expect.poll(() => app.rows().count()).toBeLessThan(50);
});

test('Week lists the whole week from the tapped day, and a swipe on a row turns the page', async ({
  app,
  page,
}) => {
  await openCalendar(app, [
    task('Bins', '2027-01-11T20:00'),
    task('Lunch', '2027-01-14T12:00'),
    task('Market', '2027-01-16T09:00'),
  ]);
  await app.day('2027-01-13').click();
  await app.tap('Week');
  await expect(page.getByTestId('day-list').getByRole('heading')).toHaveText([
    'Wednesday, 13 Jan',
    'Thursday, 14 Jan',
    'Saturday, 16 Jan',
    'Earlier in the week',
    'Monday, 11 Jan',
  ]);
  await app.swipe(app.rows('Lunch'), -200);
  await expect(app.text('This week is free.')).toBeVisible();
  await app.tap('Previous week');
  await expect(app.rows()).toHaveText([/Lunch/, /Market/, /Bins/]);
});

test('31 January, next, previous selects the 31st again', async ({ app }) => {
  await openCalendar(app, THREE);
  await app.day('2027-01-31').click();
  await app.tap('Next month');
  await expect(app.day('2027-02-28')).toHaveAttribute('aria-pressed', 'true');
  await app.tap('Previous month');
  await expect(app.day('2027-01-31')).toHaveAttribute('aria-pressed', 'true');
});

test('an empty day blames the filter only when it hides something', async ({ app }) => {
  await openCalendar(app, [...THREE, task('Walk', '2027-01-15T19:00', { colour: COLOURS.Green })]);
  await app.tap('Filter by colour');
  await app.tap('Red');
  await expect(app.text('This day is free.')).toBeVisible();
  await app.day('2027-01-15').click();
  await expect(app.text('The filter hides 1 task.')).toBeVisible();
  await app.tap('Show all colours');
  await expect(app.rows()).toHaveText([/Walk/]);
});

test('an any-time task and each time of a repeat are on their day', async ({ app }) => {
  const recurrence = {
    frequency: 'monthly',
    on: { kind: 'lastWorkday' },
    times: ['08:00', '20:30'],
  };
  await app.open();
  await app.load(
    backupV2([
      task('Stamps', '2027-02-26T23:59', { anyTime: true }),
      task('Drops', '2027-01-29T08:00', { recurrence }),
    ]),
  );
  await app.tab('calendar');
  await app.tap('Next month');
  await app.day('2027-02-26').click();
  await expect(app.rows()).toHaveText([/Drops08:00/, /Drops20:30/, /StampsAny time/]);
});

test.describe('at 360×640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a six-row month shows the day’s first row, and the arrows and Today scroll back', async ({
    app,
    page,
  }) => {
    await openCalendar(
      app,
      Array.from({ length: 8 }, (_, n) =>
        task(`Job ${n}`, `2027-01-01T1${n}:00`, { repeat: 'daily' }),
      ),
      [],
      { weekStart: 'sun' },
    );
    await app.day('2027-01-31').click();
    const row = await app.rows().first().boundingBox();
    expect(row.y + row.height).toBeLessThan((await page.getByTestId('tab-today').boundingBox()).y);
    for (const name of ['Next month', 'Today']) {
      await app.scrollDownTo('Job 7');
      await app.press(app.button(name).first());
      await expect(page.getByTestId(/^day-\d/).first()).toBeInViewport({ ratio: 1 });
    }
  });

  test('the filter shows all ten colours', async ({ app }) => {
    await openCalendar(
      app,
      Object.entries(COLOURS).map(([name, colour]) => task(name, '2027-01-14T09:00', { colour })),
    );
    await app.tap('Filter by colour');
    for (const name of Object.keys(COLOURS))
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  });
});
