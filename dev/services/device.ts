import type {
  Clock,
  Haptics,
  Lifecycle,
  Logger,
  SettingsCache,
  SplashScreen,
} from '../../src/services/device';
import { addDeviceStateListener, getDeviceState } from '../deviceState';

const SETTINGS_CACHE_KEY = 'settingsCache';

export const clock: Clock = {
  now: () => Date.now() + getDeviceState().clockOffsetMs,
};

export const lifecycle: Lifecycle = {
  addForegroundListener(listener) {
    const handleVisibilityChange = () => {
      if (document.visibilityState === 'visible') {
        listener();
      }
    };
    document.addEventListener('visibilitychange', handleVisibilityChange);
    // On a phone, the user leaves the app to change the clock or a permission.
    const removeStateListener = addDeviceStateListener((state, previousState) => {
      if (
        state.clockOffsetMs !== previousState.clockOffsetMs ||
        state.notificationPermission !== previousState.notificationPermission
      ) {
        listener();
      }
    });
    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      removeStateListener();
    };
  },
};

export const settingsCache: SettingsCache = {
  read: async () => localStorage.getItem(SETTINGS_CACHE_KEY),
  write: async json => localStorage.setItem(SETTINGS_CACHE_KEY, json),
};

/** A desktop browser has no haptic hardware. */
export const haptics: Haptics = {
  playLightImpact: () => undefined,
};

export const splashScreen: SplashScreen = {
  hide: async () => document.getElementById('splash')?.remove(),
};

export const logger: Logger = {
  logError: (message, error) => console.warn(message, error),
};
