import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { NIL } from '../../../core/formats/variant.js';
import { link } from '../../../core/inspector/links.js';
import { fieldTakes } from '../../../core/inspector/resources.js';
import { warningsOf } from '../../../core/scene/warnings.js';
import { openInspector } from '../../support/inspector.js';

const holding = (type, key, resource, props) => `
[sub_resource type="${resource}" id="1"]
${props}

[node name="Main" type="${type}"]
${key} = SubResource("1")`;

test('a node’s place is its first row, and stays open from node to node', async (t) => {
  const app = await openInspector(
    t,
    `[node name="Main" type="Node2D"]
[node name="Body" type="CharacterBody2D" parent="."]
[node name="Lamp" type="OmniLight3D" parent="."]
[node name="Score" type="Label" parent="."]`,
  );
  await app.select('.');
  assert.equal(app.names()[0], 'position');
  await app.select('Body');
  const [group] = app.rows();
  assert.deepEqual(
    [group.label, group.isOpen, app.names()[0]],
    ['Transform', false, 'motion_mode'],
  );
  app.inspector.setOpen(group.id, true);
  await app.select('Lamp');
  assert.deepEqual(app.names().slice(0, 3), ['position', 'rotation', 'scale']);
  await app.select('Score');
  app.inspector.setOpen(app.rows()[0].id, true);
  assert.deepEqual(app.names().slice(0, 3), ['anchors_preset', 'position', 'size']);
});

test('the Script field takes only scripts whose base class fits the node', async (t) => {
  const scripts = {
    'any.gd': 'extends Node\n',
    'look.gd': 'class_name Look extends Sprite2D\n',
    'body.gd': 'class_name Body extends CharacterBody3D\n',
    'by_name.gd': 'extends Body\n',
    'by_path.gd': 'extends "by_name.gd"\n',
    'bare.gd': 'var a\n',
  };
  const app = await openInspector(t, '[node name="Main" type="Sprite2D"]', scripts);
  const { catalog, sceneOps } = app.workspace;
  await catalog.whenReady();
  await app.select('.');
  const fits = (name) =>
    fieldTakes(app.workspace, app.row('script').field, catalog.get(`res://${name}`));
  assert.deepEqual(Object.keys(scripts).filter(fits), ['any.gd', 'look.gd']);
  await app.refuses(() => app.set('script', link('res://by_path.gd')), /extends CharacterBody3D/);
  await app.refuses(() => sceneOps.setScript([app.node('.')], 'res://body.gd'), /does not fit/);

  await app.documents.load('res://bare.gd');
  app.documents.setText('res://bare.gd', 'extends Look\n');
  app.set('script', link('res://bare.gd'));
  assert.match(app.text(), /path="res:\/\/bare.gd"/);
  await sceneOps.changeType(app.node('.'), { type: 'Node2D' });
  assert.deepEqual(warningsOf(app.workspace, app.node('.')), [
    'bare.gd extends Sprite2D, so it does not fit the type Node2D.',
  ]);
});

test('a long curve has pages, and an edit changes one number of it', async (t) => {
  const points = Array.from({ length: 45 }, (_, i) => `0, 0, 0, 0, ${i}.50, 0`).join(', ');
  const data = `_data = {\n"points": PackedVector2Array(${points})\n}\npoint_count = 45`;
  const app = await openInspector(t, holding('Path2D', 'curve', 'Curve2D', data));
  const before = app.text();
  await app.select('.');
  await app.enter('curve');
  const shown = () => app.rows().flatMap(({ item }) => item?.index ?? []);
  assert.equal(shown().length, 20);
  app.inspector.turnTo(40);
  assert.deepEqual(shown(), [40, 41, 42, 43, 44]);
  app.set('point_41/position', 'Vector2(41.5, 7)');
  assert.equal(app.text(), before.replace('41.50, 0', '41.50, 7'));
  app.inspector.turnTo(0);
  app.inspector.addItem('point_count');
  assert.deepEqual(
    app.names().filter((name) => name.endsWith('/position')),
    ['point_45/position'],
  );
});

test('a linear tangent follows its neighbour, and is freed by typing a slope', async (t) => {
  const data = '_data = [Vector2(0, 0), 0.0, 1.0, 0, 1, Vector2(1, 1), 0.0, 0.0, 0, 0]';
  const app = await openInspector(t, holding('Line2D', 'width_curve', 'Curve', data));
  await app.select('.');
  await app.enter('width_curve');
  app.set('point_1/position', 'Vector2(1, 0.5)');
  app.set('point_1/left_mode', '1');
  assert.match(app.text(), /0\), 0.0, 0.5, 0, 1, Vector2\(1, 0.5\), 0.5, 0.0, 1, 0\]/);
  app.set('point_0/right_tangent', '3.0');
  assert.match(app.text(), /0\), 0.0, 3.0, 0, 0, Vector2/);
});

test('an imported mesh has as many material slots as the engine finds surfaces', async (t) => {
  const app = await openInspector(
    t,
    `[ext_resource type="ArrayMesh" path="res://rock.obj" id="1"]
[node name="Main" type="MeshInstance3D"]
mesh = ExtResource("1")`,
    { 'rock.obj': '' },
  );
  const slots = [0, 1, 2].map((index) => `surface_material_override/${index}`);
  await app.workspace.catalog.whenReady();
  await app.select('.');
  app.inspector.setFilter({ query: 'surface' });
  assert.deepEqual(app.names(), slots.slice(0, 1));
  app.workspace.stage = {
    store: { getState: () => ({ status: 'running' }) },
    describeScene: async () => [{ properties: Object.fromEntries(slots.map((key) => [key, NIL])) }],
  };
  await app.select();
  await app.select('.');
  await nextTurn();
  assert.deepEqual(app.names(), slots);
});

test('a default is that of the Godot that the project is made with', async (t) => {
  const app = await openInspector(
    t,
    holding('WorldEnvironment', 'environment', 'Environment', ''),
    {
      'project.godot':
        'config_version=5\n[application]\nconfig/features=PackedStringArray("4.5")\n',
    },
  );
  await app.select('.');
  await app.enter('environment');
  assert.equal(app.get('glow_intensity'), '0.8');
  app.set('glow_intensity', '0.3');
  assert.match(app.text(), /glow_intensity = 0.3/);
});
