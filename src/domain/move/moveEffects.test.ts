import { buildField } from '../../../test/builders';
import { planFields } from '../../../test/movePlans';
import { setFieldOverride } from './fieldOverrides';
import {
  listDateChanges,
  listDateKeepingOverrides,
  listUnfilledRequiredFields,
} from './moveEffects';

const STATISTICS_DATE = { options: { isStatisticsDate: true } };

it('reports the required fields that stay empty', () => {
  const targetFields = ['Author', 'Brand'].map(label =>
    buildField(label, 'text', { isRequired: true }),
  );

  const plan = planFields([buildField('Brand', 'text')], targetFields);

  expect(listUnfilledRequiredFields(plan).map(field => field.label)).toEqual(['Author']);
});

describe('the statistics date', () => {
  const bought = buildField('Bought', 'date', STATISTICS_DATE);
  const acquired = buildField('Acquired', 'date', STATISTICS_DATE);

  it.each([
    ['has none', []],
    ['has one with the same label', [buildField('Bought', 'date', STATISTICS_DATE)]],
  ])('is kept if the target %s', (_description, targetFields) => {
    expect(listDateChanges(planFields([bought], targetFields))).toEqual([]);
  });

  describe.each([
    ['has another', [acquired]],
    ['has a plain date with its label', [buildField('Bought', 'date')]],
  ])('if the target %s', (_description, targetFields) => {
    it('is reported as lost', () => {
      expect(listDateChanges(planFields([bought], targetFields))).toMatchObject([
        { oldField: bought, newField: undefined },
      ]);
    });

    it('is kept by the suggested overrides', () => {
      const overrides = listDateKeepingOverrides(planFields([bought], targetFields)).reduce(
        setFieldOverride,
        {},
      );

      expect(listDateChanges(planFields([bought], targetFields, { overrides }))).toEqual([]);
    });
  });

  it('is reported if a plain date takes that role', () => {
    const plan = planFields([buildField('Acquired', 'date')], [acquired]);

    expect(listDateChanges(plan)).toMatchObject([{ oldField: undefined, newField: acquired }]);
  });
});
