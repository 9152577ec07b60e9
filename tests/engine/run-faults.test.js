import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';
import { takeLastCrash } from '../../core/engine/crash-note.js';
import { userFolderOf } from '../../core/engine/engine-paths.js';
import { MAX_LINES } from '../../core/engine/output.js';
import { playFrames } from '../../core/engine/play-frames.js';
import { waitFor } from '../support/engine.js';
import { gameFiles, openGame, printed, sessionOf } from '../support/play.js';
import { fixture, openTestWorkspace } from '../support/workspace.js';

describe('cases/run-faults', () => {
  let workspace;
  before(async () => (workspace = await openTestWorkspace(fixture('cases/run-faults'))));
  afterEach(() => workspace.run.stop());
  after(() => workspace.close());

  const play = (name) => workspace.run.start({ scenePath: `res://${name}.tscn` });
  const errors = () => workspace.output.store.getState().errors;

  test('an unknown main scene is no main scene', async () => {
    assert.equal(await workspace.run.mainScene(), null);
    await workspace.run.start();
    assert.equal(sessionOf(workspace).state, 'failed');
    assert.match(sessionOf(workspace).lastError.message, /no main scene/);
  });

  for (const [name, line] of [
    ['syntax_line_12', 12],
    ['null_line_6', 6],
  ]) {
    test(`${name} gives one error at its line`, async () => {
      await play(name);
      const { id } = sessionOf(workspace);
      assert.deepEqual(
        errors().map((error) => [error.file, error.line, error.count, error.sessionId]),
        [[`res://${name}.gd`, line, 1, id]],
      );
    });
  }

  test("a run's parse error goes once the script is edited", async () => {
    const { documents } = workspace;
    const path = 'res://syntax_line_12.gd';
    await play('syntax_line_12');
    await documents.load(path);
    assert.equal(errors().length, 1);
    documents.setText(path, documents.text(path).replace('= =', '='));
    assert.deepEqual(errors(), []);
  });

  test('an error on every frame is one row, and the output stays bounded and whole', async () => {
    await play('every_frame');
    await workspace.run.waitFrames(40);
    await workspace.run.stop();
    const [{ message, line, count }, ...others] = errors();
    assert.deepEqual([message, line, others], ['again', 7, []]);
    assert.ok(count >= 40);
    assert.equal(printed(workspace).length, MAX_LINES);
    for (const text of printed(workspace))
      assert.match(text, /^(größer 🎮 \d+|\d+ lines skipped)$/u);
    assert.equal(printed(workspace).at(-1), 'größer 🎮 199');
  });

  test('Stop ends an endless loop without killing the engine', async () => {
    const { engine, engineSession } = workspace.services;
    const starting = play('endless_loop');
    await waitFor(() => engineSession.store.getState().status === 'running');
    await Promise.all([workspace.run.stop(), starting]);
    assert.equal(sessionOf(workspace).state, 'ended');
    assert.deepEqual([engine.inspect().kills, engine.inspect().pid], [0, null]);
  });

  test('a game that quits has ended', async () => {
    await play('quits');
    assert.equal(sessionOf(workspace).state, 'ended');
    assert.deepEqual(errors(), []);
  });

  test('a crash fails the run and shows its last error', async () => {
    await play('crashes');
    const { state, lastError } = sessionOf(workspace);
    assert.deepEqual([state, lastError.message, lastError.line], ['failed', 'last words', 5]);
    assert.equal(errors()[0].message, 'last words');
    assert.equal(await takeLastCrash(workspace.services), null);
  });

  test('a run that never ended is reported once at the next launch', async () => {
    await play('null_line_6');
    const crash = await takeLastCrash(workspace.services);
    assert.equal(crash.projectId, workspace.project.id);
    assert.match(crash.message, /rotate.*null_line_6\.gd:6/);
    assert.equal(await takeLastCrash(workspace.services), null);
  });

  test('an app that is closed in the background has not crashed', async () => {
    await play('null_line_6');
    await workspace.run.setBackground(true);
    assert.equal(await takeLastCrash(workspace.services), null);
    await workspace.run.setBackground(false);
    assert.notEqual(await takeLastCrash(workspace.services), null);
  });

  test("user:// is the project's own folder", async () => {
    const folder = workspace.services.files.enginePath(userFolderOf(workspace.project.id));
    const { lines } = await playFrames(workspace, {
      frames: 1,
      scenePath: 'res://save_folder.tscn',
    });
    assert.deepEqual(lines, [`${folder}/`, folder]);
  });
});

test('a large project that was changed outside the app starts again with the change', async (t) => {
  const saying = (word) => `extends Node2D\nfunc _ready() -> void:\n\tprint("${word}")\n`;
  const notes = Array.from({ length: 500 }, (_, n) => [`notes/${n}.txt`, '']);
  const game = await openGame(t, gameFiles(saying('old'), Object.fromEntries(notes)));
  await playFrames(game, { frames: 1 });
  await game.files.write('res://main.gd', saying('newer'));
  await game.run.start();
  await waitFor(() => sessionOf(game).state === 'running' && printed(game).includes('newer'));
  assert.deepEqual(printed(game), ['newer']);
});
