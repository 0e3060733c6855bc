import { data as currencyRecords } from 'currency-codes';

const DEFAULT_DECIMAL_COUNT = 2;

/** ISO 4217 also assigns codes to funds, metals, units of account, testing and "no currency". */
const NON_CURRENCY_CODES = `BOV CHE CHW CLF COU MXV USN UYI UYW
  XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX`.split(/\s+/);

const decimalCountByCode = new Map(
  currencyRecords
    .filter(({ code }) => !NON_CURRENCY_CODES.includes(code))
    .map(({ code, digits }) => [code, digits]),
);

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
