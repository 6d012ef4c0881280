import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { listDuePractice, type NextPractice } from '../../../../domain/practice/nextPractice';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';
import { usePracticeLabels } from '../../../hooks/practice/usePracticeLabels';
import { useReviews } from '../../../hooks/practice/useReviews';
import { useUnfinishedQuiz } from '../../../hooks/practice/useUnfinishedQuiz';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n/useTranslation';
import { StartPracticeCard } from './StartPracticeCard';

/** An unfinished review quiz replaces the due mistakes, which stay due until it is submitted. */
function useReviewSteps(): NextPractice[] {
  const duePractice = listDuePractice(useReviews(), useToday());
  const quiz = useUnfinishedQuiz();
  if (quiz?.request.kind !== 'review') return duePractice;
  const laterSteps = duePractice.filter(({ kind }) => kind !== 'dueMistakes');
  return [{ kind: 'unfinishedQuiz', quiz }, ...laterSteps];
}

/** One card that lists the remaining steps of the review and opens the first. */
export function TodaysReview(): ReactElement {
  const { t } = useTranslation();
  const { formatPractice, formatQuizPosition } = usePracticeLabels();
  const steps = useReviewSteps();
  const [firstStep] = steps;

  function formatStep(step: NextPractice): string {
    return step.kind === 'unfinishedQuiz' ? formatQuizPosition(step.quiz) : formatPractice(step);
  }

  if (!firstStep) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon={CalendarCheck} />}
          title={t('practice.review.nothingDue')}
          subtitle={t('practice.review.nothingDueHint')}
        />
      </RowGroup>
    );
  }
  return (
    <StartPracticeCard
      icon={Repeat}
      title={t('practice.quizKinds.review')}
      subtitle={steps.map(formatStep).join('\n')}
      practice={firstStep}
    />
  );
}
