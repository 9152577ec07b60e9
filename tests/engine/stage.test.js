import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, beforeEach, test } from 'node:test';
import * as fc from 'fast-check';
import { PNG } from 'pngjs';
import { UserError } from '../../core/errors.js';
import { parseVariant } from '../../core/formats/parse-variant.js';
import { link, newResource } from '../../core/inspector/links.js';
import { PROJECT_FILE } from '../../core/projects/res-paths.js';
import { descendants } from '../../core/scene/scene-tree.js';
import { createMarks } from '../../core/view/marks.js';
import { createSceneReader } from '../../core/view/scene-reader.js';
import { askGodot, waitFor } from '../support/engine.js';
import { sceneText } from '../support/scenes.js';
import { DEEP, FLAT, openViewport } from '../support/viewport.js';
import { fixture } from '../support/workspace.js';

let yard;
let workspace;

before(async () => {
  yard = await openViewport();
  workspace = yard.workspace;
  const cases = ['values.tscn', 'item.gd', 'unknown_class.tscn'].map(
    (name) => `text-forms/${name}`,
  );
  for (const file of [...cases, 'moves/missing.tscn', 'moves/cycle_a.tscn', 'moves/cycle_b.tscn']) {
    fs.copyFileSync(fixture(`cases/${file}`), path.join(workspace.folder, path.basename(file)));
  }
  await workspace.catalog.refresh();
});
after(() => yard.close());
beforeEach(async () => {
  await yard.show(FLAT);
  workspace.output.clear();
});

const messages = () => workspace.output.store.getState().errors.map(({ message }) => message);
const labels = () => yard.viewport.draw().labels.map(({ text }) => text);
const onStage = async (at) => (await workspace.stage.dump()).find((node) => node.path === at);
const set = (node, key, value) => workspace.properties.set([{ node, key, value }]);

async function addFile(name, text) {
  await workspace.files.write(`res://${name}`, text);
  await workspace.catalog.noteWritten(`res://${name}`);
}

test('scenes built from our parse have the nodes and values that Godot loads', async () => {
  const scenes = [FLAT, DEEP, 'res://values.tscn'];
  const dumper = JSON.stringify(path.join(import.meta.dirname, '../../bridge/stage/dump.gd'));
  const question = `func run():
	return ${JSON.stringify(scenes)}.map(dump)
func dump(scene):
	return load(${dumper}).of_tree(load(scene).instantiate())
`;
  const { result, errors } = await askGodot(workspace.folder, question, { importFirst: true });
  assert.deepEqual(errors, []);
  const ours = await Promise.all(scenes.map((scene) => workspace.stage.dump(scene)));
  // The engine and the editor may be 4.5 and 4.6, which differ in these.
  const varies = new Set(['_import_path', 'pivot_offset_ratio', 'skeleton']);
  const shared = (dumps) =>
    JSON.parse(JSON.stringify(dumps), (k, v) => (varies.has(k) ? undefined : v));
  assert.deepEqual(shared(ours), shared(result));
  assert.deepEqual(messages(), []);
});

test('a property edit sends that one value, and so does its undo', async (t) => {
  const send = t.mock.method(workspace.services.engine, 'send');
  set(yard.node('Hero'), 'rotation', parseVariant('0.5'));
  await yard.settle();
  workspace.documents.undo(FLAT);
  await yard.settle();
  assert.deepEqual(
    send.mock.calls.flatMap((call) => JSON.parse(call.arguments[0]).steps ?? []),
    ['f:0.5', 'f:0'].map((value) => ({ do: 'set', node: 'Hero', props: [['rotation', value]] })),
  );
});

test('camera moves made during a frame go as one message', async (t) => {
  const send = t.mock.method(workspace.services.engine, 'send');
  for (let move = 0; move < 50; move++) {
    yard.viewport.cameras.pan([-1, 0]);
    await Promise.resolve();
  }
  await workspace.stage.whenDrawn();
  assert.ok(send.mock.callCount() <= 2);
  assert.deepEqual(workspace.stage.store.getState().frame.view.camera.center, [250, 150]);
});

