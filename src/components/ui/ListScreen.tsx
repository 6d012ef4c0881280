import { AnimatedFlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, SPACING } from '../../theme';
import { SCROLL_REGION_PROPS } from './keyboardProps';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled, so they must not hold state of their own. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Lets rows of different shapes, such as headings, be recycled separately. */
  getItemType?: (item: Item) => string;
  onEndReached?: () => void;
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
  onEndReached,
  children,
  listFooter,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      {({ scrollProps, heroElement, bottomPadding }) => (
        <AnimatedFlashList
          {...scrollProps}
          {...SCROLL_REGION_PROPS}
          data={items}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          renderItem={({ item, index }) => (
            <View style={[styles.column, styles.item]}>{renderItem(item, index)}</View>
          )}
          onEndReached={onEndReached}
          keyboardShouldPersistTaps="handled"
          // A row inserted at the top must come into view, not scroll the others to stay put.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {heroElement}
              <View style={[styles.column, styles.header]}>{children}</View>
            </>
          }
          ListFooterComponent={
            <View style={[styles.column, { paddingBottom: bottomPadding }]}>{listFooter}</View>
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
