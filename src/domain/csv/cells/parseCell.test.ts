import fc from 'fast-check';

import { buildAlertDate, buildAmount, buildField } from '../../../../test/builders';
import { FIELD_TYPES } from '../../field';
import { fieldValueSchema } from '../../fieldValue';
import { parseCell } from './parseCell';

function parseAs(type, text, { detail = '', notation, options } = {}) {
  return parseCell({ text, detail }, buildField(type, type, { options }), 'USD', notation);
}

describe('amount', () => {
  it.each([
    ['12.5', 12.5, 'USD'],
    ['$1,249.99', 1249.99, 'USD'],
    ['EUR 12', 12, 'EUR'],
    ['$12 CAD', 12, 'CAD'],
    ['4,500원', 4500, 'KRW'],
    ['￦4,500', 4500, 'KRW'],
    ['９８０円', 980, 'JPY'],
    ["CHF 1'200.50", 1200.5, 'CHF'],
  ])('reads %s', (text, amount, currency) => {
    expect(parseAs('amount', text).value).toEqual(buildAmount(amount, currency));
  });

  it('reads a decimal comma', () => {
    expect(parseAs('amount', '1.234,50 €', { notation: 'decimalComma' }).value).toEqual(
      buildAmount(1234.5, 'EUR'),
    );
  });

  it.each([
    ['$5', 'AUD'],
    ['\\5', 'JPY'],
  ])('reads %s in the field’s currency %s', (text, currency) => {
    expect(parseAs('amount', text, { options: { currency } }).value).toEqual(
      buildAmount(5, currency),
    );
  });

  it('takes the currency from the detail cell', () => {
    expect(parseAs('amount', '5', { detail: 'eur' }).value).toEqual(buildAmount(5, 'EUR'));
  });
});

it.each([
  ['-2.5', -2_500_000],
  ['−2.5', -2_500_000],
  ['(2.5)', -2_500_000],
  ['2.5-', -2_500_000],
  ['▲2.5', -2_500_000],
  ['.5', 500_000],
  ['1 234.5', 1_234_500_000],
  ['1.5E+03', 1_500_000_000],
  ['1E-05', 10],
  ['2.5 KG', 2_500_000],
  ['2.5㎏', 2_500_000],
])('reads %s as a number of kg', (text, scaled) => {
  expect(parseAs('number', text, { options: { unit: 'kg' } }).value).toEqual({
    type: 'number',
    scaled,
  });
});

it.each(['Yes', 'TRUE', '1', '✓', 'O', '예', '있음', 'はい', '○'])('reads %s as on', text => {
  expect(parseAs('switch', text).value.isOn).toBe(true);
});

it.each(['no', 'False', '0', '아니요', '없음', 'いいえ', 'なし', '×'])('reads %s as off', text => {
  expect(parseAs('switch', text).value.isOn).toBe(false);
});

it.each([
  'camping, gear',
  'camping;gear',
  'camping | gear',
  'camping、gear',
  'camping,gear,Camping ',
])('reads %s as two tags', text => {
  expect(parseAs('tags', text).value.tags).toEqual(['camping', 'gear']);
});

it.each([
  ['', [3]],
  ['7; 0', [0, 7]],
  ['N/A', []],
])('reads the alert offsets "%s" as %j', (detail, expected) => {
  const result = parseAs('alertDate', '2027-03-01', { detail, options: { alertOffsetsDays: [3] } });

  expect(result.value).toEqual(buildAlertDate('2027-03-01', expected));
});

it('adds a scheme to a URL, as the Item Editor does', () => {
  expect(parseAs('url', 'example.com').value.text).toBe('https://example.com');
});

it.each(['-', 'n/a', '#N/A', 'NULL'])('reads the placeholder %s as an empty number', text => {
  expect(parseAs('number', text)).toEqual({ isValid: true, value: null });
});

it('keeps a placeholder in a text field', () => {
  expect(parseAs('text', 'n/a').value.text).toBe('n/a');
});

it.each([
  ['amount', '5만원', 'invalidCurrency'],
  ['amount', '0.125', 'tooManyDecimals'],
  ['number', '3k', 'unexpectedUnit'],
  ['number', '6-pack', 'invalidNumber'],
  ['number', '2-3', 'invalidNumber'],
  ['number', 'about 5', 'invalidNumber'],
  ['number', '9.78E+12', 'invalidNumber'],
  ['checkbox', 'maybe', 'invalidBoolean'],
  ['text', 'Caf\ufffd', 'undecodable'],
])('rejects the %s "%s" with %s', (type, text, code) => {
  expect(parseAs(type, text).issue.code).toBe(code);
});

it('returns a well-formed value or an issue for any text', () => {
  const typeArbitrary = fc.constantFrom(...FIELD_TYPES.filter(type => type !== 'photo'));
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0129.,-+/ ($e)x年') });
  fc.assert(
    fc.property(typeArbitrary, textArbitrary, (type, text) => {
      const { value } = parseAs(type, text);
      expect(fieldValueSchema.nullish().safeParse(value).success).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
