const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The Metro config of a dev entry, which imports the app from the repository root. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();
  return config;
};
