import fc from 'fast-check';

import { buildFieldOfEveryType, createValuesArbitrary } from '../../../../test/arbitraries';
import {
  buildCategory,
  buildField,
  buildItemRecord,
  insertCategory,
  insertItem,
  insertItemRecords,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { exportText, importPlan, listStoredValues, planText } from '../../../../test/csv/csvSteps';
import { LANGUAGES } from '../../../domain/settings';
import { updateSettings } from '../../settings/operations/updateSettings';

const AWKWARD_PARTS = [
  ...`'"=+-@,;| \t\n\r`,
  '\r\n',
  ', "',
  '="007"',
  '007',
  'sep=;',
  'n/a',
  'TRUE',
  '1/2',
  '우유',
  '🍵',
];

const awkwardTextArbitrary = fc
  .string({ unit: fc.constantFrom(...AWKWARD_PARTS), maxLength: 6 })
  .map(text => text.trim())
  .filter(text => text !== '');

function exportCategory(context, category) {
  return exportText(context, { kind: 'category', categoryId: category.id });
}

it('imports a category’s export with the same values, for every type but photo', async () => {
  const fields = buildFieldOfEveryType().filter(field => field.type !== 'photo');
  const category = buildCategory('Everything', [...fields, buildField('Notes', 'text')]);
  const recordArbitrary = fc
    .tuple(awkwardTextArbitrary, awkwardTextArbitrary, createValuesArbitrary(fields))
    .map(([Title, Notes, values]) => {
      const record = buildItemRecord(category, { Title, Notes });
      return { ...record, values: { ...record.values, ...values } };
    });

  await fc.assert(
    fc.asyncProperty(
      fc.array(recordArbitrary, { minLength: 1 }),
      fc.constantFrom(...LANGUAGES),
      async (records, language) => {
        const context = await createTestContext();
        await updateSettings(context, { language });
        await insertCategory(context, category.name, [], category);
        await insertItemRecords(context, records);
        const expectedValues = await listStoredValues(context, category);

        const result = await importPlan(
          context,
          await planText(await exportCategory(context, category), category),
        );

        expect(result.category).toEqual(category);
        expect(await listStoredValues(context, category)).toEqual([
          ...expectedValues,
          ...expectedValues,
        ]);
      },
    ),
    { numRuns: 25 },
  );
});

it('gives a new category the same columns and two tags', async () => {
  const context = await createTestContext();
  const gear = await insertCategory(context, 'Gear', [
    buildField('Tags', 'tags'),
    buildField('Resale', 'amount'),
    buildField('Weight', 'number', { options: { unit: 'kg' } }),
    buildField('Service', 'alertDate'),
  ]);
  await insertItem(context, gear, {
    Title: 'Tent',
    Tags: ['camping', 'summer'],
    Resale: 80,
    Weight: 1.234,
    Service: '2027-03-01',
  });

  const { category } = await importPlan(
    context,
    await planText(await exportCategory(context, gear)),
  );

  expect(await listStoredValues(context, category)).toEqual([
    {
      Title: { type: 'text', text: 'Tent' },
      Tags: { type: 'tags', tags: ['camping', 'summer'] },
      Resale: { type: 'amount', scaled: 8000, currency: 'USD' },
      Weight: { type: 'number', scaled: 1_234_000 },
      Service: { type: 'alertDate', day: '2027-03-01', offsetsDays: [0] },
    },
  ]);
});
