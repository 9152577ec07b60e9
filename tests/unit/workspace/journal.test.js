import assert from 'node:assert/strict';
import { test } from 'node:test';
import { journalPath } from '../../../core/workspace/journal.js';
import { waitFor } from '../../support/engine.js';
import { atEveryWrite, createFault } from '../../support/faulty-files.js';
import { openTestWorkspace } from '../../support/workspace.js';

const PATHS = ['res://a.txt', 'res://b.txt'];

async function openEdited(wrapFiles, beforeEdit) {
  const workspace = await openTestWorkspace({ 'a.txt': 'old', 'b.txt': 'old' }, { wrapFiles });
  await Promise.all(PATHS.map((path) => workspace.documents.load(path)));
  const changes = Object.fromEntries(
    PATHS.map((path) => [path, { format: 'text', text: 'newer' }]),
  );
  beforeEdit?.();
  workspace.documents.commit({ label: 'Both', changes });
  return workspace;
}

const noticesOf = (workspace) => workspace.store.getState().notices.join('\n');

test('unsaved edits are journalled within a second, and come back after a kill', async (t) => {
  const fault = createFault();
  const first = await openEdited(fault.wrap, () => t.mock.timers.enable({ apis: ['setTimeout'] }));
  t.mock.timers.tick(1000);
  t.mock.timers.reset();
  await waitFor(() => first.services.files.stat(journalPath(first.project.id)));
  fault.arm('killed', 0);

  const second = await first.reopen();
  assert.deepEqual(
    [PATHS.map(second.documents.text), PATHS.map(second.onDisk)],
    [
      ['newer', 'newer'],
      ['old', 'old'],
    ],
  );
  assert.match(noticesOf(second), /came back: [ab].txt, [ab].txt/);
  second.documents.undo(PATHS[0]);
  assert.deepEqual(PATHS.map(second.documents.text), ['old', 'old']);
  second.documents.redo(PATHS[1]);
  await second.documents.save(PATHS[0]);
  assert.deepEqual(PATHS.map(second.onDisk), ['newer', 'newer']);
  assert.equal(await second.services.files.stat(journalPath(first.project.id)), null);
  await second.close();
});

for (const kind of ['killed', 'full']) {
  test(`${kind} at any write of a save, each file is whole and the edit is kept`, async (t) => {
    t.mock.method(console, 'warn', () => {});
    const writes = await atEveryWrite(kind, async (fault, arm) => {
      const first = await openEdited(fault.wrap);
      await first.journal.flush();
      arm();
      const error = await first.documents.saveAll().catch((failure) => failure);
      const unsaved = PATHS.filter((path) => first.onDisk(path) !== 'newer');
      unsaved.forEach((path) => assert.equal(first.onDisk(path), 'old'));
      assert.deepEqual(first.documents.dirtyPaths().sort(), unsaved);
      if (unsaved.length > 0) assert.match(error.message, /txt could not be saved/);
      await first.close();

      const second = await first.reopen();
      await second.documents.saveAll();
      assert.deepEqual(PATHS.map(second.onDisk), ['newer', 'newer']);
      await second.close();
    });
    assert.ok(writes >= PATHS.length);
  });
}

test('an edit to a file that changed or went meanwhile comes back as a conflict', async () => {
  const first = await openEdited();
  await first.close();
  await first.files.write(PATHS[0], 'outside');
  await first.files.remove(PATHS[1]);
  const { documents, close } = await first.reopen();
  const conflicts = PATHS.map((path) => documents.store.getState().entries.get(path).conflict);
  assert.deepEqual(
    [conflicts, PATHS.map(documents.text)],
    [
      ['changed', 'deleted'],
      ['newer', 'newer'],
    ],
  );
  await close();
});

test('a damaged journal never stops the opening, and what is whole in it comes back', async () => {
  const first = await openEdited();
  await first.close();
  const { files } = first.services;
  const path = journalPath(first.project.id);
  const journal = JSON.parse(Buffer.from(await files.readBytes(path)));
  const halfDamaged = JSON.stringify({ ...journal, edits: [{ path: 7 }, journal.edits[0]] });
  for (const [stored, dirty] of [
    ['{"version":1,"ed', []],
    [halfDamaged, [journal.edits[0].path]],
  ]) {
    await files.write(path, stored);
    const next = await first.reopen();
    assert.match(noticesOf(next), /damaged/);
    assert.deepEqual(next.documents.dirtyPaths(), dirty);
    await next.close();
  }
});
