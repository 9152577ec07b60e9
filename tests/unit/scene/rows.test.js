import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { dropPlace } from '../../../core/scene/drop-place.js';
import { statusOf } from '../../../core/scene/node-status.js';
import { sceneRows, unfoldedTo } from '../../../core/scene/rows.js';
import { descendants, SceneTree } from '../../../core/scene/scene-tree.js';
import { editScene, listRows, sceneText } from '../../support/scenes.js';
import { fixture } from '../../support/workspace.js';

const PROJECT = {
  'a.tscn': sceneText(
    '[ext_resource type="Texture2D" path="res://gone.png" id="1"]',
    '[node name="A" type="Node2D"]',
    '[node name="Wall" type="StaticBody2D" parent="."]',
    '[node name="Face" type="Sprite2D" parent="Wall" groups=["scenery"]]\ntexture = ExtResource("1")',
    '[node name="Loose" type="CollisionShape2D" parent="."]',
    '[node name="Rope" type="RopeFromAnExtension" parent="."]',
  ),
};

test('rows follow folds, and a filter shows its matches under their parents', async (t) => {
  const { workspace, tree, at } = await editScene(t, PROJECT, 'a.tscn');
  const folds = new Set([at('Wall').id]);
  const rows = (filter) =>
    listRows(workspace, tree(), { folds, filter })
      .map((n) => n.name)
      .join(' ');
  assert.equal(rows(''), 'A Wall Loose Rope');
  for (const filter of ['FAC', 'sprite', 'scenery', 'g:scen', 'type:node2d face'])
    assert.equal(rows(filter), 'A Wall Face', filter);
  assert.deepEqual([rows('t:physicsbody'), rows('group:face')], ['A Wall', '']);
  assert.equal(unfoldedTo(folds, at('Wall/Face')).size, 0);
});

test('rows made on demand are those of a walk through the whole tree', async (t) => {
  const paths = fixture('cases/node-paths');
  const scenes = [
    [PROJECT, 'a.tscn'],
    ...['room', 'derived', 'world'].map((name) => [paths, `${name}.tscn`]),
  ];
  for (const scene of scenes) {
    const { workspace, tree } = await editScene(t, ...scene);
    const { path, document, instances, locate, root } = tree();
    const idsOf = (enter) => descendants(root, enter).map(({ id }) => id);
    const property = fc.property(fc.subarray(idsOf()), (folded) => {
      const expected = idsOf((node) => node.shown && !folded.includes(node.parentId));
      const unmade = new SceneTree(path, document, instances, locate);
      const { nodes } = sceneRows(workspace.classes, unmade, {
        folds: new Set(folded),
        filter: '',
      });
      assert.deepEqual(
        Array.from(nodes, (_, row) => nodes.at(row).id),
        expected,
      );
      for (const id of idsOf()) assert.equal(nodes.indexOf(unmade.node(id)), expected.indexOf(id));
    });
    fc.assert(property, { seed: 10, numRuns: 50 });
  }
});

test('the common mistakes are warned of', async (t) => {
  const { workspace, at } = await editScene(t, PROJECT, 'a.tscn');
  const warnings = (path) => statusOf(workspace, at(path)).warnings.join(' ');
  assert.equal(warnings('.'), '');
  assert.match(warnings('Wall'), /Add a CollisionShape2D/);
  assert.equal(warnings('Wall/Face'), 'res://gone.png is missing.');
  assert.match(warnings('Loose'), /no shape.*direct child of an area/);
  assert.match(warnings('Rope'), /no class RopeFromAnExtension/);
});

test('a drop under an open parent makes a first child, and none lands within itself', async (t) => {
  const { at } = await editScene(t, PROJECT, 'a.tscn');
  const drop = (from, row, zone, folds = []) => {
    const place = dropPlace([at(from)], row && at(row), zone, new Set(folds));
    return place && `${place.parent.name} ${place.before?.name}`;
  };
  assert.equal(drop('Rope', 'Wall', 'after'), 'Wall Face');
  assert.equal(drop('Rope', 'Wall', 'after', [at('Wall').id]), 'A Loose');
  assert.equal(drop('Wall/Face', undefined, 'end'), 'A undefined');
  assert.equal(drop('Wall', 'Wall/Face', 'before'), null);
});
