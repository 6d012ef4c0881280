import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Icon, Touchable } from '../../../components/ui/core';
import { useHasChildren } from '../../../hooks/account/useHasChildren';
import { useAccount } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../../theme';

/** The avatar in Home's hero. It opens the account switcher in a family, and otherwise Profile. */
export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const styles = useStyles();
  const { name } = useAccount();
  const hasChildren = useHasChildren();
  return (
    <Touchable
      role="button"
      aria-label={t(hasChildren ? 'home.switchAccount' : 'common.tabs.Profile')}
      onPress={() =>
        hasChildren
          ? navigation.navigate('SwitchAccount')
          : navigation.navigate('Tabs', { screen: 'Profile' })
      }
    >
      <Avatar isOnHero name={name} size={MIN_TOUCH_SIZE} />
      {hasChildren && (
        <View style={styles.switchBadge}>
          <Icon source={ArrowLeftRight} color={colors.onGold} size={10} strokeWidth={3} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  switchBadge: {
    position: 'absolute',
    bottom: -2,
    end: -2,
    padding: SPACING.xxs,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.gold,
  },
}));
