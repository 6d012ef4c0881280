import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { Card } from './Card';
import { Pulse } from './Pulse';
import { Column, Row } from './Stack';

/** Skeleton cards shown while content loads. */
export function LoadingPlaceholder({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Pulse accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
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
    </Pulse>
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
