import { createContext } from 'react';
import type { AppServices } from '../services/appServices';
import type { RegistryState } from '../services/session/accountRegistry';

export const ServicesContext = createContext<AppServices | null>(null);

export const AccountsContext = createContext<RegistryState>({
  isLoaded: false,
  openAccounts: [],
  active: null,
  adult: null,
  lastCloseReason: null,
});
