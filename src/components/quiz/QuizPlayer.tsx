import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';

import { isAnswered } from '../../../domain/questions/questionTypes';
import { joinDetails } from '../../i18n/format';
import { Screen } from '../ui';
import { QuestionPager, type QuestionPagerProps } from './QuestionPager';
import { QuizFooter, QuizHeader } from './QuizBars';
import { QuizPositionProvider } from './QuizPosition';
import { SubmitDialog, type SubmissionProps } from './SubmitDialog';

interface QuizPlayerProps extends QuestionPagerProps, SubmissionProps {
  /** The quiz's title, or its kind, such as "Self-quiz". */
  quizLabel: string;
  /** The question to resume at. */
  storedQuestionIndex?: number;
  onQuestionIndexChange?: (questionIndex: number) => void;
}

/** The screen for taking a sample, self or class quiz. The caller stores the responses. */
export function QuizPlayer({
  quizLabel,
  storedQuestionIndex = 0,
  onQuestionIndexChange,
  questions,
  responses,
  onResponseChange,
  renderNotice,
  ...submissionProps
}: QuizPlayerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleShow(questionIndex: number): void {
    if (isConfirming) setIsConfirming(false);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(questions[questionIndex]?.prompt ?? '');
  }

  return (
    <QuizPositionProvider
      storedIndex={storedQuestionIndex}
      questionCount={questions.length}
      onShow={handleShow}
      onStore={onQuestionIndexChange}
      onFinish={() => setIsConfirming(true)}
    >
      <Screen
        toolbar={<QuizHeader subtitle={joinDetails(quizLabel, submissionProps.learnerName)} />}
        footer={<QuizFooter />}
        scrollRef={scrollRef}
      >
        <QuestionPager
          questions={questions}
          responses={responses}
          onResponseChange={onResponseChange}
          renderNotice={renderNotice}
        />
        {isConfirming && (
          <SubmitDialog
            {...submissionProps}
            unansweredIndexes={questions.flatMap(({ id }, index) =>
              isAnswered(responses[id]) ? [] : [index],
            )}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </Screen>
    </QuizPositionProvider>
  );
}
