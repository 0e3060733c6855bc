import type { Language } from '../../domain/settings';
import currencyLabels from './currencyLabels.json';

type CurrencyLabel = Record<Language, string> & { symbol?: string };

// Hermes has no Intl.DisplayNames. The names and symbols are those of Unicode CLDR 48
// (© Unicode, Inc., Unicode License v3), as Node's Intl reports them.
const labelsByCode: Partial<Record<string, CurrencyLabel>> = currencyLabels;

export function getCurrencyName(code: string, language: Language): string {
  return labelsByCode[code]?.[language] ?? code;
}

/** Returns the text before an amount's digits: `$`, `CA$`, or `CHF ` if there is no symbol. */
export function getCurrencyPrefix(code: string): string {
  const symbol = labelsByCode[code]?.symbol ?? code;
  return /[A-Z]$/.test(symbol) ? `${symbol} ` : symbol;
}
