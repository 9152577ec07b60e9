// A fox dodges wasps. The game is built from New Project and played, all by touch.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { PNG } from 'pngjs';
import { encodeWav, SOUNDS } from '../../tools/art/sounds.js';
import { REPOSITORY } from '../../tools/setup/programs.js';
import { openApp } from '../support/browser.js';
import { driveEditor } from '../support/editor-driver.js';
import { waitForPatch } from '../support/patches.js';

const FOX_ORANGE = [245, 120, 60];
const WASP_YELLOW = [255, 201, 51];
const MEADOW_GREEN = [40, 110, 60];
const START_BUTTON = { x: 422, y: 360 };

const read = (path) => fs.readFileSync(`${REPOSITORY}/${path}`);
const script = (name) => String(read(`tests/fixtures/first-game/${name}`));
const sheet = (name) => ({
  name,
  mimeType: 'image/svg+xml',
  buffer: read(`assets/examples/platformer2d/sprites/${name}`),
});
const TUNE = { name: 'tune.wav', mimeType: 'audio/wav', buffer: encodeWav(SOUNDS.checkpoint) };

function meadowPhoto() {
  const png = new PNG({ width: 960, height: 540 });
  png.data.fill(Buffer.from([...MEADOW_GREEN, 255]));
  return { name: 'meadow.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

describe('a first game, by touch alone', () => {
  let app, editor;
  before(async () => {
    app = await openApp({ size: 'phone' });
    editor = driveEditor(app);
  });
  after(() => app.close());

  /** Each step builds on the last, so once one has failed the rest fail at once. */
  let failed = null;
  const step = (name, run) =>
    test(name, async (t) => {
      assert.equal(failed, null);
      try {
        await run();
      } catch (error) {
        failed = name;
        t.diagnostic(`The screen then: ${await app.screenshot('first-game-failure')}`);
        throw error;
      }
    });

  async function addAnimatedSprite(parent, file, { columns, rows, cells }) {
    await editor.addNode(parent, 'AnimatedSprite2D');
    await editor.field('Sprite Frames');
    await editor.choose('New');
    await editor.tap('Add Frames');
    await editor.choose('From a Sprite Sheet', file);
    await editor.choose('Columns', columns, 'OK', 'Rows', rows, 'OK');
    await editor.choose(...cells.map((column) => `Row 1, column ${column}`));
    await editor.choose(`Add ${cells.length} frames`);
  }

  async function addCircle(parent, radius) {
    await editor.addNode(parent, 'CollisionShape2D');
    await editor.field('Shape');
    await editor.choose('New', 'CircleShape2D');
    await editor.setNumber('Radius', radius);
  }

  step('a new project gets its window size and input map', async () => {
    await editor.tap('New');
    await editor.answer('Wasp Meadow', 'Create');
    await editor.tap('Menu', 'Project Settings', 'Application group', 'Window group');
    await editor.setNumber('Width', 960);
    await editor.setNumber('Height', 540);
    await editor.tap('Window group', 'Input Map group');
    for (const key of ['Left', 'Right', 'Up', 'Down']) {
      const action = `move_${key.toLowerCase()}`;
      await editor.tap('Add Action');
      await editor.answer(action, 'Add');
      await app.find(`${action} Name`).waitFor();
      await editor.tap('Add Input');
      await editor.choose('Key', key);
    }
  });

  step('pictures and a looping tune come in through the pickers', async () => {
    await editor.tap('Files');
    await editor.addFiles('From Photos', [meadowPhoto()]);
    await editor.useFile('meadow.png', 'Add to scene');
    await editor.addFiles('From Files', [sheet('fox.svg'), sheet('wasp.svg'), TUNE]);
    await editor.useFile('tune.wav', 'Import options');
    await editor.tap('Set Options', 'Loop Mode');
    await editor.choose('Forward');
    await editor.tap('Scene', editor.row('Meadow'), 'Offset group', 'Centered');
  });

  step('the fox is animated, has a shape and signals a sting', async () => {
    await editor.newScene('Area2D', 'fox');
    await addAnimatedSprite('Fox', 'fox.svg', { columns: '6', rows: '2', cells: [1, 2, 3] });
    await addCircle('Fox', 40);
    await editor.attachScript('Fox', script('fox.gd'));
    await editor.connect('Fox', 'body_entered');
  });

  step('a wasp flies without gravity, and goes once it is off screen', async () => {
    await editor.newScene('RigidBody2D', 'wasp');
    await editor.tap('Groups', 'New Group');
    await editor.answer('wasps', 'Add');
    await editor.tap('Properties');
    await editor.setNumber('Gravity Scale', 0);
    await addAnimatedSprite('Wasp', 'wasp.svg', { columns: '2', rows: '1', cells: [1, 2] });
    await waitForPatch(app, WASP_YELLOW, undefined, 'Viewport');
    await addCircle('Wasp', 24);
    await editor.addNode('Wasp', 'VisibleOnScreenNotifier2D');
    await editor.connect('VisibleOnScreenNotifier2D', 'screen_exited', 'queue_free');
    await editor.attachScript('Wasp', script('wasp.gd'));
  });

  step('the HUD anchors a score and a Start button', async () => {
    await editor.newScene('CanvasLayer', 'hud');
    for (const [type, name, text, anchor] of [
      ['Label', 'Score', '0', 'Center Top'],
      ['Button', 'Start', 'Start', 'Center Bottom'],
    ]) {
      await editor.addNode('Hud', type, name);
      await editor.setText('Text', text);
      await editor.setNumber('Font Size', 64);
      await editor.field('Anchors Preset');
      await editor.choose(anchor);
    }
    await editor.attachScript('Hud', script('hud.gd'));
    await editor.connect('Start', 'pressed');
  });

  step('the main scene sends wasps from a path, on timers', async () => {
    await editor.tap(/^main(, unsaved)?$/);
    for (const sample of ['Sprite', 'Label']) {
      await editor.select(sample);
      await editor.nodeMenu('Delete');
    }
    await editor.instantiate('Main', 'fox.tscn', 'Fox');
    await editor.setNumber('Position X', 380, 360);
    await editor.instantiate('Main', 'hud.tscn', 'Hud');
    await editor.addNode('Main', 'Timer', 'WaspTimer');
    await editor.addNode('Main', 'Timer', 'ScoreTimer');
    await editor.setNumber('Wait Time', 0.5);
    await editor.addNode('Main', 'AudioStreamPlayer', 'Tune');
    await editor.field('Stream');
    await editor.choose('Load', 'tune.wav');

    await editor.addNode('Main', 'Path2D');
    await editor.field('Curve');
    await editor.choose('New');
    await editor.tap('Add Point', 'Add Point');
    await editor.setNumber('Point 1 Position X', 960);
    // Framed, the path has the handle for a new point in the middle of the view.
    await editor.tap('Frame Selected');
    const middle = await app.pointOf('Viewport');
    await waitForPatch(app, MEADOW_GREEN, (meadow) => meadow.y > middle.y + 40, 'Viewport');
    await app.swipe('Viewport', { dy: -25 });
    await app
      .find('Point 1 Position Y')
      .getByText(/^-\d+$/)
      .waitFor();
    await editor.addNode('Path2D', 'PathFollow2D');
  });

  step('its script gets the wasp scene and the signals', async () => {
    await editor.attachScript('Main', script('main.gd'));
    await editor.field('Wasp Scene');
    await editor.choose('Load', 'wasp.tscn');
    await editor.connect('Fox', 'stung');
    await editor.connect('Hud', 'started');
    await editor.connect('WaspTimer', 'timeout');
    await editor.connect('ScoreTimer', 'timeout');
  });

  step('in the preview, the stick moves the fox', async () => {
    await editor.tap('Run', /^Buy for/);
    const stick = await app.pointOf('Left stick');
    const start = await waitForPatch(app, FOX_ORANGE);
    await app.touch('touchStart', [{ ...stick, x: stick.x + 45 }]);
    await waitForPatch(app, FOX_ORANGE, (fox) => fox.x > start.x + 100);
    await app.touch('touchEnd');
  });

  step('after Start the score rises and the tune loops, until a sting ends the game', async () => {
    await editor.tap('Errors and output', 'Output', START_BUTTON);
    const ending = await app.find(/^Stung/).textContent();
    assert.equal(ending, 'Stung, with the tune playing');
    const lines = await app.page.getByText(/^Score \d+$/).allTextContents();
    const [newest, ...earlier] = lines.map((line) => Number(line.split(' ')[1]));
    assert.deepEqual(earlier.slice(0, 2), [newest - 1, newest - 2]);

    await editor.tap('Errors');
    await app.find('No errors').waitFor();
    await editor.tap('Errors and output');
    await waitForPatch(app, FOX_ORANGE, (fox) => fox.width === 0);
    await waitForPatch(app, WASP_YELLOW, (wasps) => wasps.width === 0);
    assert.deepEqual(app.errors, []);
  });
});
