import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScoreBand } from '../../../domain/insights/scoreBands';
import { formatList } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors, type Colors } from '../../theme';
import { Column, Text, Touchable } from '../ui';
import { cacheStyle } from '../ui/cacheStyle';

const CELL_MARGIN = 2;
/** Points. A larger name would break mid-word beside a column of scores. */
const MAX_NAME_FONT_SIZE = 21;

export type CellAppearance = ScoreBand | 'empty' | 'ungraded' | 'missing' | 'total' | 'lowTotal';

export interface GridCell {
  appearance: CellAppearance;
  value?: string;
  caption?: string;
  /** The column's name and the cell's content, for screen readers. */
  description: string;
}

type CellColors = Colors['bands'][ScoreBand];

function getCellColors(appearance: CellAppearance, colors: Colors): CellColors {
  const unfilled = { background: 'transparent', border: 'transparent' };
  switch (appearance) {
    case 'empty':
      return { ...unfilled, ...colors.tones.neutral };
    case 'missing':
      return { ...unfilled, ...colors.tones.danger };
    case 'ungraded':
      return { foreground: colors.text, background: colors.surface, border: colors.controlBorder };
    case 'total':
      return { ...unfilled, foreground: colors.text };
    case 'lowTotal':
      return { ...unfilled, foreground: colors.warning };
    default:
      return colors.bands[appearance];
  }
}

function Cell({ cell, columnWidth }: { cell: GridCell; columnWidth: number }): ReactElement {
  const { foreground, background, border } = getCellColors(cell.appearance, useColors());
  const textStyle = cacheStyle({ color: foreground });
  const width = columnWidth - 2 * CELL_MARGIN;
  return (
    <View
      style={[
        styles.cell,
        cacheStyle({ backgroundColor: background, borderColor: border }),
        { width },
      ]}
    >
      {cell.value ? (
        <Text variant="label" align="center" style={textStyle}>
          {cell.value}
        </Text>
      ) : null}
      {cell.caption ? (
        <Text variant="micro" align="center" style={textStyle}>
          {cell.caption}
        </Text>
      ) : null}
    </View>
  );
}

interface GridRowProps {
  name: string;
  /** Shown under `name`. `description` replaces `text` for screen readers. */
  detail?: { text: string; description: string };
  cells: readonly GridCell[];
  columnWidth: number;
  /** A row without it is the row of totals. */
  onPress?: () => void;
}

/** Phones have no table semantics, so a row is one element whose label names each column. */
export function GridRow({ name, detail, cells, columnWidth, onPress }: GridRowProps): ReactElement {
  const { language } = useLocale();
  const descriptions = [...(detail ? [detail] : []), ...cells].map(
    ({ description }) => description,
  );
  const label = `${name}: ${formatList(descriptions, language)}`;
  const content = (
    <>
      <Column fill style={styles.name}>
        <Text
          variant="caption"
          maxFontSize={MAX_NAME_FONT_SIZE}
          weight={onPress && !detail ? 'regular' : 'semibold'}
        >
          {name}
        </Text>
        {detail && (
          <Text variant="caption" maxFontSize={MAX_NAME_FONT_SIZE} color="textBody">
            {detail.text}
          </Text>
        )}
      </Column>
      {cells.map((cell, columnIndex) => (
        <Cell key={columnIndex} cell={cell} columnWidth={columnWidth} />
      ))}
    </>
  );
  return onPress ? (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { paddingEnd: SPACING.xxs / 2, paddingVertical: CELL_MARGIN },
  cell: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - 2 * CELL_MARGIN,
    margin: CELL_MARGIN,
    borderRadius: RADIUS.xs,
    borderWidth: 1.5,
  },
});
