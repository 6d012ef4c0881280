import { requireAdult, requireRecentLogin } from '../core/caller';
import type { CallContext } from '../core/context';
import { deleteUserData } from './deleteUserData';

export async function deleteAccount(context: CallContext): Promise<void> {
  if (!context.caller.hasTombstone) {
    requireAdult(context);
    requireRecentLogin(context);
  }
  await deleteUserData(context, context.caller.userId);
}
