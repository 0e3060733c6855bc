import type { Translation } from '../../translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {
  inputLabel: '항목 검색',
  categoryFilter: '카테고리 필터',
  recent: '최근 수정한 항목',
  resultCount_other: '결과 {{count, number}}개',
  saveAsTab: '탭으로 저장',
  searchAllCategories: '모든 카테고리에서 검색',
  tooLong: '검색어가 너무 길어요',
  noItemsTitle: '아직 검색할 항목이 없어요',
  noItemsMessage: '항목을 추가하면 제목, 메모, 태그, 연락처로 찾을 수 있어요.',
};
