import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type Text, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { QuestionResponse } from '../../../domain/questions/question';
import { focusHeading } from '../ui/keyboardFocus';
import { QuestionView, type PlayedQuestion, type QuestionViewProps } from './QuestionView';
import { useQuizPosition } from './QuizPosition';

function QuestionPage({
  isVisible,
  ...viewProps
}: QuestionViewProps & { isVisible: boolean }): ReactElement {
  const promptRef = useRef<Text>(null);
  useEffect(() => {
    if (isVisible) focusHeading(promptRef.current);
  }, [isVisible]);
  return (
    <View style={[styles.page, !isVisible && styles.hidden]}>
      <QuestionView {...viewProps} promptRef={promptRef} />
    </View>
  );
}

export interface QuestionPagerProps extends Pick<QuestionViewProps, 'onResponseChange'> {
  /** At least one. */
  questions: readonly PlayedQuestion[];
  /** Keyed by question id. */
  responses: Readonly<Record<string, QuestionResponse>>;
  /** Shown above the question, such as a failed save. */
  renderNotice: (isFirstQuestion: boolean) => ReactNode;
}

/** Shows one question, and renders its neighbors hidden in the background, so that they open at once. */
export function QuestionPager({
  questions,
  responses,
  onResponseChange,
  renderNotice,
}: QuestionPagerProps): ReactElement {
  const { questionIndex, advanceQuiz } = useQuizPosition();
  const deferredIndex = useDeferredValue<number | null>(questionIndex, null);
  const handleResponseChange = useLatestCallback(onResponseChange);
  const handleSubmitEditing = useLatestCallback(advanceQuiz);

  function isMounted(index: number): boolean {
    const isPrerendered = deferredIndex !== null && Math.abs(index - deferredIndex) <= 1;
    return isPrerendered || index === questionIndex;
  }

  return (
    <>
      {renderNotice(questionIndex === 0)}
      <View>
        {questions.map(
          (question, index) =>
            isMounted(index) && (
              <QuestionPage
                key={question.id}
                isVisible={index === questionIndex}
                question={question}
                response={responses[question.id]}
                onResponseChange={handleResponseChange}
                onSubmitEditing={handleSubmitEditing}
              />
            ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A flex container would lay its content out again when its own height changes.
  page: Platform.select({ web: { display: 'block' } as object, default: {} }),
  hidden: Platform.select({
    // Unlike `display: none`, this lets the browser lay the text out ahead of time.
    web: { height: 0, overflowY: 'clip', visibility: 'hidden' } as ViewStyle,
    default: { display: 'none' },
  }),
});
