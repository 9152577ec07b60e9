import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILES, MIB } from '../../../core/limits.js';
import { temporaryFolder, waitFor } from '../../support/engine.js';
import { filesUnder, fillFolder, launchProjects, sourceUnder } from '../../support/projects.js';
import { fixture } from '../../support/workspace.js';

const SETTINGS =
  'config_version=5\n\n[rendering]\n\nrenderer/rendering_method="gl_compatibility"\n';
const TINY = ['levels/main.tscn', 'project.godot'];

const zipCase = (name) => fixture(`cases/zips/${name}.zip`);
const everythingOn = (app) => Object.keys(filesUnder(path.dirname(app.roots.Projects)));

function folderOf(source) {
  const folder = path.join(temporaryFolder(), 'Picked');
  fillFolder(folder, source);
  return folder;
}

async function importFrom(place, replace) {
  const app = await launchProjects(replace);
  const result = await app.startImport(place).finished;
  return { app, ...result, source: result.project && sourceUnder(app.folderOf(result.project)) };
}

for (const name of ['at-root', 'backslashes']) {
  test(`${name}.zip imports with its folders, untrusted and unflagged`, async () => {
    const { app, project, source, warnings, fileCount, bytes } = await importFrom(zipCase(name));
    assert.deepEqual(Object.keys(source), TINY);
    assert.deepEqual(
      [project.folderPath, project.origin, project.trusted],
      ['Projects/Tiny', 'import', false],
    );
    assert.deepEqual([warnings, fileCount, bytes], [[], 2, 205]);
    assert.deepEqual(filesUnder(app.roots.Private), {});
  });
}

test('from-a-mac.zip imports without the litter', async () => {
  const { source } = await importFrom(zipCase('from-a-mac'));
  assert.deepEqual(Object.keys(source), ['levels/cafe\u0301.tscn', ...TINY]);
});

test('two-projects.zip asks which one', async () => {
  const app = await launchProjects();
  const job = app.startImport(zipCase('two-projects'));
  await waitFor(() => job.store.getState().state === 'choosing');
  assert.deepEqual(job.store.getState().choices, ['part_1', 'part_2']);
  job.choose('part_2');
  assert.equal((await job.finished).project.name, 'Part 2');
  assert.deepEqual(fs.readdirSync(app.roots.Projects), ['Part 2']);
});

test('odd-name.zip keeps its name, and a second import gets (2)', async () => {
  const { app, project } = await importFrom(zipCase('odd-name'));
  assert.deepEqual(
    [project.name, project.folderPath],
    ["Robot's Quest: Part 2/3?", 'Projects/Robots Quest Part 2 3'],
  );
  const second = (await app.startImport(zipCase('odd-name')).finished).project;
  assert.deepEqual(
    [second.name, second.folderPath],
    [`${project.name} (2)`, `${project.folderPath} (2)`],
  );
});

test('no-renderer-key.zip is switched from Forward+ and not flagged for .NET', async () => {
  const { project, warnings } = await importFrom(zipCase('no-renderer-key'));
  assert.equal(warnings.length, 1);
  assert.match(warnings[0], /from Forward\+ to Compatibility/);
  assert.equal(project.renderer, 'gl_compatibility');
});

test('unsupported-parts.zip lists each part and keeps its files', async () => {
  const { source, warnings } = await importFrom(zipCase('unsupported-parts'));
  const expected = [
    /from Mobile/,
    /Godot 4\.7/,
    /C#.*Player\.cs/,
    /rope\.gdextension/,
    /ship\.blend/,
  ];
  assert.equal(warnings.length, expected.length);
  expected.forEach((pattern, at) => assert.match(warnings[at], pattern));
  assert.equal(Object.keys(source).length, 5);
});

const REFUSALS = {
  'two-levels-down': /^No project file found\.\n.*repo-main\/game\/project\.godot.*one level down/,
  'godot-3': /Godot 3 project.*desktop/,
  'cut-short': /damaged or cut short/,
  'leaves-its-folder': /outside\.txt leads outside/,
};
for (const [name, message] of Object.entries(REFUSALS)) {
  test(`${name}.zip is refused with the cause, and leaves nothing`, async () => {
    const { app, error } = await importFrom(zipCase(name));
    assert.match(error, message);
    assert.deepEqual([everythingOn(app), app.listed()], [[], []]);
  });
}

