import type { Translation } from '../../translation';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  addItem: 'アイテムを追加',
  upcoming: '今後の通知',
  gallery: '写真ギャラリー',
  welcome: {
    message: 'カテゴリを作成して始めましょう',
    createCategory: 'カテゴリを作成',
    restoreBackup: 'バックアップから復元',
    importCsv: 'CSVを読み込む',
  },
  noItems: {
    title: 'アイテムはまだありません',
    message: '追加したアイテムはすべてここに表示されます。',
    categoryMessage: 'このカテゴリに最初のアイテムを追加しましょう。',
    action: 'アイテムを追加する',
  },
  noMatches: {
    title: 'アイテムはありません',
    message: 'タブの条件に一致するアイテムがここに表示されます。',
  },
  sort: {
    title: '並べ替え',
    sortBy: '並べ替えの基準',
    order: '順序',
    current: '並べ替え：{{description}}',
    keys: { updatedAt: '更新日', createdAt: '追加日', title: 'タイトル', alertDate: '通知日' },
    recent: { updatedAt: '更新日が新しい順', createdAt: '追加日が新しい順' },
    directions: {
      text: { asc: '昇順', desc: '降順' },
      number: { asc: '小さい順', desc: '大きい順' },
      day: { asc: '早い順', desc: '遅い順' },
      time: { asc: '古い順', desc: '新しい順' },
      choice: { asc: '選択肢の順', desc: '選択肢の逆順' },
    },
  },
};
