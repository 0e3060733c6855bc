import type { Translation } from '../../translation';
import type { gallery as english } from '../en/gallery';

export const gallery: Translation<typeof english> = {
  photoOf: '{{title}} 사진',
  trashedPhotoOf: '{{title}} 사진, 휴지통에 있음',
  viewItem: '항목 보기',
  viewItems: '항목 보기',
  emptyTitle: '아직 사진이 없어요',
  emptyMessage: '항목에 추가한 사진이 여기에 모여요.',
};
