import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { add } from '../../../core/view/points.js';
import { TOOL } from '../../../core/view/view-prefs.js';
import { DEEP, FLAT, openViewport } from '../../support/viewport.js';

const ODD = `[gd_scene format=3]
[sub_resource type="Curve2D" id="curve"]
_data = 7
[sub_resource type="CircleShape2D" id="endless"]
radius = inf
[sub_resource type="BoxShape3D" id="solid"]
[sub_resource type="constructor" id="unknown"]
[node name="Odd" type="Node2D"]
scale = "big"
[node name="Nowhere" type="Marker2D" parent="."]
position = Vector2(inf, nan)
[node name="Flat" type="Camera2D" parent="."]
scale = Vector2(0, 0)
zoom = Vector2(0, 0)
[node name="Inside" type="Label" parent="Flat"]
[node name="Path" type="Path2D" parent="."]
curve = SubResource("curve")
[node name="Endless" type="CollisionShape2D" parent="."]
shape = SubResource("endless")
[node name="Solid" type="CollisionShape2D" parent="."]
shape = SubResource("solid")
[node name="Unknown" type="CollisionShape2D" parent="."]
shape = SubResource("unknown")
[node name="Unlisted" type="CollisionShape2D" parent="."]
shape = ExtResource("9")
[node name="Retyped" type="Node2D" parent="."]
anchor_left = 1.0
[node name="Thin" type="Node3D" parent="."]
transform = Transform3D(0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0)
`;

let editor;
before(async () => {
  const engine = { resize() {}, start: () => Promise.reject(new Error('There is no Godot here.')) };
  editor = await openViewport(undefined, { services: { engine } });
});
after(() => editor.close());

/** Frames the selection and pulls a handle of each tool. Gives the tools that changed the file. */
async function pullHandles(path) {
  const { viewport, workspace } = editor;
  const changed = [];
  await viewport.frameSelected();
  for (const tool of ['rotate', 'scale', 'move']) {
    const text = workspace.documents.text(path);
    workspace.services.prefs.set(TOOL, tool);
    const [handle] = viewport.sight().handles;
    const at = handle?.at ?? handle?.line[16];
    if (at) await editor.drag(at, add(at, [30, 25]));
    assert.doesNotMatch(Object.values(viewport.draw().paths).join(), /NaN|Infinity/);
    if (workspace.documents.text(path) !== text) changed.push(tool);
  }
  return changed;
}

test('nodes are marked, picked and dragged, and the stage says why it is dark', async () => {
  await editor.show(FLAT);
  assert.equal(editor.workspace.stage.store.getState().reason, 'There is no Godot here.');
  await editor.drag([202, 203], [222, 203]);
  assert.deepEqual(editor.value('Hero', 'position'), [220, 200]);
  await editor.tap([100, 100]);
  assert.deepEqual(editor.selected(), ['Hud/Sign']);
});

test('every class with a transform can be moved, turned and scaled, or says why not', async () => {
  const { classes, documents, sceneOps } = editor.workspace;
  const refusals = [];
  for (const [path, base] of Object.entries({ [FLAT]: 'CanvasItem', [DEEP]: 'Node3D' })) {
    await editor.show(path);
    for (const type of classes.subclassesOf(base).filter(classes.canCreate)) {
      sceneOps.add({ type }, { parentId: editor.node('.').id });
      if ((await pullHandles(path)).length < 3) {
        refusals.push(editor.viewport.sight().subjects[0].refusal ?? type);
      }
      while (documents.canUndo(path)) documents.undo(path);
    }
  }
  assert.deepEqual(refusals, ['Parallax2D is placed by its Scroll Offset']);
});

test('odd values break neither the overlay nor the camera, and spread to no other line', async () => {
  const path = 'res://odd.tscn';
  await editor.workspace.documents.create(path, ODD);
  await editor.show(path);
  for (const node of [editor.node('.'), ...editor.node('.').children]) {
    editor.workspace.tabs.setMode(node.type === 'Node3D' ? '3d' : '2d');
    await editor.select(node.path);
    await pullHandles(path);
    assert.doesNotMatch(JSON.stringify(editor.viewport.sight().view.camera), /null/);
  }
  assert.deepEqual(editor.workspace.documents.text(path).match(/inf|nan/g), ['inf', 'inf', 'nan']);
});
