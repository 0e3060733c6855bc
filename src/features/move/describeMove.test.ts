import {
  buildField,
  getField,
  insertCategory,
  insertItem,
  writePhoto,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { listCategories } from '../../db/categoryRepository';
import { getMoveInventory } from '../../db/moveRepository';
import { DROP_FIELD } from '../../domain/move/fieldOverrides';
import { planMove } from '../../domain/move/planMove';
import { createTranslator } from '../../i18n/createI18n';
import { describeLosses, listFieldChangeNotes, listTargetEffects } from './describeMove';

const t = createTranslator('en');

async function planStoredMove(context, items, targetFields, overrides = {}) {
  const target = await insertCategory(context, 'Food', targetFields);
  const inventory = await getMoveInventory(
    context.database,
    items.map(({ id }) => id),
  );
  return planMove(inventory, await listCategories(context.database), {
    targetCategoryId: target.id,
    overrides,
  });
}

function buildStatisticsDate(label) {
  return buildField(label, 'date', { options: { isStatisticsDate: true } });
}

describe('describeLosses', () => {
  it('names the number of photos in a dropped field', async () => {
    const context = await createTestContext();
    const books = await insertCategory(context, 'Books', [buildField('Covers', 'photo')]);
    const item = await insertItem(context, books, {
      Title: 'Kokoro',
      Covers: [await writePhoto(context), await writePhoto(context)],
    });

    const plan = await planStoredMove(context, [item], [], {
      [getField(books, 'Covers').id]: DROP_FIELD,
    });

    expect(describeLosses(t, plan)).toBe('This permanently deletes Covers (2 photos).');
  });

  it.each([
    [
      ['Books'],
      'Items from “Books” will be dated by the day they were added instead of “Bought”, in statistics and in their history.',
    ],
    [
      ['Books', 'Games'],
      'Items from Books, Games will get different dates in statistics and in their history.',
    ],
  ])('describes the changed dates of %j in one sentence', async (names, expectedText) => {
    const context = await createTestContext();
    const items = [];
    for (const name of names) {
      const category = await insertCategory(context, name, [buildStatisticsDate('Bought')]);
      items.push(await insertItem(context, category, { Title: name, Bought: '2026-05-01' }));
    }

    const plan = await planStoredMove(context, items, [buildStatisticsDate('Stocked')]);

    expect(describeLosses(t, plan)).toBe(expectedText);
  });
});

describe('listTargetEffects', () => {
  it('lists added fields, repeat entries and empty required fields', async () => {
    const context = await createTestContext();
    const purchases = await insertCategory(context, 'Purchases', [
      buildField('Price', 'amount', { isRepeatable: true }),
    ]);
    const item = await insertItem(
      context,
      purchases,
      { Title: 'Tea' },
      { entries: [{ day: '2027-01-01', values: { Price: 5 } }] },
    );

    const plan = await planStoredMove(
      context,
      [item],
      [buildField('Expiry', 'date', { isRequired: true })],
    );

    expect(listTargetEffects(t, plan)).toEqual([
      '1 field will be added to “Food”.',
      'Repeat entries will be turned on.',
      'Required, but empty until you fill it in: Expiry',
    ]);
  });
});

describe('listFieldChangeNotes', () => {
  it.each([
    ['Adds 2 choices', 'dropdown', {}, { options: { choices: ['S', 'M'] } }],
    [
      'Raises the limit to 3 photos',
      'photo',
      { options: { maxPhotos: 1 } },
      { options: { maxPhotos: 3 } },
    ],
    ['Becomes repeatable', 'amount', {}, { isRepeatable: true }],
  ])('returns "%s" for a widened %s field', (expectedNote, type, stored, planned) => {
    const notes = listFieldChangeNotes(
      t,
      buildField('Field', type, stored),
      buildField('Field', type, planned),
    );

    expect(notes).toEqual([expectedNote]);
  });
});
