import type { Translation } from '../../translation';
import type { trash as english } from '../en/trash';

export const trash: Translation<typeof english> = {
  title: '휴지통',
  deletedOn: '{{day}}에 삭제',
  daysLeft_other: '{{count, number}}일 남음',
  expired: '곧 삭제',
  restore: '복원',
  restoreNamed: '{{title}} 복원',
  deletePermanently: '영구 삭제',
  emptyTrash: '휴지통 비우기',
  retention: '휴지통의 항목은 {{days, number}}일 후에 영구 삭제돼요.',
  noItems: '휴지통이 비어 있어요',
  deleteTitle: '영구 삭제할까요?',
  emptyTrashTitle: '휴지통을 비울까요?',
  deleteMessage_other:
    '항목 {{count, number}}개가 사진, 이력과 함께 영구 삭제돼요. 삭제하면 되돌릴 수 없어요.',
  deleting: '삭제 중…',
  restoring: '복원 중…',
  moved_other: '항목 {{count, number}}개를 휴지통으로 옮겼어요',
  restored_other: '항목 {{count, number}}개를 복원했어요',
  deleted_other: '항목 {{count, number}}개를 영구 삭제했어요',
};
