export const gallery = {
  photoOf: 'Photo of {{title}}',
  trashedPhotoOf: 'Photo of {{title}}, in Trash',
  viewItem: 'View item',
  viewItems: 'View items',
  emptyTitle: 'No photos yet',
  emptyMessage: 'Photos that you add to items appear here.',
};
