import { parseDay } from './parseDay';

it.each([
  '2026-11-01',
  '2026/11/1',
  '2026. 11. 1.',
  '20261101',
  '２０２６／１１／０１',
  '2026-11-01T23:30:00-05:00',
  '2026-11-01 00:05:09.123Z',
  '2026/11/1 9:05 PM',
  '2026. 11. 1. 오후 3:00',
  '2026년 11월 1일',
  '2026년 11월 1일 일요일',
  '26년 11월 1일',
  '2026年11月1日',
  '2026年11月1日（日）',
  '2026年11月1日日曜日',
  '令和8年11月1日',
  'R8.11.1',
  '1 Nov 2026',
  '01-NOV-26',
  '1st November 2026',
  'Nov. 1, 2026',
  'Sunday, November 1, 2026',
  '46327',
])('reads %s without a notation', text => {
  expect(parseDay(text)).toBe('2026-11-01');
});

it.each([
  ['01/02/2027', 'dayFirst', '2027-02-01'],
  ['01/02/2027', 'monthFirst', '2027-01-02'],
  ['1.2.99', 'dayFirst', '1999-02-01'],
  ['27.01.02', 'yearFirst', '2027-01-02'],
  ['31/01/2027', 'monthFirst', null],
])('reads %s under %s as %s', (text, notation, expected) => {
  expect(parseDay(text, notation)).toBe(expected);
});

it.each(['2027-02-29', '2027-13-01', '2027', 'Nov 2026', '1 Foo 2026', '11/1', 'soon'])(
  'rejects %s',
  text => {
    expect(parseDay(text, 'dayFirst')).toBeNull();
  },
);
