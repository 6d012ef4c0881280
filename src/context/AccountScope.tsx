import { QueryClientProvider } from '@tanstack/react-query';
import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import type { OpenAccount } from '../services/session/accountRegistry';
import { AccountsContext } from './dataContexts';

interface AccountScopeProps {
  openAccount: OpenAccount;
  children: ReactNode;
}

/** Makes the data hooks of `children` act as `openAccount`. For background work, never screens. */
export function AccountScope({ openAccount, children }: AccountScopeProps): ReactElement {
  const accounts = useContext(AccountsContext);
  const scopedAccounts = useMemo(
    () => ({ ...accounts, active: openAccount }),
    [accounts, openAccount],
  );
  return (
    <AccountsContext value={scopedAccounts}>
      <QueryClientProvider client={openAccount.runtime.queryClient}>{children}</QueryClientProvider>
    </AccountsContext>
  );
}
