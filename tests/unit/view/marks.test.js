import assert from 'node:assert/strict';
import { test } from 'node:test';
import { variant } from '../../../core/formats/variant.js';
import { createMarks } from '../../../core/view/marks.js';
import { createSceneReader } from '../../../core/view/scene-reader.js';
import { largeSceneProject } from '../../../tools/bench/large-scene.js';
import { openFor } from '../../support/project-files.js';

test('the marks of a large scene come in part at once, and whole for its latest version', async (t) => {
  const workspace = await openFor(t, largeSceneProject(2000, 4));
  const onWhole = t.mock.fn();
  const marks = createMarks(workspace, createSceneReader(workspace), onWhole);
  const tree = () => workspace.scenes.store.getState().tree;
  const now = () => marks.of(tree(), '2d', false);
  assert.equal(now().length, 500);

  const value = variant('Vector2', [5000, 0]);
  workspace.properties.set([{ node: tree().root, key: 'position', value }]);
  assert.equal(now().length, 500);
  await marks.whenWhole();
  assert.equal(new Set(now().map(({ path }) => path)).size, 2000);
  assert.equal(now().filter(({ origin }) => origin[0] >= 5000).length, 2000);
  assert.equal(onWhole.mock.callCount(), 1);
});
