const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** The default of 6 MB is less than the cached results of a family's accounts can take. */
const ANDROID_STORAGE_SIZE_MB = 64;

function withAndroidStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

/** Opens `<webUrl>/join/<code>` in the app. scripts/web/appAssociation.ts is the site's side. */
function withJoinLinks(config, webUrl) {
  const { hostname } = new URL(webUrl);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/join/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** `config` is the content of app.json. */
module.exports = function createConfig({ config }) {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  return withAndroidStorageSize(webUrl ? withJoinLinks(config, webUrl) : config);
};
