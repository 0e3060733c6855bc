import type { Translation } from '../../translation';
import type { selection as english } from '../en/selection';

export const selection: Translation<typeof english> = {
  prompt: '항목 선택',
  selectNone: '선택 해제',
  exportPdf: 'PDF 내보내기',
  move: '이동',
  addTag: '태그 추가',
  tagsFooter_other: '항목 {{count, number}}개에 추가해요. 기존 태그는 그대로 남아요.',
  addField: '태그 필드 추가',
  addFieldFooter: '태그를 추가하려면 카테고리에 태그 필드가 있어야 해요.',
  skippedFooter_other: '태그 필드가 없는 항목 {{count, number}}개는 건너뛰어요.',
  addingTags: '태그 추가 중…',
  tagged_other: '항목 {{count, number}}개에 태그를 추가했어요',
};
