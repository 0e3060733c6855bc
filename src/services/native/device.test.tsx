import { impactAsync } from 'expo-haptics';
import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { clock, deviceLocale, haptics, lifecycle, settingsCache, splashScreen } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'ko' }, { languageCode: 'en' }],
  getCountry: () => 'DE',
  getCurrencies: () => ['EUR', 'KRW'],
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
  uses24HourClock: () => true,
}));

it('reads the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(clock.now()).toBe(1_800_000_000_000);
});

it('reads the locale settings', () => {
  expect(deviceLocale.getLocaleInfo()).toEqual({
    languageCodes: ['ko', 'en'],
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  });
});

it.each([
  [['background', 'active'], 1],
  [['inactive', 'background', 'inactive', 'active'], 1],
  [['background', 'active', 'inactive', 'active'], 1],
  [['inactive', 'active'], 0],
])('reports the states %j as %i foreground events', (states, expectedCount) => {
  const listener = jest.fn();
  lifecycle.addForegroundListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of states) emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('reads the settings that it cached', async () => {
  await settingsCache.write('{"language":"ja"}');

  expect(await settingsCache.read()).toBe('{"language":"ja"}');
});

it('plays a light impact', () => {
  haptics.playLightImpact();

  expect(impactAsync).toHaveBeenLastCalledWith('light');
});

it('logs a failed impact', async () => {
  impactAsync.mockRejectedValueOnce(new Error('No vibrator'));
  const loggedMessage = new Promise(resolve =>
    jest.spyOn(console, 'error').mockImplementationOnce(resolve),
  );

  haptics.playLightImpact();

  expect(await loggedMessage).toBe('Haptic feedback failed');
});

it('fades the splash screen out', async () => {
  await splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
