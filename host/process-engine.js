import { UserError } from '../core/errors.js';
import { launchGodot } from './godot-process.js';
import { PACKET } from './relay-packets.js';

const KEPT_OUTPUT = 64 * 1024;
const STOP_PATIENCE_MS = 15000;

const describeEnd = ({ code, signal }) =>
  signal ? `The engine crashed (${signal}).` : `The engine ended with code ${code}.`;

/**
 * The engine adapter on a desktop: one Godot process at a time. `getProgram()` gives what
 * `setUpEngine` does. `onExit` is called only when the engine ends without being asked to.
 */
export function createProcessEngine({ files, getProgram, stopPatienceMs = STOP_PATIENCE_MS }) {
  let size = { width: 960, height: 540 };
  let current = null;
  let latest = { output: '' };
  let kills = 0;

  // A run that fails to launch says so through `start`, and its packets have nowhere to go.
  const send = (kind, text) => void current?.launched.then((godot) => godot?.send(kind, text));

  async function launch(run, { packPath, args = [], onMessage, onFrame }) {
    const handlers = {
      [PACKET.MESSAGE]: (body) => onMessage?.(String(body)),
      [PACKET.FRAME]: (body) => onFrame?.(body),
      [PACKET.SCREENSHOT]: (body) => run.screenshots.shift().resolve(body),
    };
    return launchGodot({
      program: await getProgram(),
      pack: files.enginePath(packPath),
      dataFolder: files.enginePath('Cache/engine-data'),
      args,
      size,
      onPacket: (kind, body) => handlers[kind](body),
      onOutput: (text) => (run.output = (run.output + text).slice(-KEPT_OUTPUT)),
    });
  }

  function forget(run) {
    if (current === run) current = null;
    for (const { reject } of run.screenshots.splice(0)) reject(new Error('The engine has ended.'));
  }

  async function start(options) {
    if (current) throw new Error('The engine is already running.');
    const run = (current = latest = { screenshots: [], output: '', isStopping: false });
    const launching = launch(run, options);
    run.launched = launching.catch(() => forget(run));
    const godot = await launching;
    run.pid = godot.pid;
    godot.ended.then(() => forget(run));

    const early = await Promise.race([godot.connected.then(() => null), godot.ended]);
    if (early && !run.isStopping) {
      const cause = /^(?:SCRIPT )?ERROR: (.*)/im.exec(run.output)?.[1] ?? describeEnd(early);
      throw new UserError(`Godot did not start. ${cause}`, { cause: run.output });
    }
    godot.ended.then((end) => {
      // A game may quit with any code that it likes. Windows reports a crash as a very large one.
      const crashed = end.signal !== null || end.code > 255;
      if (!run.isStopping) options.onExit?.({ crashed, reason: describeEnd(end) });
    });
  }

  async function stop() {
    const run = current;
    if (!run) return;
    run.isStopping = true;
    const godot = await run.launched;
    if (!godot) return;
    godot.send(PACKET.QUIT);
    const kill = () => (kills += Number((run.wasKilled = godot.kill())));
    const deadline = setTimeout(kill, stopPatienceMs);
    godot.ended.then(() => clearTimeout(deadline));
    // The next engine need not wait while this one shuts down its drivers.
    await Promise.race([godot.left, godot.ended]);
    if (run.wasKilled) await godot.ended;
    forget(run);
  }

  return {
    start,
    stop,
    send: (json) => send(PACKET.MESSAGE, json),
    setPaused: (isPaused) => send(isPaused ? PACKET.PAUSE : PACKET.RESUME),
    resize({ width, height }) {
      size = { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
      send(PACKET.RESIZE, JSON.stringify(size));
    },

    // The rest is the desktop's alone.
    /** Asks for one call of `onFrame`, which comes as soon as the picture has changed. */
    requestFrame: () => send(PACKET.FRAME),
    /** The window as PNG bytes. The engine must not be headless. */
    screenshot: () =>
      new Promise((resolve, reject) => {
        current.screenshots.push({ resolve, reject });
        send(PACKET.SCREENSHOT);
      }),
    /** `output` is the end of what the latest process printed; `kills` counts forced stops. */
    inspect: () => ({ pid: current?.pid ?? null, output: latest.output, kills }),
  };
}
