import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useColors, useIsLargeText, type ColorName } from '../../theme';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWrappingStyle } from './wrappingStyles';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Decorative: it is omitted with large text. */
  leading?: ReactNode;
  /** Wraps under the title when the row is narrow. With `onPress`, it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  /** Replaces the chevron. Unlike `trailing`, it never wraps. */
  endIcon?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  onLongPress,
  hasChevron = onPress !== undefined,
  endIcon,
}: ListRowProps): ReactElement {
  const labelsStyle = useWrappingStyle(120);
  const colors = useColors();
  const rowStyle = [styles.row, useIsLargeText() && hasChevron && styles.wideRow];
  const content = (
    <>
      <Decoration>{leading}</Decoration>
      <View style={styles.body}>
        <View style={labelsStyle}>
          <Text variant="subtitle" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {endIcon ?? (hasChevron && <Icon source={ChevronRight} color={colors.controlBorder} />)}
    </>
  );
  return onPress ? (
    <Touchable role="button" onPress={onPress} onLongPress={onLongPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingVertical: SPACING.xs + 2,
  },
  // Moves the chevron into the card's padding, so that the longest topic name fits a line.
  wideRow: { gap: 0, marginEnd: -SPACING.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    rowGap: SPACING.xxs,
  },
});
