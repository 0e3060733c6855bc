import type { Translation } from '../../translation';
import type { charts as english } from '../en/charts';

export const charts: Translation<typeof english> = {
  noData: '데이터 없음',
  untagged: '태그 없음',
  descriptions: {
    bar: '{{label}}, 막대그래프. {{values}}',
    line: '{{label}}, 꺾은선그래프. {{values}}',
  },
  summary:
    '값 {{valueCount, number}}개. 처음 {{first}}. 마지막 {{last}}. 최고 {{highest}}. 최저 {{lowest}}.',
};
