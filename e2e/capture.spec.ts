import { expect, test } from './support/app';

/** Counts real clicks from now on. */
async function tapCounter(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  return () => page.evaluate(() => window.taps);
}

test('check 1: from the empty state, a task for tomorrow lands under the next 7 days', async ({
  app,
}) => {
  await app.open();
  await expect(app.text('No tasks yet')).toBeVisible();
  await app.add('Pay rent', async () => {
    await app.field('Date').fill('2027-01-07');
    await app.field('Time').fill('09:00');
  });
  await expect(app.text(/^Saved\. Rings tomorrow at 09:00, in 22 h/)).toBeVisible();
  await expect(app.text('Next 7 days')).toBeVisible();
  await expect(app.rows()).toHaveText([/Pay rent.*09:00.*in 22 h/]);
  await app.expectArmed(['2027-01-07T09:00']);
  await app.reload();
  await expect(app.rows('Pay rent')).toBeVisible();
});

test('check 2: a blank title shows an inline error and saves nothing', async ({ app, page }) => {
  await app.open();
  await app.tap('Add task');
  await app.title.fill('   ');
  await app.tap('Save');
  await expect(page.getByRole('alert')).toContainText('Title is required');
  await expect(app.title).toBeFocused();
  await app.reload();
  await expect(app.text('No tasks yet')).toBeVisible();
});

test('typed capture takes 2 taps', async ({ app, page }) => {
  await app.open();
  const taps = await tapCounter(page);
  await app.tap('Add task');
  await expect(app.title).toBeFocused();
  await page.keyboard.type('Pay rent tomorrow 9am');
  await expect(app.text(/^“Pay rent” rings tomorrow at 09:00/)).toBeVisible();
  await app.save();
  expect(await taps()).toBe(2);
  await expect(app.rows()).toHaveText([/^Pay rent09:00/]);
  await app.expectArmed(['2027-01-07T09:00']);
});

test('capture by chips takes 4 taps', async ({ app, page }) => {
  await app.open();
  const taps = await tapCounter(page);
  await app.tap('Add task');
  await expect(app.title).toBeFocused();
  await page.keyboard.type('Pay rent');
  await app.tap('Tomorrow');
  await app.tap('09:00');
  await app.save();
  expect(await taps()).toBe(4);
  await app.expectArmed(['2027-01-07T09:00']);
});

test('the return key saves, and a double tap saves once', async ({ app }) => {
  await app.open();
  await app.tap('Add task');
  await app.title.fill('Milk');
  await app.title.press('Enter');
  await expect(app.rows()).toHaveCount(1);
  await app.tap('Add task');
  await app.title.fill('Eggs');
  await app.button('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.title).toBeHidden();
  await app.expectArmed(['2027-01-06T11:00', '2027-01-06T11:00']);
});

test('Back asks before it drops typed text', async ({ app }) => {
  await app.open();
  await app.tap('Add task');
  await app.title.fill('Half a thought');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.title).toHaveValue('Half a thought');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.text('No tasks yet')).toBeVisible();
  await app.tap('Add task');
  await expect(app.title).toBeFocused();
  await expect(app.text('Unsaved draft')).toBeHidden();
});

test('a removed chip returns its words, and a field set by hand wins', async ({ app }) => {
  await app.open();
  await app.tap('Add task');
  await app.title.fill('Plan trip tomorrow at 8pm');
  await app.tap('Keep “tomorrow” as words');
  await expect(app.text(/^“Plan trip tomorrow” rings today at 20:00/)).toBeVisible();
  await app.tap('18:00');
  await expect(app.text(/^“Plan trip tomorrow” rings today at 18:00/)).toBeVisible();
  await expect(app.text('at 8pm (not used)')).toBeVisible();
});

test('a repeat that cannot be kept is said so, and the time is still read', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Add task');
  await app.title.fill('Drops every 5 hours at 7pm');
  await expect(page.getByTestId('capture-doubt')).toContainText('cannot keep “every 5 hours”');
  await expect(app.text(/rings today at 19:00/)).toBeVisible();
});

