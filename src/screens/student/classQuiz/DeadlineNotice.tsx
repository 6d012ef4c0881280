import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { MINUTE_MS } from '../../../../domain/api/time';
import type { Assignment } from '../../../../domain/classroom/assignments';
import { Notice } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatDate } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

const WARNING_LEAD_TIME_MS = 15 * MINUTE_MS;

interface DeadlineNoticeProps {
  assignment: Assignment;
  isFirstQuestion: boolean;
}

/** Warns shortly before the quiz closes, and states a retry's deadline at its start. */
export function DeadlineNotice({
  assignment: { status, dueAt },
  isFirstQuestion,
}: DeadlineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useLocale();
  const now = useCurrentTime();
  if (dueAt === null) return null;
  if (dueAt - now <= WARNING_LEAD_TIME_MS) {
    const time = formatDate(dueAt, 'time', language);
    return (
      <Notice tone="warning" icon={Clock} message={t('classroom.player.closingSoon', { time })} />
    );
  }
  if (status !== 'retry' || !isFirstQuestion) return null;
  const date = formatDate(dueAt, 'dateTime', language);
  return <Notice icon={Clock} message={t('classroom.result.retryGranted', { date })} />;
}
