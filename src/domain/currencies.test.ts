import { getCurrencyDecimals, isCurrencyCode } from './currencies';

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
