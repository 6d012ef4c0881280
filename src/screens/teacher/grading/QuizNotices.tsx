import type { ReactElement } from 'react';

import { ReadOnlyNotice } from '../../../components/classroom/ReadOnlyNotice';
import { ErrorNotice, Notice } from '../../../components/ui';
import type { QuizWork } from '../../../hooks/grading/useQuizWork';
import { useScoringMutation } from '../../../hooks/grading/useScoringMutation';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useTranslation } from '../../../i18n/useTranslation';

interface QuizNoticesProps {
  taughtQuiz: TaughtQuiz;
  quizWork: QuizWork;
}

/** Says that the class is archived, or offers Retry while rescoring is unfinished. */
export function QuizNotices({ taughtQuiz, quizWork }: QuizNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const correctKey = useScoringMutation('correctKey');
  const [firstQuestion] = quizWork.questions;

  if (taughtQuiz.isArchived) return <ReadOnlyNotice isOnline isArchived />;
  if (!quizWork.isRegrading || !firstQuestion) return null;
  return (
    <>
      <Notice
        tone="warning"
        message={t('grading.correction.unfinished')}
        action={{
          label: t('common.retry'),
          isBusy: correctKey.isPending,
          // A correction that changes no field only resumes the rescoring.
          onPress: () =>
            correctKey.run({ quizId: taughtQuiz.quiz.id, questionId: firstQuestion.id }),
        }}
      />
      <ErrorNotice error={correctKey.error} />
    </>
  );
}
