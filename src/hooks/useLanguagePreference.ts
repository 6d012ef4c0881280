import { useCallback } from 'react';
import type { Language } from '../../domain/language';
import { getDeviceLanguage, LANGUAGE_STORE } from '../services/languagePreference';
import { GUEST_LANGUAGE_STORE } from '../services/session/guestLanguage';
import type { ActionResult } from './actionResult';
import { useChangeProfile, useProfile } from './useProfile';
import { useAccountRuntime } from './useServices';
import { useStoredValue } from './useStoredValue';

export interface LanguagePreference {
  language: Language;
  /** `language` changes at once. The promise resolves when the choice is stored. */
  setLanguage: (language: Language) => Promise<ActionResult>;
}

/** The profile's language, else the one last used on this device, else the device's. */
export function useLanguagePreference(): LanguagePreference {
  const isSignedIn = useAccountRuntime() !== null;
  const profile = useProfile().data;
  const changeProfile = useChangeProfile();
  const { data: storedLanguage, update } = useStoredValue(LANGUAGE_STORE);
  const { update: updateGuestLanguage } = useStoredValue(GUEST_LANGUAGE_STORE);

  const setLanguage = useCallback(
    (language: Language) => {
      if (isSignedIn) return changeProfile({ language });
      void updateGuestLanguage(() => language);
      return update(() => language);
    },
    [isSignedIn, changeProfile, update, updateGuestLanguage],
  );

  return { language: profile?.language ?? storedLanguage ?? getDeviceLanguage(), setLanguage };
}
