import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setProp } from '../../core/formats/section.js';
import { setSetting } from '../../core/formats/settings.js';
import { variant } from '../../core/formats/variant.js';
import { PROJECT_FILE } from '../../core/projects/res-paths.js';
import { editNodeSection } from '../../core/scene/node-sections.js';
import { askGodot } from '../support/engine.js';
import { editScene } from '../support/scenes.js';
import { fixture } from '../support/workspace.js';

// Each of our values, beside the same in GDScript.
const VALUES = [
  [variant('int', -9223372036854775807n), '-9223372036854775807'],
  [variant('float', 4), '4.0'],
  [variant('float', -Infinity), '-INF'],
  [variant('float', 2.5e-7), '2.5e-7'],
  [variant('String', 'é "🎮" \\n\r\n[node]\t; x'), String.raw`"é \"🎮\" \\n\r\n[node]\t; x"`],
  [variant('StringName', 'a\nb'), String.raw`&"a\nb"`],
  [variant('NodePath', '../A b:position:x'), '^"../A b:position:x"'],
  [variant('Vector2', [1 / 3, 1e20]), 'Vector2(1.0 / 3, 1e20)'],
  [variant('Rect2i', [1, -2, 3, 4]), 'Rect2i(1, -2, 3, 4)'],
  [variant('Color', [0.1, 0.2, 2, 1]), 'Color(0.1, 0.2, 2)'],
  [
    variant('Transform3D', [1, 0, 0, 0, 1, 0, 0, 0, 1, 4, 5, 6]),
    'Transform3D().translated(Vector3(4, 5, 6))',
  ],
  [variant('PackedByteArray', Uint8Array.of(0, 255)), 'PackedByteArray([0, 255])'],
  [
    variant('PackedVector2Array', [1, 2, 3, 4]),
    'PackedVector2Array([Vector2(1, 2), Vector2(3, 4)])',
  ],
  [
    { type: 'Array', elementType: 'float', value: [variant('float', 1)] },
    'Array([1.0], TYPE_FLOAT, "", null)',
  ],
  [
    variant('Dictionary', [[variant('Vector2i', [1, 2]), variant('bool', true)]]),
    '{Vector2i(1, 2): true}',
  ],
];

test('Godot loads what we save, and reads back the values that we set', async (t) => {
  const { workspace, tree } = await editScene(t, fixture('cases/text-forms'), 'values.tscn');
  const { documents, scenes } = workspace;
  VALUES.forEach(([value], i) => {
    scenes.commit(
      tree(),
      editNodeSection(tree().document, tree().root, (s) => setProp(s, `metadata/v${i}`, value)),
      {},
    );
  });
  const settings = setSetting(documents.get(PROJECT_FILE), 'game/a key', variant('String', '"é"'));
  documents.commit({ changes: { [PROJECT_FILE]: settings } });
  await documents.saveAll();

  const { result, errors } = await askGodot(
    workspace.folder,
    `func run() -> Array:
	var root: Node = load("res://values.tscn").instantiate()
	add_child(root)
	var wanted := [${VALUES.map(([, source]) => source).join(', ')}]
	var read := range(wanted.size()).map(func(i: int) -> Variant: return root.get_meta("v%d" % i))
	return [read.map(var_to_str), wanted.map(var_to_str), ProjectSettings.get_setting("game/a key")]`,
  );
  assert.deepEqual(errors, []);
  assert.deepEqual(result, [result[1], result[1], '"é"']);
});
