import { z } from 'zod';

import { idSchema } from './id';

export const PHOTO_LONG_SIDE = 2560;
export const THUMBNAIL_LONG_SIDE = 480;

export const photoSchema = z.object({
  id: idSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: z.int(),
});

/** A photo's files are located by its id, so no stored path depends on the sandbox's location. */
export type Photo = z.infer<typeof photoSchema>;

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getPhotoDirectory(dataDirectory: string): string {
  return `${dataDirectory}/photos`;
}

export function getThumbnailDirectory(dataDirectory: string): string {
  return `${dataDirectory}/thumbnails`;
}

export function getPhotoPath(dataDirectory: string, photoId: string): string {
  return `${getPhotoDirectory(dataDirectory)}/${getPhotoFileName(photoId)}`;
}

export function getThumbnailPath(dataDirectory: string, photoId: string): string {
  return `${getThumbnailDirectory(dataDirectory)}/${getPhotoFileName(photoId)}`;
}
