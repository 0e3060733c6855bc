import {
  buildField,
  buildValues,
  getField,
  insertCategory,
  insertItem,
  type ValuesByLabel,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { listItemRecords } from '../../../db/items/readItems';
import type { Item } from '../../../domain/item';
import { applyItemEdits } from './applyItemEdits';

const EDITED_AT = Date.parse('2027-02-01T00:00:00Z');

async function createFixture() {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Books', [
    buildField('Note', 'text'),
    buildField('Pages', 'number'),
    buildField('Lent', 'switch'),
  ]);

  /** Returns the stored records of the edited items. */
  async function applyEdits(...edits: [Item, ValuesByLabel][]) {
    const itemEdits = edits.map(([item, values]) => ({
      item,
      values: buildValues(category, values),
    }));
    await context.database.runTransaction(transaction =>
      applyItemEdits(transaction, itemEdits, EDITED_AT),
    );
    return listItemRecords(
      context.database,
      edits.map(([item]) => item.id),
    );
  }

  return {
    category,
    applyEdits,
    insertBook: (values: ValuesByLabel) => insertItem(context, category, values),
  };
}

it('writes one change-log row for each changed, cleared or added value', async () => {
  const { category, insertBook, applyEdits } = await createFixture();
  const item = await insertBook({ Title: 'Kokoro', Note: 'Gift' });

  const [record] = await applyEdits([item, { Title: 'Botchan', Pages: 2 }]);

  expect(record?.changes).toHaveLength(3);
  expect(Object.fromEntries(record.changes.map(change => [change.fieldId, change]))).toMatchObject({
    [getField(category, 'Title').id]: {
      oldValue: { text: 'Kokoro' },
      newValue: { text: 'Botchan' },
    },
    [getField(category, 'Note').id]: { oldValue: { text: 'Gift' }, newValue: null },
    [getField(category, 'Pages').id]: { oldValue: null, newValue: { scaled: 2_000_000 } },
  });
});

it('sets updatedAt only on the items that changed', async () => {
  const { insertBook, applyEdits } = await createFixture();
  const changedItem = await insertBook({ Title: 'Kokoro' });
  const unchangedItem = await insertBook({ Title: 'Botchan' });

  const records = await applyEdits(
    [changedItem, { Title: 'Sanshirō' }],
    [unchangedItem, { Title: 'Botchan' }],
  );

  expect(records.map(record => record.updatedAt)).toEqual([EDITED_AT, unchangedItem.updatedAt]);
});

it('writes nothing for a switch that goes from untouched to off', async () => {
  const { insertBook, applyEdits } = await createFixture();
  const item = await insertBook({ Title: 'Kokoro' });

  expect(await applyEdits([item, { Title: 'Kokoro', Lent: false }])).toEqual([item]);
});
