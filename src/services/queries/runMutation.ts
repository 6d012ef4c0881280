import type { QueryKey } from '@tanstack/react-query';
import type { AccountConnection } from '../backend';
import type { RequestOptions } from '../connectivity/connectivity';
import type { BackendTask, DataSource } from './dataSource';

export interface MutationSettings extends RequestOptions {
  /** Key prefixes of the queries that the write changes. Mounted ones refetch before it resolves. */
  invalidates?: readonly QueryKey[];
}

export async function runMutation<Output>(
  { runRequest, invalidateQueries }: DataSource<AccountConnection>,
  write: BackendTask<Output, AccountConnection>,
  { invalidates = [], timeoutMs }: MutationSettings,
): Promise<Output> {
  try {
    const output = await runRequest(write, { timeoutMs });
    await invalidateQueries(invalidates);
    return output;
  } catch (error) {
    // A refusal suggests outdated data, and a write whose reply was lost may have been applied.
    void invalidateQueries(invalidates);
    throw error;
  }
}
