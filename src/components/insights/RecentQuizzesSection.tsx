import type { ReactElement } from 'react';

import type { QuizSummary } from '../../../domain/insights/gradebook';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { ScoreText } from '../classroom/ScoreText';
import { ListRow, RowGroup, Section } from '../ui';

const MAX_ROW_COUNT = 5;

interface RecentQuizzesSectionProps {
  /** Newest first. */
  summaries: readonly QuizSummary[];
  onOpenQuiz: (quizId: string) => void;
}

export function RecentQuizzesSection({
  summaries,
  onOpenQuiz,
}: RecentQuizzesSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('insights.recentQuizzes')}>
      <RowGroup>
        {summaries
          .slice(0, MAX_ROW_COUNT)
          .map(({ quiz, average, handedInCount, assignedCount, ungradedCount }) => (
            <ListRow
              key={quiz.id}
              title={quiz.title}
              subtitle={joinDetails(
                t('insights.handedIn', { handedInCount, expectedCount: assignedCount }),
                ungradedCount > 0 &&
                  t('classroom.toGradeCount', { submissionCount: ungradedCount }),
              )}
              trailing={<ScoreText score={average} />}
              onPress={() => onOpenQuiz(quiz.id)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
