import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { lineDiff } from '../support/line-diff.js';
import { GREEN, RED, waitForPatch } from '../support/patches.js';
import { gameFiles, sceneWithScript } from '../support/play.js';
import { sourceUnder } from '../support/projects.js';

const SCRIPT = `extends Node2D

@export var speed := 0.0

func _process(delta: float) -> void:
	var step := Input.get_axis("ui_left", "ui_right") * speed * delta
	$Hero.position.x = minf($Hero.position.x + step, 900)
`;

const NODES = `
; A comment, and a number in a spelling of its own.
[node name="Hero" type="Polygon2D" parent="."]
position = Vector2(500.00, 399)
color = Color(1, 0, 0, 1)
polygon = PackedVector2Array(-70, -70, 70, -70, 70, 70, -70, 70)

[node name="Title" type="Label" parent="."]
theme_override_colors/font_color = Color(0, 1, 0, 1)
theme_override_font_sizes/font_size = 140
text = "Hi"
`;

test('open, drag, change a property, Run, play, Stop, change a label and see it in the next run', async (t) => {
  const game = gameFiles(SCRIPT, { 'main.tscn': sceneWithScript('main.gd', { more: NODES }) });
  const app = await openApp({ projects: { Game: game } });
  t.after(app.close);
  const onDisk = () => sourceUnder(app.files.enginePath('Projects/Game'));
  const tap = async (...names) => {
    for (const name of names) await app.tap(name);
  };

  await tap('Open Game', 'Open');
  await waitForPatch(app, RED);
  await tap('Hero', 'Frame Selected');
  const middle = await app.pointOf('Viewport');
  const isLower =
    (drop) =>
    ({ y }) =>
      Math.abs(middle.y + drop - y) < 4;
  await waitForPatch(app, RED, isLower(0), 'Viewport');
  await app.swipe(middle, { dy: 30 });
  await waitForPatch(app, RED, isLower(30), 'Viewport');
  await tap('Main', 'Speed', '9', '0', '0', 'OK');

  await tap('Run', /^Buy for/);
  const stick = await app.pointOf('Left stick');
  const [hero, title] = [await waitForPatch(app, RED), await waitForPatch(app, GREEN)];
  const beforeLift = () => waitForPatch(app, RED, ({ x }) => x > hero.x + 100);
  await app.swipe(stick, { dx: 50 }, { beforeLift });

  await tap('Stop', 'Title', 'Text');
  await app.find('Text').fill('Hello there');
  await tap('OK', 'Run');
  await app.find('Left stick').waitFor();
  await waitForPatch(app, GREEN, ({ width }) => width > 3 * title.width);

  const saved = onDisk();
  assert.deepEqual({ ...saved, 'main.tscn': '' }, { ...game, 'main.tscn': '' });
  const diff = lineDiff(game['main.tscn'], saved['main.tscn']);
  assert.deepEqual(
    diff.map((line) => line.replace(/4\d\d\)$/, '4…)')),
    [
      '-position = Vector2(500.00, 399)',
      '-text = "Hi"',
      '+speed = 900.0',
      '+position = Vector2(500.00, 4…)',
      '+text = "Hello there"',
    ],
  );
  assert.deepEqual(app.errors, []);
});
