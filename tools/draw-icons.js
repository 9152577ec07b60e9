import path from 'node:path';
import { chromium } from 'playwright-core';
import { setUpBrowser } from './setup/browser.js';
import { REPOSITORY } from './setup/programs.js';

const [CORAL, SLATE] = ['#fa4447', '#414d63'];

// A play button with a drag handle on each corner: edit, then play.
const CORNERS = [
  [37, 28],
  [75, 50],
  [37, 72],
];
const handle = ([x, y]) =>
  `<rect x="${x - 6}" y="${y - 6}" width="12" height="12" rx="3.2" fill="${SLATE}"/>`;
const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-52 -50)" stroke="#fff" stroke-width="3">
    <polygon points="${CORNERS.join(' ')}" fill="#fff"/>${CORNERS.map(handle).join('')}
  </g>`;
const ROUND = `<circle cx="50" cy="50" r="50" fill="${CORAL}"/>${mark(1)}`;

const ICONS = {
  'icon.png': [1024, `<rect width="100" height="100" fill="${CORAL}"/>${mark(1.05)}`],
  // Android may mask all but the middle two thirds.
  'adaptive-icon.png': [1024, mark(0.68)],
  'splash-icon.png': [512, ROUND],
  'logo.png': [120, ROUND],
  'favicon.png': [48, ROUND],
};

const browser = await chromium.launch({ executablePath: await setUpBrowser() });
try {
  const page = await browser.newPage();
  for (const [name, [size, shapes]] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${shapes}</svg>`);
    await page.screenshot({ path: path.join(REPOSITORY, 'assets', name), omitBackground: true });
  }
} finally {
  await browser.close();
}