test('after any edits the stage and the overlay equal a fresh build of the scene', async () => {
  const { documents, properties, sceneOps, scenes, stage, tabs } = workspace;
  const setting = (key, value) => (node) =>
    properties.valueOf(node, key) &&
    set(node, key, value?.type ? value : value && parseVariant(value));
  const edits = [
    setting('position', 'Vector2(7, 9)'),
    setting('modulate', 'Color(1, 1, 0, 1)'),
    setting('modulate', undefined),
    setting('texture', undefined),
    setting('texture', link('res://square.svg')),
    setting('shape', newResource('CapsuleShape2D', [])),
    setting('anchors_preset', '15'),
    setting('anchor_right', '1.0'),
    (node) => sceneOps.add({ type: 'Sprite2D' }, { parentId: node.id }),
    (node) => sceneOps.addFile('res://crate.tscn', { parentId: node.id }),
    (node) => sceneOps.remove([node]),
    (node) => sceneOps.duplicate([node]),
    (node) => sceneOps.rename(node, `${node.name}X`),
    (node) => sceneOps.shift([node], -1),
    (node) => sceneOps.setGroups(node, ['tested']),
    (node) => node.instance && sceneOps.setEditableChildren(node, true),
    (node, other) => sceneOps.move([node], { parent: other, before: other.children[0] }),
    () => documents.undo(FLAT),
    () => documents.undo(FLAT),
  ];
  // These two only say how Godot's editor would present a Control's anchors.
  const isKept = ([key]) => key !== 'layout_mode' && key !== 'anchors_preset';
  const dump = async () =>
    (await stage.dump()).map((n) => ({
      ...n,
      properties: Object.entries(n.properties).filter(isKept),
    }));
  const newMarks = () => createMarks(workspace, createSceneReader(workspace));
  const keptMarks = newMarks();
  const marksFrom = (marks) =>
    new Map(
      marks.of(scenes.tree(FLAT), '2d', true).map(({ resource, ...mark }) => [mark.path, mark]),
    );
  const step = fc.tuple(fc.nat(edits.length - 1), fc.nat(40), fc.nat(40), fc.boolean());
  const property = fc.asyncProperty(fc.array(step, { minLength: 8 }), async (steps) => {
    while (documents.canUndo(FLAT)) documents.undo(FLAT);
    for (const [edit, first, second, isDrawn] of steps) {
      const nodes = descendants(scenes.store.getState().tree.root);
      try {
        await edits[edit](nodes[first % nodes.length], nodes[second % nodes.length]);
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
      }
      if (isDrawn) await stage.whenDrawn().then(() => marksFrom(keptMarks));
    }
    assert.deepEqual(marksFrom(keptMarks), marksFrom(newMarks()));
    const edited = await dump();
    tabs.closeScene(FLAT);
    await stage.whenDrawn();
    await workspace.open(FLAT);
    assert.deepEqual(edited, await dump());
    assert.deepEqual(messages(), []);
  });
  await fc.assert(property, { seed: 8, numRuns: 15, endOnFailure: true });
});

test('an unsaved edit of an instanced scene shows in its instances', async () => {
  set(workspace.scenes.tree('res://crate.tscn').nodeAt('Look'), 'flip_h', parseVariant('true'));
  assert.equal((await onStage('Crate/Look')).properties.flip_h, 'true');
});

test('the scene is still: its camera is off, and a body that physics moves follows edits', async () => {
  set(yard.node('Crate'), 'position', parseVariant('Vector2(1, 2)'));
  await yard.settle();
  assert.equal((await onStage('Crate')).properties.position, 'Vector2(1, 2)');
  assert.equal((await onStage('Hero/Camera')).properties.enabled, 'false');
});

test('a missing file is named until it arrives', async () => {
  await yard.show('res://missing.tscn');
  assert.deepEqual(labels(), ['gone.png is missing']);
  assert.deepEqual(messages(), ['missing.tscn uses res://gone.png, which is missing.']);
  await addFile('gone.png', PNG.sync.write(new PNG({ width: 3, height: 2 })));
  assert.deepEqual((await onStage('.')).properties.texture, { size: 'Vector2(3, 2)' });
  assert.deepEqual([...labels(), ...messages()], []);
});

