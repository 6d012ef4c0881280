import { createContext, useContext } from 'react';

import { LANGUAGES, type Language, type Localized } from '../../domain/language';
import type { Direction } from '../../domain/text/direction';

export interface Locale {
  language: Language;
  direction: Direction;
}

export const LOCALES: Localized<Locale> = {
  en: { language: 'en', direction: 'ltr' },
  ar: { language: 'ar', direction: 'rtl' },
};

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Localized = { en: 'English', ar: 'العربية' };
export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export const LocaleContext = createContext(LOCALES.en);

export function useLocale(): Locale {
  return useContext(LocaleContext);
}
