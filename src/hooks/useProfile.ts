import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { UserDocument } from '../../domain/account/documents';
import { createProfileEdit, type ProfileChanges } from '../../domain/account/profileEdit';
import {
  applyProfileOperations,
  PROFILE_OPERATION_KINDS,
} from '../services/outbox/applyProfileOperations';
import { PROFILE_QUERY } from '../services/queries/accountQueries';
import type { Fetched } from '../services/queries/fetched';
import type { ActionResult } from './actionResult';
import type { QueryResult } from './queryResult';
import { useOutboxActions, useUnsyncedOperations } from './useOutbox';
import { useServerQuery } from './useServerQuery';

/** The active account's profile, with its waiting changes and practice days applied. */
export function useProfile(): QueryResult<UserDocument> {
  const query = useServerQuery(PROFILE_QUERY);
  const operations = useUnsyncedOperations(PROFILE_OPERATION_KINDS, query.fetchedAt);
  const data = useMemo(
    () => applyProfileOperations(query.data, operations),
    [query.data, operations],
  );
  return data ? { ...query, data, error: null, isLoading: false } : query;
}

/** Works offline. The name is changed by the `setName` function instead. */
export function useChangeProfile(): (changes: ProfileChanges) => Promise<ActionResult> {
  const { enqueue } = useOutboxActions();
  const queryClient = useQueryClient();
  return useCallback(
    (changes) => {
      const profile = queryClient.getQueryData<Fetched<UserDocument>>(PROFILE_QUERY.key)?.value;
      return enqueue({ kind: 'profileChange', ...createProfileEdit(profile, changes, Date.now()) });
    },
    [enqueue, queryClient],
  );
}
