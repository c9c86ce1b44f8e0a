const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Data/ and the hoisted node_modules are outside this folder.
  watchFolders: [path.dirname(__dirname)],
});
