import type { Translation } from '../../translation';
import type { navigation as english } from '../en/navigation';

export const navigation: Translation<typeof english> = {
  appName: 'Keepist',
  tabs: {
    Home: '홈',
    Categories: '카테고리',
    Search: '검색',
    Statistics: '통계',
    Settings: '설정',
  },
};
