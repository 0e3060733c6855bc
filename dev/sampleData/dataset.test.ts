import { getCategoryById, getRepeatableFields } from '../../src/domain/category';
import { validateItemValue } from '../../src/domain/validateValue';
import { buildDataset } from './dataset';
import { generateDataset } from './generateDataset';
import { SAMPLE_ITEMS } from './items';

const now = Date.parse('2027-03-15T12:00:00Z');

function listRecords({ batches, categories }) {
  return [...batches]
    .flat()
    .map(record => ({ record, category: getCategoryById(categories, record.categoryId) }));
}

function listGeneratedValues(seed) {
  const dataset = generateDataset({ itemCount: 50, seed, now });
  return listRecords(dataset).map(({ record }) =>
    Object.values(record.values).filter(value => value.type !== 'photo'),
  );
}

describe.each([
  ['sample', () => buildDataset([SAMPLE_ITEMS], 'ko', now)],
  ['generated', () => generateDataset({ itemCount: 300, seed: 1, now })],
])('the %s dataset', (_name, createDataset) => {
  it('holds only values that the Item Editor accepts', () => {
    const issues = listRecords(createDataset()).flatMap(({ record, category }) =>
      category.fields.flatMap(
        field => validateItemValue(category, field, record.values[field.id]) ?? [],
      ),
    );

    expect(issues).toEqual([]);
  });

  it('has entry values only for repeatable fields', () => {
    const unexpectedFieldIds = listRecords(createDataset()).flatMap(({ record, category }) =>
      record.entries
        .flatMap(entry => Object.keys(entry.values))
        .filter(fieldId => !getRepeatableFields(category).some(field => field.id === fieldId)),
    );

    expect(unexpectedFieldIds).toEqual([]);
  });
});

describe('generateDataset', () => {
  it('yields itemCount records in batches', () => {
    const { batches } = generateDataset({ itemCount: 1200, seed: 1, now });

    expect([...batches].map(batch => batch.length)).toEqual([500, 500, 200]);
  });

  it('repeats its values for one seed', () => {
    expect(listGeneratedValues(7)).toEqual(listGeneratedValues(7));
  });

  it('varies its values between seeds', () => {
    expect(listGeneratedValues(7)).not.toEqual(listGeneratedValues(8));
  });
});
