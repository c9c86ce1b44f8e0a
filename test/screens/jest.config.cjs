const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

// These are published as ES modules or with JSX, so Babel must see them.
const needBabel = [
  '(jest-)?react-native',
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const shared = {
  rootDir,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  // As Metro does: worklets cannot be made from its CommonJS build.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  roots: ['test/screens'],
  transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/test/screens/babelOnce.cjs' },
  transformIgnorePatterns: [`node_modules/(?!${needBabel.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
};

/** The phone entry as one system runs it, on the real server with the demo yard. */
const onSystem = defaultPlatform => ({
  ...shared,
  displayName: defaultPlatform,
  haste: { defaultPlatform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['**/screens/phone/*.test.tsx'],
  setupFiles: [
    ...shared.setupFiles,
    '@testing-library/react-native/dont-cleanup-after-each',
    '<rootDir>/test/screens/phone/libraries.ts',
  ],
  globalSetup: '<rootDir>/test/screens/phone/globalSetup.cjs',
  globalTeardown: '<rootDir>/test/screens/phone/globalTeardown.cjs',
});

module.exports = {
  projects: [
    { ...shared, displayName: 'flows', testMatch: ['**/screens/*.test.tsx'] },
    onSystem('ios'),
    onSystem('android'),
  ],
  maxWorkers: 2,
  testTimeout: 180_000,
};
