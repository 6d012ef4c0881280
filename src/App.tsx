import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineFrame } from './components/OfflineFrame';
import type { AppDependencies } from './config/dependencies';
import { AssignmentSync } from './context/AssignmentSync';
import { DataProviders } from './context/DataProviders';
import { InboxSync } from './context/InboxSync';
import { useIsOnline } from './hooks/useIsOnline';
import { useLanguagePreference } from './hooks/useLanguagePreference';
import { useSession } from './hooks/useSession';
import { applySystemLocale } from './i18n/bidi';
import { LOCALES } from './i18n/locale';
import { LocaleView } from './i18n/LocaleView';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashBoundary } from './navigation/CrashBoundary';
import { markInitialStateHandled, resetLaunchState } from './navigation/linking';
import { createStyles, ThemeProvider } from './theme';
import { initialWindowMetrics } from './theme/initialMetrics';
import { useAppFonts } from './theme/useAppFonts';

void preventAutoHideAsync();

function AppContent({ webUrl }: { webUrl: string }): ReactElement | null {
  const styles = useStyles();
  const { status } = useSession();
  const { language } = useLanguagePreference();
  const isOnline = useIsOnline();
  const isLoading = status === 'loading';
  const isSignedIn = status === 'signedIn';

  useEffect(() => {
    if (isLoading) return;
    applySystemLocale(LOCALES[language]);
    hideSplashScreen();
  }, [isLoading, language]);

  if (isLoading) return null;
  return (
    <LocaleView role="main" language={language} style={styles.root}>
      {/* A reset opens the home screen, in case the launch URL caused the crash. */}
      <CrashBoundary onReset={() => markInitialStateHandled(isSignedIn)}>
        {isSignedIn && <AssignmentSync />}
        {isSignedIn && <InboxSync />}
        <OfflineFrame isOffline={!isOnline}>
          <AppNavigator webUrl={webUrl} isSignedIn={isSignedIn} />
        </OfflineFrame>
      </CrashBoundary>
    </LocaleView>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const canDrawText = useAppFonts();
  useEffect(() => () => resetLaunchState(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <DataProviders dependencies={dependencies}>
          {canDrawText && <AppContent webUrl={dependencies.webUrl} />}
        </DataProviders>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
