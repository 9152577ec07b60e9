import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exifHeader, openFor, pngOf } from '../../support/project-files.js';
import { filesUnder } from '../../support/projects.js';

const MODEL = '{"buffers":[{"uri":"ship.bin"}],"images":[{"uri":"textures/hull%20a.png"}]}';

async function openAdder(t, source = {}) {
  const workspace = await openFor(t, source);
  const pick = ([name, data], upright) => ({
    name,
    size: data.length,
    copyTo: (path) => workspace.services.files.write(path, data),
    upright: upright && (async () => pick(upright(name))),
  });
  function add(contents, { upright, ...options } = {}) {
    const picked = Object.entries(contents).map((pair) => pick(pair, upright));
    return workspace.fileOps.add('res://', picked, options);
  }
  return { ...workspace, add };
}

test('side files go where the model names them, and missing ones can follow', async (t) => {
  const { add, onDisk } = await openAdder(t);
  const fractions = [];
  const onProgress = ({ fraction }) => fractions.push(fraction);
  const { missing } = await add({ 'ship.bin': 'B', 'ship.gltf': MODEL }, { onProgress });
  assert.deepEqual(missing, [{ path: 'res://textures/hull a.png', user: 'res://ship.gltf' }]);
  assert.deepEqual(fractions, [0, 0.5]);
  const { added } = await add({ 'Hull A.png': pngOf(1) }, { wanted: [missing[0].path] });
  assert.deepEqual(added, ['res://textures/hull a.png']);
  assert.equal(onDisk('res://ship.gltf'), MODEL);
});

test('a model follows a side file that had to take another name', async (t) => {
  const { add, onDisk } = await openAdder(t, { 'ship.bin': 'other' });
  const picked = { 'ship.gltf': MODEL, 'ship.bin': 'B', 'hull a.png': pngOf(1) };
  assert.deepEqual((await add(picked, { onClash: () => 'keep' })).missing, []);
  assert.equal(onDisk('res://ship.gltf'), MODEL.replace('ship.bin', 'ship_2.bin'));
  assert.equal(onDisk('res://ship.bin'), 'other');
});

test('a clash is skipped, replaced with its UID kept, or cancels everything', async (t) => {
  const { add, catalog, fileOps, folder, onDisk } = await openAdder(t, {
    'a.svg': 'old',
    'a.svg.import': 'uid="uid://a1"',
  });
  const before = filesUnder(folder);
  assert.equal(await add({ 'b.svg': 'B', 'A.svg': 'new' }, { onClash: () => undefined }), null);
  assert.equal(await add({ 'b.svg': 'B' }, { signal: AbortSignal.abort() }), null);
  assert.deepEqual((await add({ 'A.svg': 'new' }, { onClash: () => 'skip' })).added, []);
  assert.deepEqual(filesUnder(folder), before);
  await add({ 'A.svg': 'new' }, { onClash: () => 'replace' });
  assert.deepEqual([onDisk('res://a.svg'), catalog.get('res://a.svg').uid], ['new', 'uid://a1']);
  await fileOps.rename('res://a.svg', 'b.svg');
  await fileOps.restore((await fileOps.deleted())[0].id);
  assert.equal(onDisk('res://a.svg'), 'old');
});

test('a format that cannot be loaded is named, with what to convert it to', async (t) => {
  const { add } = await openAdder(t);
  const { added, notes } = await add({
    'a.m4a': 'x',
    'b.blend': 'x',
    'c.ogg': `${'OggS'.padEnd(28)}OpusHead`,
    'd.gltf': '{"extensionsRequired":["KHR_draco_mesh_compression"]}',
    'e.glb': 'not a model',
  });
  assert.deepEqual(added, ['res://b.blend']);
  const expected = [
    /\.m4a.*Ogg Vorbis/,
    /\.blend.*glTF/,
    /Opus.*Vorbis/,
    /draco.*without/,
    /damaged/,
  ];
  expected.forEach((pattern, index) => assert.match(notes[index].advice, pattern));
});

test('names are made safe and truthful', async (t) => {
  const { add } = await openAdder(t);
  const { added } = await add({ '../a:b.txt': 'x', 'shot.jpg': pngOf(1), 'project.godot': 'x' });
  assert.deepEqual(added, ['res://_a_b.txt', 'res://shot.png', 'res://project_2.godot']);
});

test('only camera pictures that need it are drawn afresh', async (t) => {
  const { add, onDisk } = await openAdder(t);
  const upright = (name) => [name.replace('heic', 'jpg'), 'upright'];
  const picked = { 'a.jpg': exifHeader(6), 'b.heic': 'x', 'c.jpg': exifHeader(1) };
  const { added } = await add(picked, { upright });
  assert.deepEqual(added, ['res://a.jpg', 'res://b.jpg', 'res://c.jpg']);
  assert.deepEqual(
    added.map((path) => onDisk(path) === 'upright'),
    [true, true, false],
  );
});
