import { RENDERER_ARGS } from '../core/adapters/engine-args';
import { UserError } from '../core/errors';
import { createInTurn } from '../core/in-turn';
import { files } from './files';
import { connectGodotThread, loadGodotPackage } from './godot-thread';

// The view attaches and detaches on the UI thread some frames after the engine comes and goes.
const SETTLE_MS = 100;

const inTurn = createInTurn();
let command = null;
let settled = Promise.resolve();
// `asked` is the run between start() and stop(); `alive` is the one whose engine exists.
let asked = null;
let alive = null;

async function change(name, value) {
  await settled;
  try {
    return await command(name, value);
  } catch (reason) {
    // A worklet fails with a bare string.
    throw new UserError(`The engine failed: ${reason}`);
  } finally {
    settled = new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
  }
}

async function destroy() {
  if (alive) await change('destroy', null).finally(() => (alive = null));
}

function stop() {
  asked = null;
  return inTurn(destroy);
}

// The embedded engine runs on after a game's quit(), until it is destroyed.
function onQuit() {
  if (!alive || alive !== asked) return;
  const { onExit } = alive;
  stop().then(
    () => onExit?.({ crashed: false, reason: 'The game quit.' }),
    (error) => onExit?.({ crashed: true, reason: error.message }),
  );
}

async function create(run) {
  const godot = loadGodotPackage();
  if (!godot)
    throw new UserError('This build of the app has no engine, so nothing is drawn or played.');
  command ??= connectGodotThread(godot, {
    onMessage: (json) => void alive?.onMessage(json),
    onQuit,
  });
  const pack = ['--main-pack', files.enginePath(run.packPath)];
  const args = [...pack, '--display-driver', 'embedded', ...RENDERER_ARGS, ...(run.args ?? [])];
  alive = run;
  if (!(await change('create', args))) throw new UserError('Godot did not start.');
}

export const engine = {
  async start(options) {
    if (asked) throw new Error('The engine is already running.');
    const run = (asked = { ...options });
    await inTurn(() =>
      create(run).catch(async (error) => {
        if (asked === run) asked = null;
        await destroy();
        throw error;
      }),
    );
  },
  stop,
  send: (json) => void command?.('send', json),
  setPaused: (isPaused) => void inTurn(() => command?.('setPaused', isPaused)),
  // The engine's window follows EngineView by itself.
  resize() {},
};
