import type { i18n } from 'i18next';

import { I18N } from './i18n';
import { useLocale } from './locale';

/** The messages in the language of the nearest `LocaleView`. */
export function useTranslation(): Pick<i18n, 't'> {
  return I18N[useLocale().language];
}
