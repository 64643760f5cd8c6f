const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

/** Returns the Metro configuration that the project roots share: this directory, dev/ and the benchmark baselines. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A nested project root imports src/ and node_modules/ from here.
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('woff2');
  // Babel inlines these values, but Metro's cache key omits them, so a cached export would keep the previous ones.
  const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify([version, publicVariables.sort()]);
  return config;
};
