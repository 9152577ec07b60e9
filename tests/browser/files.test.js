import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openApp } from '../support/browser.js';
import { waitFor } from '../support/engine.js';
import { exifHeader, pngOf, sceneUsing } from '../support/project-files.js';

const AWKWARD = 'é #1 [50%]';
const PROJECT = {
  'project.godot':
    'config_version=5\n\n[application]\n\nconfig/name="Game"\nrun/main_scene="res://main.tscn"\n',
  'main.tscn': `${sceneUsing('res://hero.png')}\n[node name="Hero" type="Sprite2D" parent="."]\ntexture = ExtResource("1")\n`,
  'hero.gd': 'extends Node\n\nconst LOOK = preload("hero.png")\n',
  'hero.png': pngOf(16, 24),
  'art/coin.png': pngOf(8),
  'zone/broken.tscn': sceneUsing('res://gone.png'),
  ...Object.fromEntries(Array.from({ length: 30 }, (_, index) => [`zone/${index}.txt`, ''])),
};

let app;
const onDisk = (name) => app.readText(`Projects/Game/${name}`);
const exists = (name) => app.files.stat(`Projects/Game/${name}`);
const row = (name) => app.page.getByTestId('files-dock').getByLabel(name, { exact: true });
const see = (name) => app.find(name).waitFor();

async function tapAll(...names) {
  for (const name of names) await app.tap(name);
}

async function pickFiles(button, files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles(files);
}

before(async () => {
  app = await openApp({
    size: { width: 1180, height: 1000 },
    projects: { Game: PROJECT },
    engine: false,
  });
  await tapAll('Open Game', 'Open');
  await see(/^Main scene/);
});

after(async () => {
  await app.close();
  assert.deepEqual(app.errors, []);
});

test('a swipe scrolls, and moves and opens nothing', async () => {
  await app.tap(row('zone'));
  await app.swipe(row('3.txt'), { dy: -200 });
  const list = app.page.getByLabel('Project files');
  await waitFor(() => list.evaluate((element) => element.scrollTop > 100));
  assert.ok(await exists('zone/3.txt'));
  assert.equal(await app.page.getByRole('dialog').count(), 0);
  await app.tap(row('Fold zone'));
});

test('a file dragged onto a folder moves with its references, and Undo moves it back', async () => {
  await app.holdAndDrag(row('hero.png'), row('art'), { beforeLift: () => see('Move to art') });
  await see('Moved hero.png to art');
  assert.equal(onDisk('hero.gd'), PROJECT['hero.gd'].replace('"hero', '"art/hero'));
  await app.tap('Undo');
  await waitFor(() => exists('hero.png'));
  assert.equal(onDisk('main.tscn'), PROJECT['main.tscn']);
});

test('a file dragged out makes a node in the viewport, and fills a field in the inspector', async () => {
  await app.tap('Hero');
  await app.holdAndDrag(
    row('coin.png'),
    app.page.getByRole('button', { name: 'Texture', exact: true }).first(),
  );
  await app.holdAndDrag(row('coin.png'), { x: 600, y: 400 });
  await see('Coin');
  await app.tap('Save');
  await waitFor(() => onDisk('main.tscn').includes('[node name="Coin" type="Sprite2D"'));
  assert.doesNotMatch(onDisk('main.tscn'), /hero\.png/);
});

test('a name is checked as typed, and an awkward one still shows its picture', async () => {
  await app.hold(row('hero.png'));
  await app.tap('Rename');
  await app.find('Name').fill('a:b');
  await see('A name cannot contain “:”.');
  await app.find('Name').fill(AWKWARD);
  await tapAll('Rename', row(`${AWKWARD}.png`));
  await see('16 × 24');

  await app.tap('Close');
});

test('a sideways photo arrives upright', async () => {
  const wide = await app.page.screenshot({
    type: 'jpeg',
    clip: { x: 0, y: 0, width: 40, height: 20 },
  });
  const buffer = Buffer.concat([exifHeader(6), wide.subarray(2)]);
  await app.tap('New or add files');
  await pickFiles('From Files', [{ name: 'camera.jpg', mimeType: 'image/jpeg', buffer }]);
  await app.tap(row('camera.jpg'));
  await see('20 × 40');
  assert.doesNotMatch(onDisk('camera.jpg'), /Exif/);
  await app.tap('Close');
});

test('Quick Open finds a scene, which names its missing file and is repaired', async () => {
  await app.tap('Quick Open');
  await app.find('Search files').fill('brkn');
  await app.tap('broken.tscn');
  await see('broken.tscn is missing gone.png');
  await tapAll('Repair', 'Replace gone.png', 'coin.png');
  await see('Uses 1 file');
  assert.equal(onDisk('zone/broken.tscn'), sceneUsing('res://art/coin.png'));
  await app.tap('Close');
});

test('in the grid, several files are dragged into a folder', async () => {
  await tapAll('File options', 'Show as grid', 'File options', 'Select several');
  await tapAll(row('camera.jpg'), row('hero.gd'));
  await app.holdAndDrag(row('hero.gd'), row('art'));
  await see('Moved 2 items to art');
  await row('Leave art').waitFor();
  assert.ok(await exists('art/camera.jpg'));
  assert.ok(onDisk('art/hero.gd').includes(`preload("../${AWKWARD}.png")`));
});
