/** Returns the distinct currencies: `defaultCurrency` first, then from the most used. */
export function listCurrencies(
  aggregates: readonly { currency: string | null; count: number }[],
  defaultCurrency: string,
): string[] {
  const valueCounts = new Map<string, number>();
  for (const { currency, count } of aggregates) {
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
