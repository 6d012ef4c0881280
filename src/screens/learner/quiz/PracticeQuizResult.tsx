import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateScore } from '../../../../domain/classroom/scores';
import { toLocalDay } from '../../../../domain/practice/days';
import type { PracticeQuiz } from '../../../../domain/practice/practiceQuiz';
import {
  countCorrect,
  listMistakes,
  scoreAnswers,
  type ScoredAnswer,
} from '../../../../domain/practice/scoring';
import { getCurrentStreak } from '../../../../domain/practice/streak';
import { HomeCard } from '../../../components/home/HomeCard';
import { PendingScreen } from '../../../components/practice/PendingScreen';
import { ResultFooter } from '../../../components/practice/ResultFooter';
import type { ReviewedAnswer } from '../../../components/quiz/AnswerReview';
import { QuizResult } from '../../../components/quiz/QuizResult';
import { usePracticeLabels } from '../../../hooks/practice/usePracticeLabels';
import { useQuizQuestions } from '../../../hooks/practice/useQuizQuestions';
import { useStartPractice } from '../../../hooks/practice/useStartPractice';
import { useProfile } from '../../../hooks/useProfile';
import { useSession } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { NoQuizScreen } from './NoQuizScreen';

function toReviewedAnswer({ question, response, isCorrect }: ScoredAnswer): ReviewedAnswer {
  return { question, response, outcome: isCorrect ? 'correct' : 'incorrect' };
}

export function PracticeQuizResult({ quiz }: { quiz: PracticeQuiz }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const practiceDays = useProfile().data?.practiceDays ?? [];
  const today = useToday();
  const { startQuiz } = useStartPractice('replace');
  const quizLabel = usePracticeLabels().formatQuiz(quiz.request);
  const query = useQuizQuestions(quiz);
  const answers = useMemo(
    () => scoreAnswers(query.data ?? [], quiz.responses),
    [query.data, quiz.responses],
  );

  if (!query.data) return <PendingScreen title={quizLabel} query={query} />;
  if (answers.length === 0) return <NoQuizScreen reason={t('practice.result.missing')} />;

  const mistakes = listMistakes(answers);
  const hasMistakes = mistakes.length > 0;
  const isFromToday = quiz.submittedAt !== null && toLocalDay(quiz.submittedAt) === today;
  return (
    <QuizResult
      quizLabel={quizLabel}
      learnerName={account?.name}
      score={calculateScore(countCorrect(answers), answers.length)}
      answers={answers.map(toReviewedAnswer)}
      streakDays={isFromToday ? getCurrentStreak(practiceDays, today) : 0}
      footer={
        <ResultFooter
          repeatLabel={t(
            hasMistakes ? 'practice.result.practiseMistakes' : 'practice.result.practiseAgain',
          )}
          onRepeat={() => startQuiz(hasMistakes ? { kind: 'mistakes', mistakes } : quiz.request)}
        />
      }
    >
      {!account && (
        <HomeCard
          icon={UserRoundPlus}
          title={t('practice.result.guestTitle')}
          subtitle={t('practice.result.guestMessage')}
          onPress={() => navigation.navigate('SignUp')}
        />
      )}
    </QuizResult>
  );
}
