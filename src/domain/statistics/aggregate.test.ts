import { applyAggregation } from './aggregate';

const USD = { kind: 'amount', currency: 'USD' } as const;
const KRW = { kind: 'amount', currency: 'KRW' } as const;
const KWD = { kind: 'amount', currency: 'KWD' } as const;
const NUMBER = { kind: 'number', unit: '' } as const;

function toAggregates(values: number[]) {
  return values.map(value => ({ count: 1, sum: BigInt(value), min: value, max: value }));
}

describe('applyAggregation', () => {
  it.each([
    ['count', 0n],
    ['sum', 0n],
    ['average', null],
    ['min', null],
    ['max', null],
  ] as const)('gives a %s of %s without values', (aggregation, expected) => {
    expect(applyAggregation(aggregation, [], USD)).toBe(expected);
  });

  it.each([
    ['dollars to cents', USD, [100, 100, 200], 133n],
    ['half a cent up', USD, [1, 2], 2n],
    ['won to whole won', KRW, [450_000, 450_000, 460_000], 453_300n],
    ['dinars to the two stored decimals', KWD, [100, 100, 200], 133n],
    ['numbers to two decimals', NUMBER, [68_400_000, 69_000_000, 68_600_000], 68_670_000n],
    ['a negative half away from zero', NUMBER, [-10_000, -20_000], -20_000n],
    ['precise numbers to their own decimals', NUMBER, [123, 125], 124n],
  ])('rounds an average of %s', (_, measure, values, expected) => {
    expect(applyAggregation('average', toAggregates(values), measure)).toBe(expected);
  });
});
