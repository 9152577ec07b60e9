import { createStore } from 'zustand/vanilla';
import { UserError } from '../errors.js';
import { STOP_FILE } from './engine-paths.js';

// A healthy game gets this long to leave by itself, so that a loop that saves on exit runs whole.
const BREAK_LOOPS_AFTER_MS = 700;
const PATIENCE_MS = 20000;
const STUCK =
  'The engine has not stopped. You can keep editing, but the preview may need a restart of the app.';

/**
 * The one door to the engine. `store.status` is 'stopped', 'starting', 'running', 'stopping',
 * 'failed' or 'stuck'; the last two come with a `reason`.
 */
export function createEngineSession(engine, files) {
  const store = createStore(() => ({ mode: null, status: 'stopped', reason: null, rect: null }));
  const listeners = new Map();
  const requests = new Map();
  let queue = Promise.resolve();
  let lastTurn = 0;
  let lastRequestId = 0;
  let wantedMode = null;
  let wantedRect = null;
  // The engine that is alive now: `{ settle }`, which ends the wait for its first message.
  let launch = null;

  const isRunning = () => store.getState().status === 'running';

  function emit(message) {
    for (const listener of [...(listeners.get(message.type) ?? [])]) listener(message);
  }

  function answer({ id, result, error }) {
    const request = requests.get(id);
    requests.delete(id);
    if (error === undefined) request?.resolve(result);
    else request?.reject(new UserError(error));
  }

  function close(status, reason = null) {
    launch?.settle();
    launch = null;
    for (const id of [...requests.keys()]) answer({ id, error: reason ?? 'The engine stopped.' });
    store.setState({ status, reason, ...(status === 'stopped' && { mode: null }) });
  }

  async function halt() {
    if (!launch) return;
    store.setState({ status: 'stopping' });
    try {
      await engine.stop();
    } finally {
      close('stopped');
    }
  }

  function resize() {
    // On Android, resizing the view of a stuck engine would freeze the app as well.
    if (store.getState().status === 'stuck') return;
    store.setState({ rect: wantedRect });
    if (wantedRect) engine.resize({ width: wantedRect.width, height: wantedRect.height });
  }

  async function boot({ mode, packPath, args = [] }) {
    const own = {};
    const settled = new Promise((resolve) => (own.settle = resolve));
    launch = own;
    store.setState({ mode, status: 'starting', reason: null });

    function onMessage(text) {
      if (launch !== own) return;
      const message = JSON.parse(text);
      if (message.type === 'ready') {
        store.setState({ status: 'running', reason: null });
        own.settle();
      }
      if (message.type === 'reply') answer(message);
      else emit(message);
    }

    function onExit({ crashed, reason }) {
      if (launch !== own || store.getState().status === 'stopping') return;
      if (crashed) close('failed', reason ?? 'The engine crashed.');
      else close('stopped');
      emit({ type: 'exit', mode, crashed, reason });
    }

    try {
      await files.remove(STOP_FILE);
      resize();
      await engine.start({ packPath, args, onMessage, onExit });
    } catch (error) {
      close('failed', error.message);
      throw error;
    }
    await settled;
  }

  /** Ends the present engine, then runs `next` unless a later call has taken its place. */
  function takeTurn(next, patienceMs = PATIENCE_MS) {
    const turn = ++lastTurn;
    return new Promise((resolve, reject) => {
      const breakLoops = () => files.write(STOP_FILE, '').catch(reject);
      const giveUp = () => {
        if (turn === lastTurn) lastTurn++;
        store.setState({ status: 'stuck', reason: STUCK });
        reject(new UserError(STUCK));
      };
      let breaking;
      const timers = [
        setTimeout(() => (breaking = breakLoops()), BREAK_LOOPS_AFTER_MS),
        setTimeout(giveUp, patienceMs),
      ];
      queue = queue
        .then(halt)
        .finally(() => {
          timers.forEach(clearTimeout);
          return breaking;
        })
        .then(() => turn === lastTurn && next())
        .then(() => resolve(turn === lastTurn && isRunning()), reject);
    });
  }

  return {
    store,

    /** True once the engine answers; false if it left at once or a later call overtook this one. */
    async start(options) {
      if (store.getState().status === 'stuck') throw new UserError(STUCK);
      wantedMode = options.mode;
      return takeTurn(() => boot(options));
    },

    /** With a `mode`, leaves an engine of another mode alone. Rejects if the engine is stuck. */
    async stop(mode, patienceMs) {
      if (mode && mode !== wantedMode) return;
      await takeTurn(() => {}, patienceMs);
    },

    /** Dropped while no engine runs. */
    send(type, data) {
      if (isRunning()) engine.send(JSON.stringify({ ...data, type }));
    },

    request(type, data) {
      if (!isRunning()) return Promise.reject(new UserError('The engine is not running.'));
      return new Promise((resolve, reject) => {
        const id = ++lastRequestId;
        requests.set(id, { resolve, reject });
        engine.send(JSON.stringify({ ...data, type, id }));
      });
    },

    /** Bridge messages by type, and 'exit' when the engine leaves unasked. Returns the way to stop. */
    on(type, listener) {
      if (!listeners.has(type)) listeners.set(type, new Set());
      listeners.get(type).add(listener);
      return () => void listeners.get(type).delete(listener);
    },

    setRect(rect) {
      wantedRect = rect;
      resize();
    },

    setPaused(paused) {
      if (launch) engine.setPaused(paused);
    },
  };
}
