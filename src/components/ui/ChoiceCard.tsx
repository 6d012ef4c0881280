import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, RADIUS, SHADOW, SPACING, type ColorPair, type Tone } from '../../theme';
import { IconTile } from './Badge';
import type { IconSource } from './Icon';
import { SelectionMark, type SelectionProps } from './SelectionMark';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTileStyle } from './wrappingStyles';

interface ChoiceProps extends SelectionProps {
  onPress: () => void;
}

function ChoiceSurface({
  role,
  isSelected,
  onPress,
  style,
  children,
}: ChoiceProps & { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.surface, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

/** An option with its mark beside `children`, such as an answer. */
export function ChoiceCard({
  children,
  style,
  ...choice
}: ChoiceProps & { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  return (
    <ChoiceSurface {...choice} style={[useStyles().card, style]}>
      <SelectionMark role={choice.role} isSelected={choice.isSelected} />
      <Column fill>{children}</Column>
    </ChoiceSurface>
  );
}

interface ChoiceTileProps extends ChoiceProps {
  title: string;
  subtitle?: string;
  icon: IconSource;
  tone?: Tone | ColorPair;
}

/** An option in a grid. Put the tiles in a wrapping `Row` with `align="stretch"`. */
export function ChoiceTile({
  title,
  subtitle,
  icon,
  tone,
  ...choice
}: ChoiceTileProps): ReactElement {
  const tileStyle = useTileStyle();
  return (
    <ChoiceSurface {...choice} style={[useStyles().tile, tileStyle]}>
      <Row justify="space-between" align="flex-start">
        <IconTile icon={icon} tone={tone} size={36} />
        <SelectionMark role={choice.role} isSelected={choice.isSelected} />
      </Row>
      <Column>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textBody">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </ChoiceSurface>
  );
}

const useStyles = createStyles((colors) => ({
  surface: {
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.low,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 62,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
  },
  tile: { gap: SPACING.xs, padding: SPACING.sm },
}));
