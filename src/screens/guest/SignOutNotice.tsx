import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/core';
import { useLastCloseReason } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';

/** Says why the app returned to Welcome, unless the user signed out. */
export function SignOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const closeReason = useLastCloseReason();
  if (closeReason === 'deleted') return <Notice message={t('errors.account_deleted')} />;
  if (closeReason === 'revoked') return <Notice message={t('errors.session_ended')} />;
  return null;
}
