import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, createStyles, RADIUS, SPACING } from '../../theme';
import { HeroBackdrop } from './HeroBackdrop';
import { Parallax, type ScrollPosition } from './scrollEffects';

interface HeroProps {
  /** How far the following content reaches up over the hero, in points. */
  overlap: number;
  scrollPosition: ScrollPosition;
  children: ReactNode;
}

export function Hero({ overlap, scrollPosition, children }: HeroProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const spacing = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: overlap > 0 ? overlap + SPACING.xxs : SPACING.gutter,
    marginBottom: -overlap,
  };
  return (
    <View style={spacing}>
      <Parallax position={scrollPosition} style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <HeroBackdrop />
      </Parallax>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    borderBottomStartRadius: RADIUS.xl,
    borderBottomEndRadius: RADIUS.xl,
    backgroundColor: colors.heroTop,
  },
  content: { ...COLUMN_STYLE, gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
