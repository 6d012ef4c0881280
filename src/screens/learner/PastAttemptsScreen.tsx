import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { EmptyMessage, LoadingPlaceholder, QueryContent, RowGroup } from '../../components/ui';
import { ListScreen } from '../../components/ui/ListScreen';
import { useSelfAttempts } from '../../hooks/practice/useSelfAttempts';
import { useTranslation } from '../../i18n/useTranslation';
import { AttemptRow } from './practice/AttemptRow';

export function PastAttemptsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSelfAttempts();
  return (
    <ListScreen
      title={t('practice.history.title')}
      items={query.data ?? []}
      getItemKey={({ id }) => id}
      renderItem={(attempt) => (
        <RowGroup>
          <AttemptRow attempt={attempt} />
        </RowGroup>
      )}
      onEndReached={query.loadMore}
      onRefresh={query.refetch}
      listFooter={query.isLoadingMore && <LoadingPlaceholder rowCount={1} />}
    >
      <QueryContent query={query}>
        {(attempts) =>
          attempts.length === 0 && (
            <EmptyMessage
              icon={ListChecks}
              title={t('practice.history.empty')}
              message={t('practice.history.emptyHint')}
            />
          )
        }
      </QueryContent>
    </ListScreen>
  );
}
