import type { Translation } from '../../translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  csv: 'CSVの読み込み・書き出し',
  preferences: '一般',
  language: '言語',
  systemLanguage: 'システム',
  appearance: '外観',
  appearances: {
    system: 'システム',
    light: 'ライト',
    dark: 'ダーク',
  },
  defaultCurrency: 'デフォルト通貨',
  alertTime: '通知時刻',
  retention: {
    title: 'ゴミ箱の保存期間',
    days_other: '{{count, number}}日',
    confirmTitle: '保存期間を{{days}}日にしますか？',
    confirmMessage_other:
      '次回Keepistを起動したときに、ゴミ箱の{{count, number}}件が完全に削除されます。',
    confirm: '短縮する',
  },
  diagnostics: '診断データ',
  diagnosticsNote: '何も送信せず、この端末にのみ保存します。',
  about: {
    title: 'Keepistについて',
    version: 'バージョン {{version}}',
    privacy: 'プライバシー',
    privacyStatement:
      'Keepistはアカウント不要で、通信も行いません。ご自身で共有しない限り、データはこの端末にのみ保存されます。',
    licenses: 'ライセンス',
    fontLicense: '書体 © 2021 Kil Hyung-jin。SIL Open Font License 1.1。',
    iconLicense: 'アイコン：Pictogrammers。Apache License 2.0。',
    currencyLicense: '通貨名 © Unicode, Inc. Unicode License v3。',
  },
};
