import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';

import { AccountTile, type AccountTileStatus } from '../../components/account/AccountTile';
import { FooterHint } from '../../components/account/FooterHint';
import { Button, ErrorNotice, Row, Screen, Text } from '../../components/ui';
import { useChildAccounts } from '../../hooks/account/useChildAccounts';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount, useAdultAccount, useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import { goBackOrHome } from '../../navigation/goBackOrHome';
import type { RouteProps } from '../../navigation/routes';
import { AdultPasswordSheet } from './family/AdultPasswordSheet';

export function SwitchAccountScreen({ navigation }: RouteProps<'SwitchAccount'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const activeAccount = useAccount();
  const adult = useAdultAccount();
  const isOnline = useIsOnline();
  const openChild = useAction(session.openChild);
  const [selectedChildId, setSelectedChildId] = useState<string | null>(null);
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  const signedInChildren = session.accounts.filter(({ kind }) => kind === 'child');
  const { children } = useChildAccounts();

  function getStatus(userId: string): AccountTileStatus | null {
    if (userId === activeAccount.userId)
      return { icon: Check, label: t('account.switcher.active') };
    if (userId === adult.userId) return { icon: Lock, label: t('account.switcher.needsPassword') };
    if (openChild.isPending && userId === selectedChildId) {
      return { icon: Hourglass, label: t('account.switcher.opening') };
    }
    if (isOnline || signedInChildren.some((child) => child.userId === userId)) return null;
    return { icon: WifiOff, label: t('account.switcher.needsConnection') };
  }

  function selectAccount(userId: string): void {
    if (openChild.isPending) return;
    if (userId === activeAccount.userId) {
      goBackOrHome(navigation);
    } else if (userId === adult.userId) {
      setIsPasswordSheetOpen(true);
    } else {
      setSelectedChildId(userId);
      void openChild.run(userId);
    }
  }

  return (
    <Screen
      leading="close"
      title={t('account.family.title')}
      hero={
        <Text role="heading" aria-level={2} variant="display" color="onHero" align="center">
          {t('account.switcher.title')}
        </Text>
      }
      footer={
        <>
          <ErrorNotice error={openChild.error} />
          {activeAccount.kind === 'adult' && (
            <>
              <FooterHint message={t('account.switcher.lockHint')} />
              <Button
                variant="secondary"
                label={t('account.switcher.manage')}
                onPress={() => navigation.navigate('Family')}
              />
            </>
          )}
        </>
      }
    >
      <Row wrap gap="sm" align="stretch">
        {[...children, adult].map(({ userId, name }) => (
          <AccountTile
            key={userId}
            name={name}
            status={getStatus(userId)}
            isActive={userId === activeAccount.userId}
            onPress={() => selectAccount(userId)}
          />
        ))}
      </Row>
      {isPasswordSheetOpen && <AdultPasswordSheet onClose={() => setIsPasswordSheetOpen(false)} />}
    </Screen>
  );
}
