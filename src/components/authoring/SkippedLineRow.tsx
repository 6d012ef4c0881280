import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { SkippedLine } from '../../../domain/questions/parsing/parseResult';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING, useColors } from '../../theme';
import { Column, Icon, Row, Text } from '../ui';

/** Characters. Enough to find the line in the source. */
const EXCERPT_LENGTH = 120;

export function SkippedLineRow({
  line,
  reason,
  text,
}: SkippedLine & { text: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const excerpt = text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <Icon source={TriangleAlert} color={colors.warning} size={18} />
      <Column fill gap="xxs">
        <Text variant="label" color="warning">
          {t('authoring.import.line', { line, reason: t(`authoring.import.reasons.${reason}`) })}
        </Text>
        <Text autoDirection variant="caption" color="textBody">
          {excerpt.trim()}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tones.warning.background,
  },
}));
