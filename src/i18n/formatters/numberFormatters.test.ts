import { assert, bigInt, property } from 'fast-check';

import { createFakeDeviceLocale } from '../../../test/fakes/device';
import { createFormatters } from '../createFormatters';

function buildFormatters(language = 'en', localeOverrides = {}) {
  return createFormatters(language, createFakeDeviceLocale(localeOverrides).getLocaleInfo());
}

const GERMAN_REGION = { regionCode: 'DE', decimalSeparator: ',', groupingSeparator: '.' };

describe('formatAmount', () => {
  it.each([
    [450000, 'KRW', '₩4,500'],
    [98000, 'JPY', '¥980'],
    [124999, 'USD', '$1,249.99'],
    [8900, 'EUR', '€89.00'],
    [0, 'USD', '$0.00'],
    [5, 'USD', '$0.05'],
    [-150, 'USD', '-$1.50'],
    [1200, 'CAD', 'CA$12.00'],
    [1250, 'KWD', 'KWD 12.500'],
    [1200, 'DEM', 'DEM 12.00'],
  ])('formats %d hundredths of %s as %s', (scaled, currency, expected) => {
    expect(buildFormatters().formatAmount(scaled, currency)).toBe(expected);
  });

  it('keeps decimals that the currency does not usually have', () => {
    expect(buildFormatters().formatAmount(98050, 'JPY')).toBe('¥980.5');
  });

  it('uses the separators of the region', () => {
    expect(buildFormatters('en', GERMAN_REGION).formatAmount(124999, 'EUR')).toBe('€1.249,99');
  });

  it('keeps every digit of a total that a double cannot hold', () => {
    const { formatAmount } = buildFormatters();

    assert(
      property(bigInt({ min: 0n, max: 10n ** 24n }), scaled => {
        expect(BigInt(formatAmount(scaled, 'USD').replace(/\D/g, ''))).toBe(scaled);
      }),
    );
  });
});

describe('formatNumber', () => {
  it.each([
    [68_400_000, 'kg', '68.4 kg'],
    [21_500_000, '%', '21.5%'],
    [2_000_000, '개', '2개'],
    [12_000_000, '錠', '12錠'],
    [3_000_000, 'パック', '3パック'],
    [250_000_000, '', '250'],
    [-1, undefined, '-0.000001'],
    [999_999_999_999_999, undefined, '999,999,999.999999'],
  ])('formats %d millionths with unit %p as %s', (scaled, unit, expected) => {
    expect(buildFormatters().formatNumber(scaled, unit)).toBe(expected);
  });

  it('uses the decimal separator of the region in an English interface', () => {
    expect(buildFormatters('en', GERMAN_REGION).formatNumber(2_750_000)).toBe('2,75');
  });
});

describe('formatCompact', () => {
  it.each([
    ['en', 0, '0'],
    ['en', 0.1 + 0.2, '0.3'],
    ['en', 68.4, '68.4'],
    ['en', 1200, '1.2K'],
    ['en', -2_500_000, '-2.5M'],
    ['en', 999_999, '1M'],
    ['en', 2e15, '2,000T'],
    ['ko', 4500, '4,500'],
    ['ko', 1_200_000, '120만'],
    ['ja', 1_200_000, '120万'],
    ['ja', 350_000_000, '3.5億'],
  ])('abbreviates in %s %d as %s', (language, value, expected) => {
    expect(buildFormatters(language).formatCompact(value)).toBe(expected);
  });

  it('prefixes the currency symbol', () => {
    expect(buildFormatters().formatCompact(400, 'USD')).toBe('$400');
  });
});

it('groups the digits of a count', () => {
  expect(buildFormatters().formatCount(100000)).toBe('100,000');
});

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [1536, '1.54 KB'],
  [25_000_000, '25 MB'],
  [999_999_999, '1 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(buildFormatters().formatByteCount(byteCount)).toBe(expected);
});
