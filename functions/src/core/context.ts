import type { Auth } from 'firebase-admin/auth';

import type { PushSender } from '../../../domain/account/pushService';
import type { Database } from './database';
import type { MediaStore } from './mediaStore';

/** The services that an entry point may hand in. Production works with neither. */
export interface Integrations {
  push?: PushSender;
  mediaStore?: MediaStore;
}

export interface ServerContext extends Integrations {
  db: Database;
  auth: Auth;
  /** Epoch milliseconds. */
  getNow(): number;
}

export interface Caller {
  userId: string;
  /** When the user last entered their credentials, in epoch milliseconds. */
  signedInAt: number;
  /** Whether the account is under a guardian. */
  isChild: boolean;
  /** Whether the account's deletion has begun. Only `deleteAccount` accepts such a caller. */
  hasTombstone: boolean;
}

export interface CallContext extends ServerContext {
  caller: Caller;
}
