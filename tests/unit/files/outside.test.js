import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstConflict } from '../../../core/files/outside.js';
import { openFor } from '../../support/project-files.js';

const [A, B] = ['res://a.gd', 'res://b.gd'];

async function inConflict(t, changeOutside = (files) => files.write(A, 'theirs')) {
  const workspace = await openFor(t, { 'a.gd': 'old' });
  await workspace.open(A);
  workspace.documents.setText(A, 'mine');
  await changeOutside(workspace.files);
  await workspace.fileOps.checkOutside();
  assert.equal(firstConflict(workspace.documents.store.getState())[0], A);
  return workspace;
}

test('clean documents reload, and deleted ones close with a word', async (t) => {
  const { catalog, documents, fileOps, files, open, store, tabs } = await openFor(t, {
    'a.gd': 'old',
    'b.gd': '',
  });
  await open(A);
  await open(B);
  await files.write(A, 'theirs');
  await files.move(B, 'res://new/c.gd');
  await fileOps.checkOutside();
  assert.equal(documents.text(A), 'theirs');
  assert.deepEqual(tabs.store.getState().texts, [A]);
  assert.match(store.getState().notices[0], /b\.gd was deleted or moved/);
  assert.ok(catalog.get('res://new/c.gd'));
});

test('"both" leaves their version and puts the edits in a copy', async (t) => {
  const { documents, fileOps, onDisk } = await inConflict(t);
  await assert.rejects(fileOps.rename(A, 'c.gd'), /which version of a\.gd/);
  await fileOps.settle(A, 'both');
  assert.deepEqual([documents.text(A), onDisk('res://a_2.gd')], ['theirs', 'mine']);
});

for (const [keep, shown, other] of [
  ['edits', 'mine', 'theirs'],
  ['disk', 'theirs', 'mine'],
]) {
  test(`after "${keep}" the other version is one Undo away`, async (t) => {
    const { documents, fileOps } = await inConflict(t);
    await fileOps.settle(A, keep);
    assert.deepEqual(
      [documents.text(A), firstConflict(documents.store.getState())],
      [shown, undefined],
    );
    documents.undo(A);
    assert.equal(documents.text(A), other);
  });
}

test('edits to a file that was deleted outside can be saved again', async (t) => {
  const { fileOps, onDisk } = await inConflict(t, (files) => files.remove(A));
  await fileOps.settle(A, 'edits');
  assert.equal(onDisk(A), 'mine');
});
