module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/flows'],
  globalSetup: '<rootDir>/test/flows/support/startServer.ts',
  globalTeardown: '<rootDir>/test/flows/support/stopServer.ts',
  // All flows share one dev server and its data directory.
  maxWorkers: 1,
  testTimeout: 240000,
};
