import type { Translation } from '../../translation';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {
  title: '履歴',
  addEntry: '記録を追加',
  entries: {
    title: '記録',
    count_other: '{{count, number}}件の記録',
    showAll: 'すべての記録を表示',
    increase: '{{difference}}増加',
    decrease: '{{difference}}減少',
    initialValues: '初期値',
    initialValuesFooter: 'アイテムに保存された値で、記録の件数には含まれません。',
    emptyTitle: 'まだ記録がありません',
    emptyMessage: '購入、使用、測定のたびに記録すると、変化がひと目でわかります。',
    added: '記録を追加しました',
    saved: '記録を保存しました',
    deleted: '記録を削除しました',
  },
  editor: {
    createTitle: '新規記録',
    editTitle: '記録を編集',
    date: '日付',
    note: 'メモ',
    usePrevious: '前回の値を使う：{{value}}',
    usePreviousNamed: '{{label}}に前回の値を使う：{{value}}',
    alertDates: '通知日を更新',
    alertDatesFooter:
      '期限が新しくなったら、ここで日付を変更できます。アイテムの通知にも反映されます。',
    delete: '記録を削除',
  },
  changes: {
    title: '変更履歴',
    count_other: '{{count, number}}件の変更',
    showAll: 'すべての変更を表示',
    allFields: 'すべて',
    description: '{{oldValue}}から{{newValue}}に変更',
    before: '変更前',
    after: '変更後',
    restore: 'この値を復元',
    restored: '「{{label}}」の値を復元しました',
    notRestorable: 'フィールドの現在の設定に合わないため、この値は復元できません。',
    emptyTitle: 'まだ変更はありません',
    emptyMessage: 'アイテムを編集すると、変更前と変更後の値がここに表示されます。',
  },
  photos: {
    added_other: '写真を{{count, number}}枚追加',
    removed_other: '写真を{{count, number}}枚削除',
    coverChanged: 'カバー写真を変更',
    reordered: '写真の順序を変更',
  },
};
