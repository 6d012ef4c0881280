import type { Account } from '../../services/session/storedSession';
import { useChildren } from '../useChildren';
import { useSession } from '../useSession';

export type FamilyMember = Pick<Account, 'userId' | 'name'>;

interface ChildAccounts {
  /** The children opened on this device, until the guardian's list is available. */
  children: FamilyMember[];
  isLoading: boolean;
}

export function useChildAccounts(): ChildAccounts {
  const { accounts } = useSession();
  const { data: guardianships, isLoading } = useChildren();
  const children =
    guardianships?.map(({ childId, name }) => ({ userId: childId, name })) ??
    accounts.filter(({ kind }) => kind === 'child');
  return { children, isLoading };
}
