import type { Translation } from '../../translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  title: '예정된 알림',
  channelName: '날짜 알림',
  notificationBody: '{{field}} · {{relativeDay}} ({{day}})',
  groups: {
    overdue: '기한 지남',
    today: '오늘',
    soon: '7일 이내',
    later: '그 이후',
  },
  showMore: '더 보기',
  actionsFor: '{{title}} 메뉴',
  changeDate: '날짜 변경',
  clearDate: '날짜 지우기',
  deleteItem: '항목 삭제',
  dateChanged: '날짜를 {{day}}로 바꿨어요',
  dateCleared: '날짜를 지웠어요',
  permissionMessage: '날짜에 맞춰 알려 드릴 수 있도록 Keepist 알림을 허용해 주세요.',
  allowNotifications: '알림 허용',
  emptyTitle: '예정된 알림이 없어요',
  emptyMessage: '항목에 소비기한 같은 알림 날짜를 입력하면 여기에 표시돼요.',
  openCategories: '카테고리 보기',
};
