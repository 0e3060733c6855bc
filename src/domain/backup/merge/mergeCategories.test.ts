import {
  addFields,
  changeField,
  LATER,
  LATEST,
  removeField,
} from '../../../../test/backup/recordBuilders';
import { buildCategory, buildField } from '../../../../test/builders';
import { isStatisticsDateField } from '../../category';
import { mergeCategories } from './mergeCategories';

const books = buildCategory('Books', [buildField('Author', 'text'), buildField('Read', 'date')]);

const listNames = categories => categories.map(category => category.name);
const listLabels = fields => fields.map(field => field.label);
const mergeVersions = (local, incoming) => mergeCategories([local], [incoming])[0];

describe('names', () => {
  it.each([
    [['Books'], ['Books'], ['Books (2)']],
    [['Books'], ['ＢＯＯＫＳ'], ['ＢＯＯＫＳ (2)']],
    [['Books', 'Books (2)'], ['Books'], ['Books (3)']],
    [['Books'], ['Books', 'Books (2)'], ['Books (3)', 'Books (2)']],
    [['𠮷'.repeat(40)], ['𠮷'.repeat(40)], [`${'𠮷'.repeat(36)} (2)`]],
  ])(
    'beside %j, different categories named %j arrive as %j',
    (localNames, names, expectedNames) => {
      const buildCategories = categoryNames => categoryNames.map(name => buildCategory(name));

      const merged = mergeCategories(buildCategories(localNames), buildCategories(names));

      expect(listNames(merged)).toEqual([...localNames, ...expectedNames]);
    },
  );

  it('lets two categories exchange their names', () => {
    const food = buildCategory('Food');
    const incoming = [
      { ...books, name: 'Food', updatedAt: LATER },
      { ...food, name: 'Books', updatedAt: LATER },
    ];

    expect(listNames(mergeCategories([books, food], incoming))).toEqual(['Food', 'Books']);
  });

  it('keeps the attributes of a newer local category', () => {
    const local = { ...books, name: 'Novels', updatedAt: LATER };

    expect(mergeVersions(local, books)).toBe(local);
  });
});

describe('fields', () => {
  it('takes the newer version of each field', () => {
    const local = changeField(books, 'Author', { label: 'Writer' });
    const incoming = changeField(books, 'Read', { label: 'Finished' });

    expect(listLabels(mergeVersions(local, incoming).fields)).toEqual([
      'Title',
      'Writer',
      'Finished',
    ]);
  });

  it('keeps a local field that a newer backup lacks', () => {
    const merged = mergeVersions(books, removeField(books, 'Author'));

    expect(listLabels(merged.fields)).toEqual(['Title', 'Read', 'Author']);
  });

  it('does not bring back a deleted field by itself', () => {
    const merged = mergeVersions(removeField(books, 'Author'), books);

    expect(listLabels(merged.fields)).toEqual(['Title', 'Read']);
  });

  it('numbers an added field whose label is in use', () => {
    const local = addFields(books, buildField('Notes', 'text'));
    const incoming = { ...addFields(books, buildField('Notes', 'tags')), updatedAt: LATEST };

    expect(mergeVersions(local, incoming).fields.slice(3)).toMatchObject([
      { label: 'Notes (2)', type: 'tags' },
      { label: 'Notes', type: 'text' },
    ]);
  });

  it('keeps the local card fields when both sides together have more than two', () => {
    const onCard = { isShownOnCard: true };
    const local = changeField(changeField(books, 'Author', onCard), 'Read', onCard);
    const incoming = addFields(books, buildField('Price', 'amount', onCard));

    const { fields } = mergeVersions(local, incoming);

    expect(listLabels(fields.filter(field => field.isShownOnCard))).toEqual(['Author', 'Read']);
  });

  it('keeps the local statistics date when each side has one', () => {
    const dated = { options: { isStatisticsDate: true } };
    const incoming = addFields(books, buildField('Bought', 'date', dated));

    const { fields } = mergeVersions(changeField(books, 'Read', dated), incoming);

    expect(listLabels(fields.filter(isStatisticsDateField))).toEqual(['Read']);
  });

  it('refuses more than 100 fields', () => {
    const fields = Array.from({ length: 97 }, (_, index) => buildField(`Field ${index}`, 'text'));
    const incoming = { ...addFields(books, buildField('Price', 'amount')), updatedAt: LATEST };

    expect(() => mergeVersions(addFields(books, ...fields), incoming)).toThrow(
      'backupTooManyFields {"name":"Books","max":100}',
    );
  });

  it('refuses a field that belongs to another local category', () => {
    const incoming = buildCategory('Food', [books.fields[1]]);

    expect(() => mergeCategories([books], [incoming])).toThrow('backupInvalidRecords');
  });
});
