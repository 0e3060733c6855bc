import type { Translation } from '../../translation';
import type { pdf as english } from '../en/pdf';

export const pdf: Translation<typeof english> = {
  export: 'PDFを書き出す',
  creating: 'PDFを作成中…',
  exportedOn: '書き出し日：{{day}}',
  addedOn: '{{day}}に追加',
  selectionTitle_other: 'アイテム{{count, number}}件',
  details: '詳細',
  items: 'アイテム',
  field: 'フィールド',
  totalsRules:
    '以下の金額を換算せず、通貨ごとに合計しています。合計の対象外のフィールドは含みません。',
  coversOnly:
    '写真が{{max, number}}枚を超えるため、アイテムごとに小さなカバー写真を1枚だけ掲載しています。',
};
