import { StackActions, useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';

import { calculateScore } from '../../../../domain/classroom/scores';
import type { QuestionResponse } from '../../../../domain/questions/question';
import { isResponseCorrect } from '../../../../domain/questions/questionTypes';
import { FallbackScreen } from '../../../components/classroom/FallbackScreen';
import type { ReviewedAnswer } from '../../../components/quiz/AnswerReview';
import { QuizPlayer } from '../../../components/quiz/QuizPlayer';
import { QuizResult } from '../../../components/quiz/QuizResult';
import { Button, EmptyMessage, Notice, Screen, type ButtonProps } from '../../../components/ui';
import { useKeyedQuestions } from '../../../hooks/grading/useKeyedQuestions';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RouteProps } from '../../../navigation/routes';
import { DraftLoader, type DraftProps } from './DraftLoader';

interface QuizPreviewProps {
  title: string;
  questions: readonly ReviewedAnswer['question'][];
  finishAction: ButtonProps;
}

function QuizPreview({ title, questions, finishAction }: QuizPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [responses, setResponses] = useState<Record<string, QuestionResponse>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const quizLabel = joinDetails(t('authoring.preview.label'), title);

  if (questions.length === 0) {
    return (
      <Screen title={t('authoring.preview.title')}>
        <EmptyMessage
          icon={Eye}
          title={t('authoring.preview.empty')}
          message={t('authoring.preview.emptyHint')}
          action={finishAction}
        />
      </Screen>
    );
  }
  if (isSubmitted) {
    const answers = questions.map((question): ReviewedAnswer => {
      const response = responses[question.id];
      return {
        question,
        response,
        outcome: isResponseCorrect(question, response) ? 'correct' : 'incorrect',
      };
    });
    const correctCount = answers.filter(({ outcome }) => outcome === 'correct').length;
    return (
      <QuizResult
        quizLabel={quizLabel}
        score={calculateScore(correctCount, answers.length)}
        answers={answers}
        footer={<Button {...finishAction} />}
      />
    );
  }
  return (
    <QuizPlayer
      quizLabel={quizLabel}
      questions={questions}
      responses={responses}
      onResponseChange={(questionId, response) =>
        setResponses({ ...responses, [questionId]: response })
      }
      onSubmit={() => setIsSubmitted(true)}
      renderNotice={(isFirstQuestion) =>
        isFirstQuestion && <Notice icon={Eye} message={t('authoring.preview.hint')} />
      }
    />
  );
}

function DraftPreview({ draft: { quiz, questions } }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QuizPreview
      title={quiz.title}
      questions={questions.filter(({ reviewState }) => reviewState === 'approved')}
      finishAction={{
        label: t('authoring.preview.finish'),
        onPress: () => navigation.dispatch(StackActions.popTo('QuizBuilder', { quizId: quiz.id })),
      }}
    />
  );
}

function PublishedPreview({ draft: { quiz } }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useKeyedQuestions(quiz.id);
  if (!query.data) return <FallbackScreen subject="player" query={query} />;
  return (
    <QuizPreview
      title={quiz.title}
      questions={query.data.questions.filter(({ voided }) => !voided)}
      finishAction={{
        label: t('common.done'),
        onPress: () => navigation.dispatch(StackActions.popTo('Submissions', { quizId: quiz.id })),
      }}
    />
  );
}

export function QuizPreviewScreen({ route }: RouteProps<'QuizPreview'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftLoader
      quizId={route.params.quizId}
      title={t('authoring.preview.title')}
      editableView={DraftPreview}
      readOnlyView={DraftPreview}
      publishedView={PublishedPreview}
    />
  );
}
