import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { AccountIdentity } from '../../components/account/AccountIdentity';
import { SettingRow } from '../../components/account/SettingRow';
import { Progressive, QueryContent, RowGroup, Screen } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAccount } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import { AccountSection } from './profile/AccountSection';
import { RefusedWorkSection } from './profile/RefusedWorkSection';
import { SettingsSection } from './profile/SettingsSection';
import { SignOutDialog } from './profile/SignOutDialog';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, email, kind } = useAccount();
  const profileQuery = useProfile();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen
      leading="none"
      title={t('common.tabs.Profile')}
      initialChildCount={2}
      hero={<AccountIdentity name={name} detail={email ?? t('account.childAccount')} />}
      onRefresh={profileQuery.refetch}
    >
      <RefusedWorkSection />
      <QueryContent query={profileQuery}>
        {(profile) => (
          <Progressive initialCount={1}>
            <AccountSection profile={profile} />
            <SettingsSection profile={profile} />
          </Progressive>
        )}
      </QueryContent>
      <RowGroup>
        <SettingRow
          icon={Info}
          title={t('account.about.title')}
          subtitle={t('account.about.hint')}
          onPress={() => navigation.navigate('About')}
        />
        <SettingRow
          icon={LogOut}
          title={t('account.signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
        {kind === 'adult' && (
          <SettingRow
            isDestructive
            icon={Trash}
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
