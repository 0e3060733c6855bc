import type { Translation } from '../../translation';
import type { startup as english } from '../en/startup';

export const startup: Translation<typeof english> = {
  failureTitle: 'Keepist를 시작하지 못했어요',
  failureMessage:
    '데이터를 열지 못했지만 삭제된 내용은 없어요. 다시 시도하거나 휴대폰을 껐다 켜 주세요.',
  updateTitle: 'Keepist 업데이트가 필요해요',
  renderFailureMessage: '화면을 표시하지 못했어요. 저장한 데이터는 이 휴대폰에 그대로 있어요.',
};
