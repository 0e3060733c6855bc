import { buildCategory, buildField, getField } from '../../../test/builders';
import { createTranslator } from '../../i18n/createI18n';
import { describeSort, listSortOptions } from './sortOptions';

const t = createTranslator('en');
const category = buildCategory('Food', [
  buildField('Price', 'amount'),
  buildField('Photos', 'photo'),
  buildField('Opened', 'switch'),
]);

it('offers the built-in sorts and every field but the title and photos', () => {
  const labels = listSortOptions(t, [category]).map(option => option.label);

  expect(labels).toEqual(['Last updated', 'Date added', 'Title', 'Alert date', 'Price', 'Opened']);
});

it.each([
  ['Recently updated', { by: 'updatedAt', direction: 'desc' }],
  ['Date added · Oldest first', { by: 'createdAt', direction: 'asc' }],
  ['Title · Z to A', { by: 'title', direction: 'desc' }],
  [
    'Price · Lowest first',
    { by: 'field', fieldId: getField(category, 'Price').id, direction: 'asc' },
  ],
  ['Opened', { by: 'field', fieldId: getField(category, 'Opened').id, direction: 'asc' }],
  ['Sort', { by: 'field', fieldId: 'deleted', direction: 'asc' }],
])('describes a sort as %j', (expectedDescription, sort) => {
  expect(describeSort(t, sort, [category])).toBe(expectedDescription);
});
