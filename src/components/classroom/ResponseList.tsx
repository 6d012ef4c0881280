import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PaperQuestion } from '../../../domain/classroom/documents';
import type { QuestionResponse } from '../../../domain/questions/question';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { formatAnswer } from '../quiz/formatAnswer';
import { Column, RowGroup, Text } from '../ui';

type ListedQuestion = Pick<PaperQuestion, 'id' | 'type' | 'prompt'>;

interface ResponseListProps {
  /** `undefined` if the paper is unavailable. The responses are then listed without prompts. */
  questions: readonly ListedQuestion[] | undefined;
  /** By question id. */
  responses: Record<string, QuestionResponse>;
}

export function ResponseList({ questions, responses }: ResponseListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const rows: readonly ListedQuestion[] =
    questions ?? Object.keys(responses).map((id) => ({ id, type: 'short', prompt: '' }));
  return (
    <RowGroup>
      {rows.map(({ id, type, prompt }) => (
        <Column key={id} gap="xxs" style={styles.row}>
          {prompt !== '' && (
            <Text autoDirection align="start" variant="label" weight="regular" color="textBody">
              {prompt}
            </Text>
          )}
          <Text variant="subtitle">{formatAnswer(type, responses[id], t, language)}</Text>
        </Column>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
