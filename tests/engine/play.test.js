import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { playFrames } from '../../core/engine/play-frames.js';
import { takePicture, waitFor } from '../support/engine.js';
import { FONT, makePng } from '../support/media.js';
import { gameFiles, openGame, printed, sceneWithScript, sessionOf } from '../support/play.js';

const onReady = (...lines) => `extends Node2D\n\nfunc _ready() -> void:\n\t${lines.join('\n\t')}\n`;

async function linesOf(workspace) {
  const { ran, errors, lines } = await playFrames(workspace, { frames: 2 });
  assert.deepEqual({ ran, errors }, { ran: true, errors: [] });
  return lines;
}

test('a run saves first, passes through its states, and is the only one', async (t) => {
  const workspace = await openGame(t, gameFiles(onReady('print("one")')));
  const states = new Set();
  workspace.run.store.subscribe(({ session }) => states.add(session.state));
  await workspace.documents.load('res://main.gd');
  workspace.documents.setText('res://main.gd', onReady('print("two")'), { label: 'Type' });

  await workspace.run.start();
  await assert.rejects(workspace.run.start(), /already running/);
  await workspace.run.stop();
  assert.deepEqual([...states], ['starting', 'running', 'stopping', 'ended']);
  assert.deepEqual(printed(workspace), ['two']);
  assert.match(workspace.onDisk('res://main.gd'), /two/);

  await Promise.all([workspace.run.start(), workspace.run.stop()]);
  assert.equal(sessionOf(workspace).state, 'ended');
  assert.deepEqual(await linesOf(workspace), ['two']);
});

test('a project in Recovery does not run', async (t) => {
  const workspace = await openGame(t, gameFiles(onReady('pass')), { recovery: true });
  await assert.rejects(workspace.run.start(), /trusted/);
});

test('a damaged main scene fails the run at its line', async (t) => {
  const files = gameFiles(onReady('pass'), {
    'main.tscn': sceneWithScript('main.gd', { more: 'position = Vector2(1 2)\n' }),
  });
  const workspace = await openGame(t, files);
  await workspace.run.start();
  const { state, reason, lastError } = sessionOf(workspace);
  assert.deepEqual(
    [state, reason, lastError.file, lastError.line],
    ['failed', 'main.tscn could not be loaded.', 'res://main.tscn', 7],
  );
});

test('the game sees its project as it would from a folder', async (t) => {
  const script = onReady(
    'print(get_tree().root.get_children().map(func(node): return str(node.name)))',
    'print(Score.points, " ", Item.new().weight, " ", load("uid://bitem").get_global_name())',
    'print(DirAccess.get_files_at("res://art"), DirAccess.dir_exists_absolute("res://drafts"))',
    'print(FileAccess.get_file_as_bytes("res://level.dat").size())',
    'print(FileAccess.get_file_as_bytes("res://art/dot.png").slice(1, 4).get_string_from_ascii())',
    'print(FileAccess.get_file_as_bytes("res://notes.txt"))',
    'print(load("res://caf\u00e9.png").get_width(), ResourceLoader.exists("res://none.png"))',
    'print($Player.get_animation_list())',
  );
  const scene = sceneWithScript('main.gd', {
    more: '\n[node name="Player" type="AnimationPlayer" parent="."]\nlibraries/ = SubResource("l")\n',
  }).replace(
    '[node',
    '[sub_resource type="Animation" id="a"]\n\n[sub_resource type="AnimationLibrary" id="l"]\n_data = {&"walk": SubResource("a")}\n\n[node',
  );
  const workspace = await openGame(
    t,
    gameFiles(`\uFEFF${script.replaceAll('\n', '\r\n')}`, {
      settings: '[autoload]\nScore="*uid://bscore"',
      'main.tscn': `\uFEFF${scene}`,
      'score.gd': 'extends Node\nvar points := 7\n',
      'score.gd.uid': 'uid://bscore\n',
      'item.gd': '@icon("res://art/dot.png") class_name Item extends Resource\nvar weight := 3\n',
      'item.gd.uid': 'uid://bitem\n',
      'drafts/.gdignore': '',
      'drafts/item.gd': 'class_name Item\n',
      'art/dot.png': makePng(2, 2),
      'cafe\u0301.png': makePng(5, 5),
      'level.dat': new Uint8Array(2_000_000),
      'long.gd': `# ${'long '.repeat(1_000_000)}`,
      'notes.txt': 'a\r\n',
    }),
  );
  assert.deepEqual(await linesOf(workspace), [
    '["Score", "Main"]',
    '7 3 Item',
    '["dot.png"]false',
    '2000000',
    'PNG',
    '[97, 13, 10]',
    '5false',
    '["walk"]',
  ]);
});

