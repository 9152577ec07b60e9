import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { lineDiff } from '../../support/line-diff.js';
import { sceneText } from '../../support/scenes.js';
import { openViewport } from '../../support/viewport.js';

const PATH = 'res://points.tscn';
const SCENE = sceneText(
  '[sub_resource type="Curve2D" id="empty"]',
  '[sub_resource type="Curve2D" id="bend"]\n_data = {\n"points": PackedVector2Array(0, 0, 0, 80, 0.123456, 0, 0, 80, 0, 0, 200, 0)\n}\npoint_count = 2',
  '[node name="Level" type="Node2D"]',
  '[node name="Route" type="Path2D" parent="."]\ncurve = SubResource("empty")',
  '[node name="Bend" type="Path2D" parent="."]\ncurve = SubResource("bend")',
  '[node name="Rock" type="CollisionPolygon2D" parent="."]\nposition = Vector2(50, 50)\nscale = Vector2(2, 2)\npolygon = PackedVector2Array(0, 0, 100, 0, 0, 100)',
  '[node name="Skin" type="Polygon2D" parent="."]\noffset = Vector2(10, 0)\npolygon = PackedVector2Array(0, 0, 99, 0, 0, 99)\nuv = PackedVector2Array(0, 0, 1, 0, 0, 1)',
);

let editor;
before(async () => {
  const engine = { resize() {}, start: () => Promise.reject(new Error('No engine.')) };
  editor = await openViewport(undefined, { services: { engine } });
  await editor.workspace.documents.create(PATH, SCENE);
});
beforeEach(() => editor.show(PATH));
after(() => editor.close());

const pull = (id, to) => editor.drag(editor.handle(id).at, to);
const added = () =>
  lineDiff(SCENE, editor.workspace.documents.text(PATH)).filter((line) => line[0] === '+');

test('a path is drawn from nothing with a tap or a pull on each plus', async () => {
  await editor.select('Route');
  await editor.tap(editor.handle('plus 0').at);
  await pull('plus 1', [300, 120]);
  assert.deepEqual(added(), [
    '+"points": PackedVector2Array(0, 0, 0, 0, 40, 40, 0, 0, 0, 0, 300, 120)',
    '+_data = {',
    '+}',
    '+point_count = 2',
  ]);
});

test('a moved point keeps its arms, the others keep their digits, and one undo takes it back', async () => {
  await editor.select('Bend');
  assert.deepEqual(editor.handle('plus 1').at.map(Math.round), [100, 60]);
  await pull('dot 1', [250, 40]);
  assert.deepEqual(added(), [
    '+"points": PackedVector2Array(0, 0, 0, 80, 0.123456, 0, 0, 80, 0, 0, 250, 40)',
  ]);
  editor.workspace.documents.undo(PATH);
  assert.deepEqual(added(), []);
});

test('a polygon gains a point on an edge, and loses one that meets its neighbour, down to three', async () => {
  await editor.select('Rock');
  await pull('plus 2', [250, 250]);
  assert.deepEqual(editor.value('Rock', 'polygon'), [0, 0, 100, 0, 100, 100, 0, 100]);
  await pull('dot 0', [52, 248]);
  assert.deepEqual(editor.value('Rock', 'polygon'), [100, 0, 100, 100, 0, 100]);
  await pull('dot 0', [250, 248]);
  assert.equal(editor.value('Rock', 'polygon').length, 6);
});

test('a polygon with a UV for each point keeps its count', async () => {
  await editor.select('Skin');
  assert.equal(editor.handle('plus 1'), undefined);
  await pull('dot 1', [150, 30]);
  assert.deepEqual(editor.value('Skin', 'polygon'), [0, 0, 140, 30, 0, 99]);
});
