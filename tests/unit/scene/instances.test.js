import assert from 'node:assert/strict';
import { test } from 'node:test';
import { link } from '../../../core/inspector/links.js';
import { statusOf } from '../../../core/scene/node-status.js';
import { sceneRows } from '../../../core/scene/rows.js';
import { sceneUsing } from '../../support/project-files.js';
import { editScene, listTree, sceneText } from '../../support/scenes.js';
import { fixture } from '../../support/workspace.js';

const PATHS = fixture('cases/node-paths');

test('only overrides are saved, and an override that is undone by hand goes', async (t) => {
  const { ops, at, diff } = await editScene(t, PATHS, 'world.tscn');
  ops.setVisible([at('Room/Cart')], false);
  assert.deepEqual(
    diff().filter((line) => line !== '+'),
    ['+[node name="Cart" parent="Room" index="2"]', '+visible = false'],
  );
  ops.setVisible([at('Room/Cart')], true);
  assert.deepEqual(diff(), []);
  ops.setScript([at('Room')], null);
  assert.deepEqual([diff(), at('Room').scriptPath], [['+script = null'], null]);
});

test('nodes of another scene cannot be renamed, moved or deleted here', async (t) => {
  const { ops, at } = await editScene(t, PATHS, 'derived.tscn');
  await assert.rejects(ops.rename(at('Hero'), 'X'), /Hero comes from room.tscn/);
  await assert.rejects(
    ops.move([at('Hero')], { parent: at('Cart') }),
    /only be moved in that scene/,
  );
  assert.throws(() => ops.remove([at('Hero')]), /only be deleted in that scene/);
  await assert.rejects(ops.changeType(at('.'), { type: 'Node' }), /instance of room.tscn/);
});

test('an added node can stand among inherited ones', async (t) => {
  const { ops, at, names } = await editScene(t, PATHS, 'derived.tscn');
  for (const type of ['Node', 'Timer']) {
    ops.add({ type }, { parentId: at('.').id });
    await ops.move([at(type)], { parent: at('.'), before: at('Heroine') });
  }
  ops.remove([at('Node')]);
  assert.equal(names(), 'Hero Timer Heroine Cart Leash Mover');
});

test('turning editable children off reverts them and hides them', async (t) => {
  const { workspace, ops, at, tree, diff } = await editScene(t, PATHS, 'world.tscn');
  const rows = () =>
    sceneRows(workspace.classes, tree(), { folds: new Set(), filter: '' }).nodes.length;
  assert.equal(rows(), 8);
  ops.setEditableChildren(at('Room'), false);
  assert.deepEqual([rows(), diff().filter((line) => line !== '-').length], [2, 3]);
  assert.throws(
    () => ops.add({ type: 'Node' }, { parentId: at('Room/Hero').id }),
    /Editable Children for Room/,
  );
});

test('a scene made local keeps its tree, overrides and connections', async (t) => {
  const { ops, at, tree, workspace } = await editScene(t, PATHS, 'world.tscn');
  const before = listTree(tree());
  ops.makeLocal(at('Room'));
  assert.deepEqual(listTree(tree()), before);
  assert.deepEqual(at('Room/Hero/Hat').stored('position').value.value, [0, -16]);
  assert.deepEqual([...tree().index.senders], ['Room/Hero']);
  assert.doesNotMatch(workspace.documents.text(tree().path), /room\.tscn|editable/);
});

