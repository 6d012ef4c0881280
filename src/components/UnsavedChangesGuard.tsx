import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { ConfirmDialog } from './ui';

/** Asks for confirmation before the screen is removed while `hasChanges` is set. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('account.form.discardQuestion')}
      message={t('classroom.unsavedMessage')}
      actions={[
        {
          variant: 'destructive',
          label: t('account.form.discard'),
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      cancelLabel={t('account.form.keepEditing')}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
