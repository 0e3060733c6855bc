import { buildField, insertCategory, insertItem } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { buildSearchQuery } from '../../domain/search';
import { getListPage } from '../itemList/operations/getListPage';

async function createSearchContext() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Things', [
    buildField('Notes', 'text', { isRepeatable: true }),
    buildField('Tags', 'tags'),
    buildField('Phone', 'phone'),
    buildField('Email', 'email'),
    buildField('Shop', 'url'),
    buildField('Condition', 'dropdown', { options: { choices: ['Used'] } }),
    buildField('Price', 'amount'),
  ]);

  async function searchItems(text, categoryId = null) {
    const query = { ...buildSearchQuery({ text, categoryId }, '2027-01-09'), searchText: text };
    return (await getListPage(context, query, { cursor: null, pageSize: 50 })).items;
  }

  return { context, category, searchItems };
}

it.each([
  ['茶', '有機緑茶セット'],
  ['せっと', '有機緑茶セット'],
  ['우유', '저지방우유'],
  ['echarpe', 'Écharpe grise'],
  ['ＧＲＩＳＥ écharpe', 'Écharpe grise'],
  ['%', '100% wool'],
])('finds by %j only %j', async (text, expectedTitle) => {
  const { context, category, searchItems } = await createSearchContext();
  for (const title of ['有機緑茶セット', '저지방우유', 'Écharpe grise', '100% wool']) {
    await insertItem(context, category, { Title: title });
  }

  expect(await searchItems(text)).toMatchObject([{ title: expectedTitle }]);
});

it('narrows the results to a category', async () => {
  const { context, category, searchItems } = await createSearchContext();
  await insertItem(context, category, { Title: 'Teapot' });
  await insertItem(context, await insertCategory(context, 'Food'), { Title: 'Tea' });

  expect(await searchItems('tea', category.id)).toMatchObject([{ title: 'Teapot' }]);
});

it('leaves out trashed items', async () => {
  const { context, category, searchItems } = await createSearchContext();
  await insertItem(context, category, { Title: 'Teapot' }, { deletedAt: 1 });

  expect(await searchItems('tea')).toEqual([]);
});

it('does not search amounts', async () => {
  const { context, category, searchItems } = await createSearchContext();
  await insertItem(context, category, { Title: 'Teapot', Price: 42 });

  expect(await searchItems('42')).toEqual([]);
});

it('matches nothing with a text over the length limit', async () => {
  const { context, category, searchItems } = await createSearchContext();
  await insertItem(context, category, { Title: 'a'.repeat(120) });

  expect(await searchItems('a'.repeat(101))).toEqual([]);
});

describe('the matching field', () => {
  it.each([
    ['Notes', 'A gift from my aunt in Kyoto', 'kyoto', '…my aunt in Kyoto'],
    ['Tags', ['주방', '커피'], '커피', '주방, 커피'],
    ['Email', 'shop@example.com', 'shop@', 'shop@example.com'],
    ['Shop', 'https://example.org', 'example', 'https://example.org'],
    ['Condition', 'Used', 'teapot used', 'Used'],
  ])('is %s when only it has a term', async (label, value, text, snippet) => {
    const { context, category, searchItems } = await createSearchContext();
    await insertItem(context, category, { Title: 'Teapot', [label]: value });

    const [item] = await searchItems(text);

    expect(item.fieldMatch).toEqual({ label, snippet, highlightText: text });
  });

  it('highlights the whole phone number that matches by digits', async () => {
    const { context, category, searchItems } = await createSearchContext();
    await insertItem(context, category, { Title: 'Teapot', Phone: '010-5550-0100' });

    const [item] = await searchItems('55500100');

    expect(item.fieldMatch).toEqual({
      label: 'Phone',
      snippet: '010-5550-0100',
      highlightText: '010-5550-0100',
    });
  });

  it('shows the value of the latest repeat entry', async () => {
    const { context, category, searchItems } = await createSearchContext();
    const entries = [{ day: '2027-01-09', values: { Notes: 'Chipped lid' } }];
    await insertItem(context, category, { Title: 'Teapot', Notes: 'New lid' }, { entries });

    const [item] = await searchItems('lid');

    expect(item.fieldMatch.snippet).toBe('Chipped lid');
  });

  it('is absent when the title has every term', async () => {
    const { context, category, searchItems } = await createSearchContext();
    await insertItem(context, category, { Title: 'Teapot', Notes: 'For green tea' });

    const [item] = await searchItems('tea');

    expect(item.fieldMatch).toBeUndefined();
  });
});
