const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.cacheVersion = rootConfig.cacheVersion;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
config.transformer.minifierConfig = rootConfig.transformer.minifierConfig;
// The app's source is outside this Expo project's directory.
config.watchFolders = [rootConfig.projectRoot];

module.exports = config;
