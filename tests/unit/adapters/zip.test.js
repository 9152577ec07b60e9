import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, beforeEach, describe, test } from 'node:test';
import { entriesToZip } from '../../../core/adapters/zip-rules.js';
import { MIB } from '../../../core/limits.js';
import { openPhoneTwin, TWINS } from '../../support/twins/twins.js';
import { zipOf } from '../../support/zips.js';

const [ZIP, OUT] = ['Cache/my game 100%.zip', 'Private/un packed'];
const CENTRAL_RECORD = 'PK\x01\x02';

const sample = (name) =>
  fs.readFileSync(new URL(`../../fixtures/cases/zips/${name}.zip`, import.meta.url));

const pathsOf = (entries) =>
  entries.map(({ path, isFolder }) => path + (isFolder ? '/' : '')).sort();

for (const [platform, open] of TWINS) {
  const { files, zip, close } = await open({ hasEngine: false });

  async function unpack(bytes, options) {
    await files.write(ZIP, await bytes);
    await zip.extract(ZIP, OUT, options);
    return pathsOf(await entriesToZip(files, OUT));
  }

  async function assertRefused(bytes, expected, options) {
    await assert.rejects(unpack(bytes, options), expected);
    assert.equal(await files.stat(OUT), null);
  }

  describe(`zip on ${platform}`, () => {
    after(close);
    beforeEach(() => Promise.all([ZIP, OUT, 'Projects/Game'].map((path) => files.remove(path))));

    test('a folder comes back the same, less what is excluded', async () => {
      const texts = {
        'a [1].gd': 'one',
        'art/日本語.png': 'two',
        'art/.godot/x': 'no',
        '.godot/y': 'no',
      };
      for (const [name, text] of Object.entries(texts))
        await files.write(`Projects/Game/${name}`, text);
      await files.makeFolder('Projects/Game/empty');
      const progress = [];
      const onProgress = (state) => progress.push(state);
      await zip.create('Projects/Game', ZIP, {
        exclude: (path) => path.endsWith('.godot'),
        onProgress,
      });
      assert.deepEqual(progress.splice(0).at(-1), { bytes: 6, totalBytes: 6 });

      const expected = ['a [1].gd', 'art/', 'art/日本語.png', 'empty/'];
      assert.deepEqual(pathsOf(await zip.list(ZIP)), expected);
      assert.deepEqual(await unpack(files.readBytes(ZIP), { onProgress }), expected);
      assert.deepEqual(progress.at(-1), { bytes: 6, totalBytes: 6 });
      assert.equal(String(Buffer.from(await files.readBytes(`${OUT}/art/日本語.png`))), 'two');
      assert.equal((await files.list('Cache')).length, 1);
    });

    test('nothing is overwritten', async () => {
      await files.write(`${OUT}/mine`, 'kept');
      await zip.create(OUT, ZIP);
      await assert.rejects(zip.create(OUT, ZIP), /already exists/);
      await assert.rejects(zip.extract(ZIP, OUT), /already exists/);
      assert.deepEqual(await zip.list(ZIP), [{ path: 'mine', size: 4, isFolder: false }]);
      assert.equal((await files.stat(`${OUT}/mine`)).size, 4);
    });

    test('backslashes make folders', async () => {
      const expected = ['Tiny/', 'Tiny/levels/', 'Tiny/levels/main.tscn', 'Tiny/project.godot'];
      assert.deepEqual(await unpack(sample('backslashes')), expected);
    });

    test('names may start with ./, and links are left out', async () => {
      const bytes = zipOf([['./'], ['./a/b', 'b'], ['./link', '../secret', { mode: 0o120777 }]]);
      assert.deepEqual(await unpack(bytes), ['a/', 'a/b']);
    });

    test('a bad ZIP is refused with its cause, and leaves nothing', async () => {
      await assert.rejects(zip.list('Cache/none.zip'), /does not exist/);
      await assertRefused(sample('cut-short'), /damaged or cut short/);
      await assertRefused(sample('leaves-its-folder'), /outside.txt leads outside its folder/);
      await assert.rejects(zip.list(ZIP), /leads outside its folder/);
      await assertRefused(sample('at-root'), /more than the limit/, { maxBytes: 10 });

      const bytes = await zipOf([
        ['first', 'fine'],
        ['second', 'spoiled'],
      ]);
      bytes[bytes.indexOf('spoiled')] ^= 1;
      await assertRefused(bytes, /damaged/);
      bytes[bytes.indexOf(CENTRAL_RECORD) + 8] |= 1;
      bytes[bytes.indexOf(CENTRAL_RECORD) + 20] += 12;
      await assertRefused(bytes, /has a password/);
    });

    test('cancelling, before or midway, leaves nothing', async () => {
      const bytes = await zipOf(Array.from({ length: 400 }, (_, index) => [`f${index}`, 'text']));
      const controller = new AbortController();
      const options = { signal: controller.signal, onProgress: () => controller.abort() };
      await assertRefused(bytes, { name: 'AbortError' }, options);
      await assertRefused(bytes, { name: 'AbortError' }, options);
    });
  });
}

test('a phone stops a ZIP that takes far more space than it declares', async (t) => {
  const { files, zip, disk } = openPhoneTwin('ios', { hasEngine: false });
  await files.write(ZIP, sample('two-projects'));
  t.mock.timers.enable({ apis: ['setInterval'] });
  for (const [before, after] of [
    [9000, 8000],
    [300, 100],
  ]) {
    disk.freeBytes = before * MIB;
    function onProgress() {
      disk.freeBytes = after * MIB;
      t.mock.timers.tick(1000);
    }
    await assert.rejects(zip.extract(ZIP, OUT, { onProgress }), /damaged/);
    assert.equal(await files.stat(OUT), null);
  }
});