test('a rival day is named in amber, and one tap takes it', async ({ app, page }) => {
  const doubt = page.getByTestId('capture-doubt');
  await app.open();
  await app.tap('Add task');
  await app.title.fill('Sun cream');
  await expect(app.text('default')).toBeVisible();
  await expect(doubt).toBeHidden();
  await app.title.fill('Buy a card tomorrow for the party on 14 March');
  await expect(app.field('Date')).toHaveValue('2027-01-07');
  await expect(doubt).toContainText('14 March');
  await app.tap(/14 Mar/, doubt);
  await expect(app.field('Date')).toHaveValue('2027-03-14');
});

test('a picked time takes a day that is typed after it', async ({ app }) => {
  await app.open();
  await app.tap('Add task');
  await app.field('Time').fill('15:30');
  await app.title.fill('Vet tomorrow');
  await expect(app.text('default')).toBeHidden();
  await app.save();
  await app.expectArmed(['2027-01-07T15:30']);
});

test('a date and a time can be typed key by key', async ({ app, page }) => {
  await app.open();
  await app.add('Gym mon wed fri', async () => {
    await app.field('Time').focus();
    await page.keyboard.press('Backspace');
    await page.keyboard.type('0745');
    await app.field('Date').focus();
    await page.keyboard.type('02022027');
  });
  await app.expectArmed(['2027-02-03T07:45', '2027-02-05T07:45']);
});

test('words typed before midnight keep their day', async ({ app }) => {
  await app.open('2027-01-06T23:58');
  await app.tap('Add task');
  await app.title.fill('Bus tomorrow 7am');
  await app.jumpTo('2027-01-07T00:01');
  await expect(app.text(/rings today at 07:00/)).toBeVisible();
  await app.title.fill('The bus tomorrow 7am');
  await app.save();
  await app.expectArmed(['2027-01-07T07:00']);
});

test('typed weekdays count from the day selected in Calendar', async ({ app }) => {
  await app.open();
  await app.tab('calendar');
  await app.press(app.day('2027-01-20'));
  await app.add('Choir every Wednesday 8pm');
  await app.expectArmed(['2027-01-20T20:00', '2027-01-27T20:00']);
});

test('an any-time task says that it will not ring, and does not', async ({ app }) => {
  await app.open();
  await app.add('Buy stamps', async () => {
    await app.tap('Any time');
    await expect(app.text('“Buy stamps” is for today, any time, and will not ring')).toBeVisible();
  });
  await expect(app.text('Saved for today, any time. It will not ring.')).toBeVisible();
  await expect(app.rows('Buy stamps')).toBeVisible();
  await app.expectArmed([]);
});

test('on a Friday, one chip stands for tomorrow', async ({ app, page }) => {
  await app.open('2027-01-08T10:20');
  await app.tap('Add task');
  await app.tap('Tomorrow');
  const days = page.getByRole('group', { name: 'Usual days' });
  await expect(days.getByRole('button', { pressed: true })).toHaveText(['Tomorrow']);
});

