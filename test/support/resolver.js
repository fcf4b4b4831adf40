const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

/** The native variants of these Reanimated modules need a device. */
const DEVICE_ONLY_MODULE =
  /\/(ConfigHelper|JSPropsUpdater|UpdateLayoutAnimations|WorkletEventHandler|css\/component\/AnimatedComponent|initializers|mappers|mutables|updateProps|useAnimatedRef|useAnimatedStyle|util)$/;

const needsDevice = (request, directory) =>
  `${directory} ${request}`.includes('react-native-worklets') ||
  directory.endsWith('react-native-skia/lib/module/sksg') ||
  (directory.includes('react-native-reanimated') &&
    DEVICE_ONLY_MODULE.test(request));

/** Resolves Reanimated, worklets and Skia's scene graph to their JavaScript implementations. */
module.exports = (request, options) => {
  const extensions = needsDevice(request, options.basedir)
    ? options.extensions?.filter(extension => !extension.includes('native'))
    : options.extensions;
  return resolveReactNative(request, {...options, extensions});
};
