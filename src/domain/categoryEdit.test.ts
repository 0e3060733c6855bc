import { buildCategory, buildField, getField } from '../../test/builders';
import { getRepeatableFields, isStatisticsDateField } from './category';
import { hasCategoryChanges } from './categoryChanges';
import {
  applyFieldEdit,
  createBlankCategory,
  createCategoryEdit,
  listRepeatableCandidates,
  removeField,
  setCategoryRepeatable,
} from './categoryEdit';
import { createFieldEdit } from './fieldEdit';

const listLabels = fields => fields.map(field => field.label);

function addField(category, field, overrides = {}) {
  return applyFieldEdit(createCategoryEdit(category), { ...createFieldEdit(field), ...overrides });
}

it('gives a blank category the first unused color', () => {
  const categories = [buildCategory('Books', [], { color: '#3478F6' })];

  expect(createBlankCategory('Title', categories, 0).color).toBe('#9D7A4F');
});

describe('applyFieldEdit', () => {
  it('makes the category repeatable when the field repeats', () => {
    const { category } = addField(
      buildCategory('Coffee'),
      buildField('Price', 'amount', { isRepeatable: true }),
    );

    expect(category.isRepeatable).toBe(true);
  });

  it('moves the statistics date to the edited field', () => {
    const overrides = { options: { isStatisticsDate: true } };
    const books = buildCategory('Books', [buildField('Bought', 'date', overrides)]);

    const { category } = addField(books, buildField('Finished', 'date', overrides));

    expect(listLabels(category.fields.filter(isStatisticsDateField))).toEqual(['Finished']);
  });

  it('takes the replaced field off the card', () => {
    const overrides = { isShownOnCard: true };
    const books = buildCategory('Books', [
      buildField('Author', 'text', overrides),
      buildField('Pages', 'number', overrides),
    ]);

    const { category } = addField(books, buildField('Price', 'amount', overrides), {
      replacedCardFieldId: getField(books, 'Pages').id,
    });

    expect(listLabels(category.fields.filter(field => field.isShownOnCard))).toEqual([
      'Author',
      'Price',
    ]);
  });
});

describe('setCategoryRepeatable', () => {
  const fields = [
    buildField('Price', 'amount'),
    buildField('Weight', 'number'),
    buildField('Shop', 'url'),
  ];

  it('makes the numeric fields repeatable if no field is', () => {
    const category = setCategoryRepeatable(buildCategory('Coffee', fields), true);

    expect(listLabels(getRepeatableFields(category))).toEqual(['Price', 'Weight']);
  });

  it('keeps the chosen fields when it is turned off and on again', () => {
    const coffee = buildCategory('Coffee', [
      ...fields,
      buildField('Roast', 'text', { isRepeatable: true }),
    ]);

    const category = setCategoryRepeatable(setCategoryRepeatable(coffee, false), true);

    expect(listLabels(getRepeatableFields(category))).toEqual(['Roast']);
  });
});

it('offers neither the title, a photo nor an alert date as repeatable', () => {
  const category = buildCategory('Food', [
    buildField('Photos', 'photo'),
    buildField('Expiry', 'alertDate'),
    buildField('Notes', 'text'),
  ]);

  expect(listLabels(listRepeatableCandidates(category))).toEqual(['Notes']);
});

it('has no changes after a field is added and removed again', () => {
  const books = buildCategory('Books');
  const field = buildField('Author', 'text');

  expect(hasCategoryChanges(books, removeField(addField(books, field), field.id))).toBe(false);
});
