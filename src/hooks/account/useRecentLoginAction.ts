import { useState } from 'react';
import { z } from 'zod/v3';
import { passwordSchema } from '../../../domain/account/accountFields';
import { toErrorCode } from '../../services/errors';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useSession';

export interface RecentLoginAction<Input> extends Action<Input, void> {
  /** The server found the sign-in stale, so the form must show its `currentPassword` field. */
  isPasswordRequired: boolean;
  /** Accepts the empty string until `isPasswordRequired`. */
  currentPasswordSchema: z.ZodString;
}

/** `useAction` for an irreversible action. A non-empty `currentPassword` renews the sign-in first. */
export function useRecentLoginAction<Input extends { currentPassword: string }>(
  perform: (input: Input) => Promise<void>,
): RecentLoginAction<Input> {
  const { confirmPassword } = useSession();
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const action = useAction(async (input: Input) => {
    if (input.currentPassword) await confirmPassword(input.currentPassword);
    try {
      await perform(input);
    } catch (error) {
      if (toErrorCode(error) === 'recent_login_required') setIsPasswordRequired(true);
      throw error;
    }
  });
  return {
    ...action,
    isPasswordRequired,
    currentPasswordSchema: isPasswordRequired ? passwordSchema : z.string(),
  };
}
