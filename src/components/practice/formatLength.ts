import type { TFunction } from 'i18next';

import type { Language } from '../../../domain/language';
import { formatNumber } from '../../i18n/format';

/** A rule's permitted lengths, such as "Held for 4 or 5 counts". `counts` must not be empty. */
export function formatLength(counts: readonly number[], t: TFunction, language: Language): string {
  // Arabic writes two counts as a dual noun, without a numeral.
  if (counts.every((count) => count === 2)) return t('practice.lesson.twoCounts');
  const lengths = counts
    .map((count) => formatNumber(count, language))
    .join(t('practice.lesson.lengthSeparator'));
  return t('practice.lesson.length', { lengths });
}
