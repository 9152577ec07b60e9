const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ReactNativeEnvironment = require('react-native/jest/react-native-env');

let canvasKit;

/** React Native's environment, with the CanvasKit that Skia's mock draws on. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
  }
};
