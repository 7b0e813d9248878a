const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('expo/config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro config of the production entry and of the entries in `dev/` and `bench/`. */
function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('woff2');
  // Web builds inline the settings, so a cached transform is valid for one set of settings only.
  config.cacheVersion = JSON.stringify(getConfig(projectRoot).exp.extra);
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
