import type { Translation } from '../../translation';
import type { items as english } from '../en/items';

export const items: Translation<typeof english> = {
  editor: {
    createTitle: '새 항목',
    editTitle: '항목 편집',
    duplicateTitle: '항목 복제',
    category: '카테고리',
    chooseCategory: '카테고리 선택',
    createCategory: '카테고리 만들기',
    noCategoriesTitle: '먼저 카테고리를 만들어 주세요',
    noCategoriesMessage: '항목에 어떤 필드가 들어갈지는 카테고리에서 정해요.',
    titlePlaceholder: '항목 이름 입력',
    initialLabel: '{{label}} · 최초 값',
    latestEntry: '최근 기록: {{value}}',
    switchTitle: '‘{{name}}’ 카테고리로 바꿀까요?',
    switchMessage: '다음 필드에 입력한 내용은 옮길 수 없어서 지워져요: {{labels}}',
    switchConfirm: '바꾸기',
    unreadablePhotosTitle_other: '사진 {{count, number}}장을 추가하지 못했어요',
    unreadablePhotosMessage: '손상된 파일이나 지원하지 않는 형식은 읽을 수 없어요.',
    created: '항목을 추가했어요',
    saved: '변경 사항을 저장했어요',
    duplicated: '항목을 복제했어요',
  },
  detail: {
    updatedToday: '오늘 수정',
    updatedYesterday: '어제 수정',
    updatedOn: '{{day}} 수정',
    latestLabel: '{{label}} · 최근 기록',
    initially: '최초 값 {{value}}',
    addDetails: '상세 정보 추가',
    addEntry: '반복 기록 추가',
    move: '다른 카테고리로 이동',
    exportPdf: 'PDF 내보내기',
    exportHistoryPdf: '이력 PDF 내보내기',
  },
  trashed: {
    title: '휴지통에 있는 항목이에요',
    daysLeft_other: '{{count, number}}일 후에 영구 삭제돼요.',
    expired: '다음에 Keepist를 실행하면 영구 삭제돼요.',
  },
  missing: {
    title: '항목을 찾을 수 없어요',
    message: '영구 삭제된 항목일 수 있어요.',
    goBack: '돌아가기',
  },
};
