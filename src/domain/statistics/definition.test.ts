import { buildCategory, buildField, getField } from '../../../test/builders';
import { changeCategory, changeField, createDefinition, resolveDefinition } from './definition';

const shop = buildField('Shop', 'text');
const price = buildField('Price', 'amount');
const purchases = buildCategory('Purchases', [shop, price]);
const notes = buildCategory('Notes');
const averagePrice = {
  categoryId: purchases.id,
  fieldId: price.id,
  aggregation: 'average',
  grouping: 'tag',
} as const;

describe('editing a definition', () => {
  it('starts with the sum of the first amount or number field', () => {
    expect(createDefinition(purchases, 'day')).toMatchObject({
      fieldId: price.id,
      aggregation: 'sum',
    });
  });

  it('prefers an amount to an earlier number field', () => {
    const books = buildCategory('Books', [buildField('Rating', 'number'), price]);

    expect(createDefinition(books, 'day').fieldId).toBe(price.id);
  });

  it('counts the items of a category without numbers, and keeps the grouping', () => {
    expect(changeCategory(averagePrice, notes)).toEqual({
      categoryId: notes.id,
      fieldId: getField(notes, 'Title').id,
      aggregation: 'count',
      grouping: 'tag',
    });
  });

  it('changes nothing when the same category is chosen again', () => {
    expect(changeCategory(averagePrice, purchases)).toEqual(averagePrice);
  });

  it('switches to a count for a field without numbers', () => {
    expect(changeField(averagePrice, shop)).toMatchObject({
      fieldId: shop.id,
      aggregation: 'count',
    });
  });
});

describe('resolveDefinition', () => {
  it.each([
    [null, [purchases]],
    ['categoryDeleted', [notes]],
    ['fieldDeleted', [{ ...purchases, fields: [shop] }]],
    ['fieldRetyped', [{ ...purchases, fields: [{ ...shop, id: price.id }] }]],
  ])('reports the problem %s', (expected, categories) => {
    expect(resolveDefinition(averagePrice, categories).problem).toBe(expected);
  });
});
