import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../../../services';
import { ServicesContext } from '../../../services/ServicesContext';
import { LocaleInfoProvider } from '../../../store/useLocaleInfo';
import { TodayProvider } from '../../../store/useToday';
import { StartupBoundary } from './StartupBoundary';

/** Starts the app, and then renders `children` with every context except navigation. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LocaleInfoProvider>
              <TodayProvider>
                <StartupBoundary>{children}</StartupBoundary>
              </TodayProvider>
            </LocaleInfoProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
