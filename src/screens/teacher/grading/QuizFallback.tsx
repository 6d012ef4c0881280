import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { FallbackScreen } from '../../../components/classroom/FallbackScreen';
import { EmptyMessage, QueryContent, Screen, type QueryState } from '../../../components/ui';
import type { ScreenProps } from '../../../components/ui/Screen';
import { useErrorMessage } from '../../../i18n/useErrorMessage';

const UNAVAILABLE_ERRORS: readonly unknown[] = ['forbidden', 'not_found', 'not_member'];
const REFUSAL_ERRORS: readonly unknown[] = ['not_teacher', 'quiz_not_published'];

/** Replaces a teacher's quiz screen while `query` has no data. */
export function QuizFallback({
  query,
  ...screenProps
}: ScreenProps & { query: QueryState<unknown> }): ReactElement {
  const getErrorMessage = useErrorMessage();
  if (UNAVAILABLE_ERRORS.includes(query.error)) {
    return <FallbackScreen subject="player" query={query} />;
  }
  return (
    <Screen {...screenProps}>
      {REFUSAL_ERRORS.includes(query.error) ? (
        <EmptyMessage icon={Lock} tone="neutral" title={getErrorMessage(query.error)} />
      ) : (
        <QueryContent query={query}>{() => null}</QueryContent>
      )}
    </Screen>
  );
}
