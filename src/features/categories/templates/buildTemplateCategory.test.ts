import { CATEGORY_COLORS, categorySchema, isStatisticsDateField } from '../../../domain/category';
import { FIELD_TYPES } from '../../../domain/field';
import { LANGUAGES } from '../../../domain/settings';
import { createTranslator } from '../../../i18n/createI18n';
import { buildTemplateCategory, listTemplateFieldKeys } from './buildTemplateCategory';
import { TEMPLATE_IDS } from './templates';

function buildAllTemplates(language = 'en') {
  const t = createTranslator(language);
  return TEMPLATE_IDS.map(templateId => buildTemplateCategory(templateId, t, 0));
}

const allFields = buildAllTemplates().flatMap(category => category.fields);

describe.each(LANGUAGES)('in %s', language => {
  const categories = buildAllTemplates(language);

  it('builds valid categories', () => {
    expect(categorySchema.array().parse(categories)).toEqual(categories);
  });

  it('gives each field of a template its own label', () => {
    const hasDuplicateLabel = ({ fields }) =>
      new Set(fields.map(field => field.label)).size < fields.length;

    expect(categories.filter(hasDuplicateLabel)).toEqual([]);
  });
});

it('uses every field type', () => {
  expect(new Set(allFields.map(field => field.type))).toEqual(new Set(FIELD_TYPES));
});

it('uses every category color', () => {
  expect(new Set(buildAllTemplates().map(category => category.color))).toEqual(
    new Set(CATEGORY_COLORS),
  );
});

it('dates statistics by each purchase date', () => {
  const purchaseDates = allFields.filter(field => field.label === 'Purchase date');

  expect(purchaseDates.map(isStatisticsDateField)).toEqual([true, true, true, true]);
});

it('leaves estimated values out of totals', () => {
  const estimatedValues = allFields.filter(field => field.label === 'Estimated value');

  expect(estimatedValues.map(field => field.options.isInTotals)).toEqual([false, false]);
});

it('locates a translated field by its key', () => {
  const { fields } = buildTemplateCategory('food', createTranslator('ko'), 0);

  expect(fields[listTemplateFieldKeys('food').indexOf('storedIn')]).toMatchObject({
    label: '보관 방법',
    options: { choices: ['냉장', '냉동', '실온'] },
  });
});
