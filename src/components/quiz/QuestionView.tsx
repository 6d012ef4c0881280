import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, type Text as NativeText } from 'react-native';

import type { QuestionPrompt, QuestionResponse } from '../../../domain/questions/question';
import { SPACING } from '../../theme';
import { QuotedAyah } from '../quran/QuotedAyah';
import { Card, Column, Text } from '../ui';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';
import { useIsShortWindow } from '../ui/useIsShortWindow';
import { ResponseInput } from './ResponseInput';

/** Characters. A longer prompt is set smaller, so that its options stay near the top. */
const LONG_PROMPT_LENGTH = 80;

export type PlayedQuestion = QuestionPrompt & { id: string };

export interface QuestionViewProps {
  question: PlayedQuestion;
  response: QuestionResponse | undefined;
  onResponseChange: (questionId: string, response: QuestionResponse) => void;
  /** Called for the keyboard's return key. */
  onSubmitEditing: () => void;
}

/** A question's prompt, ayah and input. */
export const QuestionView = memo(function QuestionView({
  question,
  response,
  onResponseChange,
  onSubmitEditing,
  promptRef,
}: QuestionViewProps & { promptRef: Ref<NativeText> }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const isCompact = useIsShortWindow();
  const regularPromptVariant = question.prompt.length > LONG_PROMPT_LENGTH ? 'heading' : 'title';
  const regularAyahSize = isNarrow ? 'medium' : 'large';
  return (
    <Column gap={isCompact ? 'xs' : 'md'}>
      <Text
        ref={promptRef}
        autoDirection
        role="heading"
        aria-level={2}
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
        response={response}
        onChange={(changedResponse) => onResponseChange(question.id, changedResponse)}
        onSubmitEditing={onSubmitEditing}
        isCompact={isCompact}
      />
    </Column>
  );
});

const styles = StyleSheet.create({ compactCard: { padding: SPACING.xs } });
