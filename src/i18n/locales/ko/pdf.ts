import type { Translation } from '../../translation';
import type { pdf as english } from '../en/pdf';

export const pdf: Translation<typeof english> = {
  export: 'PDF 내보내기',
  creating: 'PDF 만드는 중…',
  exportedOn: '내보낸 날짜: {{day}}',
  addedOn: '{{day}} 추가',
  selectionTitle_other: '항목 {{count, number}}개',
  details: '상세 정보',
  items: '항목',
  field: '필드',
  totalsRules:
    '아래에 표시된 금액을 환산 없이 통화별로 더했어요. 총액에서 제외한 필드는 포함하지 않아요.',
  coversOnly: '사진이 {{max, number}}장을 넘어서 항목마다 작은 대표 사진 한 장만 담았어요.',
};
