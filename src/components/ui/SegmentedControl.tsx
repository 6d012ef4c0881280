import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, SHADOW, SPACING } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" align="center" color={isSelected ? 'primary' : 'textBody'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.md + 2,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, padding: SPACING.xxs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: RADIUS.capsule,
  },
  selected: { backgroundColor: colors.surface, boxShadow: SHADOW.low },
}));
