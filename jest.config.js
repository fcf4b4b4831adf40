const ESM_PACKAGES = [
  '@ant-design',
  '@formatjs',
  '@notifee',
  '@react-native[^/]*',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'immer',
  'intl-messageformat',
  'react-intl',
  'react-native[^/]*',
  'react-redux',
  'uilib-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/flows/'],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/.dev-data/'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  resolver: '<rootDir>/test/support/resolver.js',
  // As on the phone, where Babel turns the source's gesture callbacks into worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  // Each worker compiles React Native for itself when the cache is empty, and the default on two cores is one worker.
  maxWorkers: 2,
  testTimeout: 180000,
};
