import { MINUTE_MS } from '../../../domain/api/time';
import { useChildren } from '../useChildren';
import { useSession } from '../useSession';

/** Home uses this hook, and would otherwise read the children each time that it gains focus. */
const STALE_TIME_MS = 5 * MINUTE_MS;

/** Whether the signed-in adult is a guardian. */
export function useHasChildren(): boolean {
  const { accounts } = useSession();
  const children = useChildren({ staleTimeMs: STALE_TIME_MS }).data ?? [];
  return children.length > 0 || accounts.some(({ kind }) => kind === 'child');
}