test('a later run reads only what changed, and media never', async (t) => {
  const reads = [];
  const wrapFiles = (files) => ({
    ...files,
    readBytes(file, range) {
      if (file.startsWith('Projects/')) reads.push(path.basename(file));
      return files.readBytes(file, range);
    },
  });
  const script = onReady(
    'print(DirAccess.get_files_at("res://data"), load("res://data/a.json").data)',
    'print(load("res://dot.png").get_width())',
  );
  const files = gameFiles(script, {
    'data/a.json': '"old"',
    'data/b.json': '1',
    'data/kept.json': '1',
    'dot.png': makePng(2, 2),
  });
  const first = await openGame(t, files, { wrapFiles });
  assert.deepEqual(await linesOf(first), ['["a.json", "b.json", "kept.json"]old', '2']);
  assert.ok(!reads.includes('dot.png'));
  await first.close();

  const workspace = await first.reopen({ wrapFiles });
  t.after(() => workspace.close());
  reads.length = 0;
  await workspace.files.write('res://data/a.json', '"newer"');
  await workspace.files.move('res://data/b.json', 'res://data/c.json');
  await workspace.files.write('res://dot.png', makePng(3, 3));
  const expected = ['["a.json", "c.json", "kept.json"]newer', '3'];
  assert.deepEqual(await linesOf(workspace), expected);
  assert.deepEqual([...new Set(reads)].sort(), ['a.json', 'c.json']);

  // A phone empties its cache folder when it likes.
  fs.rmSync(workspace.services.roots.Cache, { recursive: true });
  assert.deepEqual(await linesOf(workspace), expected);
});

test("the project's theme, font, translations and environment load their media", async (t) => {
  const withImage = (type, body) =>
    `[gd_resource type="${type}" format=3]\n\n[ext_resource type="Texture2D" path="res://dot.png" id="1"]\n\n[resource]\n${body} = ExtResource("1")\n`;
  const script = onReady(
    'var label := Label.new()',
    'add_child(label)',
    'print(label.get_theme_icon("mark").get_width(), load("res://look.tres") == ThemeDB.get_project_theme())',
    'print(label.get_theme_font("font").get_font_name())',
    'print(get_viewport().world_3d.fallback_environment.glow_map.get_width())',
    'TranslationServer.set_locale("de")',
    'print(tr("GREETING"))',
  );
  const workspace = await openGame(
    t,
    gameFiles(script, {
      settings: `[gui]
theme/custom="res://look.tres"
theme/custom_font="res://mono.ttf"
[internationalization]
locale/translations=PackedStringArray("res://text.en.translation", "res://text.de.translation")
[rendering]
environment/defaults/default_environment="res://sky.tres"
[shader_globals]
noise={"type": "sampler2D", "value": "res://dot.png"}`,
      'look.tres': withImage('Theme', 'Label/icons/mark'),
      'sky.tres': withImage('Environment', 'glow_map'),
      'dot.png': makePng(6, 6),
      'mono.ttf': FONT,
      'text.csv': '\uFEFFkeys,en,de\r\nGREETING,Hello,"Grüß dich, du"',
    }),
  );
  assert.deepEqual(await linesOf(workspace), ['6true', 'IBM Plex Mono', '6', 'Grüß dich, du']);
});

test('the game is silent in the background, and sounds again after', async (t) => {
  const script = `extends Node2D
func _exit_tree() -> void:
	print("muted ", AudioServer.is_bus_mute(0))
`;
  const workspace = await openGame(t, gameFiles(script));
  const { run, services } = workspace;
  const setPaused = t.mock.method(services.engine, 'setPaused');
  await run.start();
  await run.setBackground(true);
  assert.deepEqual(setPaused.mock.calls.at(-1).arguments, [true]);
  await run.stop();
  assert.deepEqual(printed(workspace), ['muted true']);

  await run.start();
  await run.setBackground(true);
  await run.setBackground(false);
  await run.waitFrames(1);
  await run.stop();
  assert.deepEqual(printed(workspace), ['muted false']);
});

test('an upright game is letterboxed, and collision shapes can be shown', async (t) => {
  const script = onReady(
    'var area := Area2D.new()',
    'var shape := CollisionShape2D.new()',
    'shape.shape = CircleShape2D.new()',
    'shape.shape.radius = 900',
    'area.add_child(shape)',
    'add_child(area)',
    'print(get_viewport_rect().size)',
  );
  const settings = `[display]
window/size/viewport_width=200
window/size/viewport_height=400
window/stretch/mode="canvas_items"
window/stretch/aspect="expand"`;
  const workspace = await openGame(t, gameFiles(script, { settings }), { pictures: true });
  const { run, services } = workspace;
  services.engineSession.setRect({ x: 0, y: 0, width: 400, height: 200 });
  async function blueness() {
    const { pixel, width, height } = await takePicture(services.engine);
    const [red, , blue] = pixel(width / 2, height / 2);
    return blue - red;
  }

  await run.start();
  assert.deepEqual(printed(workspace), ['(200.0, 400.0)']);
  assert.equal(await blueness(), 0);
  await run.setDebugFlag('collisions', true);
  assert.ok((await blueness()) > 30);
  assert.deepEqual(sessionOf(workspace).debugFlags, ['collisions']);
  await waitFor(() => run.store.getState().fps > 0);
});
