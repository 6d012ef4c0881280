import { useContext } from 'react';
import type { GuardianshipDocument } from '../../domain/account/documents';
import { AccountsContext } from '../context/dataContexts';
import { CHILDREN_QUERY } from '../services/queries/accountQueries';
import type { QueryResult } from './queryResult';
import { useSourceQuery } from './useServerQuery';

/** The adult's children. It reads as the adult, so the account switcher works for a child too. */
export function useChildren({ staleTimeMs }: { staleTimeMs?: number } = {}): QueryResult<
  GuardianshipDocument[]
> {
  const adultRuntime = useContext(AccountsContext).adult?.runtime ?? null;
  return useSourceQuery(adultRuntime, { ...CHILDREN_QUERY, staleTimeMs });
}