test('a cycle and an unknown class become labelled placeholders', async () => {
  await yard.show('res://cycle_a.tscn');
  assert.deepEqual(labels(), ['cycle_b.tscn cannot be shown']);
  assert.equal((await onStage('Other')).type, 'Node2D');
  await yard.show('res://unknown_class.tscn');
  assert.deepEqual(labels(), ['Unknown class RopeFromAnExtension']);
  assert.equal((await onStage('Rope/Hook')).properties.position, 'Vector2(0, 40)');
  assert.deepEqual(messages(), []);
});

test('a model added while the stage runs shows its nodes in the tree', async () => {
  const nodes = [{ name: 'Arm', translation: [1, 2, 3], children: [1] }, { name: 'Hand' }];
  const model = { asset: { version: '2.0' }, scenes: [{ nodes: [0] }], nodes };
  await addFile('robot.gltf', JSON.stringify(model));
  await yard.show(DEEP);
  await workspace.sceneOps.addFile('res://robot.gltf');
  await waitFor(() => yard.node('Robot/Arm/Hand'));
  assert.deepEqual(yard.value('Robot/Arm', 'transform').slice(9), [1, 2, 3]);
  assert.equal((await onStage('Robot/Arm/Hand')).type, 'Node3D');
});

test('a mesh file tells how many surfaces it has', async () => {
  await addFile('sail.obj', 'v 0 0 0\nv 1 0 0\nv 0 1 0\nf 1 2 3\n');
  const [{ properties }] = await workspace.stage.describeScene('res://sail.obj');
  assert.deepEqual(Object.keys(properties), ['surface_material_override/0']);
});

test('new and edited tool scripts, and the classes that they name, reach the stage', async () => {
  const says = (text) => workspace.output.store.getState().lines.some((line) => line.text === text);
  const tool = (word) => `@tool\nextends Node2D\nfunc _ready():\n\tprint(Words.HELLO, "${word}")\n`;
  await addFile('words.gd', 'class_name Words\nconst HELLO := "hello "\n');
  await addFile('greeter.gd', tool('once'));
  workspace.sceneOps.setScript([yard.node('Hero')], 'res://greeter.gd');
  await waitFor(() => says('hello once'));
  await addFile('greeter.gd', tool('again'));
  await waitFor(() => says('hello again'));
  assert.deepEqual(messages(), []);
});

test('a setting that the engine reads as it starts reaches the stage too', async () => {
  const { documents, sceneOps } = workspace;
  await yard.show(DEEP);
  sceneOps.add({ type: 'DirectionalLight3D', name: 'Sun' });
  const setting = 'lights_and_shadows/use_physical_light_units=true\n';
  documents.setText(PROJECT_FILE, documents.text(PROJECT_FILE) + setting);
  assert.equal((await onStage('Sun')).properties.light_intensity_lux, '100000.0');
});

test('a skinned mesh is measured and picked where its bones put it', async () => {
  const scene = sceneText(
    '[sub_resource type="BoxMesh" id="box"]',
    '[sub_resource type="Skin" id="skin"]\nbind_count = 1\nbind/0/bone = 0',
    '[node name="Rig" type="Skeleton3D"]\nbones/0/name = "Hip"\nbones/0/position = Vector3(5, 0, 0)',
    '[node name="Body" type="MeshInstance3D" parent="."]\nmesh = SubResource("box")\nskin = SubResource("skin")\nskeleton = NodePath("..")',
  );
  await addFile('rig.tscn', scene);
  await yard.show('res://rig.tscn');
  assert.deepEqual(await workspace.stage.extents(['Body'], '3d'), [[4.5, -0.5, -0.5, 1, 1, 1]]);
  const [hit] = await workspace.stage.pick({ from: [5, 0, 9], direction: [0, 0, -1] });
  assert.equal(hit.path, 'Body');
});

test('the stage gives way to a game, and comes back after it', async () => {
  await workspace.run.start();
  assert.equal(workspace.stage.store.getState().status, 'away');
  await workspace.run.stop();
  assert.equal((await onStage('Hero')).type, 'Sprite2D');
});
