import type { PropsWithChildren } from 'react';

import { KitProvider } from '../../../components/KitProvider';
import { useServices } from '../../../services/ServicesContext';
import { StoreProvider } from '../../../store/StoreProvider';
import { useSettings } from '../../../store/useSettings';
import { useStartup } from '../hooks/useStartup';
import { StartupFailureScreen } from '../screens/StartupFailureScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './PreferencesProvider';

function StartedApp({ children }: PropsWithChildren) {
  const { logger } = useServices();
  const settings = useSettings();

  return (
    <PreferencesProvider settings={settings}>
      <ErrorBoundary logger={logger}>
        <KitProvider>{children}</KitProvider>
      </ErrorBoundary>
    </PreferencesProvider>
  );
}

/** Renders `children` once startup has succeeded. The splash screen is visible until then. */
export function StartupBoundary({ children }: PropsWithChildren) {
  const { result, isStarting, retry } = useStartup();

  if (result === null) {
    return null;
  }
  if (result.status === 'failed') {
    return (
      <PreferencesProvider settings={result.cachedSettings}>
        <StartupFailureScreen error={result.error} isRetrying={isStarting} onRetry={retry} />
      </PreferencesProvider>
    );
  }
  return (
    <StoreProvider store={result.store} context={result.context}>
      <StartedApp>{children}</StartedApp>
    </StoreProvider>
  );
}
