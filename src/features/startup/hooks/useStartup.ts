import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { startApp, type StartupResult } from '../startApp';

/** `result` is null until the first attempt has finished. */
export function useStartup() {
  const services = useServices();
  const [result, setResult] = useState<StartupResult | null>(null);
  const [isStarting, setIsStarting] = useState(true);

  useEffect(() => {
    if (isStarting) {
      void startApp(services).then(nextResult => {
        setResult(nextResult);
        setIsStarting(false);
      });
    }
  }, [isStarting, services]);

  return { result, isStarting, retry: () => setIsStarting(true) };
}
