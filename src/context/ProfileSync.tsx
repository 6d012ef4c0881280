import { useEffect } from 'react';
import { useProfile } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import { logError } from '../services/errors';
import { LANGUAGE_STORE } from '../services/languagePreference';
import type { Account } from '../services/session/storedSession';
import { SHARED_ID } from '../services/storage/keys';

/** Copies the profile's name to the stored account, and its language to the device's preference. */
export function ProfileSync({ account }: { account: Account }): null {
  const { registry, storage } = useServices();
  const { name, language } = useProfile().data ?? {};

  useEffect(() => {
    if (!name || name === account.name) return;
    registry
      .updateAccount(account.userId, { name })
      .catch((error: unknown) => logError('Failed to store the account name', error));
  }, [registry, account.userId, account.name, name]);

  useEffect(() => {
    if (!language) return;
    storage
      .getStore(LANGUAGE_STORE, SHARED_ID)
      .update(() => language)
      .catch((error: unknown) => logError('Failed to store the language', error));
  }, [storage, language]);

  return null;
}
