import { buildAmount, buildCategory, buildField } from '../../../test/builders';
import { createTestServices } from '../../../test/fakes/createTestServices';
import { buildCondition } from '../../../test/tabBuilders';
import { createLocalization } from '../../i18n/createLocalization';
import { describeCondition } from './describeCondition';

const food = buildCategory('Food', [
  buildField('Expiry', 'alertDate'),
  buildField('Stored in', 'dropdown', { options: { choices: ['Fridge'] } }),
  buildField('Price', 'amount'),
  buildField('Weight', 'number', { options: { unit: 'g' } }),
  buildField('Tags', 'tags'),
  buildField('Opened', 'switch'),
  buildField('Organic', 'checkbox'),
]);
const DAY = { type: 'date', day: '2027-03-01' };
const FRIDGE = { type: 'dropdown', text: 'Fridge' };

function getDescription(condition, { language = 'en', categories = [food] } = {}) {
  const { t, formatters } = createLocalization(
    { language },
    createTestServices().deviceLocale.getLocaleInfo(),
  );
  return describeCondition(t, formatters, condition, categories);
}

it.each([
  ['Stored in is Fridge', 'Stored in', 'equals', FRIDGE],
  ['Stored in is Cellar (removed)', 'Stored in', 'equals', { type: 'dropdown', text: 'Cellar' }],
  ['Title contains tea', 'Title', 'contains', 'tea'],
  ['Weight is more than 2.5 g', 'Weight', 'greaterThan', { type: 'number', scaled: 2_500_000 }],
  ['Price is less than ₩4,500', 'Price', 'lessThan', buildAmount(4500, 'KRW')],
  [
    'Price is between $5.00 and $9.50',
    'Price',
    'between',
    { from: buildAmount(5), to: buildAmount(9.5) },
  ],
  ['Expiry is before Mar 1, 2027', 'Expiry', 'before', DAY],
  ['Expiry is after Mar 1, 2027', 'Expiry', 'after', DAY],
  ['Expiry is within the next 7 days', 'Expiry', 'withinNextDays', 7],
  ['Expiry is today', 'Expiry', 'withinNextDays', 0],
  ['Tags has the tag dairy', 'Tags', 'hasTag', 'dairy'],
  ['Opened is on', 'Opened', 'isOn', undefined],
  ['Organic is not checked', 'Organic', 'isOff', undefined],
])('writes "%s"', (expectedText, label, operator, value) => {
  expect(getDescription(buildCondition(food, label, operator, value)).text).toBe(expectedText);
});

it.each([
  ['ko', 'Expiry: 앞으로 7일 이내인 경우'],
  ['ja', 'Expiry：今日から7日以内'],
])('uses the word order of %s', (language, expectedText) => {
  const condition = buildCondition(food, 'Expiry', 'withinNextDays', 7);

  expect(getDescription(condition, { language }).text).toBe(expectedText);
});

it('marks a value that looks like markup as one literal segment', () => {
  const { segments } = getDescription({
    operator: 'anyTextContains',
    categoryId: null,
    value: '<b>{{value}}$&',
  });

  expect(segments.filter(segment => segment.isValue)).toEqual([
    { text: '<b>{{value}}$&', isValue: true },
  ]);
});

it('keeps the value of a condition whose field is deleted', () => {
  const condition = buildCondition(food, 'Stored in', 'equals', FRIDGE);

  expect(getDescription(condition, { categories: [] }).text).toBe('Deleted field is Fridge');
});
