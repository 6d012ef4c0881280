import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { WorkStatus } from '../../../domain/classroom/documents';
import { useTranslation } from '../../i18n/useTranslation';
import type { Tone } from '../../theme';
import { Badge, type IconSource } from '../ui';

const APPEARANCE_BY_STATUS: Record<WorkStatus, { tone: Tone; icon: IconSource }> = {
  submitted: { tone: 'warning', icon: Clock },
  held: { tone: 'danger', icon: CirclePause },
  graded: { tone: 'success', icon: Check },
};

export function WorkStatusBadge({ status }: { status: WorkStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`grading.statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
