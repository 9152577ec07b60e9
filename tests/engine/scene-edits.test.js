import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { playFrames } from '../../core/engine/play-frames.js';
import { descendants } from '../../core/scene/scene-tree.js';
import { askGodot } from '../support/engine.js';
import { anyEdit, applyEdit } from '../support/random-edits.js';
import { editScene } from '../support/scenes.js';
import { fixture, openTestWorkspace } from '../support/workspace.js';

const SCENES = ['room', 'derived', 'world'].map((name) => `res://${name}.tscn`);
const PRINTS = ['0.0', '-8.0', '-16.0'].map((y) => `resolved 5 connected 1 hat (0.0, ${y})`);

test('cases/node-paths prints the same after a rename and after a reparent', async (t) => {
  const { workspace, ops, at, undo } = await editScene(t, fixture('cases/node-paths'), 'room.tscn');
  const original = SCENES.map(workspace.onDisk);
  async function printsTheSame() {
    for (const [index, scenePath] of SCENES.entries()) {
      const { lines, errors, warnings } = await playFrames(workspace, { scenePath, frames: 1 });
      assert.deepEqual([lines, errors, warnings], [[PRINTS[index]], [], []]);
    }
  }

  await ops.rename(at('Hero'), 'Knight');
  await printsTheSame();
  assert.equal(at('Heroine').stored('metadata/friend').value.value, 'Hero');
  undo();
  assert.deepEqual(SCENES.map(workspace.documents.text), original);

  await ops.move([at('Hero')], { parent: at('Cart') });
  await printsTheSame();
  const value = (key) => at('Cart/Hero').stored(key).value.value;
  assert.deepEqual(
    [value('position'), value('scale')],
    [
      [20, -40],
      [0.5, 0.5],
    ],
  );
  assert.ok(Math.abs(value('rotation') + Math.PI / 2) < 1e-5);
  undo();
  assert.deepEqual(SCENES.map(workspace.documents.text), original);
});

const LOAD_RESULTS = `
func run() -> Array:
	var trees: Array = []
	for result: Dictionary in JSON.parse_string(FileAccess.get_file_as_string("res://results.json")):
		for path: String in result:
			FileAccess.open(path, FileAccess.WRITE).store_string(result[path])
			# A script's preload would keep the last version in use.
			if ResourceLoader.has_cached(path):
				ResourceLoader.get_cached_ref(path).resource_path = ""
		for path: String in result:
			var scene: PackedScene = ResourceLoader.load(path, "", ResourceLoader.CACHE_MODE_IGNORE)
			var root := scene.instantiate()
			var nodes: Array = [root] + root.find_children("*", "", true, true)
			trees.append(nodes.map(func(node: Node) -> String:
				return "%s %s %s" % [root.get_path_to(node), node.get_class(), node.is_in_group("a group")]))
			root.free()
	return trees
`;

const describe = (node) => `${node.path} ${node.type} ${node.groups.includes('a group')}`;

const PROJECTS = process.env.EDITED_PROJECTS?.split(path.delimiter) ?? [
  fixture('cases/node-paths'),
  path.join(import.meta.dirname, '../../assets/examples/platformer2d'),
];

for (const project of PROJECTS) {
  test(`Godot loads random edits of ${path.basename(project)} as we show them, and undo restores the bytes`, async (t) => {
    const workspace = await openTestWorkspace(project);
    t.after(workspace.close);
    const { catalog, documents, scenes } = workspace;
    const paths = [...catalog.store.getState().entries.keys()]
      .filter((p) => p.endsWith('.tscn'))
      .sort();
    await Promise.all(paths.map((scene) => scenes.load(scene)));
    const original = paths.map(workspace.onDisk);
    const sequences = fc.sample(fc.array(anyEdit, { minLength: 12, maxLength: 24 }), {
      seed: 3,
      numRuns: 40,
      unbiased: true,
    });

    const results = [];
    const shown = [];
    for (const [run, steps] of sequences.entries()) {
      const turned = paths.map((_, i) => paths[(i + run) % paths.length]);
      for (const [i, one] of steps.entries())
        await applyEdit(workspace, turned, one, `res://branch_${run}_${i}.tscn`);
      results.push(Object.fromEntries(paths.map((scene) => [scene, documents.text(scene)])));
      shown.push(...paths.map((scene) => descendants(scenes.tree(scene).root)));
      // A step across files waits for the later steps of each.
      for (let turn = 0; paths.some(documents.canUndo); turn++) {
        await Promise.allSettled(paths.map(async (scene) => documents.undo(scene)));
        assert.ok(turn <= steps.length, 'undo is stuck');
      }
      assert.deepEqual(paths.map(documents.text), original);
    }

    fs.writeFileSync(path.join(workspace.folder, 'results.json'), JSON.stringify(results));
    const { result, errors } = await askGodot(workspace.folder, LOAD_RESULTS, {
      importFirst: true,
    });
    shown.forEach((nodes, index) => {
      // Godot hangs what has lost its parent on the root, under a name with a `#`.
      const isAttached = (node) => !node || (!node.orphan && isAttached(node.parent));
      const loaded = result[index].filter((line) => !line.includes('#'));
      assert.deepEqual(nodes.filter(isAttached).map(describe), loaded);
    });
    assert.deepEqual(errors, []);
  });
}
