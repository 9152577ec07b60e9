import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openFor } from '../../support/project-files.js';
import { filesUnder } from '../../support/projects.js';
import { fixture, openTestWorkspace } from '../../support/workspace.js';

const SCRIPT = 'res://logic/score.gd';

test('copies get new UIDs and otherwise the same bytes', async (t) => {
  const { catalog, fileOps, onDisk } = await openFor(t, fixture('cases/moves'));
  const originals = ['res://looks/fade.tres', SCRIPT];
  const copies = [];
  for (const path of originals) copies.push(...(await fileOps.duplicate([path])));
  assert.deepEqual(copies, ['res://looks/fade_2.tres', 'res://logic/score_2.gd']);
  originals.forEach((path, index) => {
    const [old, copy] = [path, copies[index]].map(catalog.get);
    assert.match(copy.uid, /^uid:/);
    assert.notEqual(copy.uid, old.uid);
    assert.equal(onDisk(copy.path), onDisk(path).replace(old.uid, copy.uid));
  });
});

test('a copied folder uses its own files and class names', async (t) => {
  const { catalog, fileOps, onDisk } = await openFor(t, {
    'bat/bat.gd': 'class_name Bat extends Node\nvar mate: Bat # a Bat\nvar label = "Bat"\n',
    'bat/bat.gd.uid': 'uid://b1\n',
    'bat/bat.tscn':
      '[gd_scene format=3]\n[ext_resource uid="uid://b1" path="res://bat/bat.gd" id="1"]\n' +
      '[ext_resource path="res://shared.png" id="2"]\n',
    'shared.png': '',
  });
  await fileOps.duplicate(['res://bat'], 'owl');
  const used = (await catalog.uses('res://owl/bat.tscn')).map(({ path }) => path);
  assert.deepEqual(used, ['res://owl/bat.gd', 'res://shared.png']);
  assert.equal(
    onDisk('res://owl/bat.gd'),
    'class_name Bat2 extends Node\nvar mate: Bat2 # a Bat\nvar label = "Bat"\n',
  );
  assert.deepEqual(await catalog.usedBy('res://bat'), []);
});

test('undoing a delete brings back files, sidecars, tabs and unsaved edits', async (t) => {
  const { documents, fileOps, folder, open, tabs } = await openFor(t, fixture('cases/moves'));
  const before = filesUnder(folder);
  await open(SCRIPT);
  documents.setText(SCRIPT, 'edited');

  const id = await fileOps.remove([SCRIPT, 'res://looks']);
  assert.deepEqual(
    Object.keys(filesUnder(folder)).filter((name) => name.includes('/')),
    [],
  );
  assert.deepEqual([tabs.store.getState().texts, documents.dirtyPaths()], [[], []]);

  await fileOps.restore(id);
  assert.deepEqual(filesUnder(folder), before);
  assert.deepEqual([tabs.store.getState().texts, documents.text(SCRIPT)], [[SCRIPT], 'edited']);
  assert.deepEqual(await fileOps.deleted(), []);
});

test('deleted files outlast the session, never overwrite, and go after 30 days', async (t) => {
  const first = await openTestWorkspace({ 'a/b.txt': 'old', 'c.txt': '' });
  await first.fileOps.remove(['res://a/b.txt']);
  await first.files.write('res://a/b.txt', 'new');
  await first.close();

  const { fileOps, onDisk, close } = await first.reopen();
  const [{ id }] = await fileOps.deleted();
  await assert.rejects(fileOps.restore(id), /There is a new res:\/\/a\/b\.txt/);
  await fileOps.remove(['res://a']);
  await fileOps.restore(id);
  assert.equal(onDisk('res://a/b.txt'), 'old');
  assert.equal((await fileOps.deleted()).length, 1);
  await close();

  const now = Date.now;
  t.mock.method(Date, 'now', () => now() + 31 * 24 * 60 * 60 * 1000);
  const later = await first.reopen();
  assert.deepEqual(await later.fileOps.deleted(), []);
  await later.close();
});
