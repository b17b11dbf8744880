const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace root holds common/ and every library.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines this address, so a cached file could carry the previous one.
  cacheVersion: `server:${process.env.SANH_SERVER_URL}`,
});
