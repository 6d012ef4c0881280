import { useState } from 'react';
import { ACCOUNT_LIMITS } from '../../../domain/account/limits';
import type { FunctionOutput } from '../../../domain/api/contract';
import type { JoinClassRequest } from '../../services/session/familyOperations';
import { useChildAccounts, type FamilyMember } from '../account/useChildAccounts';
import { useAction, type Action } from '../useAction';
import { useAccount, useSession } from '../useSession';

interface JoinClassState {
  /** The children, then the adult if the adult is the active account. */
  members: FamilyMember[];
  isLoadingMembers: boolean;
  canAddChild: boolean;
  /** The active account by default. `undefined` until a required choice is made. */
  selectedMember: FamilyMember | undefined;
  selectMember: (member: FamilyMember) => void;
  joinClass: Action<JoinClassRequest, FunctionOutput<'joinClass'>>;
}

/**
 * A guardian must choose who joins. So must any adult if `isFromLink`, because teachers send the
 * link to parents, who may not have added their child yet.
 */
export function useJoinClass({ isFromLink }: { isFromLink: boolean }): JoinClassState {
  const account = useAccount();
  const { children, isLoading } = useChildAccounts();
  const joinClass = useAction(useSession().joinClass);
  const [chosenMember, setChosenMember] = useState<FamilyMember>();
  const isAdult = account.kind === 'adult';
  const isChoiceRequired = isAdult && (isFromLink || isLoading || children.length > 0);
  const defaultMember = isChoiceRequired ? undefined : account;

  return {
    members: isAdult ? [...children, account] : children,
    isLoadingMembers: isAdult && isLoading,
    canAddChild: isAdult && children.length < ACCOUNT_LIMITS.childCount,
    selectedMember: chosenMember ?? defaultMember,
    selectMember(member) {
      if (joinClass.error) joinClass.reset();
      setChosenMember(member);
    },
    joinClass,
  };
}
