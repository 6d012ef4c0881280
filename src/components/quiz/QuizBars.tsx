// Only the leaves read the quiz's position, so that moving to another question renders nothing else.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Button, DoubleTapGuard, ProgressBar, Row } from '../ui';
import { HeaderRow, HeaderTitles } from '../ui/ScreenHeader';
import { useQuizPosition } from './QuizPosition';

function QuizTitles({ subtitle }: { subtitle: string }): ReactElement {
  const { t } = useTranslation();
  const { questionIndex, questionCount } = useQuizPosition();
  const title = t('quiz.questionPosition', { number: questionIndex + 1, total: questionCount });
  return <HeaderTitles title={title} subtitle={subtitle} />;
}

function QuizProgress({ label }: { label: string }): ReactElement {
  const { questionIndex, questionCount } = useQuizPosition();
  return <ProgressBar label={label} value={questionIndex + 1} total={questionCount} />;
}

export const QuizHeader = memo(function QuizHeader({
  subtitle,
}: {
  subtitle: string;
}): ReactElement {
  return (
    <>
      <HeaderRow leading="close">
        <QuizTitles subtitle={subtitle} />
      </HeaderRow>
      <QuizProgress label={subtitle} />
    </>
  );
});

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const { questionIndex, showQuestion } = useQuizPosition();
  return (
    <Button
      variant="secondary"
      icon={ArrowLeft}
      label={t('quiz.back')}
      disabled={questionIndex === 0}
      onPress={() => showQuestion(questionIndex - 1)}
    />
  );
}

function NextButton(): ReactElement {
  const { t } = useTranslation();
  const { questionIndex, questionCount, advanceQuiz } = useQuizPosition();
  const isLastQuestion = questionIndex === questionCount - 1;
  return (
    <Button
      grow
      label={t(isLastQuestion ? 'quiz.submit' : 'quiz.next')}
      endIcon={isLastQuestion ? Check : ArrowRight}
      onPress={advanceQuiz}
    />
  );
}

function QuestionTapGuard({ children }: { children: ReactNode }): ReactElement {
  const { questionIndex } = useQuizPosition();
  return <DoubleTapGuard stepKey={String(questionIndex)}>{children}</DoubleTapGuard>;
}

export const QuizFooter = memo(function QuizFooter(): ReactElement {
  return (
    <QuestionTapGuard>
      <Row wrap gap="sm">
        <BackButton />
        <NextButton />
      </Row>
    </QuestionTapGuard>
  );
});
