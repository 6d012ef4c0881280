import { getRandomValues } from './randomValues';

const ID_BYTE_COUNT = 16;

/** A random id that passes `idSchema`. Browsers lack `randomUUID` on plain HTTP origins. */
export function createId(): string {
  const bytes = getRandomValues(new Uint8Array(ID_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
