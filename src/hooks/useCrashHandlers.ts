import { useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { DevicePlatform } from '../../domain/account/documents';
import { APP_VERSION } from '../config/appVersion';
import { anonymizeError } from '../services/crashes/anonymizeError';
import { logError } from '../services/errors';
import { useServices } from './useServices';

export interface CrashHandlers {
  reportCrash: (error: unknown) => void;
  /** Call it before rendering again. */
  dropUnusedResults: () => void;
}

/** `routeName` is reported without the route's params, which hold ids. */
export function useCrashHandlers(routeName: string | null): CrashHandlers {
  const { publicSource, connectivity } = useServices();
  const queryClient = useQueryClient();
  return {
    reportCrash(error) {
      const report = {
        ...anonymizeError(error),
        screen: routeName,
        appVersion: APP_VERSION,
        platform: Platform.OS as DevicePlatform,
      };
      // The public connection has no sign-in, so the request carries no identity.
      publicSource
        .runRequest((backend, connection) =>
          backend.callFunction(connection, 'reportCrash', report),
        )
        .catch((cause: unknown) => logError('Failed to report a crash', cause));
    },
    dropUnusedResults() {
      // A screen that crashes on a cached result never mounts, and so never refetches it.
      if (connectivity.getState()) queryClient.removeQueries({ type: 'inactive' });
    },
  };
}
