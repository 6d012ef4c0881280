import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatPercent } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { SPACING, useColors } from '../../theme';
import { Text } from '../ui';

const RING_SIZE = 108;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

/** A 0–100 score for use on the hero. */
export function ScoreRing({ score }: { score: number }): ReactElement {
  const colors = useColors();
  const { language } = useLocale();
  return (
    <View style={styles.ring}>
      <Svg
        aria-hidden
        viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}
        style={[StyleSheet.absoluteFill, styles.rotated]}
      >
        <Circle {...RING_PROPS} stroke={colors.heroControl} />
        {score > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={`${(CIRCUMFERENCE * score) / 100} ${CIRCUMFERENCE}`}
          />
        )}
      </Svg>
      <Text variant={score === 100 ? 'title' : 'display'} color="onHero">
        {formatPercent(score, language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    minWidth: RING_SIZE,
    minHeight: RING_SIZE,
    aspectRatio: 1,
    padding: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
