const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Data/ and the hoisted node_modules are outside this folder.
  watchFolders: [path.dirname(__dirname)],
  serializer: {
    // Expo replaces the global `fetch` with one that needs streams.
    getPolyfills: options => [
      ...defaults.serializer.getPolyfills(options),
      require.resolve('expo/virtual/streams.js'),
    ],
  },
});
