import { threeMonths } from './threeMonths';

const event = (title, ...lines) =>
  ['BEGIN:VEVENT', `UID:${title}`, `SUMMARY:${title}`, ...lines, 'END:VEVENT'].join('\r\n');

export const CALENDAR = [
  'BEGIN:VCALENDAR',
  event('Dentist', 'DTSTART;TZID=Europe/Paris:20270106T153000'),
  event('Party', 'DTSTART:20261231T200000'),
  event('Read the meter', 'DTSTART:20270131T090000', 'RRULE:FREQ=MONTHLY'),
  event('Tick tock', 'DTSTART:20270131T090000', 'RRULE:FREQ=SECONDLY'),
  'END:VCALENDAR',
].join('\r\n');

/** The sheets under "Your data". It starts and ends on Today, and changes nothing. */
export async function transferTour(app, look) {
  const sheet = async (name, lastButton) => {
    await app.button(lastButton, app.sheet).click({ trial: true });
    await look(name);
    await app.tap(lastButton, app.sheet);
    await app.sheet.waitFor({ state: 'detached' });
  };
  await app.openAdvanced();
  await app.button('Delete all data').scrollIntoViewIfNeeded();
  await look('your-data');
  await app.tap('Delete all data');
  await sheet('delete-all-sheet', 'Cancel');
  await app.chooseFile(threeMonths());
  await sheet('import-sheet', 'Cancel');
  await app.chooseFile(CALENDAR);
  await sheet('calendar-import-sheet', 'Cancel');
  await app.chooseFile('{}');
  await sheet('refusal-sheet', 'Close');
  await app.tap('Back');
  await app.tab('today');
}
