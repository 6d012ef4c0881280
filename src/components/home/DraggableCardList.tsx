import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { HomeCardId } from '../../../domain/practice/homeCards';
import { useDragState } from '../../hooks/useDragState';
import { cardListStyles, type CardListProps } from './cardList';
import { NESTED_LIST_PROPS, useTouchScrollLock } from './dragSupport';

/** Points. It exceeds a scroll view's touch slop, so a swipe without a long press scrolls. */
const ACTIVATION_DISTANCE = 20;
const DRAGGED_CARD_SCALE = 1.03;

/** Import it only dynamically: Reanimated and gesture handler form their own web chunk. */
export function DraggableCardList({
  cardIds,
  renderCard,
  onDragStart,
  onDragEnd,
}: CardListProps): ReactElement {
  const { isDragging, beginDrag, endDrag } = useDragState();
  useTouchScrollLock(isDragging);
  const touchTranslation = useRef<SharedValue<number>>(null);
  const renderItem = useCallback(
    ({ item, drag }: RenderItemParams<HomeCardId>) => {
      function startDrag(): void {
        // The list keeps the translation of an earlier swipe, which would offset this drag.
        touchTranslation.current?.set(0);
        drag();
      }
      return (
        <ScaleDecorator activeScale={DRAGGED_CARD_SCALE}>
          <View style={cardListStyles.cell}>{renderCard(item, startDrag)}</View>
        </ScaleDecorator>
      );
    },
    [renderCard],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <DraggableFlatList
        {...NESTED_LIST_PROPS}
        data={cardIds}
        keyExtractor={(cardId) => cardId}
        renderItem={renderItem}
        activationDistance={ACTIVATION_DISTANCE}
        showsVerticalScrollIndicator={false}
        onAnimValInit={({ touchTranslate }) => {
          touchTranslation.current = touchTranslate;
        }}
        onDragBegin={() => {
          beginDrag();
          onDragStart();
        }}
        onDragEnd={({ data }) => {
          endDrag();
          onDragEnd(data);
        }}
      />
    </GestureHandlerRootView>
  );
}

// Without a style, the root view defaults to `flex: 1` instead of its content's height.
const styles = StyleSheet.create({ root: { flexGrow: 0 } });
