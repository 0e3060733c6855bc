import { getCurrencyDecimals } from '../../domain/currencies';
import {
  AMOUNT_SCALE,
  NUMBER_SCALE,
  type NumberSeparators,
  serializeDecimal,
} from '../../domain/decimal';
import type { Language } from '../../domain/settings';
import { getCurrencyPrefix } from './currencyFormatters';
import { formatPlainDecimal } from './plainDecimal';

/** The suffix at index `i` denotes `base ** i`. */
interface UnitSystem {
  base: number;
  suffixes: string[];
}

const COMPACT_UNITS: Record<Language, UnitSystem> = {
  en: { base: 1000, suffixes: ['', 'K', 'M', 'B', 'T'] },
  ko: { base: 10_000, suffixes: ['', '만', '억', '조'] },
  ja: { base: 10_000, suffixes: ['', '万', '億', '兆'] },
};
export const COMPACT_SIGNIFICANT_DIGITS = 4;

const BYTE_UNITS: UnitSystem = { base: 1000, suffixes: [' B', ' KB', ' MB', ' GB', ' TB'] };
const BYTE_SIGNIFICANT_DIGITS = 3;
/** Units that follow a number without a space: %, °, and those in kana, kanji or Hangul. */
const UNSPACED_UNIT_PATTERN = /^[%°\u3041-\u30ff\u4e00-\u9fff\uac00-\ud7a3]/;

function getSign(value: number | bigint): string {
  return value < 0 ? '-' : '';
}

export function createNumberFormatters(language: Language, separators: NumberSeparators) {
  // Works on the digits, since Intl.NumberFormat on Hermes converts its argument to a double.
  function formatMagnitude(scaled: number | bigint, scale: number, minDecimalCount: number) {
    const plainDecimal = serializeDecimal(scaled, scale, '.', minDecimalCount);
    return formatPlainDecimal(plainDecimal.replace('-', ''), separators);
  }

  function abbreviateMagnitude(value: number, units: UnitSystem, significantDigits: number) {
    const roundValue = (unrounded: number) => Number(unrounded.toPrecision(significantDigits));
    let magnitude = roundValue(Math.abs(value));
    let unitIndex = 0;
    while (magnitude >= units.base && unitIndex < units.suffixes.length - 1) {
      magnitude = roundValue(magnitude / units.base);
      unitIndex += 1;
    }
    return `${formatPlainDecimal(String(magnitude), separators)}${units.suffixes[unitIndex]}`;
  }

  return {
    formatCount(count: number): string {
      return formatPlainDecimal(String(count), separators);
    },

    /** `scaled` is an integer at NUMBER_SCALE. */
    formatNumber(scaled: number | bigint, unit = ''): string {
      const text = getSign(scaled) + formatMagnitude(scaled, NUMBER_SCALE, 0);
      return unit === '' || UNSPACED_UNIT_PATTERN.test(unit) ? text + unit : `${text} ${unit}`;
    },

    /** `scaled` is an integer at AMOUNT_SCALE. Decimals beyond the currency's own are kept. */
    formatAmount(scaled: number | bigint, currency: string): string {
      const magnitude = formatMagnitude(scaled, AMOUNT_SCALE, getCurrencyDecimals(currency));
      return getSign(scaled) + getCurrencyPrefix(currency) + magnitude;
    },

    /** Returns a rounded axis label, such as `1.2K` or `₩120만`. `value` is not scaled. */
    formatCompact(value: number, currency?: string): string {
      const prefix = currency ? getCurrencyPrefix(currency) : '';
      const magnitude = abbreviateMagnitude(
        value,
        COMPACT_UNITS[language],
        COMPACT_SIGNIFICANT_DIGITS,
      );
      return getSign(value) + prefix + magnitude;
    },

    /** Uses decimal units, as both systems' file managers do. */
    formatByteCount(byteCount: number): string {
      return abbreviateMagnitude(byteCount, BYTE_UNITS, BYTE_SIGNIFICANT_DIGITS);
    },
  };
}

export type NumberFormatters = ReturnType<typeof createNumberFormatters>;
