import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes the target larger than the platform control's. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.controlBorder,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: colors.primaryFillStart, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.capsule, backgroundColor: colors.onFill },
}));
