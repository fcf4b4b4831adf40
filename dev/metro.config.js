const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

/** The phone's configuration, with react-native mapped to react-native-web and nothing else swapped. */
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  reporter: {
    update: event => {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
});
