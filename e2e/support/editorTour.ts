/** Walks through the editor's states and sheets. It starts and ends on Today, and saves nothing. */
export async function editorTour(app, look) {
  const { page } = app;
  async function sheet(name) {
    await app.sheet.getByRole('button').last().click({ trial: true });
    await look(name);
  }
  async function closeSheet(name) {
    await sheet(name);
    await page.keyboard.press('Escape');
    await app.sheet.waitFor({ state: 'detached' });
  }

  await app.tap('Add task');
  await app.title.fill('Buy a card tomorrow for the party on 14 March');
  await app.reload();
  await app.tap('Add task');
  await look('editor-draft');
  await app.tap('Restore draft');
  await look('editor-doubt');
  await app.title.fill('Gym');
  await app.tap('Weekly');
  await app.tap('Add end date');
  await look('editor-weekly');
  await app.tap('Custom');
  await app.tap('Months');
  await app.tap('Day of the week');
  await app.tap('Add a time');
  await closeSheet('custom-repeat-sheet');
  await app.tap(/^Colour/);
  await closeSheet('editor-colour-sheet');
  await app.tap(/^Ring again/);
  await closeSheet('ring-again-sheet');
  await app.tap(/^Early alerts/);
  await app.tap('30 min', app.sheet);
  await sheet('early-alerts-sheet');
  await app.tap('Another length…');
  await closeSheet('early-alerts-other-sheet');
  await app.tap('None');
  await app.tap('Any time');
  await look('editor-any-time');
  await app.tap('Back');
  await app.tap('Discard');

  await app.edit('Evening walk');
  await app.title.fill('Evening walk tomorrow 10am');
  await look('editor-offer');
  await app.tap('Skip until…');
  await closeSheet('skip-until-sheet');
  await app.tap('All future occurrences');
  await look('editor-all-future');
  await app.tap('Back');
  await app.tap('Discard');
}
