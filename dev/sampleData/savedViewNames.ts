import type { Language } from '../../src/domain/settings';

const ENGLISH_NAMES = {
  expiringSoon: 'Expiring soon',
  toRead: 'To read',
  spendingByTag: 'Spending by tag',
  averageWeight: 'Average weight',
  weeklyGroceries: 'Weekly groceries',
};

export type SavedViewNames = typeof ENGLISH_NAMES;

/** The names of the sample tabs and custom statistics. */
export const SAVED_VIEW_NAMES: Record<Language, SavedViewNames> = {
  en: ENGLISH_NAMES,
  ko: {
    expiringSoon: '기한 임박',
    toRead: '읽을 책',
    spendingByTag: '태그별 지출',
    averageWeight: '평균 체중',
    weeklyGroceries: '주간 식비',
  },
  ja: {
    expiringSoon: '期限間近',
    toRead: '読みたい本',
    spendingByTag: 'タグ別の支出',
    averageWeight: '平均体重',
    weeklyGroceries: '週ごとの食費',
  },
};
