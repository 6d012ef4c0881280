import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  type ScrollView,
  type Text as NativeText,
} from 'react-native';

import type { QuestionPrompt, QuestionResponse } from '../../../domain/questions/question';
import { isAnswered } from '../../../domain/questions/questionTypes';
import { joinDetails } from '../../i18n/format';
import { SPACING } from '../../theme';
import { QuotedAyah } from '../quran/QuotedAyah';
import {
  Button,
  Card,
  ConfirmDialog,
  DoubleTapGuard,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '../ui';
import { focusHeading } from '../ui/keyboardFocus';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';
import { useIsShortWindow } from '../ui/useIsShortWindow';
import { ResponseInput } from './ResponseInput';

/** Characters. A longer prompt is set smaller, so that its options stay near the top. */
const LONG_PROMPT_LENGTH = 80;

export interface QuizPlayerProps {
  /** The quiz's title, or its kind, such as "Self-quiz". */
  quizLabel: string;
  /** Whose work this is. Omitted for a guest. */
  learnerName?: string;
  /** At least one. */
  questions: readonly (QuestionPrompt & { id: string })[];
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
  const isNarrow = useIsNarrowWindow();
  const isCompact = useIsShortWindow();
  const scrollRef = useRef<ScrollView>(null);
  const promptRef = useRef<NativeText>(null);
  useEffect(() => focusHeading(promptRef.current), [questionIndex]);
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
  const regularPromptVariant = question.prompt.length > LONG_PROMPT_LENGTH ? 'heading' : 'title';
  const regularAyahSize = isNarrow ? 'medium' : 'large';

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
      gap={isCompact ? 'xs' : 'md'}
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
      <Text
        ref={promptRef}
        autoDirection
        role="heading"
        variant={isCompact ? 'subtitle' : regularPromptVariant}
      >
        {question.prompt}
      </Text>
      {question.ayah && (
        <Card style={isCompact && styles.compactCard}>
          <QuotedAyah quote={question.ayah} size={isCompact ? 'small' : regularAyahSize} />
        </Card>
      )}
      <ResponseInput
        question={question}
        response={responses[question.id]}
        onChange={(response) => onResponseChange(question.id, response)}
        onSubmitEditing={advanceQuiz}
        isCompact={isCompact}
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

const styles = StyleSheet.create({ compactCard: { padding: SPACING.xs } });
