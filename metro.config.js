const path = require('path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const outputDirectories = ['build', '.dev-data', 'screenshots'].map(name =>
  path.join(__dirname, name),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: outputDirectories.map(
      directory => new RegExp(`^${directory.replace(/\W/g, '\\$&')}/`),
    ),
  },
});
