import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, type ScrollView } from 'react-native';

import type { QuestionResponse } from '../../../domain/questions/question';
import { isAnswered } from '../../../domain/questions/questionTypes';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { Button, ConfirmDialog, DoubleTapGuard, Notice, ProgressBar, Row, Screen } from '../ui';
import { QuestionPager } from './QuestionPager';
import type { PlayedQuestion } from './QuestionView';

export interface QuizPlayerProps {
  /** The quiz's title, or its kind, such as "Self-quiz". */
  quizLabel: string;
  /** Whose work this is. Omitted for a guest. */
  learnerName?: string;
  /** At least one. */
  questions: readonly PlayedQuestion[];
  questionIndex: number;
  onQuestionIndexChange: (questionIndex: number) => void;
  /** Keyed by question id. */
  responses: Readonly<Record<string, QuestionResponse>>;
  onResponseChange: (questionId: string, response: QuestionResponse) => void;
  /** Called after the confirmation step. */
  onSubmit: () => void;
  isSubmitting?: boolean;
  submitError?: unknown;
  /** Shown above the question, such as a failed save. */
  notice?: ReactNode;
}

/** The screen for taking a sample, self or class quiz. The caller stores the responses. */
export function QuizPlayer({
  quizLabel,
  learnerName,
  questions,
  questionIndex,
  onQuestionIndexChange,
  responses,
  onResponseChange,
  onSubmit,
  isSubmitting,
  submitError,
  notice,
}: QuizPlayerProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const question = questions[questionIndex];
  if (!question) {
    throw new RangeError(`questionIndex ${questionIndex} is outside 0 to ${questions.length - 1}`);
  }
  const isLastQuestion = questionIndex === questions.length - 1;
  const title = t('quiz.questionPosition', { number: questionIndex + 1, total: questions.length });
  const unansweredIndexes = questions.flatMap(({ id }, index) =>
    isAnswered(responses[id]) ? [] : [index],
  );
  const [firstUnansweredIndex] = unansweredIndexes;

  function showQuestion(index: number): void {
    setIsConfirming(false);
    onQuestionIndexChange(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(questions[index]?.prompt ?? '');
  }

  function advanceQuiz(): void {
    Keyboard.dismiss();
    if (isLastQuestion) setIsConfirming(true);
    else showQuestion(questionIndex + 1);
  }

  return (
    <Screen
      leading="close"
      title={title}
      subtitle={joinDetails(quizLabel, learnerName)}
      toolbar={<ProgressBar label={title} value={questionIndex + 1} total={questions.length} />}
      scrollRef={scrollRef}
      footer={
        <DoubleTapGuard stepKey={question.id}>
          <Row wrap gap="sm">
            <Button
              variant="secondary"
              icon={ArrowLeft}
              label={t('quiz.back')}
              disabled={questionIndex === 0}
              onPress={() => showQuestion(questionIndex - 1)}
            />
            <Button
              grow
              label={t(isLastQuestion ? 'quiz.submit' : 'quiz.next')}
              endIcon={isLastQuestion ? Check : ArrowRight}
              onPress={advanceQuiz}
            />
          </Row>
        </DoubleTapGuard>
      }
    >
      {notice}
      <QuestionPager
        questions={questions}
        questionIndex={questionIndex}
        responses={responses}
        onResponseChange={onResponseChange}
        onSubmitEditing={advanceQuiz}
      />
      {isConfirming && (
        <ConfirmDialog
          title={
            learnerName ? t('quiz.confirmTitleFor', { name: learnerName }) : t('quiz.confirmTitle')
          }
          message={t('quiz.confirmMessage')}
          error={submitError}
          actions={[{ label: t('quiz.confirmSubmit'), onPress: onSubmit, isBusy: isSubmitting }]}
          cancelLabel={t('quiz.keepChecking')}
          onCancel={() => setIsConfirming(false)}
        >
          {firstUnansweredIndex !== undefined && (
            <Notice
              tone="warning"
              message={t('quiz.unansweredCount', { count: unansweredIndexes.length })}
              action={{
                label: t('quiz.showUnanswered'),
                onPress: () => showQuestion(firstUnansweredIndex),
              }}
            />
          )}
        </ConfirmDialog>
      )}
    </Screen>
  );
}
