import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openFor, sceneUsing } from '../../support/project-files.js';
import { filesUnder } from '../../support/projects.js';
import { TWINS } from '../../support/twins/twins.js';
import { fixture } from '../../support/workspace.js';

test('a move changes only the paths, and sidecars go along', async (t) => {
  const sidecar = (path) => `[remap]\nuid="uid://a1"\n[deps]\nsource_file="${path}"\n`;
  const { fileOps, folder, catalog } = await openFor(t, {
    'a.png': 'A',
    'a.png.import': sidecar('res://a.png'),
    'art/a.png.import': 'left over',
    'main.tscn': sceneUsing('res://a.png').replaceAll('\n', '\r\n').trim(),
  });
  const before = filesUnder(folder);
  await fileOps.moveTo(['res://a.png'], 'res://art');
  assert.deepEqual(filesUnder(folder), {
    'art/a.png': 'A',
    'art/a.png.import': sidecar('res://art/a.png'),
    'main.tscn': before['main.tscn'].replace('a.png', 'art/a.png'),
    'project.godot': before['project.godot'],
  });
  assert.equal(catalog.resolve({ uid: 'uid://a1' }), 'res://art/a.png');
});

test('open tabs follow with their unsaved edits, selection and history', async (t) => {
  const { documents, fileOps, onDisk, open, scenes, tabs } = await openFor(
    t,
    fixture('cases/moves'),
  );
  await open('res://stale_uid.tscn');
  await open('res://logic/score.gd');
  scenes.select([scenes.store.getState().tree.root.id]);
  const original = documents.text('res://logic/score.gd');
  documents.setText('res://logic/score.gd', `${original}var b = load("res://looks/fade.tres")\n`);

  await fileOps.rename('res://looks', 'art');
  await fileOps.moveTo(
    ['res://logic', 'res://logic/score.gd', 'res://stale_uid.tscn'],
    'res://art',
  );

  const script = 'res://art/logic/score.gd';
  const saved = original.replace('res://looks', 'res://art').replace('../looks', '..');
  const { textPath, scenePath } = tabs.store.getState();
  assert.deepEqual([textPath, scenePath], [script, 'res://art/stale_uid.tscn']);
  assert.equal(documents.text(script), `${saved}var b = load("res://art/fade.tres")\n`);
  assert.equal(onDisk(script), saved);
  assert.equal(scenes.selectedNodes()[0].name, 'Stale');
  assert.equal(documents.text(scenePath), onDisk(scenePath));
  assert.equal(documents.canUndo(scenePath), false);
  assert.deepEqual(documents.dirtyPaths(), [script]);
  documents.undo(script);
  assert.deepEqual([documents.text(script), documents.dirtyPaths()], [saved, []]);
});

test('the bus layout and translations, which Godot finds by itself, follow too', async (t) => {
  const { fileOps, onDisk } = await openFor(t, {
    'project.godot':
      '[internationalization]\n\nlocale/translations=PackedStringArray("res://t.fr.translation")\n',
    'default_bus_layout.tres': '[gd_resource type="AudioBusLayout" format=3]\n',
    't.csv': 'keys,fr\n',
    't.csv.import': '[deps]\nfiles=["res://t.fr.translation"]\n',
    'data/keep.txt': '',
  });
  await fileOps.moveTo(['res://t.csv', 'res://default_bus_layout.tres'], 'res://data');
  assert.match(onDisk('res://project.godot'), /"res:\/\/data\/t\.fr\.translation"/);
  assert.match(onDisk('res://project.godot'), /default_bus_layout="res:\/\/data\/default_bus/);
});

test('a move that cannot be right is refused with its reason, and changes nothing', async (t) => {
  const { fileOps, folder } = await openFor(t, {
    'a/b/x.png': '',
    'a/X.PNG': '',
    'docs/.gdignore': '',
    'main.tscn': sceneUsing('res://a/b/x.png'),
  });
  const before = filesUnder(folder);
  await assert.rejects(fileOps.moveTo(['res://a'], 'res://a/b'), /inside itself/);
  await assert.rejects(fileOps.moveTo(['res://a/b/x.png'], 'res://a'), /two items named x\.png/);
  await assert.rejects(fileOps.moveTo(['res://a/b/x.png', 'res://a/X.PNG'], 'res://'), /two items/);
  await assert.rejects(
    fileOps.moveTo(['res://a'], 'res://docs'),
    /ignores res:\/\/docs.*main\.tscn/,
  );
  await assert.rejects(fileOps.moveTo(['res://project.godot'], 'res://a'), /needs it where it is/);
  await assert.rejects(fileOps.rename('res://a', 'b?'), /cannot contain “\?”/);
  await assert.rejects(fileOps.rename('res://a', 'docs/b'), /cannot contain “\/”/);
  await assert.rejects(fileOps.rename('res://gone', 'b'), /no longer there/);
  assert.deepEqual(filesUnder(folder), before);
});

test('a reference written outside the app since the last look follows too', async (t) => {
  const { fileOps, files, onDisk } = await openFor(t, { 'a.png': '' });
  await files.write('res://new.tscn', sceneUsing('res://a.png'));
  await fileOps.rename('res://a.png', 'é #1 [50%].png');
  assert.equal(onDisk('res://new.tscn'), sceneUsing('res://é #1 [50%].png'));
});

test('repair points a missing reference at another file, in one undo step', async (t) => {
  const text = sceneUsing('res://gone.png').replace('path=', 'uid="uid://gone" path=');
  const { catalog, documents, fileOps, onDisk } = await openFor(t, { 'a.tscn': text, 'b.png': '' });
  await fileOps.repair('res://a.tscn', 'res://gone.png', 'res://b.png');
  assert.equal(onDisk('res://a.tscn'), sceneUsing('res://b.png'));
  assert.deepEqual(await catalog.usedBy('res://b.png'), ['res://a.tscn']);
  documents.undo('res://a.tscn');
  assert.equal(documents.text('res://a.tscn'), text);
});

for (const [platform, openTwin] of TWINS) {
  test(`awkward names are moved, copied, deleted and restored on ${platform}`, async (t) => {
    const twin = await openTwin({ hasEngine: false });
    const project = {
      'project.godot': '',
      'art/a.png': 'A',
      'Main.tscn': sceneUsing('res://art/a.png'),
    };
    for (const [name, text] of Object.entries(project))
      await twin.files.write(`Projects/Game/${name}`, text);
    const { catalog, fileOps, files } = await openFor(t, {}, { wrapFiles: () => twin.files });
    t.after(twin.close);

    const name = 'é #1 [50%] %20';
    const picture = `res://${name}/${name}.png`;
    await fileOps.rename('res://art/a.png', `${name}.png`);
    await fileOps.rename('res://art', name);
    await fileOps.rename('res://Main.tscn', 'main.tscn');
    const [copy] = await fileOps.duplicate([`res://${name}`]);
    await fileOps.restore(await fileOps.remove([picture]));
    assert.equal(await files.readText('res://main.tscn'), sceneUsing(picture));
    assert.deepEqual([...catalog.store.getState().entries.keys()].sort(), [
      'res://main.tscn',
      'res://project.godot',
      picture,
      `${copy}/${name}.png`,
    ]);
  });
}
