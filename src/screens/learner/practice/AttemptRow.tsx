import type { ReactElement } from 'react';

import { calculateScore } from '../../../../domain/classroom/scores';
import { MASTERED_PERCENT } from '../../../../domain/practice/mastery';
import { Badge, ListRow } from '../../../components/ui';
import { usePracticeLabels } from '../../../hooks/practice/usePracticeLabels';
import type { SavedAttempt } from '../../../hooks/practice/useSelfAttempts';
import { useOpenAttempt } from '../../../hooks/practice/useSubmittedQuiz';
import { formatDate, formatPercent, joinDetails } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

export function AttemptRow({ attempt }: { attempt: SavedAttempt }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { formatTopics } = usePracticeLabels();
  const openAttempt = useOpenAttempt();
  const { topicIds, correct, total, takenAt } = attempt;
  const score = calculateScore(correct, total);
  return (
    <ListRow
      title={formatTopics(topicIds)}
      subtitle={joinDetails(
        formatDate(takenAt, 'day', language),
        t('quiz.correctCount', { correctCount: correct, total }),
      )}
      trailing={
        <Badge
          tone={score >= MASTERED_PERCENT ? 'success' : 'neutral'}
          label={formatPercent(score, language)}
        />
      }
      onPress={() => openAttempt(attempt)}
    />
  );
}
