import type { RepeatEntry } from '../item';

/** An entry's value for an amount or number field. `currency` is null for a number. */
export interface NumericEntryValue {
  fieldId: string;
  currency: string | null;
  scaled: number;
}

export interface ComparedEntry extends RepeatEntry {
  /** By field id, the scaled value minus the previous one. A first value has no key. */
  differences: Record<string, number>;
}

function listNumericValues({ values }: RepeatEntry): NumericEntryValue[] {
  return Object.entries(values).flatMap(([fieldId, value]) => {
    const currency = value.type === 'amount' ? value.currency : null;
    return 'scaled' in value ? [{ fieldId, currency, scaled: value.scaled }] : [];
  });
}

function getSeriesKey({ fieldId, currency }: NumericEntryValue): string {
  return `${fieldId}/${currency}`;
}

/**
 * Compares each amount and number with the nearest earlier one of the same field and currency.
 * `entries` are oldest first. If they are one page, `precedingValues` are the latest before it.
 */
export function compareEntries(
  entries: readonly RepeatEntry[],
  precedingValues: readonly NumericEntryValue[] = [],
): ComparedEntry[] {
  const previousValues = new Map(precedingValues.map(value => [getSeriesKey(value), value]));
  return entries.map(entry => {
    const differences: Record<string, number> = {};
    for (const value of listNumericValues(entry)) {
      const previousValue = previousValues.get(getSeriesKey(value));
      if (previousValue) differences[value.fieldId] = value.scaled - previousValue.scaled;
      previousValues.set(getSeriesKey(value), value);
    }
    return { ...entry, differences };
  });
}
