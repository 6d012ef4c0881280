import type { ReactElement } from 'react';

import { QueryContent, Screen, type QueryState } from '../ui';

interface PendingScreenProps {
  title: string;
  query: QueryState<unknown>;
}

/** A closable screen that shows the skeleton or the error of a query without data. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactElement {
  return (
    <Screen leading="close" title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
