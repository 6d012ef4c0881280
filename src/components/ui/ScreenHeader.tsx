import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { goBackOrHome } from '../../navigation/goBackOrHome';
import { MIN_TOUCH_SIZE } from '../../theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

interface HeaderAppearance {
  /** `none` gives a tab's large title at the start edge. */
  leading?: 'back' | 'close' | 'none';
  isOnHero?: boolean;
}

interface HeaderTitlesProps extends HeaderAppearance {
  title: string;
  subtitle?: string;
}

export function HeaderTitles({
  title,
  subtitle,
  leading,
  isOnHero,
}: HeaderTitlesProps): ReactElement {
  const align = leading === 'none' ? 'start' : 'center';
  return (
    <>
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
    </>
  );
}

interface HeaderRowProps extends HeaderAppearance {
  /** Replaces going back. */
  onLeadingPress?: () => void;
  actions?: readonly IconButtonProps[];
}

/** Puts `children` between the leading button and the actions. */
export function HeaderRow({
  leading = 'back',
  onLeadingPress,
  actions = [],
  isOnHero,
  children,
}: HeaderRowProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useHardwareBack(onLeadingPress);
  const buttonVariant = isOnHero ? 'hero' : 'outline';
  const hasLeadingButton = leading !== 'none';
  return (
    <Row gap="xs">
      {hasLeadingButton && (
        <IconButton
          variant={buttonVariant}
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(leading === 'back' ? 'common.goBack' : 'common.close')}
          onPress={onLeadingPress ?? (() => goBackOrHome(navigation))}
        />
      )}
      {hasLeadingButton && actions.length > 1 && <View style={styles.spacer} />}
      <View style={styles.titles}>{children}</View>
      <Row gap="xs" style={[styles.actions, hasLeadingButton && styles.balanced]}>
        {actions.map((action) => (
          <IconButton key={action.label} variant={buttonVariant} {...action} />
        ))}
      </Row>
    </Row>
  );
}

export type ScreenHeaderProps = HeaderTitlesProps & HeaderRowProps;

export const ScreenHeader = memo(function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  return (
    <HeaderRow {...props}>
      <HeaderTitles {...props} />
    </HeaderRow>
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
