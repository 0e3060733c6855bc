import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';

export function useHideSplashScreen(isScreenReady = true): void {
  const { splashScreen, logger } = useServices();

  useEffect(() => {
    if (isScreenReady) {
      splashScreen.hide().catch(error => logger.logError('Hiding the splash screen failed', error));
    }
  }, [isScreenReady, logger, splashScreen]);
}