test('title, when and Save show in the room that a keyboard leaves', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 340 });
  await app.open();
  await app.tap('Add task');
  await app.title.fill('Pay rent tomorrow 9am monthly');
  for (const part of [app.title, app.field('Date'), app.field('Time'), app.button('Save')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('a draft outlives the app, and is offered at the next "+"', async ({ app }) => {
  await app.open();
  await app.tap('Add task');
  await app.title.fill('Ring the plumber tomorrow');
  await app.tap('18:00');
  await app.reload();
  await app.tap('Add task');
  await expect(app.title).toHaveValue('');
  await app.tap('Restore draft');
  await expect(app.title).toHaveValue('Ring the plumber tomorrow');
  await app.save();
  await app.expectArmed(['2027-01-07T18:00']);
  await app.tap('Add task');
  await expect(app.button('Daily')).toBeVisible();
  await expect(app.text('Unsaved draft')).toBeHidden();
  await expect(app.text(/^Saved/)).toBeHidden();
});

test('at 23:20 the next full hour is tomorrow', async ({ app }) => {
  await app.open('2027-01-06T23:20');
  await app.tap('Add task');
  await expect(app.field('Date')).toHaveValue('2027-01-07');
  await expect(app.field('Time')).toHaveValue('00:00');
});

test('a past time warns and saves; a repeat shows its first alarm instead', async ({ app }) => {
  await app.open();
  await app.tap('Add task');
  await app.title.fill('Stretch');
  await app.field('Time').fill('08:00');
  await expect(app.text(/already past, no alarm/)).toBeVisible();
  await app.tap('Daily');
  await expect(app.text(/rings tomorrow at 08:00/)).toBeVisible();
  await app.tap('None');
  await app.save();
  await expect(app.rows('Stretch')).toContainText('2 h overdue');
  await app.expectArmed([]);
});

test('limits and the end date are checked beside their fields', async ({ app, page }) => {
  await app.open();
  await app.tap('Add task');
  await app.title.fill('👨‍👩‍👧'.repeat(101));
  await expect(app.text('101 / 100')).toBeVisible();
  await expect(app.text('Title must be 100 characters or fewer')).toBeVisible();
  await app.title.fill('👨‍👩‍👧'.repeat(100));
  await page.getByRole('textbox', { name: 'Notes' }).fill('n'.repeat(1001));
  await expect(app.text('Notes must be 1000 characters or fewer')).toBeVisible();
  await page.getByRole('textbox', { name: 'Notes' }).fill('<b>as typed</b>');
  await app.tap('Weekly');
  await app.tap('Add end date');
  await app.field('End date').fill('2027-01-05');
  await app.tap('Save');
  await expect(app.text('End date must be on or after the start date')).toBeVisible();
  await app.field('End date').fill('2027-01-06');
  await app.save();
  await app.expectArmed(['2027-01-06T11:00']);
  await app.edit('👨‍👩‍👧');
  await expect(app.text('<b>as typed</b>')).toBeVisible();
  await app.tap('All future occurrences');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('<b>as typed</b>');
});

test('"monthly on the 31st", typed in February, keeps the 31st', async ({ app }) => {
  await app.open('2027-02-10T10:20');
  await app.add('Invoice monthly on the 31st at 9am', () =>
    expect(app.text(/^On the 31st, or the month's last day/)).toBeVisible(),
  );
  await app.expectArmed(['2027-02-28T09:00', '2027-03-31T08:00']);
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/New_York' });
  test('dates are month first and times have 12 hours', async ({ app }) => {
    await app.open('2027-01-06T15:20');
    await app.add('Vet 1/8 at 3pm');
    await expect(app.text('Friday, Jan 8')).toBeVisible();
    await expect(app.rows('Vet')).toContainText(/3:00\sPM/);
    await app.expectArmed(['2027-01-08T20:00']);
  });
});

test('the phrase parser runs when first used, not at start-up', async ({ app, page }) => {
  await page.coverage.startJSCoverage({ resetOnNavigation: false });
  await app.open();
  await app.tap('Add task');
  const [bundle] = (await page.coverage.stopJSCoverage()).filter(({ url }) => url.endsWith('.js'));
  // Each module is one function, which has run if anything in it has.
  const hasRun = (words) => {
    const at = bundle.source.indexOf(words);
    const around = bundle.functions
      .map(({ ranges: [whole] }) => whole)
      .filter(
        ({ startOffset, endOffset }) => startOffset > 0 && startOffset < at && at < endOffset,
      );
    expect(around).not.toEqual([]);
    return around.some(({ count }) => count > 0);
  };
  expect(hasRun('Title is required')).toBe(true);
  expect(hasRun('ENMonthNameParser')).toBe(false);
});
