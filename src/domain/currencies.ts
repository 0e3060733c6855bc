import { data as currencyRecords } from 'currency-codes';

const DEFAULT_DECIMAL_COUNT = 2;

const decimalCountByCode = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

/** ISO 4217 codes in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = [...decimalCountByCode.keys()];

/** `code` must be uppercase. */
export function isCurrencyCode(code: string): boolean {
  return decimalCountByCode.has(code);
}

/** Returns the ISO 4217 minor unit: 0 for JPY, 2 for USD, 3 for KWD. */
export function getCurrencyDecimals(code: string): number {
  return decimalCountByCode.get(code) ?? DEFAULT_DECIMAL_COUNT;
}
