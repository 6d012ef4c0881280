import { z } from 'zod/v3';
import { LANGUAGES, type Language } from '../../../domain/language';
import type { StoreDefinition } from '../storage/store';

/** A guest's explicit choice. Unlike the device's language, it replaces the profile's at sign-in. */
export const GUEST_LANGUAGE_STORE: StoreDefinition<Language | null> = {
  name: 'chosenLanguage',
  scope: 'cache',
  version: 1,
  schema: z.enum(LANGUAGES).nullable(),
  defaultValue: null,
};
