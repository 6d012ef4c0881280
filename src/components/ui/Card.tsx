import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles, RADIUS, SHADOW, SPACING } from '../../theme';
import { Touchable } from './Touchable';
import { useProgressiveChildren } from './useProgressiveChildren';

const INITIAL_ROW_COUNT = 3;

interface CardProps extends ViewProps {
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({ onPress, onLongPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, style];
  return onPress ? (
    <Touchable
      {...props}
      role="button"
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

interface RowGroupProps {
  /** Later rows mount after the first frame. A list item needs them all, to be measured once. */
  initialRowCount?: number;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({
  initialRowCount = INITIAL_ROW_COUNT,
  children,
}: RowGroupProps): ReactElement {
  const rows = useProgressiveChildren(children, initialRowCount);
  return (
    <Card style={useStyles().rowGroup}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A card for use on the hero. */
export function HeroPanel({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().heroPanel, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md + 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.low,
  },
  rowGroup: { gap: 0, paddingVertical: SPACING.xxs },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  heroPanel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.heroBorder,
    backgroundColor: colors.heroPanel,
  },
}));
