import { buildCategory, buildField } from '../../../test/builders';
import { createTranslator } from '../../i18n/createI18n';
import { describeField } from './describeField';

const t = createTranslator('en');

it.each([
  [
    'Dropdown · 2 choices · On card',
    'dropdown',
    { options: { choices: ['S', 'M'] }, isShownOnCard: true },
  ],
  ['Amount · KRW · Repeats', 'amount', { isRepeatable: true }],
  ['Amount · EUR · Not in totals', 'amount', { options: { currency: 'EUR', isInTotals: false } }],
  ['Number · Required', 'number', { isRequired: true }],
  ['Number · kg', 'number', { options: { unit: 'kg' } }],
  ['Date · Used in statistics', 'date', { options: { isStatisticsDate: true } }],
  ['Alert date', 'alertDate', { options: { alertOffsetsDays: [] } }],
  ['Alert date · 1 day before', 'alertDate', { options: { alertOffsetsDays: [1] } }],
  [
    'Alert date · On the day · 7, 30 days before',
    'alertDate',
    { options: { alertOffsetsDays: [0, 7, 30] } },
  ],
  ['Photo · Up to 10', 'photo', {}],
])('writes %s', (expected, type, overrides) => {
  const field = buildField('Field', type, overrides);

  expect(describeField(t, field, buildCategory('Food', [field]), 'KRW')).toBe(expected);
});

it('omits Repeats while the category is not repeatable', () => {
  const field = buildField('Notes', 'text', { isRepeatable: true });
  const category = buildCategory('Food', [field], { isRepeatable: false });

  expect(describeField(t, field, category, 'USD')).toBe('Text');
});
