const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** React Native's environment plus CanvasKit, which runs Skia's shaders in tests. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await loadCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
