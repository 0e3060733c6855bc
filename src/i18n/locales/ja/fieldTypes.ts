import type { Translation } from '../../translation';
import type { fieldTypes as english } from '../en/fieldTypes';

export const fieldTypes: Translation<typeof english> = {
  text: 'テキスト',
  tags: 'タグ',
  amount: '金額',
  number: '数値',
  date: '日付',
  alertDate: '通知日',
  phone: '電話番号',
  email: 'メールアドレス',
  url: 'URL',
  photo: '写真',
  dropdown: 'ドロップダウン',
  switch: 'スイッチ',
  checkbox: 'チェックボックス',
};
