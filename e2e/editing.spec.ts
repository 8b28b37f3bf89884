import { expect, test } from './support/app';
import { backup, task } from './support/backups';

test('check 8: editing this occurrence changes only that week', async ({ app, page }) => {
  await app.open();
  await app.load(
    backup([task('Choir', '2027-01-07T18:00', { repeat: 'weekly', repeatUntil: '2027-03-26' })]),
  );
  await app.edit('Choir');
  await app.tap('This occurrence');
  await expect(page.getByTestId('repeat-sentence')).toHaveText(
    'Every Thursday, until 26 MarNext: Thu 7 Jan, Thu 14 Jan, Thu 21 Jan',
  );
  await expect(app.button('Daily')).toBeHidden();
  await app.field('Time').fill('19:30');
  await app.save();
  await app.expectArmed(['2027-01-07T19:30', '2027-01-14T18:00']);
  await app.tab('calendar');
  await app.day('2027-01-07').click();
  await expect(app.rows()).toHaveText([/19:30/]);
  await app.day('2027-01-14').click();
  await expect(app.rows()).toHaveText([/18:00/]);
});

test('editing all future occurrences leaves the past as it was', async ({ app }) => {
  await app.open();
  await app.add('Tablet every day at 8pm');
  await app.tick('Tablet');
  await app.jumpTo('2027-01-07T07:00');
  await app.edit('Tablet');
  await app.tap('All future occurrences');
  await app.field('Time').fill('08:30');
  await app.save();
  await app.expectArmed(['2027-01-07T08:30', '2027-01-08T08:30']);
  await app.tab('calendar');
  await app.day('2027-01-06').click();
  await expect(app.rows()).toHaveText([/20:00.*Done/]);
});

test('Duplicate takes the unsaved edits along, and Back asks before it drops them', async ({
  app,
}) => {
  await app.open();
  await app.add('Eye drops every day at noon');
  await app.edit('Eye drops');
  await app.title.fill('Ear drops');
  await app.tap('Duplicate');
  await expect(app.text('New task')).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('20:00');
  await app.save();
  await expect(app.rows('Ear drops').first()).toContainText('20:00');
  await app.expectArmed(['06T12', '06T20', '07T12', '07T20'].map((time) => `2027-01-${time}:00`));
});

test('new words in a saved title are offered, and applied only by a tap', async ({ app }) => {
  await app.open();
  await app.add('Call Jo');
  await app.edit('Call Jo');
  await app.title.fill('Call Jo Friday at 9am');
  await app.save();
  await app.expectArmed(['2027-01-06T11:00']);
  await app.edit('Call Jo');
  await app.title.fill('Call Jo Friday at 9am tomorrow 10am');
  await app.tap('Tomorrow 10:00');
  await expect(app.title).toHaveValue('Call Jo Friday at 9am');
  await app.save();
  await app.expectArmed(['2027-01-07T10:00']);
});

test("a repeat's title, when and Save show above a keyboard", async ({ app, page }) => {
  await app.open();
  await app.add('Gym every day at 6pm');
  await app.edit('Gym');
  await app.title.focus();
  await page.setViewportSize({ width: 360, height: 340 });
  for (const part of [app.title, app.field('Date'), app.field('Time'), app.button('Save')]) {
    await expect(part).toBeInViewport({ ratio: 0.9 });
  }
});

test('Save with no change does not say "Saved"', async ({ app }) => {
  await app.open();
  await app.add('Call Jo');
  await app.edit('Call Jo');
  await app.save();
  await expect(app.text('Nothing was changed')).toBeVisible();
  await expect(app.text(/^Saved/)).toBeHidden();
});

