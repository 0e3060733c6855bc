import fc from 'fast-check';

import { setTimeZone } from '../../test/timeZone';
import {
  addDays,
  countDaysBetween,
  isCalendarDay,
  toCalendarDay,
  toLocalNoon,
} from './calendarDay';

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-3-1', false],
])('isCalendarDay(%j) is %s', (text, expected) => {
  expect(isCalendarDay(text)).toBe(expected);
});

it('keeps a day picked in Seoul when it is reopened in Los Angeles', () => {
  setTimeZone('Asia/Seoul');
  const day = toCalendarDay(new Date(2027, 2, 1, 0, 30));

  setTimeZone('America/Los_Angeles');

  expect(toCalendarDay(toLocalNoon(day))).toBe('2027-03-01');
});

it('counts the days that were added, across DST transitions', () => {
  setTimeZone('America/Santiago');
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), dayCount => {
      expect(countDaysBetween('2027-01-09', addDays('2027-01-09', dayCount))).toBe(dayCount);
    }),
  );
});
