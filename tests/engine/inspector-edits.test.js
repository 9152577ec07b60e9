import assert from 'node:assert/strict';
import { test } from 'node:test';
import { variant } from '../../core/formats/variant.js';
import { EVENT_KINDS, eventChoices, withModifier } from '../../core/inspector/config/input-map.js';
import { connect, readBinds } from '../../core/inspector/connect.js';
import { link, newResource } from '../../core/inspector/links.js';
import { signalsOf } from '../../core/inspector/signals.js';
import { framesFromSheet } from '../../core/inspector/sprite-frames.js';
import { PRESET_ANCHORS } from '../../core/inspector/stored-as/control-layout.js';
import { askGodot } from '../support/engine.js';
import { openInspector } from '../support/inspector.js';

const child = (name, type, parent = '.') =>
  `[node name="${name}" type="${type}" parent="${parent}"]\n`;

async function ask({ workspace, documents }, body) {
  await documents.saveAll();
  const lines = [
    'var main: Node = load("res://main.tscn").instantiate()',
    'add_child(main)',
    ...body,
  ];
  const source = `func run():\n${lines.map((line) => `\t${line}\n`).join('')}`;
  const { result, errors } = await askGodot(workspace.folder, source);
  assert.deepEqual(errors, []);
  return result;
}

test('each anchor preset puts a Control where Godot’s own does', async (t) => {
  const box = 'layout_mode = 0\noffset_left = 5.0\noffset_right = 45.0\noffset_bottom = 20.0\n';
  const controls = PRESET_ANCHORS.map((_, preset) => child(`C${preset}`, 'Control') + box);
  const root = '[node name="Main" type="Control"]\noffset_right = 300.0\noffset_bottom = 200.0\n';
  const app = await openInspector(t, [root, ...controls].join('\n'));
  const shown = [];
  for (const preset of PRESET_ANCHORS.keys()) {
    await app.select(`C${preset}`);
    app.set('anchors_preset', String(preset));
    shown.push(['position', 'size'].flatMap((name) => app.inspector.valueOf(name).value));
  }
  const pairs = await ask(app, [
    'var look := func(c): return [c.position.x, c.position.y, c.size.x, c.size.y, c.grow_horizontal, c.grow_vertical, c.anchors_preset]',
    'var pairs := []',
    'for ours in main.get_children():',
    '\tvar theirs := Control.new()',
    '\tmain.add_child(theirs)',
    '\ttheirs.custom_minimum_size = Vector2(40, 20)',
    '\ttheirs.layout_mode = 1',
    '\ttheirs.anchors_preset = ours.get_index()',
    '\tpairs.append([look.call(ours), look.call(theirs)])',
    'return pairs',
  ]);
  assert.equal(pairs.length, 16);
  pairs.forEach(([ours, theirs], preset) => {
    assert.deepEqual(ours, theirs);
    assert.deepEqual(shown[preset], theirs.slice(0, 4));
  });
});

