/** 0 is Sunday, as in `Date.getDay` and in SQLite. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

// Hermes has no Intl.Locale to report the week data of Unicode CLDR, which these lists follow.
const FRIDAY_REGIONS = ['MV'];
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');
const SUNDAY_REGIONS = `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH
  KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA
  ZW`.split(/\s+/);

export function getFirstWeekday(regionCode: string): Weekday {
  if (SUNDAY_REGIONS.includes(regionCode)) {
    return SUNDAY;
  }
  if (SATURDAY_REGIONS.includes(regionCode)) {
    return SATURDAY;
  }
  return FRIDAY_REGIONS.includes(regionCode) ? FRIDAY : MONDAY;
}
