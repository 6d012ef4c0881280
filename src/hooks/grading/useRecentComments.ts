import { z } from 'zod/v3';
import { addRecentComment } from '../../../domain/grading/recentComments';
import type { StoreDefinition } from '../../services/storage/store';
import { useStoredValue } from '../useStoredValue';

export interface RecentComments {
  /** Newest first. */
  recentComments: string[];
  recordComment: (comment: string) => void;
}

/** A comment may name a student, so the list is wiped at sign-out. */
const RECENT_COMMENTS_STORE: StoreDefinition<string[]> = {
  name: 'recentComments',
  scope: 'cache',
  version: 1,
  schema: z.array(z.string()),
  defaultValue: [],
};

export function useRecentComments(): RecentComments {
  const { data, update } = useStoredValue(RECENT_COMMENTS_STORE);
  return {
    recentComments: data ?? [],
    recordComment: (comment) => void update((comments) => addRecentComment(comments, comment)),
  };
}
