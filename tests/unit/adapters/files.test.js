import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { openPhoneTwin, TWINS } from '../../support/twins/twins.js';

const ODD_NAMES = [
  ...['a b', 'caf\u00e9', 'the\u0301', '日本語', '😀', '#1', '100%', '%20', '%zz', 'a[1]', '(2)'],
  ...['{x}', "it's", 'a+b&c=d;e', 'a^b`c', 'a.b.c', 'why?', '..a'],
];

const textOf = async (files, appPath, range) =>
  String(Buffer.from(await files.readBytes(appPath, range)));
const namesIn = async (files, appPath) =>
  (await files.list(appPath)).map(({ name }) => name).sort();
const refusal = (code) => ({ name: 'UserError', code });

for (const [platform, open] of TWINS) {
  const { files, readUri, close } = await open({ hasEngine: false });
  const read = (appPath, range) => textOf(files, appPath, range);

  describe(`files on ${platform}`, () => {
    after(close);

    test('the roots start as empty folders', async () => {
      assert.deepEqual(await files.list('Projects'), []);
      assert.equal((await files.stat('Private')).isFolder, true);
      assert.ok((await files.freeBytes()) > 0);
    });

    test('writing and overwriting keep every byte, in each root', async () => {
      const everyByte = Uint8Array.from({ length: 300 }, (_, index) => index);
      const contents = [
        '\uFEFFone\r\n😀\0two',
        '\uFEFFa\0b',
        everyByte,
        everyByte.subarray(7, 9),
        '',
      ];
      for (const file of ['Projects/w/deep/a', 'Private/w/a', 'Cache/w/a']) {
        for (const data of contents) {
          await files.write(file, data);
          assert.deepEqual(await files.readBytes(file), new Uint8Array(Buffer.from(data)));
        }
        assert.deepEqual(fs.readdirSync(path.dirname(files.enginePath(file))), ['a']);
      }
    });

    test('of writes that do not wait for each other, the last one stays', async () => {
      const texts = ['x'.repeat(2 ** 20), 'middle', 'last'];
      await Promise.all(texts.map((text) => files.write('Private/race', text)));
      assert.equal(await read('Private/race'), 'last');
    });

    test('appends, and reads ranges up to the end', async () => {
      for (const part of ['01', '', Uint8Array.of(50, 51), '45'])
        await files.append('Cache/log/a', part);
      assert.equal(await read('Cache/log/a', { offset: 1, length: 3 }), '123');
      assert.equal(await read('Cache/log/a', { offset: 4, length: 100 }), '45');
      assert.equal(await read('Cache/log/a', { offset: 100, length: 4 }), '');
    });

    test('list and stat agree, in bytes and milliseconds', async () => {
      await files.write('Projects/l/.hidden', 'é');
      await files.write('Projects/l/sub/b', 'bb');
      const [file, folder] = (await files.list('Projects/l')).sort(
        (a, b) => a.isFolder - b.isFolder,
      );
      assert.deepEqual(folder, { name: 'sub', isFolder: true, size: 0, modifiedAt: 0 });
      assert.deepEqual(file, { name: '.hidden', ...(await files.stat('Projects/l/.hidden')) });
      assert.equal(file.size, 2);
      assert.ok(Math.abs(file.modifiedAt - Date.now()) < 60000);
      assert.equal(await files.stat('Projects/l/none'), null);
      assert.equal(await files.stat('Projects/l/.hidden/below'), null);
    });

    test('files and folders take any name', async () => {
      for (const name of ODD_NAMES) {
        const [folder, file] = [`Projects/n/${name}`, `Projects/n/${name}/${name}`];
        await files.write(file, name);
        assert.equal(await readUri(files.uri(file)), name);
        await files.copy(folder, `Cache/n/${name}`);
        await files.move(`Cache/n/${name}/${name}`, `${file} ${name}`);
        await files.move(folder, `Private/n/${name}`);
        const listed = (await namesIn(files, `Private/n/${name}`)).map((each) => each.normalize());
        assert.deepEqual(listed, [name.normalize(), `${name} ${name}`.normalize()]);
        assert.equal(await read(`Private/n/${name}/${name} ${name}`), name);
        await files.remove(`Private/n/${name}`);
        assert.deepEqual([await files.list('Projects/n'), await files.list('Private/n')], [[], []]);
      }
    });

    test('a typed name is listed as typed, and the engine gets a plain path', async () => {
      await files.write('Projects/t/caf\u00e9', '');
      await files.write('Projects/t/50% [a] %20', 'found');
      assert.deepEqual(await namesIn(files, 'Projects/t'), ['50% [a] %20', 'caf\u00e9']);
      assert.equal(fs.readFileSync(files.enginePath('Projects/t/50% [a] %20'), 'utf8'), 'found');
    });

    test('a rename may change only the case', async () => {
      await files.write('Projects/c/Levels/World.tscn', 'w');
      await files.move('Projects/c/Levels/World.tscn', 'Projects/c/Levels/world.tscn');
      await files.move('Projects/c/Levels', 'Projects/c/levels');
      assert.deepEqual(await namesIn(files, 'Projects/c'), ['levels']);
      assert.deepEqual(await namesIn(files, 'Projects/c/levels'), ['world.tscn']);
    });

    test('move and copy never overwrite, merge or nest', async () => {
      await files.write('Projects/m/a/f', 'a');
      await files.write('Projects/m/b/f', 'b');
      for (const act of [files.move, files.copy]) {
        await assert.rejects(act('Projects/m/a/f', 'Projects/m/b/f'), refusal('EEXIST'));
        await assert.rejects(act('Projects/m/a', 'Projects/m/b'), refusal('EEXIST'));
        await assert.rejects(act('Projects/m/a', 'Projects/m/a'), refusal('EEXIST'));
        await assert.rejects(act('Projects/m/none', 'Projects/m/c/d'), refusal('ENOENT'));
        await assert.rejects(act('Projects/m/a', 'Projects/m/a/in'), /inside itself/);
      }
      assert.deepEqual([await read('Projects/m/a/f'), await read('Projects/m/b/f')], ['a', 'b']);
      assert.deepEqual(await namesIn(files, 'Projects/m'), ['a', 'b']);
    });

    test('a wrong path is named, and changes nothing', async () => {
      await files.write('Projects/e/file', 'kept');
      await assert.rejects(read('Projects/e/none'), { message: 'Projects/e/none does not exist.' });
      await assert.rejects(read('Projects/e/none', { offset: 0, length: 1 }), refusal('ENOENT'));
      await assert.rejects(files.list('Projects/e/none'), refusal('ENOENT'));
      await assert.rejects(read('Projects/e'), refusal('EISDIR'));
      await assert.rejects(files.write('Projects/e', ''), refusal('EISDIR'));
      await assert.rejects(files.write('Projects/e/file/below', ''), refusal('ENOTDIR'));
      await assert.rejects(files.makeFolder('Projects/e/file'), refusal('ENOTDIR'));
      await files.remove('Projects/e/none');
      await files.makeFolder('Projects/e');
      assert.deepEqual(await namesIn(files, 'Projects/e'), ['file']);
    });

    test('no path leads out of the roots', async () => {
      for (const appPath of [
        'Projects/../a',
        'Projects/a\\..\\..\\b',
        'Other/a',
        '/a',
        'constructor/a',
      ]) {
        await assert.rejects(files.write(appPath, ''), /outside the app's folders/);
        assert.throws(() => files.enginePath(appPath), /outside the app's folders/);
      }
    });
  });
}

for (const os of ['ios', 'android']) {
  describe(`the disk on ${os}`, () => {
    test('a kill at any moment of a save leaves the file whole, and no draft in sight', async () => {
      const { files, disk } = openPhoneTwin(os, { hasEngine: false });
      const file = files.enginePath('Projects/a/scene');
      const seen = new Set();
      disk.beforeChange = () =>
        seen.add(fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : null);
      await files.write('Projects/a/scene', 'old');
      assert.deepEqual([...seen], [null]);
      seen.clear();
      await files.write('Projects/a/scene', 'new');
      assert.deepEqual([...seen], ['old']);

      let changes = 0;
      disk.beforeChange = () => assert.ok(++changes < 2, 'killed');
      await assert.rejects(files.write('Projects/a/other', 'text'));
      assert.deepEqual(await namesIn(files, 'Projects/a'), ['scene']);
    });

    test('a full disk is named, and the old file stays', async () => {
      const { files, disk } = openPhoneTwin(os, { hasEngine: false });
      await files.write('Projects/a/scene', 'old');
      disk.freeBytes = 4;
      await assert.rejects(files.write('Projects/a/scene', 'much longer'), /not enough free space/);
      await assert.rejects(files.write('Projects/a/new', 'much longer'), refusal('ENOSPC'));
      await assert.rejects(files.append('Private/log', 'much longer'), refusal('ENOSPC'));
      assert.equal(await textOf(files, 'Projects/a/scene'), 'old');
      assert.deepEqual(fs.readdirSync(files.enginePath('Projects/a')), ['scene']);
    });
  });
}

test('on iOS the Files app, which shows Documents, finds only Projects', async () => {
  const { files, container } = openPhoneTwin('ios', { hasEngine: false });
  for (const root of ['Projects', 'Private', 'Cache']) await files.write(`${root}/a`, '');
  assert.deepEqual(fs.readdirSync(path.join(container, 'Documents')), ['Projects']);
});
