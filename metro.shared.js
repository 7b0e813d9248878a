const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('expo/config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro config of both the production entry and the dev entry. */
function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('woff2');
  // Evaluates each module at its first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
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
