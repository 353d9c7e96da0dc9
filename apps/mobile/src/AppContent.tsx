import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppNavigation } from './navigation/AppNavigation';
import { FatalErrorScreen } from './screens/FatalErrorScreen';
import { useServices } from './services/useServices';
import { SessionProvider } from './session/SessionProvider';

export function AppContent() {
  const { reportError } = useServices();
  const [hasCrashed, setHasCrashed] = useState(false);

  function handleError(error: unknown) {
    setHasCrashed(true);
    if (error instanceof Error) reportError(error);
  }

  return (
    <ErrorBoundary FallbackComponent={FatalErrorScreen} onError={handleError}>
      <SessionProvider>
        {/* After a crash the current link may be its cause. */}
        <AppNavigation ignoreInitialLink={hasCrashed} />
      </SessionProvider>
    </ErrorBoundary>
  );
}
