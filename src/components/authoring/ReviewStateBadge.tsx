import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { ReviewState } from '../../../domain/questions/question';
import { useTranslation } from '../../i18n/useTranslation';
import type { Tone } from '../../theme';
import { Badge, type IconSource } from '../ui';

const APPEARANCE_BY_STATE: Record<ReviewState, { icon: IconSource; tone: Tone }> = {
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
};

export function ReviewStateBadge({ state }: { state: ReviewState }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...APPEARANCE_BY_STATE[state]} label={t(`authoring.reviewStates.${state}`)} />;
}
