import type {
  Clock,
  DeviceLocale,
  Haptics,
  Lifecycle,
  LocaleInfo,
  Logger,
  SettingsCache,
  SplashScreen,
} from '../../src/services/device';

/** An ISO 8601 date and time, or milliseconds since the epoch. */
export type Instant = string | number;

const MILLISECONDS_PER_DAY = 86_400_000;

const DEFAULT_LOCALE_INFO: LocaleInfo = {
  languageCodes: ['en'],
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
};

function parseInstant(instant: Instant): number {
  const time = new Date(instant).getTime();
  if (Number.isNaN(time)) throw new Error(`Invalid instant: ${instant}`);
  return time;
}

/** The time changes only when a test changes it. */
export function createFakeClock(initialInstant: Instant = '2027-01-09T12:00:00Z') {
  let time = parseInstant(initialInstant);
  const clock: Clock = { now: () => time };
  return {
    ...clock,
    setTime(instant: Instant): void {
      time = parseInstant(instant);
    },
    advanceTime(milliseconds: number): void {
      time += milliseconds;
    },
    advanceDays(dayCount: number): void {
      time += dayCount * MILLISECONDS_PER_DAY;
    },
  };
}

export function createFakeDeviceLocale(overrides?: Partial<LocaleInfo>) {
  let localeInfo = { ...DEFAULT_LOCALE_INFO, ...overrides };
  const deviceLocale: DeviceLocale = { getLocaleInfo: () => localeInfo };
  return {
    ...deviceLocale,
    setLocaleInfo(changes: Partial<LocaleInfo>): void {
      localeInfo = { ...localeInfo, ...changes };
    },
  };
}

export function createFakeLifecycle(): Lifecycle & { enterForeground(): void } {
  const listeners = new Set<() => void>();
  return {
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    enterForeground: () => [...listeners].forEach(listener => listener()),
  };
}

export function createFakeSettingsCache(): SettingsCache {
  let storedJson: string | null = null;
  return {
    read: async () => storedJson,
    async write(json) {
      storedJson = json;
    },
  };
}

export function createFakeHaptics(): Haptics & { impactCount: number } {
  const haptics = {
    impactCount: 0,
    playLightImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}

export function createFakeSplashScreen(): SplashScreen & { isVisible: boolean } {
  const splashScreen = {
    isVisible: true,
    async hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}

interface LoggedError {
  message: string;
  error: unknown;
}

export function createFakeLogger(): Logger & { errors: LoggedError[] } {
  const errors: LoggedError[] = [];
  return {
    errors,
    logError(message, error) {
      errors.push({ message, error });
    },
  };
}
