import type { Translation } from '../../translation';
import type { items as english } from '../en/items';

export const items: Translation<typeof english> = {
  editor: {
    createTitle: '新規アイテム',
    editTitle: 'アイテム編集',
    duplicateTitle: 'アイテム複製',
    category: 'カテゴリ',
    chooseCategory: 'カテゴリを選択',
    createCategory: 'カテゴリを作成',
    noCategoriesTitle: 'カテゴリを作成しましょう',
    noCategoriesMessage: 'アイテムのフィールドはカテゴリで決まります。',
    titlePlaceholder: 'アイテム名を入力',
    initialLabel: '{{label}} · 初期値',
    latestEntry: '最新の記録：{{value}}',
    switchTitle: '「{{name}}」に切り替えますか？',
    switchMessage: '次のフィールドの入力内容は引き継げないため、消去されます：{{labels}}',
    switchConfirm: '切り替える',
    unreadablePhotosTitle_other: '{{count, number}}枚の写真を追加できませんでした',
    unreadablePhotosMessage: '破損したファイルや未対応の形式は読み込めません。',
    created: 'アイテムを追加しました',
    saved: '変更を保存しました',
    duplicated: 'アイテムを複製しました',
  },
  detail: {
    updatedToday: '今日更新',
    updatedYesterday: '昨日更新',
    updatedOn: '{{day}}に更新',
    latestLabel: '{{label}} · 最新の記録',
    initially: '初期値 {{value}}',
    addDetails: '詳細を追加',
    addEntry: '繰り返し記録を追加',
    move: '別のカテゴリに移動',
    exportPdf: 'PDFを書き出す',
    exportHistoryPdf: '履歴のPDFを書き出す',
  },
  trashed: {
    title: 'このアイテムはゴミ箱にあります',
    daysLeft_other: '{{count, number}}日後に完全に削除されます。',
    expired: '次にKeepistを起動したときに完全に削除されます。',
  },
  missing: {
    title: 'アイテムが見つかりません',
    message: '完全に削除された可能性があります。',
    goBack: '前の画面に戻る',
  },
};
