import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Card, EmptyMessage } from '../ui';

export function NoGradesMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyMessage
        icon={ChartNoAxesColumn}
        title={t('insights.topics.emptyTitle')}
        message={t('insights.topics.emptyMessage')}
      />
    </Card>
  );
}
