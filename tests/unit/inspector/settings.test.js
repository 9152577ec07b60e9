import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROJECT_FILE } from '../../../core/projects/res-paths.js';
import { openInspector } from '../../support/inspector.js';

const SETTINGS = `config_version=5

[autoload]

First="*res://first.gd"
Second="res://first.gd"

[input]

; Ours.
jump={
"deadzone": 0.50,
"events": [Object(InputEventKey,"ctrl_pressed":true,"keycode":32,"script":null)
]
}
run={
"deadzone": 0.5,
"events": []
}
`.replaceAll('\n', '\r\n');
const FILES = { 'project.godot': SETTINGS, 'first.gd': '', 'timer.gd': '', 'song.ogg': '' };
const SCENE = `
[ext_resource type="AudioStream" path="res://song.ogg" id="1"]

[node name="Area" type="Area2D"]

[node name="Music" type="AudioStreamPlayer" parent="."]
stream = ExtResource("1")`;

test('the input map and the autoloads change only their own lines', async (t) => {
  const app = await openInspector(t, SCENE, FILES);
  const { inspector, documents } = app;
  await app.workspace.open(PROJECT_FILE);
  function changes(edit, from, to) {
    edit();
    assert.equal(app.text(PROJECT_FILE), SETTINGS.replace(from, to));
    documents.undo(PROJECT_FILE);
  }

  inspector.setFilter({ query: 'jump' });
  assert.equal(app.row('input_0/events').detail[0].title, 'Ctrl+Space');
  changes(() => app.set('input_1/deadzone', '0.25'), '0.5,', '0.25,');
  changes(() => app.set('input_1/name', '"run fast"'), 'run=', '"run fast"=');
  changes(() => inspector.removeItem({ list: 'input', index: 1 }), /run=[^]*/, '');
  changes(() => app.set('autoload_0/name', '"Zero"'), 'First', 'Zero');
  changes(() => app.set('autoload_0/global_variable', 'false'), '*', '');
  changes(
    () => inspector.moveItem({ list: 'autoload', index: 1 }, -1),
    /(First.*)\r\n(.*)/,
    '$2\r\n$1',
  );
  changes(
    () => inspector.addItem('autoload', 'res://timer.gd'),
    /Second.*/,
    '$&\r\nGameTimer="*res://timer.gd"',
  );

  await app.refuses(() => app.set('input_1/name', '"jump"'), /already taken/);
  await app.refuses(() => inspector.addItem('input', 'a/b'), /cannot hold/);
  await app.refuses(() => app.set('autoload_0/name', '"Node"'), /name of a class/);
  await app.refuses(() => app.set('autoload_0/name', '"if"'), /Scripts use this name/);
});

test('a layer’s name reaches the layer grids', async (t) => {
  const app = await openInspector(t, SCENE, FILES);
  await app.workspace.open(PROJECT_FILE);
  app.set('layer_names/2d_physics/layer_2', '"mobs"');
  app.set('display/window/size/viewport_width', '1152');
  assert.equal(
    app.text(PROJECT_FILE),
    `${SETTINGS}\r\n[layer_names]\r\n\r\n2d_physics/layer_2="mobs"\r\n`,
  );
  await app.select('.');
  app.inspector.setFilter({ query: 'mask' });
  assert.deepEqual(app.row('collision_mask').field.choices.slice(0, 3), ['', 'mobs', '']);
});

test('a sound’s loop is an import option, and looking writes no file', async (t) => {
  const app = await openInspector(t, SCENE, FILES);
  const path = 'res://song.ogg.import';
  await app.select('Music');
  await app.enter('stream');
  assert.equal(await app.workspace.files.stat(path), null);
  await app.inspector.addImportFile('res://song.ogg');
  app.set('params/loop', 'true');
  assert.match(app.text(path), /importer="oggvorbisstr"[^]*\[params\]\n\nloop=true\n$/);
  app.inspector.revert('params/loop');
  assert.match(app.text(path), /loop=false/);
});

test('an edit of the scene, or Back, leaves a file’s page, so that Undo acts on the scene', async (t) => {
  const app = await openInspector(t, SCENE, FILES);
  const { sceneOps, tabs } = app.workspace;
  await app.select('.');
  for (const leave of [
    () => sceneOps.setVisible([app.node('.')], false),
    () => app.inspector.backTo(-1),
  ]) {
    await app.workspace.open(PROJECT_FILE);
    app.set('application/config/name', '"Game"');
    assert.equal(app.crumb().title, 'Project Settings');
    leave();
    assert.deepEqual([app.crumb().title, tabs.store.getState().inspectedPath], ['Area', null]);
  }
});
