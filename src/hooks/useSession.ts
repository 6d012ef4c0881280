import { useContext, useMemo } from 'react';
import { AccountsContext } from '../context/dataContexts';
import type { CloseReason } from '../services/session/accountRegistry';
import type { SessionOperations } from '../services/session/sessionServices';
import type { Account } from '../services/session/storedSession';
import { useServices } from './useServices';

type SessionState =
  { status: 'loading' | 'guest'; account: null } | { status: 'signedIn'; account: Account };

export type Session = SessionState &
  SessionOperations & {
    /** The adult, then the children who were opened on this device. */
    accounts: Account[];
  };

/** The operations reject on failure: wrap them in `useAction`. */
export function useSession(): Session {
  const { operations } = useServices();
  const { isLoaded, active, openAccounts } = useContext(AccountsContext);
  return useMemo(() => {
    const state: SessionState = active
      ? { status: 'signedIn', account: active.account }
      : { status: isLoaded ? 'guest' : 'loading', account: null };
    return { ...state, ...operations, accounts: openAccounts.map(({ account }) => account) };
  }, [operations, isLoaded, active, openAccounts]);
}

/** The active account, for screens that a guest cannot open. */
export function useAccount(): Account {
  const { active } = useContext(AccountsContext);
  if (!active) throw new Error('useAccount requires a signed-in session');
  return active.account;
}

/** The family's adult, whether or not they are the active account. */
export function useAdultAccount(): Account {
  const { adult } = useContext(AccountsContext);
  if (!adult) throw new Error('useAdultAccount requires a signed-in session');
  return adult.account;
}

export function useLastCloseReason(): CloseReason | null {
  return useContext(AccountsContext).lastCloseReason;
}
