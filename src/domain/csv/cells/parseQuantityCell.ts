import { getCurrencyDecimals } from '../../currencies';
import { AMOUNT_SCALE, type DecimalMark, NUMBER_SCALE } from '../../decimal';
import { getNameKey } from '../../text';
import { acceptValue } from '../../validation';
import { type Cell, type CellResult, rejectCell } from './cell';
import { findCurrency } from './currencySymbols';
import { parseNumberText, type Quantity, splitQuantity } from './quantity';

/** Shift_JIS and CP949 store the yen and won signs as the byte of a backslash. */
const LOCAL_CURRENCY_SIGN = '\\';
const DECIMAL_POINT_PREFIXES = ['$', '£', LOCAL_CURRENCY_SIGN];

/** In $1,200 and 4,500원 the comma cannot be a decimal mark. */
function hasThousandsComma({ prefix, numberText }: Quantity, currency: string): boolean {
  return (
    /^\d+,\d{3}$/.test(numberText) &&
    (DECIMAL_POINT_PREFIXES.includes(prefix) || getCurrencyDecimals(currency) === 0)
  );
}

/** A symbol in the cell takes precedence over `detail`, and `detail` over `fieldCurrency`. */
function resolveCurrency(
  { prefix, suffix }: Quantity,
  detail: string,
  fieldCurrency: string,
): string | null {
  return [detail.toUpperCase(), prefix, suffix]
    .filter(symbol => symbol !== '' && symbol !== LOCAL_CURRENCY_SIGN)
    .reduce<string | null>(
      (currency, symbol) => currency && findCurrency(symbol, currency),
      fieldCurrency,
    );
}

export function parseAmountCell(
  { text, detail }: Cell,
  fieldCurrency: string,
  decimalMark: DecimalMark,
): CellResult {
  const quantity = splitQuantity(text);
  if (!quantity) {
    return rejectCell({ code: 'invalidNumber' });
  }
  const currency = resolveCurrency(quantity, detail, fieldCurrency);
  if (!currency) {
    return rejectCell({ code: 'invalidCurrency' });
  }
  const mark = hasThousandsComma(quantity, currency) ? '.' : decimalMark;
  const result = parseNumberText(quantity.numberText, AMOUNT_SCALE, mark);
  return result.isValid ? acceptValue({ type: 'amount', scaled: result.value, currency }) : result;
}

/** Rejects any unit other than `unit`, because no value is converted. */
export function parseNumberCell(text: string, unit: string, decimalMark: DecimalMark): CellResult {
  const quantity = splitQuantity(text);
  if (!quantity) {
    return rejectCell({ code: 'invalidNumber' });
  }
  const symbol = quantity.prefix + quantity.suffix;
  if (symbol !== '' && getNameKey(symbol) !== getNameKey(unit)) {
    return rejectCell({ code: quantity.prefix === '' ? 'unexpectedUnit' : 'invalidNumber' });
  }
  const result = parseNumberText(quantity.numberText, NUMBER_SCALE, decimalMark);
  return result.isValid ? acceptValue({ type: 'number', scaled: result.value }) : result;
}
