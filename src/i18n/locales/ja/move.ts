import type { Translation } from '../../translation';
import type { move as english } from '../en/move';

export const move: Translation<typeof english> = {
  title: 'アイテムを移動',
  move: '移動',
  moveTo: '移動先',
  moving: 'アイテムを移動中…',
  moved_other: '{{count, number}}件を「{{name}}」に移動しました',
  chooseTarget_other: '{{count, number}}件のアイテムの移動先',
  chooseTargetHint: '移動する前に、各フィールドの移動先を確認できます。',
  alreadyHere_other: '{{count, number}}件はすでにここにあります',
  createCategory: 'カテゴリを作成',
  noTargetTitle: 'ほかのカテゴリがありません',
  noTargetMessage: '移動先のカテゴリを作成してください。',
  source_other: '{{name}}のアイテム{{count, number}}件',
  trashed_other: 'ゴミ箱にある{{count, number}}件は、移動後もゴミ箱に残ります。',
  valueCount_other: '値{{count, number}}件',
  changeCount_other: '変更履歴{{count, number}}件',
  toField: '→ {{label}}',
  listSeparator: '、',
  noUnit: '単位なし',
  statisticsDate: '統計の基準日',
  badges: { newField: '新規追加', drop: '削除' },
  destination: {
    section: '{{name}}のフィールド',
    newField: '新規フィールドとして追加',
    drop: '移動せずに削除',
    dropHint: '{{content}}を完全に削除します',
  },
  notes: {
    renamed: '「{{label}}」として追加します',
    addedChoices_other: '選択肢を{{count, number}}個追加します',
    photoLimit: '上限が{{max, number}}枚になります',
    repeatable: '繰り返しの対象になります',
  },
  conflicts: {
    unit: '数値は換算されません（{{from}} → {{to}}）',
    entersTotals: '合計金額の対象になります',
    leavesTotals: '合計金額の対象外になります',
    currentValue: '以前の繰り返し記録が現在の値になることがあります',
  },
  effects: {
    addedFields_other: '「{{name}}」にフィールドを{{count, number}}個追加します。',
    entries: '繰り返し記録がオンになります。',
    required: '入力するまで空欄になる必須フィールド：{{labels}}',
  },
  dateChange: {
    message:
      '「{{name}}」から移動するアイテムは、統計と履歴の基準日が{{from}}から{{to}}に変わります。',
    field: '「{{label}}」',
    summary: '{{names}}から移動するアイテムは、統計と履歴の基準日が変わります。',
    createdDay: '追加した日',
    keep: '基準日を引き継ぐ',
  },
  fieldLimit: {
    title: '新しいフィールドが多すぎます',
    message_other:
      'フィールドは1つのカテゴリにつき{{max, number}}個までです。あと{{count, number}}個を既存のフィールドに移すか、「移動せずに削除」を選んでください。',
  },
  confirm: {
    title_other: '{{count, number}}件を「{{name}}」に移動しますか？',
    dropped: '{{fields}}は完全に削除されます。',
    droppedField: '{{label}}（{{content}}）',
  },
};
