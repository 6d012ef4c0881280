import type { ReactElement } from 'react';

import { formatPercent } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { Text } from '../ui';

/** A score or an average at the end of a row. */
export function ScoreText({ score }: { score: number | null }): ReactElement {
  const { language } = useLocale();
  return (
    <Text variant="subtitle" color={score === null ? 'textMuted' : 'text'}>
      {formatPercent(score, language)}
    </Text>
  );
}
