module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl is published with static class blocks.
    '@babel/plugin-transform-class-static-block',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
