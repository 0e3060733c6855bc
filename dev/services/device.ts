import { settingsSchema } from '../../src/domain/settings';
import { resolveLanguage } from '../../src/i18n/resolveLanguage';
import type {
  Clock,
  Haptics,
  Lifecycle,
  Logger,
  SettingsCache,
  SplashScreen,
} from '../../src/services/device';
import { addDeviceStateListener, getDeviceState } from '../deviceState';
import { deviceLocale } from './deviceLocale';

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
  async write(json) {
    localStorage.setItem(SETTINGS_CACHE_KEY, json);
    // public/preview.css selects line-breaking rules by the document's language.
    const { language } = settingsSchema.parse(JSON.parse(json));
    document.documentElement.lang = resolveLanguage(language, deviceLocale.getLocaleInfo());
  },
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
