import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmDialog, Notice, type ButtonProps } from '../../../components/ui';
import { useHasChildren } from '../../../hooks/account/useHasChildren';
import { useHasWaitingWork } from '../../../hooks/account/useHasWaitingWork';
import { useAction } from '../../../hooks/useAction';
import { useAdultAccount, useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';

/**
 * A child may sign out without the adult's password: it exposes and loses nothing, and it is the
 * only way off a borrowed phone while offline. Switching accounts is offered first.
 */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useAdultAccount();
  const hasChildren = useHasChildren();
  const hasWaitingWork = useHasWaitingWork();
  const signOut = useAction(useSession().signOut);

  const switchAction: ButtonProps = {
    label: t('home.switchAccount'),
    onPress: () => {
      onClose();
      navigation.navigate('SwitchAccount');
    },
  };
  const signOutAction: ButtonProps = {
    label: t('account.signOut.action'),
    variant: hasChildren || hasWaitingWork ? 'danger' : 'primary',
    isBusy: signOut.isPending,
    onPress: () => signOut.run(),
  };

  return (
    <ConfirmDialog
      title={t(hasChildren ? 'account.signOut.familyTitle' : 'account.signOut.title')}
      message={
        hasChildren ? t('account.signOut.familyMessage', { name }) : t('account.signOut.message')
      }
      actions={hasChildren ? [switchAction, signOutAction] : [signOutAction]}
      error={signOut.error}
      onCancel={onClose}
    >
      {hasWaitingWork && <Notice tone="warning" message={t('account.signOut.waitingWork')} />}
    </ConfirmDialog>
  );
}
