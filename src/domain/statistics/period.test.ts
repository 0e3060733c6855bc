import { findRangeProblem, getAdjacentPeriod, getPresetRange } from './period';

describe('getAdjacentPeriod', () => {
  it.each([
    ['week', '2027-01-03', '2027-01-09', -1, '2026-12-27', '2027-01-02'],
    ['month', '2027-01-01', '2027-01-31', 1, '2027-02-01', '2027-02-28'],
    ['month', '2027-02-01', '2027-02-28', -1, '2027-01-01', '2027-01-31'],
    ['year', '2027-01-01', '2027-12-31', 1, '2028-01-01', '2028-12-31'],
    ['custom', '2027-01-05', '2027-01-14', 1, '2027-01-15', '2027-01-24'],
    ['custom', '2027-01-01', '2027-03-31', 1, '2027-04-01', '2027-06-30'],
  ] as const)(
    'moves the %s %s – %s by %i',
    (unit, start, end, direction, expectedStart, expectedEnd) => {
      expect(getAdjacentPeriod({ unit, start, end }, direction)).toEqual({
        unit,
        start: expectedStart,
        end: expectedEnd,
      });
    },
  );

  it('has no period before 1900', () => {
    expect(
      getAdjacentPeriod({ unit: 'year', start: '1900-01-01', end: '1900-12-31' }, -1),
    ).toBeNull();
  });
});

describe('getPresetRange', () => {
  it.each([
    ['last30Days', '2026-12-11', '2027-01-09'],
    ['last90Days', '2026-10-12', '2027-01-09'],
    ['last12Months', '2026-02-01', '2027-01-31'],
    ['last5Years', '2023-01-01', '2027-12-31'],
  ] as const)('returns %s', (preset, start, end) => {
    expect(getPresetRange(preset, '2027-01-09', 0)).toEqual({ start, end });
  });
});

describe('findRangeProblem', () => {
  it.each([
    ['2027-01-09', '2027-01-09', null],
    ['1980-01-01', '2029-12-31', null],
    ['1980-01-01', '2030-01-01', 'tooLong'],
    ['2027-01-10', '2027-01-09', 'reversed'],
    ['9999-12-01', '9999-12-31', 'unsupported'],
  ])('judges %s – %s as %s', (start, end, expected) => {
    expect(findRangeProblem({ start, end })).toBe(expected);
  });
});
