import type { Translation } from '../../translation';
import type { selection as english } from '../en/selection';

export const selection: Translation<typeof english> = {
  prompt: 'アイテムを選択',
  selectNone: '選択解除',
  exportPdf: 'PDF書き出し',
  move: '移動',
  addTag: 'タグを追加',
  tagsFooter_other: '{{count, number}}件のアイテムに追加します。既存のタグはそのまま残ります。',
  addField: 'タグフィールドを追加',
  addFieldFooter: 'タグを付けるには、カテゴリにタグフィールドが必要です。',
  skippedFooter_other: 'タグフィールドのない{{count, number}}件はスキップされます。',
  addingTags: 'タグを追加中…',
  tagged_other: '{{count, number}}件にタグを追加しました',
};
