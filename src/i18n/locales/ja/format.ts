import type { Translation } from '../../translation';
import type { format as english } from '../en/format';

export const format: Translation<typeof english> = {
  tomorrow: '明日',
  yesterday: '昨日',
  daysAhead: '{{count, number}}日後',
  daysAgo: '{{count, number}}日前',
  timeAm: '午前{{time}}',
  timePm: '午後{{time}}',
  dateTime: '{{day}} {{time}}',
  range: '{{start}}〜{{end}}',
  removedChoice: '{{choice}}（削除済み）',
};
