import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import * as localize from 'react-native-localize';

import type {
  Clock,
  DeviceLocale,
  Haptics,
  Lifecycle,
  SettingsCache,
  SplashScreen,
} from '../device';
import { logger } from './logger';

const SETTINGS_CACHE_KEY = 'settings';

export const clock: Clock = {
  now: () => Date.now(),
};

export const deviceLocale: DeviceLocale = {
  getLocaleInfo: () => ({
    languageCodes: localize.getLocales().map(locale => locale.languageCode),
    regionCode: localize.getCountry(),
    currencyCode: localize.getCurrencies()[0] ?? null,
    ...localize.getNumberFormatSettings(),
    uses24HourClock: localize.uses24HourClock(),
  }),
};

export const lifecycle: Lifecycle = {
  addForegroundListener(listener) {
    // iOS also returns to 'active' from 'inactive', after a system prompt or Control Center.
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        isInBackground = true;
      } else if (state === 'active' && isInBackground) {
        isInBackground = false;
        listener();
      }
    });
    return () => subscription.remove();
  },
};

export const settingsCache: SettingsCache = {
  read: () => AsyncStorage.getItem(SETTINGS_CACHE_KEY),
  write: json => AsyncStorage.setItem(SETTINGS_CACHE_KEY, json),
};

export const haptics: Haptics = {
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(error =>
      logger.logError('Haptic feedback failed', error),
    );
  },
};

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
