import assert from 'node:assert/strict';
import { test } from 'node:test';
import { showMode } from '../../../core/workspace/open-file.js';
import { activePath } from '../../../core/workspace/tabs.js';
import { editScene, sceneText } from '../../support/scenes.js';

const PROJECT = {
  'main.gd': 'extends Node3D\n',
  'sign.gd': 'extends Label\n',
  'main.tscn': sceneText(
    '[ext_resource type="Script" path="res://main.gd" id="1"]\n[ext_resource type="Script" path="res://sign.gd" id="2"]',
    '[node name="Main" type="Node3D"]\nscript = ExtResource("1")',
    '[node name="Screen" type="SubViewport" parent="."]',
    '[node name="Sign" type="Label" parent="Screen"]\nscript = ExtResource("2")',
  ),
};

async function openMain(t) {
  const editor = await editScene(t, PROJECT, 'main.tscn');
  const { scenes, tabs } = editor.workspace;
  const select = (path) => scenes.select([editor.at(path).id]);
  return { ...editor, select, shown: tabs.store.getState };
}

test('the view turns to where the selected node is drawn', async (t) => {
  const { ops, select, shown } = await openMain(t);
  ops.add({ type: 'Label' });
  assert.equal(shown().mode, '2d');
  select('Screen');
  assert.equal(shown().mode, '2d');
  select('.');
  assert.equal(shown().mode, '3d');
  select('Screen/Sign');
  assert.equal(shown().mode, '3d');
});

test('an empty Script tab opens the selected node’s script, or else the root’s', async (t) => {
  const { workspace, select, shown } = await openMain(t);
  await showMode(workspace, 'script');
  select('Screen/Sign');
  await showMode(workspace, 'script');
  assert.deepEqual(shown().texts, ['res://main.gd']);
  workspace.tabs.closeText('res://main.gd');
  await showMode(workspace, 'script');
  assert.deepEqual(shown().texts, ['res://sign.gd']);
});

test('beside a script, Undo acts on whichever was edited last', async (t) => {
  const { workspace, ops, at, shown } = await openMain(t);
  await workspace.open('res://main.gd');
  ops.remove([at('Screen')]);
  assert.equal(activePath(shown()), 'res://main.tscn');
  workspace.documents.setText('res://main.gd', 'extends Node\n');
  assert.equal(activePath(shown()), 'res://main.gd');
  ops.add({ type: 'Label' });
  workspace.tabs.setTyping(true);
  assert.equal(activePath(shown()), 'res://main.gd');
});
