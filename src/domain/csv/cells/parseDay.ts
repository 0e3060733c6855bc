import { addDays, buildCalendarDay, type CalendarDay, isCalendarDay } from '../../calendarDay';
import type { Notation } from './notation';

const MAX_DATE_LENGTH = 60;
/** Two-digit years below this are in the 2000s, and the others in the 1900s. */
const CENTURY_PIVOT = 50;

/** Excel writes an unformatted date as a count of days. The pattern covers 1954 to 2091. */
const SERIAL_NUMBER = /^[2-6]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';

const TIME =
  /(t|,? )(오전|오후|午前|午後)? ?\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? |\(\D\)|\D(曜日|요일)/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const JAPANESE_ERAS = [
  { pattern: /^(?:令和|r) ?(\d{1,2}|元)/, firstYear: 2019 },
  { pattern: /^(?:平成|h) ?(\d{1,2}|元)/, firstYear: 1989 },
  { pattern: /^(?:昭和|s) ?(\d{1,2}|元)/, firstYear: 1926 },
];

interface DateLayout {
  pattern: RegExp;
  /** The order of the pattern's groups. */
  order: 'ymd' | 'dmy' | 'mdy';
  /** Limits the layout to one notation. */
  notation?: Notation;
}

const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?$/;

const DATE_LAYOUTS: DateLayout[] = [
  { pattern: /^(\d{4})[-/.] ?(\d{1,2}|[a-z]{3,})[-/.] ?(\d{1,2})\.?$/, order: 'ymd' },
  { pattern: /^(\d{4}|\d\d) ?[년年] ?(\d{1,2}) ?[월月] ?(\d{1,2}) ?[일日]$/, order: 'ymd' },
  { pattern: /^((?:19|20)\d\d)(\d\d)(\d\d)$/, order: 'ymd' },
  { pattern: /^(\d{1,2})[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d\d)$/, order: 'dmy' },
  { pattern: /^([a-z]{3,})[-/. ]+(\d{1,2})[-/, ]+(\d{4}|\d\d)$/, order: 'mdy' },
  { pattern: YEAR_LAST, order: 'dmy', notation: 'dayFirst' },
  { pattern: YEAR_LAST, order: 'mdy', notation: 'monthFirst' },
  { pattern: /^(\d\d)[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$/, order: 'ymd', notation: 'yearFirst' },
];

function replaceEraYear(text: string): string {
  const era = JAPANESE_ERAS.find(({ pattern }) => pattern.test(text));
  if (!era) {
    return text;
  }
  return text.replace(era.pattern, (_, eraYear: string) =>
    String(era.firstYear + (eraYear === '元' ? 0 : Number(eraYear) - 1)),
  );
}

function parseYear(text: string): number {
  const year = Number(text);
  return text.length === 4 ? year : year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;
}

/** Returns the day as it is written, ignoring any time and time zone, or null if there is none. */
export function parseDay(text: string, notation?: Notation): CalendarDay | null {
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  const dateText = replaceEraYear(text.normalize('NFKC').toLowerCase())
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .trim();
  if (SERIAL_NUMBER.test(dateText)) {
    return addDays(SERIAL_EPOCH, Number(dateText));
  }

  for (const layout of DATE_LAYOUTS) {
    const match = layout.pattern.exec(dateText);
    if (match && (!layout.notation || layout.notation === notation)) {
      const getPart = (letter: string) => match[layout.order.indexOf(letter) + 1] ?? '';
      const year = parseYear(getPart('y'));
      const day = buildCalendarDay(year, parseMonth(getPart('m')), Number(getPart('d')));
      return isCalendarDay(day) ? day : null;
    }
  }
  return null;
}
