const preset = require('@react-native/jest-preset/jest-preset');

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  testSequencer: '<rootDir>/test/support/sequencer.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  // The preset leaves out .jsx.
  transform: { ...preset.transform, '\\.jsx$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|standard-navigation)',
  ],
  moduleNameMapper: {
    '^#rules/(.*)$': '<rootDir>/../rules/$1',
    // The phone's build of axios needs XMLHttpRequest, which Node lacks.
    '^axios$': require.resolve('axios'),
  },
  // The first test of a run also waits for Babel.
  testTimeout: 60_000,
};
