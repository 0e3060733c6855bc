import { CURRENCY_CODES, getCurrencyDecimals, isCurrencyCode } from './currencies';

it.each([
  ['KRW', true],
  ['krw', false],
  ['ABC', false],
  ['', false],
])('reports whether %p is a currency code', (code, expected) => {
  expect(isCurrencyCode(code)).toBe(expected);
});

it.each([
  ['JPY', 0],
  ['USD', 2],
  ['KWD', 3],
  ['ABC', 2],
])('gives %s %d decimals', (code, expected) => {
  expect(getCurrencyDecimals(code)).toBe(expected);
});

it.each(['XXX', 'XTS', 'XBA', 'XAU', 'XDR', 'USN', 'CHE'])(
  'does not offer %s, in which nobody pays',
  code => {
    expect(CURRENCY_CODES).not.toContain(code);
  },
);

it.each(['XAF', 'XCD', 'XOF', 'XPF'])('offers %s, which several countries share', code => {
  expect(CURRENCY_CODES).toContain(code);
});
