import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classChoices } from '../../../core/scene/choices.js';
import { freeName, nodeNameFor } from '../../../core/scene/node-names.js';
import { editScene, nodeText, sceneText } from '../../support/scenes.js';
import { fixture } from '../../support/workspace.js';

const PROJECT = {
  'a.tscn': sceneText(
    '[ext_resource type="Texture2D" path="res://big_coin.png" id="1"]',
    '[sub_resource type="AtlasTexture" id="atlas"]\natlas = ExtResource("1")',
    '[node name="A" type="Node2D"]\nposition = Vector2(10, 0)',
    '[node name="Coin" type="Sprite2D" parent="."]\nunique_name_in_owner = true\nz_index = 2\ntexture = SubResource("atlas")',
    '; the clock\n[node name="Timer" type="Timer" parent="Coin"]',
    '[node name="Last" type="Node" parent="."]',
    '[connection signal="timeout" from="Coin/Timer" to="." method="hide"]\n[connection signal="frame_changed" from="Coin" to="Coin/Timer" method="stop"]',
  ),
  'b.tscn': sceneText('[node name="B" type="Node3D"]').replaceAll('\n', '\r\n'),
  'big_coin.png': '',
  'hero.gd': 'class_name Hero\nextends Actor\n',
  'actor.gd': 'class_name Actor\nextends CharacterBody2D\n',
};
const added = (lines) =>
  lines.filter((line) => /^\+./.test(line)).map((line) => line.replace(/_\w{5}"/, '"'));

test('names follow Godot’s counting, and files give readable ones', () => {
  const isTaken = (name) => ['Coin', 'Coin2', 'Tile09', 'Node2D'].includes(name);
  assert.deepEqual(
    ['Coin', 'Tile09', 'Node2D', 'Free'].map((n) => freeName(n, isTaken)),
    ['Coin3', 'Tile10', 'Node2D2', 'Free'],
  );
  assert.equal(nodeNameFor('res://art/big_coin.v2@2x.png'), 'BigCoinV22x');
});

test('a script class is offered under its base, and added with its script', async (t) => {
  const { workspace, ops, diff } = await editScene(t, PROJECT, 'a.tscn');
  const { browseItems } = classChoices(workspace, 'Node');
  const at = browseItems.findIndex((item) => item.name === 'Hero');
  assert.deepEqual(
    browseItems.slice(at - 2, at).map((item) => item.name),
    ['CharacterBody2D', 'Actor'],
  );
  ops.add(browseItems[at]);
  assert.deepEqual(added(diff()), [
    '+[ext_resource type="Script" path="res://hero.gd" id="2"]',
    '+[node name="Hero" type="CharacterBody2D" parent="."]',
    '+script = ExtResource("2")',
  ]);
});

test('a file makes the node that suits its parent, at the point where it was dropped', async (t) => {
  const { ops, at, diff, show, undo } = await editScene(t, PROJECT, 'a.tscn');
  await ops.addFile('res://big_coin.png', { position: [15, 5] });
  assert.deepEqual(added(diff()), [
    '+[node name="BigCoin" type="Sprite2D" parent="."]',
    '+position = Vector2(5, 5)',
    '+texture = ExtResource("1")',
  ]);
  undo();
  assert.deepEqual(diff(), []);
  await show('b.tscn');
  await ops.addFile('res://big_coin.png');
  assert.equal(at('BigCoin').type, 'Sprite3D');
  await assert.rejects(ops.addFile('res://hero.gd'), /makes no node/);
});

test('a duplicate shares resources, keeps connections and gives up a taken %Name', async (t) => {
  const { ops, at, names, diff } = await editScene(t, PROJECT, 'a.tscn');
  ops.duplicate([at('Coin'), at('Coin/Timer')]);
  assert.equal(names(), 'Coin Coin2 Last');
  assert.deepEqual(added(diff()), [
    '+[node name="Coin2" type="Sprite2D" parent="."]',
    '+unique_name_in_owner = true',
    '+z_index = 2',
    '+texture = SubResource("atlas")',
    '+[node name="Timer" type="Timer" parent="Coin2"]',
    '+[connection signal="timeout" from="Coin2/Timer" to="." method="hide"]',
    '+[connection signal="frame_changed" from="Coin2" to="Coin2/Timer" method="stop"]',
  ]);
  await ops.rename(at('Coin2/Timer'), 'Coin');
  assert.throws(() => ops.setUnique(at('Coin2/Coin'), true), /%Coin already means Coin/);
  ops.setUnique(at('Coin/Timer'), true);
  await assert.rejects(ops.rename(at('Coin/Timer'), 'Coin'), /%Coin already means Coin/);
  ops.duplicate([at('Coin')]);
  assert.equal(at('Coin3/Timer').properties.size, 0);
});

test('a duplicate in a numbered file gets a new unique_id', async (t) => {
  const { ops, at } = await editScene(t, fixture('cases/text-forms'), 'values.tscn');
  ops.duplicate([at('constructor')]);
  const { value } = at('constructor2').section.attrs.unique_id;
  assert.ok(value > 0 && value !== 77301);
});

test('a cut takes its resources and connections out, and a paste brings them to another scene', async (t) => {
  const { workspace, ops, at, show, diff } = await editScene(t, PROJECT, 'a.tscn');
  ops.cut([at('Coin')]);
  assert.doesNotMatch(workspace.documents.text('res://a.tscn'), /resource|connection|Coin/);
  await show('b.tscn');
  ops.paste();
  const lines = [
    '+[ext_resource type="Texture2D" path="res://big_coin.png" id="1"]',
    '+[sub_resource type="AtlasTexture" id="AtlasTexture"]',
    '+atlas = ExtResource("1")',
    '+[node name="Coin" type="Sprite2D" parent="."]',
    '+unique_name_in_owner = true',
    '+z_index = 2',
    '+texture = SubResource("AtlasTexture")',
    '+[node name="Timer" type="Timer" parent="Coin"]',
    '+[connection signal="frame_changed" from="Coin" to="Coin/Timer" method="stop"]',
  ];
  assert.deepEqual(
    added(diff('b.tscn')),
    lines.map((line) => `${line}\r`),
  );
});

test('a new type drops only what the old class alone had', async (t) => {
  const { ops, at, names, tree } = await editScene(t, PROJECT, 'a.tscn');
  await ops.changeType(at('Coin'), { type: 'Marker2D' });
  assert.deepEqual([...at('Coin').properties.keys()], ['unique_name_in_owner', 'z_index']);
  assert.deepEqual(
    tree().index.connections.map(({ attrs }) => attrs.signal),
    ['timeout'],
  );
  await ops.changeType(at('Coin/Timer'), { type: 'Node' });
  assert.equal(names('Coin'), 'Node');
});

test('reordering moves whole branches and changes no line', async (t) => {
  const { workspace, ops, at, names, diff } = await editScene(t, PROJECT, 'a.tscn');
  ops.shift([at('Coin')], 1);
  assert.deepEqual([names(), diff()], ['Last Coin', []]);
  await ops.move([at('Coin')], { parent: at('.'), before: at('Last') });
  assert.equal(workspace.documents.text('res://a.tscn'), PROJECT['a.tscn']);
});

test('a flag that is turned on and off again leaves no line', async (t) => {
  const { ops, at, diff } = await editScene(t, PROJECT, 'a.tscn');
  const set = (on) => [ops.setLocked([at('Coin')], on), ops.setVisible([at('Coin')], !on)];
  set(true);
  assert.deepEqual(diff(), ['+visible = false', '+metadata/_edit_lock_ = true']);
  set(false);
  assert.deepEqual(diff(), []);
});

test('what Godot forbids is refused with the reason', async (t) => {
  const { ops, at, diff } = await editScene(t, PROJECT, 'a.tscn');
  assert.throws(() => ops.remove([at('.')]), /A is the root of the scene/);
  await assert.rejects(ops.rename(at('Coin'), 'a/b'), /cannot hold/);
  await assert.rejects(ops.rename(at('Coin'), ' Last '), /already has a child/);
  await assert.rejects(ops.move([at('Coin')], { parent: at('Coin/Timer') }), /into itself/);
  assert.deepEqual(diff(), []);
  assert.throws(() => Array.from({ length: 300 }, () => ops.add({ type: 'Node' })), /limit of 256/);
});

test('what was cut is pasted whole after its files have moved', async (t) => {
  const scene = (folder) =>
    sceneText(
      `[ext_resource type="Script" path="res://${folder}/b.gd" id="1"]`,
      nodeText('A'),
      nodeText('B', '.', 'script = ExtResource("1")'),
      '[connection signal="ready" from="B" to="." method="hide"]',
    );
  const files = { 'old/a.tscn': scene('old'), 'old/b.gd': 'extends Node2D\n' };
  const { ops, at, workspace } = await editScene(t, files, 'old/a.tscn');
  ops.cut([at('B')]);
  await workspace.fileOps.rename('res://old', 'new');
  ops.paste();
  const pasted = workspace.documents.text('res://new/a.tscn');
  assert.equal(pasted.replace(/"1_\w+"/g, '"1"'), scene('new'));
});

test('a script that is attached again stands before its variables, which need it', async (t) => {
  const scene = sceneText(nodeText('A', '', 'visible = false\nspeed = 3'));
  const { ops, at } = await editScene(t, { 'a.tscn': scene, 'a.gd': 'extends Node' }, 'a.tscn');
  ops.setScript([at('.')], 'res://a.gd');
  assert.deepEqual([...at('.').properties.keys()], ['visible', 'script', 'speed']);
});
