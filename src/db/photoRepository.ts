import type { GalleryCursor, GalleryPhoto } from '../domain/gallery';
import { type Executor, selectCount, selectIds } from './database';
import { buildRowIdListSql } from './rowIds';
import { sql } from './sql';

export function listAllPhotoIds(executor: Executor): Promise<string[]> {
  return selectIds(executor, sql`SELECT uuid FROM photo`);
}

export function listItemPhotoIds(
  executor: Executor,
  itemIds: readonly string[],
): Promise<string[]> {
  return selectIds(
    executor,
    sql`SELECT uuid FROM photo WHERE item_id IN ${buildRowIdListSql('item', itemIds)}`,
  );
}

export function countPhotos(executor: Executor): Promise<number> {
  return selectCount(executor, sql`SELECT COUNT(*) AS count FROM photo`);
}

/** Returns the photos that follow `cursor`, newest first, including those of trashed items. */
export function listGalleryPhotos(
  executor: Executor,
  cursor: GalleryCursor | null,
  limit: number,
): Promise<GalleryPhoto[]> {
  const isAfterCursor = cursor
    ? sql`(photo.created_at, photo.uuid) < (${cursor.createdAt}, ${cursor.id})`
    : sql`TRUE`;
  return executor.execute<GalleryPhoto>(
    sql`SELECT photo.uuid AS id, width, height, photo.created_at AS createdAt,
        item.uuid AS itemId, title AS itemTitle, deleted_at AS itemDeletedAt
      FROM photo CROSS JOIN item ON item.id = item_id
      WHERE ${isAfterCursor}
      ORDER BY photo.created_at DESC, photo.uuid DESC LIMIT ${limit}`,
  );
}
