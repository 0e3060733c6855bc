import type { Translation } from '../../translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  title: '今後の通知',
  channelName: '期日の通知',
  notificationBody: '{{field}}：{{relativeDay}}（{{day}}）',
  groups: {
    overdue: '期限切れ',
    today: '今日',
    soon: '7日以内',
    later: 'それ以降',
  },
  showMore: 'さらに表示',
  actionsFor: '{{title}}のメニュー',
  changeDate: '日付を変更',
  clearDate: '日付をクリア',
  deleteItem: 'アイテムを削除',
  dateChanged: '日付を{{day}}に変更しました',
  dateCleared: '日付をクリアしました',
  permissionMessage: '期日のお知らせを受け取るには、Keepistの通知を許可してください。',
  allowNotifications: '通知を許可',
  emptyTitle: '今後の通知はありません',
  emptyMessage: 'アイテムに賞味期限などの通知日を設定すると、ここに表示されます。',
  openCategories: 'カテゴリを表示',
};
