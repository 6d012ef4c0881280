import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { usePulseStyle } from './usePulseStyle';

/** Skeleton cards shown while content loads. */
export function LoadingPlaceholder({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulseStyle = usePulseStyle(!useReducedMotion());

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="sm">
            <View style={styles.tile} />
            <Column fill gap="xs">
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: SPACING.sm },
  tile: { width: 44, height: 44, borderRadius: RADIUS.sm, backgroundColor: colors.surfaceMuted },
  line: {
    width: '70%',
    height: 12,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.surfaceMuted,
  },
  shortLine: { width: '40%' },
}));
