import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { COLUMN_STYLE, SPACING, type SpacingName } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { Progressive } from './Progressive';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

export interface ScreenProps extends ScreenFrameProps {
  /** The space between children. */
  gap?: SpacingName;
  /** Later children mount after the first frame. */
  initialChildCount?: number;
  scrollRef?: RefObject<ScrollView | null>;
  isScrollEnabled?: boolean;
  children?: ReactNode;
}

/** A scrolling screen whose children sit in one centered column. */
export function Screen({
  gap = 'sm',
  initialChildCount = 4,
  scrollRef,
  isScrollEnabled,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      {({ scrollProps, scrollingHeader, bottomPadding }) => (
        <FormScrollView
          {...scrollProps}
          scrollRef={scrollRef}
          scrollEnabled={isScrollEnabled}
          contentContainerStyle={styles.scrollContent}
        >
          {scrollingHeader}
          <View style={[styles.column, { gap: SPACING[gap], paddingBottom: bottomPadding }]}>
            <Progressive initialCount={initialChildCount}>{children}</Progressive>
          </View>
        </FormScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  column: {
    ...COLUMN_STYLE,
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
});
