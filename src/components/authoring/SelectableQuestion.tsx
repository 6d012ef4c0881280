import type { ReactElement } from 'react';

import type { Difficulty, QuestionContent } from '../../../domain/questions/question';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme';
import { Card, Row, Text, Touchable } from '../ui';
import { SelectionMark } from '../ui/SelectionMark';
import { QuestionDetails } from './QuestionDetails';

interface SelectableQuestionProps {
  question: QuestionContent & { difficulty?: Difficulty };
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableQuestion({
  question,
  isSelected,
  onToggle,
}: SelectableQuestionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, difficulty } = question;
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <Row gap="xs">
          <SelectionMark role="checkbox" isSelected={isSelected} />
          <Text variant="caption" color="textMuted" style={styles.details}>
            {joinDetails(
              t(`quiz.types.${type}`),
              difficulty && t(`quiz.difficulties.${difficulty}`),
            )}
          </Text>
        </Row>
        <QuestionDetails question={question} />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderWidth: 1.5 },
  selected: { borderColor: colors.primary },
  details: { flex: 1 },
}));
