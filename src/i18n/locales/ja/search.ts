import type { Translation } from '../../translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {
  inputLabel: 'アイテムを検索',
  categoryFilter: 'カテゴリで絞り込む',
  recent: '最近更新したアイテム',
  resultCount_other: '{{count, number}}件の結果',
  saveAsTab: 'タブとして保存',
  searchAllCategories: 'すべてのカテゴリで検索',
  tooLong: 'キーワードが長すぎます',
  noItemsTitle: 'アイテムはまだありません',
  noItemsMessage: 'アイテムを追加すると、タイトル、メモ、タグ、連絡先で探せます。',
};
