import { z } from 'zod/v3';
import { LANGUAGES, type Language } from '../../domain/language';
import { listDeviceLanguages } from './deviceLanguages';
import type { StoreDefinition } from './storage/store';

/** The language last chosen or used on this device. `null` follows the device's language. */
export const LANGUAGE_STORE: StoreDefinition<Language | null> = {
  name: 'language',
  scope: 'device',
  version: 1,
  schema: z.enum(LANGUAGES).nullable(),
  defaultValue: null,
};

/** The first of the device's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = listDeviceLanguages().flatMap((languageCode) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
