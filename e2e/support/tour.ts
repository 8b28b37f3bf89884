import { browseTour } from './browseTour';
import { editorTour } from './editorTour';
import { threeMonths } from './threeMonths';
import { transferTour } from './transferTour';

/** Walks through every screen and sheet, calling `look` with a name at each. */
export async function tour(app, look) {
  const { page } = app;
  const sheet = async (name) => {
    await app.sheet.getByRole('button').last().click({ trial: true });
    await look(name);
    await page.keyboard.press('Escape');
    await app.sheet.waitFor({ state: 'detached' });
  };

  await app.open();
  await look('today-empty');
  await app.tab('analytics');
  await look('analytics-empty');
  await app.tab('calendar');
  await look('calendar-empty');
  await app.tap('Add task');
  await app.tap('Save');
  await look('editor-error');
  await app.title.fill('Water the tomatoes every day at 7pm until 1 March');
  await look('editor-typed');
  await app.tap('Back');
  await sheet('discard-sheet');
  await app.save();
  await look('saved-toast');

  await app.load(threeMonths());
  await app.tap('Filter by colour');
  await app.tap('Green');
  await look('today-filtered');
  await app.tap('Clear filter');
  await look('today');
  await app.tap('Clear overdue');
  await sheet('clear-overdue-sheet');
  await app.press(app.button(/^\+\d+ earlier/).first());
  await look('today-earlier');
  await app.press(app.button(/^\+\d+ earlier/).first());
  await app.rows().first().getByRole('button').first().click({ delay: 900 });
  await app.button('Cancel').click({ trial: true });
  await look('later-sheet');
  await app.tap('Pick a time');
  await sheet('later-pick-sheet');
  await app.edit('Evening walk');
  await look('editor-repeat');
  await app.tap('Delete');
  await sheet('delete-sheet');
  await app.tap('Delete');
  await app.tap('This occurrence', app.sheet);
  await look('undo-toast');
  await app.tap('Undo');

  await editorTour(app, look);
  await browseTour(app, look);
  await transferTour(app, look);

  await app.tab('settings');
  await app.tap('Advanced settings');
  await look('advanced');

  await app.reload();
  await app.jumpTo('2027-01-06T14:30');
  await app.alarm.waitFor();
  await look('alarm');
  await app.tap('Done', app.alarm);
  await look('notification-card');

  await app.press(app.button('Dismiss').first());
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'denied' }),
  );
  await app.reload();
  await app.button(/Alarms are off/).waitFor();
  await look('alarms-off');
  await app.tap(/Alarms are off/);
  await sheet('permission-sheet');
}
