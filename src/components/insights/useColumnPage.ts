import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { COLUMN_STYLE, MIN_TOUCH_SIZE, SPACING, useFontScale } from '../../theme';
import { calculateColumnLayout } from './columnLayout';

export interface ColumnPage {
  index: number;
  count: number;
  columnWidth: number;
  setIndex: (index: number) => void;
  /** Selects this page's part of a list that has one item for each column. */
  selectVisible: <Item>(items: readonly Item[]) => Item[];
}

interface ColumnPageOptions {
  minColumnWidth?: number;
  /** The space on each side between the screen's gutter and the grid. */
  inset?: number;
}

/** Pages a grid's columns, so that names stay in view and nothing scrolls horizontally. */
export function useColumnPage(
  headings: readonly string[],
  { minColumnWidth = MIN_TOUCH_SIZE, inset = 0 }: ColumnPageOptions = {},
): ColumnPage {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const [requestedIndex, setIndex] = useState(0);
  const gridWidth = Math.min(width, COLUMN_STYLE.maxWidth) - 2 * (SPACING.gutter + inset);
  const { columnsPerPage, columnWidth } = calculateColumnLayout({
    headings,
    gridWidth,
    minColumnWidth,
    fontScale,
  });
  const count = Math.max(1, Math.ceil(headings.length / columnsPerPage));
  const index = Math.min(requestedIndex, count - 1);
  // The last page overlaps the one before it, so that every page is full.
  const endIndex = Math.min((index + 1) * columnsPerPage, headings.length);
  return useMemo<ColumnPage>(
    () => ({
      index,
      count,
      columnWidth,
      setIndex,
      selectVisible: (items) => items.slice(endIndex - columnsPerPage, endIndex),
    }),
    [index, count, columnWidth, endIndex, columnsPerPage],
  );
}
