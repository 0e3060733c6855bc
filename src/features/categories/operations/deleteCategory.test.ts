import { buildField, insertCategory, insertItem, writePhoto } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep, injectFault } from '../../../../test/faultInjection';
import { listCategories } from '../../../db/categoryRepository';
import { listItemRecords } from '../../../db/items/readItems';
import { deleteCategory } from './deleteCategory';
import { getCategoryUsage } from './getUsage';

async function createContextWithTrashedBook() {
  const context = await createTestContext();
  const books = await insertCategory(context, 'Books', [buildField('Cover', 'photo')]);
  const values = { Title: 'Kokoro', Cover: [await writePhoto(context)] };
  const item = await insertItem(context, books, values, { deletedAt: 1 });
  return { ...context, books, item };
}

it('rejects a category that has an active item', async () => {
  const context = await createContextWithTrashedBook();
  await insertItem(context, context.books, { Title: 'Botchan' });

  await expect(deleteCategory(context, context.books.id)).rejects.toMatchObject({
    code: 'categoryHasItems',
  });
});

it('lists trashed items among those to move first', async () => {
  const context = await createContextWithTrashedBook();
  const activeItem = await insertItem(context, context.books, { Title: 'Botchan' });

  const { itemIds } = await getCategoryUsage(context, context.books.id);

  expect(new Set(itemIds)).toEqual(new Set([activeItem.id, context.item.id]));
});

it('deletes the trashed items and their photo files', async () => {
  const context = await createContextWithTrashedBook();

  await deleteCategory(context, context.books.id);

  expect(await listItemRecords(context.database, [context.item.id])).toEqual([]);
  expect(context.services.fileSystem.listFiles()).toEqual([]);
});

it('leaves other categories', async () => {
  const context = await createContextWithTrashedBook();
  const food = await insertCategory(context, 'Food');

  await deleteCategory(context, context.books.id);

  expect(await listCategories(context.database)).toEqual([food]);
});

it('succeeds if a photo file cannot be removed after the commit', async () => {
  const context = await createContextWithTrashedBook();
  await injectFault(context.services, { pattern: /^remove/ });

  await deleteCategory(context, context.books.id);

  expect(await listCategories(context.database)).toEqual([]);
});

it('changes no row or file when a database step fails', async () => {
  await failEachStep({
    pattern: /^(?!remove)/,
    arrange: createContextWithTrashedBook,
    act: context => deleteCategory(context, context.books.id),
    assert: async ({ database, services, item }, { isRejected }) => {
      expect(isRejected).toBe(true);
      expect(await listItemRecords(database, [item.id])).toEqual([item]);
      expect(services.fileSystem.listFiles()).toHaveLength(2);
    },
  });
});
