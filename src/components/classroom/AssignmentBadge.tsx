import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import type { AssignmentStatus } from '../../../domain/classroom/assignments';
import { useTranslation } from '../../i18n/useTranslation';
import type { Tone } from '../../theme';
import { Badge, type IconSource } from '../ui/core';

const APPEARANCE_BY_STATUS: Record<AssignmentStatus, { tone: Tone; icon: IconSource }> = {
  open: { tone: 'warning', icon: Pencil },
  retry: { tone: 'warning', icon: RefreshCw },
  waiting: { tone: 'warning', icon: Clock },
  refused: { tone: 'danger', icon: CircleAlert },
  submitted: { tone: 'success', icon: Check },
  graded: { tone: 'success', icon: Check },
  missed: { tone: 'neutral', icon: Lock },
};

export function AssignmentBadge({ status }: { status: AssignmentStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...APPEARANCE_BY_STATUS[status]} label={t(`classroom.statuses.${status}`)} />;
}
