import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS, useColors, type Colors } from '../../theme';
import { Icon, Row, Touchable } from '../ui';

export interface MarkControlProps {
  mark: boolean | null;
  /** Tinted while `mark` is `null`. */
  suggestedMark: boolean | null;
  onMark: (mark: boolean) => void;
  disabled: boolean;
}

interface MarkColors {
  icon: string;
  backgroundColor: string;
  borderColor: string;
}

function getMarkColors(
  colors: Colors,
  value: boolean,
  { mark, suggestedMark }: MarkControlProps,
): MarkColors {
  if (mark === value) {
    const fill = value ? colors.primaryFill : colors.dangerFill;
    return { icon: colors.onFill, backgroundColor: fill, borderColor: fill };
  }
  if (mark === null && suggestedMark === value) {
    const { foreground, background } = colors.tones[value ? 'success' : 'danger'];
    return { icon: foreground, backgroundColor: background, borderColor: foreground };
  }
  return { icon: colors.textMuted, backgroundColor: colors.surface, borderColor: colors.track };
}

function MarkButton({ value, ...control }: MarkControlProps & { value: boolean }): ReactElement {
  const { t } = useTranslation();
  const { icon, ...surface } = getMarkColors(useColors(), value, control);
  return (
    <Touchable
      role="radio"
      aria-label={t(value ? 'quiz.outcomes.correct' : 'quiz.outcomes.incorrect')}
      aria-checked={control.mark === value}
      disabled={control.disabled}
      onPress={() => control.onMark(value)}
      style={[styles.button, surface]}
    >
      <Icon source={value ? Check : X} color={icon} strokeWidth={2.5} />
    </Touchable>
  );
}

/** `label` is the accessible name of the pair. */
export function MarkButtons({
  label,
  ...control
}: MarkControlProps & { label: string }): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs">
      <MarkButton value={false} {...control} />
      <MarkButton value {...control} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
  },
});
