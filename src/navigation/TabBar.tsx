import type { NavigationState } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable, type IconSource } from '../components/ui/core';
import { memoizeControl } from '../components/ui/memoizeControl';
import { MAX_BADGE_COUNT, useUnreadNotifications } from '../hooks/inbox/useUnreadNotifications';
import { formatNumber } from '../i18n/format';
import { useLocale } from '../i18n/locale';
import { useTranslation } from '../i18n/useTranslation';
import { COLUMN_STYLE, createStyles, RADIUS, SPACING, useColors } from '../theme';
import type { TabParams } from './routes';

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, IconSource> = {
  Home: House,
  Classes: UsersRound,
  Practice: BookOpen,
  Inbox: Bell,
  Profile: UserRound,
};

/** iOS has no trait for `tab`, so VoiceOver would read the control as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

const TabButton = memoizeControl(function TabButton({
  name,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  const styles = useStyles();
  const isDisc = name === 'Practice';
  const label = t(`common.tabs.${name}`);
  const flatIconColor = isSelected ? colors.text : colors.textMuted;
  const badgeText =
    formatNumber(Math.min(unreadCount, MAX_BADGE_COUNT), language) +
    (unreadCount > MAX_BADGE_COUNT ? '+' : '');
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={
        unreadCount > 0 ? t('common.tabWithUnread', { label, unreadCount: badgeText }) : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View style={isDisc && [styles.disc, isSelected && styles.selectedDisc]}>
        <Icon
          source={TAB_ICONS[name]}
          color={isDisc ? colors.onFill : flatIconColor}
          size={24}
          strokeWidth={isSelected ? 2.3 : 1.8}
        />
        {unreadCount > 0 && (
          <View aria-hidden style={styles.badge}>
            <Text variant="micro" color="onFill" allowFontScaling={false}>
              {badgeText}
            </Text>
          </View>
        )}
      </View>
      {isSelected && !isDisc && <View style={styles.dot} />}
    </Touchable>
  );
});

export interface TabBarProps {
  state: NavigationState;
  navigation: { navigate: (routeName: string) => void };
}

export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadNotifications().length;
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            unreadCount={route.name === 'Inbox' ? unreadCount : 0}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { ...COLUMN_STYLE, flexDirection: 'row', paddingHorizontal: SPACING.md },
  tab: { flex: 1, height: 62, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: SPACING.sm, borderRadius: RADIUS.capsule, backgroundColor: colors.tabDisc },
  selectedDisc: { backgroundColor: colors.primaryFillStart },
  dot: {
    position: 'absolute',
    bottom: 8,
    width: 5,
    height: 5,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.primary,
  },
  badge: {
    position: 'absolute',
    top: -9,
    end: -13,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.capsule,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.dangerFill,
  },
}));
