import type { Translation } from '../../translation';
import type { charts as english } from '../en/charts';

export const charts: Translation<typeof english> = {
  noData: 'データなし',
  untagged: 'タグなし',
  descriptions: {
    bar: '{{label}}、棒グラフ。{{values}}',
    line: '{{label}}、折れ線グラフ。{{values}}',
  },
  summary:
    '{{valueCount, number}}件の値。最初は{{first}}。最後は{{last}}。最高は{{highest}}。最低は{{lowest}}。',
};
