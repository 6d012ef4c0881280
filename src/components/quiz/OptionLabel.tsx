import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, useColors } from '../../theme';
import { QuranicText } from '../quran/QuranicText';
import { Row, Text } from '../ui';

/** One Arabic letter with optional harakat. Its dots are hard to tell apart at body size. */
const SINGLE_LETTER_PATTERN = /^[\u0621-\u064A][\u064B-\u0652]*\u0640?$/;

interface OptionLabelProps {
  label: string;
  /** Shown beside a transliterated `label`. */
  arabicTerm?: string;
  /** Whether `label` is a verbatim part of the question's ayah. */
  isQuranic: boolean;
  isSelected: boolean;
}

export function OptionLabel({
  label,
  arabicTerm,
  isQuranic,
  isSelected,
}: OptionLabelProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Row wrap justify="space-between" style={styles.row}>
      {isQuranic ? (
        <QuranicText size="small" color={colors[color]}>
          {label}
        </QuranicText>
      ) : (
        <Text
          autoDirection
          variant={SINGLE_LETTER_PATTERN.test(label) ? 'display' : 'subtitle'}
          weight="semibold"
          color={color}
          style={styles.text}
        >
          {label}
        </Text>
      )}
      {arabicTerm !== undefined && (
        <Text
          aria-hidden
          variant="heading"
          weight="regular"
          color={isSelected ? 'primary' : 'textBody'}
          style={styles.text}
        >
          {arabicTerm}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.xs }, text: { flexShrink: 1 } });
