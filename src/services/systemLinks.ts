import { Linking } from 'react-native';
import { logError } from './errors';

export const systemLinks = {
  openAppSettings(): void {
    Linking.openSettings().catch((error: unknown) =>
      logError('Failed to open the settings', error),
    );
  },
  openUrl(url: string): void {
    Linking.openURL(url).catch((error: unknown) => logError(`Failed to open ${url}`, error));
  },
};
