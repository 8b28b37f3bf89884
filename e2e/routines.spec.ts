import { expect, test } from './support/app';

const DAY_MS = 86_400_000;
const FIRST_DAY = '2027-01-06';
const MONTHS = 14;

const iso = (date) => date.toISOString().slice(0, 10);
const isWorkday = (date) => date.getUTCDay() % 6 !== 0;
const daysAfter = (date, days) => new Date(date.getTime() + days * DAY_MS);
const isInMonthOf = (date, other) => date.getUTCMonth() === other.getUTCMonth();

const tick = async (app, days, within = app.page) => {
  for (const name of days) await app.press(within.getByRole('checkbox', { name }));
};

async function custom(app, steps) {
  await app.tap('Custom');
  await steps();
  await app.tap('OK');
}

/** `count` is how many times it comes on a day, worked out here without the app's rules. */
const ROUTINES = [
  {
    title: 'School run',
    words: 'every weekday at 8:15am',
    sentence: 'Every weekday',
    first: ['2027-01-07', /08:15/],
    count: (date) => Number(isWorkday(date)),
    async taps(app) {
      await app.tap('Tomorrow');
      await app.field('Time').fill('08:15');
      await app.tap('Weekly');
      await tick(app, ['Monday', 'Tuesday', 'Wednesday', 'Friday']);
    },
  },
  {
    title: 'Gym',
    words: 'mon wed fri at 6pm',
    sentence: 'Every Mon, Wed and Fri',
    first: ['2027-01-06', /18:00/],
    count: (date) => Number([1, 3, 5].includes(date.getUTCDay())),
    async taps(app) {
      await app.tap('18:00');
      await app.tap('Weekly');
      await tick(app, ['Monday', 'Friday']);
    },
  },
  {
    title: 'Tablets',
    words: 'every day at 8am and 8:30pm',
    sentence: 'Every day at 08:00 and 20:30',
    first: ['2027-01-06', /20:30/],
    count: (date) => (iso(date) === FIRST_DAY ? 1 : 2),
    taps: (app) =>
      custom(app, async () => {
        await app.field('Time 1').fill('08:00');
        await app.tap('Add a time');
        await app.field('Time 2').fill('20:30');
      }),
  },
  {
    title: 'Bins',
    words: 'every other Tuesday at 8pm',
    sentence: 'Every 2 weeks on Tue',
    first: ['2027-01-12', /20:00/],
    count: (date) => Number((date - new Date('2027-01-12')) % (14 * DAY_MS) === 0),
    async taps(app) {
      await app.tap('20:00');
      await custom(app, async () => {
        await app.tap('Weeks');
        await app.tap('Interval: more');
        await tick(app, ['Tuesday', 'Wednesday'], app.sheet);
      });
    },
  },
  {
    title: 'Card bill',
    words: 'last working day of every month at 9am',
    sentence: 'On the last working day of each month',
    first: ['2027-01-29', /09:00/],
    count: (date) =>
      Number(
        isWorkday(date) &&
          ![1, 2, 3]
            .map((days) => daysAfter(date, days))
            .some((later) => isWorkday(later) && isInMonthOf(date, later)),
      ),
    async taps(app) {
      await app.tap('09:00');
      await custom(app, async () => {
        await app.tap('Months');
        await app.tap('Last working day');
      });
    },
  },
  {
    title: 'Birthday',
    words: 'every year on 29 February at 9am',
    sentence: 'Every year on 29 Feb (the 28th in other years)',
    first: ['2027-02-28', /09:00/],
    count: (date) => Number(['2027-02-28', '2028-02-29'].includes(iso(date))),
    async taps(app) {
      await app.field('Date').fill('2027-02-28');
      await app.tap('09:00');
      await app.tap('Yearly');
      await custom(app, () => app.tap('29 February'));
    },
  },
];

const dotsByDay = (page, month) =>
  page
    .locator(`[data-testid^="day-${month}"]`)
    .evaluateAll((cells) =>
      Object.fromEntries(
        cells.map((cell) => [
          cell.dataset.testid.slice(4),
          cell.querySelectorAll('[data-testid=dot]').length,
        ]),
      ),
    );

for (const { title, words, sentence, first, count, taps } of ROUTINES) {
  for (const way of ['typing', 'taps']) {
    test(`${title}, made by ${way}, is right in Calendar for 14 months`, async ({ app, page }) => {
      await app.open();
      await app.add(way === 'typing' ? `${title} ${words}` : title, async () => {
        if (way === 'taps') await taps(app);
        await expect(page.getByText(sentence, { exact: true })).toBeVisible();
        await expect(page.getByTestId('capture-doubt')).toBeHidden();
      });

      const [firstDay, time] = first;
      await app.tab('calendar');
      for (let month = 0; month < MONTHS; month++) {
        const start = new Date(Date.UTC(2027, month));
        const name = iso(start).slice(0, 7);
        const dates = Array.from({ length: 31 }, (_, days) => daysAfter(start, days));
        const expected = dates
          .filter((date) => isInMonthOf(date, start))
          .map((date) => [iso(date), iso(date) < firstDay ? 0 : count(date)]);
        await expect.poll(() => dotsByDay(page, name)).toEqual(Object.fromEntries(expected));
        if (firstDay.startsWith(name)) {
          await app.press(app.day(firstDay));
          await expect(app.rows(title)).toHaveText([time]);
        }
        await app.button('Next month').click();
      }
    });
  }
}

test('a birthday offers to be yearly', async ({ app }) => {
  await app.open();
  await app.add("Mum's birthday 2 June", () => app.tap(/^Every year/));
  await app.expectArmed(['2027-06-02T08:00', '2028-06-02T08:00']);
});

test('a start that the rule does not match is shown moved', async ({ app }) => {
  await app.open();
  await app.add('Book club first Monday of the month at 7pm', async () => {
    await app.field('Date').fill('2027-02-10');
    await expect(app.field('Date')).toHaveValue('2027-03-01');
    await expect(app.text('Starts on Mon 1 Mar, the first day that fits the repeat')).toBeVisible();
  });
  await app.expectArmed(['2027-03-01T19:00', '2027-04-05T18:00']);
});

test('a repeat can end after a count', async ({ app, page }) => {
  await app.open();
  await app.add('Physio at 6pm', () =>
    custom(app, async () => {
      await page.getByRole('textbox', { name: 'Interval' }).fill('3');
      await app.tap('After a count');
      await page.getByRole('textbox', { name: 'Number of times' }).fill('2');
      await expect(app.sheet.getByTestId('repeat-sentence')).toHaveText(
        'Every 3 days, 2 timesNext: Wed 6 Jan, Sat 9 Jan',
      );
    }),
  );
  await app.expectArmed(['2027-01-06T18:00', '2027-01-09T18:00']);
});
