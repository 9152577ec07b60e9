import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  folderNameFor,
  folderNameProblem,
  freeFolderName,
  listedName,
  projectNameProblem,
} from '../../../core/projects/names.js';
import { createFault } from '../../support/faulty-files.js';
import { filesUnder, launchProjects, launchWithGame, sourceUnder } from '../../support/projects.js';

test('folder names take letters of any script, and are unique whatever the case', () => {
  for (const name of ['Игра 2', 'ゲーム', 'खेल', 'a-b_c'])
    assert.equal(folderNameProblem(name, []), undefined);
  for (const name of ['a/b', '..', 'a (2)', '😀', 'a\nb'])
    assert.match(folderNameProblem(name, []), /only letters/);
  assert.match(folderNameProblem('  ', []), /Enter a name/);
  assert.match(folderNameProblem('CAFÉ', ['cafe\u0301']), /already has/);
  assert.match(projectNameProblem('x'.repeat(65)), /at most 64/);
  assert.equal(freeFolderName('Game (2)', ['game', 'GAME (2)']), 'Game (3)');
});

test('any name gives an allowed folder and a listed name within the limit', () => {
  const names = fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' });
  const property = fc.property(names, (name) => {
    const folder = folderNameFor(name).replace(/ \(\d+\)$/, '');
    assert.equal(folderNameProblem(folder, []), undefined);
    assert.equal(projectNameProblem(listedName(name, `${folder} (2)`)), undefined);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('new projects and example copies are trusted, also after a relaunch', async () => {
  const app = await launchProjects();
  const name = 'Say "hi"\\ [now]';
  await app.projects.create({ name, folder: 'Hi', template: '3d' });
  await app.projects.copyExample('platformer2d');
  await assert.rejects(app.projects.create({ name, folder: 'hi', template: '2d' }), /already has/);
  const facts = (await app.relaunch())
    .listed()
    .map((p) => [p.name, p.origin, p.sourceExampleId, p.trusted]);
  assert.deepEqual(facts, [
    ['Platformer 2D', 'example', 'platformer2d', true],
    [name, 'new', null, true],
  ]);
});

test('Rename changes the name and the folder, or neither', async () => {
  const fault = createFault();
  const { projects, game, roots } = await launchWithGame(({ files }) => ({
    files: fault.wrap(files),
  }));
  await projects.create({ name: 'Other', template: '2d' });
  await assert.rejects(projects.rename(game.id, 'other!'), /already has/);
  assert.equal((await projects.rename(game.id, 'GAME')).folderPath, 'Projects/GAME');
  const renamed = await projects.rename(game.id, 'Quest: 2');
  assert.deepEqual([renamed.name, renamed.id, renamed.trusted], ['Quest: 2', game.id, true]);
  fault.arm('full', 0);
  await assert.rejects(projects.rename(game.id, 'Third'), /free space/);
  assert.deepEqual(fs.readdirSync(roots.Projects), ['Other', 'Quest 2']);
});

test('Delete removes the folder and the private data, even when nothing can be stored', async (t) => {
  const { projects, game, files, roots, storage, listed } = await launchWithGame();
  await files.write(`Private/projects/${game.id}/user/save`, 'x');
  await files.write(`Cache/projects/${game.id}/pack`, 'x');
  t.mock.method(console, 'warn', () => {});
  t.mock.method(storage, 'setItem', () => Promise.reject(new Error('full')));
  await projects.remove(game.id);
  assert.deepEqual([listed(), ...Object.values(roots).map(filesUnder)], [[], {}, {}, {}]);
});

test('an export leaves out the cache and imports as the same, untrusted project', async () => {
  const app = await launchWithGame();
  await app.files.makeFolder('Projects/Game/empty');
  await app.files.write('Projects/Game/日本 語/a#1.bin', Uint8Array.of(0, 255, 13, 10));
  const { zipPath } = await app.projects.startExport(app.game.id).finished;
  assert.ok((await app.zip.list(zipPath)).every(({ path }) => !path.startsWith('.godot')));
  const { project } = await app.startImport(app.files.enginePath(zipPath)).finished;
  assert.deepEqual(sourceUnder(app.folderOf(project)), sourceUnder(app.folderOf(app.game)));
  assert.ok(await app.files.stat(`${project.folderPath}/empty`));
  assert.equal(project.trusted, false);
});

test('a folder that appears is listed untrusted and left as it is; a damaged one says why', async () => {
  const { files, projects, listed, roots } = await launchProjects();
  await files.write(
    'Projects/Fine/project.godot',
    'trusted=true\n[application]\nconfig/name=7\nconfig/icon="res://../../x"',
  );
  await files.write('Projects/Cut/project.godot', '[application]\nconfig/name="Cu');
  await files.write('Projects/Latin/project.godot', Uint8Array.of(0xe9));
  await files.write('Projects/Empty/notes.txt', '');
  await files.write('Projects/.Trash/project.godot', '');
  const before = filesUnder(roots.Projects);
  await projects.refresh();
  const { Fine, Cut, Latin, Empty, ...others } = Object.fromEntries(
    listed().map((p) => [p.name, p]),
  );
  assert.deepEqual(
    [Fine.trusted, Fine.origin, Fine.problem, Fine.renderer, others],
    [false, 'import', null, 'forward_plus', {}],
  );
  assert.match(Cut.problem, /line 2/);
  assert.match(Latin.problem, /not UTF-8/);
  assert.equal(Empty.problem, 'No project file found.');
  assert.deepEqual(filesUnder(roots.Projects), before);
});

test('a name that would come back as another is not exported', async () => {
  const { files, projects, game } = await launchWithGame();
  await files.write('Projects/Game/a\\b.txt', '');
  assert.match(
    (await projects.startExport(game.id).finished).error,
    /cannot hold the name a.b\.txt/,
  );
});
