import { COLLECTIONS } from '../../../domain/api/collections';
import { useQueryCache } from '../useQueryCache';

const CLASS_QUERY_KEYS = [
  [COLLECTIONS.classes],
  [COLLECTIONS.memberships],
  [COLLECTIONS.quizzes],
  [COLLECTIONS.submissions],
];

/** The pull-to-refresh handler of the class screens. */
export function useRefreshClass(): () => Promise<void> {
  const { invalidate } = useQueryCache();
  return () => invalidate(CLASS_QUERY_KEYS);
}
