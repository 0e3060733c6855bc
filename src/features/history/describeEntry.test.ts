import { buildAmount, buildCategory, buildField, buildValues } from '../../../test/builders';
import { createFakeDeviceLocale } from '../../../test/fakes/device';
import { createLocalization } from '../../i18n/createLocalization';
import { describeDetails, describeFigure } from './describeEntry';

const localization = createLocalization(
  { language: 'en' },
  createFakeDeviceLocale().getLocaleInfo(),
);
const price = buildField('Price', 'amount');
const category = buildCategory('Things', [
  price,
  buildField('Weight', 'number', { options: { unit: 'g' } }),
  buildField('Width', 'number', { options: { unit: 'cm' } }),
  buildField('Height', 'number', { options: { unit: 'cm' } }),
  buildField('On sale', 'switch'),
]);

it.each([
  ['omits the figure', { Price: 5 }, '', ''],
  ['omits the label of a unique unit', { Weight: 250 }, '', '250 g'],
  ['labels a shared unit', { Width: 12 }, '', 'Width: 12 cm'],
  ['includes a switch that was turned off', { 'On sale': false }, '', 'On sale: Off'],
  ['appends the note as one line', { Weight: 250 }, 'New\nharvest', '250 g · New harvest'],
])('%s', (_name, values, note, expectedText) => {
  const content = { day: '2027-01-09', values: buildValues(category, values), note };

  expect(describeDetails(content, category.fields, price, localization.formatters)).toBe(
    expectedText,
  );
});

it.each([
  [150, { label: '↑ $1.50', accessibilityLabel: 'Up $1.50' }],
  [-150, { label: '↓ $1.50', accessibilityLabel: 'Down $1.50' }],
  [0, null],
  [undefined, null],
])('gives a difference of %p the badge %j', (difference, expectedBadge) => {
  expect(describeFigure(price, buildAmount(21), difference, localization)).toEqual({
    text: '$21.00',
    badge: expectedBadge,
  });
});
