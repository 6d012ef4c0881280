import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { FallbackScreen, UNAVAILABLE_ERRORS } from '../../components/classroom/FallbackScreen';
import { EmptyMessage, QueryContent, Screen, type QueryState } from '../../components/ui';
import type { ScreenProps } from '../../components/ui/Screen';
import { useErrorMessage } from '../../i18n/useErrorMessage';

const REFUSAL_ERRORS: readonly unknown[] = ['not_teacher', 'quiz_not_published'];

interface TeacherFallbackProps extends ScreenProps {
  /** `detail` for a screen of a class, `player` for a screen of a quiz. */
  subject: 'detail' | 'player';
  query: QueryState<unknown>;
}

/** Replaces a teacher's screen while `query` has no data. */
export function TeacherFallback({
  subject,
  query,
  ...screenProps
}: TeacherFallbackProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  if (UNAVAILABLE_ERRORS.includes(query.error)) {
    return <FallbackScreen subject={subject} query={query} />;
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
