import type { DeviceLocale } from '../../src/services/device';

/** Browsers do not report a region's currency. */
const CURRENCY_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IT: 'EUR',
  JP: 'JPY',
  KR: 'KRW',
  US: 'USD',
};

/** Drops a POSIX modifier, as in `en-US@posix`, which is not valid in a BCP 47 tag. */
function parseLocale(tag: string): Intl.Locale {
  return new Intl.Locale(tag.replace(/@.*/, ''));
}

export const deviceLocale: DeviceLocale = {
  getLocaleInfo() {
    const locale = parseLocale(navigator.language);
    const regionCode = locale.maximize().region ?? 'US';
    const numberParts = new Intl.NumberFormat(locale).formatToParts(1_000_000.5);
    const timeOptions = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
    return {
      languageCodes: navigator.languages.map(tag => parseLocale(tag).language),
      regionCode,
      currencyCode: CURRENCY_BY_REGION[regionCode] ?? null,
      decimalSeparator: numberParts.find(part => part.type === 'decimal')?.value ?? '.',
      groupingSeparator: numberParts.find(part => part.type === 'group')?.value ?? ',',
      uses24HourClock: !timeOptions.hour12,
    };
  },
};
