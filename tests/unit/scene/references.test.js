import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editScene, listTree, nodeText as node, sceneText } from '../../support/scenes.js';
import { fixture } from '../../support/workspace.js';

const player = (parent, library) =>
  node('Player', parent, `libraries = {\n&"": ${library}\n}`, 'AnimationPlayer');
const TRACK =
  '[sub_resource type="Animation" id="walk"]\ntracks/0/path = NodePath("Body:position")';
const DATA = '_data = {\n&"walk": SubResource("walk")\n}';
const LIBRARY = `[sub_resource type="AnimationLibrary" id="all"]\n${DATA}`;
const added = (lines) => lines.filter((line) => /^\+./.test(line));

test('unique, absolute and outward paths follow, and others keep their spelling', async (t) => {
  const paths = [
    '%Body/Hat:position',
    '/root/A/Body',
    '/root/Music/Body',
    '../Body',
    './Other',
    '',
  ];
  const list = (texts) =>
    `metadata/paths = [${texts.map((text) => `NodePath("${text}")`).join(', ')}]`;
  const scene = sceneText(
    node('A', '', list(paths)),
    node('Body', '.', 'unique_name_in_owner = true'),
    node('Hat', 'Body'),
  );
  const { ops, at, diff } = await editScene(t, { 'a.tscn': scene }, 'a.tscn');
  await ops.rename(at('Body'), 'Torso');
  await ops.rename(at('.'), 'B');
  assert.equal(
    added(diff())[1],
    `+${list(['%Torso/Hat:position', '/root/B/Torso', ...paths.slice(2)])}`,
  );
});

test('a moved animation player keeps its root, so its tracks stay', async (t) => {
  const scene = sceneText(
    TRACK,
    LIBRARY,
    node('A'),
    node('Body', '.'),
    player('.', 'SubResource("all")'),
  );
  const { ops, at, diff } = await editScene(t, { 'a.tscn': scene }, 'a.tscn');
  await ops.move([at('Player')], { parent: at('Body') });
  assert.deepEqual(added(diff()), [
    '+[node name="Player" type="AnimationPlayer" parent="Body"]',
    '+root_node = NodePath("../..")',
  ]);
});

test('an animation that two players share is copied for the one whose node is renamed', async (t) => {
  const enemy = (name) => [node(name, '.'), node('Body', name), player(name, 'SubResource("all")')];
  const scene = sceneText(TRACK, LIBRARY, node('A'), ...enemy('One'), ...enemy('Two'));
  const { workspace, ops, at } = await editScene(t, { 'a.tscn': scene }, 'a.tscn');
  await ops.rename(at('Two/Body'), 'Shell');
  const libraryOf = (path) => at(path).stored('libraries').value.value[0][1].value;
  assert.deepEqual([libraryOf('One/Player'), libraryOf('Two/Player') === 'all'], ['all', false]);
  assert.deepEqual(workspace.documents.text('res://a.tscn').match(/\w+:position/g), [
    'Body:position',
    'Shell:position',
  ]);
});

test('an animation file is repaired, unless another scene uses it too', async (t) => {
  const scene = sceneText(
    '[ext_resource type="AnimationLibrary" path="res://all.tres" id="1"]',
    node('A'),
    node('Body', '.'),
    player('.', 'ExtResource("1")'),
  );
  const file = `[gd_resource type="AnimationLibrary" format=3]\n\n${TRACK}\n\n[resource]\n${DATA}\n`;
  const { workspace, ops, at, diff, undo } = await editScene(
    t,
    { 'a.tscn': scene, 'all.tres': file },
    'a.tscn',
  );
  await ops.rename(at('Body'), 'Shell');
  assert.deepEqual(added(diff('all.tres')), ['+tracks/0/path = NodePath("Shell:position")']);
  undo();
  await workspace.documents.create('res://b.tscn', scene);
  await ops.rename(at('Body'), 'Shell');
  assert.deepEqual(diff('all.tres'), []);
  assert.match(workspace.store.getState().notices[0], /all.tres is used elsewhere too/);
});

test('an instance whose scene points outside itself gets an override', async (t) => {
  const project = {
    'pet.tscn': sceneText(
      '[node name="Pet" type="Node2D" node_paths=PackedStringArray("friend")]\nfriend = NodePath("../Body")',
    ),
    'a.tscn': sceneText(
      '[ext_resource type="PackedScene" path="res://pet.tscn" id="1"]',
      node('A'),
      node('Body', '.'),
      '[node name="Pet" parent="." instance=ExtResource("1")]',
    ),
  };
  const { ops, at, diff } = await editScene(t, project, 'a.tscn');
  await ops.rename(at('Body'), 'Shell');
  assert.deepEqual(added(diff()).slice(1), [
    '+[node name="Pet" parent="." node_paths=PackedStringArray("friend") instance=ExtResource("1")]',
    '+friend = NodePath("../Shell")',
  ]);
});

test('scripts are updated only when the user agrees, in the same undo step', async (t) => {
  const { workspace, ops, at, diff, undo } = await editScene(
    t,
    fixture('cases/node-paths'),
    'room.tscn',
  );
  assert.equal(await (await ops.rename(at('Heroine'), 'Queen')).scriptRepairs(), null);
  undo();
  const repairs = await (await ops.move([at('Mover')], { parent: at('Cart') })).scriptRepairs();
  assert.deepEqual([repairs.paths, diff('room.gd')], [['res://room.gd'], []]);
  repairs.apply();
  assert.match(diff('room.gd')[1], /= \$Cart\/Mover\.get_animation/);
  undo();
  assert.deepEqual(workspace.documents.dirtyPaths(), []);
});

