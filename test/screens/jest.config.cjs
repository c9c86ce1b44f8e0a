const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

// These are published as ES modules or with JSX, so Babel must see them.
const needBabel = [
  '(jest-)?react-native',
  '@gorhom',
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

module.exports = {
  rootDir,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  // As Metro does: worklets cannot be made from its CommonJS build.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  roots: ['test/screens'],
  testMatch: ['**/*.test.tsx'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(rootDir, 'App/babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${needBabel.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  maxWorkers: 2,
  testTimeout: 180_000,
};
