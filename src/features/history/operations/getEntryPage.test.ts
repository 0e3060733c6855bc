import fc from 'fast-check';

import {
  buildAmount,
  buildField,
  insertCategory,
  insertItem,
  type ItemOverrides,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { listItemEntries } from '../../../db/entryRepository';
import { type ComparedEntry, compareEntries } from '../../../domain/history/entryDifferences';
import { getEntryPage } from './getEntryPage';

const price = buildField('Price', 'amount', { isRepeatable: true });
const weight = buildField('Weight', 'number', { isRepeatable: true });

async function createFixture(entries: ItemOverrides['entries']) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Purchases', [price, weight]);
  const item = await insertItem(context, category, { Title: 'Coffee', Price: 1 }, { entries });

  async function readAllPages(limit: number) {
    const rows: ComparedEntry[] = [];
    for (;;) {
      const page = await getEntryPage(context, {
        itemId: item.id,
        cursor: rows.at(-1) ?? null,
        limit,
      });
      if (page.length === 0) return rows;
      rows.push(...page);
    }
  }
  return { ...context, category, item, readAllPages };
}

it('lists entries by day, newest first, and the later of one day first', async () => {
  const { readAllPages } = await createFixture([
    { day: '2027-01-05', values: {}, note: 'morning' },
    { day: '2027-01-05', values: {}, note: 'evening' },
    { day: '2027-01-02', values: {}, note: 'backdated' },
  ]);

  const entries = await readAllPages(1);

  expect(entries.map(entry => entry.note)).toEqual(['evening', 'morning', 'backdated']);
});

describe.each([1, 50])('with %i entries per page', limit => {
  it.each([
    [
      'subtracts the previous value',
      [{ Price: 5 }, { Price: 7.5 }, { Price: 6 }],
      [-150, 250, undefined],
    ],
    ['does not compare the first entry with the initial value', [{ Price: 5 }], [undefined]],
    [
      'skips an entry without the field',
      [{ Price: 5 }, { Weight: 1 }, { Price: 6 }],
      [100, undefined, undefined],
    ],
    [
      'skips another currency',
      [{ Price: 5 }, { Price: buildAmount(9, 'EUR') }, { Price: 6 }],
      [100, undefined, undefined],
    ],
  ])('%s', async (_name, valuesList, expectedDifferences) => {
    const { readAllPages } = await createFixture(
      valuesList.map((values, index) => ({ day: `2027-01-0${index + 1}`, values })),
    );

    const entries = await readAllPages(limit);

    expect(entries.map(entry => entry.differences[price.id])).toEqual(expectedDifferences);
  });
});

it('does not compare with the entries of another item', async () => {
  const fixture = await createFixture([{ day: '2027-01-05', values: { Price: 5 } }]);
  await insertItem(
    fixture,
    fixture.category,
    { Title: 'Tea' },
    { entries: [{ day: '2027-01-01', values: { Price: 3 } }] },
  );

  const entries = await fixture.readAllPages(1);

  expect(entries.map(entry => entry.differences)).toEqual([{}]);
});

it('returns the same differences for any page size as for the whole history', () => {
  const entryArbitrary = fc.record({
    day: fc.constantFrom('2027-01-01', '2027-01-02', '2027-01-03'),
    values: fc.record(
      {
        Price: fc
          .tuple(fc.nat(9), fc.constantFrom('USD', 'EUR'))
          .map(parts => buildAmount(...parts)),
        Weight: fc.integer({ min: -9, max: 9 }),
      },
      { requiredKeys: [] },
    ),
  });

  return fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary),
      fc.integer({ min: 1, max: 4 }),
      async (entries, limit) => {
        const { database, item, readAllPages } = await createFixture(entries);
        const expectedEntries = compareEntries(
          await listItemEntries(database, [item.id]),
        ).reverse();

        expect(await readAllPages(limit)).toEqual(expectedEntries);
      },
    ),
    { numRuns: 25 },
  );
});
