import type { Translation } from '../../translation';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  addItem: '항목 추가',
  upcoming: '예정된 알림',
  gallery: '사진 갤러리',
  welcome: {
    message: '카테고리를 만들어 시작해 보세요',
    createCategory: '카테고리 만들기',
    restoreBackup: '백업에서 복원',
    importCsv: 'CSV 가져오기',
  },
  noItems: {
    title: '아직 항목이 없어요',
    message: '추가한 항목이 모두 여기에 표시돼요.',
    categoryMessage: '이 카테고리에 첫 항목을 추가해 보세요.',
    action: '항목 추가하기',
  },
  noMatches: {
    title: '해당하는 항목이 없어요',
    message: '탭의 조건에 맞는 항목이 생기면 여기에 표시돼요.',
  },
  sort: {
    title: '정렬',
    sortBy: '정렬 기준',
    order: '순서',
    current: '정렬: {{description}}',
    keys: {
      updatedAt: '수정한 날짜',
      createdAt: '추가한 날짜',
      title: '제목',
      alertDate: '알림 날짜',
    },
    recent: { updatedAt: '최근 수정순', createdAt: '최근 추가순' },
    directions: {
      text: { asc: '오름차순', desc: '내림차순' },
      number: { asc: '낮은 순', desc: '높은 순' },
      day: { asc: '빠른 순', desc: '늦은 순' },
      time: { asc: '오래된 순', desc: '최신순' },
      choice: { asc: '선택지순', desc: '선택지 역순' },
    },
  },
};
