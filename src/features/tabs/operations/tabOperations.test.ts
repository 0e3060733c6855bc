import { insertCategory, insertItem } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { buildTab, insertTab } from '../../../../test/tabBuilders';
import { listTabs } from '../../../db/tabRepository';
import { deleteTab } from './deleteTab';
import { previewMatches } from './previewMatches';
import { restoreTab } from './restoreTab';
import { saveTab } from './saveTab';

async function listTabNames({ database }) {
  return (await listTabs(database)).map(tab => tab.name);
}

describe('saveTab', () => {
  it('stores a trimmed name and the time of the save', async () => {
    const context = await createTestContext();
    const tab = buildTab('Tea');

    await saveTab(context, { ...tab, name: ' Tea ' });

    expect(await listTabs(context.database)).toEqual([
      { ...tab, updatedAt: Date.parse('2027-01-09T12:00:00Z') },
    ]);
  });

  it('keeps the index of an edited tab', async () => {
    const context = await createTestContext();
    const tab = await insertTab(context, 'Tea');
    await insertTab(context, 'Coffee');

    await saveTab(context, { ...tab, name: 'Green tea' });

    expect(await listTabNames(context)).toEqual(['Green tea', 'Coffee']);
  });

  it.each([
    ['a blank name', { name: ' ' }],
    ['a name of 41 characters', { name: 'a'.repeat(41) }],
    ['no condition', { conditions: [] }],
    ['51 conditions', { conditions: Array(51).fill(buildTab('Tea').conditions[0]) }],
  ])('rejects a tab with %s', async (_description, overrides) => {
    const context = await createTestContext();

    await expect(saveTab(context, buildTab('Tea', overrides))).rejects.toMatchObject({
      code: 'invalidValue',
    });
  });
});

describe('deleteTab', () => {
  it('deletes only the given tab', async () => {
    const context = await createTestContext();
    const tab = await insertTab(context, 'Tea');
    await insertTab(context, 'Coffee');

    await deleteTab(context, tab.id);

    expect(await listTabNames(context)).toEqual(['Coffee']);
  });

  it('rejects a tab that does not exist', async () => {
    const context = await createTestContext();

    await expect(deleteTab(context, buildTab('Tea').id)).rejects.toMatchObject({
      code: 'tabNotFound',
    });
  });
});

describe('restoreTab', () => {
  it.each([0, 1, 2])('returns a deleted tab to index %i', async index => {
    const context = await createTestContext();
    const tabs = [
      await insertTab(context, 'Tea'),
      await insertTab(context, 'Coffee'),
      await insertTab(context, 'Milk'),
    ];
    const deletedTab = await deleteTab(context, tabs[index].id);

    await restoreTab(context, deletedTab);

    expect(await listTabs(context.database)).toEqual(tabs);
  });
});

describe('previewMatches', () => {
  it('counts the matches beyond the first five', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Letters');
    for (const title of 'GFEDCBA') await insertItem(context, category, { Title: title });

    const preview = await previewMatches(context, {
      filter: { kind: 'all' },
      sort: { by: 'title', direction: 'asc' },
    });

    expect(preview.items.map(item => item.title)).toEqual(['A', 'B', 'C', 'D', 'E']);
    expect(preview.totalCount).toBe(7);
  });
});
