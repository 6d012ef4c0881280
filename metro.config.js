const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro inlines EXPO_PUBLIC_ values but omits them from its cache key, so a build would otherwise
// keep the previous build's Firebase settings.
config.cacheVersion = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();
// A module is evaluated when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// An escaped Arabic letter takes six bytes instead of two.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
