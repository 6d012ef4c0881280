import { useCallback, useEffect, useEffectEvent } from 'react';
import { toErrorCode, type ErrorCode } from '../services/errors';
import type { NotificationTap, TapTarget } from '../services/notificationTaps';
import { useObservable } from './useObservable';
import { useOutboxActions } from './useOutbox';
import { useServices } from './useServices';
import { useSession } from './useSession';

interface TapHandlers {
  /** Whether `onOpen` can navigate yet. */
  isReady: boolean;
  /** Called once the account that the notification belongs to is active. */
  onOpen: (target: TapTarget) => void;
  /** Called when that account cannot be opened. */
  onError: (error: ErrorCode) => void;
}

export interface NotificationTaps {
  /** A child is active and the tap is the adult's. It opens after `returnToAdult` succeeds. */
  isPasswordRequired: boolean;
  dismissTap: () => void;
}

/** Opens tapped pushes and reminders, each in its own account. Mount it once. */
export function useNotificationTaps({ isReady, onOpen, onError }: TapHandlers): NotificationTaps {
  const { pendingTap } = useServices();
  const tap = useObservable(pendingTap);
  const { status, account, accounts, openChild } = useSession();
  const { enqueue } = useOutboxActions();
  const dismissTap = useCallback(() => pendingTap.setState(null), [pendingTap]);
  const isPasswordRequired =
    account?.kind === 'child' &&
    accounts.some(({ kind, userId }) => kind === 'adult' && userId === tap?.accountId);

  const handleTap = useEffectEvent(({ accountId, target, notificationId }: NotificationTap) => {
    if (accountId === null || accountId === account?.userId) {
      dismissTap();
      if (notificationId) void enqueue({ kind: 'notificationRead', notificationId });
      onOpen(target);
      return;
    }
    // The switch remounts this hook, which then finds the tap still pending.
    openChild(accountId).catch((error: unknown) => {
      dismissTap();
      onError(toErrorCode(error));
    });
  });

  useEffect(() => {
    if (tap && isReady && status !== 'loading' && !isPasswordRequired) handleTap(tap);
  }, [tap, isReady, status, isPasswordRequired]);

  return { isPasswordRequired, dismissTap };
}