test('a folder is copied without its cache, and only the renderer lines change', async () => {
  const settings = (method) =>
    `\uFEFF; mine\r\nconfig_version=5\r\n[rendering]\r\nrenderer/rendering_method="${method}"\r\nrenderer/rendering_method.mobile="${method}"`;
  const kept = { 'addons/a/plugin.cfg': '', 'a b/100% é.gd': 'extends Node', '.gitignore': 'x' };
  const folder = folderOf({ ...kept, 'project.godot': settings('mobile'), '.godot/cache': 'x' });
  const before = filesUnder(folder);
  const { app, project, source, warnings } = await importFrom(path.dirname(folder));
  assert.deepEqual(
    source,
    filesUnder(folderOf({ ...kept, 'project.godot': settings('gl_compatibility') })),
  );
  assert.equal(await app.files.stat(`${project.folderPath}/.godot/cache`), null);
  assert.match(warnings[1], /plugins.*addons\/a/);
  assert.deepEqual([project.name, filesUnder(folder)], ['Picked', before]);
});

test('a folder says where a project lies that is too deep, or that it has none', async () => {
  const top = temporaryFolder();
  assert.equal((await importFrom(top)).error, 'No project file found.');
  fillFolder(path.join(top, 'a/b'), {});
  assert.match((await importFrom(top)).error, /a\/b\/project\.godot/);
});

test('a project file with a merge conflict imports unchanged, to be mended here', async () => {
  const damaged = { 'project.godot': 'config_version=5\n<<<<<<< HEAD\n' };
  const { project, source, warnings } = await importFrom(folderOf(damaged));
  assert.match(warnings[0], /Merge conflict at line 2/);
  assert.deepEqual([source, project.canOpen], [damaged, true]);
});

test('a cancel at any step leaves nothing', async () => {
  for (const place of [zipCase('at-root'), zipCase('two-projects'), fixture('cases/moves')]) {
    for (const cancelAt of [0, 1, 2, 3]) {
      const app = await launchProjects();
      const job = app.startImport(place);
      let steps = 0;
      if (cancelAt === 0) job.cancel();
      job.store.subscribe(({ state, choices }) => {
        if (++steps === cancelAt) job.cancel();
        else if (state === 'choosing') job.choose(choices[0]);
      });
      assert.equal((await job.finished).state, 'cancelled');
      assert.deepEqual([everythingOn(app), app.listed()], [[], []]);
    }
  }
});

test('below 200 MB, or with no room for the project, the size needed is named', async () => {
  let free = 150 * MIB;
  const app = await launchProjects(({ files }) => ({
    files: { ...files, freeBytes: async () => free },
  }));
  const project = await app.projects.create({ name: 'Game', template: '2d' });
  for (const job of [
    app.startImport(zipCase('at-root')),
    app.startImport(folderOf({})),
    app.projects.startExport(project.id),
  ]) {
    assert.match((await job.finished).error, /port needs 200 MB of free space\. Free up 50 MB/);
  }
  free = 200 * MIB;
  assert.equal((await app.startImport(zipCase('at-root')).finished).state, 'done');
  const large = app.projects.startImport({ name: 'large.zip', size: 900 * MIB });
  assert.match((await large.finished).error, /needs 900 MB/);
});

test('an import past a limit is refused before anything is copied', async () => {
  const many = Array.from({ length: MAX_IMPORT_FILES + 1 }, (_, n) => ({
    name: `${n}`,
    path: `${n}`,
    size: 0,
  }));
  const app = await launchProjects(() => ({ zip: { list: async () => many } }));
  const folder = (list) => ({
    name: 'a',
    isFolder: true,
    list: () => [{ name: 'project.godot', size: 1 }, ...list()],
  });
  const endless = folder(() => [endless]);
  const cases = [
    [{ name: 'a.zip', size: 1, copyTo() {} }, /50,000 files/],
    [{ name: 'a.zip', size: MAX_IMPORT_BYTES + 1 }, /4 GiB/],
    [folder(() => many), /50,000 files/],
    [folder(() => [{ name: 'film', size: MAX_IMPORT_BYTES }]), /4 GiB/],
    [endless, /nested deeper than the limit of 256/],
  ];
  for (const [picked, message] of cases) {
    assert.match((await app.projects.startImport(picked).finished).error, message);
  }
});

test('an archive that understates its size is refused', async () => {
  const maker = await launchProjects();
  fillFolder(maker.files.enginePath('Cache/a'), {
    'project.godot': SETTINGS,
    zeros: new Uint8Array(8 * MIB),
  });
  await maker.zip.create('Cache/a', 'Cache/a.zip');
  const file = maker.files.enginePath('Cache/a.zip');
  const bytes = fs.readFileSync(file);
  // In the central directory, the unpacked size lies 22 bytes before the name.
  bytes.writeUInt32LE(10, bytes.lastIndexOf('zeros') - 22);
  fs.writeFileSync(file, bytes);

  const { app, error, totalBytes } = await importFrom(file);
  assert.equal(totalBytes, SETTINGS.length + 10);
  assert.match(error, /damaged/);
  assert.deepEqual(everythingOn(app), []);
});