test('a saved branch leaves an instance, with what reaches out of the branch', async (t) => {
  const scene = sceneText(
    '[node name="A" type="Node2D"]',
    '[node name="Door" type="Node2D" parent="." groups=["doors"]]\nposition = Vector2(1, 2)\nz_index = 1',
    '[node name="Lock" type="Timer" parent="Door" node_paths=PackedStringArray("key", "door")]\nkey = NodePath("../../Key")\ndoor = NodePath("..")',
    '[node name="Key" type="Node" parent="."]',
    '[connection signal="timeout" from="Door/Lock" to="." method="hide"]\n[connection signal="timeout" from="Door/Lock" to="Door" method="hide"]',
  );
  const { workspace, ops, at, tree } = await editScene(t, { 'a.tscn': scene }, 'a.tscn');
  const before = listTree(tree());
  await ops.saveBranch(at('Door'), 'res://door.tscn');
  const keysOf = (path) => at(path).section.props.map(({ key }) => key);
  assert.deepEqual([listTree(tree()), at('Door').groups], [before, ['doors']]);
  assert.deepEqual(
    [keysOf('Door'), keysOf('Door/Lock'), at('Door/Lock').editable],
    [['position'], ['key'], true],
  );
  assert.deepEqual(
    tree().index.connections.map(({ attrs }) => attrs.to),
    ['.'],
  );
  assert.match(workspace.onDisk('res://door.tscn'), /from="Lock" to="\." method="hide"]\n$/);
});

test('a cycle is refused, and one on disk opens as a placeholder that names it', async (t) => {
  const paths = await editScene(t, PATHS, 'world.tscn');
  paths.ops.copy([paths.at('Room')]);
  await paths.show('room.tscn');
  assert.throws(() => paths.ops.paste(), /room.tscn → room.tscn/);
  await assert.rejects(paths.ops.addFile('res://world.tscn'), /room.tscn → world.tscn → room.tscn/);

  const { workspace, at } = await editScene(t, fixture('cases/moves'), 'cycle_a.tscn');
  assert.deepEqual(statusOf(workspace, at('Other')).warnings, [
    'A scene cannot hold itself: cycle_a.tscn → cycle_b.tscn → cycle_a.tscn.',
  ]);
});

test('a scene that has this one as a value can be neither an instance nor a value here', async (t) => {
  const files = { 'main.tscn': sceneUsing('res://mob.tscn'), 'mob.tscn': sceneUsing() };
  const { ops, at, diff, workspace } = await editScene(t, files, 'mob.tscn');
  await assert.rejects(ops.addFile('res://main.tscn'), /mob.tscn → main.tscn → mob.tscn/);
  const edit = { node: at('.'), key: 'metadata/home', value: link('res://main.tscn') };
  assert.throws(() => workspace.properties.set([edit]), /cannot hold itself/);
  assert.deepEqual(diff(), []);
});

test('a scene made local brings no resource that this one overrides', async (t) => {
  const files = {
    'a.tscn': `${sceneUsing('res://b.tscn')}[node name="B" parent="." instance=ExtResource("1")]\nscript = null`,
    'b.tscn': `${sceneUsing('res://b.gd')}script = ExtResource("1")`,
  };
  const { ops, at, workspace } = await editScene(t, files, 'a.tscn');
  ops.makeLocal(at('B'));
  assert.doesNotMatch(workspace.documents.text('res://a.tscn'), /ext_resource/);
});

test('an override whose node was deleted is kept, with a warning', async (t) => {
  const { workspace, ops, at, show, diff } = await editScene(t, PATHS, 'room.tscn');
  ops.remove([at('Hero')]);
  await show('world.tscn');
  assert.match(
    statusOf(workspace, at('Room/Hero/Hat')).warnings[0],
    /room.tscn no longer has this node/,
  );
  assert.deepEqual(diff('world.tscn'), []);
});

test('a model is 3D, and can be placed, before the engine has read it', async (t) => {
  const files = {
    'fox.glb': 'glTF',
    'den.tscn': sceneText(
      '[ext_resource type="PackedScene" path="res://fox.glb" id="1"]',
      '[node name="Fox" instance=ExtResource("1")]',
    ),
  };
  const { workspace, ops, diff } = await editScene(t, files, 'den.tscn');
  assert.equal(workspace.tabs.store.getState().mode, '3d');
  await ops.addFile('res://fox.glb', { position: [1, 2, 3] });
  assert.ok(diff().includes('+transform = Transform3D(1, 0, 0, 0, 1, 0, 0, 0, 1, 1, 2, 3)'));
});
