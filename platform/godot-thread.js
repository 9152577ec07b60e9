// The phone's way to Godot's own thread. Only engine.native.js and EngineView.native.js import it.
import { TurboModuleRegistry } from 'react-native';

/** The engine's package, or null in a build without its native half, where loading it throws. */
export const loadGodotPackage = () =>
  TurboModuleRegistry.get('NativeGodotModule') ? require('@borndotcom/react-native-godot') : null;

/**
 * Gives `command(name, value)`, which runs on Godot's thread and answers through a promise. It is
 * one worklet for the app's life, since each `runOnGodotThread` compiles one that is never freed.
 */
export function connectGodotThread({ RTNGodot }, { onMessage, onQuit }) {
  const { Worklets } = require('react-native-worklets-core');
  const deliver = Worklets.createRunOnJS(onMessage);
  RTNGodot.onQuit = onQuit;

  return RTNGodot.createGodotThreadFunction((name, value) => {
    'worklet';
    const godot = globalThis.RTNGodot;
    if (!globalThis.gameEditor) {
      // A development build's reload leaves the earlier engine running.
      godot.destroyInstance();
      globalThis.gameEditor = { api: godot.API(), kept: [], send: null };
    }
    const state = globalThis.gameEditor;

    // Godot's objects, and the methods read from them, crash the app if they are collected after
    // their engine is gone. So each is read once and kept for good.
    function method(object, methodName) {
      const found = object[methodName];
      state.kept.push(object, found);
      return found.bind(object);
    }

    function create(args) {
      const instance = godot.createInstance(args);
      if (!instance || !method(instance, 'is_started')()) return false;
      const bridge = method(state.api.Engine, 'get_singleton')('GameEditorBridge');
      if (!bridge) return false;
      // Godot cannot take the promise that `deliver` returns, so the listener returns nothing.
      method(bridge.message, 'connect')((json) => void deliver(json));
      state.send = method(bridge, 'call_deferred');
      method(bridge, 'attach')();
      return true;
    }

    if (name === 'create') return create(value);
    if (name === 'destroy') {
      state.send = null;
      godot.destroyInstance();
    } else if (state.send && name === 'send') {
      state.send('receive', value);
    } else if (state.send && name === 'setPaused' && value !== godot.is_paused()) {
      if (value) godot.pause();
      else godot.resume();
    }
    return true;
  });
}
