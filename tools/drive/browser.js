import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { rootsIn } from '../../host/node-adapters.js';
import { startHost } from '../../host/server.js';
import { setUpBrowser } from '../setup/browser.js';
import { setUpEngine } from '../setup/godot.js';
import { REPOSITORY } from '../setup/programs.js';
import { temporaryFolder } from '../setup/temporary.js';
import { buildWeb } from '../setup/web-build.js';
import { fillFolder } from './folders.js';
import { decodePicture } from './picture.js';
import { createTouch } from './touch.js';

export const SIZES = {
  small: { width: 640, height: 360 },
  phone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

const SCREENSHOTS = path.join(REPOSITORY, '.cache/screenshots');

// Without a graphics card, pages are far cheaper to draw on the processor than through emulated GL.
const BROWSER_ARGS = [
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--disable-accelerated-2d-canvas',
];

export const launchBrowser = async () =>
  chromium.launch({ executablePath: await setUpBrowser(), args: BROWSER_ARGS });

/** A touch page on the app at `address`. `storage` is AsyncStorage's first `{ key: text }`. */
export async function openPage(browser, address, { size = 'phone', scale = 1, storage = {} } = {}) {
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport: SIZES[size] ?? size,
    deviceScaleFactor: scale,
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: new URL(address).origin, localStorage }] },
  });
  page.setDefaultTimeout(45000);

  const errors = [];
  page.on('pageerror', (error) => {
    errors.push(error.stack ?? error.message);
    console.error('Uncaught in the page:', errors.at(-1));
  });
  page.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
  await page.goto(address);

  return {
    ...(await createTouch(page)),
    page,
    /** Uncaught exceptions and console errors so far. */
    errors,
    resize: (to) => page.setViewportSize(SIZES[to] ?? to),
    waitForEnginePicture: () => page.getByTestId('engine-picture').waitFor(),
    /** The whole screen's pixels, as `decodePicture` gives them. */
    picture: async () => decodePicture(await page.screenshot({ scale: 'css' })),
    async screenshot(name) {
      const file = path.join(SCREENSHOTS, `${name}.png`);
      await page.screenshot({ path: file });
      return file;
    },
  };
}

/**
 * `openPage` with a browser, a host and a Projects folder of its own. `close()` ends them all.
 * - `projects`: `{ folder name: a folder to copy | { path: text or bytes } }`.
 * - `engine`: true (it draws), 'headless' (it answers but draws nothing) or false (there is none).
 */
export async function openApp({ projects = {}, engine = true, ...pageOptions } = {}) {
  const webFolder = await buildWeb();
  const roots = rootsIn(temporaryFolder());
  for (const [name, source] of Object.entries(projects))
    fillFolder(path.join(roots.Projects, name), source);
  const getProgram = engine
    ? () => setUpEngine({ pictures: engine === true, maxFps: 30 })
    : undefined;
  const browser = await launchBrowser();
  const host = await startHost({ port: 0, webFolder, roots, getProgram });
  const close = () => Promise.all([browser.close(), host.close()]);
  const readText = (appPath) => fs.readFileSync(host.files.enginePath(appPath), 'utf8');

  try {
    const app = await openPage(browser, host.address, pageOptions);
    return { ...app, host, roots, files: host.files, readText, close };
  } catch (error) {
    await close();
    throw error;
  }
}
