import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileError } from '../../../core/adapters/file-errors.js';
import { findDependants } from '../../../core/files/dependants.js';
import { openWorkspace } from '../../../core/workspace/open-workspace.js';
import { openFor, sceneUsing } from '../../support/project-files.js';
import { fixture, openTestWorkspace } from '../../support/workspace.js';

test('a known UID wins over the path, and an unknown one leaves it', async (t) => {
  const { catalog } = await openFor(t, fixture('cases/moves'));
  const fade = 'res://looks/fade.tres';
  assert.equal(catalog.resolve({ uid: 'uid://c1h5t7s2je4gk', path: 'res://World.tscn' }), fade);
  assert.equal(catalog.resolve({ uid: 'uid://bbbbbbbbbbbbb', path: fade }), fade);
  assert.equal(catalog.resolve({ path: 'uid://dn6y0c3p8vfa2' }), 'res://logic/score.gd');
  assert.equal(catalog.resolve({ path: 'res://gone.png' }), null);
  assert.deepEqual(await catalog.usedBy(fade), [
    'res://World.tscn',
    'res://logic/score.gd',
    'res://stale_uid.tscn',
  ]);
  assert.deepEqual(await catalog.usedBy('res://logic'), ['res://project.godot']);
  assert.deepEqual(await catalog.uses('res://missing.tscn'), [
    { path: 'res://gone.png', missing: true, required: true },
  ]);
});

test('UIDs and classes are read from files as people save them', async (t) => {
  const { catalog } = await openFor(t, {
    'a.tres':
      '\uFEFF; note\r\n[gd_resource type="Resource" script_class="Item" uid="uid://a1"]\r\n',
    'hero.tscn':
      '[gd_scene]\r\n[sub_resource type="Curve" id="1"]\r\n[node name="H" type="Area2D"]',
    'b.png': '',
    'b.png.import': '[remap]\r\n\r\ntype="CompressedCubemap"\r\nuid="uid://b1"',
    'item.gd': '@tool\n@icon("art/i.svg") class_name Item extends Resource',
    'plain.gd': 'extends "item.gd"',
    'sword.gd': 'extends "res://plain.gd"\nclass_name Sword',
    'big.tscn': `[gd_scene uid="uid://c1"]\n${'; pad\n'.repeat(9000)}[node name="A"]\na = "res://b.png"\n`,
    'cafe\u0301.tscn': sceneUsing(),
  });
  const facts = (path) =>
    ['uid', 'resourceType', 'scriptClass'].map((key) => catalog.get(path)[key]);
  assert.deepEqual(facts('res://a.tres'), ['uid://a1', 'Resource', 'Item']);
  assert.deepEqual(facts('res://b.png'), ['uid://b1', 'CompressedCubemap', null]);
  assert.equal(catalog.get('res://hero.tscn').rootNodeType, 'Area2D');
  assert.deepEqual(facts('res://big.tscn'), ['uid://c1', 'PackedScene', null]);
  assert.deepEqual(await catalog.usedBy('res://b.png'), ['res://big.tscn']);
  assert.ok(catalog.resolve({ path: 'res://caf\u00e9.tscn' }));
  assert.deepEqual(
    catalog.scriptClasses().map(({ name, base, icon, isTool }) => [name, base, icon, isTool]),
    [
      ['Item', 'Resource', 'res://art/i.svg', true],
      ['Sword', 'Item', null, false],
    ],
  );
});

test('what Godot ignores gives no UID or class, and dot files are not listed', async (t) => {
  const { catalog } = await openFor(t, {
    'old/.gdignore': '',
    'old/deep/a.gd': 'class_name A',
    'old/deep/a.gd.uid': 'uid://a1',
    'other/project.godot': '',
    'other/b.gd': 'class_name B',
    '.godot/c.gd': 'class_name C',
  });
  assert.equal(catalog.get('res://old/deep/a.gd').ignored, true);
  assert.equal(catalog.resolve({ uid: 'uid://a1' }), null);
  assert.deepEqual(catalog.scriptClasses(), []);
  assert.equal(catalog.item('res://.godot'), undefined);
});

test('a damaged file is listed with its fault and stops nothing', async (t) => {
  const { catalog } = await openFor(t, {
    'a.res': 'RSRC',
    'b.glb': 'no',
    'c.tscn': sceneUsing('a.res'),
  });
  assert.deepEqual(await catalog.usedBy('res://a.res'), ['res://c.tscn']);
  assert.match(catalog.problemOf('res://a.res'), /a\.res is damaged/);
  assert.match(catalog.problemOf('res://b.glb'), /not a glTF model/);
});

