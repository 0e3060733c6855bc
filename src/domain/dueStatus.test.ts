import { buildAlertDate } from '../../test/builders';
import { findClosestAlertDay, getDueStatus } from './dueStatus';

const TODAY = '2027-01-09';

describe('getDueStatus', () => {
  it.each([
    ['2026-12-09', null],
    ['2026-12-10', 'overdue'],
    ['2027-01-08', 'overdue'],
    ['2027-01-09', 'soon'],
    ['2027-01-16', 'soon'],
    ['2027-01-17', 'later'],
    ['2027-02-08', 'later'],
    ['2027-02-09', null],
  ])('gives %s the status %s', (day, expectedStatus) => {
    expect(getDueStatus(day, TODAY)).toBe(expectedStatus);
  });
});

describe('findClosestAlertDay', () => {
  it.each([
    [[], null],
    [['2024-05-01', '2027-01-20'], '2027-01-20'],
    [['2027-01-20', '2027-01-07'], '2027-01-07'],
    [['2027-01-07', '2027-01-11'], '2027-01-11'],
    [['2027-01-11', '2027-01-07'], '2027-01-11'],
  ])('chooses among %j the day %s', (days, expectedDay) => {
    const values = Object.fromEntries(days.map(day => [day, buildAlertDate(day, [0])]));

    expect(findClosestAlertDay(values, TODAY)).toBe(expectedDay);
  });

  it('ignores a plain date', () => {
    expect(findClosestAlertDay({ bought: { type: 'date', day: TODAY } }, TODAY)).toBeNull();
  });
});
