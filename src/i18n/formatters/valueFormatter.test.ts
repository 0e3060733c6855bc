import { createFakeDeviceLocale } from '../../../test/fakes/device';
import { getDefaultConfiguration } from '../../domain/field';
import { createFormatters } from '../createFormatters';

const { formatValue } = createFormatters('en', createFakeDeviceLocale().getLocaleInfo());

it.each([
  [{ type: 'text', text: 'Kokoro' }, 'Kokoro'],
  [{ type: 'phone', text: '+82 2-555-0100' }, '+82 2-555-0100'],
  [{ type: 'email', text: 'shop@example.com' }, 'shop@example.com'],
  [{ type: 'url', text: 'https://example.com' }, 'https://example.com'],
  [{ type: 'tags', tags: ['coffee', 'light roast'] }, 'coffee, light roast'],
  [{ type: 'amount', scaled: 2100, currency: 'USD' }, '$21.00'],
  [{ type: 'number', scaled: 9_500_000 }, '9.5'],
  [{ type: 'date', day: '2027-03-01' }, 'Mar 1, 2027'],
  [{ type: 'alertDate', day: '2027-03-01', offsetsDays: [3] }, 'Mar 1, 2027'],
  [{ type: 'photo', photos: [{ id: 'first' }, { id: 'second' }] }, '2 photos'],
  [{ type: 'switch', isOn: true }, 'On'],
  [{ type: 'checkbox', isOn: false }, 'No'],
])('formats %j as %s', (value, expected) => {
  expect(formatValue(getDefaultConfiguration(value.type), value)).toBe(expected);
});

it('appends the unit of a number field', () => {
  const field = { type: 'number', options: { unit: 'g' } };

  expect(formatValue(field, { type: 'number', scaled: 250_000_000 })).toBe('250 g');
});

it.each([
  ['Fridge', 'Fridge'],
  ['Cellar', 'Cellar (removed)'],
])('formats the choice %s as %s if only Fridge exists', (text, expected) => {
  const field = { type: 'dropdown', options: { choices: ['Fridge'] } };

  expect(formatValue(field, { type: 'dropdown', text })).toBe(expected);
});

it('omits the current year if today is given', () => {
  const value = { type: 'date', day: '2027-03-01' };

  expect(formatValue(getDefaultConfiguration('date'), value, '2027-01-09')).toBe('Mar 1');
});

it.each([
  ['text', ''],
  ['switch', 'Off'],
  ['checkbox', 'No'],
])('formats an absent %s value as %p', (type, expected) => {
  expect(formatValue(getDefaultConfiguration(type), undefined)).toBe(expected);
});
