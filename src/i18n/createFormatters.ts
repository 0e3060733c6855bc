import type { Language } from '../domain/settings';
import type { LocaleInfo } from '../services/device';
import { createTranslator } from './createI18n';
import { getCurrencyName } from './formatters/currencyFormatters';
import { createDateFormatters } from './formatters/dateFormatters';
import { createNumberFormatters } from './formatters/numberFormatters';
import { createValueFormatter } from './formatters/valueFormatter';

/** Words follow `language`. Separators, date order and the clock follow the device region. */
export function createFormatters(language: Language, localeInfo: LocaleInfo) {
  const { regionCode, decimalSeparator, groupingSeparator, uses24HourClock } = localeInfo;
  const locale = `${language}-${regionCode}`;
  const separators = { decimalSeparator, groupingSeparator };
  const t = createTranslator(language, separators);
  const dateFormatters = createDateFormatters(t, locale, uses24HourClock);
  const numberFormatters = createNumberFormatters(language, separators);

  return {
    /** BCP 47 tag, such as `en-DE`. */
    locale,
    uses24HourClock,
    separators,
    ...dateFormatters,
    ...numberFormatters,
    getCurrencyName: (code: string) => getCurrencyName(code, language),
    formatValue: createValueFormatter(t, dateFormatters, numberFormatters),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
