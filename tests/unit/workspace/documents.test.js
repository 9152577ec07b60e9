import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDocuments } from '../../../core/workspace/documents.js';
import { fixture, openTestWorkspace } from '../../support/workspace.js';

const [A, B] = ['res://a.txt', 'res://b.txt'];
const text = (content) => ({ format: 'text', text: content });
const editBoth = (documents) =>
  documents.commit({ label: 'Both', changes: { [A]: text('A'), [B]: text('B') } });

async function openTwo(t, options) {
  const workspace = await openTestWorkspace({ 'a.txt': 'a', 'b.txt': 'b' }, options);
  t.after(workspace.close);
  await Promise.all([A, B].map((path) => workspace.documents.load(path)));
  return { ...workspace, both: () => [A, B].map(workspace.documents.text) };
}

test('history keeps the last 100 steps', async (t) => {
  const { documents } = await openTwo(t);
  for (let step = 1; step <= 105; step++) documents.setText(A, String(step));
  while (documents.canUndo(A)) documents.undo(A);
  assert.equal(documents.text(A), '5');
  while (documents.canRedo(A)) documents.redo(A);
  assert.equal(documents.text(A), '105');
});

test('quick edits of one thing merge, but not after a pause or across a save', async (t) => {
  let now = 0;
  const { documents } = await openTwo(t, {
    parts: { documents: (w) => createDocuments(w, () => now) },
  });
  const type = (content) => documents.setText(A, content, { mergeKey: 'typing' });
  ['1', '2'].forEach(type);
  now = 5000;
  type('3');
  await documents.save(A);
  type('4');
  const undone = () => (documents.undo(A), [documents.text(A), documents.isDirty(A)]);
  assert.deepEqual(
    [undone(), undone(), undone()],
    [
      ['3', false],
      ['2', true],
      ['a', true],
    ],
  );
});

test('a gesture is one step; cancelled, or ended where it began, it is none', async (t) => {
  const { documents } = await openTwo(t);
  function drag(ending, ...contents) {
    const gesture = documents.startGesture('Drag');
    contents.forEach((content) => documents.setText(A, content));
    gesture[ending]();
  }
  drag('finish', '1', '2');
  documents.undo(A);
  drag('cancel', '3');
  drag('finish', '4', 'a');
  assert.deepEqual([documents.isDirty(A), documents.canUndo(A)], [false, false]);
  documents.redo(A);
  assert.equal(documents.text(A), '2');
});

test('a step that lands during a drag outlives its cancel, and one that throws leaves nothing', async (t) => {
  const { documents, both } = await openTwo(t);
  const drag = documents.startGesture('Drag');
  documents.inOneStep('Both', () => editBoth(documents));
  drag.cancel();
  function halfWay() {
    documents.inOneStep('Inner', () => documents.setText(A, 'half'));
    throw new Error('No further');
  }
  assert.throws(() => documents.inOneStep('Outer', halfWay), /No further/);
  assert.deepEqual(both(), ['A', 'B']);
});

test('an edit across files is undone, saved and discarded as one', async (t) => {
  const { documents, both, onDisk } = await openTwo(t);
  editBoth(documents);
  documents.setText(B, 'later');
  assert.throws(
    () => documents.undo(A),
    /“Both” cannot be undone: it also changed b.txt, which has a later edit/,
  );
  documents.undo(B);
  await documents.save(A);
  assert.deepEqual([A, B].map(onDisk), ['A', 'B']);
  documents.undo(B);
  assert.deepEqual(both(), ['a', 'b']);
  await documents.discard(A);
  assert.deepEqual([both(), documents.dirtyPaths()], [['A', 'B'], []]);
});

test('a discard across files is undone as one', async (t) => {
  const { documents, both } = await openTwo(t);
  editBoth(documents);
  await documents.discard(A);
  documents.undo(A);
  assert.deepEqual([both(), documents.unsavedWith(A)].flat(), ['A', 'B', A, B]);
});

test('a file that joins an edit later is saved and discarded with the first', async (t) => {
  const { documents, both } = await openTwo(t);
  documents.setText(A, 'A');
  documents.setText(B, 'B', { amends: A });
  await documents.discard(A);
  assert.deepEqual(both(), ['a', 'b']);
});

test('files are apart again once their common edit is undone', async (t) => {
  const { documents, both } = await openTwo(t);
  documents.setText(B, 'keep this');
  editBoth(documents);
  documents.undo(A);
  documents.setText(A, 'not this');
  await documents.discard(A);
  assert.deepEqual(both(), ['a', 'keep this']);
});

