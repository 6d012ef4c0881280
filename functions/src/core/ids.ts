import { createHash } from 'node:crypto';

import type { CallContext } from './context';

const DERIVED_ID_LENGTH = 24;

export function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** The id of what a request creates, so that repeating the request finds the same document. */
export function deriveId({ caller }: CallContext, ...requestParts: string[]): string {
  return hashSha256([caller.userId, ...requestParts].join('/')).slice(0, DERIVED_ID_LENGTH);
}
