import type { Translation } from '../../translation';
import type { fields as english } from '../en/fields';

export const fields: Translation<typeof english> = {
  placeholders: {
    text: 'テキストを入力',
    tags: 'タグを追加',
    amount: '金額を入力',
    number: '数値を入力',
    phone: '電話番号を入力',
    email: 'メールアドレスを入力',
    url: 'URLを入力',
  },
  currency: {
    title: '通貨',
    button: '{{label}}の通貨：{{currency}}',
    suggested: '候補',
    others: 'その他の通貨',
  },
  addTag: 'タグ「{{tag}}」を追加',
  searchTag: '「{{tag}}」を検索',
  alert: {
    remindBefore: '{{time}}に通知',
    onTheDay: '当日',
    daysShort: '{{days, number}}日前',
    daysBefore_other: '{{days}}日前',
    noReminder: '通知なし',
    allPast: 'すべて過去の日時のため、通知は届きません。',
    deniedTitle: '通知がオフになっています',
    deniedMessage: 'この通知を受け取るには、Keepistの通知を許可してください。',
    openSettings: '設定を開く',
  },
  photo: {
    label: '{{label}} · {{used, number}}/{{max, number}}',
    add: '写真を追加',
    adding: '写真を追加中',
    take: '写真を撮る',
    choose: 'ライブラリから選択',
    view: '写真を表示',
    makeCover: 'カバー写真にする',
    remove: '写真を削除',
    cover: 'カバー',
  },
};
