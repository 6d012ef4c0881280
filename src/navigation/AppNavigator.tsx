import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { memo, startTransition, useMemo, useState, type ReactElement } from 'react';

import { useReducedMotion } from '../components/ui/core';
import { useLocale } from '../i18n/locale';
import { useTranslation } from '../i18n/useTranslation';
import { useColors } from '../theme';
import { renderScreenBoundary } from './CrashBoundary';
import { deferredScreensResource } from './deferScreen';
import { createLinking, getInitialState, markInitialStateHandled } from './linking';
import { Stack } from './navigators';
import { NotificationTapHandler } from './NotificationTapHandler';
import type { RouteParams } from './routes';
import { ACCOUNT_SCREENS, GUEST_SCREENS, PUBLIC_SCREENS } from './screenTable';
import { TabNavigator } from './TabNavigator';

// The first screen of each stack is its home screen.
const SIGNED_IN_STACK = { Tabs: TabNavigator, ...ACCOUNT_SCREENS, ...PUBLIC_SCREENS };
const GUEST_STACK = { ...GUEST_SCREENS, ...PUBLIC_SCREENS };

/** Lets the first screen paint before the deferred chunk is evaluated. */
const PRELOAD_DELAY_MS = 300;

const RootStack = memo(function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {Object.entries(isSignedIn ? SIGNED_IN_STACK : GUEST_STACK).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
});

interface AppNavigatorProps {
  webUrl: string;
  isSignedIn: boolean;
}

export function AppNavigator({ webUrl, isSignedIn }: AppNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() => getInitialState(isSignedIn));
  const linking = useMemo(() => createLinking(webUrl, isSignedIn), [webUrl, isSignedIn]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  function handleReady(): void {
    markInitialStateHandled(isSignedIn);
    startTransition(() => setIsReady(true));
    setTimeout(deferredScreensResource.load, PRELOAD_DELAY_MS);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      direction={direction}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={handleReady}
    >
      <RootStack isSignedIn={isSignedIn} />
      <NotificationTapHandler
        navigation={navigationRef}
        isReady={isReady}
        isSignedIn={isSignedIn}
      />
    </NavigationContainer>
  );
}
