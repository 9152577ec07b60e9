import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClassDb } from '../../core/classes/class-db.js';
import { followEngineClasses } from '../../core/classes/engine-classes.js';
import { waitFor } from '../support/engine.js';
import { compareExports } from '../support/exports.js';
import { fixture, openTestWorkspace } from '../support/workspace.js';

test('an engine of another version is asked for its classes once', async (t) => {
  const scene = '[gd_scene format=3]\n\n[node name="Root" type="Node"]\n';
  const workspace = await openTestWorkspace({ 'a.tscn': scene }, { stage: true, recovery: true });
  t.after(workspace.close);
  await workspace.open('res://a.tscn');
  const { bundled, files } = workspace.services;
  const { version } = await workspace.stage.request('describe-classes', {});
  await waitFor(() => workspace.classes.version() === version, 'the app to follow its engine');
  await files.remove('Cache/classes');
  const { Sprite2D, ...others } = bundled.classSnapshot().classes;
  const classSnapshot = () => ({ ...bundled.classSnapshot(), version: '4.0', classes: others });

  async function follow() {
    const classes = createClassDb({ bundled: { classSnapshot } });
    const request = t.mock.fn(workspace.stage.request);
    assert.equal(classes.has('Sprite2D'), false);
    await followEngineClasses({ classes, files }, request);
    assert.deepEqual(classes.defaultOf('Sprite2D', 'hframes'), { type: 'int', value: 1 });
    assert.ok(classes.signalsOf('Sprite2D').some(({ name }) => name === 'frame_changed'));
    assert.ok(classes.propertyOf('Label', 'theme_override_colors/font_color'));
    assert.deepEqual(classes.propertyOf('Node3D', 'basis').shownWhen, [
      { rotation_edit_mode: [2] },
    ]);
    return { requests: request.mock.callCount() };
  }

  await follow();
  assert.equal((await follow()).requests, 1);
  await files.write(`Cache/classes/${version}.json`, '{"format":1,');
  assert.ok((await follow()).requests > 1);

  // An attempt that never came back, as when the app died in it, is not made again.
  await files.move(`Cache/classes/${version}.json`, `Cache/classes/${version}.json.asking`);
  const wary = createClassDb({ bundled: { classSnapshot } });
  await followEngineClasses({ classes: wary, files }, workspace.stage.request);
  assert.equal(wary.version(), '4.0');
  assert.deepEqual(workspace.output.store.getState().errors, []);
});

test('every form of export agrees with the engine in name, type, hint and default', async (t) => {
  const workspace = await openTestWorkspace(fixture('inspector/exports'));
  t.after(workspace.close);
  const [{ ours, theirs }] = await compareExports(workspace, ['res://forms.gd'], {
    importFirst: true,
  });
  assert.deepEqual(ours, theirs);
  const unknown = Object.keys(ours).filter((name) => !ours[name][3]);
  assert.deepEqual(unknown, ['lucky', 'fresh', 'go']);
});
