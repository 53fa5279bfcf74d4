const { fakeModules } = require('./__tests__/support/fakeModules');

const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@exodus',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/__tests__/support/jest/environment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.[jt]s?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/jest/setup.js'],
  clearMocks: true,
  moduleNameMapper: {
    ...Object.fromEntries(
      Object.entries(fakeModules).map(([name, file]) => [`^${name}$`, file]),
    ),
    // Metro takes joi's browser build, which lacks some of the rules that Node's has.
    '^joi$': '<rootDir>/node_modules/joi/dist/joi-browser.min.js',
    '^lucide-react-native/icons/(.+)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')})/)`,
  ],
  // With an empty cache, a file's first test also compiles React Native.
  testTimeout: 120000,
};
