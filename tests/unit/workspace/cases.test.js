import assert from 'node:assert/strict';
import { test } from 'node:test';
import { variant } from '../../../core/formats/variant.js';
import { warningsOf } from '../../../core/scene/warnings.js';
import { lineDiff } from '../../support/line-diff.js';
import { openFor } from '../../support/project-files.js';
import { editScene } from '../../support/scenes.js';
import { fixture } from '../../support/workspace.js';

for (const [project, name, nodePath, warning, eol = ''] of [
  ['text-forms', 'bom.tscn', '.', /^$/],
  ['text-forms', 'crlf.tscn', '.', /^$/, '\r'],
  ['text-forms', 'unknown_class.tscn', 'Rope', /no class RopeFromAnExtension/],
  ['moves', 'missing.tscn', '.', /^res:\/\/gone.png is missing/],
  ['moves', 'World.tscn', '.', /^$/],
  ['moves', 'stale_uid.tscn', '.', /^$/],
]) {
  test(`${name} opens with the right warnings, and a saved edit adds just its line`, async (t) => {
    const { workspace, ops, at } = await editScene(t, fixture(`cases/${project}`), name);
    const before = workspace.onDisk(`res://${name}`);
    assert.match(warningsOf(workspace, at(nodePath)).join(), warning);
    ops.setLocked([at(nodePath)], true);
    await workspace.documents.saveAll();
    const parts = workspace.onDisk(`res://${name}`).split(`metadata/_edit_lock_ = true${eol}\n`);
    assert.deepEqual([parts.length, parts.join('')], [2, before]);
  });
}

test('format_2.tres opens in the inspector, and is saved in its own format', async (t) => {
  const { documents, inspector, onDisk, open } = await openFor(t, fixture('cases/text-forms'));
  const path = 'res://format_2.tres';
  const before = onDisk(path);
  await open(path);
  t.after(inspector.watch());
  await inspector.set('resource_name', variant('String', 'Old'));
  await documents.saveAll();
  assert.deepEqual(lineDiff(before, onDisk(path)), ['+resource_name = "Old"']);
});
