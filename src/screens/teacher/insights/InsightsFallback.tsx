import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { FallbackScreen } from '../../../components/classroom/FallbackScreen';
import { EmptyMessage, QueryContent, Screen, type QueryState } from '../../../components/ui';
import { useErrorMessage } from '../../../i18n/useErrorMessage';

interface InsightsFallbackProps {
  title: string;
  query: QueryState<unknown>;
}

/** Replaces a teacher's class screen while `query` has no data. */
export function InsightsFallback({ title, query }: InsightsFallbackProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  if (query.error === 'not_member' || query.error === 'forbidden') {
    return <FallbackScreen subject="detail" query={query} />;
  }
  return (
    <Screen title={title}>
      {query.error === 'not_teacher' ? (
        <EmptyMessage icon={Lock} tone="neutral" title={getErrorMessage(query.error)} />
      ) : (
        <QueryContent query={query}>{() => null}</QueryContent>
      )}
    </Screen>
  );
}
