import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Notice } from '../ui';

interface ReadOnlyNoticeProps {
  isOnline: boolean;
  isArchived?: boolean;
}

/** Says why a class screen's actions are disabled, if they are. */
export function ReadOnlyNotice({ isOnline, isArchived }: ReadOnlyNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isOnline) return <Notice icon={Lock} message={t('classroom.readOnly')} />;
  if (isArchived) return <Notice icon={Archive} message={t('classroom.detail.archivedNotice')} />;
  return null;
}
