import type { ReactElement } from 'react';

import type { PracticeQuiz } from '../../../../domain/practice/practiceQuiz';
import { PendingScreen } from '../../../components/practice/PendingScreen';
import { QuizPlayer } from '../../../components/quiz/QuizPlayer';
import { ErrorNotice, Notice } from '../../../components/ui';
import { usePracticeLabels } from '../../../hooks/practice/usePracticeLabels';
import { useQuizQuestions } from '../../../hooks/practice/useQuizQuestions';
import { useSubmitPracticeQuiz } from '../../../hooks/practice/useSubmitPracticeQuiz';
import { useSession } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import { NoQuizScreen } from './NoQuizScreen';

interface PracticeQuizPlayerProps {
  quiz: PracticeQuiz;
  onChange: (quiz: PracticeQuiz) => void;
  /** The failure to store the last change. */
  saveError: unknown;
  onSubmitted: () => void;
}

export function PracticeQuizPlayer({
  quiz: storedQuiz,
  onChange,
  saveError,
  onSubmitted,
}: PracticeQuizPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const { formatQuiz } = usePracticeLabels();
  const { language } = useLocale();
  const { translatedQuiz: quiz, ...query } = useQuizQuestions(storedQuiz, language);
  const questions = query.data ?? [];
  const submission = useSubmitPracticeQuiz(quiz, questions);
  const quizLabel = formatQuiz(quiz.request);

  async function submitQuiz(): Promise<void> {
    if ((await submission.run()).ok) onSubmitted();
  }

  if (!query.data) return <PendingScreen title={quizLabel} query={query} />;
  if (questions.length === 0) return <NoQuizScreen reason={t('practice.player.noQuestions')} />;

  const hasShortfall = 'count' in quiz.request && questions.length < quiz.request.count;
  return (
    <QuizPlayer
      key={quiz.id}
      quizLabel={quizLabel}
      learnerName={account?.name}
      questions={questions}
      storedQuestionIndex={quiz.questionIndex}
      onQuestionIndexChange={(index) => onChange({ ...quiz, questionIndex: index })}
      responses={quiz.responses}
      onResponseChange={(questionId, response) =>
        // The bank has no choose-all questions, so `response` is never a list.
        onChange({ ...quiz, responses: { ...quiz.responses, [questionId]: String(response) } })
      }
      onSubmit={submitQuiz}
      isSubmitting={submission.isPending}
      submitError={submission.error}
      renderNotice={(isFirstQuestion) => (
        <>
          <ErrorNotice error={saveError} />
          {hasShortfall && isFirstQuestion && (
            <Notice message={t('practice.setup.shortfall', { count: questions.length })} />
          )}
        </>
      )}
    />
  );
}
