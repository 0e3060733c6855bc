import { type CalendarDay, toCalendarDay } from './calendarDay';
import { groupBy, splitIntoBatches } from './collections';
import type { Photo } from './photo';

export interface GalleryPhoto extends Photo {
  itemId: string;
  itemTitle: string;
  itemDeletedAt: number | null;
}

export type GalleryCursor = Pick<Photo, 'id' | 'createdAt'>;

export type GalleryRow =
  | { kind: 'month'; key: string; firstDay: CalendarDay }
  | { kind: 'photos'; key: string; photos: GalleryPhoto[] };

/** Lays out photos, which are ordered by time, as grid rows under a heading for each local month. */
export function buildGalleryRows(
  photos: readonly GalleryPhoto[],
  columnCount: number,
): GalleryRow[] {
  const photosByMonth = groupBy(photos, photo =>
    toCalendarDay(photo.createdAt).replace(/\d\d$/, '01'),
  );
  return [...photosByMonth].flatMap(([firstDay, monthPhotos]): GalleryRow[] => [
    { kind: 'month', key: firstDay, firstDay },
    ...splitIntoBatches(monthPhotos, columnCount).map((rowPhotos, index) => ({
      kind: 'photos' as const,
      key: `${firstDay}/${index}`,
      photos: rowPhotos,
    })),
  ]);
}
