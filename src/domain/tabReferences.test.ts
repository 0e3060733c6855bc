import { buildCategory, buildField } from '../../test/builders';
import { buildCondition, buildTab } from '../../test/tabBuilders';
import { isTabBroken, usesField } from './tabReferences';

const opened = buildField('Opened', 'switch');
const food = buildCategory('Food', [opened]);
const [title] = food.fields;

const conditionTab = buildTab('Open', { conditions: [buildCondition(food, 'Opened', 'isOn')] });
const sortTab = buildTab('Tea', { sort: { by: 'field', fieldId: opened.id, direction: 'asc' } });
const categoryTab = buildTab('Food', {
  conditions: [{ operator: 'inCategory', categoryId: food.id }],
});

describe('usesField', () => {
  it.each([
    ['a condition on the field', true, conditionTab],
    ['a sort by the field', true, sortTab],
    ['only the category of the field', false, categoryTab],
  ])('for %s returns %s', (_description, expected, tab) => {
    expect(usesField(tab, opened.id)).toBe(expected);
  });
});

describe('isTabBroken', () => {
  it.each([conditionTab, sortTab, categoryTab])(
    'accepts the tab $name, whose references exist',
    tab => {
      expect(isTabBroken(tab, [food])).toBe(false);
    },
  );

  it('accepts a search of all categories while there are none', () => {
    expect(isTabBroken(buildTab('Tea'), [])).toBe(false);
  });

  it.each([
    ['deleted condition field', conditionTab, [{ ...food, fields: [title] }]],
    [
      'retyped condition field',
      conditionTab,
      [{ ...food, fields: [title, { ...opened, type: 'checkbox' }] }],
    ],
    ['deleted sort field', sortTab, [{ ...food, fields: [title] }]],
    ['deleted category', categoryTab, []],
  ])('detects a %s', (_description, tab, categories) => {
    expect(isTabBroken(tab, categories)).toBe(true);
  });
});
