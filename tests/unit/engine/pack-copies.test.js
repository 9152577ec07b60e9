import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readGameFacts } from '../../../core/engine/game-facts.js';
import { importOptions } from '../../../core/engine/import-options.js';
import { describeLoss } from '../../../core/engine/newer-properties.js';
import { adaptText } from '../../../core/engine/pack-copies.js';
import { parseDocument } from '../../../core/formats/document.js';
import { getProp } from '../../../core/formats/section.js';

const OPTIONS = { userFolder: "/saves/it's" };
const CHECK = 'GameEditorRuntime.running and (';
const script = (text) => adaptText('res://a.gd', text, OPTIONS);

for (const [source, expected] of [
  ['while a or b:', `while ${CHECK} a or b):`],
  ['while(a): b()', `while ${CHECK}(a)): b()`],
  ['while {1: 2}.has(a[":"]): # c: d', `while ${CHECK} {1: 2}.has(a[":"])): # c: d`],
  ['while a \\\n\tand (b # e\n):', `while ${CHECK} a \\\n\tand (b # e\n)):`],
  ['const A = "user://a.cfg"', `const A = "/saves/it's/a.cfg"`],
  ["open('user://' + b)", "open('/saves/it\\'s/' + b)"],
  ['OS.get_user_data_dir()', 'GameEditorRuntime.get_user_data_dir()'],
  ['if Engine.is_editor_hint():', 'if GameEditorRuntime.is_editor_hint():'],
  ['\uFEFFvar a\r\nvar b', 'var a\nvar b'],
]) {
  test(`rewrites ${JSON.stringify(source)}`, () => assert.equal(script(source), expected));
}

for (const source of [
  '# while true:',
  'print("while a: OS.get_user_data_dir()")',
  'var meanwhile: int',
  'while a\n\tif b:',
  'while:',
  'print("saved to user://a")',
  'open("user://a',
  'mine.Engine.is_editor_hint()',
]) {
  test(`leaves ${JSON.stringify(source)}`, () => assert.equal(script(source), source));
}

test('any script keeps each of its lines in place', () => {
  const piece = fc.constantFrom(
    'while ',
    ':',
    '(',
    ')',
    '"',
    '"""',
    "'",
    '#',
    '\\',
    ' ',
    'a',
    'user://',
    'OS.get_user_data_dir',
    '\n',
    '\n§',
  );
  const marks = (text) => text.split('\n').map((line) => line.includes('§'));
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 30 }), (text) =>
      assert.deepEqual(marks(script(text)), marks(text)),
    ),
    { seed: 8, numRuns: 2000 },
  );
});

const SCENE = `[gd_scene format=3]

[sub_resource type="GDScript" id="s"]
script/source = "func _ready():
	while Input.is_action_pressed(\\"hop\\"): save(\\"user://b\\")
"

[node name="Player" type="AnimationPlayer"]
libraries/ = SubResource("a")
"libraries/two words" = ExtResource("b")
autoplay = &"idle"
slot = "user://a"
pivot_offset_ratio = Vector2(0.5, 0.5)
`;

test("a scene's libraries, save paths and built-in scripts are adapted", () => {
  const [builtIn, node] = parseDocument(
    adaptText('res://a.tscn', SCENE, OPTIONS),
    'res://a.tscn',
  ).sections.slice(-2);
  assert.deepEqual(
    node.props.map(({ key }) => key),
    ['libraries', 'autoplay', 'slot', 'pivot_offset_ratio'],
  );
  assert.deepEqual(
    getProp(node, 'libraries').value.map((pair) => pair.map(({ value }) => value)),
    [
      ['', 'a'],
      ['two words', 'b'],
    ],
  );
  assert.equal(getProp(node, 'slot').value, "/saves/it's/a");
  assert.match(getProp(builtIn, 'script/source').value, /running and .*save\("\/saves\/it's\/b"\)/);
});

test('a damaged scene is packed as it is', () => {
  const damaged = `${SCENE}<<<<<<< ours\n`;
  assert.equal(adaptText('res://a.tscn', damaged, OPTIONS), damaged);
});

test('what an engine lacks is reported on that engine alone, and only for its own class', () => {
  const more = `
[node name="Bar" type="TabBar" parent="."]
tab_0/title = "Known to 4.5"
instance_index = 3

[node name="Sparks" type="CPUParticles2D" parent="."]
emission_shape = 6

[node name="Box" type="CSGBox3D" parent="."]
autosmooth = true`;
  for (const text of [SCENE + more, (SCENE + more).replaceAll('\n', '\r\n')]) {
    const { names, newer } = readGameFacts('res://a.tscn', text);
    assert.equal(names[0], 'hop');
    assert.match(
      describeLoss('4.5', newer),
      /leaves out pivot_offset_ratio, emission_shape = 6, autosmooth\./,
    );
    assert.match(describeLoss('4.6', newer), /leaves out autosmooth\./);
    assert.equal(describeLoss('4.10', newer), undefined);
  }
  const conic = '[gd_resource type="GradientTexture2D" format=3]\n\n[resource]\nfill = 3\n';
  assert.deepEqual(readGameFacts('res://a.tres', conic).newer, [['fill = 3', '4.7']]);
});

test('import options are plain JSON, and build no objects', () => {
  const options = (text) =>
    importOptions(parseDocument(`[remap]\n${text}\n`, 'res://a.glb.import'));
  const params =
    'a=Vector3(1, 2, 3)\nb={"c": [Resource("res://d.tres"), Object(Node,"script":null)]}';
  assert.deepEqual(options(`importer="scene"\n[params]\n${params}`), {
    importer: 'scene',
    params: { a: [1, 2, 3], b: { c: ['res://d.tres', {}] } },
  });
  assert.deepEqual([options('importer="keep"'), importOptions(undefined)], [{}, {}]);
});
