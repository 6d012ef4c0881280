import { StackActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import { Button, ConfirmDialog } from '../../../components/ui';
import { useClassMutation } from '../../../hooks/classroom/useClassMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../i18n/useTranslation';

export function LeaveClassButton({ membership }: { membership: MembershipDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const leaveClass = useClassMutation('leaveClass');
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('classroom.leave.label');

  async function confirmLeaving(): Promise<void> {
    const result = await leaveClass.run({ classId: membership.classId });
    if (result.ok) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Classes' }));
  }

  return (
    <>
      <Button
        variant="danger"
        size="compact"
        icon={LogOut}
        label={label}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('classroom.leave.title', { className: membership.className })}
          message={t('classroom.leave.message')}
          error={leaveClass.error}
          actions={[
            {
              label,
              variant: 'destructive',
              isBusy: leaveClass.isPending,
              onPress: confirmLeaving,
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
