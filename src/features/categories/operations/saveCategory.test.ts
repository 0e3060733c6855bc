import {
  buildCategory,
  buildField,
  getField,
  insertCategory,
  insertItem,
  writePhoto,
} from '../../../../test/builders';
import {
  buildChoiceRenames,
  buildFieldDeletion,
  buildFieldUpdate,
  insertDependents,
} from '../../../../test/categoryEdits';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { getCategory, listCategories } from '../../../db/categoryRepository';
import { getItem, listItemRecords } from '../../../db/items/readItems';
import { listTabs } from '../../../db/tabRepository';
import { createCategoryEdit, removeField } from '../../../domain/categoryEdit';
import { getDefaultConfiguration } from '../../../domain/field';
import { setItemValue } from '../../items/operations/setItemValue';
import { saveCategory } from './saveCategory';

const DEFINED_AT = Date.parse('2026-01-01T00:00:00Z');
const NOW = Date.parse('2027-01-09T12:00:00Z');

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function saveDefinition(category) {
  return saveCategory(context, createCategoryEdit(category));
}

describe('a new category', () => {
  it('is stored last, with a trimmed name', async () => {
    const food = await insertCategory(context, 'Food');
    const books = buildCategory(' Books ', [buildField('Author', 'text')]);

    await saveDefinition(books);

    expect(await listCategories(context.database)).toEqual([food, { ...books, name: 'Books' }]);
  });

  const listNumbers = (length: number) => Array.from({ length }, (_, index) => String(index));

  it.each([
    ['categoryNameTaken', buildCategory('ＦＯＯＤ')],
    ['invalidValue', buildCategory('x'.repeat(41))],
    [
      'tooManyFields',
      buildCategory(
        'Books',
        listNumbers(100).map(label => buildField(label, 'text')),
      ),
    ],
    [
      'tooManyChoices',
      buildCategory('Books', [
        buildField('Shelf', 'dropdown', { options: { choices: listNumbers(501) } }),
      ]),
    ],
  ])('is rejected with %s', async (code, category) => {
    await insertCategory(context, 'Food');

    await expect(saveDefinition(category)).rejects.toMatchObject({ code });
  });
});

describe('updatedAt', () => {
  async function listUpdateTimes(categoryId: string) {
    const category = await getCategory(context.database, categoryId);
    return [category, ...category.fields].map(record => record.updatedAt);
  }

  it('does not change when nothing changed', async () => {
    const books = await insertCategory(context, 'Books', [buildField('Price', 'amount')]);

    await saveDefinition(books);

    expect(await listUpdateTimes(books.id)).toEqual([DEFINED_AT, DEFINED_AT, DEFINED_AT]);
  });

  it('changes only on a renamed category', async () => {
    const books = await insertCategory(context, 'Books', [buildField('Price', 'amount')]);

    await saveDefinition({ ...books, name: 'Novels' });

    expect(await listUpdateTimes(books.id)).toEqual([NOW, DEFINED_AT, DEFINED_AT]);
  });

  it('changes only on an edited field', async () => {
    const books = await insertCategory(context, 'Books', [buildField('Price', 'amount')]);

    await saveCategory(context, buildFieldUpdate(books, 'Price', { label: 'Cost' }));

    expect(await listUpdateTimes(books.id)).toEqual([DEFINED_AT, DEFINED_AT, NOW]);
  });
});

it('refuses to replace the title field', async () => {
  const books = await insertCategory(context, 'Books', [
    buildField('Author', 'text', { isRequired: true }),
  ]);

  await expect(saveCategory(context, buildFieldDeletion(books, 'Title'))).rejects.toThrow(
    'must remain fields[0]',
  );
});

