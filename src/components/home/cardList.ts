import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HomeCardId } from '../../../domain/practice/homeCards';
import { SPACING } from '../../theme';

export interface CardListProps {
  cardIds: HomeCardId[];
  /** `startDrag` is absent until the list is draggable. */
  renderCard: (cardId: HomeCardId, startDrag?: () => void) => ReactElement;
  onDragStart: () => void;
  onDragEnd: (cardIds: HomeCardId[]) => void;
}

/** Shared by the plain and the draggable list, so that one replaces the other without a shift. */
export const cardListStyles = StyleSheet.create({
  // The list spans the screen's gutters, because a FlatList clips its cards' shadows.
  list: { marginHorizontal: -SPACING.gutter },
  cell: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm, userSelect: 'none' },
});
