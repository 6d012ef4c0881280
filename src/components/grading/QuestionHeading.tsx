import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { KeyedQuestion } from '../../../domain/classroom/grading';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { QuotedAyah } from '../quran/QuotedAyah';
import { Button, Column, Row, Text, type ButtonProps } from '../ui';

interface QuestionHeadingProps {
  question: KeyedQuestion;
  questionCount: number;
  action?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
}

/** A question's position, type, prompt and ayah. */
export function QuestionHeading({
  question,
  questionCount,
  action,
}: QuestionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const position = t('quiz.questionPosition', { number: question.order + 1, total: questionCount });
  return (
    <Column gap="xxs">
      <Row gap="xs">
        <Text variant="caption" color="textMuted" style={styles.position}>
          {joinDetails(position, t(`quiz.types.${question.type}`))}
        </Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </Row>
      <Text autoDirection variant="subtitle">
        {question.prompt}
      </Text>
      {question.ayah && (
        <QuotedAyah quote={question.ayah} topicId={question.topicId} size="small" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1 },
  // The touch target extends past the row, so that it does not make the caption taller.
  action: { marginVertical: -SPACING.sm, maxWidth: '50%' },
});
