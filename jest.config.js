const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const PURE = '<rootDir>/(src/(lib|data|locales|constants)|scripts|plugins|functions/src)/';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'engine',
      testEnvironment: 'node',
      testRegex: PURE.replace('<rootDir>', '') + '.*\\.test\\.ts$',
      transform: { '\\.ts$': '<rootDir>/test/support/transformTypeScript.js' },
      moduleNameMapper,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/(src|test/screens|test/formats)/**/*.test.ts?(x)'],
      testPathIgnorePatterns: [PURE],
      setupFiles: ['<rootDir>/test/support/nativeModules.ts'],
      transform: {
        ...expoPreset.transform,
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            ...expoPreset.transform['\\.[jt]sx?$'][1],
            plugins: ['@babel/plugin-transform-dynamic-import'],
          },
        ],
      },
      moduleNameMapper,
    },
  ],
};
