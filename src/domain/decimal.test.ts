import fc from 'fast-check';

import {
  AMOUNT_SCALE,
  getDecimalMark,
  MAX_SCALED_VALUE,
  NUMBER_SCALE,
  parseDecimal,
  serializeDecimal,
} from './decimal';

const REGIONS = {
  US: { decimalSeparator: '.', groupingSeparator: ',' },
  DE: { decimalSeparator: ',', groupingSeparator: '.' },
  FR: { decimalSeparator: ',', groupingSeparator: '\u202f' },
  CH: { decimalSeparator: '.', groupingSeparator: '’' },
};

describe('parseDecimal', () => {
  it.each([
    ['US', '1249.99', 124999],
    ['US', '1,249.99', 124999],
    ['US', '4,500', 450000],
    ['US', '12,34,567', 123456700],
    ['US', '.5', 50],
    ['US', '5.', 500],
    ['US', '1.500000', 150],
    ['US', '2,75', 275],
    ['US', ' １，２００．５ ', 120050],
    ['US', '−3', -300],
    ['US', '-0', 0],
    ['DE', '2,75', 275],
    ['DE', '2.75', 275],
    ['DE', '1.249,99', 124999],
    ['DE', '1.249', 124900],
    ['FR', '1\u202f249,99', 124999],
    ['CH', '1’249.99', 124999],
  ])('in region %s reads the amount %j as %d hundredths', (region, text, expected) => {
    expect(parseDecimal(text, AMOUNT_SCALE, REGIONS[region])).toEqual({
      isValid: true,
      value: expected,
    });
  });

  it.each(['abc', '-', '.', '1e5', '1.2.3', '12,34,5', '1 2', '--1', '0x10', '10²', '①'])(
    'rejects %j',
    text => {
      expect(parseDecimal(text, NUMBER_SCALE, REGIONS.US).issue).toEqual({ code: 'invalidNumber' });
    },
  );

  it.each([
    ['DE', '1.234', { asInteger: '1234', asFraction: '1,234' }],
    ['FR', '1.234', { asInteger: '1234', asFraction: '1,234' }],
    ['CH', '1,234', { asInteger: '1234', asFraction: '1.234' }],
  ])('in region %s reports both readings of %j', (region, text, params) => {
    expect(parseDecimal(text, NUMBER_SCALE, REGIONS[region]).issue).toEqual({
      code: 'ambiguousNumber',
      params,
    });
  });

  it.each([
    ['0.125', AMOUNT_SCALE, { code: 'tooManyDecimals', params: { max: 2 } }],
    ['0.1234567', NUMBER_SCALE, { code: 'tooManyDecimals', params: { max: 6 } }],
    ['10000000000000', AMOUNT_SCALE, { code: 'tooManyDigits', params: { max: 13 } }],
    ['-1000000000', NUMBER_SCALE, { code: 'tooManyDigits', params: { max: 9 } }],
  ])('names the limit that %j exceeds at scale %d', (text, scale, expectedIssue) => {
    expect(parseDecimal(text, scale, REGIONS.US).issue).toEqual(expectedIssue);
  });

  it('returns every serialized value unchanged', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -MAX_SCALED_VALUE, max: MAX_SCALED_VALUE }),
        fc.constantFrom(AMOUNT_SCALE, NUMBER_SCALE),
        fc.constantFrom(...Object.values(REGIONS)),
        (scaled, scale, separators) => {
          const text = serializeDecimal(scaled, scale, getDecimalMark(separators));
          expect(parseDecimal(text, scale, separators)).toEqual({ isValid: true, value: scaled });
        },
      ),
    );
  });
});