test('edits that are kept after a conflict are still saved with their partners', async (t) => {
  const { documents, files, onDisk } = await openTwo(t);
  editBoth(documents);
  await files.write(A, 'theirs');
  await documents.checkDisk();
  await documents.keepEdits(A);
  await documents.save(A);
  assert.deepEqual([A, B].map(onDisk), ['A', 'B']);
});

test('a file that turned unreadable outside is a conflict, and stops no other save', async (t) => {
  const { documents, files, onDisk } = await openTwo(t);
  [A, B].forEach((path) => documents.setText(path, 'mine'));
  await files.write(A, Buffer.from('\uFEFFtheirs', 'utf16le'));
  await assert.rejects(documents.saveAll(), /a.txt was changed outside the app/);
  assert.equal(onDisk(B), 'mine');
  await documents.keepEdits(A);
  await documents.saveAll();
  assert.equal(onDisk(A), 'mine');
});

test('a move carries a file’s history along', async (t) => {
  const { documents } = await openTwo(t);
  editBoth(documents);
  documents.remap(
    (path) => path.replace('a.txt', 'c.txt'),
    (old, path) => (path === B ? text(`${old.text}!`) : old),
  );
  documents.undo(B);
  assert.deepEqual(
    [['res://c.txt', B].map(documents.text), documents.dirtyPaths()],
    [['a', 'b!'], []],
  );
});

test('a save never overwrites an outside change, and neither version is lost', async (t) => {
  const { documents, files, both, onDisk } = await openTwo(t);
  documents.setText(A, 'mine');
  await Promise.all([A, B].map((path) => files.write(path, 'theirs')));
  await assert.rejects(documents.saveAll(), /a.txt was changed outside the app/);
  await documents.checkDisk();
  assert.deepEqual([both(), onDisk(A)], [['mine', 'theirs'], 'theirs']);
  await documents.keepEdits(A);
  await documents.saveAll();
  documents.undo(A);
  assert.deepEqual([onDisk(A), documents.text(A)], ['mine', 'theirs']);
});

for (const [action, texts, unsaved] of [
  ['undo', ['a', 'b'], [A, B]],
  ['discard', ['A', 'B'], []],
]) {
  test(`${action} in the middle of a save keeps the files of one edit together`, async (t) => {
    let done;
    const wrapFiles = (files) => ({
      ...files,
      write(path, data) {
        if (path.endsWith('.txt')) done ??= Promise.resolve(documents[action](A));
        return files.write(path, data);
      },
    });
    const { documents, both, onDisk } = await openTwo(t, { wrapFiles });
    editBoth(documents);
    await documents.saveAll();
    await done;
    assert.deepEqual([A, B].map(onDisk), ['A', 'B']);
    assert.deepEqual([both(), documents.unsavedWith(A)], [texts, unsaved]);
  });
}

test('an edit made while its file is being written stays unsaved', async (t) => {
  const wrapFiles = (files) => ({
    ...files,
    write: (path, data) => (
      path.endsWith('a.txt') && documents.setText(A, '2'),
      files.write(path, data)
    ),
  });
  const { documents, onDisk } = await openTwo(t, { wrapFiles });
  documents.setText(A, '1');
  await documents.save(A);
  assert.deepEqual([onDisk(A), documents.isDirty(A)], ['1', true]);
});

test('text that is not UTF-8 is refused', async (t) => {
  const { files, open } = await openTwo(t);
  await files.write('res://latin.gd', Uint8Array.of(0x23, 0xe9));
  await assert.rejects(open('res://latin.gd'), /not UTF-8/);
});

test('tabs, selection and folds come back on reopening', async (t) => {
  const first = await openTestWorkspace(fixture('cases/node-paths'));
  await first.open('res://room.tscn');
  const { id } = first.scenes.store.getState().tree.nodeAt('Hero');
  first.scenes.select([id]);
  first.tabs.setView('res://room.tscn', { folds: new Set([id]) });
  await first.open('res://room.gd');
  await first.close();

  const { tabs, scenes, close } = await first.reopen();
  t.after(close);
  const { scenes: open, textPath, mode, views } = tabs.store.getState();
  const [hero] = scenes.selectedNodes();
  assert.deepEqual(
    [open, textPath, mode],
    [['res://world.tscn', 'res://room.tscn'], 'res://room.gd', 'script'],
  );
  assert.deepEqual([hero.path, [...views['res://room.tscn'].folds]], ['Hero', [hero.id]]);
});
