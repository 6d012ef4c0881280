import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { COLUMN_STYLE, SPACING, type SpacingName } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useProgressiveChildren } from './useProgressiveChildren';

const INITIAL_CHILD_COUNT = 4;

export interface ScreenProps extends ScreenFrameProps {
  /** The space between children. */
  gap?: SpacingName;
  scrollRef?: RefObject<ScrollView | null>;
  isScrollEnabled?: boolean;
  children?: ReactNode;
}

function ScreenContent({ children }: { children: ReactNode }): ReactNode {
  return useProgressiveChildren(children, INITIAL_CHILD_COUNT);
}

/** A scrolling screen whose children sit in one centered column. */
export function Screen({
  gap = 'sm',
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
            <ScreenContent>{children}</ScreenContent>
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
