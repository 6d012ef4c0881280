import { useNavigation } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { COLLECTIONS } from '../../../domain/api/collections';
import type { PracticeQuiz } from '../../../domain/practice/practiceQuiz';
import { restoreQuiz } from '../../../domain/practice/scoring';
import type { QueryState } from '../../components/ui';
import { useQueryCache } from '../useQueryCache';
import { useServerQuery } from '../useServerQuery';
import { useAccountRuntime } from '../useServices';
import { useStoredValue } from '../useStoredValue';
import { SUBMITTED_QUIZ_STORE } from './practiceStores';
import type { SavedAttempt } from './useSelfAttempts';

function getAttemptKey(attemptId: string): QueryKey {
  return [COLLECTIONS.selfAttempts, 'byId', attemptId];
}

/** The quiz of an attempt, from this device or the server. `data` is `null` if there is none. */
export function useSubmittedQuiz(attemptId: string): QueryState<PracticeQuiz | null> {
  const isGuest = useAccountRuntime() === null;
  const storedQuiz = useStoredValue(SUBMITTED_QUIZ_STORE);
  const isOnServer = storedQuiz.data !== undefined && storedQuiz.data?.id !== attemptId;
  const query = useServerQuery<SavedAttempt | null>(
    isOnServer
      ? {
          key: getAttemptKey(attemptId),
          staleTimeMs: Infinity,
          fetch: (backend, connection) => backend.fetchSelfAttempt(connection, attemptId),
        }
      : null,
  );
  const quiz = useMemo(
    () => query.data && restoreQuiz(attemptId, query.data),
    [attemptId, query.data],
  );

  if (!isOnServer) return storedQuiz;
  const isMissing = isGuest || query.error === 'forbidden' || query.error === 'not_found';
  return { ...query, data: isMissing ? null : quiz };
}

/** Returns a function that opens a listed attempt's result without a request. */
export function useOpenAttempt(): (attempt: SavedAttempt) => void {
  const navigation = useNavigation();
  const queryCache = useQueryCache();
  return (attempt) => {
    queryCache.setValue(getAttemptKey(attempt.id), attempt);
    navigation.navigate('PracticeResult', { attemptId: attempt.id });
  };
}
