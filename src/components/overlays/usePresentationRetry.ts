import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// Exceeds the duration of one dismissal and one presentation.
const PRESENTATION_TIMEOUT_MS = 1500;

/**
 * Returns a Modal's `key` and `onShow` props, which remount it until iOS has presented it. UIKit
 * refuses to present during another presentation, and Modal neither reports that nor retries.
 */
export function usePresentationRetry() {
  const [attemptCount, setAttemptCount] = useState(1);
  const [isPresented, setIsPresented] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    if (isPresented) return undefined;
    const timer = setTimeout(() => setAttemptCount(attemptCount + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [attemptCount, isPresented]);

  return { modalKey: attemptCount, handleShow: () => setIsPresented(true) };
}
