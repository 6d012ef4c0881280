import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCORE_BANDS } from '../../../domain/insights/scoreBands';
import { useTranslation } from '../../i18n/useTranslation';
import { useColors } from '../../theme';
import { Row, Text } from '../ui';

/** Hidden from screen readers, which read each figure instead of its color. */
export function BandLegend(): ReactElement {
  const { t } = useTranslation();
  const { bands } = useColors();
  return (
    <Row aria-hidden wrap gap="xs" justify="space-between">
      {SCORE_BANDS.map((band) => (
        <Row key={band} gap="xxs">
          <View
            style={[
              styles.swatch,
              { backgroundColor: bands[band].background, borderColor: bands[band].border },
            ]}
          />
          <Text variant="caption" color="textMuted">
            {t(`insights.bands.${band}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 13, height: 13, borderRadius: 4, borderWidth: 1.5 },
});
