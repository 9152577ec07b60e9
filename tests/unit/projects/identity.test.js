import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { KEPT_DAYS } from '../../../core/limits.js';
import { cacheFolderOf, privateFolderOf } from '../../../core/projects/project-data.js';
import { filesUnder, launchWithGame } from '../../support/projects.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const trustByFolder = (app) =>
  Object.fromEntries(app.listed().map((p) => [p.folderPath, p.trusted]));

const saveOf = ({ id }) => `${privateFolderOf(id)}/user/save`;

test('a copy is not trusted, even with the times of an original that has gone', async () => {
  const app = await launchWithGame();
  await app.files.copy('Projects/Game', 'Projects/Copy');
  assert.deepEqual(trustByFolder(await app.relaunch()), {
    'Projects/Copy': false,
    'Projects/Game': true,
  });

  await app.files.move('Projects/Game', 'Projects/Moved');
  const next = await app.relaunch();
  assert.deepEqual(trustByFolder(next), { 'Projects/Copy': false, 'Projects/Moved': false });
  assert.equal((await next.projects.trust(app.game.id)).folderPath, 'Projects/Moved');
  assert.equal((await app.relaunch()).projects.get(app.game.id).trusted, true);
});

test('a folder that takes a project’s place is not trusted, with its marker or without', async () => {
  const { files, projects, game, listed } = await launchWithGame();
  await files.copy('Projects/Game', 'Cache/lent');
  fs.utimesSync(files.enginePath('Cache/lent/.godot/game_editor_id'), 1, 1);
  await files.remove('Projects/Game');
  await files.move('Cache/lent', 'Projects/Game');
  assert.equal((await projects.recheck(game.id)).trusted, false);

  await projects.trust(game.id);
  await files.remove('Projects/Game/.godot');
  await assert.rejects(projects.recheck(game.id), /replaced/);
  assert.deepEqual(trustByFolder({ listed }), { 'Projects/Game': false });
});

test('the saves of a folder that is taken away wait for its return, but not for ever', async (t) => {
  const { files, game, relaunch, roots } = await launchWithGame();
  await files.write(saveOf(game), 'x');
  await files.write(`${cacheFolderOf(game.id)}/pack`, 'x');
  await files.move('Projects/Game', 'Projects/.away');
  await relaunch();
  await relaunch();
  assert.deepEqual(filesUnder(roots.Cache), {});

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + (KEPT_DAYS + 1) * DAY_MS });
  await files.move('Projects/.away', 'Projects/Game');
  assert.equal((await relaunch()).listed()[0].id, game.id);
  await files.remove('Projects/Game');
  await relaunch();
  assert.ok(await files.stat(saveOf(game)));
  await relaunch();
  assert.deepEqual(filesUnder(roots.Private), {});
});

test('a damaged index hides no project and trusts none; a damaged record costs no other', async (t) => {
  t.mock.method(console, 'warn', () => {});
  const app = await launchWithGame();
  await app.projects.create({ name: 'Other', template: '2d' });
  const whole = app.storage.items.get('projects');
  for (const text of [
    whole.slice(0, 90),
    '',
    'null',
    '[]',
    '{"version":9,"data":[]}',
    '{"version":1,"data":[7]}',
  ]) {
    app.storage.items.set('projects', text);
    const next = await app.relaunch();
    assert.deepEqual(trustByFolder(next), { 'Projects/Game': false, 'Projects/Other': false });
    assert.equal(next.projects.get(app.game.id).name, 'Game');
  }
  app.storage.items.set('projects', whole.replace(app.game.id, 'x'));
  assert.deepEqual(trustByFolder(await app.relaunch()), {
    'Projects/Game': false,
    'Projects/Other': true,
  });
});

test('a Projects folder that cannot be read says so, and costs no trust', async () => {
  const app = await launchWithGame();
  const failing = await app.relaunch(({ files }) => ({
    files: {
      ...files,
      list: (path) =>
        path === 'Projects' ? Promise.reject(new Error('Denied.')) : files.list(path),
    },
  }));
  assert.equal(failing.projects.store.getState().error, 'Denied.');
  assert.deepEqual(trustByFolder(await app.relaunch()), { 'Projects/Game': true });
});
