import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import path from 'node:path';
import { WebSocket } from 'ws';
import { rootsIn } from '../../../host/node-adapters.js';
import { startHost } from '../../../host/server.js';
import { setUpEngine } from '../../../tools/setup/godot.js';
import { temporaryFolder } from '../engine.js';
import { createFileSystem } from './file-system.js';
import { createGodotModule } from './godot-module.js';
import { createLoader } from './load-as-bundled.js';
import { createZipArchive } from './zip-archive.js';

const adaptersOf = (load) => ({
  files: load('platform/files').files,
  zip: load('platform/zip').zip,
  engine: load('platform/engine').engine,
});

/** The browser's adapters, connected to a real desktop host. */
export async function openWebTwin() {
  const options = {
    webFolder: temporaryFolder(),
    roots: rootsIn(temporaryFolder()),
    getProgram: setUpEngine,
  };
  let host = await startHost({ ...options, port: 0 });
  const location = new URL(host.address);
  const globals = {
    location,
    window: { devicePixelRatio: 1 },
    fetch: (url) => fetch(new URL(url, location), { headers: { connection: 'close' } }),
    WebSocket: class extends WebSocket {
      constructor(url) {
        super(url, { origin: location.origin });
      }
    },
  };
  const load = createLoader('web', { globals });
  await load('platform/host-link').connectHost();
  return {
    ...adaptersOf(load),
    readUri: async (uri) => (await globals.fetch(uri)).text(),
    inspect: async () => ({ ...host.engines()[0].inspect(), faults: [] }),
    close: () => host.close(),
    restartHost: async () => (host = await startHost({ ...options, port: Number(location.port) })),
  };
}

/** The phone's adapters and their libraries' JS, over stand-ins for the native halves. */
export function openPhoneTwin(os, { hasEngine = true } = {}) {
  const container = path.join(temporaryFolder(), 'App Data');
  const disk = { freeBytes: 2 ** 34 };
  const native = createFileSystem(os, container, disk);
  const events = new EventEmitter();
  const godot = hasEngine ? createGodotModule() : null;
  const turboModules = {
    RNZipArchive: createZipArchive(os, (event) => events.emit('zipArchiveProgressEvent', event)),
    NativeGodotModule: godot,
  };
  class NativeEventEmitter {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    }
  }
  const nativeModule = (name) => native[name];
  const packages = {
    '@borndotcom/react-native-godot': godot?.godotPackage,
    'expo-crypto': { randomUUID },
    'expo-file-system': 'node_modules/expo-file-system/src/FileSystem',
    'expo-file-system/legacy': 'node_modules/expo-file-system/src/legacy',
    'expo-modules-core': {
      NativeModule: class {},
      requireNativeModule: nativeModule,
      requireOptionalNativeModule: nativeModule,
    },
    'react-native': {
      NativeEventEmitter,
      Platform: { OS: os },
      TurboModuleRegistry: { get: (name) => turboModules[name] },
    },
    'react-native-worklets-core': { Worklets: godot?.Worklets },
    'react-native-zip-archive': 'node_modules/react-native-zip-archive/index',
  };
  return {
    ...adaptersOf(createLoader(os, { packages })),
    container,
    disk,
    readUri: async (uri) =>
      String(Buffer.from(await new native.FileSystem.FileSystemFile(uri).bytes())),
    inspect: godot?.inspect,
    close: () => godot?.close(),
  };
}

/** By platform, what opens its `{ files, zip, engine, close }`. */
export const TWINS = Object.entries({
  web: openWebTwin,
  ios: (options) => openPhoneTwin('ios', options),
  android: (options) => openPhoneTwin('android', options),
});
