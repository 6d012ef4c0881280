import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../components/ui/core';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { useTranslation } from '../i18n/useTranslation';
import type { ErrorCode } from '../services/errors';
import type { TapTarget } from '../services/notificationTaps';
import { useLazyResource } from '../utils/lazyResource';
import { deferredScreensResource } from './deferScreen';
import type { RouteParams } from './routes';
import { getTargetRoute } from './targetRoute';

const OTHER_ACCOUNT_ERRORS: readonly ErrorCode[] = ['unauthenticated', 'not_guardian'];

interface NotificationTapHandlerProps {
  navigation: NavigationContainerRef<RouteParams>;
  isReady: boolean;
  isSignedIn: boolean;
}

/** Navigates to the target of a tapped Inbox row, push or reminder. */
export function NotificationTapHandler({
  navigation,
  isReady,
  isSignedIn,
}: NotificationTapHandlerProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<ErrorCode | null>(null);

  function openTarget(target: TapTarget): void {
    const { name, params } = getTargetRoute(target, isSignedIn);
    const currentRoute = navigation.getCurrentRoute();
    const isAlreadyOpen =
      hashKey([name, params]) === hashKey([currentRoute?.name, currentRoute?.params]);
    if (isAlreadyOpen) return;
    // `navigate` would reuse the current screen, and its state, for another quiz or class.
    navigation.dispatch(
      name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
    );
  }

  const { isPasswordRequired, dismissTap } = useNotificationTaps({
    isReady,
    onOpen: openTarget,
    onError: setError,
  });
  const deferredScreens = useLazyResource(deferredScreensResource, isPasswordRequired).value;

  if (isPasswordRequired && deferredScreens)
    return <deferredScreens.AdultPasswordSheet onClose={dismissTap} />;
  if (error === null) return null;
  return (
    <ConfirmDialog
      title={t('inbox.tapFailedTitle')}
      message={
        OTHER_ACCOUNT_ERRORS.includes(error) ? t('inbox.otherAccount') : getErrorMessage(error)
      }
      actions={[]}
      cancelLabel={t('common.done')}
      onCancel={() => setError(null)}
    />
  );
}
