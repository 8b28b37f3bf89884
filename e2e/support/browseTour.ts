/** Search, history, Calendar, Analytics and Settings. Starts and ends on Today, with `threeMonths`. */
export async function browseTour(app, look) {
  const { page } = app;
  const search = page.getByRole('textbox', { name: 'Search' });
  const sheet = async (name) => {
    await app.sheet.getByRole('button').last().click({ trial: true });
    await look(name);
    await page.keyboard.press('Escape');
    await app.sheet.waitFor({ state: 'detached' });
  };
  const openResult = async (text) => {
    await search.fill(text);
    await app.press(page.getByTestId('search-result').first());
    await app.button('Edit task').waitFor();
  };

  await app.tap('Search');
  await search.waitFor();
  await look('search');
  await search.fill('ga');
  await look('search-typed');
  await search.fill('zebra');
  await look('search-empty');
  await openResult('filter');
  await look('history-once');
  await app.tap('Back');
  await openResult('vitamins');
  await app.tap('Previous month');
  await look('history');
  await app.tap('Back');
  await openResult('school run');
  await app.press(page.getByTestId('outcome-2027-01-01'));
  await look('history-skipped');
  await app.tap('Back');
  await search.waitFor();
  await app.tap('Back');

  await app.tab('calendar');
  await look('calendar');
  await app.tap('Filter by colour');
  await app.tap('Family');
  await look('calendar-filtered');
  await app.tap('Clear filter');
  await app.tap(/jump to a month/);
  await sheet('month-sheet');
  await app.tap('Week');
  await look('calendar-week');
  await app.tap('Month');

  await app.tab('analytics');
  await look('analytics');
  await app.tap('30 days');
  await app.press(page.getByTestId('chart-bar').nth(23));
  await look('analytics-month');
  await app.text('Most missed').last().scrollIntoViewIfNeeded();
  await look('analytics-end');
  await app.tap('Show as a list');
  await look('analytics-list');

  await app.tab('settings');
  await look('settings');
  await app.tap(/Default colour/);
  await sheet('colour-sheet');
  await app.tap(/Ring again/);
  await sheet('ring-again-sheet');
  await app.tap(/Colour names/);
  await app.field('Name for Blue').fill('school');
  await look('colour-names');
  await app.tap('Back');
  await app.tab('today');
}
