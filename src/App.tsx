import { AppProviders } from './features/startup/components/AppProviders';
import { AppNavigator } from './navigation/AppNavigator';
import { registeredRoutes } from './navigation/registeredRoutes';
import type { Services } from './services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AppNavigator routes={registeredRoutes} />
    </AppProviders>
  );
}
