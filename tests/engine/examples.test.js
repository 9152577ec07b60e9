import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { playFrames } from '../../core/engine/play-frames.js';
import { isLive } from '../../core/engine/run.js';
import { PROJECT_FILE } from '../../core/projects/res-paths.js';
import { waitFor } from '../support/engine.js';
import { fixture, openTestWorkspace } from '../support/workspace.js';

const ASSETS = path.join(import.meta.dirname, '../../assets');

// What each game and its pilot (tests/fixtures/examples) print, ending with "Play again".
const PLAYTHROUGHS = {
  platformer2d: [
    'HUD: 0 / 18, Reach the flag!',
    'Bitten, back at (310.0, 540.0)',
    'Fell, back at (2570.0, 530.0)',
    'Goal reached with 18 of 18 coins',
    'Enemies left: 0',
    'HUD: 18 / 18, You made it!',
    'HUD: 0 / 18, Reach the flag!',
  ],
  platformer3d: [
    'HUD: 0 / 12, Reach the flag!',
    'Fell, back at (-7.0, 1.0, -18.0)',
    'Goal reached with 12 of 12 coins',
    'Enemies left: 0',
    'HUD: 12 / 12, You made it!',
    'HUD: 0 / 12, Reach the flag!',
  ],
};

async function openCopy(t, name) {
  const workspace = await openTestWorkspace(path.join(ASSETS, name));
  t.after(() => workspace.close());
  return workspace;
}

for (const [name, prints] of Object.entries(PLAYTHROUGHS)) {
  test(`scripted touches play ${name} to its goal with no error or warning`, async (t) => {
    const { folder, documents, run, output } = await openCopy(t, `examples/${name}`);
    fs.cpSync(fixture('examples'), path.join(folder, 'pilot'), { recursive: true });
    await documents.load(PROJECT_FILE);
    const autoload = `\n[autoload]\n\nPilot="*res://pilot/${name}.gd"\n`;
    documents.setText(PROJECT_FILE, documents.text(PROJECT_FILE) + autoload);

    await run.start({ args: ['--fixed-fps', '60'] });
    await waitFor(() => !isLive(run.store.getState().session), 'the pilot to finish');

    const { errors, lines } = output.store.getState();
    assert.deepEqual(errors, []);
    assert.deepEqual(
      lines.map((line) => line.text),
      prints,
    );
    assert.equal(run.store.getState().session.state, 'ended');
  });

  test(`the preview notices at once that ${name} has its own touch controls`, async (t) => {
    const workspace = await openCopy(t, `examples/${name}`);
    await playFrames(workspace, { frames: 5 });
    assert.equal(workspace.run.store.getState().hasOwnControls, true);
  });
}

for (const name of ['2d', '3d']) {
  test(`the ${name} template runs with no error or warning`, async (t) => {
    const workspace = await openCopy(t, `templates/${name}`);
    const { ran, errors, warnings } = await playFrames(workspace, { frames: 10 });
    assert.deepEqual({ ran, errors, warnings }, { ran: true, errors: [], warnings: [] });
  });
}
