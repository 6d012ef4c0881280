import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS, useColors, type ColorName } from '../../theme';
import { Icon, type IconSource } from '../ui';

export type AnswerOutcome = 'correct' | 'incorrect' | 'voided';

const APPEARANCE_BY_OUTCOME: Record<AnswerOutcome, { icon: IconSource; fill: ColorName }> = {
  correct: { icon: Check, fill: 'primaryFill' },
  incorrect: { icon: X, fill: 'dangerFill' },
  voided: { icon: Minus, fill: 'controlBorder' },
};

export function OutcomeMark({ outcome }: { outcome: AnswerOutcome }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, fill } = APPEARANCE_BY_OUTCOME[outcome];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`quiz.outcomes.${outcome}`)}
      style={[styles.mark, { backgroundColor: colors[fill] }]}
    >
      <Icon source={icon} color={colors.onFill} size={15} strokeWidth={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
