/** Some values that share a currency, which is null unless they are amounts. */
export interface CurrencyGroup {
  currency: string | null;
  count: number;
}

/** Returns the distinct currencies: `defaultCurrency` first, then from the most used. */
export function listCurrencies(
  groups: readonly CurrencyGroup[],
  defaultCurrency: string,
): string[] {
  const valueCounts = new Map<string, number>();
  for (const { currency, count } of groups) {
    if (currency !== null) {
      valueCounts.set(currency, (valueCounts.get(currency) ?? 0) + count);
    }
  }
  const otherCurrencies = [...valueCounts]
    .filter(([currency]) => currency !== defaultCurrency)
    .sort(
      ([firstCurrency, firstCount], [secondCurrency, secondCount]) =>
        secondCount - firstCount || (firstCurrency < secondCurrency ? -1 : 1),
    )
    .map(([currency]) => currency);
  return valueCounts.has(defaultCurrency) ? [defaultCurrency, ...otherCurrencies] : otherCurrencies;
}

/** A null `currency` keeps every group, as a count over all currencies needs. */
export function filterByCurrency<Group extends CurrencyGroup>(
  groups: readonly Group[],
  currency: string | null,
): Group[] {
  return groups.filter(group => currency === null || group.currency === currency);
}
