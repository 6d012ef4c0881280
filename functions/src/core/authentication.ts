import { ApiError } from '../../../domain/api/apiErrors';
import type { CallContext, Caller, ServerContext } from './context';
import { readDocument } from './firestore';

/**
 * Starts the uid of every account created for a child. Clients cannot choose a uid and, unlike a
 * custom claim, it survives the client deleting and recreating its Auth user.
 */
export const CHILD_ID_PREFIX = 'child-';

/** The claims of a verified ID token that the server uses. */
export interface IdTokenClaims {
  uid: string;
  email?: string;
  /** Epoch seconds. */
  auth_time: number;
  firebase: { sign_in_provider: string };
}

export interface RequestContext extends ServerContext {
  /** `undefined` for a signed-out caller. */
  token: IdTokenClaims | undefined;
}

type Handler<Context, Input, Output> = (context: Context, input: Input) => Promise<Output>;

/** Mirrors `isSignedIn` in firestore.rules. */
async function isSessionValid({ db }: ServerContext, token: IdTokenClaims): Promise<boolean> {
  if (token.firebase.sign_in_provider === 'custom') {
    return (await db.guardianships.doc(token.uid).get()).exists;
  }
  if (!token.uid.startsWith(CHILD_ID_PREFIX)) return true;
  // A child can link any email to its Auth user, but only a handover writes one to the profile.
  const profile = await readDocument(db.firestore, db.users.doc(token.uid));
  return typeof profile?.email === 'string' && profile.email === token.email;
}

async function authenticateCaller(
  server: ServerContext,
  token: IdTokenClaims | undefined,
): Promise<Caller> {
  if (!token) throw new ApiError('unauthenticated');
  const [isValid, tombstone] = await Promise.all([
    isSessionValid(server, token),
    server.db.deletions.doc(token.uid).get(),
  ]);
  // A deletion removes the documents that validate a child's session, and must still be resumable.
  if (!isValid && !tombstone.exists) throw new ApiError('session_ended');
  return {
    userId: token.uid,
    signedInAt: token.auth_time * 1000,
    isChild: token.firebase.sign_in_provider === 'custom',
    hasTombstone: tombstone.exists,
  };
}

/** Requires a signed-in caller, whose account may be in the middle of its deletion. */
export function withSignIn<Input, Output>(
  handler: Handler<CallContext, Input, Output>,
): Handler<RequestContext, Input, Output> {
  return async ({ token, ...server }, input) =>
    handler({ ...server, caller: await authenticateCaller(server, token) }, input);
}

/** Requires a signed-in caller whose account has no tombstone. */
export function withAccount<Input, Output>(
  handler: Handler<CallContext, Input, Output>,
): Handler<RequestContext, Input, Output> {
  return withSignIn((context, input) => {
    if (context.caller.hasTombstone) throw new ApiError('account_deleted');
    return handler(context, input);
  });
}
