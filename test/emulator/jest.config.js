module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/emulator'],
  testEnvironment: 'node',
  testTimeout: 240_000,
  globalSetup: '<rootDir>/test/emulator/support/start.ts',
  globalTeardown: '<rootDir>/test/emulator/support/stop.ts',
  transform: { '\\.ts$': '<rootDir>/test/support/transformTypeScript.js' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // The tests drive the app's own client, as a browser builds it.
  moduleFileExtensions: ['js', 'json', 'web.ts', 'ts'],
};
