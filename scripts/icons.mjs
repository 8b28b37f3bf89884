// Draws the app's icons into assets/images: an alarm clock whose hands make a tick.
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';

const ACCENT = '#405DF0';

const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke="#fff"
     stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="50" cy="53" r="31"/>
    <path d="M37 54l10 10 17-20M14 25L26 14M86 25L74 14M27 78l-6 8M73 78l6 8"/>
  </g>`;
const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${ACCENT}"/>`;

const ICONS = [
  ['icon', 1024, tile(0) + mark(0.68)],
  ['adaptive-icon', 1024, mark(0.5)],
  ['splash-logo', 512, tile(26) + mark(0.68)],
  ['favicon', 96, tile(22) + mark(0.8)],
];

const browser = await chromium.launch(launchOptions);
for (const [name, size, shapes] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${shapes}</svg></body>`,
  );
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
