import type { Translation } from '../../translation';
import type { navigation as english } from '../en/navigation';

export const navigation: Translation<typeof english> = {
  appName: 'Keepist',
  tabs: {
    Home: 'ホーム',
    Categories: 'カテゴリ',
    Search: '検索',
    Statistics: '統計',
    Settings: '設定',
  },
};
