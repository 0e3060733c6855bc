import fc from 'fast-check';

import { createValueArbitrary } from '../../../../test/arbitraries';
import { FIELD_TYPES } from '../../field';
import { encodeValue, valueRecordSchema } from './valueRecord';

it.each(FIELD_TYPES)('reads every %s value that it wrote', type => {
  fc.assert(
    fc.property(createValueArbitrary(type), value => {
      const json = JSON.parse(JSON.stringify(encodeValue(value)));

      expect(valueRecordSchema.parse(json)).toEqual(value);
    }),
  );
});

it.each([
  [-999_999_999_999_999, '-999999999.999999'],
  [1, '0.000001'],
  [0, '0'],
  [2_750_000, '2.75'],
])('writes the scaled number %d as %j', (scaled, valueNumber) => {
  expect(encodeValue({ type: 'number', scaled })).toEqual({ type: 'number', valueNumber });
});

it.each(['1e3', '1,000', '.5', '', '0.1234567', '1000000000', 1.5])(
  'rejects the number %j',
  valueNumber => {
    expect(valueRecordSchema.safeParse({ type: 'number', valueNumber }).success).toBe(false);
  },
);
