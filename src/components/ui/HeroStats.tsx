import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorName } from '../../theme';
import { HeroPanel } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

interface HeroStat {
  label: string;
  value: string;
  color?: ColorName;
}

/** A row of headline figures for use on the hero. */
export function HeroStats({ stats }: { stats: readonly HeroStat[] }): ReactElement {
  return (
    <HeroPanel style={styles.panel}>
      {stats.map(({ label, value, color = 'onHero' }) => (
        <Column key={label} accessible style={styles.stat}>
          <Text variant="title" color={color} align="center">
            {value}
          </Text>
          <Text variant="caption" color="onHeroMuted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  stat: { flexGrow: 1, flexShrink: 1, minWidth: '25%' },
});
