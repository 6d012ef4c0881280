import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { goBackOrHome } from '../../navigation/goBackOrHome';
import { MIN_TOUCH_SIZE } from '../../theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `none` gives a tab's large title at the start edge. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  actions?: readonly IconButtonProps[];
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions = [],
  isOnHero,
}: ScreenHeaderProps & { isOnHero: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useHardwareBack(onLeadingPress);
  const buttonVariant = isOnHero ? 'hero' : 'outline';
  const align = leading === 'none' ? 'start' : 'center';
  return (
    <Row gap="xs">
      {leading !== 'none' && (
        <IconButton
          variant={buttonVariant}
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(leading === 'back' ? 'common.goBack' : 'common.close')}
          onPress={onLeadingPress ?? (() => goBackOrHome(navigation))}
        />
      )}
      {align === 'center' && actions.length > 1 && <View style={styles.spacer} />}
      <Column style={styles.titles}>
        <Text
          role="heading"
          variant={leading === 'none' ? 'display' : 'subtitle'}
          color={isOnHero ? 'onHero' : 'text'}
          align={align}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={isOnHero ? 'onHeroAccent' : 'textMuted'} align={align}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap="xs" style={[styles.actions, leading !== 'none' && styles.balanced]}>
        {actions.map((action) => (
          <IconButton key={action.label} variant={buttonVariant} {...action} />
        ))}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  actions: { minHeight: MIN_TOUCH_SIZE },
  // Balances the leading button, so that the title is centered.
  balanced: { minWidth: MIN_TOUCH_SIZE },
  // Balances a second action, and shrinks to nothing before the title wraps.
  spacer: { width: MIN_TOUCH_SIZE, flexShrink: 100_000 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
