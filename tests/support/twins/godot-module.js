// The patched engine module as the app's JS thread sees it. A worker is Godot's thread, and a real
// Godot process is the instance.
import fs from 'node:fs';
import { Worker } from 'node:worker_threads';
import { setUpEngine } from '../../../tools/setup/godot.js';
import { createProcessEngine } from '../../../host/process-engine.js';
import { temporaryFolder } from '../engine.js';

const FIRST_FRAME = { type: 'ping', id: -1 };

export function createGodotModule() {
  const instance = createProcessEngine({
    files: { enginePath: (file) => (file.startsWith('/') ? file : dataFolder) },
    getProgram: setUpEngine,
  });
  const dataFolder = temporaryFolder();
  const answer = new Int32Array(new SharedArrayBuffer(4));
  const thread = new Worker(new URL('godot-thread.js', import.meta.url), { workerData: answer });
  const onJs = [];
  const waiting = new Map();
  const counts = { compiledWorklets: 0, lastCall: 0 };

  /** Returns once the first frame has run, since the real one returns after every `_ready`. */
  async function createInstance(args) {
    const [packFlag, packPath, driverFlag, driver, ...rest] = args;
    const isEmbedded =
      `${packFlag} ${driverFlag} ${driver}` === '--main-pack --display-driver embedded';
    if (!isEmbedded || !fs.existsSync(packPath)) return false;
    return new Promise((resolve) => {
      function onMessage(json) {
        if (JSON.parse(json).id === FIRST_FRAME.id) resolve(true);
        else thread.postMessage({ signal: json });
      }
      function onExit() {
        resolve(true);
        thread.postMessage({ hasQuit: true });
      }
      instance.start({ packPath, args: rest, onMessage, onExit }).catch(() => resolve(false));
      instance.send(JSON.stringify(FIRST_FRAME));
    });
  }

  const fromThread = {
    createInstance,
    destroyInstance: instance.stop,
    receive: instance.send,
    setPaused: instance.setPaused,
    onQuit: () => RTNGodot.onQuit?.(),
    runOnJs: (index, args) => onJs[index].target(...args),
    settle(id, outcome, value) {
      waiting.get(id)[outcome](value);
      waiting.delete(id);
    },
  };
  thread.on('message', async ({ name, args, isBlocking }) => {
    const result = await fromThread[name](...args);
    if (!isBlocking) return;
    Atomics.store(answer, 0, result ? 1 : -1);
    Atomics.notify(answer, 0);
  });

  const ask = (message) =>
    new Promise((resolve, reject) => {
      waiting.set(++counts.lastCall, { resolve, reject });
      thread.postMessage({ ...message, id: counts.lastCall });
    });

  /** Only a worklet's source and captured values cross. Capturing a plain function throws. */
  function createGodotThreadFunction({ __initData, __closure }) {
    const worklet = counts.compiledWorklets++;
    const share = ([name, value]) => [
      name,
      onJs.includes(value) ? { onJs: onJs.indexOf(value) } : { value },
    ];
    thread.postMessage({ code: __initData.code, closure: Object.entries(__closure).map(share) });
    return (...args) => ask({ worklet, args });
  }

  const RTNGodot = { createGodotThreadFunction };

  return {
    godotPackage: { RTNGodot, runOnGodotThread: (worklet) => createGodotThreadFunction(worklet)() },
    Worklets: {
      createRunOnJS: (target) => onJs[onJs.push(Object.assign(() => {}, { target })) - 1],
    },
    /** `faults` lists what would have crashed a phone; `handles` counts Godot's objects in JS. */
    inspect: async () => ({
      ...instance.inspect(),
      ...(await ask({ isAudit: true })),
      compiledWorklets: counts.compiledWorklets,
    }),
    close: () => Promise.all([instance.stop(), thread.terminate()]),
  };
}
