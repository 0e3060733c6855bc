export interface Clock {
  /** Returns milliseconds since the epoch. */
  now(): number;
}

export interface LocaleInfo {
  /** ISO 639-1 codes in the user's order of preference, such as `['ko', 'en']`. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string;
  /** ISO 4217 code of the region's currency, if it has one. */
  currencyCode: string | null;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getLocaleInfo(): LocaleInfo;
}

export interface Lifecycle {
  /** Reports each return to the foreground. Returns the unsubscriber. */
  addForegroundListener(listener: () => void): () => void;
}

/** Holds a copy of the settings, for use before the database is open. */
export interface SettingsCache {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

/** Records failures that the app recovers from. Nothing leaves the device. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
