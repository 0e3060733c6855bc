import { useEffect, useState } from 'react';

import { useDeviceState } from '../deviceState';

const TICK_INTERVAL_MS = 1000;

/** Returns the movable clock's time, and renders again on each tick and each move. */
export function useCurrentTime(): number {
  const { clockOffsetMs } = useDeviceState();
  const [systemTime, setSystemTime] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setSystemTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return systemTime + clockOffsetMs;
}
