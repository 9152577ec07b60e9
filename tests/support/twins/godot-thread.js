// Godot's thread for godot-module.js: a bare JS runtime whose only global is the module's RTNGodot.
import { setImmediate as nextTurn } from 'node:timers/promises';
import vm from 'node:vm';
import { parentPort, receiveMessageOnPort, workerData as answer } from 'node:worker_threads';
import { collectGarbage } from '../../../tools/drive/garbage.js';

const MIN_GAP_MS = 90;

const faults = [];
const handles = [];
const worklets = [];
let instance = null;
let changedAt = 0;

const tell = (name, ...args) => parentPort.postMessage({ name, args });

function block(name, ...args) {
  if (Date.now() - changedAt < MIN_GAP_MS) faults.push(`${name} came before the view had settled`);
  Atomics.store(answer, 0, 0);
  parentPort.postMessage({ name, args, isBlocking: true });
  Atomics.wait(answer, 0, 0);
  changedAt = Date.now();
  // What Godot emitted meanwhile was emitted within this call. Other work has queued behind it.
  for (let next; (next = receiveMessageOnPort(parentPort));) {
    const { message } = next;
    if (message.signal) handle(message);
    else queueMicrotask(() => handle(message));
  }
  return answer[0] > 0;
}

function track(value) {
  handles.push(new WeakRef(value));
  return value;
}

/** Every read makes a new handle, as GodotHostObject::get does. */
function hostObject(members) {
  const owner = instance;
  function get(_, name) {
    if (!Object.hasOwn(members, name)) throw new Error(`Unable to resolve name: ${String(name)}`);
    if (typeof members[name] !== 'function') return hostObject(members[name]);
    return track(function (...args) {
      if (this !== proxy)
        throw new Error('Calling Godot Method on a value that is not a HostObject');
      if (owner !== instance) faults.push(`${name} was called after its engine was destroyed`);
      if (args.some((arg) => arg && typeof arg === 'object'))
        throw new Error('Binding not supported');
      return members[name](...args);
    });
  }
  const proxy = track(new Proxy({}, { get }));
  return proxy;
}

function emit(json) {
  if (!instance?.isAttached) return instance?.unsent.push(json);
  if (instance.listener(json) !== undefined) faults.push('A listener returned an object to Godot');
}

const bridge = {
  message: { connect: (listener) => void (instance.listener = listener) },
  attach() {
    instance.isAttached = true;
    instance.unsent.splice(0).forEach(emit);
  },
  call_deferred: (name, json) => tell(name, json),
};

function setPaused(isPaused) {
  instance.isPaused = isPaused;
  tell('setPaused', isPaused);
}

const RTNGodot = {
  createInstance(args) {
    if (instance) faults.push('createInstance gave back the engine that was running');
    instance = { unsent: [], isPaused: false };
    if (block('createInstance', [...args])) return hostObject({ is_started: () => true });
    instance = null;
  },
  destroyInstance() {
    if (instance) block('destroyInstance');
    instance = null;
  },
  API: () => ({
    get Engine() {
      if (!instance) throw new Error('Godot Engine not initialized yet.');
      return hostObject({
        get_singleton: (name) => (name === 'GameEditorBridge' ? hostObject(bridge) : null),
      });
    },
  }),
  is_paused: () => Boolean(instance?.isPaused),
  pause: () => setPaused(true),
  resume: () => setPaused(false),
};

const runtime = vm.createContext({ RTNGodot });

function install({ code, closure }) {
  const unshare = ([name, { onJs, value }]) => [
    name,
    onJs === undefined ? value : async (...args) => tell('runOnJs', onJs, args),
  ];
  const __closure = Object.fromEntries(closure.map(unshare));
  worklets.push(vm.runInContext(`(${code}\n)`, runtime).bind({ __closure }));
}

async function audit(id) {
  await nextTurn();
  collectGarbage();
  const lost = handles.filter((handle) => !handle.deref()).length;
  const all = lost > 0 ? [...faults, `${lost} handles were collected`] : faults;
  tell('settle', id, 'resolve', { faults: all, handles: handles.length });
}

function handle(message) {
  const { signal, hasQuit, code, isAudit, id, worklet, args } = message;
  if (signal) return emit(signal);
  if (hasQuit) return instance && tell('onQuit');
  if (code) return install(message);
  if (isAudit) return audit(id);
  try {
    tell('settle', id, 'resolve', worklets[worklet](...args));
  } catch (error) {
    tell('settle', id, 'reject', error.message);
  }
}

parentPort.on('message', handle);
