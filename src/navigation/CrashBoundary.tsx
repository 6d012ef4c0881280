import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashFallback } from '../components/CrashFallback';
import { useCrashHandlers } from '../hooks/useCrashHandlers';

interface CrashBoundaryProps {
  /** Omitted, like `navigation`, for the boundary around the navigator. */
  route?: { name: string };
  navigation?: { canGoBack: () => boolean; goBack: () => void };
  onReset?: () => void;
  children: ReactNode;
}

/** Reports a render error in `children`, and replaces them with a way to retry or go back. */
export function CrashBoundary({
  route,
  navigation,
  onReset,
  children,
}: CrashBoundaryProps): ReactElement {
  const { reportCrash, dropUnusedResults } = useCrashHandlers(route?.name ?? null);
  return (
    <ErrorBoundary
      onError={reportCrash}
      onReset={() => {
        dropUnusedResults();
        onReset?.();
      }}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashFallback
          onRetry={resetErrorBoundary}
          onGoBack={navigation?.canGoBack() ? navigation.goBack : undefined}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`. A crash then leaves the other screens and their state mounted. */
export function renderScreenBoundary({
  route,
  navigation,
  children,
}: CrashBoundaryProps): ReactElement {
  return (
    <CrashBoundary route={route} navigation={navigation}>
      {children}
    </CrashBoundary>
  );
}
