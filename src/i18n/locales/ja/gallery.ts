import type { Translation } from '../../translation';
import type { gallery as english } from '../en/gallery';

export const gallery: Translation<typeof english> = {
  photoOf: '{{title}}の写真',
  trashedPhotoOf: '{{title}}の写真（ゴミ箱内）',
  viewItem: 'アイテムを表示',
  viewItems: 'アイテムを表示',
  emptyTitle: '写真はまだありません',
  emptyMessage: 'アイテムに追加した写真がここに表示されます。',
};
