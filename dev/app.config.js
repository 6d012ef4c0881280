const { expo } = require('../app.json');

// The dev entry runs only in a browser and in Expo Go, so it needs no native build settings.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  description: expo.description,
  version: expo.version,
  scheme: expo.scheme,
  platforms: expo.platforms,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { ...expo.web, favicon: `../${expo.web.favicon}` },
  // Expo Go reads this in place of the expo-localization plugin's setting.
  extra: { supportsRTL: true },
};
