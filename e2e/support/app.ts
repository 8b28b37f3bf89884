import { expect, test as base } from '@playwright/test';

/** A Wednesday. London's clocks show UTC in winter. */
const START = '2027-01-06T10:20';

/** The app as a person drives it. */
export class App {
  constructor(page) {
    this.page = page;
  }

  button = (name, within = this.page) =>
    within.getByRole('button', { name, exact: typeof name === 'string' });
  tap = (name, within) => this.press(this.button(name, within));
  tab = (name) => this.press(this.page.getByTestId(`tab-${name}`));
  text = (text) => this.page.getByText(text).filter({ visible: true });
  rows = (text = '') =>
    this.page.getByTestId('occurrence-row').filter({ hasText: text, visible: true });
  day = (date) => this.page.getByTestId(`day-${date}`);
  stat = (name) => this.page.getByTestId(`stat-${name}`);
  field = (label) => this.page.getByLabel(label, { exact: true }).and(this.page.locator('input'));
  get title() {
    return this.page.getByRole('textbox', { name: 'Title' });
  }
  get sheet() {
    return this.page.getByRole('dialog');
  }
  get cards() {
    return this.page.getByTestId('notification-card');
  }
  get alarm() {
    return this.page.getByTestId('alarm-screen');
  }

  /** A deliberate click. It waits where the app would take it for the second half of a double tap. */
  async press(control) {
    const isWhereTheLastWas = await control.evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const last = window.lastClick;
      const distance = last && Math.hypot(last.x - x - width / 2, last.y - y - height / 2);
      // A sheet's button may still be on its way up.
      const isSliding = element.closest('[role=dialog]') !== null;
      return last && performance.now() - last.at < 1500 && (distance < 8 || isSliding);
    });
    if (isWhereTheLastWas) await this.pause();
    await control.click();
  }

  /** Lets the half second pass in which a tap can be taken for a stray one. */
  pause = () => this.page.clock.fastForward(600);

  async open(time = START) {
    await this.page.clock.install({ time: new Date(`${time}Z`) });
    await this.page.addInitScript(() => {
      const note = ({ x, y }) => (window.lastClick = { x, y, at: performance.now() });
      addEventListener('click', note, true);
    });
    await this.page.goto('/');
    await this.page.getByTestId('tab-today').waitFor();
  }

  async reload() {
    await this.page.reload();
    await this.page.getByTestId('tab-today').waitFor();
  }

  /** Jumps to a UTC time. Each timer that was due fires once, as after a laptop's sleep. */
  async jumpTo(time) {
    const now = await this.page.evaluate(() => Date.now());
    await this.page.clock.fastForward(Date.parse(`${time}Z`) - now);
  }

  async add(text, prepare = async () => {}) {
    await this.tap('Add task');
    await this.title.fill(text);
    await prepare();
    await this.save();
  }

  async save() {
    await this.tap('Save');
    await expect(this.title).toBeHidden();
  }

  edit = (text) => this.press(this.rows(text).first().getByRole('button').first());
  tick = (text) => this.press(this.rows(text).first().getByRole('checkbox'));

  async swipe(target, distance) {
    const box = await target.boundingBox();
    const x = box.x + box.width / 2 - distance / 2;
    const y = box.y + Math.min(box.height / 2, 30);
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance, y, { steps: 8 });
    await this.page.mouse.up();
  }

  /** Turns the wheel until the row is on the screen: a list draws it well before that. */
  async scrollDownTo(text) {
    await this.rows().first().hover();
    await expect(async () => {
      await this.page.mouse.wheel(0, 3000);
      await expect(this.rows(text)).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [50] });
  }

  async openAdvanced() {
    await this.tab('settings');
    await this.tap('Advanced settings');
  }

  async chooseFile(contents) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Import');
    const buffer = Buffer.from(typeof contents === 'string' ? contents : JSON.stringify(contents));
    await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  }

  /** Imports a backup, and returns to Today. */
  async load(contents) {
    await this.openAdvanced();
    await this.chooseFile(contents);
    await this.tap('Replace all data');
    await this.text(/^Imported/).waitFor();
    await this.reload();
  }

  /** From Advanced settings. */
  async exportText() {
    const download = this.page.waitForEvent('download');
    await this.tap('Export');
    return Buffer.concat(await (await (await download).createReadStream()).toArray()).toString();
  }

  /** The UTC minute of each armed alarm, read from the store. */
  armed = () =>
    this.page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith('planner\\alarm/'))
        .map((key) => new Date(JSON.parse(localStorage[key]).fireAt).toISOString().slice(0, 16))
        .sort(),
    );
  expectArmed = (times) => expect.poll(this.armed).toEqual(times);
}

/** Every test also fails on a console error, or on a request to another origin. */
export const test = base.extend({
  expectedErrors: [null, { option: true }],
  app: async ({ page, baseURL, expectedErrors }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) faults.push(`Requested ${request.url()}`);
    });
    await use(new App(page));
    expect(faults.filter((fault) => !expectedErrors?.test(fault))).toEqual([]);
  },
});

export { expect };
