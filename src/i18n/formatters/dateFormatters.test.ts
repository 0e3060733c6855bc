import { createFakeDeviceLocale } from '../../../test/fakes/device';
import { setTimeZone } from '../../../test/timeZone';
import { toCalendarDay } from '../../domain/calendarDay';
import { createFormatters } from '../createFormatters';

function buildFormatters(language = 'en', localeOverrides = {}) {
  return createFormatters(language, createFakeDeviceLocale(localeOverrides).getLocaleInfo());
}

describe('calendar days', () => {
  it.each([
    ['en', 'US', 'Mar 1, 2027'],
    ['en', 'GB', '1 Mar 2027'],
    ['en', 'TH', 'Mar 1, 2027'],
    ['ko', 'KR', '2027년 3월 1일'],
    ['ja', 'US', '2027年3月1日'],
  ])('formats a day for %s-%s as %s', (language, regionCode, expected) => {
    expect(buildFormatters(language, { regionCode }).formatDay('2027-03-01')).toBe(expected);
  });

  it.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'keeps a day picked in Seoul in %s',
    timeZone => {
      setTimeZone('Asia/Seoul');
      const day = toCalendarDay(new Date(2027, 2, 1));

      setTimeZone(timeZone);

      // No other test uses this region, so its Intl object is constructed after the change.
      expect(buildFormatters('en', { regionCode: 'PH' }).formatDay(day)).toBe('Mar 1, 2027');
    },
  );

  it.each([
    ['2027-01-11', 'Jan 11'],
    ['2028-03-04', 'Mar 4, 2028'],
  ])('shortens %s to %s during 2027', (day, expected) => {
    expect(buildFormatters().formatShortDay(day, '2027-01-09')).toBe(expected);
  });

  it.each([
    ['formatMonthYear', 'en', 'March 2027'],
    ['formatMonthYear', 'ko', '2027년 3월'],
    ['formatShortMonthYear', 'en', 'Mar 2027'],
    ['formatMonth', 'ja', '3月'],
    ['formatNarrowMonth', 'en', 'M'],
    ['formatWeekday', 'en', 'Mon'],
    ['formatYear', 'ja', '2027年'],
  ])('%s labels 2027-03-01 in %s as %s', (formatterName, language, expected) => {
    expect(buildFormatters(language)[formatterName]('2027-03-01')).toBe(expected);
  });

  it.each([
    ['en', '2027-01-03', '2027-01-03', 'Jan 3, 2027'],
    ['en', '2027-01-03', '2027-01-09', 'Jan 3 – Jan 9, 2027'],
    ['en', '2026-12-27', '2027-01-02', 'Dec 27, 2026 – Jan 2, 2027'],
    ['ko', '2027-01-03', '2027-01-09', '2027년 1월 3일 ~ 1월 9일'],
    ['ja', '2027-01-03', '2027-01-09', '2027年1月3日〜1月9日'],
  ])('formats in %s the range %s to %s', (language, startDay, endDay, expected) => {
    expect(buildFormatters(language).formatDayRange(startDay, endDay)).toBe(expected);
  });

  it.each([
    ['en', -3, '3 days ago'],
    ['en', -1, 'Yesterday'],
    ['en', 0, 'Today'],
    ['en', 1, 'Tomorrow'],
    ['en', 2, 'In 2 days'],
    ['ko', 5, '5일 후'],
    ['ja', -1200, '1,200日前'],
  ])('formats in %s a difference of %d days as %s', (language, dayCount, expected) => {
    expect(buildFormatters(language).formatRelativeDays(dayCount)).toBe(expected);
  });
});

describe('times', () => {
  it.each([
    ['en', 0, '12:05 AM'],
    ['en', 9, '9:05 AM'],
    ['en', 12, '12:05 PM'],
    ['ko', 21, '오후 9:05'],
    ['ja', 9, '午前9:05'],
    ['ja', 12, '午後0:05'],
  ])('formats in %s hour %d on a 12-hour clock as %s', (language, hour, expected) => {
    expect(buildFormatters(language).formatTimeOfDay({ hour, minute: 5 })).toBe(expected);
  });

  it.each([
    [0, '00:05'],
    [21, '21:05'],
  ])('formats hour %d on a 24-hour clock as %s', (hour, expected) => {
    const { formatTimeOfDay } = buildFormatters('en', { uses24HourClock: true });

    expect(formatTimeOfDay({ hour, minute: 5 })).toBe(expected);
  });

  it('follows a time-zone change with the same formatters', () => {
    const timestamp = Date.parse('2027-03-01T00:30:00Z');
    const { formatDateTime } = buildFormatters();
    setTimeZone('Asia/Seoul');
    expect(formatDateTime(timestamp)).toBe('Mar 1, 2027, 9:30 AM');

    setTimeZone('America/Los_Angeles');

    expect(formatDateTime(timestamp)).toBe('Feb 28, 2027, 4:30 PM');
  });
});
