export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DATA_ENTRY_NAME = 'data.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

/** An absolute path, a drive letter, a `..` segment or a NUL, with either kind of separator. */
const UNSAFE_NAME_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)|\0/i;

export function getPhotoEntryName(photoId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${photoId}.jpg`;
}

/** True if extracting the entry could write outside the output directory. */
export function isUnsafeEntryName(entryName: string): boolean {
  return UNSAFE_NAME_PATTERN.test(entryName);
}
