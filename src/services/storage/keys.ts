/**
 * `device`: belongs to no account. `cache`: wiped at sign-out.
 * `durable`: outlives sign-out, and is wiped only when the account is deleted.
 */
export type StorageScope = 'device' | 'cache' | 'durable';

/** Owner id of the data stored while nobody is signed in. */
export const GUEST_ID = 'guest';
/** Owner id of the data that every account on the device shares. */
export const SHARED_ID = 'shared';

export function getScopePrefix(scope: StorageScope): string {
  return `shaddah/${scope}/`;
}

export function getOwnerPrefix(scope: StorageScope, ownerId: string): string {
  return `${getScopePrefix(scope)}${scope === 'device' ? SHARED_ID : ownerId}/`;
}

export function getOwnerId(key: string): string {
  return key.split('/')[2] ?? '';
}
