// Draws the README's pictures from the exported app: `npm run screenshots`.
import { test } from '../e2e/support/app';
import { threeMonths } from '../e2e/support/threeMonths';

const FOLDER = process.env.SCREENSHOTS ?? 'docs/screenshots';

for (const theme of ['dark', 'light']) {
  test(`the screens in the ${theme} theme`, async ({ app, page }) => {
    const shoot = (name) =>
      page.screenshot({ path: `${FOLDER}/${name}-${theme}.png`, animations: 'disabled' });
    await page.emulateMedia({ colorScheme: theme, reducedMotion: 'reduce' });
    await app.open();
    await app.load(threeMonths());
    await shoot('today');

    await app.tab('calendar');
    await app.day('2027-01-14').click();
    await page.mouse.move(0, 0);
    await shoot('calendar');

    await app.tab('analytics');
    await app.text('Most missed').last().waitFor();
    await shoot('analytics');

    await app.tab('today');
    await app.tap('Add task');
    await app.tap(/^Colour/);
    await app.tap('Red');
    await app.sheet.waitFor({ state: 'detached' });
    await app.title.fill('Pay rent tomorrow 9am monthly');
    await shoot('editor');

    await app.tap('Back');
    await app.tap('Discard');
    await app.jumpTo('2027-01-06T14:30');
    await app.alarm.waitFor();
    await shoot('alarm');
  });
}
