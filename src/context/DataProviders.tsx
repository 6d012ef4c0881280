import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { AppDependencies } from '../config/dependencies';
import { useObservable } from '../hooks/useObservable';
import { getAppServices } from '../services/appServices';
import { GUEST_ID } from '../services/storage/keys';
import { AccountsContext, ServicesContext } from './dataContexts';
import { ProfileSync } from './ProfileSync';

interface DataProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Remounts `children` when the active account changes, so no state passes between accounts. */
export function DataProviders({ dependencies, children }: DataProvidersProps): ReactElement {
  const services = getAppServices(dependencies);
  const accounts = useObservable(services.registry);
  const { active } = accounts;
  const { queryClient } = active?.runtime ?? services.publicSource;
  return (
    <ServicesContext value={services}>
      <AccountsContext value={accounts}>
        <QueryClientProvider key={active?.account.userId ?? GUEST_ID} client={queryClient}>
          {active && <ProfileSync account={active.account} />}
          {children}
        </QueryClientProvider>
      </AccountsContext>
    </ServicesContext>
  );
}
