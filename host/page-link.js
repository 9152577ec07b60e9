import { decodeHostPacket, encodeHostPacket } from '../core/adapters/host-packets.js';

const PLAIN_FILE_CALLS = ['list', 'stat', 'makeFolder', 'move', 'copy', 'remove', 'freeBytes'];

/** Each takes `{ bytes, emit, signal }` and then the page's arguments. */
function describeCalls({ files, zip, engine }) {
  const progress = (emit) => (state) => emit('onProgress', state);
  return new Map([
    ...PLAIN_FILE_CALLS.map((name) => [`files.${name}`, (_, ...args) => files[name](...args)]),
    ...Object.entries({
      'files.readBytes': (_, path, range) => files.readBytes(path, range ?? undefined),
      'files.write': ({ bytes }, path) => files.write(path, bytes),
      'files.append': ({ bytes }, path) => files.append(path, bytes),
      'zip.list': (_, path) => zip.list(path),
      'zip.extract': ({ emit, signal }, path, toFolder, { maxBytes }) =>
        zip.extract(path, toFolder, { maxBytes, signal, onProgress: progress(emit) }),
      'zip.create': ({ emit }, folder, path, included) => {
        const kept = new Set(included);
        const exclude = (entry) => !kept.has(entry);
        return zip.create(folder, path, { exclude, onProgress: progress(emit) });
      },
      'engine.start': ({ emit }, packPath, args) =>
        engine.start({
          packPath,
          args,
          onMessage: (json) => emit('onMessage', json),
          onExit: (end) => emit('onExit', end),
          onFrame: (frame) => emit('onFrame', frame),
        }),
      'engine.send': (_, json) => engine.send(json),
      'engine.stop': () => engine.stop(),
      'engine.setPaused': (_, isPaused) => engine.setPaused(isPaused),
      'engine.resize': (_, size) => engine.resize(size),
      'engine.requestFrame': () => engine.requestFrame(),
    }),
  ]);
}

/** Answers one page's calls to the adapters. Resolves when the page is gone and its engine too. */
export function servePage(socket, adapters) {
  const calls = describeCalls(adapters);
  const running = new Map();

  function send(head, value) {
    const isBytes = value instanceof Uint8Array;
    socket.send(isBytes ? encodeHostPacket(head, value) : encodeHostPacket({ ...head, value }));
  }

  async function answer(packet) {
    const [{ id, call, args }, bytes] = decodeHostPacket(packet);
    if (call === 'abort') return running.get(id)?.abort();
    const controller = new AbortController();
    running.set(id, controller);
    try {
      if (!calls.has(call)) throw new Error(`The host has no call named ${call}.`);
      const emit = (event, value) => send({ id, event }, value);
      send({ id }, await calls.get(call)({ bytes, emit, signal: controller.signal }, ...args));
    } catch ({ name, message, code }) {
      send({ id, error: { name, message, code } });
    } finally {
      running.delete(id);
    }
  }

  socket.binaryType = 'arraybuffer';
  socket.on('message', (packet) => answer(packet).catch(() => socket.close(1007, 'Bad packet')));
  socket.on('error', () => socket.terminate());
  return new Promise((resolve) => {
    socket.on('close', () => {
      for (const controller of running.values()) controller.abort();
      resolve(adapters.engine.stop());
    });
  });
}
