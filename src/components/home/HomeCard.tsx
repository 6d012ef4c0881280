import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Card, IconTile, ListRow, type IconSource } from '../ui/core';

export interface MovableCardProps {
  /** Starts dragging the card. */
  onLongPress?: () => void;
}

interface HomeCardProps extends MovableCardProps {
  icon: IconSource;
  title: string;
  subtitle: string;
  /** Replaces the chevron. It must not be a control. */
  trailing?: ReactNode;
  endIcon?: ReactNode;
  onPress: () => void;
}

/** A one-row card that is a button as a whole. */
export function HomeCard({ icon, onPress, onLongPress, ...rowProps }: HomeCardProps): ReactElement {
  return (
    <Card onPress={onPress} onLongPress={onLongPress} style={styles.card}>
      <ListRow {...rowProps} leading={<IconTile icon={icon} />} hasChevron={!rowProps.trailing} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xxs } });
