import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { createStarPath } from '../../assets/starPath';
import { useLocale } from '../../i18n/locale';
import { useColors } from '../../theme';

const PATTERN_SIZE = 280;
const PATTERN_CENTER = { x: 226, y: 88 };
const PATTERN_PATH = [44, 80, 148]
  .map((radius) => createStarPath(PATTERN_CENTER, radius))
  .concat([58, 106].map((radius) => createStarPath(PATTERN_CENTER, radius, Math.PI / 8)))
  .join('');

/** The hero's gradient, two halos and star pattern. It fills its parent. */
export const HeroBackdrop = memo(function HeroBackdrop(): ReactElement {
  const colors = useColors();
  const isMirrored = useLocale().direction === 'rtl';
  // Gradient ids are global to a web page, which holds every mounted screen.
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}fill`} x1="0" y1="0" x2="0.35" y2="1">
            <Stop offset="0" stopColor={colors.heroTop} />
            <Stop offset="1" stopColor={colors.heroBottom} />
          </LinearGradient>
          <RadialGradient id={`${id}halo`}>
            <Stop offset="0" stopColor={colors.heroHalo} stopOpacity={0.5} />
            <Stop offset="1" stopColor={colors.heroHalo} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}fill)`} />
        <Circle cx="92%" cy="10" r="190" fill={`url(#${id}halo)`} />
        <Circle cx="4%" cy="100%" r="150" fill={`url(#${id}halo)`} opacity={0.45} />
      </Svg>
      <Svg
        width="100%"
        height={PATTERN_SIZE}
        viewBox={`0 0 ${PATTERN_SIZE} ${PATTERN_SIZE}`}
        preserveAspectRatio="xMaxYMin meet"
        style={styles.pattern}
      >
        <Path d={PATTERN_PATH} fill="none" stroke={colors.onHero} strokeOpacity={0.07} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  pattern: { position: 'absolute' },
});