test('a rename that would collide in an inheriting scene is refused', async (t) => {
  const { ops, at, show } = await editScene(t, fixture('cases/node-paths'), 'derived.tscn');
  ops.add({ type: 'Timer' });
  await show('room.tscn');
  await assert.rejects(
    ops.rename(at('Hero'), 'Timer'),
    /derived.tscn uses this scene and has a node of its own at Timer/,
  );
});

test('a new root takes the old one as its child, and overrides elsewhere follow', async (t) => {
  const { ops, at, tree, diff } = await editScene(t, fixture('cases/node-paths'), 'room.tscn');
  await ops.makeRoot(at('Cart'));
  assert.deepEqual(
    [tree().root.name, ...listTree(tree()).slice(1, 3)],
    ['Cart', 'Room Node2D', 'Room/Hero Node2D'],
  );
  assert.deepEqual(added(diff('world.tscn')), [
    '+[node name="Hat" parent="Room/Room/Hero" index="0"]',
  ]);
});

test('a path that was left unwritten because it named the parent is written on a move', async (t) => {
  const scene = sceneText(
    node('A', '', '', 'Node3D'),
    node('Bones', '.', '', 'Skeleton3D'),
    node('Skin', 'Bones', '', 'MeshInstance3D'),
    node('Rock', 'Bones/Skin', '', 'MeshInstance3D'),
    node('Waker', 'Bones', '', 'VisibleOnScreenEnabler3D'),
  );
  const { ops, at, diff } = await editScene(t, { 'a.tscn': scene }, 'a.tscn');
  for (const path of ['Bones/Skin/Rock', 'Bones/Skin', 'Bones/Waker']) {
    await ops.move([at(path)], { parent: at('.') });
  }
  assert.deepEqual(
    diff().filter((line) => line.includes('NodePath')),
    ['+skeleton = NodePath("../Bones")', '+enable_node_path = NodePath("../Bones")'],
  );
});

test('a polygon keeps its bones, which it names from its skeleton', async (t) => {
  const bones = (hip) =>
    `bones = ["${hip}", PackedFloat32Array(1), NodePath("${hip}/Leg"), PackedFloat32Array(0)]`;
  const scene = sceneText(
    node('A'),
    node('Rig', '.', '', 'Skeleton2D'),
    node('Hip', 'Rig', '', 'Bone2D'),
    node('Leg', 'Rig/Hip', '', 'Bone2D'),
    node('Skin', '.', `skeleton = NodePath("../Rig")\n${bones('Hip')}`, 'Polygon2D'),
  );
  const { ops, at, diff } = await editScene(t, { 'a.tscn': scene }, 'a.tscn');
  await ops.rename(at('Rig/Hip'), 'Pelvis');
  assert.equal(diff().at(-1), `+${bones('Pelvis')}`);
});

test('tracks follow from a root that is named by %, and keyed paths from their own node', async (t) => {
  const keys = (name) => `tracks/0/keys = {"values": [NodePath("../${name}")]}`;
  const scene = sceneText(
    `${TRACK.replace('position', 'remote_path')}\n${keys('Hat')}`,
    LIBRARY,
    node('A'),
    node('Rig', '.', 'unique_name_in_owner = true'),
    node('Body', 'Rig', '', 'RemoteTransform2D'),
    node('Hat', 'Rig'),
    `${player('.', 'SubResource("all")')}\nroot_node = NodePath("%Rig")`,
  );
  const { ops, at, diff } = await editScene(t, { 'a.tscn': scene }, 'a.tscn');
  await ops.rename(at('Rig/Body'), 'Torso');
  await ops.rename(at('Rig/Hat'), 'Cap');
  assert.deepEqual(added(diff()).slice(0, 2), [
    '+tracks/0/path = NodePath("Torso:remote_path")',
    `+${keys('Cap')}`,
  ]);
});

test('a damaged scene that uses the renamed one is named, since it cannot follow', async (t) => {
  const { ops, at, workspace } = await editScene(t, fixture('cases/node-paths'), 'room.tscn');
  const { documents, store } = workspace;
  documents.setText('res://world.tscn', `${documents.text('res://world.tscn')}<<<<<<< ours\n`);
  await ops.rename(at('Hero'), 'Knight');
  assert.match(store.getState().notices.join(), /world.tscn cannot be read/);
});

test('a new root is refused while another scene needs what only the old one has', async (t) => {
  const instance = '[node name="A" parent="." instance=ExtResource("1")]\nvisible = false';
  for (const [use, reason] of [
    ['speed = 3', /b.tscn uses this scene and sets speed on A/],
    ['[connection signal="hit" from="A" to="." method="hide"]', /connects hit with A/],
  ]) {
    const external = '[ext_resource type="PackedScene" path="res://a.tscn" id="1"]';
    const files = {
      'a.tscn': sceneText(node('A'), node('Body', '.')),
      'b.tscn': sceneText(external, node('B'), `${instance}\n${use}`),
    };
    const { ops, at } = await editScene(t, files, 'a.tscn');
    await assert.rejects(ops.makeRoot(at('Body')), reason);
  }
});
