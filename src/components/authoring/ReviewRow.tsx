import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DraftQuestion } from '../../../domain/classroom/documents';
import { formatNumber } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { SPACING } from '../../theme';
import { Row, Text, Touchable } from '../ui';
import { ReviewStateBadge } from './ReviewStateBadge';

interface ReviewRowProps {
  question: DraftQuestion;
  number: number;
  onPress: () => void;
}

/** A collapsed question in Draft Review. */
export function ReviewRow({ question, number, onPress }: ReviewRowProps): ReactElement {
  const { language } = useLocale();
  const isRejected = question.reviewState === 'rejected';
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      <Text variant="caption" color="textMuted">
        {formatNumber(number, language)}
      </Text>
      <Row fill wrap gap="xs">
        <Text
          autoDirection
          variant="label"
          weight="regular"
          color={isRejected ? 'textMuted' : 'text'}
          style={[styles.prompt, isRejected && styles.rejected]}
        >
          {question.prompt}
        </Text>
        <ReviewStateBadge state={question.reviewState} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
  },
  prompt: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  rejected: { textDecorationLine: 'line-through' },
});
