import type { ReactElement } from 'react';

import { formatList } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { Notice } from '../ui';

export function UncertainWordsNotice({ words }: { words: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useLocale();
  if (words.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('authoring.review.uncertainWords', { words: formatList(words, language) })}
    />
  );
}
