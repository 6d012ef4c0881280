import type { QueryKey } from '@tanstack/react-query';
import type { GuardianshipDocument, UserDocument } from '../../../domain/account/documents';
import { COLLECTIONS } from '../../../domain/api/collections';
import { MINUTE_MS } from '../../../domain/api/time';
import type { QueryDefinition } from './queryDefinition';

export const PROFILE_QUERY: QueryDefinition<UserDocument> = {
  key: [COLLECTIONS.users],
  fetch: (backend, connection) => backend.fetchProfile(connection),
  // Most screens read the profile, and this device's own changes invalidate it.
  staleTimeMs: MINUTE_MS,
};

export const CHILDREN_QUERY: QueryDefinition<GuardianshipDocument[]> = {
  key: [COLLECTIONS.guardianships],
  fetch: (backend, connection) => backend.fetchChildren(connection),
};

export function getChildProgressKey(childId: string): QueryKey {
  return [COLLECTIONS.submissions, 'childProgress', childId];
}
