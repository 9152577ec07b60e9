import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { REPOSITORY } from '../../tools/setup/programs.js';
import { launchBrowser, openPage } from '../support/browser.js';
import { temporaryFolder, waitFor } from '../support/engine.js';
import { fillFolder } from '../support/projects.js';

const PROJECTS_DIR = temporaryFolder();
fillFolder(path.join(PROJECTS_DIR, 'Mine'), path.join(REPOSITORY, 'assets/templates/2d'));

/** Runs `npm start` until it prints its address or ends. */
async function start(t, PORT) {
  const env = { ...process.env, PORT, PROJECTS_DIR };
  const child = spawn(process.execPath, ['tools/start.js'], { cwd: REPOSITORY, env });
  let output = '';
  let code;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then((end) => ([code] = end));
  const stop = () => child.kill() && ended;
  t.after(stop);
  await waitFor(() => code !== undefined || output.includes('running at'), 'the address', 300000);
  return { output, code, stop, address: /running at (\S+)/.exec(output)?.[1] };
}

test('the app draws a project, and still trusts it after a restart on the same port', async (t) => {
  const first = await start(t, '0');
  const { port } = new URL(first.address);
  const browser = await launchBrowser();
  t.after(() => browser.close());
  const app = await openPage(browser, first.address);
  const openProject = () => app.tap(app.page.getByLabel(/^Open /).first());
  await openProject();
  await app.tap('Open');
  await app.waitForEnginePicture();

  const clash = await start(t, port);
  assert.equal(clash.code, 1);
  assert.match(clash.output, new RegExp(`Port ${port} is in use`));

  await app.tap('Back to projects');
  await app.find('Import').waitFor();
  await app.page.goto('about:blank');
  await first.stop();
  const second = await start(t, port);
  await app.page.goto(second.address);
  await openProject();
  await app.waitForEnginePicture();
  assert.deepEqual(app.errors, []);

  await second.stop();
  fs.rmSync(/packs: (.*)/.exec(second.output)[1], { recursive: true });
});

test('a PORT that is no port is refused', async (t) => {
  const { code, output } = await start(t, 'eighty');
  assert.deepEqual([code, output], [1, 'PORT must be a number up to 65535, not "eighty".\n']);
});
