import { getLocales } from 'expo-localization';

/** Language codes, most preferred first. */
export function listDeviceLanguages(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
