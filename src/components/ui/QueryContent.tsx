import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';

import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { Card } from './Card';
import { EmptyMessage } from './EmptyMessage';
import { LoadingPlaceholder } from './LoadingPlaceholder';

export interface QueryState<Data> {
  data: Data | undefined;
  /** Set when there is no connection too. */
  error: unknown;
  refetch: () => unknown;
}

function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Card role="alert">
      <EmptyMessage
        icon={CircleAlert}
        tone="warning"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
      />
    </Card>
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached data included; otherwise its error with Retry, or a skeleton. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <LoadFailure error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingPlaceholder />;
}