describe('retyping a field', () => {
  function retypeField(category, label: string) {
    return saveCategory(
      context,
      buildFieldUpdate(category, label, getDefaultConfiguration('number')),
    );
  }

  it.each([
    ['an active item', { Size: 'M' }, {}],
    ['a trashed item', { Size: 'M' }, { deletedAt: NOW }],
    ['an entry', {}, { entries: [{ day: '2027-01-01', values: { Size: 'M' } }] }],
  ])('is rejected if %s has a value', async (_name, values, overrides) => {
    const clothing = await insertCategory(context, 'Clothing', [
      buildField('Size', 'text', { isRepeatable: true }),
    ]);
    await insertItem(context, clothing, { Title: 'Coat', ...values }, overrides);

    await expect(retypeField(clothing, 'Size')).rejects.toMatchObject({
      code: 'fieldHasValues',
      params: { label: 'Size' },
    });
  });

  it('is rejected if an item has a photo', async () => {
    const books = await insertCategory(context, 'Books', [buildField('Cover', 'photo')]);
    await insertItem(context, books, { Title: 'Kokoro', Cover: [await writePhoto(context)] });

    await expect(retypeField(books, 'Cover')).rejects.toMatchObject({ code: 'fieldHasValues' });
  });

  it('treats a switch that is off as having no value', async () => {
    const books = await insertCategory(context, 'Books', [buildField('Read', 'switch')]);
    const item = await insertItem(context, books, { Title: 'Kokoro', Read: false });

    await retypeField(books, 'Read');

    const { values } = await getItem(context.database, item.id);
    expect(Object.values(values)).toEqual([{ type: 'text', text: 'Kokoro' }]);
  });

  it('deletes the change-log rows of the old type', async () => {
    const clothing = await insertCategory(context, 'Clothing', [buildField('Size', 'text')]);
    const item = await insertItem(context, clothing, { Title: 'Coat', Size: 'M' });
    await setItemValue(context, {
      itemId: item.id,
      fieldId: getField(clothing, 'Size').id,
      value: null,
    });

    await retypeField(clothing, 'Size');

    expect(await listItemRecords(context.database, [item.id])).toMatchObject([{ changes: [] }]);
  });
});

describe('deleting a field', () => {
  it('removes the files of its photos only', async () => {
    const books = await insertCategory(context, 'Books', [
      buildField('Cover', 'photo'),
      buildField('Receipt', 'photo'),
    ]);
    const cover = await writePhoto(context);
    const expectedFiles = context.services.fileSystem.listFiles();
    await insertItem(context, books, {
      Title: 'Kokoro',
      Cover: [cover],
      Receipt: [await writePhoto(context)],
    });

    await saveCategory(context, buildFieldDeletion(books, 'Receipt'));

    expect(context.services.fileSystem.listFiles()).toEqual(expectedFiles);
  });

  it('spares a field that was added after the edit began', async () => {
    const books = await insertCategory(context, 'Books');
    await saveDefinition({ ...books, fields: [...books.fields, buildField('Author', 'text')] });

    await saveDefinition({ ...books, name: 'Novels' });

    const { fields } = await getCategory(context.database, books.id);
    expect(fields.map(field => field.label)).toEqual(['Title', 'Author']);
  });
});

it('changes no row or file when a database step fails', async () => {
  const readState = async ({ database, services }, itemId) => ({
    categories: await listCategories(database),
    records: await listItemRecords(database, [itemId]),
    tabs: await listTabs(database),
    files: services.fileSystem.listFiles(),
  });

  await failEachStep({
    pattern: /^(?!remove)/,
    arrange: async () => {
      const state = await createTestContext();
      const food = await insertCategory(state, 'Food', [
        buildField('Place', 'dropdown', { options: { choices: ['Fridge'] } }),
        buildField('Photos', 'photo'),
      ]);
      const item = await insertItem(state, food, {
        Title: 'Tofu',
        Place: 'Fridge',
        Photos: [await writePhoto(state)],
      });
      await insertDependents(state, food, 'Place', 'Fridge');
      const renameEdit = buildChoiceRenames(food, 'Place', { from: 'Fridge', to: 'Cooler' });
      const edit = removeField(renameEdit, getField(food, 'Photos').id);
      return { ...state, item, edit, expected: await readState(state, item.id) };
    },
    act: state => saveCategory(state, state.edit),
    assert: async (state, { isRejected }) => {
      expect(isRejected).toBe(true);
      expect(await readState(state, state.item.id)).toEqual(state.expected);
    },
  });
});
