/** Runs in the page, where two taps can be timed exactly. Its tools are on `window.taps`. */
function installTools() {
  const CONTROLS = 'button, [role=checkbox], [role=switch], [role=radio], [role=tab]';
  const ONE_OF_MANY =
    /\d+|\b((Mon|Tues?|Wed(nes)?|Thu(rs)?|Fri|Sat(ur)?|Sun)(day)?|Jan|Feb|Mar|Apr|May|Ju[nl]|Aug|Sept|Oct|Nov|Dec|Red|Orange|Gold|Green|Teal|Blue|Indigo|Purple|Pink|Grey)\b/g;
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const nameOf = (control) => control.ariaLabel ?? control.textContent;
  const plain = (text) => text.replace(/“.*”/, '').replace(ONE_OF_MANY, '#');
  const top = () => [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const wait = (ms) => new Promise((done) => setTimeout(done, ms));

  /** Controls of one kind, such as the days of a month, share a key. */
  function keyOf(control) {
    const row = control.closest('[data-testid=occurrence-row], [data-testid=search-result]');
    const inRow = row ? [...row.querySelectorAll(CONTROLS)] : [];
    const kind = row
      ? `row control ${inRow.indexOf(control)} of ${inRow.length}`
      : plain(control.dataset.testid ?? nameOf(control));
    return `${plain(top().ariaLabel ?? '')}: ${kind}`;
  }

  const controls = () =>
    [...top().querySelectorAll(CONTROLS)].filter((each) => isShown(each) && !each.disabled);

  /** Tasks, states and settings. What is armed follows from those, a little later. */
  const records = () =>
    Object.fromEntries(
      Object.entries(localStorage).filter(([key]) => /\/task\/|\/settings$/.test(key)),
    );
  const changed = (before, after) =>
    Object.keys({ ...before, ...after }).filter((key) => before[key] !== after[key]);

  function tap(x, y) {
    const target = document.elementFromPoint(x, y);
    const click = { bubbles: true, detail: 1, clientX: x, clientY: y };
    if (!target.matches('input')) target.dispatchEvent(new PointerEvent('click', click));
    return target.closest(CONTROLS);
  }

  function find(key) {
    const control = controls().find((each) => keyOf(each) === key);
    control?.scrollIntoView({ block: 'center' });
    return control;
  }

  async function doubleTap(key) {
    const control = find(key);
    if (!control) return null;
    const { x, y, width, height } = control.getBoundingClientRect();
    const point = [x + width / 2, y + height / 2];
    const [start, name] = [records(), nameOf(control)];
    const first = tap(...point);
    await Promise.resolve();
    const drawnAt = performance.now();
    await wait(150);
    const between = records();
    const gap = performance.now() - drawnAt;
    const second = tap(...point);
    await wait(30);
    // A second tap on the same control may change the same records again.
    const isSame = second === first && second !== null && nameOf(second) === name;
    const own = changed(start, between);
    const strays = changed(between, records()).filter((each) => !(isSame && own.includes(each)));
    return { gap, strays };
  }

  window.taps = {
    doubleTap,
    open: (key) => find(key).click(),
    view: () =>
      wait(30).then(() => ({
        keys: [...new Set(controls().map(keyOf))],
        isSheet: top() !== document.body,
        heading: plain([...document.querySelectorAll('h1')].find(isShown)?.textContent ?? ''),
        // A sheet starts below the window, and slides up.
        firstY: controls()[0]?.getBoundingClientRect().y ?? 0,
      })),
  };
}

/** A gap this long means that the machine was busy, and the two taps were no double tap. */
const SLOW_MS = 400;
const DEPTH = 2;

/**
 * Double-taps each kind of control on the screen that `reach` leads to, and in every sheet and
 * folded part that opens from it. Gives the keys tried, and each second tap that changed a record.
 */
export async function doubleTapEverything(app, reach, isWanted) {
  const { page } = app;
  const saved = await page.evaluate(() => ({ at: Date.now(), items: { ...localStorage } }));
  await page.addInitScript(installTools);
  await page.addInitScript((items) => {
    localStorage.clear();
    Object.assign(localStorage, items);
  }, saved.items);

  async function viewAtRest() {
    for (let before; ;) {
      const view = await page.evaluate(() => window.taps.view());
      const isSeated = !view.isSheet || view.firstY < page.viewportSize().height - 48;
      if (isSeated && JSON.stringify(view) === before) return view;
      before = JSON.stringify(view);
    }
  }

  /** Starts again from the saved data, and taps the keys of `path`. */
  async function restart(path) {
    await page.clock.setSystemTime(saved.at);
    await app.reload();
    await reach();
    for (const key of path) {
      await viewAtRest();
      await page.evaluate((each) => window.taps.open(each), key);
    }
    return viewAtRest();
  }

  async function doubleTap(key) {
    await app.pause();
    const result = await page.evaluate((each) => window.taps.doubleTap(each), key);
    return result && result.gap < SLOW_MS ? { ...result, view: await viewAtRest() } : null;
  }

  const [tried, seen, faults, paths] = [new Set(), new Set(), [], [[]]];
  for (const path of paths) {
    const home = await restart(path);
    const keys = home.keys.filter((key) => isWanted(key) && !tried.has(key));
    for (const key of home.keys) seen.add(key);
    const opensMore = ({ keys, isSheet, heading }) =>
      path.length < DEPTH &&
      (isSheet || (!home.isSheet && heading === home.heading)) &&
      keys.some((key) => isWanted(key) && !seen.has(key));

    for (const key of keys) {
      // Starting again is slow, so it waits until the control is gone, or its path is needed.
      let result = await doubleTap(key);
      if (result && opensMore(result.view) && key !== keys[0]) result = null;
      for (let attempt = 0; !result; attempt++) {
        if (attempt === 5) throw new Error(`"${key}" could not be double-tapped`);
        await restart(path);
        result = await doubleTap(key);
      }
      tried.add(key);
      faults.push(...result.strays.map((record) => `${key} changed ${record}`));
      if (opensMore(result.view)) {
        for (const each of result.view.keys) seen.add(each);
        paths.push([...path, key]);
      }
      if (result.view.isSheet && !home.isSheet) await page.keyboard.press('Escape');
    }
  }
  return { tried: [...tried], faults };
}
