import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import { AlertEffects } from '../features/alerts/components/AlertEffects';
import { useHideSplashScreen } from '../features/startup/hooks/useHideSplashScreen';
import { useNavigationTheme } from '../theme/navigationTheme';
import { RootStack } from './RootStack';
import type { FeatureRoutes } from './types';

export function AppNavigator({ routes }: { routes: FeatureRoutes }) {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useHideSplashScreen(isReady);

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <RootStack routes={routes} />
      {isReady && <AlertEffects />}
    </NavigationContainer>
  );
}
