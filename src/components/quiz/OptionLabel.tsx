import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOPICS } from '../../../content/topics';
import { useColors } from '../../theme';
import { QuranicText } from '../quran/QuranicText';
import { Row, Text } from '../ui';

interface OptionLabelProps {
  label: string;
  /** Whether `label` is a verbatim part of the question's ayah. */
  isQuranic: boolean;
  isSelected: boolean;
}

/** An option's text. A transliterated topic name also shows the Arabic term. */
export function OptionLabel({ label, isQuranic, isSelected }: OptionLabelProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'primary' : 'text';
  const arabicTerm = TOPICS.find((topic) => topic.nameEn === label)?.nameAr;
  return (
    <Row wrap justify="space-between" style={styles.row}>
      {isQuranic ? (
        <QuranicText size="small" color={colors[color]}>
          {label}
        </QuranicText>
      ) : (
        <Text autoDirection variant="subtitle" color={color} style={styles.text}>
          {label}
        </Text>
      )}
      {arabicTerm !== undefined && (
        <Text aria-hidden color={isSelected ? 'primary' : 'textBody'} style={styles.text}>
          {arabicTerm}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 8 }, text: { flexShrink: 1 } });
