import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as turn } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { STOP_FILE } from '../../../core/engine/engine-paths.js';
import { createEngineSession } from '../../../core/engine/engine-session.js';
import { createOutput, MAX_ERRORS } from '../../../core/engine/output.js';

/** An engine that does what a test cannot make the real one do: never stop, or not exist. */
function setUp() {
  const calls = [];
  const engine = {
    async start({ packPath, onMessage, onExit }) {
      calls.push(`start ${packPath}`);
      engine.exit = onExit;
      engine.post = (message) => onMessage(JSON.stringify(message));
      engine.post({ type: 'ready' });
    },
    stop: async () => calls.push('stop'),
    send() {},
    resize() {},
  };
  const files = { write: async (path) => calls.push(`write ${path}`), remove: async () => {} };
  return { calls, engine, session: createEngineSession(engine, files) };
}

test('starts take turns, the latest wins, and a stop for another mode is ignored', async () => {
  const { calls, session } = setUp();
  await session.start({ mode: 'stage', packPath: 'a' });
  const starts = [
    session.start({ mode: 'stage', packPath: 'b' }),
    session.start({ mode: 'play', packPath: 'c' }),
  ];
  await session.stop('stage');
  assert.deepEqual(await Promise.all(starts), [false, true]);
  assert.deepEqual(calls, ['start a', 'stop', 'start c']);
});

test('a missing engine and a crash each leave a reason', async () => {
  const { engine, session } = setUp();
  await session.start({ mode: 'stage' });
  const request = session.request('ping');
  engine.exit({ crashed: true, reason: 'It crashed.' });
  await assert.rejects(request, /It crashed/);

  engine.start = () => Promise.reject(new Error('No engine.'));
  await assert.rejects(session.start({ mode: 'stage' }), /No engine/);
  const { status, reason } = session.store.getState();
  assert.deepEqual([status, reason], ['failed', 'No engine.']);
});

test('an engine that does not stop is stuck, keeps its size, and may yet recover', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { calls, engine, session } = setUp();
  const rect = { x: 0, y: 0, width: 9, height: 9 };
  let finishStopping;
  await session.start({ mode: 'play', packPath: 'a' });
  engine.stop = () => new Promise((resolve) => (finishStopping = resolve));

  const stopping = session.stop();
  await turn();
  t.mock.timers.tick(60000);
  await assert.rejects(stopping, /keep editing/);
  await assert.rejects(session.start({ mode: 'stage' }), /keep editing/);
  assert.deepEqual(calls, ['start a', `write ${STOP_FILE}`]);
  session.setRect(rect);
  assert.equal(session.store.getState().rect, null);

  finishStopping();
  await turn();
  assert.equal(await session.start({ mode: 'stage' }), true);
  assert.equal(session.store.getState().rect, rect);
});

test('the output merges repeats, and keeps the first errors and the newest', async () => {
  const { engine, session } = setUp();
  const output = createOutput({
    services: { engineSession: session },
    documents: { store: createStore(() => ({})) },
  });
  const line = { text: 'hi', kind: 'print' };
  const error = { file: 'res://a.gd', line: 2, message: 'Parse Error: Oops', count: 3 };
  await session.start({ mode: 'play' });

  output.setProblems('res://a.gd', [{ line: 2, message: 'Oops' }]);
  engine.post({ type: 'log', lines: [line, line], errors: [error, error] });
  const { lines, errors } = output.store.getState();
  assert.deepEqual(
    [...lines, ...errors].map(({ count }) => count),
    [2, 6],
  );

  for (let at = 0; at < 1000; at++) output.report({ message: `${at}` });
  const messages = () => output.store.getState().errors.map(({ message }) => message);
  assert.deepEqual([messages().length, messages()[1], messages().at(-1)], [MAX_ERRORS, '0', '999']);
  output.clear();
  assert.deepEqual(messages(), ['Oops']);
});
