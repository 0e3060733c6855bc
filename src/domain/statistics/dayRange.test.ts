import { setTimeZone } from '../../../test/timeZone';
import { chooseTimeUnit, getUnitRange, listTimeBuckets } from './dayRange';
import { getFirstWeekday } from './firstWeekday';

describe('getUnitRange', () => {
  it.each([
    ['US', '2027-01-03', '2027-01-09'],
    ['KR', '2027-01-03', '2027-01-09'],
    ['DE', '2027-01-04', '2027-01-10'],
    ['EG', '2027-01-02', '2027-01-08'],
    ['MV', '2027-01-01', '2027-01-07'],
  ])('starts a week on the first day of region %s', (regionCode, start, end) => {
    expect(getUnitRange('week', '2027-01-06', getFirstWeekday(regionCode))).toEqual({ start, end });
  });

  it('ends February on the 29th in a leap year', () => {
    expect(getUnitRange('month', '2028-02-10', 0).end).toBe('2028-02-29');
  });

  it('keeps a week whose first midnight a DST transition skips', () => {
    setTimeZone('America/Santiago');

    expect(getUnitRange('week', '2026-09-08', 0)).toEqual({
      start: '2026-09-06',
      end: '2026-09-12',
    });
  });
});

describe('listTimeBuckets', () => {
  it('cuts the first and the last bucket to the range', () => {
    const range = { start: '2026-12-15', end: '2027-02-03' };

    expect(listTimeBuckets({ range, unit: 'month', firstWeekday: 0 })).toEqual([
      { unit: 'month', start: '2026-12-15', end: '2026-12-31' },
      { unit: 'month', start: '2027-01-01', end: '2027-01-31' },
      { unit: 'month', start: '2027-02-01', end: '2027-02-03' },
    ]);
  });
});

describe('chooseTimeUnit', () => {
  it.each([
    ['2027-01-31', 'day'],
    ['2027-03-31', 'week'],
    ['2027-12-31', 'month'],
    ['2031-12-31', 'year'],
  ])('divides 2027-01-01 through %s by %s', (end, expected) => {
    expect(chooseTimeUnit({ start: '2027-01-01', end })).toBe(expected);
  });
});
