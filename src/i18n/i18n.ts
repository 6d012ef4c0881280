import './pluralRules';

import { createInstance, type FormatterModule, type i18n } from 'i18next';

import type { Language, Localized } from '../../domain/language';
import { ar } from './ar';
import { en } from './en';
import { formatNumber } from './format';
import type { DEFERRED_CATALOGS } from './deferredCatalogs';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof DEFERRED_CATALOGS.en };
  }
}

/** Writes every interpolated number in the language's digits, so no message can omit it. */
function createNumberFormatter(language: Language): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value: string | number) =>
      typeof value === 'number' ? formatNumber(value, language) : value,
  };
}

function createI18n(language: Language, catalog: object): i18n {
  const instance = createInstance().use(createNumberFormatter(language));
  void instance.init({
    lng: language,
    resources: { [language]: { translation: catalog } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}

/** One instance for each language, so that a card or report can differ from the interface. */
export const I18N: Localized<i18n> = { en: createI18n('en', en), ar: createI18n('ar', ar) };
