import { CURRENCY_CODES } from '../../domain/currencies';
import { LANGUAGES } from '../../domain/settings';
import { getCurrencyName } from './currencyFormatters';

it.each([
  ['en', 'Japanese Yen'],
  ['ko', '일본 엔화'],
  ['ja', '日本円'],
])('names JPY in %s', (language, expected) => {
  expect(getCurrencyName('JPY', language)).toBe(expected);
});

it.each(LANGUAGES)('names every ISO 4217 currency in %s', language => {
  expect(CURRENCY_CODES.filter(code => getCurrencyName(code, language) === code)).toEqual([]);
});

it('returns the code of a withdrawn currency', () => {
  expect(getCurrencyName('DEM', 'en')).toBe('DEM');
});
