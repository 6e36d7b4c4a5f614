// Draws the app's icon and splash mark. Run `node apps/mobile/assets/draw.mjs` after a change.
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from '../../../e2e/support/chromium.js';

const SIZE = 1024;

/** The cross-section of an I-beam, standing on the baseline. */
function beam(x, height, fill) {
  const [width, flange, web, bottom] = [176, 52, 60, 792];
  const top = bottom - height;
  return `<g fill="${fill}">
    <rect x="${x}" y="${top}" width="${width}" height="${flange}" rx="10"/>
    <rect x="${x + (width - web) / 2}" y="${top}" width="${web}" height="${height}"/>
    <rect x="${x}" y="${bottom - flange}" width="${width}" height="${flange}" rx="10"/>
  </g>`;
}

const risingBeams = beam(208, 260, '#9DB8D0') + beam(424, 410, '#FFFFFF') + beam(640, 560, '#F2B24C');

const PICTURES = {
  'icon.png': `<rect width="${SIZE}" height="${SIZE}" fill="#17405A"/>${risingBeams}`,
  // Android crops its icon and splash to a circle of about 60% of the width.
  'mark.png': `<g transform="translate(512 512) scale(0.72) translate(-512 -512)">${risingBeams}</g>`,
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, shapes] of Object.entries(PICTURES)) {
  await page.setContent(`<body style="margin:0"><svg width="${SIZE}" height="${SIZE}">${shapes}</svg></body>`);
  await page.screenshot({ path: fileURLToPath(new URL(name, import.meta.url)), omitBackground: true });
}
await browser.close();
