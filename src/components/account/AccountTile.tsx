import type { ReactElement } from 'react';

import { createStyles, SPACING, useColors } from '../../theme';
import { Avatar, Card, Column, Icon, Row, Text, useTileStyle, type IconSource } from '../ui';

export interface AccountTileStatus {
  icon: IconSource;
  label: string;
}

interface AccountTileProps {
  name: string;
  status: AccountTileStatus | null;
  isActive: boolean;
  onPress: () => void;
}

/** One person in the account switcher. Put the tiles in a wrapping `Row`. */
export function AccountTile({ name, status, isActive, onPress }: AccountTileProps): ReactElement {
  const tileStyle = useTileStyle();
  const colors = useColors();
  const styles = useStyles();
  const statusColor = isActive ? 'primary' : 'textMuted';
  return (
    <Card onPress={onPress} style={[styles.tile, tileStyle, isActive && styles.activeTile]}>
      <Column align="center">
        <Avatar name={name} size={64} />
      </Column>
      <Text variant="subtitle" align="center">
        {name}
      </Text>
      {status && (
        <Row gap="xxs" justify="center">
          <Icon source={status.icon} color={colors[statusColor]} size={14} />
          <Text variant="caption" color={statusColor} style={styles.statusLabel}>
            {status.label}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
  },
  activeTile: { borderColor: colors.primary },
  statusLabel: { flexShrink: 1 },
}));
