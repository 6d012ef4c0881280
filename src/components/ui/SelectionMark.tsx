import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, useColors } from '../../theme';
import { Icon } from './Icon';

export interface SelectionProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean | 'mixed';
}

/** The radio dot or check box inside a selectable control. */
export const SelectionMark = memo(function SelectionMark({
  role,
  isSelected,
}: SelectionProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  if (role === 'radio') {
    return <View style={[styles.mark, styles.radio, isSelected && styles.selectedRadio]} />;
  }
  return (
    <View style={[styles.mark, isSelected && styles.selectedCheckbox]}>
      {isSelected && (
        <Icon
          source={isSelected === 'mixed' ? Minus : Check}
          color={colors.surface}
          size={16}
          strokeWidth={3}
        />
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  radio: { borderRadius: RADIUS.capsule },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.surface },
  selectedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
