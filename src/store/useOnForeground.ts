import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

/** Calls `callback` each time the app returns to the foreground. */
export function useOnForeground(callback: () => void): void {
  const { lifecycle } = useServices();
  const handleForeground = useEffectEvent(callback);

  useEffect(() => lifecycle.addForegroundListener(() => handleForeground()), [lifecycle]);
}
