import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { memo, useMemo, type ReactElement } from 'react';

import { calculateScore } from '../../../../domain/classroom/scores';
import type { PracticeQuiz } from '../../../../domain/practice/practiceQuiz';
import {
  countCorrect,
  listMistakes,
  scoreAnswers,
  type ScoredAnswer,
} from '../../../../domain/practice/scoring';
import { HomeCard } from '../../../components/home/HomeCard';
import { PendingScreen } from '../../../components/practice/PendingScreen';
import { ResultFooter } from '../../../components/quiz/ResultFooter';
import type { ReviewedAnswer } from '../../../components/quiz/AnswerReview';
import { QuizResult } from '../../../components/quiz/QuizResult';
import { usePracticeLabels } from '../../../hooks/practice/usePracticeLabels';
import { useQuizQuestions } from '../../../hooks/practice/useQuizQuestions';
import { useStartPractice } from '../../../hooks/practice/useStartPractice';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';
import { NoQuizScreen } from './NoQuizScreen';

function toReviewedAnswer({ question, response, isCorrect }: ScoredAnswer): ReviewedAnswer {
  return { question, response, outcome: isCorrect ? 'correct' : 'incorrect' };
}

interface PracticeQuizResultProps {
  quiz: PracticeQuiz;
  streakDays: number;
}

export const PracticeQuizResult = memo(function PracticeQuizResult({
  quiz,
  streakDays,
}: PracticeQuizResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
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
  return (
    <QuizResult
      quizLabel={quizLabel}
      learnerName={account?.name}
      score={calculateScore(countCorrect(answers), answers.length)}
      answers={answers.map(toReviewedAnswer)}
      streakDays={streakDays}
      footer={
        <ResultFooter
          action={{
            icon: RefreshCw,
            label: t(
              hasMistakes ? 'practice.result.practiseMistakes' : 'practice.result.practiseAgain',
            ),
            onPress: () => startQuiz(hasMistakes ? { kind: 'mistakes', mistakes } : quiz.request),
          }}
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
});
