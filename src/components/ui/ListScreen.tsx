import { AnimatedFlashList, FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, SPACING } from '../../theme';
import { SCROLL_REGION_PROPS } from './scrollRegionProps';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useHasPainted } from './useHasPainted';

// The list for `useScrollPosition`. The type of AnimatedFlashList omits the ref that it forwards.
const TrackedList = Platform.OS === 'web' ? FlashList : (AnimatedFlashList as typeof FlashList);

/** Points. It is FlashList's default on phones; on the web the default renders twice as far. */
const DRAW_DISTANCE = 250;

interface ListScreenProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled, so they must not hold state of their own. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Lets rows of different shapes, such as headings, be recycled separately. */
  getItemType?: (item: Item) => string;
  /** The row to scroll to the top, on load and whenever this key changes. */
  scrollTargetKey?: string;
  onEndReached?: () => void;
  /** Removes the space between rows, as in a grid. */
  isDense?: boolean;
  /** Content above the rows, such as a summary or the loading, empty or error state. */
  children?: ReactNode;
  /** Content under the rows. */
  listFooter?: ReactNode;
}

/** A screen whose rows are virtualized. */
export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  getItemType,
  scrollTargetKey,
  onEndReached,
  isDense = false,
  children,
  listFooter,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  // FlashList measures its first screenful in several blocking passes, which would delay the tap.
  const initialRowCount = frameProps.hero ? 0 : 1;
  // Not useDeferredValue: FlashList stores `data` while rendering, so after an interrupted render
  // it would call `renderItem` with indexes that the committed `data` lacks.
  const hasAllRows =
    useHasPainted() || items.length <= initialRowCount || scrollTargetKey !== undefined;
  // Not state, which would render every row again.
  const isLoaded = useRef(false);

  function scrollToTarget(): void {
    if (!isLoaded.current || scrollTargetKey === undefined) return;
    const index = items.findIndex((item) => getItemKey(item) === scrollTargetKey);
    void listRef.current?.scrollToIndex({ index, viewOffset: -SPACING.xl });
  }

  function handleLoad(): void {
    isLoaded.current = true;
    scrollToTarget();
  }

  const handleTargetChange = useEffectEvent(scrollToTarget);
  useEffect(() => handleTargetChange(), [scrollTargetKey]);

  return (
    <ScreenFrame {...frameProps}>
      {({ scrollProps, scrollingHeader, bottomPadding }) => (
        <TrackedList
          {...scrollProps}
          {...SCROLL_REGION_PROPS}
          ref={listRef}
          onLoad={handleLoad}
          data={hasAllRows ? items : items.slice(0, initialRowCount)}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          renderItem={({ item, index }) => (
            <View style={[styles.column, !isDense && styles.item]}>{renderItem(item, index)}</View>
          )}
          onEndReached={hasAllRows ? onEndReached : undefined}
          keyboardShouldPersistTaps="handled"
          // A row inserted at the top must come into view, not scroll the others to stay put.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {scrollingHeader}
              <View style={[styles.column, !isDense && styles.header]}>{children}</View>
            </>
          }
          ListFooterComponent={
            <View style={[styles.column, { paddingBottom: bottomPadding }]}>
              {hasAllRows && listFooter}
            </View>
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN_STYLE, gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xxs },
  item: { paddingVertical: SPACING.xxs + 1 },
});
