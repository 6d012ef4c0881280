import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { createLazyResource, useLazyResource } from '../../utils/lazyResource';
import { Text } from '../ui/core';
import { cardListStyles, type CardListProps } from './cardList';

const draggableListResource = createLazyResource(() => import('./DraggableCardList'));

/** A press is delivered shortly after the pointer is released. */
const PRESS_DELIVERY_MS = 150;

function usePointerActivity(): { isPointerActive: boolean; handlers: ViewProps } {
  const [isPointerActive, setIsPointerActive] = useState(false);
  const releaseTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function handleDown(): void {
    clearTimeout(releaseTimer.current);
    setIsPointerActive(true);
  }

  function handleUp(): void {
    clearTimeout(releaseTimer.current);
    releaseTimer.current = setTimeout(() => setIsPointerActive(false), PRESS_DELIVERY_MS);
  }

  // Phones send touch events only, and a mouse sends pointer events only.
  const handlers = {
    onTouchStart: handleDown,
    onTouchEnd: handleUp,
    onTouchCancel: handleUp,
    onPointerDown: handleDown,
    onPointerUp: handleUp,
    onPointerLeave: handleUp,
  };
  return { isPointerActive, handlers };
}

/**
 * Paints plain cards at once, and becomes draggable when its libraries have loaded. That remounts
 * the cards, so it waits for a press in progress to finish.
 */
export function ReorderableCardList({
  canLoadLibraries,
  ...listProps
}: CardListProps & { canLoadLibraries: boolean }): ReactElement {
  const { t } = useTranslation();
  const draggableList = useLazyResource(draggableListResource, false).value;
  const { isPointerActive, handlers } = usePointerActivity();
  useFocusEffect(
    useCallback(() => {
      if (canLoadLibraries) draggableListResource.load();
    }, [canLoadLibraries]),
  );

  if (!draggableList || isPointerActive) {
    return (
      <View {...handlers} style={cardListStyles.list}>
        {listProps.cardIds.map((cardId) => (
          <View key={cardId} style={cardListStyles.cell}>
            {listProps.renderCard(cardId)}
          </View>
        ))}
      </View>
    );
  }
  return (
    <View style={cardListStyles.list}>
      <draggableList.DraggableCardList {...listProps} />
      <Text variant="caption" color="textMuted" align="center">
        {t('home.order.dragHint')}
      </Text>
    </View>
  );
}
