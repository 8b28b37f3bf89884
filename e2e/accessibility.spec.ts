import axe from 'axe-core';

import { expect, test } from './support/app';
import { tour } from './support/tour';

test.describe.configure({ timeout: 300_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs `check` at each stop of the tour. `PICTURES=folder` also saves what each looks like. */
async function faultsOnTour(app, name, check) {
  const faults = [];
  await tour(app, async (stop) => {
    if (process.env.PICTURES) {
      await app.page.screenshot({ path: `${process.env.PICTURES}/${name}/${stop}.png` });
    }
    faults.push(...(await check()).map((fault) => `${stop}: ${fault}`));
  });
  return faults;
}

async function seriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html.slice(0, 160)}`));
}

const smallTargets = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('button, input, textarea, [role=checkbox], [role=switch]')]
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return width > 0 && Math.min(width, height) < 47.5;
      })
      .map((control) => `small target ${control.ariaLabel ?? control.textContent}`),
  );

/** Text that runs off the side of the screen, or out of the control that holds it. */
const overflowingText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]:not([aria-hidden])')]
      .filter((text) => {
        const box = text.getBoundingClientRect();
        const holder = text.closest('button, [role=switch], body').getBoundingClientRect();
        if (box.width <= 1 || text.matches('input, textarea')) return false;
        // A row shortens its notes on purpose.
        const isShortened =
          text.closest('button') && getComputedStyle(text).textOverflow === 'ellipsis';
        const spills = !isShortened && text.scrollWidth > text.clientWidth + 1;
        return spills || box.left < holder.left - 1 || box.right > holder.right + 1;
      })
      .map((text) => `overflows ${text.textContent}`),
  );

for (const colorScheme of ['light', 'dark']) {
  test(`${colorScheme}: axe finds nothing serious, and targets are 48 dp`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    const check = async () => [...(await seriousViolations(page)), ...(await smallTargets(page))];
    expect(await faultsOnTour(app, colorScheme, check)).toEqual([]);
  });
}

for (const [width, textSize] of [
  [320, 100],
  [320, 200],
]) {
  test(`at ${width} dp with ${textSize}% text, every screen works and no text is cut off`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    await page.addInitScript((size) => {
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = `${size}%`),
      );
    }, textSize);
    expect(await faultsOnTour(app, `${width}-${textSize}`, () => overflowingText(page))).toEqual(
      [],
    );
  });
}

test('toasts fade in, unless motion is reduced', async ({ app, page }) => {
  async function toastAnimation() {
    await app.add('Pay rent');
    await app.swipe(app.rows('Pay rent'), -200);
    const toast = page.getByRole('alert').filter({ hasText: 'Undo' });
    return toast.evaluate((element) => getComputedStyle(element).animationName);
  }
  await app.open();
  expect(await toastAnimation()).toBe('none');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.reload();
  expect(await toastAnimation()).not.toBe('none');
});
