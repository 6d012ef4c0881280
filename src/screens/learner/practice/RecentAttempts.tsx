import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, QueryContent, RowGroup, Section } from '../../../components/ui';
import { useRecentSelfAttempts } from '../../../hooks/practice/useSelfAttempts';
import { useTranslation } from '../../../i18n/useTranslation';
import { AttemptRow } from './AttemptRow';

export function RecentAttempts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecentSelfAttempts();
  const seeAllAction = {
    label: t('practice.history.seeAll'),
    onPress: () => navigation.navigate('PastAttempts'),
  };
  return (
    <Section
      title={t('practice.history.title')}
      action={query.data?.length ? seeAllAction : undefined}
    >
      <QueryContent query={query}>
        {(attempts) => (
          <RowGroup>
            {attempts.length === 0 && (
              <ListRow
                title={t('practice.history.empty')}
                subtitle={t('practice.history.emptyHint')}
              />
            )}
            {attempts.map((attempt) => (
              <AttemptRow key={attempt.id} attempt={attempt} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
