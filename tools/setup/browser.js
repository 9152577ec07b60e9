import path from 'node:path';
import { chromium } from 'playwright-core';
import { canInstallPackages, installPackage } from './debian.js';
import { capture, findProgram, progress, REPOSITORY } from './programs.js';

const INSTALLED = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

async function install() {
  if (canInstallPackages()) return installPackage('chromium');
  progress("Fetching Playwright's Chromium (once)");
  const cli = path.join(REPOSITORY, 'node_modules/playwright-core/cli.js');
  return capture(process.execPath, [cli, 'install', '--no-shell', 'chromium']);
}

/** The path of a Chromium for the browser tests. */
export async function setUpBrowser() {
  const names = [process.env.CHROMIUM, ...INSTALLED, chromium.executablePath()].filter(Boolean);
  if (!findProgram(...names)) {
    await install().catch((cause) => {
      throw new Error('No browser was found. Install Chromium, or set CHROMIUM to it.', { cause });
    });
  }
  return findProgram(...names);
}
