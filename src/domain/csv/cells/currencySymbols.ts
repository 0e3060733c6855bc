import { isCurrencyCode } from '../../currencies';

/** The first currency of each list is the symbol's usual meaning. */
const CURRENCIES_BY_SYMBOL = new Map([
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP']],
  ['US$', ['USD']],
  ['CA$', ['CAD']],
  ['A$', ['AUD']],
  ['NZ$', ['NZD']],
  ['HK$', ['HKD']],
  ['NT$', ['TWD']],
  ['R$', ['BRL']],
  ['€', ['EUR']],
  ['£', ['GBP']],
  ['¥', ['JPY', 'CNY']],
  ['JP¥', ['JPY']],
  ['CN¥', ['CNY']],
  ['₩', ['KRW']],
  ['₹', ['INR']],
  ['₫', ['VND']],
  ['฿', ['THB']],
  ['₱', ['PHP']],
  ['zł', ['PLN']],
  ['원', ['KRW']],
  ['엔', ['JPY']],
  ['달러', ['USD']],
  ['유로', ['EUR']],
  ['円', ['JPY']],
  ['ウォン', ['KRW']],
  ['ドル', ['USD']],
  ['ユーロ', ['EUR']],
]);

/** Returns the currency of a symbol or code. A shared symbol prefers `expectedCurrency`. */
export function findCurrency(symbol: string, expectedCurrency?: string): string | null {
  if (isCurrencyCode(symbol)) {
    return symbol;
  }
  const currencies = CURRENCIES_BY_SYMBOL.get(symbol) ?? [];
  return currencies.find(currency => currency === expectedCurrency) ?? currencies[0] ?? null;
}
