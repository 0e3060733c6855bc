import type { TFunction } from 'i18next';

import { type CalendarDay, toCalendarDay, toUtcMidnight } from '../../domain/calendarDay';

const DAY_STYLES = {
  day: { year: 'numeric', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  shortMonthYear: { year: 'numeric', month: 'short' },
  month: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  weekday: { weekday: 'short' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

// Constructing an Intl object is slow on Hermes. A cached one keeps the time zone that it was
// constructed with, so each is fixed to UTC and receives a calendar day, never an instant.
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: string, style: DayStyle): Intl.DateTimeFormat {
  const cacheKey = `${locale}:${style}`;
  let dateFormat = dateFormatCache.get(cacheKey);
  if (dateFormat === undefined) {
    const options = { ...DAY_STYLES[style], calendar: 'gregory', timeZone: 'UTC' };
    dateFormat = new Intl.DateTimeFormat(locale, options);
    dateFormatCache.set(cacheKey, dateFormat);
  }
  return dateFormat;
}

function isSameYear(first: CalendarDay, second: CalendarDay): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createDateFormatters(t: TFunction, locale: string, uses24HourClock: boolean) {
  function createDayFormatter(style: DayStyle): (day: CalendarDay) => string {
    return day => getDateFormat(locale, style).format(toUtcMidnight(day));
  }

  const formatDay = createDayFormatter('day');
  const formatMonthDay = createDayFormatter('monthDay');

  /** Omits the year if it is that of `today`. */
  function formatShortDay(day: CalendarDay, today: CalendarDay): string {
    return isSameYear(day, today) ? formatMonthDay(day) : formatDay(day);
  }

  const formatShortMonthYear = createDayFormatter('shortMonthYear');

  function formatMonthRange(startDay: CalendarDay, endDay: CalendarDay): string {
    return t('format.range', {
      start: formatShortMonthYear(startDay),
      end: formatShortMonthYear(endDay),
    });
  }

  /** Names a shared year once. */
  function formatDayRange(startDay: CalendarDay, endDay: CalendarDay): string {
    const start = formatDay(startDay);
    const end = formatDay(endDay);
    if (startDay === endDay) {
      return start;
    }
    if (!isSameYear(startDay, endDay)) {
      return t('format.range', { start, end });
    }
    const isYearFirst = start.startsWith(startDay.slice(0, 4));
    return isYearFirst
      ? t('format.range', { start, end: formatMonthDay(endDay) })
      : t('format.range', { start: formatMonthDay(startDay), end });
  }

  function formatTimeOfDay({ hour, minute }: { hour: number; minute: number }): string {
    if (uses24HourClock) {
      return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
    }
    // Japanese counts 0 to 11, so five past noon is 午後0:05.
    const firstHour = locale.startsWith('ja') ? 0 : 12;
    const time = `${hour % 12 || firstHour}:${padTwoDigits(minute)}`;
    return t(hour < 12 ? 'format.timeAm' : 'format.timePm', { time });
  }

  /** `timestamp` is in milliseconds since the epoch, and is shown in the current time zone. */
  function formatDateTime(timestamp: number): string {
    const date = new Date(timestamp);
    return t('format.dateTime', {
      day: formatDay(toCalendarDay(timestamp)),
      time: formatTimeOfDay({ hour: date.getHours(), minute: date.getMinutes() }),
    });
  }

  /** `dayCount` is negative for a past day. */
  function formatRelativeDays(dayCount: number): string {
    switch (dayCount) {
      case -1:
        return t('format.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('format.tomorrow');
      default:
        return t(dayCount > 0 ? 'format.daysAhead' : 'format.daysAgo', {
          count: Math.abs(dayCount),
        });
    }
  }

  return {
    formatDay,
    formatMonthDay,
    formatShortDay,
    formatDayRange,
    formatMonthYear: createDayFormatter('monthYear'),
    formatShortMonthYear,
    formatMonthRange,
    formatMonth: createDayFormatter('month'),
    formatNarrowMonth: createDayFormatter('narrowMonth'),
    formatWeekday: createDayFormatter('weekday'),
    formatYear: createDayFormatter('year'),
    formatTimeOfDay,
    formatDateTime,
    formatRelativeDays,
  };
}

export type DateFormatters = ReturnType<typeof createDateFormatters>;
