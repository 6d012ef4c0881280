import { useContext } from 'react';
import type { AppDependencies } from '../config/dependencies';
import { AccountsContext, ServicesContext } from '../context/dataContexts';
import type { AppServices } from '../services/appServices';
import { AppError } from '../services/errors';
import type { AccountRuntime } from '../services/session/accountRuntime';

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside DataProviders');
  return services;
}

export function useDependencies(): AppDependencies {
  return useServices().dependencies;
}

/** The active account's runtime, or `null` for a guest. */
export function useAccountRuntime(): AccountRuntime | null {
  return useContext(AccountsContext).active?.runtime ?? null;
}

export function requireRuntime(runtime: AccountRuntime | null): AccountRuntime {
  if (!runtime) throw new AppError('unauthenticated');
  return runtime;
}
