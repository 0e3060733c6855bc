import type { Translation } from '../../translation';
import type { format as english } from '../en/format';

export const format: Translation<typeof english> = {
  tomorrow: '내일',
  yesterday: '어제',
  daysAhead: '{{count, number}}일 후',
  daysAgo: '{{count, number}}일 전',
  timeAm: '오전 {{time}}',
  timePm: '오후 {{time}}',
  dateTime: '{{day}} {{time}}',
  range: '{{start}} ~ {{end}}',
  removedChoice: '{{choice}} (삭제됨)',
};
