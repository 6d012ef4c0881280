import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import type { KeyedQuestion } from '../../../domain/classroom/grading';
import type { QuestionResponse } from '../../../domain/questions/question';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, SPACING, useColors, useIsLargeText, type ColorName } from '../../theme';
import { formatAnswer } from '../quiz/formatAnswer';
import { Column, Icon, Row, Text } from '../ui';

export interface ResponseBesideKeyProps {
  question: KeyedQuestion;
  /** The caption above `responses`. */
  responseLabel: string;
  /** One response, or the spellings of one answer. */
  responses: readonly QuestionResponse[];
  responseColor?: ColorName;
}

export function AnswerKey({ question }: { question: KeyedQuestion }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  const styles = useStyles();
  // Each key of a short answer is an alternative, while the keys of a choice form one answer.
  const answers = question.type === 'short' ? question.answerKeys : [question.answerKeys];
  return (
    <Column gap="xxs">
      <Row gap="xxs">
        <Icon source={KeyRound} color={colors.textMuted} size={13} />
        <Text variant="caption" color="textMuted" style={styles.keyLabel}>
          {t('grading.key')}
        </Text>
      </Row>
      {answers.map((answer, index) => (
        <Text key={index} color="primary">
          {formatAnswer(question.type, answer, t, language)}
        </Text>
      ))}
    </Column>
  );
}

export function ResponseBesideKey({
  question,
  responseLabel,
  responses,
  responseColor,
}: ResponseBesideKeyProps): ReactElement {
  const isStacked = useIsLargeText();
  const { t } = useTranslation();
  const { language } = useLocale();
  const styles = useStyles();
  return (
    <Column gap="sm" style={!isStacked && styles.sideBySide}>
      <Column gap="xxs" style={!isStacked && styles.responses}>
        <Text variant="caption" color="textMuted">
          {responseLabel}
        </Text>
        {responses.map((response, index) => (
          <Text key={index} variant="subtitle" color={responseColor}>
            {formatAnswer(question.type, response, t, language)}
          </Text>
        ))}
      </Column>
      <Column style={!isStacked && styles.key}>
        <AnswerKey question={question} />
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  sideBySide: { flexDirection: 'row' },
  responses: { flex: 5 },
  key: { flex: 4, paddingStart: SPACING.sm, borderStartWidth: 1, borderColor: colors.border },
  keyLabel: { flexShrink: 1 },
}));
