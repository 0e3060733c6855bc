import { buildAmount, buildCategory, buildField, buildValues } from '../../../test/builders';
import { MAX_SCALED_VALUE } from '../decimal';
import { computeSelectionTotals } from './selectionTotals';

const category = buildCategory('Things', [
  buildField('Price', 'amount'),
  buildField('Estimate', 'amount', { options: { isInTotals: false } }),
]);

function computeTotals(valuesPerItem) {
  const items = valuesPerItem.map(values => ({
    categoryId: category.id,
    currentValues: buildValues(category, values),
  }));
  return computeSelectionTotals(items, [category], 'USD');
}

it('sums each currency separately, the default currency first', () => {
  const totals = computeTotals([{ Price: buildAmount(20, 'EUR') }, { Price: 0.1 }, { Price: 0.2 }]);

  expect(totals).toEqual([
    { currency: 'USD', sum: 30n },
    { currency: 'EUR', sum: 2000n },
  ]);
});

it('skips a field that is left out of totals', () => {
  expect(computeTotals([{ Price: 10, Estimate: 99 }])).toEqual([{ currency: 'USD', sum: 1000n }]);
});

it('sums 500 maximum amounts exactly', () => {
  const values = { Price: { type: 'amount', scaled: MAX_SCALED_VALUE, currency: 'USD' } };

  expect(computeTotals(Array(500).fill(values))).toEqual([
    { currency: 'USD', sum: 499_999_999_999_999_500n },
  ]);
});