test('"Mark as done" saves the edits too', async ({ app, page }) => {
  await app.open();
  await app.add('Call Jo');
  await app.edit('Call Jo');
  await page.getByRole('textbox', { name: 'Notes' }).fill('She will ring back');
  await app.tap('Mark as done');
  await expect(app.title).toBeHidden();
  await app.expectArmed([]);
  await app.tab('calendar');
  await app.edit('Call Jo');
  await expect(app.button('Mark as not done')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('She will ring back');
});

test('Later keeps unsaved edits, and the form follows the new time', async ({ app }) => {
  await app.open();
  await app.add('Call Jo');
  await app.edit('Call Jo');
  await app.title.fill('Call Joanna');
  await app.tap('Later');
  await app.tap(/^Tomorrow/, app.sheet);
  await expect(app.field('Date')).toHaveValue('2027-01-07');
  await app.save();
  await expect(app.rows('Call Joanna')).toBeVisible();
  await app.expectArmed(['2027-01-07T11:00']);
});

test('Later on a miss takes unsaved edits to the new task, and beats a picked time', async ({
  app,
}) => {
  await app.open();
  await app.add('Call Jo');
  await app.jumpTo('2027-01-09T10:20');
  await app.edit('Call Jo');
  await app.title.fill('Call Joanna');
  await app.tap('18:00');
  await app.tap('Later');
  await app.tap('Tomorrow', app.sheet);
  await expect(app.field('Date')).toHaveValue('2027-01-10');
  await app.save();
  await expect(app.rows()).toHaveText([/Call Joanna/]);
  await app.expectArmed(['2027-01-10T11:00']);
});

test('the editor names early alerts, a doubling move and a break planned ahead', async ({
  app,
}) => {
  await app.open();
  await app.add('Swim every day at 6pm leave 4:20pm', () =>
    expect(app.text(/Every day · Alert 1 h 40 min before$/)).toBeVisible(),
  );
  await app.edit('Swim');
  await app.tap('Later');
  await expect(app.sheet).toContainText('It already repeats tomorrow and next week');
  await app.tap('Cancel');
  await app.tap('Skip until…');
  await app.field('First day to skip').fill('2027-01-12');
  await app.tap('Skip these days');
  await expect(app.rows('Skipping Tue 12 Jan to Mon 18 Jan')).toContainText('Tomorrow');
  await app.edit('Swim');
  await app.tap(/^Skipping/);
  await app.tap('2 weeks');
  await app.tap('Skip these days');
  await expect(app.rows('Skipping Tue 12 Jan to Mon 25 Jan')).toBeVisible();
  await app.expectArmed(['2027-01-06T18:00', '2027-01-07T18:00']);
});

test("yesterday's overdue task goes to today with an hour's chip", async ({ app }) => {
  await app.open('2027-01-05T10:20');
  await app.add('Call Jo at 2pm');
  await app.jumpTo('2027-01-06T10:20');
  await app.edit('Call Jo');
  await expect(app.text('“Call Jo” was due yesterday 14:00')).toBeVisible();
  await app.tap('18:00');
  await app.save();
  await app.expectArmed(['2027-01-06T18:00']);
});

test('a monthly 31st, moved to the 27th and then the 28th, is on the 28th', async ({ app }) => {
  await app.open('2027-02-25T10:20');
  await app.add('Rent monthly on the 31st at 9am');
  await app.edit('Rent');
  await app.tap('All future occurrences');
  await app.field('Date').fill('2027-02-27');
  await app.field('Date').fill('2027-02-28');
  await app.save();
  await app.expectArmed(['2027-02-28T09:00', '2027-03-28T08:00']);
});

test('a move of one occurrence is taken up by "All future occurrences"', async ({ app }) => {
  await app.open();
  await app.add('Choir every Thursday at 9am');
  await app.edit('Choir');
  await app.field('Time').fill('11:00');
  await app.save();
  await app.expectArmed(['2027-01-07T11:00', '2027-01-14T09:00']);
  await app.edit('Choir');
  await app.tap('All future occurrences');
  await app.save();
  await app.expectArmed(['2027-01-07T11:00', '2027-01-14T11:00']);
});

test("one of a day's several times moves alone, or for good", async ({ app }) => {
  await app.open();
  await app.add('Tablets every day at 8am and 8pm');
  await app.edit('Tablets');
  await app.field('Time').fill('21:00');
  await app.save();
  await app.expectArmed(['2027-01-06T21:00', '2027-01-07T08:00']);
  await app.edit('Tablets');
  await app.tap('All future occurrences');
  await app.tap('18:00');
  await expect(app.text(/rings today at 18:00.*Every day at 08:00 and 18:00$/)).toBeVisible();
  await app.save();
  await app.expectArmed(['2027-01-06T18:00', '2027-01-07T08:00']);
});

test('a course can be ended on a day that has passed', async ({ app }) => {
  await app.open('2027-03-20T10:20');
  await app.load(backup([task('Drops', '2027-03-01T18:00', { repeat: 'daily' })]));
  await app.tab('calendar');
  await app.edit('Drops');
  await app.tap('All future occurrences');
  await app.tap('Add end date');
  await app.field('End date').fill('2027-03-10');
  await expect(app.text(/^“Drops” ends on Wed 10 Mar/)).toBeVisible();
  await app.save();
  await app.expectArmed([]);
});

test('a later rename that a new weekday cannot keep is counted before Save', async ({ app }) => {
  await app.open();
  await app.add('Choir every Thursday at 6pm');
  await app.tab('calendar');
  await app.press(app.day('2027-01-21'));
  await app.edit('Choir');
  await app.title.fill('Choir concert');
  await app.save();
  await app.press(app.day('2027-01-07'));
  await app.edit('Choir');
  await app.tap('All future occurrences');
  await app.field('Date').fill('2027-01-08');
  await expect(app.text(/^1 later occurrence was moved, renamed or skipped/)).toBeVisible();
});

test('"Skip until…" silences a repeat, shows on it, and is taken back in a tap', async ({
  app,
}) => {
  await app.open();
  await app.add('Gym every day at 6pm');
  await app.edit('Gym');
  await app.tap('Skip until…');
  await app.field('Last day to skip').fill('2027-01-09');
  await app.tap('Skip these days');
  await app.expectArmed(['2027-01-10T18:00', '2027-01-11T18:00']);
  await app.edit('Gym');
  await expect(app.button('Skipping until Sat 9 Jan')).toBeVisible();
  await app.tap('Stop skipping');
  await app.expectArmed(['2027-01-06T18:00', '2027-01-07T18:00']);
});

test('alerts and colour are set from rows that show their value', async ({ app, page }) => {
  await app.open();
  await app.add('Dentist tomorrow 2:30pm', async () => {
    await app.press(page.getByRole('switch', { name: 'Full-screen alert' }));
    await app.tap(/^Early alerts/);
    for (const lead of ['15 min', '1 hour', '1 day', '1 week']) await app.tap(lead, app.sheet);
    await expect(app.text(/can have 3 early alerts/)).toBeVisible();
    await app.tap('15 min', app.sheet);
    await app.tap('Another length…');
    await page.getByRole('textbox', { name: 'How many' }).fill('3');
    await app.tap('Add 3 min before');
    await expect(app.text('Choose from 5 min to 4 weeks')).toBeVisible();
    await page.getByRole('textbox', { name: 'How many' }).fill('40');
    await app.tap('Add 40 min before');
    await app.tap(/^Colour/);
    await app.tap('Teal', app.sheet);
  });
  await app.edit('Dentist');
  await expect(app.button(/^Early alerts/)).toContainText('40 min, 1 hour and 1 day before');
  await expect(app.button(/^Ring again/)).toContainText('Every 10 min');
  await expect(app.button(/^Colour/)).toContainText('Teal');
});