test('Godot plays what the purpose-made editors write', async (t) => {
  const scene = [
    '[ext_resource type="Script" path="res://main.gd" id="1"]\n',
    '[node name="Main" type="Node2D"]\nscript = ExtResource("1")\n',
    child('Sprite', 'AnimatedSprite2D'),
    child('Line', 'Line2D'),
    child('Path', 'Path2D'),
    child('Follow', 'PathFollow2D', 'Path'),
    child('Menu', 'OptionButton'),
    child('Clock', 'Timer'),
  ];
  const app = await openInspector(t, scene.join('\n'), {
    'main.gd':
      'extends Node2D\n@export var one: Timer\n@export var many: Array[Node]\n@export var prices: Dictionary[String, float]\n',
    'score.gd': 'extends Node\n',
    'tint.gdshader': 'shader_type canvas_item;\nuniform float amount = 0.5;\n',
    'sheet.tres': '[gd_resource type="GradientTexture2D" format=3]\n\n[resource]\n',
  });
  const { inspector, workspace } = app;
  async function make(node, key, type) {
    await app.select(node);
    app.set(key, newResource(type));
    await app.enter(key);
  }

  await make('Sprite', 'sprite_frames', 'SpriteFrames');
  const frames = framesFromSheet(
    'res://sheet.tres',
    { width: 64, height: 64, columns: 4, rows: 2 },
    [0, 5],
  );
  app.set('animation_0/frames', variant('Array', frames));
  app.set('animation_0/name', '&"walk"');
  app.set('animation_0/speed', '12.0');
  await make('Sprite', 'material', 'ShaderMaterial');
  app.set('shader', link('res://tint.gdshader'));
  await app.loaded();
  app.set('shader_parameter/amount', '0.25');
  await make('Line', 'gradient', 'Gradient');
  inspector.addItem('stops');
  app.set('stop_1/color', 'Color(1, 0, 0, 1)');
  await make('Line', 'width_curve', 'Curve');
  [1, 2, 3].forEach(() => inspector.addItem('point_count'));
  app.set('point_1/position', 'Vector2(0.5, 0.25)');
  await make('Path', 'curve', 'Curve2D');
  [1, 2].forEach(() => inspector.addItem('point_count'));
  app.set('point_1/position', 'Vector2(300, 400)');
  inspector.backTo(0);
  await inspector.saveAs('curve', 'res://road.tres');
  await app.select('Path/Follow');
  app.set('progress_ratio', '0.25');

  await app.select('Menu');
  for (const [index, text] of ['"a"', '"b"', '"c"'].entries()) {
    inspector.addItem('item_count');
    app.set(`popup/item_${index}/text`, text);
  }
  inspector.removeItem({ list: 'item_count', index: 0 });
  inspector.moveItem({ list: 'item_count', index: 0 }, 1);
  app.set('selected', '1');

  await app.select('.');
  app.set('one', 'NodePath("Clock")');
  app.set('many', '[NodePath("Line"), null]');
  await app.enter('prices');
  inspector.addItem('items');
  app.set('Value_0', '3');
  const [signal] = signalsOf(workspace, app.node('Clock'));
  connect(workspace, {
    node: app.node('Clock'),
    signal,
    target: app.node('.'),
    method: '_on_tick',
    binds: readBinds('7, "easy"'),
    oneShot: true,
  });

  await workspace.open('res://project.godot');
  inspector.addItem('input', 'move right');
  const events = ['Right', 'Left', 'Dpad Right', 'Left X +'].map((wanted, i) =>
    eventChoices(workspace.classes, EVENT_KINDS[i])
      .find(({ title }) => title === wanted)
      .event(),
  );
  events[0] = withModifier(events[0], 'shift_pressed', true);
  app.set('input_0/events', variant('Array', events));
  inspector.addItem('autoload', 'res://score.gd');

  const expected = {
    'main.get_node("Sprite").animation': 'walk',
    'main.get_node("Sprite").sprite_frames.get_animation_speed("walk")': 12,
    'var_to_str(main.get_node("Sprite").sprite_frames.get_frame_texture("walk", 1).region)':
      'Rect2(16, 32, 16, 32)',
    'main.get_node("Sprite").material.get_shader_parameter("amount")': 0.25,
    'main.get_node("Line").gradient.sample(0.5).to_html()': 'ff0000ff',
    'main.get_node("Line").width_curve.sample(0.5)': 0.25,
    'main.get_node("Path").curve.resource_path': 'res://road.tres',
    'snappedf(main.get_node("Path/Follow").progress_ratio, 0.001)': 0.25,
    '[0, 1].map(main.get_node("Menu").get_item_text)': ['c', 'b'],
    'main.get_node("Menu").get_selected_id()': 1,
    '[main.one.name, main.many[0].name, main.many[1] == null, main.prices]': [
      'Clock',
      'Line',
      true,
      { key: 3 },
    ],
    'main.one.timeout.get_connections()[0].callable.is_valid()': true,
    'main.one.timeout.get_connections()[0].flags & CONNECT_ONE_SHOT': 4,
    'InputMap.action_get_events("move right")[0].physical_keycode == KEY_RIGHT': true,
    'main.one.timeout.get_connections()[0].callable.get_bound_arguments()': [7, 'easy'],
    'InputMap.action_get_events("move right")[0].get_modifiers_mask() == KEY_MASK_SHIFT': true,
    'InputMap.action_get_events("move right").slice(1, 3).map(func(e): return e.button_index)': [
      1, 14,
    ],
    'InputMap.action_get_events("move right")[3].axis_value': 1,
    'has_node("/root/Score")': true,
  };
  assert.deepEqual(await ask(app, [`return [${Object.keys(expected)}]`]), Object.values(expected));
});
