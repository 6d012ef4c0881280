import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DraftQuestion } from '../../../domain/classroom/documents';
import { formatNumber } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { SPACING } from '../../theme';
import { Row, Text, Touchable, useWrappingStyle } from '../ui';
import { memoizeControl } from '../ui/memoizeControl';
import { ReviewStateBadge } from './ReviewStateBadge';

interface ReviewRowProps {
  question: DraftQuestion;
  /** `null` for a rejected question. */
  number: number | null;
  onPress: () => void;
}

/** A collapsed question in Draft Review. */
export const ReviewRow = memoizeControl(function ReviewRow({
  question,
  number,
  onPress,
}: ReviewRowProps): ReactElement {
  const promptStyle = useWrappingStyle(110);
  const { language } = useLocale();
  const isRejected = question.reviewState === 'rejected';
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.number}>
        {number === null ? '' : formatNumber(number, language)}
      </Text>
      <Row fill wrap gap="xs">
        <Text
          autoDirection
          variant="label"
          weight="regular"
          color={isRejected ? 'textMuted' : 'text'}
          style={[promptStyle, isRejected && styles.rejected]}
        >
          {question.prompt}
        </Text>
        <ReviewStateBadge state={question.reviewState} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs + 2,
  },
  number: { minWidth: SPACING.md },
  rejected: { textDecorationLine: 'line-through' },
});
