import { buildCategory, buildField, getField } from '../../../test/builders';
import { buildPlan, planFields } from '../../../test/movePlans';
import { DROP_FIELD, NEW_FIELD, setFieldOverride } from './fieldOverrides';
import { getTargetFields } from './planMove';

/** Returns each mapping's target label, with "+" before that of an added field. */
function listDestinations(plan) {
  return plan.sources
    .flatMap(source => source.fields)
    .map(mapping => getTargetFields(plan, mapping))
    .map(
      ({ storedField, plannedField }) =>
        storedField?.label ?? (plannedField ? `+${plannedField.label}` : null),
    );
}

function buildWeight(label, unit) {
  return buildField(label, 'number', { options: { unit } });
}

describe('matching', () => {
  it('matches a label that differs by case and width', () => {
    const plan = planFields([buildField('ＰＲＩＣＥ', 'amount')], [buildField('Price', 'amount')]);

    expect(listDestinations(plan)).toEqual(['Price']);
  });

  it.each([
    ['type', buildField('Size', 'text'), buildField('Size', 'number')],
    ['unit', buildWeight('Size', 'g'), buildWeight('Size', 'kg')],
    [
      'role in totals',
      buildField('Size', 'amount'),
      buildField('Size', 'amount', { options: { isInTotals: false } }),
    ],
  ])(
    'adds a numbered field beside one with another %s',
    (_description, sourceField, targetField) => {
      expect(listDestinations(planFields([sourceField], [targetField]))).toEqual(['+Size (2)']);
    },
  );

  it('reuses the numbered field that an earlier move added', () => {
    const plan = planFields(
      [buildWeight('Weight', 'g')],
      [buildWeight('Weight', 'kg'), buildWeight('Weight (2)', 'g')],
    );

    expect(listDestinations(plan)).toEqual(['Weight (2)']);
  });

  it('prefers an exact label to a numbered one', () => {
    const plan = planFields(
      [buildField('Phone', 'phone'), buildField('Phone (2)', 'phone')],
      [buildField('Phone (2)', 'phone')],
    );

    expect(listDestinations(plan)).toEqual(['+Phone', 'Phone (2)']);
  });

  it('never maps another field to the title field', () => {
    expect(listDestinations(planFields([buildField('Title', 'text')], []))).toEqual(['+Title (2)']);
  });

  it('adds one field for equal fields of two categories', () => {
    const sources = ['Shoes', 'Hats'].map(name =>
      buildCategory(name, [buildField('Brand', 'text')]),
    );

    const { targetCategory } = buildPlan(sources, buildCategory('Clothing'));

    expect(targetCategory.fields.map(field => field.label)).toEqual(['Title', 'Brand']);
  });

  it('adds two fields for fields of two categories with different units', () => {
    const sources = ['g', 'kg'].map(unit => buildCategory(unit, [buildWeight('Weight', unit)]));

    expect(listDestinations(buildPlan(sources, buildCategory('Target')))).toEqual([
      '+Weight',
      '+Weight (2)',
    ]);
  });

  it('adds a field whose choices do not fit in its match', () => {
    const choices = Array.from({ length: 500 }, (_, index) => `Choice ${index}`);
    const sourceField = buildField('Size', 'dropdown', { options: { choices: ['XL'] } });

    const plan = planFields(
      [sourceField],
      [buildField('Size', 'dropdown', { options: { choices } })],
      { content: { choices: ['XL'] } },
    );

    expect(listDestinations(plan)).toEqual(['+Size (2)']);
  });
});

describe('overrides', () => {
  const [note, memo, targetNote] = ['Note', 'Memo', 'Note'].map(label => buildField(label, 'text'));

  it.each([
    [NEW_FIELD, '+Note (2)'],
    [DROP_FIELD, null],
  ])('applies "%s" to a field that has a match', (destination, expectedDestination) => {
    const plan = planFields([note], [targetNote], { overrides: { [note.id]: destination } });

    expect(listDestinations(plan)).toEqual([expectedDestination]);
  });

  it('adds the field whose match another field takes', () => {
    const plan = planFields([note, memo], [targetNote], {
      overrides: { [memo.id]: targetNote.id },
    });

    expect(listDestinations(plan)).toEqual(['+Note (2)', 'Note']);
  });

  it('takes a destination away from the field of the same category that had it', () => {
    const sourceCategory = buildCategory('Source', [note, memo]);

    const overrides = setFieldOverride(
      { [note.id]: targetNote.id },
      { sourceCategory, fieldId: memo.id, destination: targetNote.id },
    );

    expect(overrides).toEqual({ [memo.id]: targetNote.id });
  });

  it('reports the conflict of a chosen field', () => {
    const [grams, kilograms] = [buildWeight('Weight', 'g'), buildWeight('Weight', 'kg')];

    const plan = planFields([grams], [kilograms], { overrides: { [grams.id]: kilograms.id } });

    expect(plan.sources[0].fields[0]).toMatchObject({
      targetFieldId: kilograms.id,
      conflicts: ['unit'],
    });
  });
});

describe('the target category', () => {
  it('gains a field that is neither required nor on its cards', () => {
    const plan = planFields(
      [buildField('Brand', 'text', { isRequired: true, isShownOnCard: true })],
      [],
    );

    expect(getField(plan.targetCategory, 'Brand')).toMatchObject({
      isRequired: false,
      isShownOnCard: false,
    });
  });

  it('gains only the listed choices that the items use', () => {
    const plan = planFields(
      [buildField('Size', 'dropdown', { options: { choices: ['s', 'M', 'L'] } })],
      [buildField('Size', 'dropdown', { options: { choices: ['S'] } })],
      { content: { choices: ['s', 'L', 'Removed'] } },
    );

    expect(getField(plan.targetCategory, 'Size').options.choices).toEqual(['S', 'L']);
  });

  it('raises a photo limit to the most photos of one item', () => {
    const plan = planFields(
      [buildField('Photos', 'photo')],
      [buildField('Photos', 'photo', { options: { maxPhotos: 1 } })],
      { content: { maxPhotoCount: 3 } },
    );

    expect(getField(plan.targetCategory, 'Photos').options.maxPhotos).toBe(3);
  });
});

describe('repeat entries', () => {
  const content = { entryValueCount: 1 };
  const buildPrice = isRepeatable => buildField('Price', 'amount', { isRepeatable });

  it('leaves the target without entries if the items have none', () => {
    const target = buildCategory('Target', [buildPrice(false)]);

    const plan = buildPlan([buildCategory('Source', [buildPrice(true)])], target);

    expect(plan.targetCategory).toEqual(target);
  });

  it('makes only the fields with entry values repeatable', () => {
    const targetFields = [buildPrice(false), buildField('Count', 'number', { isRepeatable: true })];
    const target = buildCategory('Target', targetFields, { isRepeatable: false });

    const plan = buildPlan([buildCategory('Source', [buildPrice(true)])], target, { content });

    expect(
      plan.targetCategory.fields.filter(field => field.isRepeatable).map(field => field.label),
    ).toEqual(['Price']);
  });

  it('keeps ignored entry values of the source out of a repeatable field', () => {
    const plan = planFields([buildPrice(false)], [buildPrice(true)], { content });

    expect(listDestinations(plan)).toEqual(['+Price (2)']);
  });

  it('does not make a field with ignored entry values repeatable', () => {
    const targetField = buildPrice(false);

    const plan = planFields([buildPrice(true)], [targetField], {
      content,
      fieldIdsWithEntryValues: [targetField.id],
    });

    expect(listDestinations(plan)).toEqual(['+Price (2)']);
  });
});
