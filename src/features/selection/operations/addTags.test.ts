import {
  buildField,
  buildItemRecord,
  getField,
  insertCategory,
  insertItem,
  insertItemRecords,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { failEachStep } from '../../../../test/faultInjection';
import { getCategory, listCategories } from '../../../db/categoryRepository';
import { listItemDetails, listItemRecords } from '../../../db/items/readItems';
import { listMatchingTags } from '../../../db/tagRepository';
import { addTags } from './addTags';

const TAGGED_AT = Date.parse('2027-01-10T12:00:00Z');

function addGiftTag(context, items, overrides = {}) {
  context.services.clock.setTime(TAGGED_AT);
  const itemIds = items.map(item => item.id);
  return addTags(context, { itemIds, tags: ['gift'], newFieldLabel: 'Tags', ...overrides });
}

async function getCurrentTags({ database }, item, label = 'Tags') {
  const [detail] = await listItemDetails(database, [item.id]);
  const field = getField(await getCategory(database, item.categoryId), label);
  return detail.currentValues[field.id]?.tags;
}

async function createContextWithItem(fields, values = {}, overrides = {}) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Things', fields);
  const item = await insertItem(context, category, { Title: 'Teapot', ...values }, overrides);
  return { context, category, item };
}

it('appends the tag to the existing tags', async () => {
  const { context, item } = await createContextWithItem([buildField('Tags', 'tags')], {
    Tags: ['kitchen'],
  });

  await addGiftTag(context, [item]);

  expect(await getCurrentTags(context, item)).toEqual(['kitchen', 'gift']);
});

it('records the edit in the change log', async () => {
  const { context, item } = await createContextWithItem([buildField('Tags', 'tags')]);

  await addGiftTag(context, [item]);

  expect(await listItemRecords(context.database, [item.id])).toMatchObject([
    { updatedAt: TAGGED_AT, changes: [{ oldValue: null, newValue: { tags: ['gift'] } }] },
  ]);
});

it('leaves an item unchanged that has the tag in another spelling', async () => {
  const { context, item } = await createContextWithItem([buildField('Tags', 'tags')], {
    Tags: ['Gift'],
  });

  await addGiftTag(context, [item]);

  expect(await listItemRecords(context.database, [item.id])).toEqual([item]);
});

describe('in a category without a tags field', () => {
  it('adds the field', async () => {
    const { context, item } = await createContextWithItem([]);

    await addGiftTag(context, [item]);

    expect(await getCurrentTags(context, item)).toEqual(['gift']);
  });

  it('numbers the label if another field has it', async () => {
    const { context, item } = await createContextWithItem([buildField('tags', 'text')]);

    await addGiftTag(context, [item]);

    expect(await getCurrentTags(context, item, 'Tags (2)')).toEqual(['gift']);
  });

  it('skips the items if newFieldLabel is null', async () => {
    const { context, category, item } = await createContextWithItem([]);

    const taggedCount = await addGiftTag(context, [item], { newFieldLabel: null });

    expect(taggedCount).toBe(0);
    expect(await listCategories(context.database)).toEqual([category]);
  });

  it('refuses a 101st field', async () => {
    const fields = Array.from({ length: 99 }, (_, index) => buildField(`Field ${index}`, 'text'));
    const { context, item } = await createContextWithItem(fields);

    await expect(addGiftTag(context, [item])).rejects.toMatchObject({ code: 'tooManyFields' });
  });
});

describe('with a repeatable tags field', () => {
  const buildRepeatableField = () => buildField('Tags', 'tags', { isRepeatable: true });
  const entries = [
    { day: '2027-01-01', values: { Tags: ['old'] } },
    { day: '2027-01-05', values: { Tags: ['fresh'] } },
  ];

  it('extends the current value that an entry supplies', async () => {
    const { context, item } = await createContextWithItem(
      [buildRepeatableField()],
      {},
      { entries },
    );

    await addGiftTag(context, [item]);

    expect(await getCurrentTags(context, item)).toEqual(['fresh', 'gift']);
  });

  it('logs the change to the entry', async () => {
    const { context, item } = await createContextWithItem(
      [buildRepeatableField()],
      {},
      { entries },
    );

    await addGiftTag(context, [item]);

    const [record] = await listItemRecords(context.database, [item.id]);
    expect(record.changes).toMatchObject([
      { entry: { id: item.entries[1].id }, newValue: { tags: ['fresh', 'gift'] } },
    ]);
  });

  it('leaves earlier entries unchanged', async () => {
    const { context, item } = await createContextWithItem(
      [buildRepeatableField()],
      {},
      { entries },
    );

    await addGiftTag(context, [item]);

    const [record] = await listItemRecords(context.database, [item.id]);
    expect(record.entries[0]).toEqual(item.entries[0]);
  });

  it('extends the own value while that is the current one', async () => {
    const { context, item } = await createContextWithItem(
      [buildRepeatableField()],
      { Tags: ['own'] },
      { entries },
    );

    await addGiftTag(context, [item]);

    expect(await getCurrentTags(context, item)).toEqual(['own', 'gift']);
  });

  it('prefers another tags field that does not repeat', async () => {
    const { context, item } = await createContextWithItem([
      buildRepeatableField(),
      buildField('Labels', 'tags'),
    ]);

    await addGiftTag(context, [item]);

    expect(await getCurrentTags(context, item, 'Labels')).toEqual(['gift']);
  });
});

describe('with more items than one batch holds', () => {
  async function createContextWithManyItems() {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Things', [buildField('Tags', 'tags')]);
    const items = Array.from({ length: 501 }, (_, index) =>
      buildItemRecord(category, { Title: `Item ${index}` }),
    );
    await insertItemRecords(context, items);
    return { context, items };
  }

  it('tags every item', async () => {
    const { context, items } = await createContextWithManyItems();

    expect(await addGiftTag(context, items)).toBe(501);
    expect(await getCurrentTags(context, items[500])).toEqual(['gift']);
  });

  it('tags no item when it is cancelled after the first batch', async () => {
    const { context, items } = await createContextWithManyItems();
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(addGiftTag(context, items, task)).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listMatchingTags(context.database, 'gift', 1)).toEqual([]);
  });
});

it('tags no item if one of them already has 100 tags', async () => {
  const { context, category, item } = await createContextWithItem([buildField('Tags', 'tags')]);
  const tags = Array.from({ length: 100 }, (_, index) => `tag ${index}`);
  const fullItem = await insertItem(context, category, { Title: 'Kettle', Tags: tags });

  await expect(addGiftTag(context, [item, fullItem])).rejects.toMatchObject({
    code: 'tooManyTags',
  });
  expect(await getCurrentTags(context, item)).toBeUndefined();
});

it('changes nothing when any step fails', async () => {
  await failEachStep({
    arrange: async () => {
      const { context, category, item } = await createContextWithItem([]);
      return { ...context, category, item };
    },
    act: state => addGiftTag(state, [state.item]),
    assert: async ({ database, category, item }, { isRejected }) => {
      expect(isRejected).toBe(true);
      expect(await listCategories(database)).toEqual([category]);
      expect(await listItemRecords(database, [item.id])).toEqual([item]);
    },
  });
});
