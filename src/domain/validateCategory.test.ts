import { buildCategory, buildField } from '../../test/builders';
import { validateCategoryName, validateFieldLabel } from './validateCategory';

describe('validateCategoryName', () => {
  const categories = [buildCategory('Books'), buildCategory('Café')];

  it.each([
    ['Food', undefined],
    ['   ', 'required'],
    ['📚'.repeat(40), undefined],
    ['x'.repeat(41), 'tooLong'],
    [' books ', 'nameTaken'],
    ['Ｂｏｏｋｓ', 'nameTaken'],
    ['Cafe\u0301', 'nameTaken'],
  ])('reports %j as %s', (name, expectedCode) => {
    expect(validateCategoryName(buildCategory(name), categories)?.code).toBe(expectedCode);
  });

  it('accepts the stored name of the same category', () => {
    expect(validateCategoryName(categories[0], categories)).toBeNull();
  });
});

describe('validateFieldLabel', () => {
  it.each([
    ['Author', undefined],
    ['', 'required'],
    ['title', 'labelTaken'],
    ['x'.repeat(121), 'tooLong'],
  ])('reports %j as %s', (label, expectedCode) => {
    expect(validateFieldLabel(buildField(label, 'text'), buildCategory('Books'))?.code).toBe(
      expectedCode,
    );
  });

  it('accepts an unchanged label that another field shares', () => {
    const field = buildField('Size', 'number');
    const category = buildCategory('Clothing', [buildField('Size', 'text'), field]);

    expect(validateFieldLabel(field, category)).toBeNull();
  });
});
