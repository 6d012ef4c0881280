import { useEffect } from 'react';
import { logError } from '../services/errors';
import { loadBackend } from '../services/loadBackend';

/** Loads Firebase while the user fills in a form that will need it. */
export function usePreloadBackend(): void {
  useEffect(() => {
    loadBackend().catch((error: unknown) => logError('Failed to preload the backend', error));
  }, []);
}
