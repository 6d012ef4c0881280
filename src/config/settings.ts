export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

export interface Settings {
  firebase: FirebaseSettings;
  /** Public address of the web build, without a trailing slash. Join links start with it. */
  webUrl: string;
}

export type SettingsResult = { settings: Settings } | { missingNames: string[] };

export function readSettings(): SettingsResult {
  // Expo inlines a variable only where it is spelled out as `process.env.NAME`.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL ?? '',
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => value.trim() === '')
    .map(([name]) => name);
  if (missingNames.length > 0) return { missingNames };

  return {
    settings: {
      firebase: {
        apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
        projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
      },
      webUrl: variables.EXPO_PUBLIC_WEB_URL.replace(/\/+$/, ''),
    },
  };
}
