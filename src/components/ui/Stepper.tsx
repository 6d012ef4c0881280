import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { MIN_TOUCH_SIZE } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant="subtitle" style={styles.label}>
        {label}
      </Text>
      <Row gap="xxs">
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="title" align="center" aria-live="polite" style={styles.value}>
          {formatNumber(value, language)}
        </Text>
        <IconButton
          icon={Plus}
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, value: { minWidth: MIN_TOUCH_SIZE } });
