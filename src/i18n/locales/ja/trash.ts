import type { Translation } from '../../translation';
import type { trash as english } from '../en/trash';

export const trash: Translation<typeof english> = {
  title: 'ゴミ箱',
  deletedOn: '{{day}}に削除',
  daysLeft_other: 'あと{{count, number}}日',
  expired: 'まもなく削除',
  restore: '復元',
  restoreNamed: '{{title}}を復元',
  deletePermanently: '完全に削除',
  emptyTrash: 'ゴミ箱を空にする',
  retention: 'ゴミ箱のアイテムは{{days, number}}日後に完全に削除されます。',
  noItems: 'ゴミ箱は空です',
  deleteTitle: '完全に削除しますか？',
  emptyTrashTitle: 'ゴミ箱を空にしますか？',
  deleteMessage_other:
    '{{count, number}}件のアイテムを写真や履歴とともに完全に削除します。この操作は元に戻せません。',
  deleting: '削除しています…',
  restoring: '復元しています…',
  moved_other: '{{count, number}}件をゴミ箱に移動しました',
  restored_other: '{{count, number}}件を復元しました',
  deleted_other: '{{count, number}}件を完全に削除しました',
};
