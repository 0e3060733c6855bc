import { type Category, getCategoryById } from '../category';
import type { ItemDetail } from '../item';
import { filterByCurrency, listCurrencies } from '../statistics/currencyGroups';
import { isInTotals } from '../statistics/definition';

export interface SelectionTotal {
  currency: string;
  /** Uses `AMOUNT_SCALE`. */
  sum: bigint;
}

/** Sums current values, not every entry, so that a total matches the amounts printed with it. */
export function computeSelectionTotals(
  items: readonly ItemDetail[],
  categories: readonly Category[],
  defaultCurrency: string,
): SelectionTotal[] {
  const amounts = items.flatMap(item => {
    const { fields } = getCategoryById(categories, item.categoryId);
    return fields.filter(isInTotals).flatMap(field => {
      const value = item.currentValues[field.id];
      return value?.type === 'amount' ? [{ ...value, count: 1 }] : [];
    });
  });
  return listCurrencies(amounts, defaultCurrency).map(currency => ({
    currency,
    sum: filterByCurrency(amounts, currency).reduce((sum, { scaled }) => sum + BigInt(scaled), 0n),
  }));
}