test('a folder that cannot be listed hides no other', async (t) => {
  const wrapFiles = (files) => ({
    ...files,
    list: (path) =>
      path.endsWith('/locked') ? Promise.reject(fileError('EACCES', path)) : files.list(path),
  });
  const { catalog } = await openFor(t, { 'locked/a.txt': '', 'open/b.txt': '' }, { wrapFiles });
  assert.match(catalog.problemOf('res://locked'), /not allowed/);
  assert.ok(catalog.get('res://open/b.txt'));
});

test('a script is needed by those that name its class', async (t) => {
  const workspace = await openFor(t, {
    'lib/item.gd': 'class_name Item',
    'bag.gd': 'var a: Item',
    'note.gd': 'var Items = "Item" # Item',
  });
  assert.deepEqual(await findDependants(workspace, ['res://lib']), ['res://bag.gd']);
});

test('unsaved edits count as uses', async (t) => {
  const { catalog, documents } = await openFor(t, {
    'a.tscn': sceneUsing('x.png'),
    'x.png': '',
    'y.png': '',
  });
  await documents.load('res://a.tscn');
  documents.setText('res://a.tscn', sceneUsing('y.png'));
  assert.deepEqual(await catalog.usedBy('res://x.png'), []);
  assert.deepEqual(await catalog.usedBy('res://y.png'), ['res://a.tscn']);
});

test('a save updates the classes and uses of its file', async (t) => {
  const { catalog, documents } = await openFor(t, { 'a.gd': 'class_name A', 'b.png': '' });
  await documents.load('res://a.gd');
  async function save(text) {
    documents.setText('res://a.gd', text);
    await documents.saveAll();
  }
  await save('class_name A extends Node');
  assert.equal(catalog.scriptClasses()[0].base, 'Node');
  await save('class_name A extends Node\nvar b = preload("b.png")');
  assert.deepEqual(await catalog.usedBy('res://b.png'), ['res://a.gd']);
  assert.equal(catalog.get('res://a.gd').scriptClass, 'A');
});

test('a refresh that finds nothing new tells nobody', async (t) => {
  const { catalog } = await openFor(t, fixture('cases/moves'));
  const before = catalog.store.getState();
  await catalog.refresh();
  assert.equal(catalog.store.getState(), before);
});

test('reopening reads only what changed, and a damaged index is rebuilt', async (t) => {
  const first = await openTestWorkspace({ 'a.gd': 'class_name A', 'b.gd': 'class_name B' });
  await first.close();
  await first.files.write('res://b.gd', 'class_name Bee');

  async function scriptsReadOnOpening() {
    const read = [];
    const wrapFiles = (files) => ({
      ...files,
      readBytes: (path, range) => read.push(path) && files.readBytes(path, range),
    });
    const { catalog, close } = await first.reopen({ wrapFiles });
    assert.deepEqual(
      catalog.scriptClasses().map(({ name }) => name),
      ['A', 'Bee'],
    );
    await close();
    return read.filter((path) => path.endsWith('.gd'));
  }
  assert.deepEqual(await scriptsReadOnOpening(), ['Projects/Game/b.gd']);
  assert.deepEqual(await scriptsReadOnOpening(), []);

  const warn = t.mock.method(console, 'warn', () => {});
  await first.services.files.write(
    `Cache/projects/${first.project.id}/files.jsonl`,
    '{"version":0}\n',
  );
  assert.equal((await scriptsReadOnOpening()).length, 2);
  assert.equal(warn.mock.callCount(), 1);
});

test('closing a project does not wait for its first scan, and the next one goes on from there', async (t) => {
  const scripts = Array.from({ length: 200 }, (_, n) => [`${n}.gd`, `class_name Kind${n}\n`]);
  const first = await openFor(t, Object.fromEntries(scripts));
  const { files } = first.services;
  let [reads, closing, workspace] = [0, null, null];
  function readBytes(path, range) {
    if (path.endsWith('.gd') && ++reads === 50) closing = workspace.close();
    return files.readBytes(path, range);
  }
  const services = { ...first.services, files: { ...files, readBytes } };
  const open = () =>
    openWorkspace({ services, project: { ...first.project, id: 'new' }, parts: { stage: null } });

  workspace = await open();
  await assert.rejects(workspace.catalog.whenReady(), /closed/);
  await closing;
  assert.ok(reads < 60, `${reads} files were read`);
  workspace = await open();
  await workspace.catalog.whenReady();
  assert.deepEqual([workspace.catalog.scriptClasses().length, reads < 210], [200, true]);
  await workspace.close();
});
