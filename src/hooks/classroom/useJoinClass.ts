import { useState } from 'react';
import type { FunctionOutput } from '../../../domain/api/contract';
import type { JoinClassRequest } from '../../services/session/familyOperations';
import { useChildAccounts, type FamilyMember } from '../account/useChildAccounts';
import { useAction, type Action } from '../useAction';
import { useAccount, useSession } from '../useSession';

interface JoinClassState {
  /** The children, then the adult if the adult is the active account. */
  members: FamilyMember[];
  isLoadingMembers: boolean;
  /** The active account by default. `undefined` for a guardian who has not chosen yet. */
  selectedMember: FamilyMember | undefined;
  selectMember: (userId: string) => void;
  joinClass: Action<JoinClassRequest, FunctionOutput<'joinClass'>>;
}

export function useJoinClass(): JoinClassState {
  const account = useAccount();
  const { children, isLoading } = useChildAccounts();
  const joinClass = useAction(useSession().joinClass);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const isAdult = account.kind === 'adult';
  const members = isAdult ? [...children, account] : children;
  const isChoiceRequired = isAdult && (isLoading || children.length > 0);
  const defaultMember = isChoiceRequired ? undefined : account;

  return {
    members,
    isLoadingMembers: isAdult && isLoading,
    selectedMember: members.find(({ userId }) => userId === selectedUserId) ?? defaultMember,
    selectMember(userId) {
      if (joinClass.error) joinClass.reset();
      setSelectedUserId(userId);
    },
    joinClass,
  };
}
